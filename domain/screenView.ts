import { getCurrentMode, type DisplayMode, type Screen } from "@rezmote/protocol";

import { CARD_CHIP_COUNT } from "@/constants/limits";

import { buildModeChips, type ModeChip } from "./modeChips";
import { isSameScreen, type HiddenMode, type KnownScreen, type ModeLabel, type RecentSelection } from "./records";

export interface ScreenUserData {
    knownScreens: readonly KnownScreen[];
    labels: readonly ModeLabel[];
    hiddenModes: readonly HiddenMode[];
    recents: readonly RecentSelection[];
}

/** A screen as the user sees it: the helper's report joined with the user's data. `name` is the custom name if set. */
export interface ScreenView extends Screen {
    computerId: string;
    /** 1 for the main screen, then left to right. */
    number: number;
    reportedName: string;
    currentMode: DisplayMode;
    /** The mode that the app's last change replaced, if it is available and not current. */
    previousMode: DisplayMode | null;
    /** Keyed by mode id. */
    customLabels: ReadonlyMap<string, string>;
    hiddenModeIds: ReadonlySet<string>;
    /** Newest first, without hidden and unavailable modes. */
    recentChips: ModeChip[];
    /** The first three recents, for screen cards and the Quick panel. */
    cardChips: ModeChip[];
}

export function findMode(screen: Screen, modeId: string | null | undefined): DisplayMode | undefined {
    return screen.modes.find((mode) => mode.id === modeId);
}

/** Hidden modes are left out, except for the current mode. */
export function isModeVisible(screen: ScreenView, mode: DisplayMode): boolean {
    return mode.id === screen.currentModeId || !screen.hiddenModeIds.has(mode.id);
}

function compareScreens(left: Screen, right: Screen): number {
    return (
        Number(right.isMain) - Number(left.isMain) ||
        left.origin[0] - right.origin[0] ||
        left.origin[1] - right.origin[1]
    );
}

export function buildScreenViews(computerId: string, screens: readonly Screen[], data: ScreenUserData): ScreenView[] {
    return [...screens].sort(compareScreens).map((screen, index) => {
        const isOwnRecord = (record: { computerId: string; screenId: string }): boolean =>
            isSameScreen(record, { computerId, screenId: screen.id });
        const knownScreen = data.knownScreens.find(isOwnRecord);
        const customLabels = new Map(data.labels.filter(isOwnRecord).map((label) => [label.modeId, label.customLabel]));
        const hiddenModeIds = new Set(data.hiddenModes.filter(isOwnRecord).map(({ modeId }) => modeId));
        const recentModes = data.recents
            .filter((recent) => isOwnRecord(recent) && !hiddenModeIds.has(recent.modeId))
            .flatMap(({ modeId }) => findMode(screen, modeId) ?? [])
            .reverse();
        const previousMode = findMode(screen, knownScreen?.previousModeId);
        return {
            ...screen,
            computerId,
            number: index + 1,
            name: knownScreen?.customName ?? screen.name,
            reportedName: screen.name,
            currentMode: getCurrentMode(screen),
            previousMode: previousMode && previousMode.id !== screen.currentModeId ? previousMode : null,
            customLabels,
            hiddenModeIds,
            recentChips: buildModeChips(recentModes, customLabels),
            cardChips: buildModeChips(recentModes.slice(0, CARD_CHIP_COUNT), customLabels),
        };
    });
}
