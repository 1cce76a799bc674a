/** Stored records for `launchApp`. They belong to the fake desk's Wide monitor unless `screenId` is given. */

/** `modeIds` is newest first. */
export function createRecents(modeIds: string[], screenId = "s1") {
    return modeIds.map((modeId) => ({ screenId, modeId, selectedAt: 0 })).reverse();
}

export function createHiddenModes(modeIds: string[], screenId = "s1") {
    return modeIds.map((modeId) => ({ screenId, modeId, hiddenAt: 0 }));
}

export function createLabel(modeId: string, customLabel: string, screenId = "s1") {
    return { screenId, modeId, customLabel, updatedAt: 0 };
}

/** Changes the Wide monitor and the TV. */
export const FILMS_PRESET = {
    id: "films",
    name: "Films",
    selections: [
        { screenId: "s1", modeId: "1280x720@60", screenName: "Wide monitor", modeText: "1280 × 720 · 60 Hz" },
        { screenId: "s3", modeId: "3840x2160@24", screenName: "Living room TV", modeText: "3840 × 2160 · 24 Hz" },
    ],
};
