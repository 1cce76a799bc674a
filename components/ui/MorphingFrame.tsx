import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MORPH_DURATION_MS } from "@/constants/timing";
import type { Frame } from "@/types/geometry";

const TIMING = { duration: MORPH_DURATION_MS, easing: Easing.inOut(Easing.cubic) };

interface MorphingFrameProps {
    frame: Frame;
    style?: ViewStyle;
    testID?: string;
    children?: ReactNode;
}

/** An absolutely positioned view that moves to each new `frame` on the UI thread, or at once with reduced motion. */
export function MorphingFrame({ frame: { x, y, width, height }, style, ...props }: MorphingFrameProps): ReactNode {
    const animatedStyle = useAnimatedStyle(() => ({
        left: withTiming(x, TIMING),
        top: withTiming(y, TIMING),
        width: withTiming(width, TIMING),
        height: withTiming(height, TIMING),
    }));
    return <Animated.View style={[{ position: "absolute", overflow: "hidden" }, style, animatedStyle]} {...props} />;
}
