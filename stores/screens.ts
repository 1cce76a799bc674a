import type { Screen, Selection } from "@rezmote/protocol";

import { isSameScreen, type CachedScreens, type KnownScreen, type ScreenKey } from "@/domain/records";
import { isRetentionExpired, trackScreenPresence } from "@/domain/retention";
import { buildScreenViews, type ScreenView } from "@/domain/screenView";
import { projectScreens } from "@/domain/selections";

import type { Stores } from "./createStores";
import { getRecords, removeRecords, setRecords, updateRecords, upsertRecord } from "./recordStore";

export function findCachedScreens(stores: Stores, computerId: string): CachedScreens | undefined {
    return getRecords(stores.screenCache).find((entry) => entry.computerId === computerId);
}

/** Returns null if the computer's screens have not been received or cached. */
export function getScreenViews(stores: Stores, computerId: string): ScreenView[] | null {
    const cached = findCachedScreens(stores, computerId);
    if (!cached) return null;
    return buildScreenViews(computerId, cached.screens, {
        knownScreens: getRecords(stores.knownScreens),
        labels: getRecords(stores.labels),
        hiddenModes: getRecords(stores.hiddenModes),
        recents: getRecords(stores.recents),
    });
}

export function removeScreenData(stores: Stores, predicate: (record: ScreenKey) => boolean): void {
    removeRecords(stores.labels, predicate);
    removeRecords(stores.hiddenModes, predicate);
    removeRecords(stores.recents, predicate);
    removeRecords(stores.knownScreens, predicate);
}

export function updateKnownScreen(stores: Stores, screenKey: ScreenKey, changes: Partial<KnownScreen>): void {
    updateRecords(stores.knownScreens, (known) => isSameScreen(known, screenKey), changes);
}

function cacheScreens(stores: Stores, computerId: string, screens: Screen[]): void {
    const entry = { computerId, screens, cachedAt: Date.now() };
    upsertRecord(stores.screenCache, (other) => other.computerId === computerId, entry);
}

/** Caches a `screens` message. Data expires only here, so a screen that has returned never loses its data. */
export function storeReportedScreens(stores: Stores, computerId: string, screens: Screen[]): void {
    const now = Date.now();
    cacheScreens(stores, computerId, screens);
    const screenIds = screens.map(({ id }) => id);
    const knownScreens = trackScreenPresence(getRecords(stores.knownScreens), computerId, screenIds, now);
    setRecords(stores.knownScreens, knownScreens);
    for (const known of knownScreens) {
        if (known.computerId === computerId && isRetentionExpired(known, now)) {
            removeScreenData(stores, (record) => isSameScreen(record, known));
        }
    }
}

/** Shows a confirmed change at once, ahead of the `screens` message that follows it. */
export function storeAppliedSelections(stores: Stores, computerId: string, selections: readonly Selection[]): void {
    const cached = findCachedScreens(stores, computerId);
    if (cached) cacheScreens(stores, computerId, projectScreens(cached.screens, selections));
}
