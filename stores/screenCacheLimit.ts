import { MAX_SCREEN_CACHE_LENGTH } from "@/constants/limits";
import type { CachedScreens } from "@/domain/records";

/** Returns the entries that fit the cache limit, preferring the computers that come first in `usedComputerIds`. */
export function limitScreenCache(
    entries: readonly CachedScreens[],
    usedComputerIds: readonly string[],
): CachedScreens[] {
    const getRank = ({ computerId }: CachedScreens): number =>
        usedComputerIds.includes(computerId) ? usedComputerIds.indexOf(computerId) : usedComputerIds.length;
    const keptEntries: CachedScreens[] = [];
    let remainingLength = MAX_SCREEN_CACHE_LENGTH;
    for (const entry of [...entries].sort((left, right) => getRank(left) - getRank(right))) {
        const entryLength = JSON.stringify(entry).length;
        if (entryLength > remainingLength) continue;
        remainingLength -= entryLength;
        keptEntries.push(entry);
    }
    return keptEntries;
}
