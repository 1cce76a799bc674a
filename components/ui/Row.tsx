import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { AppText, type TextTone } from "./AppText";
import { Icon } from "./Icon";

interface RowProps extends Omit<PressableProps, "children" | "className"> {
    title: string;
    titleTone?: TextTone;
    titleBadge?: ReactNode;
    subtitle?: ReactNode;
    leading?: ReactNode;
    trailing?: ReactNode;
}

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-3";

/** A list row. With `onPress` it is a button; otherwise its controls go in `trailing`. */
export function Row({
    title,
    titleTone,
    titleBadge,
    subtitle,
    leading,
    trailing,
    ...pressableProps
}: RowProps): ReactNode {
    const content = (
        <>
            {leading}
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center gap-x-2">
                    <AppText
                        variant="rowTitle"
                        tone={pressableProps.disabled ? "secondary" : titleTone}
                        numberOfLines={2}
                        className="max-w-full"
                    >
                        {title}
                    </AppText>
                    {titleBadge}
                </View>
                {typeof subtitle === "string" ? <AppText tone="secondary">{subtitle}</AppText> : subtitle}
            </View>
            {trailing}
        </>
    );
    if (!pressableProps.onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
    return (
        <Pressable role="button" className={`${ROW_CLASS_NAME} active:bg-raised`} {...pressableProps}>
            {content}
        </Pressable>
    );
}

export function RowChevron(): ReactNode {
    return <Icon icon={ChevronRight} color="icon" size={18} />;
}
