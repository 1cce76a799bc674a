import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesContext";

/** iOS reports `inactive` for a system prompt or the app switcher; that keeps the connections. */
export function useForegroundTracking(): void {
    const { setForeground } = useServices();
    useEffect(() => {
        setForeground(AppState.currentState !== "background");
        const subscription = AppState.addEventListener("change", (state) => {
            if (state !== "inactive") setForeground(state === "active");
        });
        return () => {
            subscription.remove();
            setForeground(false);
        };
    }, [setForeground]);
}
