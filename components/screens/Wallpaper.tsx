import { useId, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** Artwork colours. A wallpaper looks the same in both themes, and white text is legible on its centre. */
const GRADIENTS = {
    vivid: ["#1e3a8a", "#2563eb", "#38bdf8"],
    dim: ["#1b2238", "#222c4a", "#2a3a63"],
    grey: ["#2e2e33", "#4b4b52", "#6b6b74"],
    dimGrey: ["#1f1f23", "#27272b", "#303036"],
};

export type WallpaperVariant = keyof typeof GRADIENTS;

/** Fills its parent with a diagonal gradient. */
export function Wallpaper({ variant }: { variant: WallpaperVariant }): ReactNode {
    const gradientId = `wallpaper${useId().replace(/\W/g, "")}`;
    return (
        <Svg
            style={StyleSheet.absoluteFill}
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                    {GRADIENTS[variant].map((color, index) => (
                        <Stop key={color} offset={[0, 0.6, 1][index]} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
    );
}
