import type { ReactNode } from "react";
import { View } from "react-native";

import { OFFLINE_TEXT } from "@/components/computers/failureText";
import { summarizePlan } from "@/components/presets/presetText";
import { MonitorPreview } from "@/components/preview/MonitorPreview";
import { AppText } from "@/components/ui/AppText";
import { planPreset } from "@/domain/presets";
import { describeModeChange } from "@/domain/previewCaption";
import type { QuickMenuItem } from "@/domain/quickMenu";
import type { ScreenView } from "@/domain/screenView";
import type { Size } from "@/types/geometry";

const CAPTION_HEIGHT = 24;
const PADDING = 12;

interface QuickMenuPreviewProps {
    screens: ScreenView[];
    /** Shown while no mode is highlighted. */
    defaultScreen: ScreenView;
    item: QuickMenuItem | undefined;
    size: Size;
    isOffline: boolean;
}

function getCaption(item: QuickMenuItem | undefined, screens: ScreenView[]): string | null {
    if (item?.type === "preset") return summarizePlan(planPreset(item.preset, screens));
    if (item?.type !== "mode") return null;
    return describeModeChange(item.screen.currentMode, item.mode, item.screen.hasAutomaticScaling);
}

export function QuickMenuPreview({ screens, defaultScreen, item, size, isOffline }: QuickMenuPreviewProps): ReactNode {
    const { currentMode } = item && "screen" in item ? item.screen : defaultScreen;
    const mode = item?.type === "mode" ? item.mode : currentMode;
    const caption = getCaption(item, screens);
    const hint = isOffline ? OFFLINE_TEXT : "Hold and slide to preview";
    const hintTone = isOffline ? "accent" : "secondary";
    return (
        <View className="justify-between py-3" style={{ height: size.height }}>
            <MonitorPreview
                mode={mode}
                comparedModes={[currentMode, mode]}
                size={{ width: size.width - 2 * PADDING, height: size.height - 2 * PADDING - CAPTION_HEIGHT }}
                accessibilityLabel="Preview"
            />
            <AppText
                variant="badge"
                tone={caption ? "primary" : hintTone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="px-3 text-center"
            >
                {caption ?? hint}
            </AppText>
        </View>
    );
}
