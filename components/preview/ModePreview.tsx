import type { DisplayMode } from "@rezmote/protocol";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { ModeLabelBadge } from "@/components/modes/ModeLabelBadge";
import { AppText } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SHEET_PADDING, SheetHeading } from "@/components/ui/Sheet";
import { TRIAL_TIMEOUT_MS } from "@/constants/timing";
import { formatSize } from "@/domain/modeText";
import { describeModeChange } from "@/domain/previewCaption";
import { findMode, type ScreenView } from "@/domain/screenView";
import { useApplyRequest } from "@/hooks/useApplyRequest";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCloseRouteWhen } from "@/hooks/useCloseRouteWhen";
import { useConnection, useTrial } from "@/hooks/useComputer";

import { ApplyNotice } from "./ApplyNotice";
import { ModeDetails } from "./ModeDetails";
import { fitMonitorSize, MonitorPreview } from "./MonitorPreview";
import { PhaseSwitch, usePhase } from "./PhaseSwitch";
import { TrialControls } from "./TrialControls";

const MAX_PREVIEW_HEIGHT_FRACTION = 0.27;

/** The content of the Preview sheet for a mode that exists. */
export function ModePreview({ screen, mode }: { screen: ScreenView; mode: DisplayMode }): ReactNode {
    const navigation = useAppNavigation();
    const { computerId, id: screenId } = screen;
    const { status } = useConnection(computerId);
    const { request, isScreenBusy, start } = useApplyRequest(computerId, [{ screenId, modeId: mode.id }]);
    const trial = useTrial(computerId);
    const [phase, setPhase] = usePhase();
    const windowSize = useWindowDimensions();

    const ownTrial = trial?.screenId === screenId && trial.modeId === mode.id ? trial : undefined;
    const isApplied = request?.state === "applied";
    useCloseRouteWhen(isApplied && !ownTrial);

    // During a trial, and while the sheet closes, the preview keeps comparing with the mode that was replaced.
    const replacedModeId = isApplied ? request.previousSelections[0]?.modeId : ownTrial?.previousModeId;
    const baseMode = findMode(screen, replacedModeId) ?? screen.currentMode;
    const isCurrent = baseMode.id === mode.id;
    const caption = describeModeChange(baseMode, mode, screen.hasAutomaticScaling);
    const isDisabled = isCurrent || isApplied || isScreenBusy || status !== "online";
    const pendingKind = request?.state === "pending" ? request.kind : null;
    const comparedModes = [baseMode, mode];
    const maxPreviewSize = {
        width: windowSize.width - 2 * SHEET_PADDING,
        height: windowSize.height * MAX_PREVIEW_HEIGHT_FRACTION,
    };

    return (
        <>
            <SheetHeading
                overline={screen.name}
                title={formatSize(mode)}
                titleBadge={<ModeLabelBadge mode={mode} customLabel={screen.customLabels.get(mode.id)} />}
                trailing={
                    <IconButton
                        icon={Tag}
                        size={20}
                        accessibilityLabel="Edit label"
                        onPress={() => navigation.replace("LabelEditor", { computerId, screenId, modeId: mode.id })}
                    />
                }
            />
            <View className="gap-2">
                <MonitorPreview
                    mode={phase === "now" ? baseMode : mode}
                    comparedModes={comparedModes}
                    size={fitMonitorSize(comparedModes, maxPreviewSize)}
                    accessibilityLabel={`Preview. ${caption}`}
                />
                <View className="min-h-11 flex-row items-center gap-2">
                    <AppText
                        variant="label"
                        tone="primary"
                        className={`flex-1 font-inter-semibold ${isCurrent ? "text-center" : ""}`}
                    >
                        {caption}
                    </AppText>
                    {!isCurrent && <PhaseSwitch phase={phase} onChange={setPhase} />}
                </View>
                <ModeDetails mode={mode} siblingModes={screen.modes} />
            </View>
            {ownTrial ? (
                <TrialControls trial={ownTrial} title="Keep this mode?" />
            ) : (
                <>
                    <ApplyNotice request={request} status={status} />
                    <ButtonRow>
                        <Button
                            variant="secondary"
                            label={`Try for ${TRIAL_TIMEOUT_MS / 1000} s`}
                            isDisabled={isDisabled}
                            isLoading={pendingKind === "trial"}
                            onPress={() => start("trial")}
                            className="grow"
                        />
                        <Button
                            label="Apply"
                            isDisabled={isDisabled}
                            isLoading={pendingKind !== null && pendingKind !== "trial"}
                            onPress={() => start("apply")}
                            className="grow-[5]"
                        />
                    </ButtonRow>
                </>
            )}
        </>
    );
}
