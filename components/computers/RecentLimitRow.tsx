import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText, TABULAR_FIGURES } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { MAX_RECENT_LIMIT, MIN_RECENT_LIMIT } from "@/constants/limits";
import { useServices } from "@/context/ServicesContext";
import type { Computer } from "@/domain/records";
import { setRecentLimit } from "@/stores/computers";

export function RecentLimitRow({ computer: { id, recentLimit } }: { computer: Computer }): ReactNode {
    const { stores } = useServices();

    function changeLimit(limit: number): void {
        setRecentLimit(stores, id, limit);
        AccessibilityInfo.announceForAccessibility(`${limit} recent modes`);
    }

    return (
        <Row
            title="Recent list length"
            subtitle="Per screen"
            trailing={
                <View className="flex-row items-center rounded-full border border-border bg-background">
                    <IconButton
                        icon={Minus}
                        size={18}
                        accessibilityLabel="Shorten recent list"
                        isDisabled={recentLimit <= MIN_RECENT_LIMIT}
                        onPress={() => changeLimit(recentLimit - 1)}
                    />
                    <AppText variant="rowTitle" className="min-w-6 text-center" style={TABULAR_FIGURES}>
                        {recentLimit}
                    </AppText>
                    <IconButton
                        icon={Plus}
                        size={18}
                        accessibilityLabel="Lengthen recent list"
                        isDisabled={recentLimit >= MAX_RECENT_LIMIT}
                        onPress={() => changeLimit(recentLimit + 1)}
                    />
                </View>
            }
        />
    );
}
