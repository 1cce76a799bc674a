import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { useCloseRoute } from "@/hooks/useAppNavigation";

/** Dims what lies under a transparent route, and closes the route on a tap. */
export function Backdrop(): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label="Close"
            onPress={useCloseRoute()}
            className="absolute inset-0 bg-black/70"
        />
    );
}
