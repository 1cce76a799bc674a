import type { DisplayMode } from "@rezmote/protocol";

import { useServices } from "@/context/ServicesContext";
import type { ModeKey, ScreenKey } from "@/domain/records";
import { buildScreenViews, findMode, type ScreenView } from "@/domain/screenView";

import { useRecord, useRecords } from "./useRecords";

/** Returns null until the computer's screens have been received or read from the cache. */
export function useScreens(computerId: string): ScreenView[] | null {
    const { stores } = useServices();
    const screens = useRecord(stores.screenCache, (entry) => entry.computerId === computerId)?.screens;
    const knownScreens = useRecords(stores.knownScreens);
    const labels = useRecords(stores.labels);
    const hiddenModes = useRecords(stores.hiddenModes);
    const recents = useRecords(stores.recents);
    return screens ? buildScreenViews(computerId, screens, { knownScreens, labels, hiddenModes, recents }) : null;
}

export function useScreen({ computerId, screenId }: ScreenKey): ScreenView | undefined {
    return useScreens(computerId)?.find(({ id }) => id === screenId);
}

export type ModeLookup = { screen: ScreenView; mode: DisplayMode } | { missing: "listing" | "screen" | "mode" };

export function useMode({ computerId, screenId, modeId }: ModeKey): ModeLookup {
    const screens = useScreens(computerId);
    const screen = screens?.find(({ id }) => id === screenId);
    if (!screen) return { missing: screens ? "screen" : "listing" };
    const mode = findMode(screen, modeId);
    return mode ? { screen, mode } : { missing: "mode" };
}
