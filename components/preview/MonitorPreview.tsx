import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Wallpaper } from "@/components/screens/Wallpaper";
import { MorphingFrame } from "@/components/ui/MorphingFrame";
import { useTheme } from "@/context/ThemeContext";
import { getPreviewWidth, layoutPreview, SAMPLE_WINDOW_NAMES } from "@/domain/previewGeometry";
import type { Size } from "@/types/geometry";

import { WindowArtwork } from "./WindowArtwork";

const BEZEL_WIDTH = 5;
const STAND_HEIGHT = 16;

const WINDOW_STYLE: ViewStyle = { borderRadius: 4, boxShadow: "0 2px 8px rgba(0, 0, 0, 0.45)" };

function getScreenBounds({ width, height }: Size): Size {
    return { width: width - 2 * BEZEL_WIDTH, height: height - 2 * BEZEL_WIDTH - STAND_HEIGHT };
}

/** Shortens `maxSize` to the height that the tallest of `modes` needs. */
export function fitMonitorSize(modes: readonly Size[], maxSize: Size): Size {
    const bounds = getScreenBounds(maxSize);
    const previewWidth = getPreviewWidth(modes, bounds);
    const screenHeight = Math.max(...modes.map((mode) => layoutPreview(mode, previewWidth).screen.height));
    return { width: maxSize.width, height: maxSize.height - bounds.height + screenHeight };
}

interface MonitorPreviewProps {
    /** The mode that is drawn. The preview morphs when it changes. */
    mode: Size;
    /** The modes that this preview switches between. All of them are drawn at one width. */
    comparedModes: readonly Size[];
    /** Includes the bezel and the stand. */
    size: Size;
    accessibilityLabel: string;
}

export function MonitorPreview({ mode, comparedModes, size, accessibilityLabel }: MonitorPreviewProps): ReactNode {
    const { colors } = useTheme();
    const bounds = getScreenBounds(size);
    const { screen, windows } = layoutPreview(mode, getPreviewWidth(comparedModes, bounds));
    const screenFrame = {
        ...screen,
        x: (size.width - screen.width) / 2,
        y: BEZEL_WIDTH + bounds.height - screen.height,
    };
    const bezelFrame = {
        x: screenFrame.x - BEZEL_WIDTH,
        y: screenFrame.y - BEZEL_WIDTH,
        width: screen.width + 2 * BEZEL_WIDTH,
        height: screen.height + 2 * BEZEL_WIDTH,
    };

    return (
        <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            className="items-center justify-end self-center"
            style={size}
        >
            <View className="w-10 bg-icon/40" style={{ height: STAND_HEIGHT - 5 }} />
            <View className="h-[5px] w-24 rounded-full bg-icon/60" />
            <MorphingFrame
                frame={bezelFrame}
                style={{ borderRadius: 10, borderWidth: 1, borderColor: colors.icon, backgroundColor: "#09090b" }}
            />
            <MorphingFrame frame={screenFrame} testID="preview-screen" style={{ borderRadius: 5 }}>
                <Wallpaper variant="vivid" />
                {SAMPLE_WINDOW_NAMES.map((name) => (
                    <MorphingFrame
                        key={name}
                        frame={windows[name]}
                        testID={`preview-window-${name}`}
                        style={WINDOW_STYLE}
                    >
                        <WindowArtwork name={name} />
                    </MorphingFrame>
                ))}
            </MorphingFrame>
        </View>
    );
}
