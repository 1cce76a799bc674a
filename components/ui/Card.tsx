import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { AppText } from "./AppText";

export function Card({ className, children }: { className?: string; children: ReactNode }): ReactNode {
    return (
        <View className={mergeClassNames("overflow-hidden rounded-2xl border border-border bg-card", className)}>
            {children}
        </View>
    );
}

/** A card whose children are separated by lines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
    return (
        <Card>
            {Children.toArray(children).map((row, index) => (
                <View key={index} className={index > 0 ? "border-t border-border" : ""}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

export function SectionHeading({ title }: { title: string }): ReactNode {
    return (
        <AppText variant="overline" tone="secondary" role="heading" className="pb-2.5">
            {title}
        </AppText>
    );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
    return (
        <View className="pt-2">
            <SectionHeading title={title} />
            <View className="gap-3">{children}</View>
        </View>
    );
}
