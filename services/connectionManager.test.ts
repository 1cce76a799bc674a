import { createFakeHelper } from "@/dev/fakeHelper";
import { isComputerOnline } from "@/stores/connections";
import {
    advanceTime,
    createPairedDevice,
    enableFakeTimers,
    INITIAL_MODE_ID,
    OTHER_ENDPOINT,
    OTHER_HELPER_ID,
    startApp,
    startPairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { hangingPeer } from "@/tests/support/testAdapters";

enableFakeTimers();

test("cached screens are available before any network reply", async () => {
    const app = await startPairedApp();
    app.device.attachHelper(hangingPeer);

    const restartedApp = await app.restartApp();

    expect(restartedApp.getScreen().currentModeId).toBe(INITIAL_MODE_ID);
    expect(restartedApp.getStatus()).toBeUndefined();
});

test("a change on the computer appears unprompted and is not a recent", async () => {
    const app = await startPairedApp();

    app.helper.setCurrentMode("s1", TARGET_MODE_ID);
    await advanceTime();

    expect(app.getScreen()).toMatchObject({ currentModeId: TARGET_MODE_ID, recentChips: [] });
});

test("one computer going offline does not affect another", async () => {
    const { device, helper, computer } = createPairedDevice();
    const otherComputer = device.seedPairing(createFakeHelper({ helperId: OTHER_HELPER_ID }), OTHER_ENDPOINT);
    const { stores } = await startApp(device);

    helper.stop();
    await advanceTime(60_000);

    expect([computer, otherComputer].map(({ id }) => isComputerOnline(stores, id))).toEqual([false, true]);
});

test("the background closes the socket and leaves no timer", async () => {
    const app = await startPairedApp();

    app.setForeground(false);
    await advanceTime();

    expect(app.proxy.getOpenSocketCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
});

test("the foreground reconnects without waiting for the backoff", async () => {
    const app = await startPairedApp();
    app.helper.stop();
    await advanceTime(40_000);
    app.setForeground(false);
    app.helper.start();

    app.setForeground(true);
    await advanceTime();

    expect(app.getStatus()).toBe("online");
});

test("rapid switches between background and foreground leave one socket", async () => {
    const app = await startPairedApp();

    for (const isForeground of [false, true, false, true, true]) app.setForeground(isForeground);
    await advanceTime();

    expect(app.proxy.getOpenSocketCount()).toBe(1);
});

test("a refresh asks an online computer for its screens", async () => {
    const app = await startPairedApp();

    await app.connections.refresh(app.computerId);

    expect(app.getReceivedMessages("getScreens")).toHaveLength(2);
});

test("a refresh reconnects an offline computer at once", async () => {
    const app = await startPairedApp();
    app.helper.stop();
    await advanceTime(40_000);
    app.helper.start();

    await app.connections.refresh(app.computerId);

    expect(app.getStatus()).toBe("online");
});

describe("launch at login", () => {
    function enableLaunchAtLogin({ connections, computerId }) {
        void connections.send(computerId, { type: "setLaunchAtLogin", value: true });
        return connections.waitForMessage(computerId, "launchAtLoginState");
    }

    test("stores the state that the helper reports", async () => {
        const app = await startPairedApp();

        await enableLaunchAtLogin(app);

        expect(app.getComputer().launchAtLogin).toBe(true);
    });

    test("stays off, with the error, when the helper fails", async () => {
        const app = await startPairedApp();
        app.helper.setLaunchAtLoginError("Read-only home directory");

        expect((await enableLaunchAtLogin(app)).error).toContain("Read-only home directory");
        expect(app.getComputer().launchAtLogin).toBe(false);
    });

    test("resolves to null after 10 s without an answer", async () => {
        const app = await startPairedApp();
        app.helper.setSilent(true);

        const state = enableLaunchAtLogin(app);
        await advanceTime(10_000);

        expect(await state).toBeNull();
    });
});
