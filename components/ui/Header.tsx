import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useCloseRoute } from "@/hooks/useAppNavigation";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export const HEADER_HEIGHT = 72;
/** Header text stops growing here, so that it leaves room for the content at large text sizes. */
export const HEADER_MAX_FONT_SCALE = 1.3;

const NARROW_WINDOW_WIDTH = 360;

/** `footer` holds controls that stay with the header, above its border. */
export function Header({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
    return (
        <View className="border-b border-border bg-background">
            <View className="flex-row items-center py-2 pl-4 pr-2" style={{ minHeight: HEADER_HEIGHT }}>
                {children}
            </View>
            {footer}
        </View>
    );
}

/** Aligns an icon button's glyph, not its touch target, with the gutter. */
export function HeaderLeading({ children }: { children: ReactNode }): ReactNode {
    return <View className="-ml-3">{children}</View>;
}

export function HeaderBack(): ReactNode {
    return (
        <HeaderLeading>
            <IconButton icon={ChevronLeft} size={24} accessibilityLabel="Back" onPress={useCloseRoute()} />
        </HeaderLeading>
    );
}

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: ReactNode }): ReactNode {
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    return (
        <View className="flex-1 pr-2">
            <AppText
                variant={isNarrow ? "heading" : "title"}
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
                {title}
            </AppText>
            {typeof subtitle === "string" ? (
                <AppText tone="secondary" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
                    {subtitle}
                </AppText>
            ) : (
                subtitle
            )}
        </View>
    );
}
