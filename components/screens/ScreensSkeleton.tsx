import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

export function ScreensSkeleton(): ReactNode {
    return (
        <Skeleton accessibilityLabel="Loading screens">
            <Card className="h-[154px] flex-row items-center justify-center gap-1">
                <SkeletonBlock className="h-14 w-20 rounded-md" />
                <SkeletonBlock className="h-20 w-32 rounded-md" />
            </Card>
            {[0, 1].map((index) => (
                <Card key={index} className="flex-row items-center gap-3 p-4">
                    <SkeletonBlock className="h-11 w-11 rounded-xl" />
                    <View className="gap-2">
                        <SkeletonBlock className="h-4 w-28 rounded-full" />
                        <SkeletonBlock className="h-3 w-40 rounded-full" />
                    </View>
                </Card>
            ))}
        </Skeleton>
    );
}
