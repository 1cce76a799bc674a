import { createCoreHarness, INITIAL_MODE_IDS, SMALL_MODE } from "../../tests/support/helperCoreHarness";
import { DisplayError } from "../display/types";

const APPLY = { type: "apply", requestId: "r1", ...SMALL_MODE };
const TV_MODE = { screenId: "s3", modeId: "1920x1080i@50" };

let helper;
let client;
let credentials;

beforeEach(async () => {
    jest.useFakeTimers();
    helper = createCoreHarness();
    credentials = helper.addClient();
    client = await helper.connect(credentials);
});

afterEach(() => jest.useRealTimers());

describe("listing", () => {
    test("getScreens is answered with screens, then launchAtLoginState", async () => {
        await client.send({ type: "getScreens" });

        expect(await client.receive()).toEqual({ type: "screens", screens: helper.controls.getScreens() });
        expect(await client.receive()).toEqual({ type: "launchAtLoginState", value: false });
    });

    test("a change on the computer is pushed", async () => {
        helper.controls.unplugScreen("s3");

        expect((await client.receive()).screens.map(({ id }) => id)).toEqual(["s1", "s2"]);
    });

    test("a display event that changed nothing is not pushed", async () => {
        helper.controls.setScreens(helper.controls.getScreens());
        await jest.advanceTimersByTimeAsync(0);

        expect(client.unreadFrames).toEqual([]);
    });

    test("the display is not read once the last client has left", async () => {
        const getScreens = jest.spyOn(helper.display, "getScreens");
        client.close();
        await jest.advanceTimersByTimeAsync(0);

        helper.controls.unplugScreen("s3");
        await jest.advanceTimersByTimeAsync(60_000);

        expect(getScreens).not.toHaveBeenCalled();
    });

    test("a listing that fails is reported once and retried until it can be answered", async () => {
        const error = new DisplayError("The screens could not be read");
        jest.spyOn(helper.display, "getScreens").mockRejectedValueOnce(error).mockRejectedValueOnce(error);

        await client.send({ type: "getScreens" });
        await jest.advanceTimersByTimeAsync(4000);

        expect((await client.receive("screens")).screens).toHaveLength(3);
        expect(helper.reportError).toHaveBeenCalledTimes(1);
    });
});

describe("applying", () => {
    test("the result goes to the requester, then screens to every client", async () => {
        const otherClient = await helper.connect();

        await client.send(APPLY);

        expect(await client.receive()).toEqual({ type: "applyResult", requestId: "r1", ok: true });
        for (const { receive } of [client, otherClient]) {
            expect((await receive()).screens[0].currentModeId).toBe(SMALL_MODE.modeId);
        }
    });

    test("applyModes switches several screens", async () => {
        await client.request({ type: "applyModes", requestId: "r1", selections: [SMALL_MODE, TV_MODE] }, "applyResult");

        expect(helper.getModeIds()).toEqual([SMALL_MODE.modeId, INITIAL_MODE_IDS[1], TV_MODE.modeId]);
    });

    test("an unexpected error is logged, and its details are not sent", async () => {
        jest.spyOn(helper.display, "apply").mockRejectedValueOnce(new TypeError("crtc is undefined"));

        expect(await client.apply(SMALL_MODE)).toMatchObject({
            ok: false,
            error: "The computer could not switch modes",
        });
        expect(helper.reportError).toHaveBeenCalledWith(expect.any(String), new TypeError("crtc is undefined"));
    });
});

describe("while an apply takes 5 s", () => {
    beforeEach(async () => {
        helper.controls.setDelay(5000);
        await client.send(APPLY);
        await jest.advanceTimersByTimeAsync(0);
    });

    test("heartbeats are answered", async () => {
        await client.send({ type: "heartbeat" });

        expect(await client.receive()).toEqual({ type: "heartbeatAck" });
    });

    test("a second request waits its turn and gets its own result", async () => {
        await client.send({ type: "apply", requestId: "r2", ...TV_MODE });

        await jest.advanceTimersByTimeAsync(9999);
        expect(helper.getModeIds()).not.toContain(TV_MODE.modeId);
        await jest.advanceTimersByTimeAsync(1);

        expect(await client.receive("applyResult")).toMatchObject({ requestId: "r1", ok: true });
        expect(await client.receive("applyResult")).toMatchObject({ requestId: "r2", ok: true });
    });

    test("unplugging the screen gives a refusal", async () => {
        helper.controls.unplugScreen("s1");
        await jest.advanceTimersByTimeAsync(5000);

        expect(await client.receive()).toMatchObject({ ok: false, error: "Screen not connected" });
    });

    test("after a cut socket, the first listing on the new one shows the outcome", async () => {
        client.close();
        const connecting = helper.connect(credentials);
        await jest.advanceTimersByTimeAsync(5000);

        expect((await (await connecting).getScreens()).screens[0].currentModeId).toBe(SMALL_MODE.modeId);
    });

    test("shutdown finishes it and refuses the queued request", async () => {
        await client.send({ type: "apply", requestId: "r2", ...TV_MODE });
        await jest.advanceTimersByTimeAsync(0);

        await Promise.all([helper.core.stop(), jest.advanceTimersByTimeAsync(5000)]);

        expect(await client.receive("applyResult")).toMatchObject({ ok: true });
        expect(await client.receive("applyResult")).toMatchObject({ ok: false, error: "The helper is shutting down" });
    });
});
