import type { Selection, Trial } from "@rezmote/protocol";

import { type DisplayController, DisplayError, type TemporaryChange } from "../display/types";
import type { ReportError } from "./types";

const MAX_OUTCOME_COUNT = 64;

export interface TrialRequest extends Selection {
    requestId: string;
    timeoutMs: number;
    clientId: string;
}

interface ActiveTrial extends TrialRequest {
    change: TemporaryChange;
    endTime: number;
    timer: ReturnType<typeof setTimeout>;
}

export interface TrialOutcome {
    committed: boolean;
    /** The client that started the trial; absent if the trial had already ended. */
    ownerId?: string;
}

/** Applies modes and owns the trial. The caller runs one method at a time. */
export interface ModeSwitcher {
    apply(selections: Selection[]): Promise<void>;
    /** Calls `onTimeout` when `timeoutMs` has passed since read-back, unless the trial has ended. */
    startTrial(request: TrialRequest, onTimeout: () => void): Promise<void>;
    /** For a trial that has already ended, changes nothing and returns the outcome it had. */
    endTrial(requestId: string, commit: boolean): Promise<TrialOutcome>;
    getTrial(): Trial | undefined;
}

export function createModeSwitcher(display: DisplayController, reportError: ReportError): ModeSwitcher {
    let trial: ActiveTrial | undefined;
    let committedRequestIds: string[] = [];

    function assertNoTrial(): void {
        if (trial) throw new DisplayError("A mode is being tried. Keep or revert it first.");
    }

    return {
        async apply(selections) {
            assertNoTrial();
            await display.apply(selections);
        },
        async startTrial(request, onTimeout) {
            assertNoTrial();
            const { screenId, modeId, timeoutMs } = request;
            const change = await display.applyTemporarily([{ screenId, modeId }]);
            const endTime = performance.now() + timeoutMs;
            trial = { ...request, change, endTime, timer: setTimeout(onTimeout, timeoutMs) };
            committedRequestIds = committedRequestIds.filter((requestId) => requestId !== request.requestId);
        },
        async endTrial(requestId, commit) {
            if (trial?.requestId !== requestId) return { committed: committedRequestIds.includes(requestId) };
            const { change, timer, clientId } = trial;
            clearTimeout(timer);
            trial = undefined;
            if (commit) {
                committedRequestIds = [...committedRequestIds, requestId].slice(-MAX_OUTCOME_COUNT);
                // The mode stays on the screen even if the system fails to save it.
                await change.commit().catch((error) => reportError("Could not save the kept mode", error));
            } else {
                await change.revert().catch((error) => reportError("Could not restore the previous modes", error));
            }
            return { committed: commit, ownerId: clientId };
        },
        getTrial() {
            if (!trial) return undefined;
            const remainingMs = Math.max(0, Math.round(trial.endTime - performance.now()));
            return { requestId: trial.requestId, screenId: trial.screenId, remainingMs };
        },
    };
}
