import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Duplex } from "node:stream";

import { CLOSE_CODE, MAX_FRAME_BYTES_TO_HELPER } from "@rezmote/protocol";
import { type WebSocket, WebSocketServer } from "ws";

import type { AcceptConnection, ReportError } from "../core/types";
import { isAllowedPeer, isAllowedRequest } from "./accessPolicy";
import { createHandshakeLimiter } from "./handshakeLimiter";

const SILENCE_TIMEOUT_MS = 60_000;
const MAX_QUEUED_BYTE_COUNT = 16 * 1024 * 1024;
const FORBIDDEN_RESPONSE = "HTTP/1.1 403 Forbidden\r\nConnection: close\r\nContent-Length: 0\r\n\r\n";

export interface ServerOptions {
    /** Every interface when absent. */
    host?: string;
    /** 0 picks a free port. */
    port: number;
    allowedOrigins: string[];
    acceptConnection: AcceptConnection;
    reportError: ReportError;
}

export interface RunningServer {
    address: string;
    port: number;
    close(): Promise<void>;
}

/** Serves `acceptConnection` over WebSockets and enforces the protocol's transport limits. */
export async function startWebSocketServer(options: ServerOptions): Promise<RunningServer> {
    const webSocketServer = new WebSocketServer({
        noServer: true,
        clientTracking: false,
        maxPayload: MAX_FRAME_BYTES_TO_HELPER,
    });
    /** Every open TCP socket, with its WebSocket once upgraded. */
    const webSocketsBySocket = new Map<Duplex, WebSocket | undefined>();

    /** Does not wait for the peer's close frame, which a dead or hostile peer never sends. */
    function dropSocket(socket: Duplex, closeCode: number = CLOSE_CODE.policyViolation): void {
        webSocketsBySocket.get(socket)?.close(closeCode);
        socket.destroy();
    }

    const handshakeLimiter = createHandshakeLimiter<Duplex>(dropSocket);

    function serveWebSocket(webSocket: WebSocket, socket: Duplex): void {
        webSocketsBySocket.set(socket, webSocket);
        const silenceTimer = setTimeout(() => dropSocket(socket), SILENCE_TIMEOUT_MS);
        const enforceQueueLimit = (): void => {
            if (webSocket.bufferedAmount > MAX_QUEUED_BYTE_COUNT) dropSocket(socket);
        };
        const connection = options.acceptConnection({
            send(text) {
                webSocket.send(text);
                enforceQueueLimit();
            },
            close: (closeCode) => webSocket.close(closeCode),
            setPaused: (isPaused) => (isPaused ? webSocket.pause() : webSocket.resume()),
            onAuthenticated: () => handshakeLimiter.remove(socket),
        });

        webSocket.on("message", (data, isBinary) => {
            if (webSocket.readyState !== webSocket.OPEN) return;
            silenceTimer.refresh();
            if (isBinary) webSocket.close(CLOSE_CODE.malformed);
            else connection.onFrame(data.toString());
        });
        // `ws` queues a pong for each ping.
        webSocket.on("ping", enforceQueueLimit);
        // `ws` has already closed with the matching code, such as 1009; without a listener the process would exit.
        webSocket.on("error", () => undefined);
        webSocket.on("close", () => {
            clearTimeout(silenceTimer);
            connection.onClose();
        });
    }

    const server = createServer((_request, response) => response.writeHead(426, { Connection: "close" }).end());

    server.on("connection", (socket) => {
        const address = socket.remoteAddress;
        if (address === undefined || !isAllowedPeer(address)) return void socket.destroy();
        webSocketsBySocket.set(socket, undefined);
        handshakeLimiter.add(socket, address);
        socket.on("error", () => socket.destroy());
        socket.on("close", () => {
            webSocketsBySocket.delete(socket);
            handshakeLimiter.remove(socket);
        });
    });

    server.on("upgrade", (request, socket, head) => {
        if (!isAllowedRequest(request.headers, options.allowedOrigins)) {
            return void socket.end(FORBIDDEN_RESPONSE, () => socket.destroy());
        }
        webSocketServer.handleUpgrade(request, socket, head, (webSocket) => serveWebSocket(webSocket, socket));
    });

    await once(server.listen({ host: options.host, port: options.port }), "listening");
    server.on("error", (error) => options.reportError("Could not accept a connection", error));

    const { address, port } = server.address() as AddressInfo;
    return {
        address,
        port,
        async close() {
            const closed = once(server.close(), "close");
            for (const socket of webSocketsBySocket.keys()) dropSocket(socket, CLOSE_CODE.goingAway);
            await closed;
        },
    };
}
