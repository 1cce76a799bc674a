import type { AppMessage, ScreensMessage, Selection } from "@rezmote/protocol";

import { RESPONSE_TIMEOUT_MS, TRIAL_TIMEOUT_MS } from "@/constants/timing";
import { isSelectionCurrent } from "@/domain/selections";
import { findComputer } from "@/stores/computers";
import { isComputerOnline } from "@/stores/connections";
import type { Stores } from "@/stores/createStores";
import { recordModeChange } from "@/stores/modePreferences";
import { getRecords, setRecords, updateRecords } from "@/stores/recordStore";
import type { ApplyRequest } from "@/stores/runtimeRecords";
import { findCachedScreens, storeAppliedSelections } from "@/stores/screens";
import type { CryptoPrimitives } from "@/types/adapters";

import type { ConnectionManager } from "./connectionManager";
import type { SwitchEvent } from "./switchEvents";
import type { TrialService } from "./trialService";

const DEFAULT_REFUSAL_TEXT = "The computer refused this mode";

export type ApplyOptions = Pick<ApplyRequest, "computerId" | "kind" | "selections"> & { presetName?: string };

export interface ApplyService {
    /**
     * Sends the request and returns its id, under which `applyRequests` tracks it. Returns null, and sends nothing,
     * if the computer is not online or one of the screens has a pending request.
     */
    apply(options: ApplyOptions): string | null;
}

/** A request that the helper has not answered. It outlives its timeout, because a late result still counts. */
interface OpenRequest {
    request: ApplyRequest;
    timer: ReturnType<typeof setTimeout>;
    hasTimedOut: boolean;
    /** The connection that carried the request has closed, so only a `screens` message can confirm it. */
    isResultLost: boolean;
}

function includesAnyScreen(request: ApplyRequest, computerId: string, selections: Selection[]): boolean {
    return (
        request.computerId === computerId &&
        request.selections.some(({ screenId }) => selections.some((selection) => selection.screenId === screenId))
    );
}

/** A screen takes one request at a time, so a pending `request` blocks any `selections` that share a screen with it. */
export function isBlockingRequest(request: ApplyRequest, computerId: string, selections: Selection[]): boolean {
    return request.state === "pending" && includesAnyScreen(request, computerId, selections);
}

function createMessage({ requestId, kind, selections }: ApplyRequest): AppMessage {
    const [selection] = selections;
    if (!selection || selections.length > 1) return { type: "applyModes", requestId, selections };
    if (kind === "trial") return { type: "startTrial", requestId, ...selection, timeoutMs: TRIAL_TIMEOUT_MS };
    return { type: "apply", requestId, ...selection };
}

export function createApplyService(
    stores: Stores,
    crypto: CryptoPrimitives,
    connections: ConnectionManager,
    trials: TrialService,
    emitEvent: (event: SwitchEvent) => void,
): ApplyService {
    const openRequests = new Map<string, OpenRequest>();

    function settleRequest(request: ApplyRequest, state: ApplyRequest["state"], errorText: string | null = null): void {
        const isOwnRecord = ({ requestId }: ApplyRequest): boolean => requestId === request.requestId;
        updateRecords(stores.applyRequests, isOwnRecord, { state, errorText });
        // A newer request for the same screen may have replaced the record.
        const record = getRecords(stores.applyRequests).find(isOwnRecord);
        emitEvent({ type: "requestSettled", request: record ?? { ...request, state, errorText } });
    }

    function closeRequest({ request, timer }: OpenRequest): void {
        clearTimeout(timer);
        openRequests.delete(request.requestId);
    }

    function confirmRequest(request: ApplyRequest): void {
        const { computerId, requestId, kind } = request;
        for (const { screenId, modeId } of request.selections) {
            const previousModeId = request.previousSelections.find((other) => other.screenId === screenId)?.modeId;
            if (!previousModeId) continue;
            const modeKey = { computerId, screenId, modeId };
            if (kind === "trial") trials.trackTrial({ ...modeKey, requestId, previousModeId }, TRIAL_TIMEOUT_MS);
            else recordModeChange(stores, modeKey, kind === "undo" ? null : previousModeId);
        }
        settleRequest(request, "applied");
    }

    function handleResult(open: OpenRequest, isApplied: boolean, errorText: string | undefined): void {
        const { request } = open;
        closeRequest(open);
        if (!isApplied) return settleRequest(request, "refused", errorText || DEFAULT_REFUSAL_TEXT);
        storeAppliedSelections(stores, request.computerId, request.selections);
        confirmRequest(request);
    }

    function resolveLostResult(open: OpenRequest, { screens, trial }: ScreensMessage): void {
        const { request } = open;
        const isApplied =
            request.kind === "trial"
                ? trial?.requestId === request.requestId
                : request.selections.every((selection) => isSelectionCurrent(screens, selection));
        if (isApplied || open.hasTimedOut) closeRequest(open);
        if (isApplied) confirmRequest(request);
    }

    function handleTimeout(open: OpenRequest): void {
        if (!findComputer(stores, open.request.computerId)) return closeRequest(open);
        open.hasTimedOut = true;
        settleRequest(open.request, "timedOut");
        void connections.send(open.request.computerId, { type: "getScreens" });
    }

    connections.subscribe((event) => {
        for (const open of openRequests.values()) {
            if (open.request.computerId !== event.computerId) continue;
            if (event.type === "disconnected") open.isResultLost = true;
            if (event.type !== "message") continue;
            const { message } = event;
            if (message.type === "screens" && open.isResultLost) resolveLostResult(open, message);
            if (!("requestId" in message) || message.requestId !== open.request.requestId) continue;
            if (message.type === "applyResult") handleResult(open, message.ok, message.error);
            if (message.type === "unsupportedMessage") handleResult(open, false, "Update the helper to use this");
        }
    });

    return {
        apply({ computerId, kind, selections, presetName }) {
            const requests = getRecords(stores.applyRequests);
            if (!isComputerOnline(stores, computerId)) return null;
            if (requests.some((other) => isBlockingRequest(other, computerId, selections))) return null;

            const previousSelections = (findCachedScreens(stores, computerId)?.screens ?? [])
                .filter((screen) =>
                    selections.some(
                        ({ screenId, modeId }) => screenId === screen.id && modeId !== screen.currentModeId,
                    ),
                )
                .map((screen) => ({ screenId: screen.id, modeId: screen.currentModeId }));
            const request: ApplyRequest = {
                requestId: crypto.createUuid(),
                computerId,
                kind,
                selections: selections.map(({ screenId, modeId }) => ({ screenId, modeId })),
                previousSelections,
                presetName: presetName ?? null,
                state: "pending",
                errorText: null,
                isShownInSheet: false,
            };
            const timer = setTimeout(() => handleTimeout(open), RESPONSE_TIMEOUT_MS);
            const open: OpenRequest = { request, timer, hasTimedOut: false, isResultLost: false };
            openRequests.set(request.requestId, open);
            void connections.send(computerId, createMessage(request));
            setRecords(stores.applyRequests, [
                ...requests.filter((other) => !includesAnyScreen(other, computerId, selections)),
                request,
            ]);
            return request.requestId;
        },
    };
}
