import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { getPreviewWidth, layoutPreview, SAMPLE_WINDOW_NAMES, SAMPLE_WINDOWS } from "./previewGeometry";

const TOLERANCE = 1e-6;
const size = fc.record({ width: fc.integer({ min: 100, max: 8192 }), height: fc.integer({ min: 100, max: 8192 }) });

test.each(SAMPLE_WINDOW_NAMES)("the %s window doubles, unclamped, from 2560 × 1440 to 1280 × 720", (name) => {
    const before = layoutPreview({ width: 2560, height: 1440 }, 320).windows[name];
    const after = layoutPreview({ width: 1280, height: 720 }, 320).windows[name];

    expect([after.width, after.height]).toEqual([2 * before.width, 2 * before.height]);
    expect(Math.max(before.width / 320, before.height / 180)).toBeLessThanOrEqual(0.45);
});

test("a window is its base size × current width ÷ target width, clamped to the rectangle", () => {
    fc.assert(
        fc.property(size, size, fc.constantFrom(...SAMPLE_WINDOW_NAMES), (current, target, name) => {
            const { screen, windows } = layoutPreview(target, 320);
            for (const side of ["width", "height"]) {
                const baseLength = (SAMPLE_WINDOWS[name][side] * 320) / current.width;
                const scaledLength = (baseLength * current.width) / target.width;
                expect(windows[name][side]).toBeCloseTo(Math.min(scaledLength, screen[side]));
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test("every window lies inside the rectangle", () => {
    fc.assert(
        fc.property(size, (mode) => {
            const { screen, windows } = layoutPreview(mode, 320);
            for (const { x, y, width, height } of Object.values(windows)) {
                const margins = [x, y, screen.width - x - width, screen.height - y - height];
                expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test("both modes fit the bounds at their own aspect ratio", () => {
    fc.assert(
        fc.property(size, size, size, (current, target, bounds) => {
            for (const mode of [current, target]) {
                const { screen } = layoutPreview(mode, getPreviewWidth([current, target], bounds));
                expect(screen.width / screen.height).toBeCloseTo(mode.width / mode.height);
                expect(Math.max(screen.width - bounds.width, screen.height - bounds.height)).toBeLessThan(TOLERANCE);
            }
        }),
        PROPERTY_OPTIONS,
    );
});
