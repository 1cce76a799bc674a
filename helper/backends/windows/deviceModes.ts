import type { DeviceMode } from "./types";

/** Windows truncates the NTSC rates, which are 1000/1001 of the next integer. */
const TRUNCATED_FREQUENCIES = [23, 29, 47, 59, 119];
/** 0 and 1 stand for the hardware's default rate. */
const MAX_PLACEHOLDER_FREQUENCY = 1;
/** Drivers list 1080i as 25, 29 or 30 frames a second; older ones list its 50, 59 or 60 fields. */
const MAX_INTERLACED_FRAME_RATE = 30;

export function getModeId({ width, height, interlaced, frequency }: DeviceMode): string {
    return `${width}x${height}${interlaced ? "i" : "p"}${frequency}`;
}

/** Returns the field rate of an interlaced mode, and 0 for an unknown rate. */
export function getRefreshHz({ frequency, interlaced }: DeviceMode): number {
    if (frequency <= MAX_PLACEHOLDER_FREQUENCY) return 0;
    const rate = TRUNCATED_FREQUENCIES.includes(frequency) ? ((frequency + 1) * 1000) / 1001 : frequency;
    return interlaced && frequency <= MAX_INTERLACED_FRAME_RATE ? rate * 2 : rate;
}

/**
 * For a monitor whose only timing near 60 Hz is 59.94 Hz, Windows lists both 59 and 60, accepts either, and then
 * reports 59.
 */
export function isTruncatedAlias(reportedMode: DeviceMode, requestedMode: DeviceMode): boolean {
    return (
        TRUNCATED_FREQUENCIES.includes(reportedMode.frequency) &&
        getModeId({ ...reportedMode, frequency: reportedMode.frequency + 1 }) === getModeId(requestedMode)
    );
}
