import type { AppMessage, HelperMessage } from "@rezmote/protocol";

import { INITIAL_BACKOFF_MS, MAX_BACKOFF_MS } from "@/constants/timing";
import { findComputer, updateComputer } from "@/stores/computers";
import type { Stores } from "@/stores/createStores";
import { isComputerOnline, setConnection } from "@/stores/connections";
import type { ConnectionFailure } from "@/stores/runtimeRecords";
import type { Adapters } from "@/types/adapters";

import { getConnectionFailure } from "./hello";
import { openHelperClient, type HelperClient } from "./helperClient";
import { readCredentials } from "./secrets";

export type ConnectionEvent = { computerId: string } & (
    | { type: "message"; message: HelperMessage }
    /** An established connection ended; any answer that was under way is lost. */
    | { type: "disconnected" }
    | { type: "attemptFailed" }
);

/** Keeps one computer connected, and its status in the `connections` store. */
export interface ComputerConnection {
    /** Starts a new attempt now, with the backoff reset. */
    connect(): void;
    disconnect(): void;
    /** Does nothing unless the computer is online. */
    send(message: AppMessage): Promise<void>;
}

export function createComputerConnection(
    stores: Stores,
    adapters: Adapters,
    computerId: string,
    emitEvent: (event: ConnectionEvent) => void,
): ComputerConnection {
    let client: HelperClient | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let backoffMs = INITIAL_BACKOFF_MS;
    /** Changes on every disconnect, to cancel an attempt that is still reading its secret. */
    let attemptId = 0;
    let lastSeenAt = 0;

    const isOnline = (): boolean => isComputerOnline(stores, computerId);

    function disconnect(): void {
        attemptId++;
        clearTimeout(retryTimer);
        client?.close();
        client = null;
        if (!isOnline()) return;
        setConnection(stores, { computerId, status: "connecting", failure: null });
        updateComputer(stores, computerId, { lastSeenAt });
        emitEvent({ type: "disconnected", computerId });
    }

    function handleFailure(failure: ConnectionFailure, isTimeout = false): void {
        // A socket that closes stays "connecting" until the first retry has failed.
        const isRetryUndecided = isOnline() && failure === "unreachable" && !isTimeout;
        disconnect();
        retryTimer = setTimeout(startAttempt, backoffMs);
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
        if (isRetryUndecided) return;
        const needsPairing = failure === "unauthorized" || failure === "secretMissing";
        setConnection(stores, { computerId, status: needsPairing ? "needsPairing" : "offline", failure });
        emitEvent({ type: "attemptFailed", computerId });
    }

    function handleMessage(message: HelperMessage): void {
        lastSeenAt = Date.now();
        // Online means that the screens are current, so other messages do not set it.
        if (message.type === "screens" && !isOnline()) {
            backoffMs = INITIAL_BACKOFF_MS;
            setConnection(stores, { computerId, status: "online", failure: null });
            updateComputer(stores, computerId, { lastSeenAt });
        }
        emitEvent({ type: "message", computerId, message });
    }

    async function startAttempt(): Promise<void> {
        const ownAttemptId = attemptId;
        const computer = findComputer(stores, computerId);
        if (!computer) return;
        try {
            const credentials = await readCredentials(adapters.secretStorage, computer);
            if (ownAttemptId !== attemptId) return;
            const endpoint = { address: computer.address, port: computer.port };
            client = openHelperClient(adapters, {
                endpoint,
                credentials,
                onMessage: handleMessage,
                onClose: handleFailure,
            });
        } catch (error) {
            if (ownAttemptId === attemptId) handleFailure(getConnectionFailure(error));
        }
    }

    return {
        connect() {
            disconnect();
            backoffMs = INITIAL_BACKOFF_MS;
            void startAttempt();
        },
        disconnect,
        async send(message) {
            if (isOnline()) await client?.send(message);
        },
    };
}
