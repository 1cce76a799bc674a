import {
    ImpactFeedbackStyle,
    impactAsync,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from "expo-haptics";

const HAPTICS = {
    success: () => notificationAsync(NotificationFeedbackType.Success),
    failure: () => notificationAsync(NotificationFeedbackType.Error),
    longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
    selection: selectionAsync,
};

export function playHaptic(name: keyof typeof HAPTICS): void {
    // Rejects on a device without a vibrator.
    HAPTICS[name]().catch(() => undefined);
}
