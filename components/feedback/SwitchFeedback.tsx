import type { Selection } from "@rezmote/protocol";
import { useEffect } from "react";

import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import { playHaptic } from "@/lib/haptics";
import type { Services } from "@/services/createServices";
import type { ActiveTrial, ApplyRequest } from "@/stores/runtimeRecords";

import { describeSelection, describeSuccess, NO_RESPONSE_TEXT } from "./switchText";

function showSuccess(services: Services, message: string, computerId: string, undoSelections: Selection[]): void {
    function undoChange(): void {
        const requestId = services.modes.apply({ computerId, kind: "undo", selections: undoSelections });
        if (!requestId) showToast({ tone: "error", message: "Can’t undo now – the computer is offline or busy" });
    }
    const action = undoSelections.length > 0 ? { label: "Undo", onPress: undoChange } : undefined;
    showToast({ tone: "success", message, action });
}

function reportRequest(services: Services, request: ApplyRequest): void {
    const { state, kind, computerId } = request;
    playHaptic(state === "applied" ? "success" : "failure");
    if (state !== "applied") {
        if (!request.isShownInSheet) showToast({ tone: "error", message: request.errorText ?? NO_RESPONSE_TEXT });
    } else if (kind !== "trial") {
        const undoSelections = kind === "undo" ? [] : request.previousSelections;
        showSuccess(services, describeSuccess(services.stores, request), computerId, undoSelections);
    }
}

function reportTrial(services: Services, trial: ActiveTrial, isKept: boolean): void {
    const { computerId, screenId, previousModeId } = trial;
    const modeName = describeSelection(services.stores, computerId, trial);
    if (!isKept) return showToast({ tone: "info", message: `Trial ended – ${modeName} was not kept` });
    showSuccess(services, `Kept ${modeName}`, computerId, previousModeId ? [{ screenId, modeId: previousModeId }] : []);
}

/** Reports the outcome of every request and trial with a toast and a haptic, whichever screen is open. */
export function SwitchFeedback(): null {
    const services = useServices();
    useEffect(
        () =>
            services.switchEvents.subscribe((event) => {
                if (event.type === "requestSettled") reportRequest(services, event.request);
                else reportTrial(services, event.trial, event.isKept);
            }),
        [services],
    );
    return null;
}
