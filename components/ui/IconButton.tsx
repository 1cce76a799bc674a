import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import type { ColorToken } from "@/context/ThemeContext";

import { Icon } from "./Icon";

interface IconButtonProps {
    icon: LucideIcon;
    accessibilityLabel: string;
    onPress(): void;
    color?: ColorToken;
    size?: number;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    accessibilityLabel,
    onPress,
    color,
    size = 22,
    isDisabled,
}: IconButtonProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            className="h-11 w-11 items-center justify-center rounded-full active:bg-raised"
        >
            <Icon icon={icon} color={isDisabled ? "icon" : color} size={size} />
        </Pressable>
    );
}
