import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/context/ThemeContext";

interface ToggleProps {
    accessibilityLabel: string;
    value: boolean;
    onChange(value: boolean): void;
    isDisabled?: boolean;
}

export function Toggle({ accessibilityLabel, value, onChange, isDisabled }: ToggleProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Switch
            aria-label={accessibilityLabel}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            hitSlop={8}
            thumbColor={colors["on-fill"]}
            trackColor={{ false: colors.icon, true: colors["primary-fill"] }}
        />
    );
}
