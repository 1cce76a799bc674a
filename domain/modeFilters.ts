import type { DisplayMode } from "@rezmote/protocol";

import { formatAspectRatio } from "./aspectRatio";

export interface ModeFilters {
    aspectRatio: string | null;
    /** A whole number of hertz; 60 covers 59.94 and 60 Hz. */
    nominalRate: number | null;
}

export interface ModeFilterOptions {
    /** Most common first. */
    aspectRatios: string[];
    /** Descending. */
    nominalRates: number[];
}

export const NO_FILTERS: ModeFilters = { aspectRatio: null, nominalRate: null };

const MAX_OPTION_COUNT = 12;

function getNominalRate(mode: DisplayMode): number {
    return Math.round(mode.refreshHz);
}

function getMostCommonValues<Value>(values: Value[]): Value[] {
    const counts = new Map<Value, number>();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    return [...counts]
        .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
        .slice(0, MAX_OPTION_COUNT)
        .map(([value]) => value);
}

export function getFilterOptions(modes: readonly DisplayMode[]): ModeFilterOptions {
    const rates = modes.map(getNominalRate).filter((rate) => rate > 0);
    return {
        aspectRatios: getMostCommonValues(modes.map(formatAspectRatio)),
        nominalRates: getMostCommonValues(rates).sort((left, right) => right - left),
    };
}

export function matchesFilters(mode: DisplayMode, { aspectRatio, nominalRate }: ModeFilters): boolean {
    return (
        (nominalRate === null || getNominalRate(mode) === nominalRate) &&
        (aspectRatio === null || formatAspectRatio(mode) === aspectRatio)
    );
}
