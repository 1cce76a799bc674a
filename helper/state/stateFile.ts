import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { createHexSchema } from "@rezmote/protocol";
import writeFileAtomic from "write-file-atomic";
import * as z from "zod";

import type { ClientStore, PairedClient } from "../core/types";
import type { ConnectorRecord } from "../display/screenIds";
import { getErrorCode, getErrorMessage } from "../errors";

const STATE_VERSION = 1;

const stateSchema = z.object({
    version: z.literal(STATE_VERSION),
    helperId: z.guid(),
    clients: z.array(
        z.object({
            clientId: z.guid(),
            name: z.string(),
            pairingSecret: createHexSchema(32),
            pairedAt: z.iso.datetime({ offset: true }),
        }),
    ),
    monitors: z.array(z.object({ identity: z.string(), connectors: z.array(z.string()) })).default([]),
});

type State = z.infer<typeof stateSchema>;

export interface StateFile extends ClientStore {
    helperId: string;
    /** True if there was no file; `save` then stores the new identity. */
    isNew: boolean;
    listClients(): PairedClient[];
    listConnectors(): ConnectorRecord[];
    saveConnectors(records: ConnectorRecord[]): void;
    save(): void;
}

function parseState(bytes: Uint8Array): State {
    let value;
    try {
        value = JSON.parse(new TextDecoder().decode(bytes));
    } catch {
        // The SyntaxError would quote the file, which holds secrets.
        throw new Error("it is not valid JSON");
    }
    if (value?.version > STATE_VERSION) throw new Error("a newer version of the helper wrote it");
    const result = stateSchema.safeParse(value);
    if (result.success) return result.data;
    throw new Error(`${result.error.issues[0]?.path.join(".") || "its content"} is missing or invalid`);
}

function readState(filePath: string): State | undefined {
    try {
        return parseState(readFileSync(filePath));
    } catch (error) {
        if (getErrorCode(error) === "ENOENT") return undefined;
        throw new Error(
            `Cannot read ${filePath}: ${getErrorMessage(error)}. ` +
                "The file is unchanged. Repair it, or move it away and pair your phones again.",
        );
    }
}

/**
 * Opens the helper's identity and pairings without writing anything. A missing file gives a new identity.
 * @throws Error if the file exists but is unreadable, so that it is never overwritten.
 */
export function openStateFile(stateDirectory: string): StateFile {
    const filePath = path.join(stateDirectory, "state.json");
    const storedState = readState(filePath);
    let state: State = storedState ?? { version: STATE_VERSION, helperId: randomUUID(), clients: [], monitors: [] };

    function saveChanges(changes: Partial<State>): void {
        const nextState = { ...state, ...changes };
        writeFileAtomic.sync(filePath, `${JSON.stringify(nextState, null, 4)}\n`, { mode: 0o600 });
        state = nextState;
    }

    return {
        helperId: state.helperId,
        isNew: storedState === undefined,
        listClients: () => state.clients,
        find: (clientId) => state.clients.find((client) => client.clientId === clientId),
        add: (client) => saveChanges({ clients: [...state.clients, client] }),
        remove: (clientId) => saveChanges({ clients: state.clients.filter((client) => client.clientId !== clientId) }),
        listConnectors: () => state.monitors,
        saveConnectors: (monitors) => saveChanges({ monitors }),
        save: () => saveChanges({}),
    };
}
