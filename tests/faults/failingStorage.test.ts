import { FAKE_HELPER_ID, FAKE_PAIRING_CODE } from "@/dev/fakeDesk";
import { getRecords } from "@/stores/recordStore";
import {
    advanceTime,
    enableFakeTimers,
    startPairedApp,
    startUnpairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT } from "@/tests/support/testAdapters";

enableFakeTimers();

/** Applies a mode, damages secure storage and restarts the app. */
async function restartWithFault(damageSecretStorage) {
    const app = await startPairedApp();
    await app.applyMode();
    damageSecretStorage(app.device.secretStorage);
    return app.restartApp();
}

const replaceSecrets = ({ items }) => items.forEach((_, key) => items.set(key, "not hex"));

describe.each([
    ["is empty", (storage) => storage.items.clear(), { status: "needsPairing", failure: "secretMissing" }],
    ["holds an invalid secret", replaceSecrets, { status: "needsPairing", failure: "secretMissing" }],
    ["throws on read", (storage) => storage.failReads(), { status: "offline", failure: "secretUnreadable" }],
])("secure storage that %s", (_description, damageSecretStorage, expectedConnection) => {
    test("is reported, and the computer keeps its data", async () => {
        const app = await restartWithFault(damageSecretStorage);

        expect(app.getConnection()).toMatchObject(expectedConnection);
        expect(app.getRecentModeIds()).toEqual([TARGET_MODE_ID]);
    });

    test("lets the user pair again", async () => {
        const app = await restartWithFault(damageSecretStorage);

        expect((await app.pairing.probe(DEFAULT_ENDPOINT)).type).toBe("needsCode");
    });
});

test("the computer reconnects once secure storage is readable again", async () => {
    const app = await restartWithFault((storage) => storage.failReads());

    app.device.secretStorage.clearFailures();
    await advanceTime(1000);

    expect(app.getStatus()).toBe("online");
});

describe("secure storage that throws on write", () => {
    test("fails a pairing and stores no computer", async () => {
        const app = await startUnpairedApp();
        app.device.secretStorage.failWrites();

        expect(await app.pairing.pair(DEFAULT_ENDPOINT, FAKE_PAIRING_CODE)).toEqual({ type: "secretNotSaved" });
        expect(getRecords(app.stores.computers)).toEqual([]);
    });

    test("keeps the old pairing when pairing again", async () => {
        const app = await startPairedApp();
        app.device.secretStorage.failWrites();

        await app.pairing.pair(DEFAULT_ENDPOINT, FAKE_PAIRING_CODE, FAKE_HELPER_ID);

        expect((await app.restartApp()).getStatus()).toBe("online");
    });

    test("fails Forget and keeps the computer connected", async () => {
        const app = await startPairedApp();
        app.device.secretStorage.failWrites();

        expect(await app.pairing.forget(app.computerId)).toBe(false);
        expect(app.getStatus()).toBe("online");
    });
});

test("a recent that failed to save is written when the app goes to the background", async () => {
    const app = await startPairedApp();
    app.device.keyValueStorage.failWrites();
    await app.applyMode();
    app.device.keyValueStorage.clearFailures();

    expect((await app.restartApp()).getRecentModeIds()).toEqual([TARGET_MODE_ID]);
});
