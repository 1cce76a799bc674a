import type { DisplayMode, Size } from "@rezmote/protocol";

import type { Output, SystemMode } from "../backends/types";
import { findLargestSize, isSameSize, rotateSize } from "./sizes";
import { isTelevisionFormat, isTelevisionScreen } from "./television";

/** A mode as the app sees it, with the system's row that selects it. */
export interface ModeEntry {
    mode: DisplayMode;
    systemMode: SystemMode;
}

/** Three decimals separate every pair of real rates, and absorb the noise of single-precision floats. */
function roundToThousandths(value: number): number {
    return Math.round(value * 1000) / 1000;
}

/** For example `1920x1080i@59.94` or `3840x2160@60_2x`. Independent of the system's numbering and of rotation. */
export function getModeId({ pixelSize, interlaced, refreshHz, selectedScale = 1 }: SystemMode): string {
    const scaleSuffix = selectedScale === 1 ? "" : `_${roundToThousandths(selectedScale)}x`;
    return `${pixelSize.width}x${pixelSize.height}${interlaced ? "i" : ""}@${roundToThousandths(refreshHz)}${scaleSuffix}`;
}

export function getCurrentSystemMode(output: Output): SystemMode | undefined {
    return output.modes.find(({ systemId }) => systemId === output.currentModeId);
}

/** The extent of `output` on the desktop when it shows `mode`. */
export function getLayoutSize(output: Output, mode: SystemMode): Size {
    return rotateSize(mode.layoutSize ?? mode.logicalSize ?? mode.pixelSize, output.isRotated);
}

function findNativeSize(modes: SystemMode[], edidSize: Size | undefined): Size | undefined {
    const findLargest = (matches: SystemMode[]): Size | undefined =>
        findLargestSize(matches.map(({ pixelSize }) => pixelSize));
    return (
        findLargest(modes.filter(({ isNative }) => isNative)) ??
        edidSize ??
        findLargest(modes.filter(({ isPreferred }) => isPreferred))
    );
}

/** Lists the distinct modes of `output` by id, in the system's order. `edidSize` is the EDID's native size. */
export function describeModes(output: Output, edidSize: Size | undefined): Map<string, ModeEntry> {
    const nativeSize = findNativeSize(output.modes, edidSize);
    const isTelevision = isTelevisionScreen(output.modes);

    const variantsById = new Map<string, [SystemMode, ...SystemMode[]]>();
    for (const mode of output.modes) {
        const id = getModeId(mode);
        const variants = variantsById.get(id);
        if (variants) variants.push(mode);
        else variantsById.set(id, [mode]);
    }

    const entries = new Map<string, ModeEntry>();
    for (const [id, variants] of variantsById) {
        const preferredVariant = variants.find(({ isPreferred }) => isPreferred);
        const systemMode =
            variants.find(({ systemId }) => systemId === output.currentModeId) ?? preferredVariant ?? variants[0];
        const { pixelSize, logicalSize = pixelSize, interlaced } = systemMode;
        const isHiDpi = logicalSize.width < pixelSize.width;
        const isRecommended = preferredVariant !== undefined;
        const isTv =
            !isHiDpi &&
            (interlaced ||
                variants.some((variant) => variant.isTelevision) ||
                (isTelevision && !isRecommended && isTelevisionFormat(systemMode)));
        const size = rotateSize(logicalSize, output.isRotated);
        const rotatedPixelSize = rotateSize(pixelSize, output.isRotated);
        const mode: DisplayMode = {
            id,
            width: size.width,
            height: size.height,
            pixelWidth: rotatedPixelSize.width,
            pixelHeight: rotatedPixelSize.height,
            refreshHz: roundToThousandths(systemMode.refreshHz),
            interlaced,
            isHiDpi,
            isTv,
            tvStandard: isTv ? `${pixelSize.height}${interlaced ? "i" : "p"}` : null,
            isNative: nativeSize !== undefined && isSameSize(pixelSize, nativeSize),
            isRecommended,
        };
        entries.set(id, { mode, systemMode });
    }
    return entries;
}
