import type { Selection } from "@rezmote/protocol";
import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { isBlockingRequest } from "@/services/applyService";
import { updateRecords } from "@/stores/recordStore";
import type { ApplyRequest } from "@/stores/runtimeRecords";

import { useRecord, useRecords } from "./useRecords";

interface ApplyRequestHandle {
    /** The last request that this component started, or found pending for the same selections. */
    request: ApplyRequest | undefined;
    /** Whether any request for one of the screens is pending, which blocks another. */
    isScreenBusy: boolean;
    start(kind: ApplyRequest["kind"], presetName?: string): void;
}

function hasSameSelections(request: ApplyRequest, selections: Selection[]): boolean {
    return (
        request.selections.length === selections.length &&
        request.selections.every((left) =>
            selections.some((right) => left.screenId === right.screenId && left.modeId === right.modeId),
        )
    );
}

/** Applies `selections` for a sheet. If the sheet closes, the request continues and a toast reports the result. */
export function useApplyRequest(computerId: string, selections: Selection[]): ApplyRequestHandle {
    const { stores, modes } = useServices();
    const pendingRequests = useRecords(stores.applyRequests).filter((other) =>
        isBlockingRequest(other, computerId, selections),
    );
    const [requestId, setRequestId] = useState(
        () => pendingRequests.find((other) => hasSameSelections(other, selections))?.requestId,
    );
    const request = useRecord(stores.applyRequests, (other) => other.requestId === requestId);

    useEffect(() => {
        const setShown = (isShownInSheet: boolean): void =>
            updateRecords(stores.applyRequests, (other) => other.requestId === requestId, { isShownInSheet });
        setShown(true);
        return () => setShown(false);
    }, [stores, requestId]);

    return {
        request,
        isScreenBusy: pendingRequests.length > 0,
        start(kind, presetName) {
            const newRequestId = modes.apply({ computerId, kind, selections, presetName });
            if (newRequestId) setRequestId(newRequestId);
        },
    };
}
