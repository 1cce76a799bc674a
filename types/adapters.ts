import type { GetRandomBytes, Sha256 } from "@rezmote/protocol";

import type { QuickPanelProps } from "./quickPanel";

export interface Endpoint {
    /** An IP address without brackets, or a local host name. */
    address: string;
    port: number;
}

export interface SocketHandlers {
    onMessage(text: string): void;
    /** Called once when the connection fails or the peer closes it; not called after `Socket.close`. */
    onClose(closeCode: number): void;
}

export interface Socket {
    send(text: string): void;
    close(closeCode?: number): void;
}

export interface DiscoveredHelper extends Endpoint {
    helperId: string;
    name: string;
}

export type LocalNetworkAccess = "granted" | "denied" | "unknown";

export interface DiscoveryHandlers {
    /** Receives the complete list on every change. */
    onChange(helpers: DiscoveredHelper[]): void;
    onAccessDenied(): void;
}

export interface Discovery {
    /** Reads the local network permission. Android shows its prompt only if `shouldPrompt` is true. */
    checkAccess(shouldPrompt: boolean): Promise<LocalNetworkAccess>;
    /** Starts a scan and returns the function that stops it. At most one scan runs at a time. */
    startScan(handlers: DiscoveryHandlers): () => void;
}

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface CryptoPrimitives {
    sha256: Sha256;
    getRandomBytes: GetRandomBytes;
    createUuid(): string;
}

/** Everything that the app takes from the device. An entry point passes it to the root component. */
export interface Adapters {
    /** The name under which a helper lists this phone. */
    deviceName: string;
    openSocket(endpoint: Endpoint, handlers: SocketHandlers): Socket;
    discovery: Discovery;
    /** Keys match `/^[\w.-]+$/`. */
    secretStorage: KeyValueStorage;
    keyValueStorage: KeyValueStorage;
    crypto: CryptoPrimitives;
    writeQuickPanelSnapshot(props: QuickPanelProps): void;
}
