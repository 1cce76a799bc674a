import { createDeskScreens, createMode, createScreen } from "@/dev/fakeDesk";
import { createKnownScreen, createModeRecord, createScreenViews, getIds } from "@/tests/support/domainFixtures";

import { isModeVisible } from "./screenView";

const createRecords = (...modeIds) => modeIds.map((modeId) => createModeRecord(modeId));
const getChipModeIds = (chips) => chips.map(({ mode }) => mode.id);

test("the main screen is first, then the others from left to right", () => {
    expect(getIds(createScreenViews({}, createDeskScreens().reverse()))).toEqual(["s1", "s2", "s3"]);
});

test("a custom name replaces the reported one", () => {
    const [screen] = createScreenViews({ knownScreens: [createKnownScreen({ customName: "Left" })] });
    expect(screen).toMatchObject({ name: "Left", reportedName: "Wide monitor" });
});

test("hidden and unavailable recents are skipped before the card takes three", () => {
    const [screen] = createScreenViews({
        recents: createRecords("640x480@60", "800x600@60", "1024x768@60", "1280x720@60", "vanished", "1600x900@60"),
        hiddenModes: createRecords("1600x900@60"),
    });

    expect(getChipModeIds(screen.cardChips)).toEqual(["1280x720@60", "1024x768@60", "800x600@60"]);
    expect(getChipModeIds(screen.recentChips)).toEqual([...getChipModeIds(screen.cardChips), "640x480@60"]);
});

test("the current mode stays visible when every mode is hidden", () => {
    const [screen] = createScreenViews({ hiddenModes: createRecords(...getIds(createDeskScreens()[0].modes)) });
    expect(screen.modes.filter((mode) => isModeVisible(screen, mode))).toEqual([screen.currentMode]);
});

test.each([{ computerId: "c2" }, { screenId: "s2" }])("records with %j do not apply to the screen", (otherKey) => {
    const records = [createModeRecord("1280x720@60", otherKey)];
    const [screen] = createScreenViews({ labels: records, hiddenModes: records, recents: records });
    expect(screen).toMatchObject({ customLabels: new Map(), hiddenModeIds: new Set(), recentChips: [] });
});

test.each([
    ["1280x720@60", "1280x720@60"],
    ["2560x1440@144", undefined],
    ["vanished", undefined],
])("previous mode %s is offered as %s", (previousModeId, expectedId) => {
    const [screen] = createScreenViews({ knownScreens: [createKnownScreen({ previousModeId })] });
    expect(screen.previousMode?.id).toBe(expectedId);
});

test("ids that name object properties are ordinary ids", () => {
    const modes = [createMode(800, 600, 60, { id: "__proto__" }), createMode(640, 480, 60, { id: "constructor" })];
    const recents = ["constructor", "__proto__"].map((modeId) => createModeRecord(modeId, { screenId: "__proto__" }));

    const [screen] = createScreenViews({ recents, labels: [recents[1]] }, [createScreen({ id: "__proto__", modes })]);

    expect(screen.recentChips.map(({ text }) => text)).toEqual(["Label", "640 × 480"]);
});
