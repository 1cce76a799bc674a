import type { Selection } from "@rezmote/protocol";

import { formatModeName } from "@/domain/modeChips";
import { findMode } from "@/domain/screenView";
import type { Stores } from "@/stores/createStores";
import type { ApplyRequest } from "@/stores/runtimeRecords";
import { getScreenViews } from "@/stores/screens";

export const NO_RESPONSE_TEXT = "No response – mode may not have changed";

export function describeSelection(stores: Stores, computerId: string, { screenId, modeId }: Selection): string {
    const screen = getScreenViews(stores, computerId)?.find(({ id }) => id === screenId);
    const mode = screen && findMode(screen, modeId);
    return mode ? formatModeName(mode, screen.customLabels.get(modeId)) : "the new mode";
}

export function describeSuccess(stores: Stores, { computerId, kind, selections, presetName }: ApplyRequest): string {
    const [selection] = selections;
    if (presetName) return `Switched to ${presetName}`;
    if (!selection || selections.length > 1) return "Switched back to the previous modes";
    return `${kind === "undo" ? "Switched back to" : "Switched to"} ${describeSelection(stores, computerId, selection)}`;
}
