import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { layoutArrangement } from "./arrangement";

const BOUNDS = { width: 300, height: 100 };
const TOLERANCE = 1e-6;

const coordinate = fc.integer({ min: -8000, max: 8000 });
const length = fc.integer({ min: 320, max: 8192 });
const screens = fc.uniqueArray(
    fc.record({ origin: fc.tuple(coordinate, coordinate), size: fc.tuple(length, length) }),
    { minLength: 1, maxLength: 16, selector: ({ origin }) => String(origin) },
);

test("no screens give no tiles", () => {
    expect(layoutArrangement([], BOUNDS, 4)).toEqual([]);
});

test("adjacent screens, one at a negative origin, are centred and separated by the gap", () => {
    const left = { origin: [-1000, 0], size: [1000, 1000] };
    const right = { origin: [0, 0], size: [1000, 500] };
    expect(layoutArrangement([left, right], BOUNDS, 4)).toEqual([
        { screens: [left], x: 52, y: 2, width: 96, height: 96 },
        { screens: [right], x: 152, y: 2, width: 96, height: 46 },
    ]);
});

test("mirrored screens share one tile of the larger size", () => {
    const small = { origin: [0, 0], size: [500, 500] };
    const large = { origin: [0, 0], size: [2000, 1000] };
    expect(layoutArrangement([small, large], BOUNDS, 0)).toEqual([
        { screens: [small, large], x: 50, y: 0, width: 200, height: 100 },
    ]);
});

test("every tile has a positive size and lies inside the bounds", () => {
    fc.assert(
        fc.property(screens, fc.nat(20), (screens, gap) => {
            for (const { x, y, width, height } of layoutArrangement(screens, BOUNDS, gap)) {
                const margins = [x, y, BOUNDS.width - x - width, BOUNDS.height - y - height];
                expect(Math.min(width, height)).toBeGreaterThan(0);
                expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test("one scale applies to every size and offset", () => {
    fc.assert(
        fc.property(screens, (screens) => {
            const tiles = layoutArrangement(screens, BOUNDS, 0);
            const scale = tiles[0].width / screens[0].size[0];
            const [firstX, firstY] = screens[0].origin;
            tiles.forEach(({ x, y, width, height }, index) => {
                const origin = [(x - tiles[0].x) / scale + firstX, (y - tiles[0].y) / scale + firstY];
                const expectedValues = [...screens[index].origin, ...screens[index].size];
                expect([...origin, width / scale, height / scale]).toEqual(
                    expectedValues.map((value) => expect.closeTo(value)),
                );
            });
        }),
        PROPERTY_OPTIONS,
    );
});
