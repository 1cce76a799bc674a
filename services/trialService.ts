import type { ScreensMessage } from "@rezmote/protocol";

import type { Stores } from "@/stores/createStores";
import { recordModeChange } from "@/stores/modePreferences";
import { getRecords, removeRecords, upsertRecord } from "@/stores/recordStore";
import type { ActiveTrial } from "@/stores/runtimeRecords";

import type { ConnectionManager } from "./connectionManager";
import type { SwitchEvent } from "./switchEvents";

type TrialIdentity = Omit<ActiveTrial, "deadline" | "decision">;

/** Mirrors the helper's trial in the `trials` store. The helper owns the timer and decides the outcome. */
export interface TrialService {
    trackTrial(trial: TrialIdentity, remainingMs: number): void;
    /** If the computer is not online, the decision is sent when it reconnects. */
    endTrial(computerId: string, decision: "keep" | "revert"): void;
}

export function createTrialService(
    stores: Stores,
    connections: ConnectionManager,
    emitEvent: (event: SwitchEvent) => void,
): TrialService {
    function findTrial(computerId: string): ActiveTrial | undefined {
        return getRecords(stores.trials).find((trial) => trial.computerId === computerId);
    }

    function storeTrial(trial: ActiveTrial): void {
        upsertRecord(stores.trials, ({ computerId }) => computerId === trial.computerId, trial);
    }

    function sendDecision({ computerId, requestId, decision }: ActiveTrial): void {
        void connections.send(computerId, { type: "endTrial", requestId, commit: decision === "keep" });
    }

    function trackTrial(identity: TrialIdentity, remainingMs: number): void {
        const known = findTrial(identity.computerId);
        if (known?.requestId === identity.requestId) {
            storeTrial({ ...known, previousModeId: known.previousModeId ?? identity.previousModeId });
        } else {
            storeTrial({ ...identity, deadline: performance.now() + remainingMs, decision: null });
        }
    }

    function handleScreens(computerId: string, { screens, trial: reported }: ScreensMessage): void {
        const known = findTrial(computerId);
        // For a trial that has ended, `endTrial` changes nothing and is answered with its outcome.
        if (known && (known.decision || known.requestId !== reported?.requestId)) sendDecision(known);
        if (!reported) return;

        const { requestId, screenId, remainingMs } = reported;
        const modeId = screens.find(({ id }) => id === screenId)?.currentModeId;
        if (known?.requestId === requestId) storeTrial({ ...known, deadline: performance.now() + remainingMs });
        else if (modeId) trackTrial({ computerId, requestId, screenId, modeId, previousModeId: null }, remainingMs);
    }

    function handleResult(computerId: string, requestId: string, isKept: boolean): void {
        const trial = findTrial(computerId);
        if (trial?.requestId !== requestId) return;
        // A trial that another phone kept is not this phone's selection.
        if (isKept && trial.decision === "keep") recordModeChange(stores, trial, trial.previousModeId);
        removeRecords(stores.trials, (other) => other === trial);
        emitEvent({ type: "trialEnded", trial, isKept });
    }

    connections.subscribe((event) => {
        if (event.type !== "message") return;
        const { computerId, message } = event;
        if (message.type === "screens") handleScreens(computerId, message);
        if (message.type === "trialResult") handleResult(computerId, message.requestId, message.committed);
    });

    return {
        trackTrial,
        endTrial(computerId, decision) {
            const trial = findTrial(computerId);
            if (!trial || trial.decision) return;
            storeTrial({ ...trial, decision });
            sendDecision({ ...trial, decision });
        },
    };
}
