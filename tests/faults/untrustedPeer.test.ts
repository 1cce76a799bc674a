import { CLOSE_CODE, createFrameCodec } from "@rezmote/protocol";

import { createLargeScreens, FAKE_PAIRING_CODE } from "@/dev/fakeDesk";
import { createFakeHelper } from "@/dev/fakeHelper";
import { hmacSha256 } from "@/helper/core/hmacSha256";
import { getRecords } from "@/stores/recordStore";
import { getScreenViews } from "@/stores/screens";
import { createFrameProxy } from "@/tests/support/frameProxy";
import {
    advanceTime,
    createPairedDevice,
    enableFakeTimers,
    OTHER_ENDPOINT,
    OTHER_HELPER_ID,
    startAppWithComputer,
    startPairedApp,
    startSecondPhone,
    startUnpairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT } from "@/tests/support/testAdapters";

enableFakeTimers();

const EMPTY_LISTING = { type: "screens", screens: [] };

let app;

const getScreenCount = () => getScreenViews(app.stores, app.computerId).length;

async function injectFrame(text) {
    app.proxy.injectFrame(text);
    await advanceTime();
}

/** Returns the helper's next frame on the app's first connection, correctly signed. */
async function signHelperMessage(message) {
    const [hello, ...signedFrames] = app.proxy.framesToApp.map((text) => JSON.parse(text));
    const codec = createFrameCodec({
        role: "helper",
        hmacSha256,
        pairingSecret: app.helper.getClients()[0].pairingSecret,
        helperNonce: hello.nonce,
        appNonce: JSON.parse(app.proxy.framesToHelper[0]).nonce,
    });
    // Encoding the earlier frames advances the sequence number.
    for (const frame of signedFrames) await codec.encode(frame);
    return codec.encode(message);
}

async function reconnect() {
    app.proxy.cutConnections();
    await advanceTime(1000);
}

