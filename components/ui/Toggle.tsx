import type { ReactNode } from "react";
import { Pressable, Switch } from "react-native";

import { useTheme } from "@/context/ThemeContext";

interface ToggleProps {
    accessibilityLabel: string;
    value: boolean;
    onChange(value: boolean): void;
    isDisabled?: boolean;
}

/** A switch. Its whole parent view is the touch target, because a native switch is lower than 44 points. */
export function Toggle({ accessibilityLabel, value, onChange, isDisabled }: ToggleProps): ReactNode {
    const { colors } = useTheme();
    return (
        <>
            <Pressable
                aria-hidden
                accessible={false}
                disabled={isDisabled}
                onPress={() => onChange(!value)}
                className="absolute inset-0"
            />
            <Switch
                // Switch passes its props straight to a native view, which does not read the aria-* aliases.
                accessibilityLabel={accessibilityLabel}
                value={value}
                onValueChange={onChange}
                disabled={isDisabled}
                // On iOS the default is flex-start, which would pin it to the top of a row.
                style={{ alignSelf: "center" }}
                thumbColor={colors["on-fill"]}
                trackColor={{ false: colors.icon, true: colors["primary-fill"] }}
            />
        </>
    );
}
