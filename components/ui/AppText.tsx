import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

const textVariants = cva("", {
    variants: {
        variant: {
            title: "font-inter-bold text-2xl tracking-tight",
            heading: "font-inter-bold text-xl",
            rowTitle: "font-inter-semibold text-base",
            body: "font-inter-regular text-sm",
            label: "font-inter-medium text-sm",
            caption: "font-inter-regular text-xs",
            badge: "font-inter-semibold text-xs",
            overline: "font-inter-bold text-xs uppercase tracking-wider",
        },
        tone: {
            default: "text-text",
            secondary: "text-secondary",
            primary: "text-primary-text",
            accent: "text-accent",
            error: "text-error",
            onFill: "text-on-fill",
        },
    },
    defaultVariants: { variant: "body", tone: "default" },
});

export type TextTone = NonNullable<VariantProps<typeof textVariants>["tone"]>;

export const TABULAR_FIGURES: TextProps["style"] = { fontVariant: ["tabular-nums"] };

export function AppText({
    variant,
    tone,
    className,
    ...props
}: TextProps & VariantProps<typeof textVariants>): ReactNode {
    return (
        <Text
            maxFontSizeMultiplier={2}
            className={mergeClassNames(textVariants({ variant, tone }), className)}
            {...props}
        />
    );
}
