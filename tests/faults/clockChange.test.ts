import { milliseconds } from "date-fns/milliseconds";

import { getRecords } from "@/stores/recordStore";
import {
    advanceTime,
    enableFakeTimers,
    OTHER_MODE_ID,
    startPairedApp,
    TARGET_MODE_ID,
} from "@/tests/support/serviceHarness";

enableFakeTimers();

const YEAR_MS = milliseconds({ years: 1 });

let app;
beforeEach(async () => {
    app = await startPairedApp();
    await app.applyMode();
});

const shiftClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

async function unplugMonitor() {
    app.helper.unplugScreen("s1");
    await advanceTime();
}

describe.each([
    ["forward", YEAR_MS],
    ["back", -YEAR_MS],
])("with the clock set %s by a year", (_direction, offsetMs) => {
    test("the connection stays up", async () => {
        shiftClock(offsetMs);
        await advanceTime(120_000);

        expect(app.getStatus()).toBe("online");
        expect(app.device.openedEndpoints).toHaveLength(1);
    });

    test("a new recent is still the newest after a restart", async () => {
        shiftClock(offsetMs);
        await app.applyMode(OTHER_MODE_ID);

        expect((await app.restartApp()).getRecentModeIds()).toEqual([OTHER_MODE_ID, TARGET_MODE_ID]);
    });

    test("a trial's countdown is unaffected", async () => {
        await app.applyMode(OTHER_MODE_ID, { kind: "trial" });
        shiftClock(offsetMs);
        await advanceTime(5000);

        expect(app.getTrial().deadline - performance.now()).toBe(10_000);
    });

    test("an unplugged screen keeps its data", async () => {
        await unplugMonitor();
        shiftClock(offsetMs);

        await app.connections.refresh(app.computerId);

        expect(getRecords(app.stores.recents)).toHaveLength(1);
    });

    test("a screen unplugged meanwhile keeps its data once the clock is corrected", async () => {
        shiftClock(offsetMs);
        await unplugMonitor();
        shiftClock(-offsetMs);

        expect(getRecords((await app.restartApp()).stores.recents)).toHaveLength(1);
    });
});

test("time that passes between runs expires an unplugged screen's data", async () => {
    await unplugMonitor();
    shiftClock(milliseconds({ days: 91 }));

    expect(getRecords((await app.restartApp()).stores.recents)).toEqual([]);
});
