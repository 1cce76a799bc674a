import { createMode, createTvMode } from "@/dev/fakeDesk";

import { formatModeSummary, formatRate, getDefaultLabel } from "./modeText";

test.each([
    [{ isRecommended: true, isNative: true }, "Best for this display"],
    [{ isNative: true }, "Native"],
    [{}, "1080p 50 Hz"],
    [{ tvStandard: null }, null],
])("the default label of a TV mode with %j is %j", (flags, expectedLabel) => {
    expect(getDefaultLabel(createTvMode(1920, 1080, 50, flags))).toBe(expectedLabel);
});

test.each([
    [60, "60 Hz"],
    [59.9999, "60 Hz"],
    [60_000 / 1001, "59.94 Hz"],
    [24_000 / 1001, "23.976 Hz"],
    [0, null],
])("a rate of %d reads %j", (refreshHz, expectedText) => {
    expect(formatRate(createMode(1920, 1080, refreshHz), [])).toBe(expectedText);
});

test("rates that would read the same get a third decimal", () => {
    const modes = [createMode(1920, 1080, 59.939), createMode(1920, 1080, 59.941)];
    expect(modes.map((mode) => formatRate(mode, modes))).toEqual(["59.939 Hz", "59.941 Hz"]);
});

test("summaries tell apart interlaced and high-density variants", () => {
    const modes = [{}, { interlaced: true }, { isHiDpi: true }].map((flags) => createMode(1920, 1080, 50, flags));
    expect(modes.map((mode) => formatModeSummary(mode, modes))).toEqual([
        "1920 × 1080 · 50 Hz",
        "1920 × 1080i · 50 Hz",
        "1920 × 1080 · 50 Hz · 2×",
    ]);
});
