import { randomUUID } from "node:crypto";

import { connectClient, createWebSocketOpener, pairClient } from "../../../support/protocolClient";
import { findFreePort, LOOPBACK_ARGUMENTS } from "../helperProcess";
import { waitUntil } from "../session";
import type { Wine } from "./wine";

const STARTUP_TIMEOUT_MS = 90_000;

/** Starts the built helper under `wine`, and pairs and connects one client. */
export async function startWindowsHelper(wine: Wine) {
    const { installDirectory } = wine;
    const nodePath = `${installDirectory}\\node.exe`;
    const helperCommand = [
        nodePath,
        `${installDirectory}\\dist\\helper.js`,
        "--state-directory",
        `${installDirectory}\\state`,
    ];
    const port = await findFreePort();
    const openSocket = createWebSocketOpener(port);

    const { readOutput } = wine.startProgram(...helperCommand, ...LOOPBACK_ARGUMENTS, "--port", `${port}`);
    const code = await waitUntil(() => {
        const digits = /Pairing code: (\d{3}) (\d{3})/.exec(readOutput());
        if (!digits) throw new Error(`The helper printed no pairing code: ${readOutput()}`);
        return digits.slice(1).join("");
    }, STARTUP_TIMEOUT_MS);
    const credentials = await pairClient(openSocket, code);

    const helper = {
        client: await connectClient(openSocket, credentials),
        /** Waits for a helper to listen on the same port and to accept the same pairing. */
        async reconnect() {
            helper.client = await waitUntil(() => connectClient(openSocket, credentials), STARTUP_TIMEOUT_MS);
        },
        runCommand: (...commandArguments: string[]) => wine.runProgram(...helperCommand, ...commandArguments),
        getScreens: async () => (await helper.client.getScreens()).screens,
        async apply(selections) {
            const request = { type: "applyModes", requestId: randomUUID(), selections };
            const result = await helper.client.request(request, "applyResult");
            if (!result.ok) throw new Error(result.error);
        },
        async readSavedWidth() {
            const output = await wine.runProgram(nodePath, `${installDirectory}\\printSavedWidth.cjs`);
            return Number(/Saved width: (\d+)/.exec(output)?.[1]);
        },
    };
    return helper;
}
