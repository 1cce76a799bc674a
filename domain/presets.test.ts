import { createScreenViews } from "@/tests/support/domainFixtures";

import { getCandidateSelections, planPreset } from "./presets";

const SCREENS = createScreenViews();

function getStatuses(...selectionIds) {
    const selections = selectionIds.map(([screenId, modeId]) => ({ screenId, modeId }));
    const { status, steps } = planPreset({ selections }, SCREENS);
    return [status, steps.map((step) => step.status)];
}

test("a preset that changes a screen is applicable", () => {
    expect(getStatuses(["s1", "1280x720@60"], ["s3", "1920x1080@50"])).toEqual([
        "applicable",
        ["changed", "unchanged"],
    ]);
});

test("a preset of the current modes is current", () => {
    expect(getStatuses(["s1", "2560x1440@144"])).toEqual(["current", ["unchanged"]]);
});

test("a missing screen or mode is named and makes the preset unavailable", () => {
    expect(getStatuses(["s1", "1280x720@60"], ["s3", "vanished"], ["s9", "1280x720@60"])).toEqual([
        "unavailable",
        ["changed", "modeMissing", "screenMissing"],
    ]);
});

test("candidates are the stored selections, then the current modes of the other screens", () => {
    const storedSelections = ["s1", "s2"].map((screenId) => ({ screenId, modeId: "stored" }));
    expect(getCandidateSelections(storedSelections, SCREENS)).toEqual([
        ...storedSelections,
        { screenId: "s3", modeId: "1920x1080@50", screenName: "Living room TV", modeText: "1920 × 1080 · 50 Hz" },
    ]);
});
