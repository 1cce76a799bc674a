import { differenceInDays } from "date-fns/differenceInDays";

import { RETENTION_DAY_COUNT } from "@/constants/limits";

import { knownScreenSchema, type KnownScreen } from "./records";

/** Updates `missingSince` from one `screens` message of `computerId`, and adds the screens that are new. */
export function trackScreenPresence(
    knownScreens: readonly KnownScreen[],
    computerId: string,
    reportedScreenIds: readonly string[],
    now: number,
): KnownScreen[] {
    const updatedScreens = knownScreens.map((known) => {
        if (known.computerId !== computerId) return known;
        const missingSince = reportedScreenIds.includes(known.screenId) ? null : (known.missingSince ?? now);
        return missingSince === known.missingSince ? known : { ...known, missingSince };
    });
    const newScreens = reportedScreenIds
        .filter((id) => !knownScreens.some((known) => known.computerId === computerId && known.screenId === id))
        .map((screenId) => knownScreenSchema.parse({ computerId, screenId }));
    return [...updatedScreens, ...newScreens];
}

export function isRetentionExpired({ missingSince }: KnownScreen, now: number): boolean {
    return missingSince !== null && differenceInDays(now, missingSince) >= RETENTION_DAY_COUNT;
}
