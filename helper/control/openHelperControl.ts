import { existsSync } from "node:fs";

import { openDisplayController } from "../display/openDisplayController";
import type { DisplayController } from "../display/types";
import { openStateFile } from "../state/stateFile";
import { isHelperRunning, prepareControlAddress } from "./controlChannel";
import { createRemoteControl, type HelperControl, summarizeClient } from "./controlRequests";

function createDirectControl(stateDirectory: string): HelperControl {
    async function runWithDisplay<Result>(operation: (display: DisplayController) => Promise<Result>): Promise<Result> {
        // Only a running helper records connectors; a single command reads them, to report the same ids.
        const { listConnectors } = openStateFile(stateDirectory);
        const display = await openDisplayController(process.env, { listConnectors, saveConnectors: () => undefined });
        return operation(display).finally(() => display.close());
    }

    return {
        openPairing: () => Promise.reject(new Error("The helper is not running. Start it with: npm run helper")),
        readScreens: () =>
            runWithDisplay(async (display) => ({ type: "screens", screens: await display.getScreens() })),
        apply: (selection) => runWithDisplay((display) => display.apply([selection])),
        async listClients() {
            const clients = openStateFile(stateDirectory).listClients();
            return clients.map((client) => summarizeClient(client, false));
        },
        revokeClient: async (clientId) => openStateFile(stateDirectory).remove(clientId),
    };
}

/** Goes through the running helper if there is one, and otherwise to the display system and state file directly. */
export async function openHelperControl(stateDirectory: string): Promise<HelperControl> {
    const address = existsSync(stateDirectory) ? prepareControlAddress(stateDirectory) : undefined;
    const isRunning = address !== undefined && (await isHelperRunning(address));
    return isRunning ? createRemoteControl(address) : createDirectControl(stateDirectory);
}
