import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BottomBar } from "@/components/ui/BottomBar";
import { useTrial } from "@/hooks/useComputer";
import { useCountdown } from "@/hooks/useCountdown";
import { useScreens } from "@/hooks/useScreens";

import { TrialControls } from "./TrialControls";

/** Keeps a running trial's controls at the bottom of a screen after its sheet has been closed. */
export function TrialBar({ computerId }: { computerId: string }): ReactNode {
    const trial = useTrial(computerId);
    const screen = useScreens(computerId)?.find(({ id }) => id === trial?.screenId);
    const remainingSeconds = useCountdown(trial?.deadline);
    const isFocused = useIsFocused();
    if (!trial || !isFocused || remainingSeconds === 0) return null;
    return (
        <BottomBar>
            <TrialControls trial={trial} title={screen ? `Keep this mode on ${screen.name}?` : "Keep this mode?"} />
        </BottomBar>
    );
}
