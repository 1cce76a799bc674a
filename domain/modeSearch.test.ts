import fc from "fast-check";

import { createDeskScreens, createMode, createTvMode } from "@/dev/fakeDesk";
import { getIds, PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { searchModes } from "./modeSearch";
import { formatModeSummary } from "./modeText";

const MODES = [
    createTvMode(3840, 2160, 23.976, { id: "uhd" }),
    createMode(3840, 1080, 120, { id: "ultrawide" }),
    createMode(2560, 1440, 144, { id: "qhd", isNative: true, isRecommended: true }),
    createMode(1920, 1200, 75, { id: "wuxga" }),
    createMode(1920, 1080, 59.94, { id: "fhd" }),
    createTvMode(1920, 1080, 50, { id: "interlaced", interlaced: true }),
    createMode(1512, 982, 60, { id: "retina", isHiDpi: true }),
    createMode(800, 600, 72, { id: "__proto__" }),
];

const findIds = (query, labels = []) => getIds(searchModes(MODES, query, new Map(labels)));

describe.each([
    [["1080"], ["ultrawide", "fhd", "interlaced"]],
    [
        ["1920x1080", "1920 × 1080", "1920X1080", "1920*1080", "1920 by 1080", "1920 1080", "1920,1080", "Full HD"],
        ["fhd", "interlaced"],
    ],
    [
        ["1920\u04451080", "１９２０ｘ１０８０", "١٩٢٠x١٠٨٠"],
        ["fhd", "interlaced"],
    ],
    [["4k", "4K", "4 k", "UHD", "2160p", "24hz", "23.976", "23,98 Hz", "23.97"], ["uhd"]],
    [["144hz", "144 Hz", "144HZ", "144", "144 fps", "best", "NATIVE", "Best for this display", "1440p"], ["qhd"]],
    [["59,94", "59.94", "59,94 Hz", "59.9", "59hz", "1920x1080@60", "1920x1080p60", "1080p60", "1080 p 60"], ["fhd"]],
    [["16:10", "16 : 10", "16/10", "16x10", "8:5"], ["wuxga"]],
    [["1080i", "1080i50", "1080I 50 Hz", "1920x1080i", "interlaced", "tv 1080"], ["interlaced"]],
    [["retina", "HiDPI", "high density", "2×", "3024x1964"], ["retina"]],
    [
        ["60", "60hz"],
        ["fhd", "retina"],
    ],
    [["800,600", "800x600,72"], ["__proto__"]],
    [["165hz", "12hz", "1234x567", "projector", "constructor", ".*"], []],
])("spellings of %j", (queries, expectedIds) => {
    test.each(queries)("%s", (query) => expect(findIds(query)).toEqual(expectedIds));
});

test("a blank query lists every mode", () => {
    expect(findIds("  ")).toEqual(getIds(MODES));
});

describe("custom labels", () => {
    test.each([
        ["Presenting", "PRESENT"],
        ["Présentation", "presentation"],
        ["Film night", "night film"],
        ["Films 🎬", "🎬"],
        ["Office 🇩🇪", "🇩🇪"],
        ["会议演示", "演示"],
        ["C++ (work)", "c++ (work)"],
        ["Room 101", "101"],
        ["Room101", "101"],
        ["3D films", "3d"],
    ])("%j is found by %j", (label, query) => {
        expect(findIds(query, [["__proto__", label]])).toEqual(["__proto__"]);
    });

    test.each([
        ["Room 1600", "60"],
        ["Talk 2024", "24"],
        ["Top 10800", "1080"],
        ["24k gold", "4k"],
        ["Room 144", "144hz"],
    ])("%j is not found by the number %j", (label, query) => {
        expect(findIds(query, [["__proto__", label]])).toEqual(findIds(query));
    });
});

describe("on the sample desk", () => {
    const screenAndMode = fc
        .constantFrom(...createDeskScreens())
        .chain((screen) => fc.tuple(fc.constant(screen), fc.constantFrom(...screen.modes)));

    test("a mode is found by the text of its row", () => {
        fc.assert(
            fc.property(screenAndMode, ([{ modes }, mode]) => {
                expect(searchModes(modes, formatModeSummary(mode, modes), new Map())).toContain(mode);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test("the list is never empty while a mode is being typed", () => {
        fc.assert(
            fc.property(screenAndMode, fc.constantFrom("x", " × "), ([{ modes }, mode], separator) => {
                const query = `${mode.width}${separator}${mode.height} ${mode.refreshHz} Hz`;
                const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
                expect(prefixes.filter((prefix) => searchModes(modes, prefix, new Map()).length === 0)).toEqual([]);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

test("a label is found by its own text", () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.oneof(fc.string(), fc.string({ unit: "grapheme" })) }), (label) => {
            expect(findIds(label, [["__proto__", label]])).toContain("__proto__");
        }),
        PROPERTY_OPTIONS,
    );
});
