import type { Screen } from "@rezmote/protocol";

import { MAX_SCREEN_CACHE_LENGTH } from "@/constants/limits";
import type { CachedScreens } from "@/domain/records";

const jsonByListing = new WeakMap<readonly Screen[], string>();

/** Serialises a listing once, however often it is compared, measured or written. It can exceed a megabyte. */
export function serializeScreens(screens: readonly Screen[]): string {
    const json = jsonByListing.get(screens) ?? JSON.stringify(screens);
    jsonByListing.set(screens, json);
    return json;
}

function serializeEntry({ computerId, cachedAt, screens }: CachedScreens): string {
    return `{"computerId":${JSON.stringify(computerId)},"cachedAt":${cachedAt},"screens":${serializeScreens(screens)}}`;
}

/** Returns a JSON array of the entries that fit the cache limit, preferring the first of `usedComputerIds`. */
export function serializeScreenCache(entries: readonly CachedScreens[], usedComputerIds: readonly string[]): string {
    const getRank = ({ computerId }: CachedScreens): number =>
        usedComputerIds.includes(computerId) ? usedComputerIds.indexOf(computerId) : usedComputerIds.length;
    const entryTexts: string[] = [];
    let remainingLength = MAX_SCREEN_CACHE_LENGTH;
    for (const entry of [...entries].sort((left, right) => getRank(left) - getRank(right))) {
        const entryText = serializeEntry(entry);
        if (entryText.length > remainingLength) continue;
        remainingLength -= entryText.length;
        entryTexts.push(entryText);
    }
    return `[${entryTexts.join(",")}]`;
}
