import type { Size } from "@rezmote/protocol";

/** A mode as DEVMODEW holds it: the size is in the device's current orientation, and the rate is truncated. */
export interface DeviceMode extends Size {
    frequency: number;
    interlaced: boolean;
}

export interface DeviceSettings extends DeviceMode {
    x: number;
    y: number;
    /** Quarter turns, 0 to 3. */
    orientation: number;
}

/** What the DisplayConfig functions know about a monitor. Remote sessions and virtual adapters omit any part. */
export interface Monitor {
    name?: string;
    /** `\\?\DISPLAY#<hardware id>#<instance id>#<interface GUID>` */
    devicePath?: string;
    outputTechnology: number;
    /** The size is unrotated. */
    preferredMode?: Size & { refreshHz: number; interlaced: boolean };
}

/** One part of the desktop. Cloned monitors share a device, so they stay cloned when its mode changes. */
export interface DisplayDevice {
    /** For example `\\.\DISPLAY1`. */
    name: string;
    isPrimary: boolean;
    settings: DeviceSettings;
    modes: DeviceMode[];
    dpi: number;
    monitor?: Monitor;
    edid?: Uint8Array;
}

export interface DeviceChange {
    deviceName: string;
    settings: DeviceSettings;
}

/** EnumDisplaySettingsExW and ChangeDisplaySettingsExW. A number is a `DISP_CHANGE_*` result. */
export interface DisplaySettingsApi {
    readCurrentSettings(deviceName: string): DeviceSettings | undefined;
    readSavedSettings(deviceName: string): DeviceSettings | undefined;
    listModes(deviceName: string): DeviceMode[];
    testChange(change: DeviceChange): number;
    /** Changes one device without saving. */
    applyChange(change: DeviceChange): number;
    /** Saves without changing the device. */
    saveChange(change: DeviceChange): number;
    /** Changes every device to its saved settings, in one step. */
    applySavedSettings(): number;
}

export type WindowsProcedures = {
    readDevices(): Promise<DisplayDevice[]>;
    changeDevices(request: { changes: DeviceChange[]; persist: boolean }): number;
};
