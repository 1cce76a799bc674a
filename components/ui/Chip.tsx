import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { AppText } from "./AppText";
import { GUTTER } from "./Page";

const chipVariants = cva("min-h-9 min-w-11 items-center justify-center rounded-full border px-3 py-1", {
    variants: {
        state: {
            default: "border-border bg-background",
            selected: "border-primary bg-primary/15",
            selectedMuted: "border-icon bg-raised",
        },
    },
});

interface ChipProps {
    label: string;
    accessibilityLabel?: string;
    onPress(): void;
    isSelected?: boolean;
    /** Drawn without colour, for cached data. */
    isMuted?: boolean;
}

export function Chip({ label, accessibilityLabel, onPress, isSelected = false, isMuted }: ChipProps): ReactNode {
    const selectedState = isMuted ? "selectedMuted" : "selected";
    const activeTone = isSelected ? "primary" : "default";
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel ?? label}
            aria-selected={isSelected}
            onPress={() => onPress()}
            className="max-w-full py-1 active:opacity-60"
        >
            <View className={chipVariants({ state: isSelected ? selectedState : "default" })}>
                <AppText
                    variant="label"
                    tone={isMuted ? "secondary" : activeTone}
                    numberOfLines={1}
                    className="text-[13px]"
                >
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}

/** One line of chips that scrolls sideways to the screen's edges. Its parent must have no horizontal padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 6, alignItems: "center" }}
        >
            {children}
        </ScrollView>
    );
}
