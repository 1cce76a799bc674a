import koffi, { type LibraryHandle } from "koffi";
import { parseDevicePath } from "./devicePath";
import { bindDisplayConfig } from "./displayConfig";
import { bindMonitorDpi } from "./monitorDpi";
import { openRegistry } from "./registry";
import type { DisplayDevice, DisplaySettingsApi, Monitor } from "./types";

const DISPLAY_DEVICE_ATTACHED_TO_DESKTOP = 0x1;
const DISPLAY_DEVICE_PRIMARY_DEVICE = 0x4;
/** A pseudo-device of remote-control software. */
const DISPLAY_DEVICE_MIRRORING_DRIVER = 0x8;

const DISPLAY_DEVICEW = koffi.struct("DISPLAY_DEVICEW", {
    cb: "uint32",
    DeviceName: "char16_t [32]",
    DeviceString: "char16_t [128]",
    StateFlags: "uint32",
    DeviceID: "char16_t [128]",
    DeviceKey: "char16_t [128]",
});

interface DeviceRecord {
    cb: number;
    DeviceName: string;
    StateFlags: number;
}

function isPartOfDesktop({ StateFlags }: DeviceRecord): boolean {
    return (StateFlags & DISPLAY_DEVICE_ATTACHED_TO_DESKTOP) !== 0 && !(StateFlags & DISPLAY_DEVICE_MIRRORING_DRIVER);
}

export function createDeviceReader(
    user32: LibraryHandle,
    settingsApi: DisplaySettingsApi,
): () => Promise<DisplayDevice[]> {
    const enumDisplayDevices = user32.func(
        "int __stdcall EnumDisplayDevicesW(str16 parent, uint32 index, _Inout_ DISPLAY_DEVICEW *device, uint32 flags)",
    );
    const readMonitors = bindDisplayConfig(user32);
    const readDpi = bindMonitorDpi(user32);
    const registry = openRegistry("HKEY_LOCAL_MACHINE");

    function listDeviceRecords(): DeviceRecord[] {
        const records: DeviceRecord[] = [];
        for (;;) {
            const record = { cb: DISPLAY_DEVICEW.size } as DeviceRecord;
            if (!enumDisplayDevices(null, records.length, record, 0)) return records;
            records.push(record);
        }
    }

    async function readEdid(monitor: Monitor | undefined): Promise<Uint8Array | undefined> {
        const ids = parseDevicePath(monitor?.devicePath);
        if (!ids) return undefined;
        const keyPath = `SYSTEM\\CurrentControlSet\\Enum\\DISPLAY\\${ids.hardwareId}\\${ids.instanceId}\\Device Parameters`;
        // A policy can deny access to the key; the hardware id then identifies the monitor.
        return registry.readValue(keyPath, "EDID").catch(() => undefined);
    }

    return async () => {
        const monitors = readMonitors();
        const devices: DisplayDevice[] = [];
        for (const { DeviceName: name, StateFlags } of listDeviceRecords().filter(isPartOfDesktop)) {
            const settings = settingsApi.readCurrentSettings(name);
            // The device was unplugged after it was enumerated.
            if (!settings) continue;
            const monitor = monitors.get(name);
            devices.push({
                name,
                isPrimary: (StateFlags & DISPLAY_DEVICE_PRIMARY_DEVICE) !== 0,
                settings,
                modes: settingsApi.listModes(name),
                dpi: readDpi(settings.x, settings.y),
                monitor,
                edid: await readEdid(monitor),
            });
        }
        return devices;
    };
}
