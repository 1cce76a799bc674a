import { createMode, createScreen } from "@/dev/fakeDesk";
import { createModeRecord, createScreenViews } from "@/tests/support/domainFixtures";

import { buildQuickMenuItems } from "./quickMenu";

const modes = ["current", "other", "labelled", "recent", "hidden"].map((id) => createMode(800, 600, 60, { id }));
const SCREENS = createScreenViews(
    {
        recents: [createModeRecord("recent"), createModeRecord("current")],
        labels: [createModeRecord("labelled"), createModeRecord("hidden")],
        hiddenModes: [createModeRecord("hidden")],
    },
    [createScreen({ id: "s1", modes })],
);

const getItemNames = (presets, expandedScreenId) =>
    buildQuickMenuItems(SCREENS, presets, expandedScreenId).map((item) => item.mode?.id ?? item.type);

test("a screen lists its current, recent and labelled modes once each", () => {
    expect(getItemNames([], null)).toEqual(["heading", "current", "recent", "labelled", "expander"]);
});

test("an expanded screen adds its other visible modes", () => {
    expect(getItemNames([], "s1").slice(4)).toEqual(["expander", "other"]);
});

test("presets follow the screens under their own heading", () => {
    expect(getItemNames([{ id: "p1" }], null).slice(5)).toEqual(["heading", "preset"]);
});
