import { encodeStoredRecords } from "@/tests/support/storedData";
import { openStores, reopenStores, waitForWrites } from "@/tests/support/storeHarness";
import { createMemoryStorage } from "@/tests/support/testAdapters";

import { createStores } from "./createStores";
import { setCustomLabel } from "./modePreferences";
import { getRecords } from "./recordStore";

const KEY = "rezmote.labels";
const REJECTED_KEY = "rezmote.labels.rejected";

const createLabel = (modeId) => ({ computerId: "c1", screenId: "s1", modeId, customLabel: "Work", updatedAt: 0 });
const addLabel = (stores, modeId) => setCustomLabel(stores, createLabel(modeId), "Work");
const getLabelledModeIds = (stores) => getRecords(stores.labels).map(({ modeId }) => modeId);
const getProblems = (stores) => getRecords(stores.storageProblems).map(({ problem }) => problem);

function createLabelStorage({ labels = [createLabel("a"), createLabel("b")], editText = (text) => text } = {}) {
    const [[, text]] = encodeStoredRecords({ labels });
    return createMemoryStorage([[KEY, editText(text)]]);
}

test("a change before hydration does not overwrite stored data", async () => {
    const storage = createLabelStorage();
    const stores = createStores(storage);

    addLabel(stores, "early");
    const hydration = stores.hydrate();
    addLabel(stores, "during");
    await hydration;

    expect(storage.writtenKeys).toEqual([]);
    expect(getLabelledModeIds(stores)).toEqual(["a", "b"]);
});

test("a burst of changes is written twice and ends in the last state", async () => {
    const storage = createMemoryStorage();
    const stores = await openStores(storage);

    for (const modeId of "abcde") addLabel(stores, modeId);

    expect(getLabelledModeIds(await reopenStores(storage))).toEqual([..."abcde"]);
    expect(storage.writtenKeys).toEqual([KEY, KEY]);
});

describe("one invalid record", () => {
    const invalidLabel = { ...createLabel("x"), customLabel: 7 };
    const createStorage = () => createLabelStorage({ labels: [createLabel("a"), invalidLabel, createLabel("b")] });

    test("is set aside alone", async () => {
        const storage = createStorage();
        const stores = await openStores(storage);

        expect(getLabelledModeIds(stores)).toEqual(["a", "b"]);
        expect(JSON.parse(storage.items.get(REJECTED_KEY))).toEqual(invalidLabel);
    });

    test("is reported once", async () => {
        const storage = createStorage();

        expect(getProblems(await openStores(storage))).toEqual(["damaged"]);
        expect(getProblems(await reopenStores(storage))).toEqual([]);
    });

    test("is not overwritten if it cannot be set aside", async () => {
        const storage = createStorage();
        const originalText = storage.items.get(KEY);
        storage.failWrites((key) => key === REJECTED_KEY);

        addLabel(await openStores(storage), "c");
        await waitForWrites();

        expect(storage.items.get(KEY)).toBe(originalText);
    });

    test("does not replace one that was set aside earlier", async () => {
        const storage = createStorage();
        storage.items.set(REJECTED_KEY, "earlier\n");

        await openStores(storage);

        expect(storage.items.get(REJECTED_KEY)).toBe(`earlier\n${JSON.stringify(invalidLabel)}\n`);
    });
});

describe("a truncated store", () => {
    const createStorage = () => createLabelStorage({ editText: (text) => text.slice(0, -40) });

    test("is reported, and its text is set aside", async () => {
        const storage = createStorage();
        const truncatedText = storage.items.get(KEY);

        expect(getProblems(await openStores(storage))).toEqual(["damaged"]);
        expect(storage.items.get(REJECTED_KEY)).toBe(`${truncatedText}\n`);
    });

    test("keeps its complete records and accepts new ones", async () => {
        const storage = createStorage();
        addLabel(await openStores(storage), "c");

        expect(getLabelledModeIds(await reopenStores(storage))).toEqual(["a", "c"]);
    });
});

test("a store from a newer version is shown and never written", async () => {
    const storage = createLabelStorage({ editText: (text) => text.replace('"version":1', '"version":2') });
    const stores = await openStores(storage);

    addLabel(stores, "c");
    await waitForWrites();

    expect(getLabelledModeIds(stores)).toEqual(["a", "b", "c"]);
    expect(getProblems(stores)).toEqual(["newerVersion"]);
    expect(storage.writtenKeys).toEqual([]);
});

test("a store that fails to read is reported and not overwritten", async () => {
    const storage = createLabelStorage();
    storage.failReads((key) => key === KEY);
    const stores = await openStores(storage);
    storage.clearFailures();

    addLabel(stores, "c");

    expect(getProblems(stores)).toEqual(["unreadable"]);
    expect(getLabelledModeIds(await reopenStores(storage))).toEqual(["a", "b"]);
});

describe("a failed write", () => {
    async function failLabelWrite() {
        const storage = createLabelStorage();
        const stores = await openStores(storage);
        storage.failWrites();
        addLabel(stores, "c");
        await waitForWrites();
        storage.clearFailures();
        return { storage, stores };
    }

    test("is reported and keeps the change in memory", async () => {
        const { stores } = await failLabelWrite();

        expect(getProblems(stores)).toEqual(["writeFailed"]);
        expect(getLabelledModeIds(stores)).toEqual(["a", "b", "c"]);
    });

    test("is saved and cleared by a retry", async () => {
        const { storage, stores } = await failLabelWrite();

        stores.retryFailedWrites();

        expect(getLabelledModeIds(await reopenStores(storage))).toEqual(["a", "b", "c"]);
        expect(getProblems(stores)).toEqual([]);
    });
});
