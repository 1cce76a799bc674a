import type { DisplayMode } from "@rezmote/protocol";

import { buildModeSections } from "./modeSections";
import type { Preset } from "./records";
import { isModeVisible, type ScreenView } from "./screenView";

export type QuickMenuItem = { key: string } & (
    | { type: "heading"; title: string }
    | { type: "preset"; preset: Preset }
    | { type: "mode"; screen: ScreenView; mode: DisplayMode }
    | { type: "expander"; screen: ScreenView; modeCount: number; isExpanded: boolean }
);

function sortModes(screen: ScreenView, modes: readonly DisplayMode[]): DisplayMode[] {
    return buildModeSections(modes, screen.hasHiDpi).flatMap((section) => section.modes);
}

function buildScreenItems(screen: ScreenView, isExpanded: boolean): QuickMenuItem[] {
    const visibleModes = screen.modes.filter((mode) => isModeVisible(screen, mode));
    const labelledModes = visibleModes.filter((mode) => screen.customLabels.has(mode.id));
    const shortcutModes = new Set([
        screen.currentMode,
        ...screen.recentChips.map((chip) => chip.mode),
        ...sortModes(screen, labelledModes),
    ]);
    const otherModes = visibleModes.filter((mode) => !shortcutModes.has(mode));
    const createModeItem = (mode: DisplayMode): QuickMenuItem => ({
        type: "mode",
        key: JSON.stringify([screen.id, mode.id]),
        screen,
        mode,
    });

    const items: QuickMenuItem[] = [
        { type: "heading", key: `heading:${screen.id}`, title: `${screen.number} · ${screen.name}` },
        ...[...shortcutModes].map(createModeItem),
    ];
    if (otherModes.length > 0) {
        items.push({ type: "expander", key: `all:${screen.id}`, screen, modeCount: visibleModes.length, isExpanded });
    }
    return isExpanded ? items.concat(sortModes(screen, otherModes).map(createModeItem)) : items;
}

/** Lists each screen's current, recent and custom-labelled modes, all others under `expandedScreenId`, then presets. */
export function buildQuickMenuItems(
    screens: readonly ScreenView[],
    presets: readonly Preset[],
    expandedScreenId: string | null,
): QuickMenuItem[] {
    const items = screens.flatMap((screen) => buildScreenItems(screen, screen.id === expandedScreenId));
    if (presets.length === 0) return items;
    return [
        ...items,
        { type: "heading", key: "presets", title: "Presets" },
        ...presets.map((preset): QuickMenuItem => ({ type: "preset", key: `preset:${preset.id}`, preset })),
    ];
}
