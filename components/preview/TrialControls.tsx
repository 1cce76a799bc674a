import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, TABULAR_FIGURES } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { TRIAL_TIMEOUT_MS } from "@/constants/timing";
import { useServices } from "@/context/ServicesContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useConnection } from "@/hooks/useComputer";
import { useCountdown } from "@/hooks/useCountdown";
import type { ActiveTrial } from "@/stores/runtimeRecords";

/** The countdown of a trial, with Keep and Revert. */
export function TrialControls({ trial, title }: { trial: ActiveTrial; title: string }): ReactNode {
    const { trials } = useServices();
    const { computerId, decision } = trial;
    const isOnline = useConnection(computerId).status === "online";
    const remainingSeconds = useCountdown(trial.deadline);
    const remainingFraction = Math.min(1, (remainingSeconds * 1000) / TRIAL_TIMEOUT_MS);
    const isDecided = decision !== null || remainingSeconds === 0;
    useAnnouncement(`${title} It reverts by itself unless you keep it.`);

    return (
        <View className="gap-3">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <AppText variant="rowTitle" className="max-w-full">
                    {title}
                </AppText>
                <AppText variant="label" tone="accent" style={TABULAR_FIGURES}>
                    {remainingSeconds > 0 ? `Reverts in ${remainingSeconds} s` : "Time is up"}
                </AppText>
            </View>
            <View className="h-1.5 overflow-hidden rounded-full bg-raised">
                <View className="h-full rounded-full bg-accent-fill" style={{ width: `${remainingFraction * 100}%` }} />
            </View>
            {!isOnline && (
                <AppText tone="secondary">Reconnecting. The computer goes back by itself if time runs out.</AppText>
            )}
            <ButtonRow>
                <Button
                    variant="secondary"
                    label="Revert"
                    isDisabled={isDecided}
                    isLoading={decision === "revert" && remainingSeconds > 0}
                    onPress={() => trials.endTrial(computerId, "revert")}
                    className="grow"
                />
                <Button
                    label="Keep"
                    isDisabled={isDecided}
                    isLoading={decision === "keep" && remainingSeconds > 0}
                    onPress={() => trials.endTrial(computerId, "keep")}
                    className="grow"
                />
            </ButtonRow>
        </View>
    );
}
