import { createDeskScreens } from "@/dev/fakeDesk";

import { projectScreens } from "./selections";

test("a projected switch resizes the screen and keeps its neighbour adjacent", () => {
    const [monitor, , television] = projectScreens(createDeskScreens(), [{ screenId: "s1", modeId: "1280x720@60" }]);

    expect(monitor).toMatchObject({ currentModeId: "1280x720@60", size: [1280, 720] });
    expect(television.origin[0]).toBe(monitor.origin[0] + 1280);
});

test("unknown screens and modes change nothing", () => {
    const selections = [
        { screenId: "s1", modeId: "vanished" },
        { screenId: "s9", modeId: "1280x720@60" },
    ];
    expect(projectScreens(createDeskScreens(), selections)).toEqual(createDeskScreens());
});
