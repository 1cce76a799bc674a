import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { toast, Toaster } from "sonner-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

const TOAST_DURATION_MS = 6000;

const ICONS = {
    success: { icon: CircleCheck, color: "success" },
    error: { icon: CircleAlert, color: "error" },
    info: { icon: Info, color: "primary-text" },
} as const;

interface ToastProps {
    tone: keyof typeof ICONS;
    message: string;
    action?: { label: string; onPress(): void };
}

function Toast({ tone, message, action }: ToastProps): ReactNode {
    return (
        <View className="mx-4 min-h-14 flex-row items-center gap-3 rounded-2xl border border-icon/40 bg-raised py-1 pl-4 pr-2">
            <Icon {...ICONS[tone]} />
            <AppText variant="label" className="flex-1 py-2">
                {message}
            </AppText>
            {action && (
                <Button
                    variant="ghost"
                    shape="compact"
                    label={action.label}
                    onPress={() => {
                        toast.dismiss();
                        action.onPress();
                    }}
                />
            )}
        </View>
    );
}

/** The library's own iOS overlay is modal to VoiceOver, which would hide the whole app behind each toast. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactNode {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

export function ToastHost(): ReactNode {
    return (
        <Toaster
            position="bottom-center"
            visibleToasts={1}
            swipeToDismissDirection="left"
            ToasterOverlayWrapper={Platform.OS === "ios" ? NonModalOverlay : undefined}
        />
    );
}

/** Replaces the visible toast, so that an outdated message or Undo never reappears. */
export function showToast(props: ToastProps): void {
    toast.dismiss();
    toast.custom(<Toast {...props} />, { duration: TOAST_DURATION_MS });
    AccessibilityInfo.announceForAccessibility(props.message);
}

export function dismissToast(): void {
    toast.dismiss();
}
