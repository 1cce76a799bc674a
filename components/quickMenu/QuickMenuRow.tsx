import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Layers from "lucide-react-native/icons/layers";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText, type TextTone } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { formatModeSummary } from "@/domain/modeText";
import type { QuickMenuItem } from "@/domain/quickMenu";
import { joinDetails } from "@/lib/text";

/** A finger that moves sooner scrolls the list. */
export const HOLD_DURATION_MS = 200;
export const MENU_MAX_FONT_SCALE = 1.4;

interface RowContent {
    text: string;
    tone?: TextTone;
    accessibilityLabel: string;
    trailing: ReactNode;
}

function getRowContent(item: Exclude<QuickMenuItem, { type: "heading" }>): RowContent {
    if (item.type === "preset") {
        const { name } = item.preset;
        return {
            text: name,
            accessibilityLabel: `Preset ${name}`,
            trailing: <Icon icon={Layers} color="icon" size={18} />,
        };
    }
    const { screen } = item;
    if (item.type === "expander") {
        const text = item.isExpanded ? "Fewer modes" : `All ${item.modeCount} modes`;
        return {
            text,
            tone: "secondary",
            accessibilityLabel: joinDetails(text, screen.name),
            trailing: <Icon icon={item.isExpanded ? ChevronUp : ChevronDown} color="secondary" size={18} />,
        };
    }
    const text = formatModeSummary(item.mode, screen.modes);
    const customLabel = screen.customLabels.get(item.mode.id);
    const isCurrent = item.mode.id === screen.currentModeId;
    return {
        text,
        accessibilityLabel: joinDetails(text, customLabel, isCurrent && "Current", screen.name),
        trailing: (
            <>
                {customLabel ? <Badge text={customLabel} tone="accent" /> : null}
                {isCurrent && <Icon icon={Check} color="primary-text" size={18} />}
            </>
        ),
    };
}

interface QuickMenuRowProps {
    item: QuickMenuItem;
    height: number;
    isHighlighted: boolean;
    onSelect(item: QuickMenuItem): void;
}

export function QuickMenuRow({ item, height, isHighlighted, onSelect }: QuickMenuRowProps): ReactNode {
    if (item.type === "heading") {
        return (
            <View className="justify-end border-t border-border px-4 pb-2" style={{ height }}>
                <AppText
                    variant="overline"
                    tone="secondary"
                    role="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MENU_MAX_FONT_SCALE}
                >
                    {item.title}
                </AppText>
            </View>
        );
    }
    const { text, tone, accessibilityLabel, trailing } = getRowContent(item);
    return (
        <Pressable
            role="menuitem"
            aria-label={accessibilityLabel}
            onPress={() => onSelect(item)}
            // A hold starts the list's slide gesture. A long-press handler keeps its release from also being a press.
            delayLongPress={HOLD_DURATION_MS}
            onLongPress={() => undefined}
            className={`flex-row items-center gap-2 px-4 active:bg-primary/15 ${isHighlighted ? "bg-primary/15" : ""}`}
            style={{ height }}
        >
            <AppText
                variant="label"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MENU_MAX_FONT_SCALE}
                className="max-w-[88%]"
            >
                {text}
            </AppText>
            <View className="flex-1 flex-row items-center justify-end gap-2">{trailing}</View>
        </Pressable>
    );
}
