import type { DisplayMode } from "@rezmote/protocol";

import { joinDetails } from "@/lib/text";
import type { Size } from "@/types/geometry";

/** 24000/1001 and 48000/1001 Hz, which are conventionally written with three decimals. */
const FILM_RATES = [23.976, 47.952];

export function roundTo(value: number, decimalCount: number): number {
    const factor = 10 ** decimalCount;
    return Math.round(value * factor) / factor;
}

export function formatSize({ width, height }: Size): string {
    return `${width} × ${height}`;
}

/** Rounds to the decimals that users know: 60, 59.94, 23.976. */
export function roundRate(refreshHz: number): number {
    const preciseRate = roundTo(refreshHz, 3);
    return FILM_RATES.includes(preciseRate) ? preciseRate : roundTo(refreshHz, 2);
}

/** Returns the rate of `mode`, with a third decimal if another of `siblingModes` would otherwise read the same. */
export function getDisplayedRate(mode: DisplayMode, siblingModes: readonly DisplayMode[]): number {
    const rate = roundRate(mode.refreshHz);
    const isAmbiguous = siblingModes.some(
        (sibling) =>
            sibling.width === mode.width &&
            sibling.height === mode.height &&
            sibling.interlaced === mode.interlaced &&
            sibling.refreshHz !== mode.refreshHz &&
            roundRate(sibling.refreshHz) === rate,
    );
    return isAmbiguous ? roundTo(mode.refreshHz, 3) : rate;
}

/** Returns null when the system reports no rate. */
export function formatRate(mode: DisplayMode, siblingModes: readonly DisplayMode[]): string | null {
    return mode.refreshHz > 0 ? `${getDisplayedRate(mode, siblingModes)} Hz` : null;
}

/** Pixels per point, such as "2×". */
export function formatDensity(mode: DisplayMode): string {
    return `${roundTo(mode.pixelWidth / mode.width, 2)}×`;
}

export function formatTvLabel(mode: DisplayMode): string | null {
    return mode.tvStandard && [mode.tvStandard, formatRate(mode, [])].filter(Boolean).join(" ");
}

export function getDefaultLabel(mode: DisplayMode): string | null {
    if (mode.isRecommended) return "Best for this display";
    if (mode.isNative) return "Native";
    return formatTvLabel(mode);
}

/** Identifies `mode` among `siblingModes`: "1920 × 1080i · 50 Hz", "1512 × 982 · 120 Hz · 2×". */
export function formatModeSummary(mode: DisplayMode, siblingModes: readonly DisplayMode[]): string {
    const hasDensityVariant = siblingModes.some(
        (sibling) =>
            sibling.width === mode.width && sibling.height === mode.height && sibling.pixelWidth !== mode.pixelWidth,
    );
    return joinDetails(
        formatSize(mode) + (mode.interlaced ? "i" : ""),
        formatRate(mode, siblingModes),
        hasDensityVariant && mode.isHiDpi && formatDensity(mode),
    );
}
