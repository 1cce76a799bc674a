import type { Page } from "@playwright/test";

import { SECRET_STORAGE_PREFIX } from "@/dev/previewInterface";

import { createStoredPairing, encodeStoredRecords, type StoredPairing, type StoredRecords } from "../storedData";
import type { ServedFakeHelper } from "./fixtures";

export function pairServedHelper(fakeHelper: ServedFakeHelper): StoredPairing {
    return createStoredPairing(fakeHelper, { address: fakeHelper.address, port: fakeHelper.port });
}

/** Stores `pairings` and `records` before the app first loads. A reload keeps what the app has stored since. */
export async function seedApp(page: Page, pairings: StoredPairing[], records: StoredRecords = {}): Promise<void> {
    const entries: [string, string][] = [
        ...encodeStoredRecords({ computers: pairings.map(({ computer }) => computer), ...records }),
        ...pairings.map(({ secretKey, pairingSecret }): [string, string] => [
            SECRET_STORAGE_PREFIX + secretKey,
            pairingSecret,
        ]),
    ];
    await page.addInitScript((storageEntries) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of storageEntries) localStorage.setItem(key, value);
    }, entries);
}
