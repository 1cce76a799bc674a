import { createDeskScreens } from "@/dev/fakeDesk";
import { createComputer, openStores, reopenStores } from "@/tests/support/storeHarness";
import { createMemoryStorage } from "@/tests/support/testAdapters";

import { removeComputer, setRecentLimit } from "./computers";
import { clearRecents, recordModeChange, resetLabels, setCustomLabel, setModesHidden } from "./modePreferences";
import { getRecords, setRecords } from "./recordStore";
import { getScreenViews, storeReportedScreens } from "./screens";

const MODE_ID = "1280x720@60";
const SAVED_PREFERENCES = { labels: ["Work 🇩🇪"], hiddenModeIds: ["640x480@60"], recentModeIds: [MODE_ID] };

let storage;
let stores;

const createModeKey = (computerId, modeId = MODE_ID) => ({ computerId, screenId: "s1", modeId });

function getPreferences(computerId, sourceStores = stores) {
    const [screen] = getScreenViews(sourceStores, computerId);
    return {
        labels: [...screen.customLabels.values()],
        hiddenModeIds: [...screen.hiddenModeIds],
        recentModeIds: screen.recentChips.map(({ mode }) => mode.id),
    };
}

// Two computers that report the same screen and mode ids, each with the saved preferences.
beforeEach(async () => {
    storage = createMemoryStorage();
    stores = await openStores(storage);
    setRecords(stores.computers, [createComputer("c1"), createComputer("c2")]);
    for (const computerId of ["c1", "c2"]) {
        storeReportedScreens(stores, computerId, createDeskScreens());
        setCustomLabel(stores, createModeKey(computerId), "Work 🇩🇪");
        setModesHidden(stores, createModeKey(computerId), ["640x480@60"], true);
        recordModeChange(stores, createModeKey(computerId), null);
    }
});

test("labels, hidden modes and recents survive a restart", async () => {
    expect(getPreferences("c1", await reopenStores(storage))).toEqual(SAVED_PREFERENCES);
});

test.each([
    ["a new label", () => setCustomLabel(stores, createModeKey("c1"), "Films"), { labels: ["Films"] }],
    ["an empty label", () => setCustomLabel(stores, createModeKey("c1"), ""), { labels: [] }],
    ["resetting all labels", () => resetLabels(stores, "c1"), { labels: [] }],
    ["clearing recents", () => clearRecents(stores, "c1"), { recentModeIds: [] }],
    ["unhiding", () => setModesHidden(stores, createModeKey("c1"), ["640x480@60"], false), { hiddenModeIds: [] }],
])("%s affects only its own computer", (_description, change, expectedChanges) => {
    change();

    expect(getPreferences("c1")).toEqual({ ...SAVED_PREFERENCES, ...expectedChanges });
    expect(getPreferences("c2")).toEqual(SAVED_PREFERENCES);
});

test("hiding many modes stores each once", () => {
    setModesHidden(stores, createModeKey("c1"), ["640x480@60", "800x600@60", "800x600@60"], true);

    const ownRecords = getRecords(stores.hiddenModes).filter(({ computerId }) => computerId === "c1");
    expect(ownRecords.map(({ modeId }) => modeId)).toEqual(["640x480@60", "800x600@60"]);
});

test("lowering the recent limit trims at once", () => {
    const modeIds = ["800x600@60", "1024x768@60", "1600x900@60"];
    for (const modeId of modeIds) recordModeChange(stores, createModeKey("c1", modeId), null);

    setRecentLimit(stores, "c1", 3);

    expect(getPreferences("c1").recentModeIds).toEqual(modeIds.reverse());
});

test("removing a computer leaves nothing of it in storage, and all of the other", async () => {
    removeComputer(stores, "c1");

    expect(getPreferences("c2", await reopenStores(storage))).toEqual(SAVED_PREFERENCES);
    expect([...storage.items.values()].join()).not.toContain("c1");
});
