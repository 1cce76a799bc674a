import { useStore } from "zustand";

import type { RecordStore } from "@/stores/recordStore";

export function useRecords<Item>(store: RecordStore<Item>): readonly Item[] {
    return useStore(store, (state) => state.records);
}

/** Renders again only when the matching record changes. */
export function useRecord<Item>(store: RecordStore<Item>, predicate: (record: Item) => boolean): Item | undefined {
    return useStore(store, (state) => state.records.find(predicate));
}
