import type { HelperMessage } from "@rezmote/protocol";

/** The socket beneath one connection. */
export interface Transport {
    send(text: string): void;
    close(closeCode: number): void;
    /** Called once, when the peer's first signature has verified. */
    onAuthenticated?(): void;
    /** Stops or resumes reading from the peer. */
    setPaused?(isPaused: boolean): void;
}

/** The events that a transport reports to the connection logic. */
export interface ConnectionHandlers {
    onFrame(text: string): void;
    onClose(): void;
}

export type AcceptConnection = (transport: Transport) => ConnectionHandlers;

/** An authenticated connection. `send` does nothing once the connection has closed. */
export interface Session {
    clientId: string;
    send(message: HelperMessage): void;
    close(closeCode: number): void;
}

export interface HelperIdentity {
    helperId: string;
    name: string;
}

export interface PairedClient {
    clientId: string;
    name: string;
    pairingSecret: string;
    /** ISO 8601. */
    pairedAt: string;
}

/** `add` and `remove` throw and change nothing if the change cannot be stored. */
export interface ClientStore {
    find(clientId: string): PairedClient | undefined;
    add(client: PairedClient): void;
    remove(clientId: string): void;
}

export interface PairingPolicy {
    /** Returns the valid code, or null while pairing is closed. */
    getCode(): string | null;
    /** Called after `client` has paired with the current code. */
    onPaired(client: PairedClient): void;
}

export type ReportError = (context: string, error: unknown) => void;
