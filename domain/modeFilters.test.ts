import { createMode } from "@/dev/fakeDesk";
import { getIds } from "@/tests/support/domainFixtures";

import { getFilterOptions, matchesFilters } from "./modeFilters";

const MODES = [
    createMode(1024, 768, 0),
    createMode(1920, 1200, 60),
    createMode(1920, 1080, 59.94),
    createMode(1920, 1080, 144),
];

test("the most common aspect ratio is offered first", () => {
    expect(getFilterOptions(MODES).aspectRatios).toEqual(["16:9", "4:3", "16:10"]);
});

test("rates are offered as whole numbers, descending, without the unknown rate", () => {
    expect(getFilterOptions(MODES).nominalRates).toEqual([144, 60]);
});

test("a mode must match both filters", () => {
    const filters = { aspectRatio: "16:9", nominalRate: 60 };
    expect(getIds(MODES.filter((mode) => matchesFilters(mode, filters)))).toEqual(["1920x1080@59.94"]);
});
