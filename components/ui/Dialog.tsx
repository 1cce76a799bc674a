import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeScope } from "@/context/ThemeContext";

interface DialogProps {
    /** Called on Android back, and on a tap outside unless `isBackdropLocked`. */
    onCancel(): void;
    isBackdropLocked?: boolean;
    children: ReactNode;
}

/** A centred card over a backdrop, shown while it is mounted. */
export function Dialog({ onCancel, isBackdropLocked, children }: DialogProps): ReactNode {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
            <ThemeScope>
                <View className="absolute inset-0 bg-black/70" />
                <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerClassName="grow items-center justify-center px-5"
                        contentContainerStyle={{ paddingTop: top + 12, paddingBottom: bottom + 12 }}
                    >
                        <Pressable
                            aria-hidden
                            accessible={false}
                            disabled={isBackdropLocked}
                            onPress={onCancel}
                            className="absolute inset-0"
                        />
                        <View className="w-full max-w-[340px] gap-5 rounded-3xl border border-border bg-card p-6">
                            {children}
                        </View>
                    </ScrollView>
                </KeyboardAvoidingView>
            </ThemeScope>
        </Modal>
    );
}
