import type { DisplayMode } from "@rezmote/protocol";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText, type TextTone } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Checkmark } from "@/components/ui/Checkmark";
import { Icon } from "@/components/ui/Icon";
import { formatAspectRatio } from "@/domain/aspectRatio";
import { formatDensity, formatRate, formatSize, getDefaultLabel } from "@/domain/modeText";
import type { ScreenView } from "@/domain/screenView";
import { mergeClassNames } from "@/lib/classNames";
import { joinDetails } from "@/lib/text";

import { ModeGlyph } from "./ModeGlyph";
import { ModeLabelBadge } from "./ModeLabelBadge";

/** The lowest opacity at which the default text colour keeps a contrast of 4.5 in both themes. */
const HIDDEN_OPACITY = 0.6;
const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Edit label" }];

export interface ModeRowHandlers {
    onPress(modeId: string): void;
    onEditLabel(modeId: string): void;
    onUnhide(modeId: string): void;
}

interface ModeRowProps extends ModeRowHandlers {
    onPressIn(modeId: string): void;
    screen: ScreenView;
    mode: DisplayMode;
    maxSide: number;
    isFirst: boolean;
    isLast: boolean;
    /** Drawn without colour, for cached data. */
    isMuted: boolean;
    /** Undefined outside selection mode. */
    isSelected: boolean | undefined;
}

function ModeTitle({ mode, tone }: { mode: DisplayMode; tone: TextTone }): ReactNode {
    const title = (
        <AppText variant="rowTitle" tone={tone}>
            {formatSize(mode)}
        </AppText>
    );
    if (!mode.interlaced) return title;
    return (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
            {title}
            <View className="min-w-[18px] items-center rounded-full bg-raised px-1 py-px">
                <AppText variant="badge">i</AppText>
            </View>
        </View>
    );
}

export function ModeRow({
    screen,
    mode,
    maxSide,
    isFirst,
    isLast,
    isMuted,
    isSelected,
    ...handlers
}: ModeRowProps): ReactNode {
    const isCurrent = mode.id === screen.currentModeId;
    const isHidden = screen.hiddenModeIds.has(mode.id);
    const isSelecting = isSelected !== undefined;
    const customLabel = screen.customLabels.get(mode.id);
    const rate = formatRate(mode, screen.modes);
    const description = joinDetails(
        formatSize(mode),
        rate,
        mode.interlaced && "interlaced",
        mode.isHiDpi && "high-density",
    );

    const details = joinDetails(
        rate,
        formatAspectRatio(mode),
        mode.isHiDpi && formatDensity(mode),
        isHidden && isSelecting && "Hidden",
    );
    const stateText = joinDetails(customLabel ?? getDefaultLabel(mode), isCurrent && "Current", isHidden && "Hidden");
    const isHighlighted = isCurrent && !isMuted;

    return (
        <View
            className={mergeClassNames(
                "mx-4 min-h-[62px] flex-row overflow-hidden border-x border-b border-border bg-card",
                isFirst && "rounded-t-2xl border-t",
                isLast && "rounded-b-2xl",
            )}
        >
            {isHighlighted && <View className="absolute inset-0 bg-primary/10" />}
            <Pressable
                role="button"
                aria-selected={isSelected}
                aria-label={joinDetails(description, stateText)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={() => handlers.onEditLabel(mode.id)}
                onPress={() => handlers.onPress(mode.id)}
                onPressIn={() => handlers.onPressIn(mode.id)}
                className="flex-1 flex-row items-center gap-3 px-4 py-2 active:bg-raised"
                style={{ opacity: isHidden ? HIDDEN_OPACITY : 1 }}
            >
                {isSelecting ? (
                    <View className="w-8 items-center">
                        <Checkmark isChecked={isSelected} />
                    </View>
                ) : (
                    <ModeGlyph mode={mode} maxSide={maxSide} isCurrent={isHighlighted} />
                )}
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    <View className="max-w-full">
                        <ModeTitle mode={mode} tone={isMuted && !isHidden ? "secondary" : "default"} />
                        <AppText variant="caption" tone={isHidden ? "default" : "secondary"}>
                            {details}
                        </AppText>
                    </View>
                    <ModeLabelBadge mode={mode} customLabel={customLabel} isMuted={isHidden || isMuted} />
                </View>
                {isCurrent && <Icon icon={Check} color={isMuted ? "secondary" : "primary-text"} />}
            </Pressable>
            {isHidden && !isSelecting && (
                <Button
                    variant="ghost"
                    shape="compact"
                    label="Unhide"
                    accessibilityLabel={`Unhide ${description}`}
                    onPress={() => handlers.onUnhide(mode.id)}
                    className="-ml-3 mr-1"
                />
            )}
        </View>
    );
}
