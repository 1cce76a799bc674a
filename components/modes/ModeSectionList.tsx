import type { DisplayMode } from "@rezmote/protocol";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { GestureDetector, useLongPressGesture } from "react-native-gesture-handler";

import { SectionHeading } from "@/components/ui/Card";
import { useContentPadding } from "@/components/ui/Page";
import { buildModeSections } from "@/domain/modeSections";
import type { ScreenView } from "@/domain/screenView";
import { useConnection } from "@/hooks/useComputer";
import { playHaptic } from "@/lib/haptics";

import { ModeRow, type ModeRowHandlers } from "./ModeRow";

/** About one screenful, so that the first render needs one measuring pass instead of several. */
const INITIAL_RENDER = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 250;

type ListItem =
    { type: "heading"; title: string } | { type: "mode"; mode: DisplayMode; isFirst: boolean; isLast: boolean };

function buildListItems(screen: ScreenView, modes: readonly DisplayMode[]): ListItem[] {
    return buildModeSections(modes, screen.hasHiDpi).flatMap((section): ListItem[] => [
        { type: "heading", title: section.title },
        ...section.modes.map((mode, index): ListItem => ({
            type: "mode",
            mode,
            isFirst: index === 0,
            isLast: index === section.modes.length - 1,
        })),
    ]);
}

interface ModeSectionListProps extends ModeRowHandlers {
    screen: ScreenView;
    modes: readonly DisplayMode[];
    /** Null outside selection mode. */
    selectedModeIds: ReadonlySet<string> | null;
    /** The list scrolls to its start whenever this value changes. */
    scrollResetKey: unknown;
    header: ReactElement;
    footer: ReactElement;
}

export function ModeSectionList({
    screen,
    modes,
    selectedModeIds,
    scrollResetKey,
    header,
    footer,
    ...handlers
}: ModeSectionListProps): ReactNode {
    const { paddingBottom } = useContentPadding();
    const isOffline = useConnection(screen.computerId).failure !== null;
    const list = useRef<FlashListRef<ListItem>>(null);
    useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollResetKey]);
    const maxSide = screen.modes.reduce((side, mode) => Math.max(side, mode.width, mode.height), 1);

    // One gesture serves all rows, which makes a row much cheaper to mount.
    const pressedModeId = useRef<string | null>(null);

    function setPressedModeId(modeId: string | null): void {
        pressedModeId.current = modeId;
    }

    function handleLongPress(): void {
        if (pressedModeId.current === null) return;
        playHaptic("longPress");
        handlers.onEditLabel(pressedModeId.current);
    }

    const handleRelease = (): void => setPressedModeId(null);
    const longPress = useLongPressGesture({
        testID: "mode-long-press",
        runOnJS: true,
        onActivate: handleLongPress,
        onFinalize: handleRelease,
    });

    function renderItem({ item }: { item: ListItem }): ReactElement {
        if (item.type === "heading") {
            return (
                <View className="px-4 pt-5">
                    <SectionHeading title={item.title} />
                </View>
            );
        }
        return (
            <ModeRow
                screen={screen}
                mode={item.mode}
                maxSide={maxSide}
                isFirst={item.isFirst}
                isLast={item.isLast}
                isMuted={isOffline}
                isSelected={selectedModeIds?.has(item.mode.id)}
                onPressIn={setPressedModeId}
                {...handlers}
            />
        );
    }

    return (
        <GestureDetector gesture={longPress}>
            <View collapsable={false} className="flex-1">
                <FlashList
                    ref={list}
                    testID="mode-list"
                    data={buildListItems(screen, modes)}
                    renderItem={renderItem}
                    drawDistance={DRAW_DISTANCE}
                    overrideProps={INITIAL_RENDER}
                    getItemType={(item) => item.type}
                    keyExtractor={(item) =>
                        item.type === "heading" ? `heading:${item.title}` : `mode:${item.mode.id}`
                    }
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    onScrollBeginDrag={Keyboard.dismiss}
                    contentContainerStyle={{ paddingBottom }}
                    ListHeaderComponent={header}
                    ListFooterComponent={footer}
                />
            </View>
        </GestureDetector>
    );
}
