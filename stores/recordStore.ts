import { persist } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { KeyValueStorage } from "@/types/adapters";

import type { RecordFormat } from "./recordFormat";
import { createRecordStorage, type RecordsState, type StorageProblem } from "./recordStorage";

/** An ordered list of records. */
export type RecordStore<Item> = StoreApi<RecordsState<Item>>;
export type PersistedRecordStore<Item> = Mutate<RecordStore<Item>, [["zustand/persist", RecordsState<Item>]]>;

export interface PersistOptions<Item> extends RecordFormat<Item> {
    key: string;
    storage: KeyValueStorage;
    onProblem(problem: StorageProblem | null): void;
}

export function createRecordStore<Item>(): RecordStore<Item> {
    return createStore<RecordsState<Item>>(() => ({ records: [] }));
}

export function createPersistedRecordStore<Item>(options: PersistOptions<Item>): PersistedRecordStore<Item> {
    return createStore<RecordsState<Item>>()(
        persist((): RecordsState<Item> => ({ records: [] }), {
            name: options.key,
            version: options.version,
            storage: createRecordStorage(options.storage, options, options.onProblem),
            skipHydration: true,
        }),
    );
}

export function getRecords<Item>(store: RecordStore<Item>): readonly Item[] {
    return store.getState().records;
}

/** Does not notify subscribers or write to storage if `records` holds the same records as the store. */
export function setRecords<Item>(store: RecordStore<Item>, records: readonly Item[]): void {
    if (!shallow(records, getRecords(store))) store.setState({ records });
}

export function removeRecords<Item>(store: RecordStore<Item>, predicate: (record: Item) => boolean): void {
    setRecords(
        store,
        getRecords(store).filter((record) => !predicate(record)),
    );
}

export function updateRecords<Item>(
    store: RecordStore<Item>,
    predicate: (record: Item) => boolean,
    changes: Partial<Item>,
): void {
    const updateRecord = (record: Item): Item => {
        const updatedRecord = { ...record, ...changes };
        return shallow(updatedRecord, record) ? record : updatedRecord;
    };
    setRecords(
        store,
        getRecords(store).map((record) => (predicate(record) ? updateRecord(record) : record)),
    );
}

/** Replaces the record that matches `predicate` at its index, or appends `newRecord`. */
export function upsertRecord<Item extends object>(
    store: RecordStore<Item>,
    predicate: (record: Item) => boolean,
    newRecord: Item,
): void {
    if (getRecords(store).some(predicate)) updateRecords(store, predicate, newRecord);
    else setRecords(store, [...getRecords(store), newRecord]);
}
