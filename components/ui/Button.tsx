import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ColorToken } from "@/context/ThemeContext";
import { mergeClassNames } from "@/lib/classNames";

import { AppText, type TextTone } from "./AppText";
import { Icon, Spinner } from "./Icon";

const buttonVariants = cva("flex-row items-center justify-center gap-2 active:opacity-70", {
    variants: {
        variant: {
            primary: "bg-primary-fill",
            secondary: "bg-raised",
            danger: "bg-error-fill",
            ghost: "bg-transparent",
            disabled: "bg-raised",
        },
        shape: {
            block: "min-h-[52px] rounded-xl px-4 py-2",
            pill: "min-h-12 rounded-full px-7 py-2",
            compact: "min-h-11 rounded-xl px-3 py-1",
        },
    },
});

type Variant = "primary" | "secondary" | "danger" | "ghost";

const CONTENT_COLORS: Record<Variant | "disabled", { tone: TextTone; color: ColorToken }> = {
    primary: { tone: "onFill", color: "on-fill" },
    secondary: { tone: "default", color: "text" },
    danger: { tone: "onFill", color: "on-fill" },
    ghost: { tone: "primary", color: "primary-text" },
    disabled: { tone: "secondary", color: "secondary" },
};

interface ButtonProps {
    label: string;
    /** Replaces `label` for screen readers where it needs context. */
    accessibilityLabel?: string;
    onPress(): void;
    variant?: Variant;
    shape?: "block" | "pill" | "compact";
    icon?: LucideIcon;
    isDisabled?: boolean;
    isLoading?: boolean;
    className?: string;
}

export function Button(props: ButtonProps): ReactNode {
    const { label, variant = "primary", shape = "block", icon, isDisabled = false, isLoading = false } = props;
    const appearance = isDisabled && !isLoading ? "disabled" : variant;
    const { tone, color } = CONTENT_COLORS[appearance];
    const background = variant === "ghost" ? variant : appearance;
    return (
        <Pressable
            role="button"
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => props.onPress()}
            className={mergeClassNames(buttonVariants({ variant: background, shape }), props.className)}
        >
            {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} size={18} />}
            <AppText
                variant="rowTitle"
                tone={tone}
                className={mergeClassNames("shrink text-center", shape === "compact" && "text-sm")}
            >
                {label}
            </AppText>
        </Pressable>
    );
}

/** Buttons side by side, or stacked when large text needs the width. Give each a `grow` class. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
    return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
