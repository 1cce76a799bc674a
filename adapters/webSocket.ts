import { CLOSE_CODE } from "@rezmote/protocol";

import type { Endpoint, Socket, SocketHandlers } from "@/types/adapters";

function formatSocketUrl({ address, port }: Endpoint): string {
    const host = address.includes(":") ? `[${address}]` : address;
    return `ws://${host}:${port}`;
}

export function openWebSocket(endpoint: Endpoint, handlers: SocketHandlers): Socket {
    const webSocket = new WebSocket(formatSocketUrl(endpoint));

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
    // A failed connection also ends in `close`, with code 1006.
    webSocket.onclose = ({ code }) => handlers.onClose(code);

    return {
        send: (text) => {
            // Signing is asynchronous, so a frame can be ready after the socket has closed.
            if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
        },
        close: closeSocket,
    };
}
