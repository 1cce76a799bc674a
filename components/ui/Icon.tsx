import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme, type ColorToken } from "@/context/ThemeContext";

interface IconProps {
    icon: LucideIcon;
    color?: ColorToken;
    size?: number;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, color = "text", size = 20 }: IconProps): ReactNode {
    return <Glyph color={useTheme().colors[color]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}

export function Spinner({ color = "secondary" }: { color?: ColorToken }): ReactNode {
    return <ActivityIndicator role="progressbar" accessibilityLabel="Waiting" color={useTheme().colors[color]} />;
}
