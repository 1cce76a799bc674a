import { createFakeHelper } from "@/dev/fakeHelper";
import { markComputerUsed } from "@/stores/appSettings";
import { updateComputer } from "@/stores/computers";
import { clearRecents, setCustomLabel, setModesHidden } from "@/stores/modePreferences";
import { updateKnownScreen } from "@/stores/screens";
import {
    advanceTime,
    createPairedDevice,
    enableFakeTimers,
    OTHER_ENDPOINT,
    OTHER_HELPER_ID,
    startAppWithComputer,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";

enableFakeTimers();

let app;
let helper;
let otherComputer;
let modeKey;

const getSnapshot = () => app.device.quickPanelSnapshots.at(-1);
const getRecentTexts = () => getSnapshot().screens[0].recentModes.map(({ text }) => text);

// Two paired computers; the first has one recent mode.
beforeEach(async () => {
    const paired = createPairedDevice();
    const otherHelper = createFakeHelper({ helperId: OTHER_HELPER_ID, name: "Laptop" });
    helper = paired.helper;
    otherComputer = paired.device.seedPairing(otherHelper, OTHER_ENDPOINT);
    app = await startAppWithComputer(paired.device, paired.computer.id);
    modeKey = { computerId: app.computerId, screenId: "s1", modeId: TARGET_MODE_ID };
    await app.applyMode();
});

test("an apply publishes the current mode and the recent", () => {
    expect(getSnapshot().screens[0].currentMode.text).toBe("1280 × 720");
    expect(getRecentTexts()).toEqual(["1280 × 720"]);
});

test("a change of screens is published with its time", async () => {
    await advanceTime(10 * 60_000);
    helper.unplugScreen("s3");
    await advanceTime();

    expect(getSnapshot().screens).toHaveLength(2);
    expect(getSnapshot().updatedText).toBe("updated 09:40");
});

test.each([
    ["a label", () => setCustomLabel(app.stores, modeKey, "Presenting"), ["Presenting"]],
    ["hiding a mode", () => setModesHidden(app.stores, modeKey, [TARGET_MODE_ID], true), []],
    ["clearing recents", () => clearRecents(app.stores, app.computerId), []],
])("%s is published", async (_description, change, expectedTexts) => {
    change();
    await advanceTime();

    expect(getRecentTexts()).toEqual(expectedTexts);
});

test("a computer's new name is published", async () => {
    updateComputer(app.stores, app.computerId, { name: "Office" });
    await advanceTime();

    expect(getSnapshot().computerName).toBe("Office");
});

test("a screen's new name is published", async () => {
    updateKnownScreen(app.stores, modeKey, { customName: "Left" });
    await advanceTime();

    expect(getSnapshot().screens[0].name).toBe("Left");
});

test("the last-used computer is published", async () => {
    markComputerUsed(app.stores, otherComputer.id);
    await advanceTime();

    expect(getSnapshot().computerName).toBe("Laptop");
});

test("forgetting publishes the next computer, and then none", async () => {
    await app.pairing.forget(app.computerId);
    await advanceTime();
    expect(getSnapshot().computerName).toBe("Laptop");

    await app.pairing.forget(otherComputer.id);
    await advanceTime();
    expect(getSnapshot().title).toBe("No computer paired");
});

test("a snapshot that failed to write is published with the next change", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest.spyOn(app.device.quickPanelSnapshots, "push").mockImplementationOnce(() => {
        throw new Error("Shared storage is unavailable");
    });
    setCustomLabel(app.stores, modeKey, "Presenting");
    await advanceTime();
    expect(getRecentTexts()).toEqual(["1280 × 720"]);

    helper.unplugScreen("s3");
    await advanceTime();

    expect(getRecentTexts()).toEqual(["Presenting"]);
});

test("heartbeats publish nothing", async () => {
    const snapshotCount = app.device.quickPanelSnapshots.length;

    await advanceTime(120_000);

    expect(app.device.quickPanelSnapshots).toHaveLength(snapshotCount);
});

test("no snapshot holds a secret, an address or a pairing id", () => {
    const { address, port, clientId, helperId } = app.getComputer();
    const publishedText = JSON.stringify(app.device.quickPanelSnapshots);

    for (const value of [...app.device.secretStorage.items.values(), address, clientId, helperId]) {
        expect(publishedText).not.toContain(value);
    }
    expect(publishedText).not.toMatch(new RegExp(`\\b${port}\\b`));
});
