import {
    advanceTime,
    enableFakeTimers,
    INITIAL_MODE_ID,
    OTHER_MODE_ID,
    startPairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";

enableFakeTimers();

let app;
beforeEach(async () => {
    app = await startPairedApp();
});

const getEventStates = () => app.events.map(({ request }) => request.state);

async function applySelections(selections, kind = "apply") {
    app.modes.apply({ computerId: app.computerId, kind, selections });
    await advanceTime();
}

test("a confirmed apply updates the mode and the recents", async () => {
    await app.applyMode();

    expect(app.getScreen().currentModeId).toBe(TARGET_MODE_ID);
    expect(app.getRecentModeIds()).toEqual([TARGET_MODE_ID]);
    expect(getEventStates()).toEqual(["applied"]);
});

test("nothing changes before the helper confirms", async () => {
    app.helper.setDelay(1000);

    await app.applyMode();

    expect(app.getLastRequest().state).toBe("pending");
    expect(app.getScreen()).toMatchObject({ currentModeId: INITIAL_MODE_ID, recentChips: [] });
});

test("a refusal carries the helper's error and changes nothing", async () => {
    app.helper.setRefusal("Mode not available");

    await app.applyMode();

    expect(app.getLastRequest()).toMatchObject({ state: "refused", errorText: "Mode not available" });
    expect(app.getScreen()).toMatchObject({ currentModeId: INITIAL_MODE_ID, recentChips: [], previousMode: null });
});

test("nothing is sent, then or later, while the computer is not online", async () => {
    app.proxy.cutConnections();
    await advanceTime();

    expect(await app.applyMode()).toBeNull();

    await advanceTime(1000);
    expect(app.getReceivedMessages("apply")).toEqual([]);
});

describe("one request per screen", () => {
    beforeEach(async () => {
        app.helper.setDelay(1000);
        await app.applyMode();
    });

    test("a second request for the screen is ignored", async () => {
        expect(await app.applyMode(OTHER_MODE_ID)).toBeNull();
        expect(app.getReceivedMessages("apply")).toHaveLength(1);
    });

    test("another screen can be switched meanwhile", async () => {
        await app.applyMode(OTHER_MODE_ID, { screenId: "s3" });
        await advanceTime(2000);

        expect(getEventStates()).toEqual(["applied", "applied"]);
    });
});

describe("a switch that takes 15 s", () => {
    beforeEach(async () => {
        app.helper.setDelay(15_000);
        await app.applyMode();
    });

    test("times out after 10 s and asks for the screens", async () => {
        await advanceTime(9999);
        expect(app.getLastRequest().state).toBe("pending");

        await advanceTime(1);
        expect(app.getLastRequest().state).toBe("timedOut");
        expect(app.helper.receivedMessages.at(-1)).toEqual({ type: "getScreens" });
    });

    test("still counts when its late result arrives", async () => {
        await advanceTime(15_000);

        expect(getEventStates()).toEqual(["timedOut", "applied"]);
        expect(app.getScreen().currentModeId).toBe(TARGET_MODE_ID);
        expect(app.getRecentModeIds()).toEqual([TARGET_MODE_ID]);
    });

    test("does not block a new request after its timeout", async () => {
        await advanceTime(10_000);
        app.helper.setDelay(0);

        await app.applyMode(OTHER_MODE_ID);
        await advanceTime(5000);

        expect(app.getRecentModeIds()).toEqual([OTHER_MODE_ID, TARGET_MODE_ID]);
    });

    test("reports nothing after its computer has been forgotten", async () => {
        await app.pairing.forget(app.computerId);
        await advanceTime(15_000);

        expect(app.events).toEqual([]);
    });
});

describe("undo", () => {
    test("the replaced mode is still offered after a restart", async () => {
        await app.applyMode();

        expect((await app.restartApp()).getScreen().previousMode.id).toBe(INITIAL_MODE_ID);
    });

    test("restores the replaced mode and offers no further undo", async () => {
        await app.applyMode();

        await applySelections(app.getLastRequest().previousSelections, "undo");

        expect(app.getScreen()).toMatchObject({ currentModeId: INITIAL_MODE_ID, previousMode: null });
    });
});

describe("several screens", () => {
    const MONITOR_SELECTION = { screenId: "s1", modeId: TARGET_MODE_ID };
    const getHelperModeIds = () => app.helper.getScreens().map(({ currentModeId }) => currentModeId);

    test("switch in one request, which can be undone", async () => {
        const initialModeIds = getHelperModeIds();

        await applySelections([MONITOR_SELECTION, { screenId: "s3", modeId: OTHER_MODE_ID }]);
        expect(getHelperModeIds()).toEqual([TARGET_MODE_ID, initialModeIds[1], OTHER_MODE_ID]);

        await applySelections(app.getLastRequest().previousSelections, "undo");
        expect(getHelperModeIds()).toEqual(initialModeIds);
    });

    test("a screen that already has its mode gets no recent", async () => {
        await applySelections([MONITOR_SELECTION, { screenId: "s3", modeId: "1920x1080@50" }]);

        expect([app.getRecentModeIds("s1"), app.getRecentModeIds("s3")]).toEqual([[TARGET_MODE_ID], []]);
    });

    test("one bad mode changes nothing", async () => {
        await applySelections([MONITOR_SELECTION, { screenId: "s3", modeId: "vanished" }]);

        expect(app.getLastRequest().errorText).toBe("Mode not available");
        expect(app.getScreen()).toMatchObject({ currentModeId: INITIAL_MODE_ID, recentChips: [] });
    });
});
