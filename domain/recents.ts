import { isSameMode, type RecentSelection } from "./records";

/** Keeps the newest `recentLimit` selections of each screen of `computerId`. `recents` is oldest first. */
export function trimRecents(
    recents: readonly RecentSelection[],
    computerId: string,
    recentLimit: number,
): RecentSelection[] {
    const countsByScreenId = new Map<string, number>();
    const isWithinLimit = (recent: RecentSelection): boolean => {
        if (recent.computerId !== computerId) return true;
        const newerCount = countsByScreenId.get(recent.screenId) ?? 0;
        countsByScreenId.set(recent.screenId, newerCount + 1);
        return newerCount < recentLimit;
    };
    return [...recents].reverse().filter(isWithinLimit).reverse();
}

/** Makes `selection` the newest of its screen, without duplicates. */
export function addRecent(
    recents: readonly RecentSelection[],
    selection: RecentSelection,
    recentLimit: number,
): RecentSelection[] {
    const others = recents.filter((recent) => !isSameMode(recent, selection));
    return trimRecents([...others, selection], selection.computerId, recentLimit);
}
