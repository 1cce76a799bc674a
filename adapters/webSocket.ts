import { CLOSE_CODE } from "@rezmote/protocol";

import type { Endpoint, Socket, SocketHandlers } from "@/types/adapters";

const ABNORMAL_CLOSE_CODE = 1006;

/** React Native's constructor takes request headers, which the DOM's type declaration lacks. */
type NativeWebSocket = new (url: string, protocols: [], options: { headers: Record<string, string> }) => WebSocket;

function createWebSocket({ address, port }: Endpoint): WebSocket {
    const host = `${address.includes(":") ? `[${address}]` : address}:${port}`;
    // The helper requires this origin. Android's default is "http://null" for a host name with an underscore.
    return new (WebSocket as NativeWebSocket)(`ws://${host}`, [], { headers: { Origin: `http://${host}` } });
}

function createFailingSocket(handlers: SocketHandlers): Socket {
    const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE), 0);
    return { send: () => undefined, close: () => clearTimeout(timer) };
}

export function openWebSocket(endpoint: Endpoint, handlers: SocketHandlers): Socket {
    // An IPv6 zone id makes Android's URL parser throw on a native thread, which would crash the app.
    if (endpoint.address.includes("%")) return createFailingSocket(handlers);
    const webSocket = createWebSocket(endpoint);

    const closeSocket = (closeCode: number = CLOSE_CODE.normal): void => {
        webSocket.onmessage = null;
        webSocket.onclose = null;
        // Android ignores `close` while connecting, so the connection can still open.
        webSocket.onopen = () => webSocket.close(closeCode);
        webSocket.close(closeCode);
    };

    webSocket.onmessage = ({ data }) => {
        if (typeof data === "string") {
            handlers.onMessage(data);
        } else {
            closeSocket(CLOSE_CODE.malformed);
            handlers.onClose(CLOSE_CODE.malformed);
        }
    };
    // A failed connection also ends in `close`, with `ABNORMAL_CLOSE_CODE`.
    webSocket.onclose = ({ code }) => handlers.onClose(code);

    return {
        send: (text) => {
            // Signing is asynchronous, so a frame can be ready after the socket has closed.
            if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
        },
        close: closeSocket,
    };
}
