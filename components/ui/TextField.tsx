import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ComponentType, ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { mergeClassNames } from "@/lib/classNames";
import { normalizeWhitespace, splitCharacters } from "@/lib/text";

import { AppText, TABULAR_FIGURES } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View className="flex-row gap-1.5">
            <View className="pt-0.5">
                <Icon icon={CircleAlert} color="error" size={16} />
            </View>
            <AppText variant="label" tone="error" className="shrink">
                {message}
            </AppText>
        </View>
    );
}

/** The theme's colours for a TextInput, which takes them as props. */
export function useInputTheme(): TextInputProps {
    const { colors, scheme } = useTheme();
    return {
        placeholderTextColor: colors.secondary,
        selectionColor: colors.primary,
        keyboardAppearance: scheme,
        maxFontSizeMultiplier: 2,
    };
}

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    /** Shows a character counter. Longer text is kept and gets the form's error; it is never cut. */
    maxCharacterCount?: number;
    /** A bottom sheet needs its own input in order to follow the keyboard. */
    inputComponent?: ComponentType<TextInputProps>;
}

export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    maxCharacterCount,
    inputComponent: Input = TextInput,
    ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const characterCount = splitCharacters(normalizeWhitespace(field.value)).length;
    return (
        <View className="gap-2">
            <View className="flex-row items-center justify-between gap-2">
                <AppText variant="label" tone="secondary" className="shrink">
                    {label}
                </AppText>
                {maxCharacterCount !== undefined && (
                    <AppText
                        variant="caption"
                        tone={characterCount > maxCharacterCount ? "error" : "secondary"}
                        style={TABULAR_FIGURES}
                    >
                        {characterCount}/{maxCharacterCount}
                    </AppText>
                )}
            </View>
            <Input
                aria-label={label}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                className={mergeClassNames(
                    "min-h-[52px] rounded-xl border bg-background px-4 py-2 font-inter-regular text-[16px] text-text",
                    fieldState.error ? "border-error focus:border-error" : "border-icon/60 focus:border-primary",
                )}
                {...useInputTheme()}
                {...inputProps}
            />
            <FieldError message={fieldState.error?.message} />
        </View>
    );
}
