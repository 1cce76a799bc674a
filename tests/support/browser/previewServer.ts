import { existsSync, rmSync } from "node:fs";
import { cp, mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import sirv from "sirv";

import { EXPO_CLI_PATH, runNode } from "@/dev/expoCli";
import { type HttpServer, startHttpServer } from "@/dev/httpServer";
import { DISCOVERY_PATH, type DiscoveryState } from "@/dev/previewInterface";

const EMPTY_NETWORK: DiscoveryState = { access: "granted", helpers: [] };

/**
 * Exports dev/ as a production web build and serves it on loopback. By default every call has a free port and a
 * temporary directory of its own.
 *
 * - `REZMOTE_PREVIEW_PORT` fixes the port.
 * - `REZMOTE_PREVIEW_DIRECTORY` keeps the export there and reuses it; delete the directory to export again.
 */
export async function startPreviewServer(): Promise<HttpServer> {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "rezmote-preview-"));
    process.once("exit", () => rmSync(temporaryDirectory, { recursive: true, force: true }));
    const siteDirectory = path.resolve(process.env.REZMOTE_PREVIEW_DIRECTORY ?? path.join(temporaryDirectory, "site"));

    if (!existsSync(path.join(siteDirectory, "index.html"))) {
        // `expo export` empties its output directory, so it never receives a directory that the user named.
        const outputDirectory = path.join(temporaryDirectory, "export");
        await runNode([EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", outputDirectory, "dev"]);
        await cp(outputDirectory, siteDirectory, { recursive: true });
    }

    const serveFile = sirv(siteDirectory);
    const port = Number(process.env.REZMOTE_PREVIEW_PORT ?? 0);
    return startHttpServer((request, response) => {
        if (request.url === DISCOVERY_PATH) response.end(JSON.stringify(EMPTY_NETWORK));
        else serveFile(request, response);
    }, port);
}
