import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const GUTTER = 16;

/** The container of a full screen. It owns the top and side safe areas and keeps its content above the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactNode {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}

/** Pads scrolling content by the gutter and keeps its end clear of the home bar. */
export function useContentPadding(): { padding: number; paddingBottom: number } {
    return { padding: GUTTER, paddingBottom: useSafeAreaInsets().bottom + 2 * GUTTER };
}

export function PageContent(props: Pick<ScrollViewProps, "children" | "refreshControl">): ReactNode {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[useContentPadding(), { flexGrow: 1, gap: 12 }]}
            {...props}
        />
    );
}
