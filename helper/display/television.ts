import type { SystemMode } from "../backends/types";

const HD_RATES = [24, 25, 30, 48, 50, 60, 100, 120];
const NTSC_RATES = [60, 120, 240];
const PAL_RATES = [50, 100, 200];

/** CTA-861's television formats. Its computer formats, such as 640x480 and 2560x1080, are left out. */
const RATES_BY_SIZE = new Map([
    ["720x480", NTSC_RATES],
    ["1440x480", NTSC_RATES],
    ["720x576", PAL_RATES],
    ["1440x576", PAL_RATES],
    ["1280x720", HD_RATES],
    ["1920x1080", HD_RATES],
    ["3840x2160", HD_RATES],
    ["4096x2160", HD_RATES],
    ["7680x4320", HD_RATES],
]);

/** Accepts 23.98 for 23.976, and rejects a laptop panel's 60.02 and 59.96. */
const RATE_TOLERANCE_HZ = 0.009;

function getTelevisionRates({ pixelSize }: SystemMode): number[] | undefined {
    return RATES_BY_SIZE.get(`${pixelSize.width}x${pixelSize.height}`);
}

/** True for `nominalHz` and for its 1000/1001 variant. */
function hasRate({ refreshHz }: SystemMode, nominalHz: number): boolean {
    return [nominalHz, nominalHz / 1.001].some((rate) => Math.abs(refreshHz - rate) < RATE_TOLERANCE_HZ);
}

export function isTelevisionFormat(mode: SystemMode): boolean {
    return getTelevisionRates(mode)?.some((rate) => hasRate(mode, rate)) ?? false;
}

/** Every monitor lists 1080p at 60 Hz. An interlaced or 24 Hz format shows that a screen is meant for video. */
export function isTelevisionScreen(modes: SystemMode[]): boolean {
    return modes.some((mode) => (mode.interlaced || hasRate(mode, 24)) && getTelevisionRates(mode) !== undefined);
}