describe("a paired app", () => {
    beforeEach(async () => {
        app = await startPairedApp();
    });

    const forgeFrame = async () =>
        JSON.stringify({ ...JSON.parse(await signHelperMessage({})), payload: JSON.stringify(EMPTY_LISTING) });

    test("accepts a correctly signed frame", async () => {
        await injectFrame(await signHelperMessage(EMPTY_LISTING));

        expect(getScreenCount()).toBe(0);
    });

    test("ignores a signed message of an unknown type", async () => {
        await injectFrame(await signHelperMessage({ type: "brightness", value: 1 }));

        expect(app.getStatus()).toBe("online");
    });

    test.each([
        ["a forged frame", forgeFrame, CLOSE_CODE.unauthorized],
        ["a replayed frame", () => app.proxy.findFrameToApp("screens"), CLOSE_CODE.unauthorized],
        ["an unsigned message", () => JSON.stringify(EMPTY_LISTING), CLOSE_CODE.malformed],
        ["text that is not JSON", () => "<html>", CLOSE_CODE.malformed],
        ["a malformed listing", () => signHelperMessage({ type: "screens", screens: [{}] }), CLOSE_CODE.malformed],
    ])("closes on %s, keeps its cache and recovers", async (_description, createFrame, expectedCloseCode) => {
        await injectFrame(await createFrame());

        expect(app.proxy.appCloseCodes).toEqual([expectedCloseCode]);
        expect(app.getConnection()).toMatchObject({ status: "offline", failure: "invalidMessage" });
        expect(getScreenCount()).toBe(3);

        await advanceTime(1000);
        expect(app.getStatus()).toBe("online");
    });

    test("rejects a recording of an earlier connection", async () => {
        const recordedFrames = [...app.proxy.framesToApp];
        app.device.attachHelper({
            openSocket({ onMessage }) {
                recordedFrames.forEach((text) => onMessage(text));
                return { send: () => undefined, close: () => undefined };
            },
        });

        await reconnect();

        expect(app.getConnection()).toMatchObject({ status: "offline", failure: "invalidMessage" });
    });

    test("reports a helper that does not support a request", async () => {
        app.helper.setSilent(true);
        const requestId = await app.applyMode(TARGET_MODE_ID, { kind: "trial" });

        await injectFrame(await signHelperMessage({ type: "unsupportedMessage", requestId }));

        expect(app.getLastRequest()).toMatchObject({ state: "refused", errorText: "Update the helper to use this" });
    });

    test("is offline, and sends nothing, when another helper has the address", async () => {
        const otherProxy = createFrameProxy(createFakeHelper({ helperId: OTHER_HELPER_ID }));
        app.device.attachHelper(otherProxy);

        await reconnect();

        expect(app.getConnection()).toMatchObject({ status: "offline", failure: "otherHelper" });
        expect(otherProxy.framesToHelper).toEqual([]);
    });

    test.each([
        [0, "helperOutdated"],
        [2, "appOutdated"],
    ])("reports protocolVersion %d as %s", async (protocolVersion, failure) => {
        app.proxy.rewriteMessages("hello", { protocolVersion, nonce: undefined });

        await reconnect();

        expect(app.getConnection()).toMatchObject({ status: "offline", failure });
        expect(await app.pairing.probe(DEFAULT_ENDPOINT)).toEqual({ type: "failed", failure });
    });

    test.each([
        ["16 screens", 1, 16],
        ["2,000 modes", 2000, 1],
    ])("accepts %s", async (_description, modeCount, screenCount) => {
        app.helper.setScreens(createLargeScreens(modeCount, screenCount));
        await advanceTime();

        expect(getScreenCount()).toBe(screenCount);
    });

    test.each([
        ["17 screens", () => app.helper.setScreens(createLargeScreens(1, 17))],
        ["2,001 modes", () => app.helper.setScreens(createLargeScreens(2001, 1))],
        ["a frame over 8 MiB", () => app.proxy.injectFrame("x".repeat(8 * 1024 * 1024 + 1))],
        ["a frame over 8 MiB in UTF-8 only", () => app.proxy.injectFrame("€".repeat(3 * 1024 * 1024))],
    ])("keeps its cache and says why on %s", async (_description, sendOversized) => {
        sendOversized();
        await advanceTime();

        expect(app.getConnection()).toMatchObject({ status: "offline", failure: "limitExceeded" });
        expect(getScreenCount()).toBe(3);
    });

    test("opens sockets only to its own helper, whatever discovery reports", async () => {
        app.device.setDiscoveredHelpers([{ helperId: OTHER_HELPER_ID, name: "Studio desktop", ...OTHER_ENDPOINT }]);

        await app.applyMode();
        app.helper.stop();
        await advanceTime(120_000);

        expect(app.stores.discovery.getState().helpers).toHaveLength(1);
        expect(new Set(app.device.openedEndpoints.map(({ address }) => address))).toEqual(
            new Set([DEFAULT_ENDPOINT.address]),
        );
    });
});

test("a helper that answers but sends no screens is offline after 10 s", async () => {
    const { device, helper, proxy, computer } = createPairedDevice();
    // The helper queues `getScreens` behind this slow switch.
    helper.setDelay(60_000);
    await (await startSecondPhone(helper)).applyMode();
    app = { ...(await startAppWithComputer(device, computer.id)), helper, proxy };

    await injectFrame(await signHelperMessage({ type: "heartbeatAck" }));
    await advanceTime(10_000);

    expect(app.getConnection()).toMatchObject({ status: "offline", failure: "unreachable" });
});

test("an app without a pairing opens no socket", async () => {
    app = await startUnpairedApp();
    await advanceTime(120_000);

    expect(app.device.openedEndpoints).toEqual([]);
});

test.each([
    ["a wrong confirmation tag", "pairResult", { confirmationTag: "00".repeat(64) }],
    ["the identity point", "pairResponse", { keyShare: "00".repeat(32) }],
    ["an oversized hello", "hello", { name: "x".repeat(20_000) }],
])("pairing with %s stores nothing and closes the socket", async (_description, messageType, changes) => {
    app = await startUnpairedApp();
    app.proxy.rewriteMessages(messageType, changes);

    const result = await app.pairing.pair(DEFAULT_ENDPOINT, FAKE_PAIRING_CODE);

    expect(result).toEqual({ type: "failed", failure: "invalidMessage" });
    expect(getRecords(app.stores.computers)).toEqual([]);
    expect(app.device.secretStorage.items.size).toBe(0);
    expect(app.proxy.getOpenSocketCount()).toBe(0);
});
