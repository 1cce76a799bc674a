import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import type { ModeChip } from "@/domain/modeChips";
import type { ScreenView } from "@/domain/screenView";
import { useAppNavigation } from "@/hooks/useAppNavigation";

interface RecentChipsProps {
    screen: ScreenView;
    chips: ModeChip[];
    isMuted?: boolean;
}

export function RecentChips({ screen, chips, isMuted }: RecentChipsProps): ReactNode {
    const navigation = useAppNavigation();
    const { computerId, id: screenId } = screen;
    return chips.map(({ mode, text }) => (
        <Chip
            key={mode.id}
            label={text}
            accessibilityLabel={`Recent mode ${text}, ${screen.name}`}
            isSelected={mode.id === screen.currentModeId}
            isMuted={isMuted}
            onPress={() => navigation.navigate("Preview", { computerId, screenId, modeId: mode.id })}
        />
    ));
}
