import { appSettingsSchema, type AppSettings, type Computer } from "@/domain/records";

import type { Stores } from "./createStores";
import { getRecords, setRecords } from "./recordStore";

const DEFAULT_APP_SETTINGS = appSettingsSchema.parse({});

export function selectAppSettings(records: readonly AppSettings[]): AppSettings {
    return records[0] ?? DEFAULT_APP_SETTINGS;
}

export function getAppSettings(stores: Stores): AppSettings {
    return selectAppSettings(getRecords(stores.appSettings));
}

export function updateAppSettings(stores: Stores, changes: Partial<AppSettings>): void {
    setRecords(stores.appSettings, [{ ...getAppSettings(stores), ...changes }]);
}

export function markComputerUsed(stores: Stores, computerId: string): void {
    const { usedComputerIds } = getAppSettings(stores);
    if (usedComputerIds[0] === computerId) return;
    updateAppSettings(stores, { usedComputerIds: [computerId, ...usedComputerIds.filter((id) => id !== computerId)] });
}

export function findLastUsedComputer(computers: readonly Computer[], settings: AppSettings): Computer | undefined {
    return computers.find(({ id }) => id === settings.usedComputerIds[0]) ?? computers[0];
}
