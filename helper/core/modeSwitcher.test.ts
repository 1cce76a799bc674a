import { createCoreHarness, INITIAL_MODE_IDS, SMALL_MODE } from "../../tests/support/helperCoreHarness";

const START_TRIAL = { type: "startTrial", requestId: "r1", ...SMALL_MODE, timeoutMs: 15_000 };

let helper;
let client;
let credentials;

const endTrial = (requester, commit, requestId = "r1") =>
    requester.request({ type: "endTrial", requestId, commit }, "trialResult");

beforeEach(async () => {
    jest.useFakeTimers();
    helper = createCoreHarness();
    credentials = helper.addClient();
    client = await helper.connect(credentials);
});

afterEach(() => jest.useRealTimers());

test("the countdown starts at read-back, not at the request", async () => {
    helper.controls.setDelay(4000);
    await client.send(START_TRIAL);
    await jest.advanceTimersByTimeAsync(4000);

    expect(await client.receive()).toEqual({ type: "applyResult", requestId: "r1", ok: true });
    expect((await client.receive()).trial).toEqual({ requestId: "r1", screenId: "s1", remainingMs: 15_000 });
});

test("a refused trial does not start", async () => {
    await client.send({ ...START_TRIAL, modeId: "m404" });

    expect(await client.receive()).toMatchObject({ ok: false, error: "Mode not available" });
    expect(await client.receive()).not.toHaveProperty("trial");
});

test("a revert that fails still ends the trial", async () => {
    const revert = () => Promise.reject(new Error("X server closed"));
    jest.spyOn(helper.display, "applyTemporarily").mockResolvedValueOnce({ revert });
    await client.request(START_TRIAL, "screens");

    expect(await endTrial(client, false)).toMatchObject({ committed: false });
    expect(helper.reportError).toHaveBeenCalledTimes(1);
    expect(await client.apply(SMALL_MODE)).toMatchObject({ ok: true });
});

describe("during a trial", () => {
    beforeEach(() => client.request(START_TRIAL, "screens"));

    test("the timeout reverts and tells the client", async () => {
        await jest.advanceTimersByTimeAsync(14_999);
        expect(helper.getModeIds()[0]).toBe(SMALL_MODE.modeId);
        await jest.advanceTimersByTimeAsync(1);

        expect(await client.receive()).toEqual({ type: "trialResult", requestId: "r1", committed: false });
        expect(await client.receive()).not.toHaveProperty("trial");
        expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
    });

    test("Revert restores the modes at once", async () => {
        expect(await endTrial(client, false)).toMatchObject({ committed: false });
        expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
    });

    test("Keep tells every client that the trial is over", async () => {
        const otherClient = await helper.connect();

        await endTrial(client, true);

        expect(await otherClient.receive()).toEqual({ type: "screens", screens: helper.controls.getScreens() });
    });

    test("Keep works after a reconnect and outlasts the timeout", async () => {
        client.close();
        const reconnectedClient = await helper.connect(credentials);

        expect(await endTrial(reconnectedClient, true)).toMatchObject({ committed: true });
        await jest.advanceTimersByTimeAsync(60_000);
        expect(helper.getModeIds()[0]).toBe(SMALL_MODE.modeId);
    });

    test.each([
        { type: "apply", requestId: "r2", ...SMALL_MODE },
        { type: "applyModes", requestId: "r2", selections: [SMALL_MODE] },
        { ...START_TRIAL, requestId: "r2" },
    ])("$type is refused", async (message) => {
        expect(await client.request(message, "applyResult")).toMatchObject({
            ok: false,
            error: "A mode is being tried. Keep or revert it first.",
        });
    });

    test("endTrial with another requestId leaves it running", async () => {
        expect(await endTrial(client, true, "r2")).toEqual({ type: "trialResult", requestId: "r2", committed: false });
        expect((await client.getScreens()).trial.requestId).toBe("r1");
    });

    test("Keep after the timeout answers that the trial was reverted", async () => {
        client.close();
        await jest.advanceTimersByTimeAsync(15_000);

        expect(await endTrial(await helper.connect(credentials), true)).toMatchObject({ committed: false });
        expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
    });

    test("Revert after Keep answers that the trial was kept", async () => {
        await endTrial(client, true);

        expect(await endTrial(client, false)).toMatchObject({ committed: true });
        expect(helper.getModeIds()[0]).toBe(SMALL_MODE.modeId);
    });

    test("shutdown reverts", async () => {
        await helper.core.stop();

        expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
    });
});
