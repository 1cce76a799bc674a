import fc from "fast-check";

import { resizeRectangles } from "./arrangement";

const PROPERTY_OPTIONS = { seed: 47630, numRuns: 1000 };

/** Geometries have the form `WIDTHxHEIGHT+X+Y`, and the index is the id. */
function parseGeometries(geometries) {
    return geometries.map((geometry, index) => {
        const [width, height, x, y] = geometry.split(/[x+]/).map(Number);
        return { id: String(index), x, y, width, height };
    });
}

function resizeGeometry(geometries, index, size) {
    const [{ width, height }] = parseGeometries([size]);
    return resizeRectangles(parseGeometries(geometries), new Map([[String(index), { width, height }]])).map(
        (result) => `${result.width}x${result.height}+${result.x}+${result.y}`,
    );
}

function getIntersectionLengths(a, b) {
    return [
        Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
        Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
    ];
}

const overlaps = (a, b) => getIntersectionLengths(a, b).every((length) => length > 0);

function sharesEdge(a, b) {
    const lengths = getIntersectionLengths(a, b);
    return Math.min(...lengths) === 0 && Math.max(...lengths) > 0;
}

function isConnected(rectangles) {
    const reached = new Set(rectangles.slice(0, 1));
    for (const current of reached)
        rectangles.filter((other) => sharesEdge(current, other)).forEach((r) => reached.add(r));
    return reached.size === rectangles.length;
}

const sizeArbitrary = fc.oneof(
    fc.constantFrom({ width: 1920, height: 1080 }, { width: 1280, height: 720 }, { width: 1080, height: 1920 }),
    fc.record({ width: fc.integer({ min: 320, max: 5120 }), height: fc.integer({ min: 200, max: 2880 }) }),
);

const attachmentArbitrary = fc.record({
    size: sizeArbitrary,
    parentIndex: fc.nat(),
    side: fc.constantFrom("left", "right", "above", "below"),
    offset: fc.oneof(fc.constant(0), fc.integer({ min: -3000, max: 3000 })),
});

/** Each rectangle shares an edge with an earlier one and overlaps none. */
const connectedLayoutArbitrary = fc
    .tuple(sizeArbitrary, fc.array(attachmentArbitrary, { maxLength: 20, size: "max" }))
    .map(([firstSize, attachments]) => {
        const rectangles = [{ id: "0", x: 0, y: 0, ...firstSize }];
        for (const { size, parentIndex, side, offset } of attachments) {
            const parent = rectangles[parentIndex % rectangles.length];
            const x = { left: -size.width, right: parent.width }[side] ?? offset;
            const y = { above: -size.height, below: parent.height }[side] ?? offset;
            const rectangle = { id: String(rectangles.length), x: parent.x + x, y: parent.y + y, ...size };
            const isValid = sharesEdge(rectangle, parent) && !rectangles.some((other) => overlaps(rectangle, other));
            if (isValid) rectangles.push(rectangle);
        }
        return rectangles;
    });

const coordinateArbitrary = fc.integer({ min: -4, max: 4 }).map((step) => step * 640);

/** Gaps, overlaps and mirrors included. */
const arbitraryLayoutArbitrary = fc
    .array(fc.tuple(coordinateArbitrary, coordinateArbitrary, sizeArbitrary), { maxLength: 8 })
    .map((items) => items.map(([x, y, size], index) => ({ id: String(index), x, y, ...size })));

const sizesByIdArbitrary = fc
    .array(fc.tuple(fc.nat(7).map(String), sizeArbitrary), { minLength: 1, maxLength: 4 })
    .map((entries) => new Map(entries));

