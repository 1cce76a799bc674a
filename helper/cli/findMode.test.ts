import fc from "fast-check";

import { createDeskScreens, createMode, createScreen } from "../../dev/fakeDesk";
import { findMode } from "./findMode";
import { formatMode } from "./formatting";

const [monitor, laptop, television] = createDeskScreens();

test.each([
    ["1920x1080@59.94", "1920x1080@59.94"],
    [" 1920 × 1080 @ 59,94 Hz ", "1920x1080@59.94"],
    ["1920X1080 60HZ", "1920x1080@60"],
    ["1920*1080 at 24", "1920x1080@24"],
    ["1920x1080_60.00", "1920x1080@60"],
    ["1920x1080@23.98", "1920x1080@23.976"],
    ["1920x1080i 60", "1920x1080i@60"],
    ["1080p60", "1920x1080@60"],
    ["1080i50", "1920x1080i@50"],
    ["576i", "720x576i@50"],
    ["4K 30", "3840x2160@30"],
])("%j names %s", (text, expectedId) => {
    expect(findMode(television, text).id).toBe(expectedId);
});

test("a size without a rate keeps the current rate", () => {
    expect(findMode(television, "1280x720").id).toBe("1280x720@50");
});

test("a size with several other rates lists them", () => {
    expect(() => findMode(monitor, "1024x768")).toThrow("Choose one of: 1024x768 75 Hz, 1024x768 60 Hz.");
});

test("a whole number names a monitor's slightly lower rate", () => {
    expect(findMode(monitor, "2560x1440@60").refreshHz).toBe(59.95);
});

test("60 does not name 59.94", () => {
    expect(() => findMode(television, "720x480@60")).toThrow(/^Mode not available: .* It has 720x480 59.94 Hz.$/);
});

test("a size in both densities keeps the current density", () => {
    const screen = { ...laptop, modes: [createMode(1800, 1169, 120), ...laptop.modes] };

    expect(findMode(screen, "1800x1169").isHiDpi).toBe(true);
});

test("modes that read the same are listed by id", () => {
    const screen = createScreen({ id: "s1", modes: ["a", "b"].map((id) => createMode(800, 600, 60, { id })) });

    expect(() => findMode(screen, "800x600")).toThrow("Choose one of: a, b.");
});

test.each(["", "big", "1920", "1920x", "1920x1080@"])("%j is not a mode", (text) => {
    expect(() => findMode(monitor, text)).toThrow("is not a mode");
});

test("every mode is found by the text that the helper prints for it", () => {
    const modes = fc
        .tuple(fc.constantFrom(720, 1280), fc.integer({ min: 59_900, max: 60_100 }), fc.boolean())
        .map(([width, millihertz, interlaced]) => createMode(width, 720, millihertz / 1000, { interlaced }));
    fc.assert(
        fc.property(fc.uniqueArray(modes, { minLength: 1, selector: ({ id }) => id }), (screenModes) => {
            const screen = createScreen({ id: "s1", modes: screenModes });
            expect(screenModes.map((mode) => findMode(screen, formatMode(mode)))).toEqual(screenModes);
        }),
        { seed: 1 },
    );
});
