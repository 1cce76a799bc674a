import { DeviceEventEmitter, NativeModules } from "react-native";

import { openWebSocket } from "./webSocket";

// React Native's own WebSocket class runs over the Jest preset's mock of the native module.
globalThis.WebSocket = jest.requireActual("react-native/Libraries/WebSocket/WebSocket").default;
const nativeModule = NativeModules.WebSocketModule;

function openTestSocket(address = "192.168.1.24") {
    const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
    const socket = openWebSocket({ address, port: 47630 }, handlers);
    const [url, , , id] = nativeModule.connect.mock.lastCall;
    const emitEvent = (name, payload = {}) => DeviceEventEmitter.emit(`websocket${name}`, { id, ...payload });
    return { socket, handlers, url, id, emitEvent };
}

beforeEach(() => jest.clearAllMocks());

test.each([
    ["192.168.1.24", "ws://192.168.1.24:47630"],
    ["desktop.local", "ws://desktop.local:47630"],
    ["fd00::24", "ws://[fd00::24]:47630"],
])("connects to %s at %s", (address, expectedUrl) => {
    expect(openTestSocket(address).url).toBe(expectedUrl);
});

test("sends the origin that the helper requires", () => {
    openTestSocket("my_pc.local");
    expect(nativeModule.connect.mock.lastCall[2].headers).toEqual({ Origin: "http://my_pc.local:47630" });
});

test("fails an address with a zone id without calling native code", async () => {
    const closeCode = await new Promise((onClose) => {
        openWebSocket({ address: "fe80::24%wlan0", port: 47630 }, { onMessage: jest.fn(), onClose });
    });
    expect(closeCode).toBe(1006);
    expect(nativeModule.connect).not.toHaveBeenCalled();
});

test("delivers a text frame", () => {
    const { handlers, emitEvent } = openTestSocket();
    emitEvent("Open");
    emitEvent("Message", { type: "text", data: "hello" });
    expect(handlers.onMessage.mock.calls).toEqual([["hello"]]);
});

test("sends a text frame", () => {
    const { socket, id, emitEvent } = openTestSocket();
    emitEvent("Open");
    socket.send("hello");
    expect(nativeModule.send.mock.calls).toEqual([["hello", id]]);
});

test("drops a frame sent after the peer has closed", () => {
    const { socket, emitEvent } = openTestSocket();
    emitEvent("Open");
    emitEvent("Closed", { code: 1000 });
    socket.send("hello");
    expect(nativeModule.send).not.toHaveBeenCalled();
});

test("reports the peer's close code", () => {
    const { handlers, emitEvent } = openTestSocket();
    emitEvent("Open");
    emitEvent("Closed", { code: 4401 });
    expect(handlers.onClose.mock.calls).toEqual([[4401]]);
});

test("reports a failed connection once, with code 1006", () => {
    const { handlers, emitEvent } = openTestSocket();
    emitEvent("Failed", { message: "Connection refused" });
    emitEvent("Closed", { code: 0 });
    expect(handlers.onClose.mock.calls).toEqual([[1006]]);
});

test("closes with 4400 on a binary frame", () => {
    const { handlers, id, emitEvent } = openTestSocket();
    emitEvent("Open");
    emitEvent("Message", { type: "binary", data: "AAAA" });
    expect(nativeModule.close.mock.calls).toEqual([[4400, "", id]]);
    expect(handlers.onClose.mock.calls).toEqual([[4400]]);
});

test("does not report its own close", () => {
    const { socket, handlers, emitEvent } = openTestSocket();
    emitEvent("Open");
    socket.close();
    emitEvent("Closed", { code: 1000 });
    expect(handlers.onClose).not.toHaveBeenCalled();
});

test("closes a connection that opens after close was called", () => {
    const { socket, id, emitEvent } = openTestSocket();
    socket.close();
    nativeModule.close.mockClear();
    emitEvent("Open");
    expect(nativeModule.close.mock.calls).toEqual([[1000, "", id]]);
});
