/** In-memory device adapters. Everything resolves by microtask, so they work under fake timers. */
import { createHash, randomBytes, randomUUID } from "node:crypto";

import type {
    Adapters,
    DiscoveredHelper,
    Discovery,
    DiscoveryHandlers,
    Endpoint,
    KeyValueStorage,
    LocalNetworkAccess,
    Socket,
    SocketHandlers,
} from "@/types/adapters";
import type { QuickPanelProps } from "@/types/quickPanel";

import { createStoredPairing, encodeStoredRecords, type StoredRecords } from "./storedData";

const ABNORMAL_CLOSE_CODE = 1006;

export const DEFAULT_ENDPOINT: Endpoint = { address: "192.168.1.24", port: 47630 };

/** A fake helper, or anything else that accepts sockets. */
export interface Peer {
    openSocket(handlers: SocketHandlers): Socket;
}

/** Refuses every connection, like a host on which nothing listens. */
const refusingPeer: Peer = {
    openSocket(handlers) {
        let isOpen = true;
        void Promise.resolve().then(() => isOpen && handlers.onClose(ABNORMAL_CLOSE_CODE));
        return { send: () => undefined, close: () => void (isOpen = false) };
    },
};

/** Never answers, like a host that is switched off. */
export const hangingPeer: Peer = { openSocket: () => ({ send: () => undefined, close: () => undefined }) };

export interface MemoryStorage extends KeyValueStorage {
    items: Map<string, string>;
    /** The key of every `setItem` call, including failed ones. */
    writtenKeys: string[];
    /** While a predicate returns true for a key, the operation on that key rejects. */
    failReads(shouldFail?: (key: string) => boolean): void;
    failWrites(shouldFail?: (key: string) => boolean): void;
    clearFailures(): void;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
    const items = new Map(entries);
    const writtenKeys: string[] = [];
    let shouldFailRead = (_key: string) => false;
    let shouldFailWrite = (_key: string) => false;

    return {
        items,
        writtenKeys,
        async getItem(key) {
            if (shouldFailRead(key)) throw new Error(`getItem failed for key ${key}`);
            return items.get(key) ?? null;
        },
        async setItem(key, value) {
            writtenKeys.push(key);
            if (shouldFailWrite(key)) throw new Error(`setItem failed for key ${key}`);
            items.set(key, value);
        },
        async removeItem(key) {
            if (shouldFailWrite(key)) throw new Error(`removeItem failed for key ${key}`);
            items.delete(key);
        },
        failReads: (shouldFail = () => true) => void (shouldFailRead = shouldFail),
        failWrites: (shouldFail = () => true) => void (shouldFailWrite = shouldFail),
        clearFailures() {
            shouldFailRead = shouldFailWrite = () => false;
        },
    };
}

function createMemoryNetwork() {
    const peersByEndpoint = new Map<string, Peer>();
    const openedEndpoints: Endpoint[] = [];
    const getEndpointKey = ({ address, port }: Endpoint) => `${address} ${port}`;

    return {
        /** The endpoint of every socket that the app has opened, oldest first. */
        openedEndpoints,
        /** Replaces whatever was at `endpoint`. An endpoint without a peer refuses; attach `hangingPeer` to hang. */
        attachHelper: (peer: Peer, endpoint = DEFAULT_ENDPOINT) =>
            void peersByEndpoint.set(getEndpointKey(endpoint), peer),
        /** Affects new sockets only; stop the helper to close the open ones. */
        detachHelper: (endpoint = DEFAULT_ENDPOINT) => void peersByEndpoint.delete(getEndpointKey(endpoint)),
        moveHelper(from: Endpoint, to: Endpoint) {
            peersByEndpoint.set(getEndpointKey(to), peersByEndpoint.get(getEndpointKey(from))!);
            peersByEndpoint.delete(getEndpointKey(from));
        },
        openSocket(endpoint: Endpoint, handlers: SocketHandlers): Socket {
            openedEndpoints.push({ address: endpoint.address, port: endpoint.port });
            return (peersByEndpoint.get(getEndpointKey(endpoint)) ?? refusingPeer).openSocket(handlers);
        },
    };
}

function createMemoryDiscovery() {
    const scans = new Set<DiscoveryHandlers>();
    const accessChecks: { shouldPrompt: boolean }[] = [];
    let helpers: DiscoveredHelper[] = [];
    let access: LocalNetworkAccess = "granted";

    function reportTo(scan: DiscoveryHandlers): void {
        if (!scans.has(scan)) return;
        if (access === "denied") scan.onAccessDenied();
        else scan.onChange(helpers);
    }

    const discovery: Discovery = {
        async checkAccess(shouldPrompt) {
            accessChecks.push({ shouldPrompt });
            return access;
        },
        startScan(scan) {
            scans.add(scan);
            void Promise.resolve().then(() => reportTo(scan));
            return () => void scans.delete(scan);
        },
    };

    return {
        discovery,
        accessChecks,
        getActiveScanCount: () => scans.size,
        setDiscoveredHelpers(value: DiscoveredHelper[]) {
            helpers = value;
            scans.forEach(reportTo);
        },
        /** Like the system, it does not notify a running scan. */
        setLocalNetworkAccess: (value: LocalNetworkAccess) => void (access = value),
    };
}

export function createTestAdapters() {
    const { openSocket, ...networkControls } = createMemoryNetwork();
    const { discovery, ...discoveryControls } = createMemoryDiscovery();
    const keyValueStorage = createMemoryStorage();
    const secretStorage = createMemoryStorage();
    const quickPanelSnapshots: QuickPanelProps[] = [];

    const adapters: Adapters = {
        deviceName: "Test phone",
        openSocket,
        discovery,
        secretStorage,
        keyValueStorage,
        crypto: {
            sha256: async (data) => Uint8Array.from(createHash("sha256").update(data).digest()),
            getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
            createUuid: () => randomUUID(),
        },
        writeQuickPanelSnapshot: (props) => void quickPanelSnapshots.push(props),
    };

    /** Appends to what the stores will read at the next start, for example `{ labels: [...] }`. */
    function seedRecords(recordsByStore: StoredRecords): void {
        for (const [storeName, records] of Object.entries(recordsByStore)) {
            const storedText = keyValueStorage.items.get(`rezmote.${storeName}`);
            const storedRecords = storedText ? JSON.parse(storedText).state.records : [];
            const [[key, value]] = encodeStoredRecords({ [storeName]: [...storedRecords, ...records] });
            keyValueStorage.items.set(key, value);
        }
    }

    /** Stores a pairing with `fakeHelper`, attaches it at the computer's endpoint and returns the computer. */
    function seedPairing(...[fakeHelper, overrides]: Parameters<typeof createStoredPairing>) {
        const { computer, secretKey, pairingSecret } = createStoredPairing(fakeHelper, overrides);
        secretStorage.items.set(secretKey, pairingSecret);
        seedRecords({ computers: [computer] });
        networkControls.attachHelper(fakeHelper, computer);
        return computer;
    }

    return {
        adapters,
        keyValueStorage,
        secretStorage,
        quickPanelSnapshots,
        seedRecords,
        seedPairing,
        ...networkControls,
        ...discoveryControls,
    };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
