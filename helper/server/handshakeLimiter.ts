const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_COUNT_PER_ADDRESS = 8;
const MAX_TOTAL_COUNT = 64;

interface PendingConnection {
    address: string;
    timer: NodeJS.Timeout;
}

/** Bounds the number and the lifetime of connections that have not authenticated. */
export interface HandshakeLimiter<Connection> {
    add(connection: Connection, address: string): void;
    /** Call when `connection` has authenticated or closed. */
    remove(connection: Connection): void;
}

export function createHandshakeLimiter<Connection>(
    closeConnection: (connection: Connection) => void,
): HandshakeLimiter<Connection> {
    /** In insertion order, so the first entry is the oldest. */
    const pendingConnections = new Map<Connection, PendingConnection>();

    function remove(connection: Connection): void {
        clearTimeout(pendingConnections.get(connection)?.timer);
        pendingConnections.delete(connection);
    }

    function evict(connection: Connection): void {
        remove(connection);
        closeConnection(connection);
    }

    function evictOldest(maxCount: number, isCounted: (pending: PendingConnection) => boolean): void {
        const entries = [...pendingConnections].filter(([, pending]) => isCounted(pending));
        for (const [connection] of entries.slice(0, -maxCount)) evict(connection);
    }

    return {
        add(connection, address) {
            pendingConnections.set(connection, { address, timer: setTimeout(evict, HANDSHAKE_TIMEOUT_MS, connection) });
            evictOldest(MAX_COUNT_PER_ADDRESS, (pending) => pending.address === address);
            evictOldest(MAX_TOTAL_COUNT, () => true);
        },
        remove,
    };
}
