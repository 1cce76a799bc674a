import { createMode, createTvMode } from "@/dev/fakeDesk";
import { getIds } from "@/tests/support/domainFixtures";

import { buildModeSections } from "./modeSections";

const getSectionIds = (modes, hasHiDpi) =>
    buildModeSections(modes, hasHiDpi).map(({ title, modes }) => [title, getIds(modes)]);

const MIXED_MODES = [
    createTvMode(1920, 1080, 50, { id: "tv", isHiDpi: true }),
    createMode(1920, 1200, 60, { id: "standard" }),
    createMode(1512, 982, 60, { id: "dense", isHiDpi: true }),
];

test("sections are high-density, standard and TV, and isTv decides first", () => {
    expect(getSectionIds(MIXED_MODES, true)).toEqual([
        ["High-density", ["dense"]],
        ["Standard", ["standard"]],
        ["TV", ["tv"]],
    ]);
});

test("without hasHiDpi all other modes form one list", () => {
    expect(getSectionIds(MIXED_MODES, false)).toEqual([
        ["Standard", ["standard", "dense"]],
        ["TV", ["tv"]],
    ]);
});

test("width, height and rate descend", () => {
    const modes = [createMode(1920, 1200), createMode(1920, 1080, 144), createMode(1920, 1080), createMode(1600, 1200)];
    expect(getSectionIds([...modes].reverse(), true)).toEqual([["Standard", getIds(modes)]]);
});

test("TV modes sort by lines, then progressive first, then rate", () => {
    const modes = [
        createTvMode(1920, 1080, 50),
        createTvMode(1920, 1080, 24),
        createTvMode(1920, 1080, 60, { interlaced: true }),
        createTvMode(1280, 720, 60),
        createTvMode(1440, 576, 50),
    ];
    expect(getSectionIds([...modes].reverse(), false)).toEqual([["TV", getIds(modes)]]);
});
