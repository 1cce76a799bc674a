import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { joinDetails } from "@/lib/text";
import type { ConnectionStatus } from "@/stores/runtimeRecords";

const STATUS_STYLES: Record<ConnectionStatus, { text: string; dotClassName: string }> = {
    online: { text: "Online", dotClassName: "bg-success" },
    connecting: { text: "Connecting", dotClassName: "bg-accent-fill" },
    offline: { text: "Offline", dotClassName: "bg-icon" },
    needsPairing: { text: "Pair again", dotClassName: "bg-error" },
};

export function formatStatus(status: ConnectionStatus, detail: string | null): string {
    return joinDetails(STATUS_STYLES[status].text, detail);
}

export function formatLastSeen(lastSeenAt: number): string {
    return `seen ${format(lastSeenAt, isToday(lastSeenAt) ? "HH:mm" : "d MMM")}`;
}

interface StatusLineProps {
    status: ConnectionStatus;
    detail: string | null;
    /** Keeps the text to one line and this scale, for a header. */
    maxFontScale?: number;
}

export function StatusLine({ status, detail, maxFontScale }: StatusLineProps): ReactNode {
    return (
        <View className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${STATUS_STYLES[status].dotClassName}`} />
            <AppText
                tone="secondary"
                numberOfLines={maxFontScale ? 1 : 2}
                maxFontSizeMultiplier={maxFontScale ?? 2}
                className="shrink"
            >
                {formatStatus(status, detail)}
            </AppText>
        </View>
    );
}
