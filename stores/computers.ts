import { trimRecents } from "@/domain/recents";
import type { Computer } from "@/domain/records";

import { getAppSettings, updateAppSettings } from "./appSettings";
import type { Stores } from "./createStores";
import { getRecords, removeRecords, setRecords, updateRecords } from "./recordStore";
import { removeScreenData } from "./screens";

export function findComputer(stores: Stores, computerId: string): Computer | undefined {
    return getRecords(stores.computers).find(({ id }) => id === computerId);
}

export function findComputerByHelperId(stores: Stores, helperId: string): Computer | undefined {
    return getRecords(stores.computers).find((computer) => computer.helperId === helperId);
}

export function updateComputer(stores: Stores, computerId: string, changes: Partial<Computer>): void {
    updateRecords(stores.computers, ({ id }) => id === computerId, changes);
}

export function setRecentLimit(stores: Stores, computerId: string, recentLimit: number): void {
    updateComputer(stores, computerId, { recentLimit });
    setRecords(stores.recents, trimRecents(getRecords(stores.recents), computerId, recentLimit));
}

/** Removes the computer and everything that is stored about it, except for its secret. */
export function removeComputer(stores: Stores, computerId: string): void {
    const isOwnRecord = (record: { computerId: string }): boolean => record.computerId === computerId;
    removeRecords(stores.computers, ({ id }) => id === computerId);
    removeScreenData(stores, isOwnRecord);
    removeRecords(stores.presets, isOwnRecord);
    removeRecords(stores.screenCache, isOwnRecord);
    removeRecords(stores.connections, isOwnRecord);
    removeRecords(stores.applyRequests, isOwnRecord);
    removeRecords(stores.trials, isOwnRecord);
    updateAppSettings(stores, {
        usedComputerIds: getAppSettings(stores).usedComputerIds.filter((id) => id !== computerId),
    });
}
