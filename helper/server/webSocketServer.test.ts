import { once } from "node:events";
import { connect } from "node:net";

import { WebSocket } from "ws";

import { createCoreHarness } from "../../tests/support/helperCoreHarness";
import { connectClient, createWebSocketOpener, openConnection } from "../../tests/support/protocolClient";
import { startWebSocketServer } from "./webSocketServer";

const HEARTBEAT_ACK = { type: "heartbeatAck" };

let helper;
let server;
let openSocket;
let transports;

const connectPairedClient = () => connectClient(openSocket, helper.addClient());
const openWebSocket = (options?) => new WebSocket(`ws://127.0.0.1:${server.port}`, options);

beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    helper = createCoreHarness();
    transports = [];
    server = await startWebSocketServer({
        host: "127.0.0.1",
        port: 0,
        allowedOrigins: ["http://localhost:8081"],
        acceptConnection(transport) {
            transports.push(transport);
            return helper.core.acceptConnection(transport);
        },
        reportError: helper.reportError,
    });
    openSocket = createWebSocketOpener(server.port);
});

afterEach(async () => {
    await server.close();
    jest.useRealTimers();
});

test.each([
    [16_384, 4400],
    [16_385, 1009],
])("a frame of %i bytes that is not JSON closes with %i", async (byteCount, closeCode) => {
    const connection = await openConnection(openSocket);

    connection.sendText("x".repeat(byteCount));

    expect(await connection.closed).toBe(closeCode);
});

test("a binary frame closes with 4400", async () => {
    const webSocket = openWebSocket();
    await once(webSocket, "open");

    webSocket.send(Buffer.from("{}"));

    expect((await once(webSocket, "close"))[0]).toBe(4400);
});

test("after 10 s only authenticated connections remain", async () => {
    const connection = await openConnection(openSocket);
    const client = await connectPairedClient();

    jest.advanceTimersByTime(10_000);

    expect(await connection.closed).toBe(1008);
    expect(await client.sendHeartbeat()).toEqual(HEARTBEAT_ACK);
});

test("a TCP connection that sends no request is closed after 10 s", async () => {
    const socket = connect(server.port, "127.0.0.1").resume();
    await once(socket, "connect");
    // Connections are accepted in order, so the server has seen the first once the second is served.
    await connectPairedClient();

    jest.advanceTimersByTime(10_000);

    expect(await once(socket, "close")).toEqual([false]);
});

test("a half-open connection is closed 60 s after its last frame", async () => {
    const client = await connectPairedClient();
    for (let index = 0; index < 2; index++) {
        jest.advanceTimersByTime(59_000);
        expect(await client.sendHeartbeat()).toEqual(HEARTBEAT_ACK);
    }

    jest.advanceTimersByTime(60_000);

    expect(await client.closed).toBe(1008);
});

test("a ninth unauthenticated connection closes the oldest and spares authenticated clients", async () => {
    const client = await connectPairedClient();
    const connections = [];
    while (connections.length < 9) connections.push(await openConnection(openSocket));

    await connections[0].closed;

    expect(await client.sendHeartbeat()).toEqual(HEARTBEAT_ACK);
    expect(connections.filter(({ isOpen }) => isOpen())).toHaveLength(8);
});

test("a client that never reads is closed once 16 MiB are queued", async () => {
    const webSocket = openWebSocket();
    await once(webSocket, "open");
    webSocket.pause();

    for (let index = 0; index < 48; index++) transports[0].send("x".repeat(1024 * 1024));
    webSocket.resume();

    expect((await once(webSocket, "close"))[0]).toBe(1006);
    expect(await (await connectPairedClient()).sendHeartbeat()).toEqual(HEARTBEAT_ACK);
});

test("a burst of requests is read to its end and answered in order", async () => {
    const client = await connectPairedClient();
    const requestIds = Array.from({ length: 1000 }, (_, index) => `r${index}`);

    for (const requestId of requestIds) await client.send({ type: "endTrial", requestId, commit: true });

    for (const requestId of requestIds) expect((await client.receive("trialResult")).requestId).toBe(requestId);
});

test.each([{ origin: "https://example.com" }, { headers: { Host: "example.com" } }])(
    "%j gets HTTP 403",
    async (options) => {
        const [error] = await once(openWebSocket(options), "error");

        expect(error.message).toBe("Unexpected server response: 403");
    },
);

test("React Native's origin and an allowed origin get hello", async () => {
    for (const origin of [`http://127.0.0.1:${server.port}`, "http://localhost:8081"]) {
        expect((await openConnection(createWebSocketOpener(server.port, { origin }))).hello.type).toBe("hello");
    }
});

test("a plain HTTP request gets 426", async () => {
    const socket = connect(server.port, "127.0.0.1");
    socket.write("GET / HTTP/1.1\r\nHost: localhost\r\n\r\n");

    expect(String(await once(socket, "data"))).toMatch(/^HTTP\/1.1 426/);
    socket.destroy();
});
