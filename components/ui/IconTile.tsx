import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

const tileVariants = cva("h-11 w-11 items-center justify-center rounded-xl", {
    variants: { tone: { primary: "bg-primary/15", neutral: "bg-raised" } },
    defaultVariants: { tone: "primary" },
});

/** The tinted square that leads a row, holding an icon or a number. */
export function IconTile({ tone, children }: VariantProps<typeof tileVariants> & { children: ReactNode }): ReactNode {
    return <View className={tileVariants({ tone })}>{children}</View>;
}
