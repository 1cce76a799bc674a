import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Computer } from "@/domain/records";

interface LaunchAtLogin {
    /** The requested value while a request is pending, otherwise the state that the helper reported. */
    value: boolean;
    isPending: boolean;
    errorText: string | null;
    setValue(value: boolean): Promise<void>;
}

export function useLaunchAtLogin(computer: Computer): LaunchAtLogin {
    const { connections } = useServices();
    const [pendingValue, setPendingValue] = useState<boolean | null>(null);
    const [errorText, setErrorText] = useState<string | null>(null);

    async function setValue(value: boolean): Promise<void> {
        setPendingValue(value);
        setErrorText(null);
        void connections.send(computer.id, { type: "setLaunchAtLogin", value });
        const state = await connections.waitForMessage(computer.id, "launchAtLoginState");
        setErrorText(state ? (state.error ?? null) : "No response – the setting may not have changed");
        setPendingValue(null);
    }

    return { value: pendingValue ?? computer.launchAtLogin, isPending: pendingValue !== null, errorText, setValue };
}
