import type { PersistStorage } from "zustand/middleware";

import type { KeyValueStorage } from "@/types/adapters";

import { decodeRecords, encodeRecords, type RecordFormat } from "./recordFormat";

/** `damaged`: some data was set aside. `unreadable` and `newerVersion`: the key is never written in this run. */
export type StorageProblem = "damaged" | "unreadable" | "newerVersion" | "writeFailed";

export interface RecordsState<Item> {
    records: readonly Item[];
}

/** Appends each text that is not there yet as a line of `<key>.rejected`. */
async function storeRejectedTexts(storage: KeyValueStorage, key: string, rejectedTexts: string[]): Promise<void> {
    const rejectedKey = `${key}.rejected`;
    const existingText = (await storage.getItem(rejectedKey)) ?? "";
    const newLines = rejectedTexts.map((text) => `${text}\n`).filter((line) => !existingText.includes(line));
    await storage.setItem(rejectedKey, existingText + newLines.join(""));
}

/**
 * The zustand persist storage of one store. It validates each record, and writes only after it has read the key
 * without putting data at risk. `onProblem` receives null when a write succeeds after a failed one.
 */
export function createRecordStorage<Item>(
    storage: KeyValueStorage,
    format: RecordFormat<Item>,
    onProblem: (problem: StorageProblem | null) => void,
): PersistStorage<RecordsState<Item>> {
    const reportProblem = format.isCache ? () => undefined : onProblem;
    let isWritable = false;
    let hasWriteFailed = false;
    let queuedRecords: readonly Item[] | null = null;
    let isWriting = false;

    async function readRecords(key: string): Promise<Item[]> {
        const text = await storage.getItem(key);
        const { records, rejectedTexts, isNewerVersion } =
            text === null ? { records: [], rejectedTexts: [], isNewerVersion: false } : decodeRecords(text, format);
        if (format.isCache) return records;
        if (isNewerVersion) {
            reportProblem("newerVersion");
            return records;
        }
        try {
            if (rejectedTexts.length > 0) {
                await storeRejectedTexts(storage, key, rejectedTexts);
                await storage.setItem(key, encodeRecords(records, format));
                reportProblem("damaged");
            }
            isWritable = true;
        } catch {
            reportProblem("unreadable");
        }
        return records;
    }

    /** Writes one list at a time. Lists that are superseded during a write are never serialised. */
    async function writeQueuedRecords(key: string): Promise<void> {
        isWriting = true;
        while (queuedRecords) {
            const records = queuedRecords;
            queuedRecords = null;
            try {
                await storage.setItem(key, encodeRecords(records, format));
                if (hasWriteFailed) reportProblem(null);
                hasWriteFailed = false;
            } catch {
                hasWriteFailed = true;
                reportProblem("writeFailed");
            }
        }
        isWriting = false;
    }

    return {
        async getItem(key) {
            try {
                return { state: { records: await readRecords(key) }, version: format.version };
            } catch {
                reportProblem("unreadable");
                return null;
            } finally {
                if (format.isCache) isWritable = true;
            }
        },
        setItem(key, value) {
            if (!isWritable) return;
            queuedRecords = value.state.records;
            if (!isWriting) void writeQueuedRecords(key);
        },
        removeItem: (key) => storage.removeItem(key),
    };
}
