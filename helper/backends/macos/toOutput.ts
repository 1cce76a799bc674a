import { rotateSize } from "../../display/sizes";
import type { Output, SystemMode } from "../types";
import type { QuartzDisplay, QuartzMode } from "./types";

/** The bits of `QuartzMode.ioFlags`. */
export const IO_FLAGS = {
    valid: 0x1,
    safe: 0x2,
    default: 0x4,
    interlaced: 0x40,
    neverShow: 0x80,
    stretched: 0x800,
    television: 0x100000,
    native: 0x2000000,
};

function hasFlag(mode: QuartzMode, flagName: keyof typeof IO_FLAGS): boolean {
    return (mode.ioFlags & IO_FLAGS[flagName]) !== 0;
}

function isSelectable(mode: QuartzMode): boolean {
    const isSupported = hasFlag(mode, "valid") && (hasFlag(mode, "safe") || hasFlag(mode, "television"));
    return mode.isUsableForDesktop && isSupported && !hasFlag(mode, "neverShow") && !hasFlag(mode, "stretched");
}

function toSystemMode(mode: QuartzMode, isRotated: boolean): SystemMode {
    return {
        systemId: mode.id,
        pixelSize: rotateSize({ width: mode.pixelWidth, height: mode.pixelHeight }, isRotated),
        logicalSize: rotateSize(mode, isRotated),
        selectedScale: mode.pixelWidth / mode.width,
        refreshHz: mode.refreshHz,
        interlaced: hasFlag(mode, "interlaced"),
        isPreferred: hasFlag(mode, "default"),
        isNative: hasFlag(mode, "native"),
        isTelevision: hasFlag(mode, "television"),
    };
}

export function toOutput(display: QuartzDisplay, name = "Display"): Output {
    const { currentMode } = display;
    const isRotated = Math.round(display.rotationDegrees) % 180 === 90;
    // The list can omit the current mode, or flag it as one to hide.
    const modesById = new Map([currentMode, ...display.modes.filter(isSelectable)].map((mode) => [mode.id, mode]));
    return {
        systemId: display.uuid,
        identity: [display.vendorNumber, display.modelNumber, display.serialNumber].join(":"),
        name,
        isBuiltIn: display.isBuiltIn,
        isMain: display.isMain,
        isRotated,
        x: display.x,
        y: display.y,
        currentModeId: currentMode.id,
        modes: [...modesById.values()].map((mode) => toSystemMode(mode, isRotated)),
    };
}
