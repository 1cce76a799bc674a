import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { NO_RESPONSE_TEXT } from "@/components/feedback/switchText";
import { Banner } from "@/components/ui/Banner";
import type { ApplyRequest, ConnectionStatus } from "@/stores/runtimeRecords";

const STATUS_TEXTS: Record<Exclude<ConnectionStatus, "online">, string> = {
    connecting: "Connecting to the computer…",
    offline: "Offline – this can’t be applied now",
    needsPairing: "Pair this computer again to apply",
};

/** Says why a request failed, or why none can be sent. */
export function ApplyNotice({
    request,
    status,
}: {
    request: ApplyRequest | undefined;
    status: ConnectionStatus;
}): ReactNode {
    if (request?.errorText) return <Banner tone="error" icon={CircleAlert} title={request.errorText} />;
    if (request?.state === "timedOut") return <Banner tone="accent" icon={Clock} title={NO_RESPONSE_TEXT} />;
    if (status !== "online") return <Banner tone="accent" icon={WifiOff} title={STATUS_TEXTS[status]} />;
    return null;
}
