import { isDeepStrictEqual } from "node:util";
import type { DeviceChange, DisplaySettingsApi } from "./types";

export const DISP_CHANGE_SUCCESSFUL = 0;

/** Stops at the first failure and returns its result. */
function runUntilFailure(changes: DeviceChange[], runChange: (change: DeviceChange) => number): number {
    for (const change of changes) {
        const result = runChange(change);
        if (result !== DISP_CHANGE_SUCCESSFUL) return result;
    }
    return DISP_CHANGE_SUCCESSFUL;
}

function isCurrent(api: DisplaySettingsApi, { deviceName, settings }: DeviceChange): boolean {
    return isDeepStrictEqual(api.readCurrentSettings(deviceName), settings);
}

/** Saves every device's settings, then switches them together. */
function changePersistently(api: DisplaySettingsApi, changes: DeviceChange[]): number {
    const previouslySaved = changes.flatMap(({ deviceName }) => {
        const settings = api.readSavedSettings(deviceName);
        return settings ? [{ deviceName, settings }] : [];
    });
    const saveResult = runUntilFailure(changes, api.saveChange);
    const result = saveResult === DISP_CHANGE_SUCCESSFUL ? api.applySavedSettings() : saveResult;
    // Otherwise the refused layout would appear at the next login.
    if (result !== DISP_CHANGE_SUCCESSFUL) for (const change of previouslySaved) api.saveChange(change);
    return result;
}

/**
 * ChangeDisplaySettingsExW can switch devices together only by saving, so these switch one by one. Windows closes gaps
 * and overlaps after each step by moving devices; the second pass corrects those moves once every size is final.
 */
function changeTemporarily(api: DisplaySettingsApi, changes: DeviceChange[]): number {
    return runUntilFailure([...changes, ...changes], (change) =>
        isCurrent(api, change) ? DISP_CHANGE_SUCCESSFUL : api.applyChange(change),
    );
}

/** Returns a `DISP_CHANGE_*` result. Nothing changes unless the driver accepts every new mode in a test. */
export function changeDevices(api: DisplaySettingsApi, changes: DeviceChange[], persist: boolean): number {
    const testResult = runUntilFailure(
        changes.filter((change) => !isCurrent(api, change)),
        api.testChange,
    );
    if (testResult !== DISP_CHANGE_SUCCESSFUL) return testResult;
    return persist ? changePersistently(api, changes) : changeTemporarily(api, changes);
}
