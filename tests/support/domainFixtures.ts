import { createDeskScreens } from "@/dev/fakeDesk";
import { buildScreenViews, type ScreenUserData } from "@/domain/screenView";

export const PROPERTY_OPTIONS = { seed: 47630, numRuns: 300 };

export const getIds = (items: readonly { id: string }[]) => items.map(({ id }) => id);

/** Has the fields of a label, a hidden mode and a recent selection on screen `s1` of computer `c1`. */
export function createModeRecord(modeId: string, overrides: object = {}) {
    const timestamps = { updatedAt: 0, hiddenAt: 0, selectedAt: 0 };
    return { computerId: "c1", screenId: "s1", modeId, customLabel: "Label", ...timestamps, ...overrides };
}

export function createKnownScreen(overrides: object = {}) {
    const defaults = { missingSince: null, customName: null, previousModeId: null };
    return { computerId: "c1", screenId: "s1", ...defaults, ...overrides };
}

export function createScreenViews(userData: Partial<ScreenUserData> = {}, screens = createDeskScreens()) {
    return buildScreenViews("c1", screens, { knownScreens: [], labels: [], hiddenModes: [], recents: [], ...userData });
}
