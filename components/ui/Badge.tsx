import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

const badgeVariants = cva("max-w-full shrink rounded-full px-2.5 py-[3px]", {
    variants: { tone: { default: "bg-raised", primary: "bg-primary/15", accent: "bg-accent-fill/15" } },
});

export type BadgeTone = "default" | "primary" | "accent";

export function Badge({ text, tone = "default" }: { text: string; tone?: BadgeTone }): ReactNode {
    return (
        <View className={badgeVariants({ tone })}>
            <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {text}
            </AppText>
        </View>
    );
}
