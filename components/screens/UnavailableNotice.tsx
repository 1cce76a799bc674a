import MonitorOff from "lucide-react-native/icons/monitor-off";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCloseRoute } from "@/hooks/useAppNavigation";

const TEXTS = {
    screen: {
        title: "Screen not connected",
        message: "It was unplugged or turned off. Its labels and recents are kept for 90 days.",
    },
    mode: { title: "Mode no longer available", message: "The computer does not offer this mode any more." },
    listing: { title: "Waiting for the computer", message: "Its modes appear here once it is connected." },
};

/** Replaces the content of a route whose screen or mode the helper does not report. */
export function UnavailableNotice({ missing }: { missing: keyof typeof TEXTS }): ReactNode {
    useAnnouncement(TEXTS[missing].title);
    return <EmptyState icon={MonitorOff} {...TEXTS[missing]} action={{ label: "Go back", onPress: useCloseRoute() }} />;
}
