import { setRecords } from "@/stores/recordStore";
import { enableFakeTimers, startPairedApp } from "@/tests/support/serviceHarness";

import { resolveLink } from "./linkDestination";

enableFakeTimers();

let app;
beforeEach(async () => {
    app = await startPairedApp();
});

function resolvePath(path) {
    const { routes, message } = resolveLink(app.stores, `rezmote://${path.replace("ID", app.computerId)}`);
    return [routes.map(({ name }) => name).join(" > "), message];
}

test.each([
    ["preview/ID/s1/1280x720%4060", "Computers > Screens > Preview", undefined],
    ["screens/ID", "Computers > Screens", undefined],
    ["preview/ID/s1/vanished", "Computers > Screens > ModeList", "This mode is no longer available"],
    ["preview/ID/__proto__/m1", "Computers > Screens", "This screen is not connected"],
    ["preview/forgotten/s1/m1", "Computers", "This computer is no longer paired"],
    ["preview/ID", "Computers", "This link is not valid"],
])("%s opens %s", (path, expectedStack, expectedMessage) => {
    expect(resolvePath(path)).toEqual([expectedStack, expectedMessage]);
});

test("without a cache the preview opens and waits for the screens", () => {
    setRecords(app.stores.screenCache, []);

    expect(resolvePath("preview/ID/s1/m1")).toEqual(["Computers > Screens > Preview", undefined]);
});
