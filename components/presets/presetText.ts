import { formatModeSummary } from "@/domain/modeText";
import type { PresetPlan, PresetStep } from "@/domain/presets";
import { formatCount } from "@/lib/text";

export function getStepTitle(step: PresetStep): string {
    return step.status === "screenMissing" ? step.selection.screenName : step.screen.name;
}

export function describeStep(step: PresetStep): string {
    if (step.status === "screenMissing") return "Not connected";
    if (step.status === "modeMissing") return `${step.selection.modeText} is not available`;
    const { screen, mode } = step;
    const modeText = formatModeSummary(mode, screen.modes);
    if (step.status === "unchanged") return `Stays at ${modeText}`;
    // No-break spaces make a narrow row wrap after the arrow.
    return `${formatModeSummary(screen.currentMode, screen.modes)} → ${modeText.replaceAll(" ", "\u00a0")}`;
}

/** Names the first missing screen or mode, or counts the screens that change. */
export function summarizePlan({ steps }: PresetPlan): string {
    for (const step of steps) {
        if (step.status === "screenMissing") return `${getStepTitle(step)} is not connected`;
        if (step.status === "modeMissing") return `${getStepTitle(step)}: ${describeStep(step)}`;
    }
    const changeCount = steps.filter(({ status }) => status === "changed").length;
    return changeCount === 0 ? "In use now" : `Changes ${formatCount(changeCount, "screen")}`;
}
