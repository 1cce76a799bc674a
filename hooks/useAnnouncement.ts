import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppNavigation } from "./useAppNavigation";

/** Has the screen reader speak `text` when it appears or changes, unless another route covers this one. */
export function useAnnouncement(text: string | null | undefined): void {
    const navigation = useAppNavigation();
    useEffect(() => {
        if (text && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(text);
    }, [text, navigation]);
}
