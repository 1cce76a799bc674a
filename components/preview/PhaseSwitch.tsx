import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SHEET_DURATION_MS } from "@/constants/timing";
import { useHasElapsed } from "@/hooks/useHasElapsed";

export type Phase = "now" | "after";

/** Starts at "now" and moves to "after" once the sheet has opened, unless the user has chosen a phase. */
export function usePhase(): [Phase, (phase: Phase) => void] {
    const isSheetOpen = useHasElapsed(SHEET_DURATION_MS);
    const [chosenPhase, setChosenPhase] = useState<Phase | null>(null);
    return [chosenPhase ?? (isSheetOpen ? "after" : "now"), setChosenPhase];
}

export function PhaseSwitch({ phase, onChange }: { phase: Phase; onChange(phase: Phase): void }): ReactNode {
    return (
        <View className="flex-row gap-1.5">
            <Chip label="Now" isSelected={phase === "now"} onPress={() => onChange("now")} />
            <Chip label="After" isSelected={phase === "after"} onPress={() => onChange("after")} />
        </View>
    );
}
