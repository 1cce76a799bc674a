import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

interface IntroductionProps {
    icon: LucideIcon | undefined;
    title: string;
    message: string;
}

/** An icon in a ring above a title and one sentence. */
export function Introduction({ icon, title, message }: IntroductionProps): ReactNode {
    return (
        <View className="items-center">
            {icon && (
                <View className="mb-5 h-20 w-20 items-center justify-center rounded-full border border-border bg-card">
                    <Icon icon={icon} color="primary-text" size={32} />
                </View>
            )}
            <AppText variant="heading" role="heading" className="mb-2 text-center">
                {title}
            </AppText>
            <AppText tone="secondary" className="max-w-80 text-center">
                {message}
            </AppText>
        </View>
    );
}

interface EmptyStateProps extends IntroductionProps {
    action?: { label: string; onPress(): void };
}

export function EmptyState({ action, ...introduction }: EmptyStateProps): ReactNode {
    return (
        <View className="grow items-center justify-center gap-7 px-4 py-8">
            <Introduction {...introduction} />
            {action && <Button shape="pill" {...action} />}
        </View>
    );
}
