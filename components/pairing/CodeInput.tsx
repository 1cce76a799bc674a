import { PAIRING_CODE_LENGTH } from "@rezmote/protocol";
import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { AppText, TABULAR_FIGURES } from "@/components/ui/AppText";
import { useTheme } from "@/context/ThemeContext";

const boxVariants = cva("h-[60px] max-w-14 flex-1 items-center justify-center rounded-xl border bg-card", {
    variants: {
        state: {
            default: "border-icon/60",
            active: "border-primary",
            error: "border-error",
            disabled: "border-border",
        },
    },
});

interface CodeInputProps {
    digits: string;
    onChangeText(text: string): void;
    onSubmit(): void;
    hasError: boolean;
    isDisabled: boolean;
}

/** Six boxes under one transparent input, so that paste, deletion and screen readers work as in any text field. */
export function CodeInput({ digits, onChangeText, onSubmit, hasError, isDisabled }: CodeInputProps): ReactNode {
    function getBoxState(index: number): "default" | "active" | "error" | "disabled" {
        if (isDisabled) return "disabled";
        if (hasError) return "error";
        return index === digits.length ? "active" : "default";
    }

    return (
        <View>
            <View className="flex-row justify-center gap-2" aria-hidden>
                {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
                    <View key={index} className={boxVariants({ state: getBoxState(index) })}>
                        <AppText
                            variant="title"
                            tone={isDisabled ? "secondary" : "default"}
                            maxFontSizeMultiplier={1.4}
                            style={TABULAR_FIGURES}
                        >
                            {digits[index]}
                        </AppText>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label="Pairing code"
                value={digits}
                onChangeText={onChangeText}
                onSubmitEditing={onSubmit}
                editable={!isDisabled}
                autoFocus
                caretHidden
                autoComplete="off"
                keyboardType="number-pad"
                keyboardAppearance={useTheme().scheme}
                selectionColor="transparent"
                // The text is tiny, so that a tap on any box puts the hidden caret after the last digit.
                // iOS sends no touches to a view whose opacity is below 0.01, and Android draws "transparent" text black.
                className="absolute inset-0 text-[1px] text-background opacity-[0.02]"
            />
        </View>
    );
}
