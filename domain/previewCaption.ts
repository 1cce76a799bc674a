import type { DisplayMode } from "@rezmote/protocol";

import { getDisplayedRate, roundTo } from "./modeText";

function describeSameSize(current: DisplayMode, target: DisplayMode): string {
    const modes = [current, target];
    if (target.height !== current.height)
        return `Same size, ${target.height > current.height ? "more" : "less"} height`;
    if (target.pixelWidth !== current.pixelWidth) {
        return `Same size, ${target.pixelWidth > current.pixelWidth ? "sharper" : "softer"} text`;
    }
    if (target.refreshHz !== current.refreshHz && modes.every((mode) => mode.refreshHz > 0)) {
        return `Same size, ${getDisplayedRate(current, modes)} → ${getDisplayedRate(target, modes)} Hz`;
    }
    if (target.interlaced !== current.interlaced)
        return `Same size, ${target.interlaced ? "interlaced" : "progressive"}`;
    return "Same size";
}

/** States the effect of a switch. With `hasAutomaticScaling` the system may rescale, so no factor is promised. */
export function describeModeChange(current: DisplayMode, target: DisplayMode, hasAutomaticScaling: boolean): string {
    if (target.id === current.id) return "Current mode";
    const scale = current.width / target.width;
    const factor = roundTo(scale, 2);
    if (scale === 1) return describeSameSize(current, target);
    if (factor === 1) return "Almost the same size";
    if (hasAutomaticScaling) return scale > 1 ? "Windows may look larger" : "Windows may look smaller";
    return scale > 1 ? `Windows look ${factor}× larger` : `More room: windows at ${Math.round(scale * 100)}%`;
}
