import { createSerialQueue } from "@rezmote/protocol";
import type { HelperMessage } from "@rezmote/protocol";

import { getErrorMessage } from "../errors";

export interface LaunchAtLoginSetting {
    isEnabled(): Promise<boolean>;
    setEnabled(value: boolean): Promise<void>;
}

type LaunchAtLoginState = Extract<HelperMessage, { type: "launchAtLoginState" }>;

/** Both methods resolve to the state read back from the system, with `error` set if a step failed. */
export interface LaunchAtLoginService {
    getState(): Promise<LaunchAtLoginState>;
    setValue(value: boolean): Promise<LaunchAtLoginState>;
}

export function createLaunchAtLoginService(setting: LaunchAtLoginSetting): LaunchAtLoginService {
    const enqueue = createSerialQueue();

    async function readState(writeError?: string): Promise<LaunchAtLoginState> {
        try {
            return { type: "launchAtLoginState", value: await setting.isEnabled(), error: writeError };
        } catch (error) {
            return { type: "launchAtLoginState", value: false, error: writeError ?? getErrorMessage(error) };
        }
    }

    return {
        getState: () => enqueue(() => readState()),
        setValue: (value) =>
            enqueue(async () => readState(await setting.setEnabled(value).then(() => undefined, getErrorMessage))),
    };
}
