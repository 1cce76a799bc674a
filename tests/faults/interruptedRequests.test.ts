import { FAKE_PAIRING_CODE } from "@/dev/fakeDesk";
import { getRecords } from "@/stores/recordStore";
import {
    advanceTime,
    createPairedDevice,
    enableFakeTimers,
    INITIAL_MODE_ID,
    OTHER_MODE_ID,
    startAppWithComputer,
    startPairedApp,
    startUnpairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT } from "@/tests/support/testAdapters";

enableFakeTimers();

function getOutcome(app) {
    return {
        status: app.getStatus(),
        state: app.getLastRequest().state,
        modeId: app.getScreen().currentModeId,
        recentModeIds: app.getRecentModeIds(),
    };
}

const APPLIED = { status: "online", state: "applied", modeId: TARGET_MODE_ID, recentModeIds: [TARGET_MODE_ID] };
const UNANSWERED = { status: "online", state: "timedOut", modeId: INITIAL_MODE_ID, recentModeIds: [] };

test.each(["hello", "pairRequest", "pairResponse", "pairConfirm", "pairResult"])(
    "pairing cut at %s stores nothing and can be repeated",
    async (messageType) => {
        const app = await startUnpairedApp();
        const enterCode = () => app.pairing.pair(DEFAULT_ENDPOINT, FAKE_PAIRING_CODE);
        app.proxy.cutAtMessage(messageType);

        expect(await enterCode()).toEqual({ type: "failed", failure: "unreachable" });
        expect(getRecords(app.stores.computers)).toEqual([]);
        expect(app.device.secretStorage.items.size).toBe(0);

        expect((await enterCode()).type).toBe("paired");
    },
);

test.each(["hello", "authenticate", "getScreens", "screens"])(
    "a connection cut at %s is retried",
    async (messageType) => {
        const { device, proxy, computer } = createPairedDevice();
        proxy.cutAtMessage(messageType);
        const app = await startAppWithComputer(device, computer.id);
        expect(app.getConnection().failure).toBe("unreachable");

        await advanceTime(1000);

        expect(app.getStatus()).toBe("online");
    },
);

describe("an apply", () => {
    let app;
    beforeEach(async () => {
        app = await startPairedApp();
    });

    test.each([
        ["apply", UNANSWERED],
        ["applyResult", APPLIED],
        ["screens", APPLIED],
    ])("cut at %s ends in the computer's true state", async (messageType, expectedOutcome) => {
        app.proxy.cutAtMessage(messageType);

        await app.applyMode();
        await advanceTime(10_000);

        expect(getOutcome(app)).toEqual(expectedOutcome);
        expect(app.events).toHaveLength(1);
    });

    test("that was lost is not confirmed by a later change on the computer", async () => {
        app.proxy.cutAtMessage("apply");
        await app.applyMode();
        await advanceTime(10_000);

        app.helper.setCurrentMode("s1", TARGET_MODE_ID);
        await advanceTime();

        expect(app.getRecentModeIds()).toEqual([]);
    });

    test("that the helper did not start before it stopped is reported as unanswered", async () => {
        app.proxy.cutAtMessage("apply");
        await app.applyMode();
        app.helper.stop();
        await advanceTime(20_000);

        app.helper.start();
        await advanceTime(30_000);

        expect(getOutcome(app)).toEqual(UNANSWERED);
    });

    test("on a half-open connection is confirmed after the reconnect", async () => {
        app.helper.setDelay(100);
        await app.applyMode();
        app.helper.setSilent(true);
        await advanceTime(45_000);
        expect(getOutcome(app)).toEqual({ ...UNANSWERED, status: "offline" });

        app.helper.setSilent(false);
        await advanceTime(1000);

        expect(getOutcome(app)).toEqual(APPLIED);
    });

    test.each([1000, 60_000])("is confirmed after %d ms in the background", async (durationMs) => {
        app.helper.setDelay(3000);
        await app.applyMode();

        app.setForeground(false);
        await advanceTime(durationMs);
        app.setForeground(true);
        await advanceTime(2000);

        expect(getOutcome(app)).toEqual(APPLIED);
        expect(app.getScreen().previousMode.id).toBe(INITIAL_MODE_ID);
    });

    test("is refused when its screen is unplugged meanwhile, and the screen's data stays", async () => {
        await app.applyMode(OTHER_MODE_ID);
        app.helper.setDelay(1000);
        await app.applyMode();

        app.helper.unplugScreen("s1");
        await advanceTime(1000);

        expect(app.getLastRequest()).toMatchObject({ state: "refused", errorText: "Screen not connected" });
        expect(getRecords(app.stores.recents)).toMatchObject([{ modeId: OTHER_MODE_ID }]);
    });
});
