import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

const bannerVariants = cva("gap-3 rounded-2xl border px-4 py-3", {
    variants: { tone: { accent: "border-accent-fill/40 bg-accent-fill/10", error: "border-error/40 bg-error/10" } },
});

interface BannerProps {
    tone: "accent" | "error";
    icon: LucideIcon;
    title: string;
    message?: string | null;
    action?: { label: string; onPress(): void } | null;
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
    useAnnouncement(title);
    return (
        <View className={bannerVariants({ tone })}>
            <View className="flex-row gap-3">
                <View className="pt-px">
                    <Icon icon={icon} color={tone} size={18} />
                </View>
                <View className="flex-1 gap-0.5">
                    <AppText variant="label" tone={tone} className="font-inter-semibold">
                        {title}
                    </AppText>
                    {message ? <AppText tone="secondary">{message}</AppText> : null}
                </View>
            </View>
            {action && (
                <Button variant="secondary" shape="compact" className="border border-border bg-card" {...action} />
            )}
        </View>
    );
}
