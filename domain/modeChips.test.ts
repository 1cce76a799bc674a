import fc from "fast-check";

import { createDeskScreens, createMode, createTvMode } from "@/dev/fakeDesk";
import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { buildModeChips } from "./modeChips";

const getChipTexts = (modes, labels = []) => buildModeChips(modes, new Map(labels)).map(({ text }) => text);

test("a chip reads the custom label, else the TV label, else the size", () => {
    const modes = [createTvMode(1280, 720, 60), createTvMode(1920, 1080, 50), createMode(800, 600, 60)];
    expect(getChipTexts(modes, [[modes[0].id, "Films"]])).toEqual(["Films", "1080p 50 Hz", "800 × 600"]);
});

test("chips of one size add the rate", () => {
    const modes = [createMode(1920, 1080, 60), createMode(1920, 1080, 144)];
    expect(getChipTexts(modes)).toEqual(["1920 × 1080 · 60 Hz", "1920 × 1080 · 144 Hz"]);
});

test("chips of one size and rate add the density", () => {
    const modes = [createMode(1920, 1080), createMode(1920, 1080, 60, { isHiDpi: true })];
    expect(getChipTexts(modes)).toEqual(["1920 × 1080 · 1×", "1920 × 1080 · 2×"]);
});

test("no two chips read the same, even with one label on many modes", () => {
    const modes = fc.constantFrom(...createDeskScreens()).chain(({ modes }) => fc.shuffledSubarray(modes));
    fc.assert(
        fc.property(modes, fc.nat(10), (modes, labelCount) => {
            const labels = modes.slice(0, labelCount).map(({ id }) => [id, "Work"]);
            expect(new Set(getChipTexts(modes, labels)).size).toBe(modes.length);
        }),
        PROPERTY_OPTIONS,
    );
});
