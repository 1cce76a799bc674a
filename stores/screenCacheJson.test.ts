import { MAX_SCREEN_CACHE_LENGTH } from "@/constants/limits";
import { createDeskScreens, createLargeScreens } from "@/dev/fakeDesk";
import { createModeRecord } from "@/tests/support/domainFixtures";
import { openStores, reopenStores } from "@/tests/support/storeHarness";
import { createMemoryStorage } from "@/tests/support/testAdapters";

import { markComputerUsed } from "./appSettings";
import { setCustomLabel } from "./modePreferences";
import { getRecords } from "./recordStore";
import { storeReportedScreens } from "./screens";

const CACHE_KEY = "rezmote.screenCache";
/** Two of these fit the cache; three do not. */
const LARGE_SCREENS = createLargeScreens(1000);

const getCachedComputerIds = (stores) => getRecords(stores.screenCache).map(({ computerId }) => computerId);

async function cacheListings(screensByComputerId, storage = createMemoryStorage()) {
    const stores = await openStores(storage);
    for (const computerId of ["c2", "c1", "c3"]) markComputerUsed(stores, computerId);
    for (const [id, screens] of Object.entries(screensByComputerId)) storeReportedScreens(stores, id, screens);
    return { storage, stores, reopenedStores: await reopenStores(storage) };
}

test("over the limit, the least recently used computer is not stored", async () => {
    const { storage, reopenedStores } = await cacheListings({
        c1: LARGE_SCREENS,
        c2: LARGE_SCREENS,
        c3: LARGE_SCREENS,
    });

    expect(getCachedComputerIds(reopenedStores)).toEqual(["c3", "c1"]);
    expect(storage.items.get(CACHE_KEY).length).toBeLessThan(MAX_SCREEN_CACHE_LENGTH);
});

test("a listing that alone exceeds the limit stays in memory and evicts nothing", async () => {
    const { stores, reopenedStores } = await cacheListings({
        c2: createDeskScreens(),
        c3: createLargeScreens(2000, 4),
    });

    expect(getCachedComputerIds(stores)).toEqual(["c2", "c3"]);
    expect(getCachedComputerIds(reopenedStores)).toEqual(["c2"]);
});

test("a cache that fails to write neither blocks a label nor is reported", async () => {
    const storage = createMemoryStorage();
    storage.failWrites((key) => key === CACHE_KEY);
    const { stores } = await cacheListings({ c1: createDeskScreens() }, storage);

    setCustomLabel(stores, createModeRecord("m1"), "Work");

    expect(getRecords((await reopenStores(storage)).labels)).toHaveLength(1);
    expect(getRecords(stores.storageProblems)).toEqual([]);
});

test.each([
    ["truncated", '{"state":{"records":[{"comp'],
    ["from a newer version", '{"state":{},"version":2}'],
])("a cache that is %s is replaced without a report", async (_description, text) => {
    const storage = createMemoryStorage([[CACHE_KEY, text]]);
    const { stores, reopenedStores } = await cacheListings({ c1: createDeskScreens() }, storage);

    expect(getRecords(stores.storageProblems)).toEqual([]);
    expect(getCachedComputerIds(reopenedStores)).toEqual(["c1"]);
});
