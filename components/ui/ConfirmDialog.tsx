import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";

interface ConfirmDialogProps {
    icon: LucideIcon;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    variant?: "danger" | "primary";
    onConfirm(): void;
    /** Called for either answer, before `onConfirm`. */
    onClose(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
    const { icon, title, message, confirmLabel, cancelLabel = "Cancel", variant = "danger", onClose } = props;
    const isDanger = variant === "danger";

    function handleConfirm(): void {
        onClose();
        props.onConfirm();
    }

    return (
        <Dialog onCancel={onClose}>
            <View className="items-center gap-2">
                <View className={`mb-2 rounded-full p-4 ${isDanger ? "bg-error/15" : "bg-primary/15"}`}>
                    <Icon icon={icon} color={isDanger ? "error" : "primary-text"} size={28} />
                </View>
                <AppText variant="heading" role="heading" className="max-w-full text-center">
                    {title}
                </AppText>
                <AppText tone="secondary" className="text-center">
                    {message}
                </AppText>
            </View>
            <View className="gap-3">
                <Button variant={variant} label={confirmLabel} onPress={handleConfirm} />
                <Button variant="secondary" label={cancelLabel} onPress={onClose} />
            </View>
        </Dialog>
    );
}
