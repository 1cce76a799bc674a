import { getScreenViews } from "@/stores/screens";
import {
    advanceTime,
    createPairedDevice,
    enableFakeTimers,
    startAppWithComputer,
    startPairedApp,
} from "@/tests/support/serviceHarness";
import { hangingPeer } from "@/tests/support/testAdapters";

enableFakeTimers();

/** Returns the seconds, from now, at which the app opens a socket during `durationSeconds`. */
async function recordAttemptSeconds({ device }, durationSeconds) {
    const attemptSeconds = [];
    for (let second = 1; second <= durationSeconds; second++) {
        const previousCount = device.openedEndpoints.length;
        await advanceTime(1000);
        if (device.openedEndpoints.length > previousCount) attemptSeconds.push(second);
    }
    return attemptSeconds;
}

test("a paired computer comes online with its screens", async () => {
    const app = await startPairedApp();

    expect(app.getStatus()).toBe("online");
    expect(getScreenViews(app.stores, app.computerId)).toHaveLength(3);
});

test("a closed socket is connecting at once, and offline when the first retry fails", async () => {
    const app = await startPairedApp();

    app.helper.stop();
    await advanceTime(999);
    expect(app.getStatus()).toBe("connecting");

    await advanceTime(1);
    expect(app.getConnection()).toMatchObject({ status: "offline", failure: "unreachable" });
});

test("later retries do not change the status", async () => {
    const app = await startPairedApp();
    app.helper.stop();
    await advanceTime(1000);
    const onChange = jest.fn();
    app.stores.connections.subscribe(onChange);

    await advanceTime(120_000);

    expect(onChange).not.toHaveBeenCalled();
});

test("retries back off by 1, 2, 4, 8, 16, 30 and 30 s", async () => {
    const app = await startPairedApp();
    app.helper.stop();

    expect(await recordAttemptSeconds(app, 100)).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test("a successful connection resets the backoff", async () => {
    const app = await startPairedApp();
    app.helper.stop();
    await advanceTime(40_000);
    app.helper.start();
    await advanceTime(30_000);
    app.helper.stop();

    expect(await recordAttemptSeconds(app, 4)).toEqual([1, 3]);
});

test("a host that never answers is offline after 5 s", async () => {
    const { device, computer } = createPairedDevice();
    device.attachHelper(hangingPeer);
    const app = await startAppWithComputer(device, computer.id);

    await advanceTime(5000);

    expect(app.getStatus()).toBe("offline");
});

test("a heartbeat is sent every 15 s", async () => {
    const app = await startPairedApp();

    await advanceTime(59_999);
    expect(app.getReceivedMessages("heartbeat")).toHaveLength(3);

    await advanceTime(1);
    expect(app.getReceivedMessages("heartbeat")).toHaveLength(4);
});

test("heartbeats change no store", async () => {
    const app = await startPairedApp();
    const onChange = jest.fn();
    for (const store of Object.values(app.stores)) store.subscribe?.(onChange);

    await advanceTime(120_000);

    expect(onChange).not.toHaveBeenCalled();
});

test("a silent helper is offline 45 s after its last verified frame", async () => {
    const app = await startPairedApp();
    await advanceTime(15_000);
    const lastFrameTime = Date.now();
    app.helper.setSilent(true);

    await advanceTime(44_999);
    expect(app.getStatus()).toBe("online");

    await advanceTime(1);
    expect(app.getStatus()).toBe("offline");
    expect(app.getComputer().lastSeenAt).toBe(lastFrameTime);
});

test("a revoked phone needs pairing and deletes nothing", async () => {
    const app = await startPairedApp();

    app.helper.revokeClients();
    await advanceTime(60_000);

    expect(app.getConnection()).toMatchObject({ status: "needsPairing", failure: "unauthorized" });
    expect(app.device.secretStorage.items.size).toBe(1);
    expect(app.getScreen().name).toBe("Wide monitor");
});
