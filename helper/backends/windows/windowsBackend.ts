import path from "node:path";
import { DisplayError } from "../../display/types";
import { createProcedureClient, type ProcedureClient } from "../childProcess/procedureClient";
import type { DisplayBackend, OutputTarget } from "../types";
import { DISP_CHANGE_SUCCESSFUL } from "./changeDevices";
import { isTruncatedAlias } from "./deviceModes";
import { getModesById, toOutput } from "./toOutput";
import type { DeviceChange, DeviceMode, DisplayDevice, WindowsProcedures } from "./types";

/** Longer than the polling interval, so that one process serves a connected phone and none remains without one. */
const IDLE_TIMEOUT_MS = 30_000;

/** By `DISP_CHANGE_*` result. */
const REFUSAL_MESSAGES: Record<number, string> = {
    1: "Windows needs a restart to use this mode",
    [-1]: "Windows could not switch to this mode. If the computer is locked, unlock it and try again",
    [-2]: "The graphics driver does not support this mode",
    [-3]: "Windows could not save this mode",
};

function createDisplayClient(): ProcedureClient<WindowsProcedures> {
    const entryPath = path.join(__dirname, "windowsDisplay.js");
    return createProcedureClient({ nodeArguments: [entryPath], idleTimeoutMs: IDLE_TIMEOUT_MS });
}

function toDeviceChange(devices: DisplayDevice[], { output, mode, x, y }: OutputTarget): DeviceChange {
    const device = devices.find(({ name }) => name === output.systemId);
    if (!device) throw new DisplayError("Screen not connected");
    const deviceMode = getModesById(device).get(mode.systemId);
    if (!deviceMode) throw new DisplayError("Mode not available");
    return { deviceName: device.name, settings: { ...device.settings, ...deviceMode, x, y } };
}

export function createWindowsBackend(client = createDisplayClient()): DisplayBackend {
    let devices: DisplayDevice[] = [];
    /** By device name, the last mode written, for as long as Windows reports it under its truncated rate. */
    const requestedModes = new Map<string, DeviceMode>();

    function resolveRateAlias(device: DisplayDevice): DisplayDevice {
        const requestedMode = requestedModes.get(device.name);
        if (requestedMode && isTruncatedAlias(device.settings, requestedMode)) {
            return { ...device, settings: { ...device.settings, frequency: requestedMode.frequency } };
        }
        requestedModes.delete(device.name);
        return device;
    }

    return {
        keepsMainAtOrigin: true,
        async readLayout() {
            devices = (await client.call("readDevices", undefined)).map(resolveRateAlias);
            return devices.map(toOutput);
        },
        async writeLayout(targets, { persist }) {
            const changes = targets.map((target) => toDeviceChange(devices, target));
            const result = await client.call("changeDevices", { changes, persist });
            if (result !== DISP_CHANGE_SUCCESSFUL) {
                throw new DisplayError(REFUSAL_MESSAGES[result] ?? `Windows refused the change (error ${result})`);
            }
            for (const { deviceName, settings } of changes) requestedModes.set(deviceName, settings);
        },
        disconnect: client.stop,
    };
}
