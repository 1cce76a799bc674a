/** The stored text of one store: `{"state":{"records":[...]},"version":1}`, which is zustand persist's envelope. */
import * as z from "zod";

export interface RecordFormat<Item> {
    version: number;
    schema: z.ZodType<Item>;
    /** A cache is rebuilt from the helper, so its invalid data is dropped and its problems are not reported. */
    isCache?: boolean;
    /** Returns the JSON array to store. The default is `JSON.stringify`. */
    serializeRecords?(records: readonly Item[]): string;
}

interface DecodedRecords<Item> {
    records: Item[];
    /** JSON texts of the invalid records, or the whole text if it has no readable record list. */
    rejectedTexts: string[];
    isNewerVersion: boolean;
}

const TEXT_PREFIX = '{"state":{"records":';
/** More than the closing braces in any one record. */
const MAX_RECOVERY_ATTEMPT_COUNT = 64;

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });
const stateSchema = z.object({ records: z.array(z.unknown()) });

export function encodeRecords<Item>(records: readonly Item[], format: RecordFormat<Item>): string {
    const recordsJson = format.serializeRecords?.(records) ?? JSON.stringify(records);
    return `${TEXT_PREFIX}${recordsJson}},"version":${format.version}}`;
}

/** Returns the complete records at the start of a truncated text. */
function recoverRecords(text: string): unknown[] {
    if (!text.startsWith(`${TEXT_PREFIX}[`)) return [];
    let endIndex = text.length;
    for (let attemptCount = 0; attemptCount < MAX_RECOVERY_ATTEMPT_COUNT; attemptCount++) {
        endIndex = text.lastIndexOf("}", endIndex - 1);
        if (endIndex < 0) break;
        try {
            return JSON.parse(`${text.slice(TEXT_PREFIX.length, endIndex + 1)}]`);
        } catch {
            // This brace does not end a record; try the previous one.
        }
    }
    return [];
}

export function decodeRecords<Item>(text: string, format: RecordFormat<Item>): DecodedRecords<Item> {
    const decoded: DecodedRecords<Item> = { records: [], rejectedTexts: [], isNewerVersion: false };
    let values: unknown[];
    try {
        const { version, state } = envelopeSchema.parse(JSON.parse(text));
        decoded.isNewerVersion = version > format.version;
        values = stateSchema.parse(state).records;
    } catch {
        decoded.rejectedTexts.push(text);
        values = format.isCache ? [] : recoverRecords(text);
    }
    for (const value of values) {
        const result = format.schema.safeParse(value);
        if (result.success) decoded.records.push(result.data);
        else decoded.rejectedTexts.push(JSON.stringify(value));
    }
    return decoded;
}
