import { FAKE_PAIRING_CODE } from "@/dev/fakeDesk";
import { getRecords } from "@/stores/recordStore";
import {
    advanceTime,
    enableFakeTimers,
    OTHER_MODE_ID,
    startPairedApp,
    startSecondPhone,
    startUnpairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT } from "@/tests/support/testAdapters";

enableFakeTimers();

const runTwice = (action) => Promise.all([action(), action()]);

test("two phones that apply at once agree on the mode, and each keeps its own recent", async () => {
    const app = await startPairedApp();
    const secondPhone = await startSecondPhone(app.helper);
    app.helper.setDelay(500);

    await app.applyMode(TARGET_MODE_ID);
    await secondPhone.applyMode(OTHER_MODE_ID);
    await advanceTime(1000);

    const phones = [app, secondPhone];
    expect(phones.map((phone) => phone.getScreen().currentModeId)).toEqual([OTHER_MODE_ID, OTHER_MODE_ID]);
    expect(phones.map((phone) => phone.getRecentModeIds())).toEqual([[TARGET_MODE_ID], [OTHER_MODE_ID]]);
});

test("an apply during another phone's trial is refused with the reason", async () => {
    const app = await startPairedApp();
    const secondPhone = await startSecondPhone(app.helper);
    await secondPhone.applyMode(OTHER_MODE_ID, { kind: "trial" });

    await app.applyMode();

    expect(app.getLastRequest()).toMatchObject({ state: "refused", errorText: expect.stringContaining("being tried") });
});

describe("a double tap", () => {
    test("on Apply sends one request", async () => {
        const app = await startPairedApp();

        await runTwice(() => app.applyMode());

        expect(app.getReceivedMessages("apply")).toHaveLength(1);
    });

    test("on Pair creates one pairing", async () => {
        const app = await startUnpairedApp();

        await runTwice(() => app.pairing.pair(DEFAULT_ENDPOINT, FAKE_PAIRING_CODE));

        expect(app.helper.getClients()).toHaveLength(1);
        expect(getRecords(app.stores.computers)).toHaveLength(1);
    });

    test("on Pair with a wrong code uses one attempt", async () => {
        const app = await startUnpairedApp();

        const results = await runTwice(() => app.pairing.pair(DEFAULT_ENDPOINT, "000000"));

        expect(results.map(({ remainingAttemptCount }) => remainingAttemptCount)).toEqual([4, 4]);
    });

    test("on Forget leaves no connection", async () => {
        const app = await startPairedApp();

        expect(await runTwice(() => app.pairing.forget(app.computerId))).toEqual([true, true]);

        await advanceTime(60_000);
        expect(getRecords(app.stores.connections)).toEqual([]);
        expect(app.device.openedEndpoints).toHaveLength(1);
    });
});
