import MonitorOff from "lucide-react-native/icons/monitor-off";
import Settings from "lucide-react-native/icons/settings";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactNode } from "react";
import { RefreshControl, useWindowDimensions } from "react-native";

import { ConnectionBanner } from "@/components/computers/ConnectionBanner";
import { formatLastSeen, StatusLine } from "@/components/computers/StatusLine";
import { PresetList } from "@/components/presets/PresetList";
import { TrialBar } from "@/components/preview/TrialBar";
import { QuickMenuButton } from "@/components/quickMenu/QuickMenuButton";
import { ArrangementDiagram } from "@/components/screens/ArrangementDiagram";
import { ScreenCard } from "@/components/screens/ScreenCard";
import { ScreensSkeleton } from "@/components/screens/ScreensSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header, HEADER_MAX_FONT_SCALE, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { GUTTER, Page, PageContent } from "@/components/ui/Page";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";
import type { ScreenView } from "@/domain/screenView";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useMarkComputerUsed } from "@/hooks/useAppSettings";
import { useComputer, useConnection } from "@/hooks/useComputer";
import { useScreens } from "@/hooks/useScreens";
import { formatCount } from "@/lib/text";
import type { RouteProps } from "@/types/navigation";

const DIAGRAM_HEIGHT = 152;

interface ScreenOverviewProps {
    computerId: string;
    screens: ScreenView[] | null;
    isOffline: boolean;
    onRefresh(): void;
}

function ScreenOverview({ computerId, screens, isOffline, onRefresh }: ScreenOverviewProps): ReactNode {
    const navigation = useAppNavigation();
    const { width } = useWindowDimensions();
    const openModeList = (screen: ScreenView): void =>
        navigation.navigate("ModeList", { computerId, screenId: screen.id });

    if (!screens && !isOffline) return <ScreensSkeleton />;
    if (!screens) {
        return (
            <EmptyState
                icon={WifiOff}
                title="Computer is offline"
                message="Its screens appear here once it is connected."
                action={{ label: "Try again", onPress: onRefresh }}
            />
        );
    }
    if (screens.length === 0) {
        return (
            <EmptyState
                icon={MonitorOff}
                title="No screens"
                message="The computer reports no screen that is on. Connect one, or wake it."
                action={{ label: "Refresh", onPress: onRefresh }}
            />
        );
    }
    return (
        <>
            <ArrangementDiagram
                screens={screens}
                size={{ width: width - 2 * GUTTER, height: DIAGRAM_HEIGHT }}
                isMuted={isOffline}
                onPressScreen={openModeList}
            />
            {screens.map((screen) => (
                <ScreenCard key={screen.id} screen={screen} isMuted={isOffline} onPress={() => openModeList(screen)} />
            ))}
            <PresetList computerId={computerId} screens={screens} isMuted={isOffline} />
        </>
    );
}

export function ScreensScreen({ navigation, route }: RouteProps<"Screens">): ReactNode {
    const { computerId } = route.params;
    const { connections } = useServices();
    const { colors } = useTheme();
    const computer = useComputer(computerId);
    const { status, failure } = useConnection(computerId);
    const screens = useScreens(computerId);
    const [isRefreshing, setIsRefreshing] = useState(false);
    useMarkComputerUsed(computerId);
    if (!computer) return null;

    const isOffline = failure !== null;
    const statusDetail = isOffline
        ? formatLastSeen(computer.lastSeenAt)
        : screens && formatCount(screens.length, "screen");

    async function refresh(): Promise<void> {
        setIsRefreshing(true);
        await connections.refresh(computerId);
        setIsRefreshing(false);
    }

    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle
                    title={computer.name}
                    subtitle={<StatusLine status={status} detail={statusDetail} maxFontScale={HEADER_MAX_FONT_SCALE} />}
                />
                <QuickMenuButton computerId={computerId} />
                <IconButton
                    icon={Settings}
                    accessibilityLabel="Settings"
                    onPress={() => navigation.navigate("ComputerSettings", { computerId })}
                />
            </Header>
            <PageContent
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.secondary} />
                }
            >
                {(screens || failure !== "unreachable") && <ConnectionBanner computerId={computerId} />}
                <ScreenOverview computerId={computerId} screens={screens} isOffline={isOffline} onRefresh={refresh} />
            </PageContent>
            <TrialBar computerId={computerId} />
        </Page>
    );
}
