import { PAIRING_LOCKOUT_MS, type Hello, type PairFailure } from "@rezmote/protocol";

import { DEFAULT_RECENT_LIMIT, MAX_NAME_LENGTH } from "@/constants/limits";
import type { Computer } from "@/domain/records";
import { normalizeWhitespace, splitCharacters } from "@/lib/text";
import { findComputer, findComputerByHelperId, removeComputer } from "@/stores/computers";
import { setConnection } from "@/stores/connections";
import type { Stores } from "@/stores/createStores";
import { upsertRecord } from "@/stores/recordStore";
import type { ConnectionFailure } from "@/stores/runtimeRecords";
import type { Adapters, DiscoveredHelper, Endpoint } from "@/types/adapters";

import type { AddressUpdater } from "./addressUpdater";
import type { ConnectionManager } from "./connectionManager";
import { getConnectionFailure } from "./hello";
import type { Credentials } from "./helperClient";
import { exchangePairingKeys, openPairingSocket } from "./pairingClient";
import { getSecretKey } from "./secrets";

export type ProbeResult =
    | { type: "needsCode"; helper: DiscoveredHelper }
    | { type: "paired"; computerId: string }
    | { type: "failed"; failure: ConnectionFailure };

export type PairingResult =
    | { type: "paired"; computerId: string }
    /** The helper is already paired. Call again with its `helperId` as `replacedHelperId` to replace the secret. */
    | { type: "needsConfirmation"; computer: Computer }
    | { type: "refused"; reason: PairFailure["reason"]; remainingAttemptCount?: number }
    | { type: "secretNotSaved" }
    | { type: "failed"; failure: ConnectionFailure };

export interface PairingService {
    /** Finds out which helper is at `endpoint`. A paired one that verifies there is moved to it, with no code. */
    probe(endpoint: Endpoint): Promise<ProbeResult>;
    /** A call that repeats a pending one shares its result, so a double tap uses one attempt. */
    pair(endpoint: Endpoint, code: string, replacedHelperId?: string): Promise<PairingResult>;
    /** Resolves to false, and keeps the computer, if its secret could not be deleted. */
    forget(computerId: string): Promise<boolean>;
}

/** The failures that a new pairing repairs. */
const CREDENTIAL_FAILURES: readonly ConnectionFailure[] = ["unauthorized", "secretMissing", "secretUnreadable"];

function getComputerName(hello: Hello): string {
    return splitCharacters(normalizeWhitespace(hello.name)).slice(0, MAX_NAME_LENGTH).join("").trim() || "Computer";
}

function convertError(error: unknown): { type: "failed"; failure: ConnectionFailure } {
    return { type: "failed", failure: getConnectionFailure(error) };
}

export function createPairingService(
    stores: Stores,
    adapters: Adapters,
    connections: ConnectionManager,
    addressUpdater: AddressUpdater,
): PairingService {
    const { secretStorage } = adapters;
    const pendingAttempts = new Map<string, Promise<PairingResult>>();

    async function probe(endpoint: Endpoint): Promise<ProbeResult> {
        const { hello, close } = await openPairingSocket(adapters, endpoint);
        close();
        const computer = findComputerByHelperId(stores, hello.helperId);
        if (computer) {
            const failure = await addressUpdater.adoptEndpoint(computer, endpoint);
            if (failure === null) return { type: "paired", computerId: computer.id };
            if (!CREDENTIAL_FAILURES.includes(failure)) return { type: "failed", failure };
        }
        const name = computer?.name ?? getComputerName(hello);
        return { type: "needsCode", helper: { ...endpoint, helperId: hello.helperId, name } };
    }

    async function storePairing(hello: Hello, endpoint: Endpoint, credentials: Credentials): Promise<PairingResult> {
        const { helperId, clientId, pairingSecret } = credentials;
        try {
            await secretStorage.setItem(getSecretKey(clientId), pairingSecret);
        } catch {
            return { type: "secretNotSaved" };
        }
        const knownComputer = findComputerByHelperId(stores, helperId);
        const computer: Computer = {
            id: adapters.crypto.createUuid(),
            name: getComputerName(hello),
            recentLimit: DEFAULT_RECENT_LIMIT,
            launchAtLogin: false,
            ...knownComputer,
            helperId,
            clientId,
            address: endpoint.address,
            port: endpoint.port,
            lastSeenAt: Date.now(),
        };
        if (knownComputer) {
            await unpair(knownComputer.id);
            // No record refers to the replaced secret any more, so failing to delete it does not fail the pairing.
            await secretStorage.removeItem(getSecretKey(knownComputer.clientId)).catch(() => undefined);
        }
        upsertRecord(stores.computers, ({ id }) => id === computer.id, computer);
        setConnection(stores, { computerId: computer.id, status: "connecting", failure: null });
        connections.connect(computer.id);
        return { type: "paired", computerId: computer.id };
    }

    function storeRefusal(
        helperId: string,
        { reason, remainingAttemptCount, retryAfterMs }: PairFailure,
    ): PairingResult {
        if (retryAfterMs !== undefined) {
            const deadline = performance.now() + Math.min(retryAfterMs, PAIRING_LOCKOUT_MS);
            upsertRecord(stores.pairingLockouts, (lockout) => lockout.helperId === helperId, { helperId, deadline });
        }
        return { type: "refused", reason, remainingAttemptCount };
    }

    async function attemptPairing(endpoint: Endpoint, code: string, replacedHelperId?: string): Promise<PairingResult> {
        const socket = await openPairingSocket(adapters, endpoint);
        try {
            const { hello } = socket;
            const computer = findComputerByHelperId(stores, hello.helperId);
            if (computer && hello.helperId !== replacedHelperId) return { type: "needsConfirmation", computer };
            const result = await exchangePairingKeys(adapters, socket, code);
            return "reason" in result ? storeRefusal(hello.helperId, result) : storePairing(hello, endpoint, result);
        } finally {
            socket.close();
        }
    }

    function pair(endpoint: Endpoint, code: string, replacedHelperId?: string): Promise<PairingResult> {
        const attemptKey = JSON.stringify([endpoint.address, endpoint.port, code, replacedHelperId]);
        const attempt =
            pendingAttempts.get(attemptKey) ??
            attemptPairing(endpoint, code, replacedHelperId)
                .catch(convertError)
                .finally(() => pendingAttempts.delete(attemptKey));
        pendingAttempts.set(attemptKey, attempt);
        return attempt;
    }

    async function unpair(computerId: string): Promise<void> {
        await connections.send(computerId, { type: "unpair" });
        connections.disconnect(computerId);
    }

    async function forget(computerId: string): Promise<boolean> {
        const computer = findComputer(stores, computerId);
        if (!computer) return true;
        try {
            await secretStorage.removeItem(getSecretKey(computer.clientId));
        } catch {
            return false;
        }
        await unpair(computerId);
        removeComputer(stores, computerId);
        return true;
    }

    return { probe: (endpoint) => probe(endpoint).catch(convertError), pair, forget };
}
