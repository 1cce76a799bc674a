import { isSameMode, isSameScreen, type RecentSelection } from "./records";

/** Keeps the newest `recentLimit` selections of each screen of `computerId`. `recents` is oldest first. */
export function trimRecents(
    recents: readonly RecentSelection[],
    computerId: string,
    recentLimit: number,
): RecentSelection[] {
    return recents.filter((recent, index) => {
        const newerCount = recents.slice(index + 1).filter((other) => isSameScreen(other, recent)).length;
        return recent.computerId !== computerId || newerCount < recentLimit;
    });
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
