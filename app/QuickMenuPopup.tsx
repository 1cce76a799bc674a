import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusLine } from "@/components/computers/StatusLine";
import { QuickMenuList } from "@/components/quickMenu/QuickMenuList";
import { QuickMenuPreview } from "@/components/quickMenu/QuickMenuPreview";
import { AppText } from "@/components/ui/AppText";
import { Backdrop } from "@/components/ui/Backdrop";
import { Card } from "@/components/ui/Card";
import { HEADER_HEIGHT } from "@/components/ui/Header";
import { buildQuickMenuItems, type QuickMenuItem } from "@/domain/quickMenu";
import { useCloseRoute } from "@/hooks/useAppNavigation";
import { useComputer, useConnection, usePresets } from "@/hooks/useComputer";
import { useScreens } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

const MAX_WIDTH = 312;
const MARGIN = 12;
const TITLE_HEIGHT = 34;
const PREVIEW_HEIGHT_FRACTION = 0.25;
const MAX_PREVIEW_HEIGHT = 190;

export function QuickMenuPopup({ navigation, route }: RouteProps<"QuickMenu">): ReactNode {
    const { computerId } = route.params;
    const computer = useComputer(computerId);
    const { status } = useConnection(computerId);
    const screens = useScreens(computerId) ?? [];
    const presets = usePresets(computerId);
    const [expandedScreenId, setExpandedScreenId] = useState<string | null>(null);
    const [highlightedKey, setHighlightedKey] = useState<string>();
    const closeRoute = useCloseRoute();
    const insets = useSafeAreaInsets();
    const windowSize = useWindowDimensions();

    const items = buildQuickMenuItems(screens, presets, expandedScreenId);
    const [mainScreen] = screens;
    const top = insets.top + HEADER_HEIGHT - MARGIN;
    const width = Math.min(MAX_WIDTH, windowSize.width - 2 * MARGIN);
    const previewHeight = Math.min(MAX_PREVIEW_HEIGHT, windowSize.height * PREVIEW_HEIGHT_FRACTION);
    const maxListHeight = windowSize.height - top - TITLE_HEIGHT - previewHeight - insets.bottom - MARGIN;

    function selectItem(item: QuickMenuItem): void {
        if (!navigation.isFocused()) return;
        if (item.type === "expander") setExpandedScreenId(item.isExpanded ? null : item.screen.id);
        if (item.type === "preset") navigation.replace("PresetPreview", { computerId, presetId: item.preset.id });
        if (item.type === "mode") {
            navigation.replace("Preview", { computerId, screenId: item.screen.id, modeId: item.mode.id });
        }
    }

    return (
        <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={closeRoute}>
            <Backdrop />
            <View className="absolute" style={{ top, right: insets.right + MARGIN, width }}>
                <Card className="border-icon/40">
                    <View className="flex-row items-end justify-between gap-3 px-4" style={{ height: TITLE_HEIGHT }}>
                        <AppText
                            variant="label"
                            role="heading"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                            className="shrink font-inter-semibold"
                        >
                            {computer?.name}
                        </AppText>
                        <StatusLine status={status} detail={null} maxFontScale={1.2} />
                    </View>
                    {mainScreen ? (
                        <>
                            <QuickMenuPreview
                                screens={screens}
                                defaultScreen={mainScreen}
                                item={items.find(({ key }) => key === highlightedKey)}
                                size={{ width, height: previewHeight }}
                                isOffline={status === "offline"}
                            />
                            <QuickMenuList
                                items={items}
                                maxSize={{ width, height: maxListHeight }}
                                highlightedKey={highlightedKey}
                                onHighlight={(item) => setHighlightedKey(item?.key)}
                                onSelect={selectItem}
                            />
                        </>
                    ) : (
                        <AppText tone="secondary" className="p-4">
                            {status === "online"
                                ? "This computer reports no screens."
                                : "Modes appear here once it is connected."}
                        </AppText>
                    )}
                </Card>
            </View>
        </View>
    );
}