describe.each([
    {
        name: "a row",
        before: ["2560x1440+0+0", "1920x1080+2560+0", "1280x720+4480+0"],
        index: 0,
        after: ["1280x720+0+0", "1920x1080+1280+0", "1280x720+3200+0"],
    },
    {
        name: "a stack",
        before: ["1920x1080+0+0", "1920x1080+0+1080"],
        index: 0,
        after: ["2560x1440+0+0", "1920x1080+0+1440"],
    },
    {
        name: "a screen at a negative origin",
        before: ["2560x1440+0+0", "1440x900+-1440+300"],
        index: 0,
        after: ["1920x1080+0+0", "1440x900+-1440+300"],
    },
    {
        name: "a vertical offset",
        before: ["2560x1440+0+0", "1920x1080+2560+360"],
        index: 0,
        after: ["1920x1080+0+0", "1920x1080+1920+360"],
    },
    {
        name: "a grid whose first screen shrinks",
        before: ["1920x1080+0+0", "1920x1080+1920+0", "1920x1080+0+1080", "1920x1080+1920+1080"],
        index: 0,
        after: ["1280x720+0+0", "1920x1080+1280+0", "1920x1080+0+1080", "1920x1080+1920+1080"],
    },
    {
        name: "a grid whose first screen grows",
        before: ["1920x1080+0+0", "1920x1080+1920+0", "1920x1080+0+1080", "1920x1080+1920+1080"],
        index: 0,
        after: ["2560x1440+0+0", "1920x1080+2560+0", "1920x1080+0+1440", "1920x1080+2560+1080"],
    },
    {
        name: "an existing gap",
        before: ["1920x1080+0+0", "1920x1080+2000+0"],
        index: 0,
        after: ["1280x720+0+0", "1920x1080+1360+0"],
    },
    {
        name: "an overlap of one pixel from rounding",
        before: ["1707x960+0+0", "1920x1080+1706+0"],
        index: 0,
        after: ["1280x720+0+0", "1920x1080+1279+0"],
    },
    {
        name: "two screens with one origin",
        before: ["1920x1080+0+0", "1280x720+0+0", "1920x1080+1920+0"],
        index: 0,
        after: ["1024x768+0+0", "1280x720+0+0", "1920x1080+1280+0"],
    },
])("$name", ({ before, index, after }) => {
    test("moves the neighbours", () => {
        expect(resizeGeometry(before, index, after[index])).toEqual(after);
    });

    test("is restored by switching back", () => {
        expect(resizeGeometry(after, index, before[index])).toEqual(before);
    });
});

test("slides a neighbour whose offset no longer fits along the shared edge", () => {
    expect(resizeGeometry(["3840x2160+0+0", "1280x720+3840+1440"], 0, "1920x1080")).toEqual([
        "1920x1080+0+0",
        "1280x720+1920+360",
    ]);
});

describe("properties", () => {
    const checkProperty = (layoutArbitrary, check) =>
        fc.assert(
            fc.property(layoutArbitrary, sizesByIdArbitrary, (layout, sizesById) => {
                check(resizeRectangles(layout, sizesById), layout, sizesById);
            }),
            PROPERTY_OPTIONS,
        );

    test("a connected layout stays connected", () => {
        checkProperty(connectedLayoutArbitrary, (result) => expect(isConnected(result)).toBe(true));
    });

    test("a layout without overlaps gets none", () => {
        checkProperty(connectedLayoutArbitrary, (result) =>
            expect(result.filter((a) => result.some((b) => a !== b && overlaps(a, b)))).toEqual([]),
        );
    });

    test("each rectangle has its requested size, in the original order", () => {
        checkProperty(arbitraryLayoutArbitrary, (result, layout, sizesById) =>
            expect(result).toMatchObject(
                layout.map(({ id, width, height }) => ({ id, width, height, ...sizesById.get(id) })),
            ),
        );
    });

    test("the top-left corner of the bounding box stays in place", () => {
        const getCorner = (rectangles) => ["x", "y"].map((axis) => Math.min(...rectangles.map((r) => r[axis])));
        checkProperty(arbitraryLayoutArbitrary, (result, layout) =>
            expect(getCorner(result)).toEqual(getCorner(layout)),
        );
    });

    test("nothing moves when no size changes", () => {
        checkProperty(fc.oneof(connectedLayoutArbitrary, arbitraryLayoutArbitrary), (_result, layout) =>
            expect(resizeRectangles(layout, new Map())).toEqual(layout),
        );
    });
});
