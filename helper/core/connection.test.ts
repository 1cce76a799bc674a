import fc from "fast-check";

import { createCoreHarness, INITIAL_MODE_IDS, SMALL_MODE } from "../../tests/support/helperCoreHarness";
import { authenticate, createCredentials, openConnection } from "../../tests/support/protocolClient";

const APPLY = { type: "apply", requestId: "r1", ...SMALL_MODE };

let helper;

beforeEach(() => {
    jest.useFakeTimers();
    helper = createCoreHarness();
});

afterEach(() => jest.useRealTimers());

test("each connection opens with hello and a new nonce", async () => {
    const [first, second] = [await openConnection(helper.openSocket), await openConnection(helper.openSocket)];

    expect(first.hello).toEqual({
        type: "hello",
        protocolVersion: 1,
        helperId: expect.any(String),
        name: "Studio desktop",
        nonce: expect.stringMatching(/^[0-9a-f]{32}$/),
    });
    expect(second.hello.nonce).not.toBe(first.hello.nonce);
});

test("any other first frame closes with 4400", async () => {
    await fc.assert(
        fc.asyncProperty(fc.oneof(fc.string(), fc.json(), fc.constant(JSON.stringify(APPLY))), async (text) => {
            const connection = await openConnection(helper.openSocket);
            connection.sendText(text);
            expect(await connection.closed).toBe(4400);
        }),
        { seed: 1 },
    );
});

test("an unknown clientId closes with 4401", async () => {
    const client = await authenticate(helper.openSocket, createCredentials());

    expect(await client.closed).toBe(4401);
});

test("nothing is sent before a signature has verified", async () => {
    await helper.connect();
    const client = await authenticate(helper.openSocket, helper.addClient());

    helper.controls.unplugScreen("s3");
    await jest.advanceTimersByTimeAsync(0);

    expect(client.unreadFrames).toEqual([]);
});

test("a valid frame behind a malformed one is not run", async () => {
    const client = await helper.connect();
    const frame = await client.encodeFrame(APPLY);

    client.sendText("{");
    client.sendText(frame);

    expect(await client.closed).toBe(4400);
    await jest.advanceTimersByTimeAsync(0);
    expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
});

test("a signed message of unknown type is answered, and the connection stays open", async () => {
    const client = await helper.connect();

    await client.send({ type: "rotateScreen", requestId: "r1" });

    expect(await client.receive()).toEqual({ type: "unsupportedMessage", requestId: "r1" });
    expect(await client.sendHeartbeat()).toEqual({ type: "heartbeatAck" });
});

test("unpair deletes only this client's secret and closes", async () => {
    const otherCredentials = helper.addClient();
    const client = await helper.connect();

    await client.send({ type: "unpair" });

    expect(await client.closed).toBe(1000);
    expect([...helper.clientsById.keys()]).toEqual([otherCredentials.clientId]);
});

test("unpair takes effect when the client closes straight after sending it", async () => {
    const client = await helper.connect();

    await client.send({ type: "unpair" });
    client.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(helper.clientsById.size).toBe(0);
});

test("revoking a client closes its connections and no others", async () => {
    const credentials = helper.addClient();
    const revokedClients = [await helper.connect(credentials), await helper.connect(credentials)];
    const otherClient = await helper.connect();

    helper.core.revokeClient(credentials.clientId);

    expect(await Promise.all(revokedClients.map(({ closed }) => closed))).toEqual([4401, 4401]);
    expect(await otherClient.sendHeartbeat()).toEqual({ type: "heartbeatAck" });
});

test("a client revoked between authenticate and its first signature cannot apply", async () => {
    const credentials = helper.addClient();
    const client = await authenticate(helper.openSocket, credentials);
    await jest.advanceTimersByTimeAsync(0);

    helper.core.revokeClient(credentials.clientId);
    await client.send(APPLY);

    expect(await client.closed).toBe(4401);
    expect(helper.getModeIds()).toEqual(INITIAL_MODE_IDS);
});

test("a flood of requests from one client delays another by at most 16 of them", async () => {
    const [floodingClient, otherClient] = [await helper.connect(), await helper.connect()];
    helper.controls.setDelay(10);
    for (let index = 0; index < 100; index++) await floodingClient.send(APPLY);
    await jest.advanceTimersByTimeAsync(0);

    await otherClient.send({ ...APPLY, screenId: "s3" });
    await jest.advanceTimersByTimeAsync(17 * 10);

    expect(helper.getModeIds()[2]).toBe(SMALL_MODE.modeId);
});

test("a change of the wall clock does not affect a session", async () => {
    const client = await helper.connect();

    jest.setSystemTime(0);

    expect(await client.apply(SMALL_MODE)).toMatchObject({ ok: true });
});
