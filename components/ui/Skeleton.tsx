import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

const PULSE_DURATION_MS = 900;

/** Pulses its placeholder blocks, and stands for all of them to a screen reader. */
export function Skeleton({
    accessibilityLabel,
    children,
}: {
    accessibilityLabel: string;
    children: ReactNode;
}): ReactNode {
    const opacity = useSharedValue(1);
    useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
    const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <Animated.View accessible role="progressbar" aria-label={accessibilityLabel} style={style}>
            <View className="gap-3">{children}</View>
        </Animated.View>
    );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
    return <View className={`bg-raised ${className}`} />;
}
