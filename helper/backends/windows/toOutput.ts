import { isSameSize, rotateSize } from "../../display/sizes";
import type { Output, SystemMode } from "../types";
import { getModeId, getRefreshHz } from "./deviceModes";
import { parseDevicePath } from "./devicePath";
import type { DeviceMode, DisplayDevice, Monitor } from "./types";

const UNSCALED_DPI = 96;
/** `DISPLAYCONFIG_OUTPUT_TECHNOLOGY_*`: LVDS, embedded DisplayPort, embedded UDI, internal. */
const BUILT_IN_TECHNOLOGIES = [6, 11, 13, 0x80000000];

/** Windows lists a mode once for each way of stretching it, and can omit the current one. */
export function getModesById(device: DisplayDevice): Map<string, DeviceMode> {
    return new Map([...device.modes, device.settings].map((mode) => [getModeId(mode), mode]));
}

/** The preferred rate is exact and the listed rates are not, so the nearest one matches. */
function findPreferredMode(modes: SystemMode[], preferred: Monitor["preferredMode"]): SystemMode | undefined {
    if (!preferred) return undefined;
    const getDistance = (mode: SystemMode): number => Math.abs(mode.refreshHz - preferred.refreshHz);
    return modes
        .filter((mode) => isSameSize(mode.pixelSize, preferred) && mode.interlaced === preferred.interlaced)
        .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function toOutput(device: DisplayDevice): Output {
    const { settings, monitor } = device;
    const isRotated = settings.orientation % 2 === 1;
    const modes = [...getModesById(device)].map(([systemId, mode]): SystemMode => ({
        systemId,
        pixelSize: rotateSize(mode, isRotated),
        refreshHz: getRefreshHz(mode),
        interlaced: mode.interlaced,
        isPreferred: false,
    }));
    const preferredMode = findPreferredMode(modes, monitor?.preferredMode);
    if (preferredMode) preferredMode.isPreferred = true;

    return {
        systemId: device.name,
        edid: device.edid,
        identity: device.edid ? undefined : parseDevicePath(monitor?.devicePath)?.hardwareId,
        name: monitor?.name ?? "Display",
        isBuiltIn: monitor !== undefined && BUILT_IN_TECHNOLOGIES.includes(monitor.outputTechnology),
        isMain: device.isPrimary,
        isRotated,
        hasAutomaticScaling: device.dpi > UNSCALED_DPI,
        x: settings.x,
        y: settings.y,
        currentModeId: getModeId(settings),
        modes,
    };
}
