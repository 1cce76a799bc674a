import koffi, { type LibraryHandle } from "koffi";
import type { DeviceChange, DeviceMode, DeviceSettings, DisplaySettingsApi } from "./types";

const ENUM_CURRENT_SETTINGS = -1;
const ENUM_REGISTRY_SETTINGS = -2;
const CDS_UPDATEREGISTRY = 0x1;
const CDS_TEST = 0x2;
const CDS_NORESET = 0x10000000;
const DM_POSITION = 0x20;
const DM_DISPLAYORIENTATION = 0x80;
const DM_BITSPERPEL = 0x40000;
const DM_PELSWIDTH = 0x80000;
const DM_PELSHEIGHT = 0x100000;
const DM_DISPLAYFLAGS = 0x200000;
const DM_DISPLAYFREQUENCY = 0x400000;
const DM_INTERLACED = 0x2;
const BITS_PER_PIXEL = 32;

const DEVMODEW = koffi.struct("DEVMODEW", {
    dmDeviceName: "char16_t [32]",
    dmSpecVersion: "uint16",
    dmDriverVersion: "uint16",
    dmSize: "uint16",
    dmDriverExtra: "uint16",
    dmFields: "uint32",
    dmPositionX: "int32",
    dmPositionY: "int32",
    dmDisplayOrientation: "uint32",
    dmDisplayFixedOutput: "uint32",
    printerFields: "uint8 [74]",
    dmLogPixels: "uint16",
    dmBitsPerPel: "uint32",
    dmPelsWidth: "uint32",
    dmPelsHeight: "uint32",
    dmDisplayFlags: "uint32",
    dmDisplayFrequency: "uint32",
    trailingFields: "uint8 [32]",
});

interface DevMode {
    dmSize: number;
    dmFields: number;
    dmPositionX: number;
    dmPositionY: number;
    dmDisplayOrientation: number;
    dmBitsPerPel: number;
    dmPelsWidth: number;
    dmPelsHeight: number;
    dmDisplayFlags: number;
    dmDisplayFrequency: number;
}

function toDeviceMode(devMode: DevMode): DeviceMode {
    return {
        width: devMode.dmPelsWidth,
        height: devMode.dmPelsHeight,
        frequency: devMode.dmDisplayFrequency,
        interlaced: (devMode.dmDisplayFlags & DM_INTERLACED) !== 0,
    };
}

function toDevMode(settings: DeviceSettings): DevMode {
    const modeFields = DM_BITSPERPEL | DM_PELSWIDTH | DM_PELSHEIGHT | DM_DISPLAYFLAGS | DM_DISPLAYFREQUENCY;
    return {
        dmSize: DEVMODEW.size,
        dmFields: modeFields | DM_POSITION | DM_DISPLAYORIENTATION,
        dmPositionX: settings.x,
        dmPositionY: settings.y,
        dmDisplayOrientation: settings.orientation,
        dmBitsPerPel: BITS_PER_PIXEL,
        dmPelsWidth: settings.width,
        dmPelsHeight: settings.height,
        dmDisplayFlags: settings.interlaced ? DM_INTERLACED : 0,
        dmDisplayFrequency: settings.frequency,
    };
}

export function bindDisplaySettings(user32: LibraryHandle): DisplaySettingsApi {
    const enumDisplaySettings = user32.func(
        "int __stdcall EnumDisplaySettingsExW(str16 deviceName, int modeIndex, _Inout_ DEVMODEW *mode, uint32 flags)",
    );
    const changeDisplaySettings = user32.func(
        "long __stdcall ChangeDisplaySettingsExW(str16 deviceName, DEVMODEW *mode, void *window, uint32 flags, void *video)",
    );

    function readDevMode(deviceName: string, modeIndex: number): DevMode | undefined {
        const devMode = { dmSize: DEVMODEW.size } as DevMode;
        return enumDisplaySettings(deviceName, modeIndex, devMode, 0) ? devMode : undefined;
    }

    function readSettings(deviceName: string, modeIndex: number): DeviceSettings | undefined {
        const devMode = readDevMode(deviceName, modeIndex);
        if (!devMode) return undefined;
        const { dmPositionX: x, dmPositionY: y, dmDisplayOrientation: orientation } = devMode;
        return { ...toDeviceMode(devMode), x, y, orientation };
    }

    function changeSettings({ deviceName, settings }: DeviceChange, flags: number): number {
        return changeDisplaySettings(deviceName, toDevMode(settings), null, flags, null);
    }

    return {
        readCurrentSettings: (deviceName) => readSettings(deviceName, ENUM_CURRENT_SETTINGS),
        readSavedSettings: (deviceName) => readSettings(deviceName, ENUM_REGISTRY_SETTINGS),
        listModes(deviceName) {
            const modes: DeviceMode[] = [];
            // Index 0 makes Windows refresh its cached list.
            for (let modeIndex = 0; ; modeIndex++) {
                const devMode = readDevMode(deviceName, modeIndex);
                if (!devMode) return modes;
                if (devMode.dmBitsPerPel === BITS_PER_PIXEL) modes.push(toDeviceMode(devMode));
            }
        },
        testChange: (change) => changeSettings(change, CDS_TEST),
        applyChange: (change) => changeSettings(change, 0),
        saveChange: (change) => changeSettings(change, CDS_UPDATEREGISTRY | CDS_NORESET),
        applySavedSettings: () => changeDisplaySettings(null, null, null, 0, null),
    };
}
