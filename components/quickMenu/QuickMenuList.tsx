import { useRef, type ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { GestureDetector, useHoverGesture, usePanGesture, useSimultaneousGestures } from "react-native-gesture-handler";

import type { QuickMenuItem } from "@/domain/quickMenu";
import { playHaptic } from "@/lib/haptics";
import type { Size } from "@/types/geometry";

import { HOLD_DURATION_MS, MENU_MAX_FONT_SCALE, QuickMenuRow } from "./QuickMenuRow";

const BASE_ROW_HEIGHT = 44;

interface QuickMenuListProps {
    items: QuickMenuItem[];
    maxSize: Size;
    highlightedKey: string | undefined;
    onHighlight(item: QuickMenuItem | undefined): void;
    onSelect(item: QuickMenuItem): void;
}

/** The menu's rows. All have one height, so the row under a pointer or a sliding finger follows from its position. */
export function QuickMenuList({
    items,
    maxSize,
    highlightedKey,
    onHighlight,
    onSelect,
}: QuickMenuListProps): ReactNode {
    const { fontScale } = useWindowDimensions();
    const rowHeight = Math.round(BASE_ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MENU_MAX_FONT_SCALE));
    const height = Math.min(items.length * rowHeight, maxSize.height);
    const scrollOffset = useRef(0);

    function findItem({ x, y }: { x: number; y: number }): QuickMenuItem | undefined {
        const isInside = x >= 0 && x <= maxSize.width && y >= 0 && y <= height;
        return isInside ? items[Math.floor((y + scrollOffset.current) / rowHeight)] : undefined;
    }

    function handleSlide(position: { x: number; y: number }): void {
        const item = findItem(position);
        if (item && item.key !== highlightedKey && item.type !== "heading") playHaptic("selection");
        onHighlight(item);
    }

    const handleHover = (position: { x: number; y: number }): void => onHighlight(findItem(position));
    const handleHoverEnd = (): void => onHighlight(undefined);

    function handleRelease(event: { x: number; y: number; canceled: boolean }): void {
        const item = event.canceled ? undefined : findItem(event);
        if (item && item.type !== "heading") onSelect(item);
        else onHighlight(undefined);
    }

    const hover = useHoverGesture({
        testID: "quick-menu-hover",
        runOnJS: true,
        onBegin: handleHover,
        onUpdate: handleHover,
        onFinalize: handleHoverEnd,
    });
    const slide = usePanGesture({
        testID: "quick-menu-slide",
        runOnJS: true,
        activateAfterLongPress: HOLD_DURATION_MS,
        onActivate: handleSlide,
        onUpdate: handleSlide,
        onDeactivate: handleRelease,
    });

    return (
        <GestureDetector gesture={useSimultaneousGestures(hover, slide)}>
            <View collapsable={false} style={{ height }}>
                <FlatList
                    role="menu"
                    data={items}
                    renderItem={({ item }) => (
                        <QuickMenuRow
                            item={item}
                            height={rowHeight}
                            isHighlighted={item.key === highlightedKey}
                            onSelect={onSelect}
                        />
                    )}
                    getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
                    initialNumToRender={Math.ceil(maxSize.height / rowHeight)}
                    windowSize={3}
                    scrollEventThrottle={16}
                    onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
                />
            </View>
        </GestureDetector>
    );
}
