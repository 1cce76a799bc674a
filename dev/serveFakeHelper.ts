import { type RunningServer, startWebSocketServer } from "../helper/server/webSocketServer";
import type { FakeHelper } from "./fakeHelper";

/** Serves `fakeHelper` on loopback through the helper's real WebSocket server. Port 0 picks a free port. */
export function serveFakeHelper(
    { acceptConnection }: FakeHelper,
    { port = 0, allowedOrigins = [] }: { port?: number; allowedOrigins?: string[] } = {},
): Promise<RunningServer> {
    return startWebSocketServer({
        host: "127.0.0.1",
        port,
        allowedOrigins,
        acceptConnection,
        reportError: console.error,
    });
}
