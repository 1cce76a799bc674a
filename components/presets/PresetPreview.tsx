import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { ApplyNotice } from "@/components/preview/ApplyNotice";
import { PhaseSwitch, usePhase } from "@/components/preview/PhaseSwitch";
import { ArrangementDiagram } from "@/components/screens/ArrangementDiagram";
import { ScreenNumber } from "@/components/screens/ScreenNumber";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { SHEET_PADDING, SheetHeading } from "@/components/ui/Sheet";
import { planPreset, type PresetStep } from "@/domain/presets";
import type { Preset } from "@/domain/records";
import type { ScreenView } from "@/domain/screenView";
import { projectScreens } from "@/domain/selections";
import { useApplyRequest } from "@/hooks/useApplyRequest";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCloseRouteWhen } from "@/hooks/useCloseRouteWhen";
import { useConnection } from "@/hooks/useComputer";

import { describeStep, getStepTitle } from "./presetText";

const DIAGRAM_HEIGHT_FRACTION = 0.18;

const STEP_TONES = {
    changed: "default",
    unchanged: "secondary",
    screenMissing: "error",
    modeMissing: "error",
} as const;

function StepRow({ step }: { step: PresetStep }): ReactNode {
    return (
        <View accessible className="flex-row items-center gap-3">
            {step.status === "screenMissing" ? (
                <IconTile tone="neutral">
                    <Icon icon={TriangleAlert} color="error" />
                </IconTile>
            ) : (
                <ScreenNumber number={step.screen.number} isMuted={step.status !== "changed"} />
            )}
            <View className="flex-1">
                <AppText variant="rowTitle" numberOfLines={1}>
                    {getStepTitle(step)}
                </AppText>
                <AppText variant="caption" tone={STEP_TONES[step.status]}>
                    {describeStep(step)}
                </AppText>
            </View>
        </View>
    );
}

/** The content of a preset's sheet: the resulting arrangement, the change per screen, and Apply. */
export function PresetPreview({ preset, screens }: { preset: Preset; screens: ScreenView[] }): ReactNode {
    const navigation = useAppNavigation();
    const { computerId, selections } = preset;
    const { status } = useConnection(computerId);
    const { request, isScreenBusy, start } = useApplyRequest(computerId, selections);
    const [phase, setPhase] = usePhase();
    const { width, height } = useWindowDimensions();
    const plan = planPreset(preset, screens);
    const isApplicable = plan.status === "applicable";
    useCloseRouteWhen(request?.state === "applied");

    return (
        <>
            <SheetHeading
                overline={plan.status === "current" ? "Preset · in use now" : "Preset"}
                title={preset.name}
                trailing={
                    <IconButton
                        icon={Pencil}
                        size={20}
                        accessibilityLabel="Edit preset"
                        onPress={() => navigation.replace("PresetEditor", { computerId, presetId: preset.id })}
                    />
                }
            />
            {screens.length > 0 && (
                <View className="gap-1">
                    <ArrangementDiagram
                        screens={isApplicable && phase === "after" ? projectScreens(screens, selections) : screens}
                        size={{ width: width - 2 * SHEET_PADDING, height: height * DIAGRAM_HEIGHT_FRACTION }}
                    />
                    {isApplicable && (
                        <View className="-mb-2 items-center">
                            <PhaseSwitch phase={phase} onChange={setPhase} />
                        </View>
                    )}
                </View>
            )}
            <View className="gap-3">
                {plan.steps.map((step) => (
                    <StepRow key={step.selection.screenId} step={step} />
                ))}
            </View>
            {plan.status === "unavailable" && (
                <AppText tone="secondary">
                    A preset applies whole or not at all. Reconnect what is missing, or edit the preset.
                </AppText>
            )}
            <ApplyNotice request={request} status={status} />
            <Button
                label="Apply"
                isDisabled={!isApplicable || isScreenBusy || status !== "online"}
                isLoading={request?.state === "pending"}
                onPress={() => start("apply", preset.name)}
            />
        </>
    );
}
