import type { DisplayMode } from "@rezmote/protocol";

import { formatModeSummary } from "./modeText";
import type { Preset } from "./records";
import { findMode, type ScreenView } from "./screenView";

export type PresetSelection = Preset["selections"][number];

export type PresetStep = { selection: PresetSelection } & (
    | { status: "screenMissing" }
    | { status: "modeMissing"; screen: ScreenView }
    | { status: "unchanged" | "changed"; screen: ScreenView; mode: DisplayMode }
);

export interface PresetPlan {
    steps: PresetStep[];
    /** `unavailable` if any screen or mode is missing; nothing is substituted. */
    status: "unavailable" | "current" | "applicable";
}

function captureSelection(screen: ScreenView): PresetSelection {
    return {
        screenId: screen.id,
        modeId: screen.currentModeId,
        screenName: screen.name,
        modeText: formatModeSummary(screen.currentMode, screen.modes),
    };
}

function planStep(selection: PresetSelection, screens: readonly ScreenView[]): PresetStep {
    const screen = screens.find(({ id }) => id === selection.screenId);
    if (!screen) return { status: "screenMissing", selection };
    const mode = findMode(screen, selection.modeId);
    if (!mode) return { status: "modeMissing", selection, screen };
    return { status: mode.id === screen.currentModeId ? "unchanged" : "changed", selection, screen, mode };
}

export function planPreset(preset: Preset, screens: readonly ScreenView[]): PresetPlan {
    const steps = preset.selections.map((selection) => planStep(selection, screens));
    if (steps.some((step) => !("mode" in step))) return { steps, status: "unavailable" };
    return { steps, status: steps.every((step) => step.status === "unchanged") ? "current" : "applicable" };
}

/** Lists what a preset can hold: its stored selections, then the current modes of the screens that it lacks. */
export function getCandidateSelections(
    storedSelections: readonly PresetSelection[],
    screens: readonly ScreenView[],
): PresetSelection[] {
    const otherScreens = screens.filter(({ id }) => !storedSelections.some(({ screenId }) => screenId === id));
    return [...storedSelections, ...otherScreens.map(captureSelection)];
}
