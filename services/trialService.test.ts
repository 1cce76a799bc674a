import {
    advanceTime,
    enableFakeTimers,
    INITIAL_MODE_ID,
    startPairedApp,
    startSecondPhone,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";

enableFakeTimers();

let app;
beforeEach(async () => {
    app = await startPairedApp();
});

const startTrial = () => app.applyMode(TARGET_MODE_ID, { kind: "trial" });

async function endTrial(phone, decision) {
    phone.trials.endTrial(phone.computerId, decision);
    await advanceTime();
}

function getOutcome(phone) {
    return {
        modeId: phone.getScreen().currentModeId,
        recentModeIds: phone.getRecentModeIds(),
        trial: phone.getTrial(),
        keptFlags: phone.events.filter(({ type }) => type === "trialEnded").map(({ isKept }) => isKept),
    };
}

const KEPT = { modeId: TARGET_MODE_ID, recentModeIds: [TARGET_MODE_ID], trial: undefined, keptFlags: [true] };
const REVERTED = { modeId: INITIAL_MODE_ID, recentModeIds: [], trial: undefined, keptFlags: [false] };

test("a running trial shows the mode for 15 s and is not a recent", async () => {
    await startTrial();

    expect(app.getTrial().deadline - performance.now()).toBe(15_000);
    expect(app.getScreen()).toMatchObject({ currentModeId: TARGET_MODE_ID, recentChips: [] });
});

test("a refused trial does not start", async () => {
    app.helper.setRefusal("Mode not available");
    await startTrial();

    expect(app.getLastRequest().state).toBe("refused");
    expect(app.getTrial()).toBeUndefined();
});

test("a trial whose result was lost is picked up after the reconnect", async () => {
    app.proxy.cutAtMessage("applyResult");
    await startTrial();
    await advanceTime(1000);

    expect(app.getLastRequest().state).toBe("applied");
    expect(app.getTrial()).toMatchObject({ previousModeId: INITIAL_MODE_ID, deadline: performance.now() + 14_000 });
});

describe("during a trial", () => {
    beforeEach(startTrial);

    test("Keep makes the mode a recent that can be undone", async () => {
        await endTrial(app, "keep");
        await advanceTime(20_000);

        expect(getOutcome(app)).toEqual(KEPT);
        expect(app.getScreen().previousMode.id).toBe(INITIAL_MODE_ID);
    });

    test("Revert restores the previous mode", async () => {
        await endTrial(app, "revert");

        expect(getOutcome(app)).toEqual(REVERTED);
    });

    test("no answer reverts after 15 s", async () => {
        await advanceTime(15_000);

        expect(getOutcome(app)).toEqual(REVERTED);
    });

    test("the first of two quick answers counts", async () => {
        app.trials.endTrial(app.computerId, "keep");
        await endTrial(app, "revert");

        expect(app.getReceivedMessages("endTrial")).toMatchObject([{ commit: true }]);
    });

    test("Keep while disconnected is sent on reconnect", async () => {
        app.proxy.cutConnections();
        await advanceTime();

        await endTrial(app, "keep");
        await advanceTime(1000);

        expect(getOutcome(app)).toEqual(KEPT);
    });

    test.each(["endTrial", "trialResult"])("Keep survives a socket cut at %s", async (messageType) => {
        app.proxy.cutAtMessage(messageType);

        await endTrial(app, "keep");
        await advanceTime(1000);

        expect(getOutcome(app)).toEqual(KEPT);
    });

    test("Keep that reaches the helper too late is reported as not kept", async () => {
        app.setForeground(false);
        await endTrial(app, "keep");
        await advanceTime(20_000);

        app.setForeground(true);
        await advanceTime();

        expect(getOutcome(app)).toEqual(REVERTED);
    });

    test("Keep works after an app restart", async () => {
        await advanceTime(5000);
        const restartedApp = await app.restartApp();
        expect(restartedApp.getTrial().deadline - performance.now()).toBe(10_000);

        await endTrial(restartedApp, "keep");

        expect(getOutcome(restartedApp)).toEqual(KEPT);
    });

    test("a helper restart is reported as not kept", async () => {
        app.helper.stop();
        await advanceTime();
        app.helper.start();
        await advanceTime(1000);

        expect(getOutcome(app)).toEqual(REVERTED);
    });

    test("Keep on this phone adds no recent on another", async () => {
        const secondPhone = await startSecondPhone(app.helper);

        await endTrial(app, "keep");

        expect(getOutcome(secondPhone)).toEqual({ ...KEPT, recentModeIds: [] });
    });
});
