import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK_ADDRESS = "127.0.0.1";

export interface HttpServer {
    origin: string;
    close(): Promise<void>;
}

/** Port 0 picks a free port. Rejects with code `EADDRINUSE` if `port` is in use. */
export async function startHttpServer(
    handleRequest: RequestListener,
    port = 0,
    host = LOOPBACK_ADDRESS,
): Promise<HttpServer> {
    const server = createServer(handleRequest);
    await once(server.listen(port, host), "listening");
    return {
        origin: `http://${host}:${(server.address() as AddressInfo).port}`,
        async close() {
            server.close();
            server.closeAllConnections();
            await once(server, "close");
        },
    };
}
