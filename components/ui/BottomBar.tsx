import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "./Page";

/** Controls below a page's scrolling content, clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <View className="border-t border-border bg-card" style={{ padding: GUTTER, paddingBottom: bottom + GUTTER }}>
            {children}
        </View>
    );
}
