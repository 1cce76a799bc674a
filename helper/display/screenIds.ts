import { createHash } from "node:crypto";

export interface Monitor {
    identity: string;
    connector: string;
}

/** For each identity, the connector on which each of its monitors was last seen. The index tells twins apart. */
export type ConnectorHistory = Map<string, string[]>;

export interface ConnectorRecord {
    identity: string;
    connectors: string[];
}

/** Keeps the history across restarts, so that twins never swap ids. `saveConnectors` must not throw. */
export interface ConnectorStore {
    listConnectors(): ConnectorRecord[];
    saveConnectors(records: ConnectorRecord[]): void;
}

const ID_LENGTH = 12;

/** Puts DP-9 before DP-10. A numeric collator would do the same, but its locale data stays in memory. */
function compareConnectors({ connector: first }: Monitor, { connector: second }: Monitor): number {
    return first.length - second.length || (first < second ? -1 : 1);
}

/** A monitor on a new connector takes over the first index whose connector is vacant, as after a change of dock. */
export function recordConnectors(history: ConnectorHistory, monitors: Monitor[]): void {
    const newMonitors = monitors.filter(({ identity, connector }) => !history.get(identity)?.includes(connector));
    for (const { identity, connector } of newMonitors.sort(compareConnectors)) {
        const connectors = history.get(identity) ?? [];
        const vacantIndex = connectors.findIndex(
            (known) => !monitors.some((monitor) => monitor.identity === identity && monitor.connector === known),
        );
        connectors[vacantIndex === -1 ? connectors.length : vacantIndex] = connector;
        history.set(identity, connectors);
    }
}

export function createConnectorHistory(records: ConnectorRecord[]): ConnectorHistory {
    return new Map(records.map(({ identity, connectors }) => [identity, [...connectors]]));
}

export function getConnectorRecords(history: ConnectorHistory): ConnectorRecord[] {
    return [...history].map(([identity, connectors]) => ({ identity, connectors: [...connectors] }));
}

/** The identity is hashed because it can hold a serial number, and frames are readable on the network. */
export function getScreenId(history: ConnectorHistory, { identity, connector }: Monitor): string {
    const hash = createHash("sha256").update(identity).digest("hex").slice(0, ID_LENGTH);
    const index = history.get(identity)?.indexOf(connector) ?? 0;
    return index > 0 ? `${hash}-${index + 1}` : hash;
}
