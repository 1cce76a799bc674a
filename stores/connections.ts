import type { Stores } from "./createStores";
import { getRecords, upsertRecord } from "./recordStore";
import type { Connection } from "./runtimeRecords";

export function findConnection(stores: Stores, computerId: string): Connection | undefined {
    return getRecords(stores.connections).find((connection) => connection.computerId === computerId);
}

export function setConnection(stores: Stores, connection: Connection): void {
    upsertRecord(stores.connections, ({ computerId }) => computerId === connection.computerId, connection);
}

export function isComputerOnline(stores: Stores, computerId: string): boolean {
    return findConnection(stores, computerId)?.status === "online";
}
