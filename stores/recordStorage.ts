import * as z from "zod";
import type { PersistStorage } from "zustand/middleware";

import type { KeyValueStorage } from "@/types/adapters";

/** `damaged`: some data was set aside. `unreadable` and `newerVersion`: the key is never written in this run. */
export type StorageProblem = "damaged" | "unreadable" | "newerVersion" | "writeFailed";

export interface RecordsState<Item> {
    records: readonly Item[];
}

export interface RecordFormat<Item> {
    version: number;
    schema: z.ZodType<Item>;
    /** A cache is rebuilt from the helper, so its invalid data is dropped and its problems are not reported. */
    isCache?: boolean;
}

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });
const stateSchema = z.object({ records: z.array(z.unknown()) });

interface DecodedRecords<Item> {
    records: Item[];
    /** JSON texts of the invalid records, or the whole text if it has no readable record list. */
    rejectedTexts: string[];
    isNewerVersion: boolean;
}

function decodeRecords<Item>(text: string, format: RecordFormat<Item>): DecodedRecords<Item> {
    const decoded: DecodedRecords<Item> = { records: [], rejectedTexts: [], isNewerVersion: false };
    try {
        const { version, state } = envelopeSchema.parse(JSON.parse(text));
        decoded.isNewerVersion = version > format.version;
        for (const value of stateSchema.parse(state).records) {
            const result = format.schema.safeParse(value);
            if (result.success) decoded.records.push(result.data);
            else decoded.rejectedTexts.push(JSON.stringify(value));
        }
    } catch {
        decoded.rejectedTexts.push(text);
    }
    return decoded;
}

/** Appends each text that is not there yet as a line of `<key>.rejected`. */
async function setAside(storage: KeyValueStorage, key: string, rejectedTexts: string[]): Promise<void> {
    const rejectedKey = `${key}.rejected`;
    const existingText = (await storage.getItem(rejectedKey)) ?? "";
    const newLines = rejectedTexts.map((text) => `${text}\n`).filter((line) => !existingText.includes(line));
    await storage.setItem(rejectedKey, existingText + newLines.join(""));
}

/**
 * The zustand persist storage of one store. It validates each record, and writes only after it has read the key
 * without putting data at risk. `onProblem` receives null when a failed write has been made good.
 */
export function createRecordStorage<Item>(
    storage: KeyValueStorage,
    format: RecordFormat<Item>,
    onProblem: (problem: StorageProblem | null) => void,
): PersistStorage<RecordsState<Item>> {
    const reportProblem = format.isCache ? () => undefined : onProblem;
    let isWritable = false;
    let hasWriteFailed = false;
    let queuedValue: object | null = null;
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
                await setAside(storage, key, rejectedTexts);
                await storage.setItem(key, JSON.stringify({ state: { records }, version: format.version }));
                reportProblem("damaged");
            }
            isWritable = true;
        } catch {
            reportProblem("unreadable");
        }
        return records;
    }

    /** Writes one value at a time. Values that are superseded during a write are never serialised. */
    async function writeQueuedValues(key: string): Promise<void> {
        isWriting = true;
        while (queuedValue) {
            const value = queuedValue;
            queuedValue = null;
            try {
                await storage.setItem(key, JSON.stringify(value));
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
            queuedValue = value;
            if (!isWriting) void writeQueuedValues(key);
        },
        removeItem: (key) => storage.removeItem(key),
    };
}
