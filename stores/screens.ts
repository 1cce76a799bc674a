import type { Screen, Selection } from "@rezmote/protocol";

import {
    isSameScreen,
    knownScreenSchema,
    type CachedScreens,
    type KnownScreen,
    type ScreenKey,
} from "@/domain/records";
import { isRetentionExpired, trackScreenPresence } from "@/domain/retention";
import { buildScreenViews, type ScreenView } from "@/domain/screenView";
import { projectScreens } from "@/domain/selections";

import type { Stores } from "./createStores";
import { getRecords, removeRecords, setRecords, upsertRecord } from "./recordStore";
import { serializeScreens } from "./screenCacheJson";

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
    const isOwnRecord = (known: KnownScreen): boolean => isSameScreen(known, screenKey);
    const known = getRecords(stores.knownScreens).find(isOwnRecord) ?? knownScreenSchema.parse(screenKey);
    upsertRecord(stores.knownScreens, isOwnRecord, { ...known, ...changes });
}

/** An unchanged listing keeps its identity, so that nothing derived from it is rebuilt or rendered again. */
function cacheScreens(stores: Stores, computerId: string, screens: Screen[]): void {
    const cachedScreens = findCachedScreens(stores, computerId)?.screens;
    const isUnchanged = cachedScreens && serializeScreens(cachedScreens) === serializeScreens(screens);
    const entry = { computerId, screens: isUnchanged ? cachedScreens : screens, cachedAt: Date.now() };
    upsertRecord(stores.screenCache, (other) => other.computerId === computerId, entry);
}

/**
 * Caches a `screens` message. Data expires only here, so a screen that has returned never loses its data.
 * `monotonicNow` is the current time as if the phone's clock had not been changed since the app started. Where the
 * two clocks differ, the one that keeps the data longer counts.
 */
export function storeReportedScreens(
    stores: Stores,
    computerId: string,
    screens: Screen[],
    monotonicNow: number = Date.now(),
): void {
    const earliestNow = Math.min(Date.now(), monotonicNow);
    const latestNow = Math.max(Date.now(), monotonicNow);
    cacheScreens(stores, computerId, screens);
    const screenIds = screens.map(({ id }) => id);
    const knownScreens = trackScreenPresence(getRecords(stores.knownScreens), computerId, screenIds, latestNow);
    setRecords(stores.knownScreens, knownScreens);
    for (const known of knownScreens) {
        if (known.computerId === computerId && isRetentionExpired(known, earliestNow)) {
            removeScreenData(stores, (record) => isSameScreen(record, known));
        }
    }
}

/** Shows a confirmed change at once, ahead of the `screens` message that follows it. */
export function storeAppliedSelections(stores: Stores, computerId: string, selections: readonly Selection[]): void {
    const cached = findCachedScreens(stores, computerId);
    if (cached) cacheScreens(stores, computerId, projectScreens(cached.screens, selections));
}
