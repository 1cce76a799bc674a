// A .tsx file, so that it runs under the React Native presets in which the app's tests use the fake helper.
import { screenSchema } from "@rezmote/protocol";

import { connectClient, openConnection, pairClient } from "../tests/support/protocolClient";
import { createDeskScreens, createLargeScreens } from "./fakeDesk";
import { createFakeHelper } from "./fakeHelper";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectToFakeHelper() {
    const helper = createFakeHelper();
    const credentials = await pairClient(helper.openSocket, helper.pairingCode);
    return { helper, credentials, client: await connectClient(helper.openSocket, credentials) };
}

test("pairs and applies while timers are fake", async () => {
    const { helper, client } = await connectToFakeHelper();

    expect(await client.apply({ screenId: "s1", modeId: "1280x720@60" })).toMatchObject({ ok: true });
    expect(helper.getScreens()[0]).toMatchObject({ currentModeId: "1280x720@60", size: [1280, 720] });
    expect(helper.receivedMessages.map(({ type }) => type)).toEqual(["getScreens", "apply"]);
});

test("a trial counts down on fake timers", async () => {
    const { client } = await connectToFakeHelper();
    const trial = { type: "startTrial", requestId: "r1", screenId: "s1", modeId: "1280x720@60", timeoutMs: 15_000 };
    await client.request(trial, "screens");

    await jest.advanceTimersByTimeAsync(5000);

    expect((await client.getScreens()).trial.remainingMs).toBe(10_000);
});

test("holds frames while silent and delivers them afterwards", async () => {
    const { helper, client } = await connectToFakeHelper();
    helper.setSilent(true);
    await client.send({ type: "heartbeat" });
    await jest.advanceTimersByTimeAsync(1000);
    expect(client.unreadFrames).toEqual([]);

    helper.setSilent(false);

    expect(await client.receive()).toEqual({ type: "heartbeatAck" });
});

test("refuses connections between stop and start", async () => {
    const { helper, credentials, client } = await connectToFakeHelper();

    helper.stop();
    expect(await client.closed).toBe(1001);
    await expect(openConnection(helper.openSocket)).rejects.toThrow("1006");

    helper.start();
    const reconnectedClient = await connectClient(helper.openSocket, credentials);
    expect(await reconnectedClient.apply({ screenId: "s1", modeId: "1280x720@60" })).toMatchObject({ ok: true });
});

test.each([
    ["desk", createDeskScreens()],
    ["large", createLargeScreens(2000, 1)],
])("the %s screens are valid and have distinct mode ids", (_name, screens) => {
    for (const screen of screens) {
        expect(screenSchema.safeParse(screen).success).toBe(true);
        expect(new Set(screen.modes.map(({ id }) => id)).size).toBe(screen.modes.length);
    }
});
