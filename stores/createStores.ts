import type * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
    appSettingsSchema,
    cachedScreensSchema,
    computerSchema,
    hiddenModeSchema,
    knownScreenSchema,
    modeLabelSchema,
    presetSchema,
    recentSelectionSchema,
    type AppSettings,
    type CachedScreens,
    type Computer,
    type HiddenMode,
    type KnownScreen,
    type ModeLabel,
    type Preset,
    type RecentSelection,
} from "@/domain/records";
import type { KeyValueStorage } from "@/types/adapters";

import { selectAppSettings } from "./appSettings";
import {
    createPersistedRecordStore,
    createRecordStore,
    getRecords,
    removeRecords,
    upsertRecord,
    type PersistOptions,
    type RecordStore,
} from "./recordStore";
import type {
    ActiveTrial,
    ApplyRequest,
    Connection,
    DiscoveryState,
    PairingLockout,
    StorageProblemRecord,
} from "./runtimeRecords";
import { serializeScreenCache } from "./screenCacheJson";

const FORMAT_VERSION = 1;

export interface Stores {
    computers: RecordStore<Computer>;
    knownScreens: RecordStore<KnownScreen>;
    labels: RecordStore<ModeLabel>;
    hiddenModes: RecordStore<HiddenMode>;
    recents: RecordStore<RecentSelection>;
    presets: RecordStore<Preset>;
    /** Holds at most one record. */
    appSettings: RecordStore<AppSettings>;
    screenCache: RecordStore<CachedScreens>;

    connections: RecordStore<Connection>;
    applyRequests: RecordStore<ApplyRequest>;
    trials: RecordStore<ActiveTrial>;
    pairingLockouts: RecordStore<PairingLockout>;
    storageProblems: RecordStore<StorageProblemRecord>;
    discovery: StoreApi<DiscoveryState>;

    /** Reads every persisted store. Never rejects; failures appear in `storageProblems`. */
    hydrate(): Promise<void>;
    retryFailedWrites(): void;
}

export function createStores(storage: KeyValueStorage): Stores {
    const storageProblems = createRecordStore<StorageProblemRecord>();
    const persistedStores = new Map<string, { rehydrate(): unknown; rewrite(): void }>();

    function addPersistedStore<Item>(
        name: string,
        schema: z.ZodType<Item>,
        options?: Pick<PersistOptions<Item>, "isCache" | "serializeRecords">,
    ): RecordStore<Item> {
        const key = `rezmote.${name}`;
        const isOwnProblem = (record: StorageProblemRecord): boolean => record.key === key;
        const store = createPersistedRecordStore({
            key,
            storage,
            schema,
            version: FORMAT_VERSION,
            onProblem(problem) {
                if (problem) upsertRecord(storageProblems, isOwnProblem, { key, problem });
                else removeRecords(storageProblems, isOwnProblem);
            },
            ...options,
        });
        persistedStores.set(key, { rehydrate: store.persist.rehydrate, rewrite: () => store.setState({}) });
        return store;
    }

    const appSettings = addPersistedStore("appSettings", appSettingsSchema);
    return {
        computers: addPersistedStore("computers", computerSchema),
        knownScreens: addPersistedStore("knownScreens", knownScreenSchema),
        labels: addPersistedStore("labels", modeLabelSchema),
        hiddenModes: addPersistedStore("hiddenModes", hiddenModeSchema),
        recents: addPersistedStore("recents", recentSelectionSchema),
        presets: addPersistedStore("presets", presetSchema),
        appSettings,
        screenCache: addPersistedStore("screenCache", cachedScreensSchema, {
            isCache: true,
            serializeRecords: (entries) =>
                serializeScreenCache(entries, selectAppSettings(getRecords(appSettings)).usedComputerIds),
        }),

        connections: createRecordStore(),
        applyRequests: createRecordStore(),
        trials: createRecordStore(),
        pairingLockouts: createRecordStore(),
        storageProblems,
        discovery: createStore<DiscoveryState>(() => ({ access: "unknown", helpers: [] })),

        async hydrate() {
            await Promise.all([...persistedStores.values()].map((store) => store.rehydrate()));
        },
        retryFailedWrites() {
            for (const { key, problem } of getRecords(storageProblems)) {
                if (problem === "writeFailed") persistedStores.get(key)?.rewrite();
            }
        },
    };
}
