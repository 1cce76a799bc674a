import type { Selection } from "@rezmote/protocol";

import type { SystemMode } from "../backends/types";
import { type ActiveScreenState, getActiveScreens, type Layout } from "./layout";
import { getLayoutSize } from "./modes";
import { isSameSize } from "./sizes";
import { DisplayError } from "./types";

export interface ModeChoice {
    screen: ActiveScreenState;
    mode: SystemMode;
}

export const SCREEN_NOT_CONNECTED = "Screen not connected";

function areMirrored(first: ActiveScreenState, second: ActiveScreenState): boolean {
    return (
        first.output.x === second.output.x &&
        first.output.y === second.output.y &&
        isSameSize(getLayoutSize(first.output, first.currentMode), getLayoutSize(second.output, second.currentMode))
    );
}

function canMirror(first: ModeChoice, second: ModeChoice): boolean {
    return (
        first.mode.selectedScale === second.mode.selectedScale &&
        isSameSize(getLayoutSize(first.screen.output, first.mode), getLayoutSize(second.screen.output, second.mode))
    );
}

/** The mode in which `screen` goes on mirroring `source`: its current one, or else progressive at the nearest rate. */
function findMirrorMode(screen: ActiveScreenState, source: ModeChoice): SystemMode {
    const getRateDifference = (mode: SystemMode): number => Math.abs(mode.refreshHz - source.mode.refreshHz);
    const alternatives = [...screen.getModesById().values()]
        .map(({ systemMode }) => systemMode)
        .sort((a, b) => Number(a.interlaced) - Number(b.interlaced) || getRateDifference(a) - getRateDifference(b));
    const mirrorMode = [screen.currentMode, ...alternatives].find((mode) => canMirror({ screen, mode }, source));
    if (!mirrorMode) throw new DisplayError(`This screen is mirrored to ${screen.modelName}, which lacks that size`);
    return mirrorMode;
}

function resolveSelection(screens: ActiveScreenState[], { screenId, modeId }: Selection): ModeChoice {
    const screen = screens.find(({ id }) => id === screenId);
    if (!screen) throw new DisplayError(SCREEN_NOT_CONNECTED);
    const entry = screen.getModesById().get(modeId);
    if (!entry) throw new DisplayError("Mode not available");
    return { screen, mode: entry.systemMode };
}

/**
 * Returns the mode that each active screen is to have: the selected one, one that keeps it mirrored, or its current one.
 * @throws DisplayError if a selection names an unknown screen or mode, or would end a mirror.
 */
export function chooseModes(layout: Layout, selections: Selection[]): ModeChoice[] {
    const screens = getActiveScreens(layout);
    const selectedChoices = selections.map((selection) => resolveSelection(screens, selection));

    return screens.map((screen) => {
        const [choice, ...repeatedChoices] = selectedChoices.filter((selected) => selected.screen === screen);
        if (repeatedChoices.some(({ mode }) => mode !== choice?.mode)) {
            throw new DisplayError(`Two different modes were chosen for ${screen.modelName}`);
        }
        const source = selectedChoices.find((other) => other.screen !== screen && areMirrored(other.screen, screen));
        if (!choice) return { screen, mode: source ? findMirrorMode(screen, source) : screen.currentMode };
        if (source && !canMirror(choice, source)) throw new DisplayError("Mirrored screens need the same size");
        return choice;
    });
}
