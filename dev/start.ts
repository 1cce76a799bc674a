/** `npm run dev [-- --port 8081 --helper-port 47630]`: the fake helper, the discovery stand-in and Expo. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { DEFAULT_PORT } from "@rezmote/protocol";

import type { DiscoveredHelper } from "@/types/adapters";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, REPOSITORY_ROOT } from "./expoCli";
import { createFakeHelper } from "./fakeHelper";
import { type HttpServer, LOOPBACK_ADDRESS, startHttpServer } from "./httpServer";
import { DISCOVERY_PATH, type DiscoveryState } from "./previewInterface";
import { serveFakeHelper } from "./serveFakeHelper";
import { COMMAND_HELP, type NetworkState, runTerminalCommand } from "./terminalCommands";

const DEFAULT_PREVIEW_PORT = 8081;

/** Returns `text` as a port number, after checking that the port is free on `host`. */
async function parseFreePort(optionName: string, text: string, host: string): Promise<number> {
    const port = Number(text);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
        throw new Error(`--${optionName} must be a number from 1 to 65535, not ${JSON.stringify(text)}.`);
    }
    const server = await startHttpServer(() => undefined, port, host).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EADDRINUSE") throw error;
        throw new Error(`Port ${port} is in use. Stop its process, or run: npm run dev -- --${optionName} ${port + 1}`);
    });
    await server.close();
    return port;
}

function serveDiscovery(helper: DiscoveredHelper, network: NetworkState): Promise<HttpServer> {
    return startHttpServer((_request, response) => {
        const state: DiscoveryState = {
            access: network.isAccessGranted ? "granted" : "denied",
            helpers: network.isHelperAdvertised ? [helper] : [],
        };
        response.writeHead(200, { "Content-Type": "application/json", "Access-Control-Allow-Origin": "*" });
        response.end(JSON.stringify(state));
    });
}

/** Resolves with the exit code once Expo has exited. */
async function runDevEnvironment(): Promise<number> {
    const { values } = parseArgs({
        options: {
            port: { type: "string", default: String(DEFAULT_PREVIEW_PORT) },
            "helper-port": { type: "string", default: String(DEFAULT_PORT) },
        },
    });
    const previewPort = await parseFreePort("port", values.port, "localhost");
    const helperPort = await parseFreePort("helper-port", values["helper-port"], LOOPBACK_ADDRESS);
    const previewOrigin = `http://localhost:${previewPort}`;

    const fakeHelper = createFakeHelper();
    const { helperId, name, pairingCode } = fakeHelper;
    const allowedOrigins = [previewOrigin, `http://${LOOPBACK_ADDRESS}:${previewPort}`];
    await serveFakeHelper(fakeHelper, { port: helperPort, allowedOrigins });
    const network = { isHelperAdvertised: true, isAccessGranted: true };
    const discovery = await serveDiscovery({ helperId, name, address: LOOPBACK_ADDRESS, port: helperPort }, network);

    const expoArguments = ["start", "dev", "--localhost", "--dev-client", "--port", String(previewPort)];
    const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
        cwd: REPOSITORY_ROOT,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DISCOVERY_URL: discovery.origin + DISCOVERY_PATH },
        stdio: ["ignore", "inherit", "inherit"],
    });
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());

    console.log(`
Rezmote preview   ${previewOrigin}
Fake helper       ${name} at ${LOOPBACK_ADDRESS}:${helperPort}
Pairing code      ${pairingCode}

${COMMAND_HELP}
`);
    // The end of stdin does not stop anything, so that an unattended run keeps serving.
    createInterface({ input: process.stdin }).on("line", (line) => {
        if (line.trim().toLowerCase() === "quit") expo.kill();
        else console.log(runTerminalCommand(line, fakeHelper, network));
    });

    const [exitCode] = await once(expo, "exit");
    return expo.killed ? 0 : (exitCode ?? 1);
}

runDevEnvironment().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
});
