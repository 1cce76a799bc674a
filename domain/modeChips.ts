import type { DisplayMode } from "@rezmote/protocol";

import { joinDetails } from "@/lib/text";

import { formatDensity, formatRate, formatSize, formatTvLabel } from "./modeText";

export interface ModeChip {
    mode: DisplayMode;
    text: string;
}

/** The custom label if set, the TV label for a TV mode, otherwise the size. */
export function formatModeName(mode: DisplayMode, customLabel: string | undefined): string {
    return customLabel ?? (mode.isTv ? formatTvLabel(mode) : null) ?? formatSize(mode);
}

/** Names each mode, adding the details that differ between modes that would read the same. */
export function buildModeChips(modes: readonly DisplayMode[], customLabels: ReadonlyMap<string, string>): ModeChip[] {
    const getName = (mode: DisplayMode): string => formatModeName(mode, customLabels.get(mode.id));
    const detailFormatters: ((mode: DisplayMode) => string | null)[] = [
        formatSize,
        (mode) => formatRate(mode, modes),
        formatDensity,
        (mode) => (mode.interlaced ? "interlaced" : null),
    ];
    return modes.map((mode) => {
        const details: (string | null)[] = [];
        let conflicts = modes.filter((other) => other !== mode && getName(other) === getName(mode));
        for (const formatDetail of detailFormatters) {
            const remainingConflicts = conflicts.filter((other) => formatDetail(other) === formatDetail(mode));
            if (remainingConflicts.length < conflicts.length) details.push(formatDetail(mode));
            conflicts = remainingConflicts;
        }
        return { mode, text: joinDetails(getName(mode), ...details) };
    });
}
