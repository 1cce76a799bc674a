import { addRecent } from "@/domain/recents";
import { isSameMode, isSameScreen, type ModeKey, type ScreenKey } from "@/domain/records";

import { findComputer } from "./computers";
import type { Stores } from "./createStores";
import { getRecords, removeRecords, setRecords, upsertRecord } from "./recordStore";
import { updateKnownScreen } from "./screens";

/** An empty `customLabel` restores the default label. */
export function setCustomLabel(stores: Stores, { computerId, screenId, modeId }: ModeKey, customLabel: string): void {
    const label = { computerId, screenId, modeId, customLabel, updatedAt: Date.now() };
    if (customLabel === "") removeRecords(stores.labels, (other) => isSameMode(other, label));
    else upsertRecord(stores.labels, (other) => isSameMode(other, label), label);
}

export function resetLabels(stores: Stores, computerId: string): void {
    removeRecords(stores.labels, (label) => label.computerId === computerId);
}

export function setModesHidden(
    stores: Stores,
    screenKey: ScreenKey,
    modeIds: Iterable<string>,
    isHidden: boolean,
): void {
    const { computerId, screenId } = screenKey;
    const modeIdSet = new Set(modeIds);
    const hiddenAt = Date.now();
    const otherRecords = getRecords(stores.hiddenModes).filter(
        (record) => !(isSameScreen(record, screenKey) && modeIdSet.has(record.modeId)),
    );
    const newRecords = isHidden ? [...modeIdSet].map((modeId) => ({ computerId, screenId, modeId, hiddenAt })) : [];
    setRecords(stores.hiddenModes, [...otherRecords, ...newRecords]);
}

/** Records a change that the helper has confirmed. `previousModeId` becomes the screen's "Back to" mode. */
export function recordModeChange(stores: Stores, modeKey: ModeKey, previousModeId: string | null): void {
    const { computerId, screenId, modeId } = modeKey;
    const computer = findComputer(stores, computerId);
    if (!computer) return;
    const selection = { computerId, screenId, modeId, selectedAt: Date.now() };
    setRecords(stores.recents, addRecent(getRecords(stores.recents), selection, computer.recentLimit));
    updateKnownScreen(stores, modeKey, { previousModeId });
}

export function clearRecents(stores: Stores, computerId: string): void {
    removeRecords(stores.recents, (recent) => recent.computerId === computerId);
}
