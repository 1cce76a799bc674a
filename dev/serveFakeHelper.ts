import { type RunningServer, startWebSocketServer } from "../helper/server/webSocketServer";
import type { FakeHelper } from "./fakeHelper";
import { LOOPBACK_ADDRESS } from "./httpServer";

/** Serves `fakeHelper` on loopback through the helper's real WebSocket server. Port 0 picks a free port. */
export function serveFakeHelper(
    { acceptConnection }: FakeHelper,
    { port = 0, allowedOrigins = [] }: { port?: number; allowedOrigins?: string[] } = {},
): Promise<RunningServer> {
    return startWebSocketServer({
        host: LOOPBACK_ADDRESS,
        port,
        allowedOrigins,
        acceptConnection,
        reportError: console.error,
    });
}
