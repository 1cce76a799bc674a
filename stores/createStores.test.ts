import fullFixture from "@/tests/fixtures/appStorage.v1.json";
import minimalFixture from "@/tests/fixtures/appStorage.v1.minimal.json";
import { openStores, waitForWrites } from "@/tests/support/storeHarness";
import { createMemoryStorage } from "@/tests/support/testAdapters";

import { getAppSettings } from "./appSettings";
import { getRecords } from "./recordStore";

const createFixtureStorage = (fixture) =>
    createMemoryStorage(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));

const getPersistedStores = (stores) => Object.values(stores).filter((store) => store.persist);

/** Returns the records of every persisted store, in the shape of a fixture. */
function getStoredValues(stores) {
    const getEntry = (store) => [store.persist.getOptions().name, { state: store.getState(), version: 1 }];
    return Object.fromEntries(getPersistedStores(stores).map(getEntry));
}

test("the version 1 fixture covers every persisted store and opens whole", async () => {
    const stores = await openStores(createFixtureStorage(fullFixture));

    expect(getStoredValues(stores)).toEqual(fullFixture);
    expect(getRecords(stores.storageProblems)).toEqual([]);
});

test("the stores write the format of the version 1 fixture", async () => {
    const storage = createFixtureStorage(fullFixture);
    const stores = await openStores(storage);
    storage.items.clear();

    for (const store of getPersistedStores(stores)) store.setState({});
    await waitForWrites();

    expect(Object.fromEntries([...storage.items].map(([key, text]) => [key, JSON.parse(text)]))).toEqual(fullFixture);
});

test("data without presets, screen names, undo and appearance opens whole, with defaults", async () => {
    const stores = await openStores(createFixtureStorage(minimalFixture));

    expect(getStoredValues(stores)).toMatchObject(minimalFixture);
    expect(getRecords(stores.storageProblems)).toEqual([]);
    expect(getRecords(stores.knownScreens)[0]).toMatchObject({ customName: null, previousModeId: null });
    expect(getAppSettings(stores).appearance).toBe("dark");
});

test("opening valid data writes nothing", async () => {
    const storage = createFixtureStorage(fullFixture);
    await openStores(storage);
    await waitForWrites();

    expect(storage.writtenKeys).toEqual([]);
});
