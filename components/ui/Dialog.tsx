import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeScope } from "@/context/ThemeContext";

interface DialogProps {
    /** Called on Android back, and on a tap outside unless `isBackdropLocked`. */
    onCancel(): void;
    isBackdropLocked?: boolean;
    children: ReactNode;
}

const FADE_IN = FadeIn.duration(150);

/** On iOS a Modal is a view controller, and the app freezes if it opens or closes during a navigation transition. */
function DialogWindow({ onCancel, children }: Pick<DialogProps, "onCancel" | "children">): ReactNode {
    if (Platform.OS === "ios") {
        return (
            <FullWindowOverlay>
                <Animated.View entering={FADE_IN} onAccessibilityEscape={onCancel} style={{ flex: 1 }}>
                    {children}
                </Animated.View>
            </FullWindowOverlay>
        );
    }
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
            {children}
        </Modal>
    );
}

/** A centred card over a backdrop, shown while it is mounted. */
export function Dialog({ onCancel, isBackdropLocked, children }: DialogProps): ReactNode {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <DialogWindow onCancel={onCancel}>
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
        </DialogWindow>
    );
}
