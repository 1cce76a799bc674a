import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row, RowChevron } from "@/components/ui/Row";
import { formatModeSummary } from "@/domain/modeText";
import type { ScreenView } from "@/domain/screenView";
import { joinDetails } from "@/lib/text";

import { BackToModeButton } from "./BackToModeButton";
import { RecentChips } from "./RecentChips";
import { ScreenNumber } from "./ScreenNumber";

interface ScreenCardProps {
    screen: ScreenView;
    isMuted: boolean;
    onPress(): void;
}

export function ScreenCard({ screen, isMuted, onPress }: ScreenCardProps): ReactNode {
    const modeText = formatModeSummary(screen.currentMode, screen.modes);
    return (
        <Card>
            <Row
                title={screen.name}
                titleTone={isMuted ? "secondary" : "default"}
                titleBadge={screen.isMain && <Badge text="Main" tone={isMuted ? "default" : "primary"} />}
                subtitle={modeText}
                leading={<ScreenNumber number={screen.number} isMuted={isMuted} />}
                trailing={<RowChevron />}
                aria-label={joinDetails(screen.name, modeText, screen.isMain && "Main")}
                onPress={onPress}
            />
            {screen.cardChips.length > 0 && (
                <Pressable accessible={false} onPress={onPress}>
                    <View className="-mt-1 flex-row flex-wrap gap-x-1.5 px-4 pb-3">
                        <RecentChips screen={screen} chips={screen.cardChips} isMuted={isMuted} />
                    </View>
                </Pressable>
            )}
            {screen.previousMode && <BackToModeButton screen={screen} mode={screen.previousMode} />}
        </Card>
    );
}
