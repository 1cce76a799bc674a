import { FAKE_HELPER_ID, FAKE_PAIRING_CODE } from "@/dev/fakeDesk";
import { updateComputer } from "@/stores/computers";
import { isComputerOnline } from "@/stores/connections";
import { getRecords } from "@/stores/recordStore";
import {
    advanceTime,
    enableFakeTimers,
    startApp,
    startPairedApp,
    startUnpairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT, hangingPeer } from "@/tests/support/testAdapters";

import { getSecretKey } from "./secrets";

enableFakeTimers();

const WRONG_CODE = "000000";

async function enterCode(app, code = FAKE_PAIRING_CODE, replacedHelperId = undefined) {
    const result = await app.pairing.pair(DEFAULT_ENDPOINT, code, replacedHelperId);
    await advanceTime();
    return result;
}

const getLockoutMs = (app) =>
    getRecords(app.stores.pairingLockouts).map(({ deadline }) => deadline - performance.now());

describe("a new computer", () => {
    test("is stored and comes online with the right code", async () => {
        const app = await startUnpairedApp();

        const { computerId } = await enterCode(app);

        expect(getRecords(app.stores.computers)).toMatchObject([
            { id: computerId, name: "Studio desktop", recentLimit: 5, ...DEFAULT_ENDPOINT },
        ]);
        expect(isComputerOnline(app.stores, computerId)).toBe(true);
    });

    test("has its secret in secure storage only", async () => {
        const app = await startUnpairedApp();

        await enterCode(app);

        const [{ pairingSecret }] = app.helper.getClients();
        const otherTexts = [...app.device.keyValueStorage.items.values(), ...app.proxy.framesToHelper];
        expect([...app.device.secretStorage.items.values()]).toEqual([pairingSecret]);
        expect(otherTexts.join()).not.toContain(pairingSecret);
    });

    test.each([
        [" \n", "Computer"],
        ["🖥️".repeat(50), "🖥️".repeat(40)],
    ])("named %j gets a valid name", async (name, expectedName) => {
        const app = await startUnpairedApp({ name });

        await enterCode(app);

        expect(getRecords(app.stores.computers)[0].name).toBe(expectedName);
    });

    test("is not stored with a wrong code", async () => {
        const app = await startUnpairedApp();

        const result = await enterCode(app, WRONG_CODE);

        expect(result).toEqual({ type: "refused", reason: "codeMismatch", remainingAttemptCount: 4 });
        expect(app.device.secretStorage.items.size).toBe(0);
        expect(getRecords(app.stores.computers)).toEqual([]);
    });

    test("says when pairing is closed", async () => {
        const app = await startUnpairedApp();
        app.helper.setPairingOpen(false);

        expect(await enterCode(app)).toEqual({ type: "refused", reason: "pairingClosed" });
    });

    test("is unreachable after 5 s without an answer", async () => {
        const app = await startApp();
        app.device.attachHelper(hangingPeer);

        const result = enterCode(app);
        await advanceTime(5000);

        expect(await result).toEqual({ type: "failed", failure: "unreachable" });
    });

    test("needs a code when its address is typed", async () => {
        const app = await startUnpairedApp();

        expect(await app.pairing.probe(DEFAULT_ENDPOINT)).toEqual({
            type: "needsCode",
            helper: { ...DEFAULT_ENDPOINT, helperId: FAKE_HELPER_ID, name: "Studio desktop" },
        });
    });
});

describe("lockout", () => {
    test("starts at the fifth wrong code and lasts 60 s", async () => {
        const app = await startUnpairedApp();
        for (let attemptCount = 0; attemptCount < 4; attemptCount++) await enterCode(app, WRONG_CODE);
        expect(getLockoutMs(app)).toEqual([]);

        await enterCode(app, WRONG_CODE);
        expect(getLockoutMs(app)).toEqual([60_000]);

        await advanceTime(60_000);
        expect((await enterCode(app)).type).toBe("paired");
    });

    test("is learned from the helper after an app restart", async () => {
        const app = await startUnpairedApp();
        for (let attemptCount = 0; attemptCount < 5; attemptCount++) await enterCode(app, WRONG_CODE);
        await advanceTime(20_000);
        const restartedApp = await startApp(app.device);

        expect((await enterCode(restartedApp)).reason).toBe("lockedOut");
        expect(getLockoutMs(restartedApp)).toEqual([40_000]);
    });

    test("clamps the unsigned retryAfterMs to 60 s", async () => {
        const app = await startUnpairedApp();
        app.proxy.rewriteMessages("pairResult", { retryAfterMs: 1e12 });

        await enterCode(app, WRONG_CODE);

        expect(getLockoutMs(app)).toEqual([60_000]);
    });
});

describe("pairing again", () => {
    test("asks before replacing the secret", async () => {
        const app = await startPairedApp();

        expect(await enterCode(app)).toEqual({ type: "needsConfirmation", computer: app.getComputer() });
        expect(app.device.secretStorage.writtenKeys).toEqual([]);
    });

    test("keeps the computer's name and data", async () => {
        const app = await startPairedApp();
        updateComputer(app.stores, app.computerId, { name: "Office", recentLimit: 3 });
        await app.applyMode();
        app.helper.revokeClients();

        await enterCode(app, FAKE_PAIRING_CODE, FAKE_HELPER_ID);

        expect(getRecords(app.stores.computers)).toMatchObject([{ name: "Office", recentLimit: 3 }]);
        expect(app.getRecentModeIds()).toEqual([TARGET_MODE_ID]);
        expect(app.getStatus()).toBe("online");
    });

    test("removes the old secret on both sides", async () => {
        const app = await startPairedApp();
        const oldClientId = app.getComputer().clientId;

        await enterCode(app, FAKE_PAIRING_CODE, FAKE_HELPER_ID);

        const { clientId } = app.getComputer();
        expect(clientId).not.toBe(oldClientId);
        expect([...app.device.secretStorage.items.keys()]).toEqual([getSecretKey(clientId)]);
        expect(app.helper.getClients()).toMatchObject([{ clientId }]);
    });

    test("with a wrong code keeps the working pairing", async () => {
        const app = await startPairedApp();

        await enterCode(app, WRONG_CODE, FAKE_HELPER_ID);

        expect((await app.restartApp()).getStatus()).toBe("online");
    });
});

describe("forget", () => {
    test("unpairs at an online helper", async () => {
        const app = await startPairedApp();

        await app.pairing.forget(app.computerId);
        await advanceTime();

        expect(app.helper.getClients()).toEqual([]);
    });

    test("deletes the secret and everything stored", async () => {
        const app = await startPairedApp();
        await app.applyMode();

        await app.pairing.forget(app.computerId);
        await advanceTime();

        expect(app.device.secretStorage.items.size).toBe(0);
        expect([...app.device.keyValueStorage.items.values()].join()).not.toContain(app.computerId);
    });

    test("stops retrying and scanning for an offline computer", async () => {
        const app = await startPairedApp();
        app.helper.stop();
        await advanceTime(1000);

        expect(await app.pairing.forget(app.computerId)).toBe(true);

        expect(jest.getTimerCount()).toBe(0);
        expect(app.device.getActiveScanCount()).toBe(0);
    });
});
