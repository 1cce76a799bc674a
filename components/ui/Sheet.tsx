import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHEET_DURATION_MS } from "@/constants/timing";
import { useCloseRoute } from "@/hooks/useAppNavigation";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { dismissToast } from "./Toast";

export const SHEET_PADDING = 20;
const TOP_MARGIN = 12;
const ANIMATION = { duration: SHEET_DURATION_MS, easing: Easing.out(Easing.cubic) };

export const SheetTextInput = cssInterop(BottomSheetTextInput, { className: "style" });

// The library's own background and handle are "adjustable" controls to a screen reader, though they adjust nothing.
function SheetBackground(): ReactNode {
    return <View className="absolute inset-0 rounded-t-3xl bg-card" />;
}

function SheetHandle(): ReactNode {
    return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-icon" />;
}

interface SheetProps {
    /** Disables the swipe that closes the sheet, for as long as closing needs a confirmation. */
    isSwipeLocked?: boolean;
    children: ReactNode;
}

/** The content of a transparent route: a bottom sheet as tall as its children. Closing it leaves the route. */
export function Sheet({ isSwipeLocked = false, children }: SheetProps): ReactNode {
    const { top, bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const closeRoute = useCloseRoute();
    // A toast would cover the sheet's buttons.
    useEffect(dismissToast, []);
    return (
        <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={closeRoute}>
            <Backdrop />
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose={!isSwipeLocked}
                onClose={closeRoute}
                animationConfigs={ANIMATION}
                topInset={top}
                maxDynamicContentSize={height - top - TOP_MARGIN}
                keyboardBlurBehavior="restore"
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View className="gap-4" style={{ paddingHorizontal: SHEET_PADDING, paddingBottom: bottom + 16 }}>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}

interface SheetHeadingProps {
    overline: string;
    title: string;
    titleBadge?: ReactNode;
    trailing?: ReactNode;
}

export function SheetHeading({ overline, title, titleBadge, trailing }: SheetHeadingProps): ReactNode {
    return (
        <View className="flex-row items-center gap-2">
            <View className="flex-1">
                <AppText variant="overline" tone="secondary" numberOfLines={1}>
                    {overline}
                </AppText>
                <View className="flex-row flex-wrap items-center gap-x-3">
                    <AppText
                        variant="title"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.5}
                        className="max-w-full"
                    >
                        {title}
                    </AppText>
                    {titleBadge}
                </View>
            </View>
            {trailing}
        </View>
    );
}
