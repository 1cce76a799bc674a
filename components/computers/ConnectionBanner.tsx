import { openSettings } from "expo-linking";
import KeyRound from "lucide-react-native/icons/key-round";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/context/ServicesContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useComputer, useConnection } from "@/hooks/useComputer";

import { FAILURE_TEXTS, OFFLINE_TEXT } from "./failureText";

/** Says why the computer's modes cannot be changed. Renders nothing while it is online or connecting. */
export function ConnectionBanner({ computerId }: { computerId: string }): ReactNode {
    const navigation = useAppNavigation();
    const computer = useComputer(computerId);
    const { status, failure } = useConnection(computerId);
    const isAccessDenied = useStore(useServices().stores.discovery, ({ access }) => access === "denied");
    if (!computer || !failure) return null;

    if (status === "needsPairing") {
        const { helperId, name, address, port } = computer;
        const openPairing = (): void => navigation.navigate("PairingCode", { helperId, name, address, port });
        return (
            <Banner
                tone="error"
                icon={KeyRound}
                title="This computer needs pairing again"
                message={`${FAILURE_TEXTS[failure]} Your labels and recents are kept.`}
                action={{ label: "Pair again", onPress: openPairing }}
            />
        );
    }
    if (isAccessDenied) {
        return (
            <Banner
                tone="accent"
                icon={WifiOff}
                title={OFFLINE_TEXT}
                message="Local network access is turned off for Rezmote."
                action={{ label: "Open settings", onPress: openSettings }}
            />
        );
    }
    const message = failure === "unreachable" ? null : FAILURE_TEXTS[failure];
    return <Banner tone="accent" icon={WifiOff} title={OFFLINE_TEXT} message={message} />;
}
