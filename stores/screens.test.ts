import { addDays } from "date-fns/addDays";

import { createDeskScreens } from "@/dev/fakeDesk";
import { createModeRecord } from "@/tests/support/domainFixtures";
import { enableFakeTimers } from "@/tests/support/serviceHarness";
import { openStores } from "@/tests/support/storeHarness";

import { getRecords, setRecords } from "./recordStore";
import { findCachedScreens, getScreenViews, storeReportedScreens, updateKnownScreen } from "./screens";

enableFakeTimers();

const ALL_SCREENS = createDeskScreens();
const WITHOUT_MONITOR = ALL_SCREENS.slice(1);

let stores;

const getUserStores = () => [stores.labels, stores.hiddenModes, stores.recents];
const getRecordCounts = () => getUserStores().map((store) => getRecords(store).length);

function reportAfterDays(dayCount, screens) {
    jest.setSystemTime(addDays(Date.now(), dayCount));
    storeReportedScreens(stores, "c1", screens);
}

beforeEach(async () => {
    stores = await openStores();
    storeReportedScreens(stores, "c1", ALL_SCREENS);
    for (const store of getUserStores()) setRecords(store, [createModeRecord("1280x720@60")]);
});

test("a missing screen's data is kept for 89 days and deleted on the 90th", () => {
    reportAfterDays(0, WITHOUT_MONITOR);

    reportAfterDays(89, WITHOUT_MONITOR);
    expect(getRecordCounts()).toEqual([1, 1, 1]);

    reportAfterDays(1, WITHOUT_MONITOR);
    expect(getRecordCounts()).toEqual([0, 0, 0]);
});

test("time offline does not start the 90 days", () => {
    reportAfterDays(365, WITHOUT_MONITOR);

    expect(getRecordCounts()).toEqual([1, 1, 1]);
});

test("a screen that has returned keeps its data, however long ago it went missing", () => {
    reportAfterDays(0, WITHOUT_MONITOR);
    reportAfterDays(365, ALL_SCREENS);

    expect(getRecordCounts()).toEqual([1, 1, 1]);
});

test("a vanished mode keeps its data", () => {
    const screens = [{ ...ALL_SCREENS[0], modes: ALL_SCREENS[0].modes.slice(0, 1) }];
    reportAfterDays(0, screens);
    reportAfterDays(365, screens);

    expect(getRecordCounts()).toEqual([1, 1, 1]);
});

test("an unchanged listing keeps its identity and gets a new timestamp", () => {
    reportAfterDays(1, createDeskScreens());

    expect(findCachedScreens(stores, "c1").screens).toBe(ALL_SCREENS);
    expect(findCachedScreens(stores, "c1").cachedAt).toBe(Date.now());
});

test("a cached screen can be renamed after its record was lost", () => {
    setRecords(stores.knownScreens, []);

    updateKnownScreen(stores, { computerId: "c1", screenId: "s1" }, { customName: "Left" });

    expect(getScreenViews(stores, "c1")[0].name).toBe("Left");
});
