import { screen } from "@testing-library/react-native";

import { createMode, createScreen, createTvMode } from "@/dev/fakeDesk";
import {
    createHiddenModes,
    createRecents,
    getHeading,
    getListedModes,
    getListedSectionsAndModes,
    getModeRow,
    getRecentChips,
    launchApp,
    matchMode,
    openLabelEditor,
    openModeList,
    perform,
    press,
    toggleSwitch,
} from "@/tests/support/rendered";

const SMALL_SCREEN = createScreen({
    id: "s1",
    name: "Wide monitor",
    modes: [createMode(1920, 1080), createMode(1600, 900), createMode(1280, 720)],
});

async function openSmallList(records = {}) {
    await launchApp({ screens: [SMALL_SCREEN], records });
    await openModeList();
}

describe("Mode list", () => {
    test("groups and sorts high-density, standard and TV modes", async () => {
        const modes = [
            createMode(1280, 720),
            createTvMode(1920, 1080, 60, { interlaced: true }),
            createMode(1440, 900, 60, { isHiDpi: true }),
            createMode(2880, 1800, 60, { isNative: true }),
            createTvMode(1920, 1080, 50),
            createMode(2880, 1800, 120, { isRecommended: true }),
        ];
        await launchApp({ screens: [createScreen({ id: "s1", name: "Laptop", modes })] });

        await openModeList("Laptop");

        expect(getListedSectionsAndModes()).toEqual([
            "High-density",
            "1440 × 900 · 60 Hz · high-density",
            "Standard",
            "2880 × 1800 · 120 Hz · Best for this display",
            "2880 × 1800 · 60 Hz · Native",
            "1280 × 720 · 60 Hz · Current",
            "TV",
            "1920 × 1080 · 50 Hz · 1080p 50 Hz",
            "1920 × 1080 · 60 Hz · interlaced · 1080i 60 Hz",
        ]);
    });

    test("shows all recents, not only three", async () => {
        const recents = createRecents(["800x600@60", "1280x720@60", "1600x900@60", "640x480@60"]);
        await launchApp({ records: { recents } });

        await openModeList();

        expect(getRecentChips()).toEqual(["800 × 600", "1280 × 720", "1600 × 900", "640 × 480"]);
    });

    test("with every mode hidden, the current mode stays above “All modes hidden”", async () => {
        await openSmallList({ hiddenModes: createHiddenModes(SMALL_SCREEN.modes.map(({ id }) => id)) });
        expect(getListedModes()).toEqual(["1920 × 1080 · 60 Hz · Current · Hidden"]);
        expect(getHeading("All modes hidden")).toBeOnTheScreen();

        await press("Show hidden");

        expect(getModeRow("1280 × 720")).toHaveAccessibleName(/Hidden$/);
        expect(screen.queryByText("All modes hidden")).toBeNull();
    });

    test("says when its screen is unplugged, and recovers when it returns", async () => {
        const { helper } = await launchApp({ screens: [SMALL_SCREEN] });
        await openModeList();

        await perform(() => helper.unplugScreen("s1"));
        expect(getHeading("Screen not connected")).toBeOnTheScreen();

        await perform(() => helper.plugScreen(SMALL_SCREEN));
        expect(getModeRow("1280 × 720")).toBeOnTheScreen();
    });
});

describe("Selecting modes", () => {
    test("a tap selects a row instead of opening its preview", async () => {
        await openSmallList();
        await press("Select modes");

        await press(matchMode("1280 × 720"));

        expect(getModeRow("1280 × 720")).toBeSelected();
        expect(getHeading("1 selected")).toBeOnTheScreen();
    });

    test("hides several modes at once, with Undo", async () => {
        await openSmallList();
        await press("Select modes");
        await press(matchMode("1280 × 720"));
        await press(matchMode("1600 × 900"));

        await press("Hide");
        expect(getListedModes()).toEqual(["1920 × 1080 · 60 Hz · Current"]);
        expect(screen.getByText("2 modes hidden")).toBeOnTheScreen();

        await press("Undo");
        expect(getListedModes()).toHaveLength(3);
    });

    test("unhides every mode through Select all", async () => {
        await openSmallList({ hiddenModes: createHiddenModes(["1280x720@60", "1600x900@60"]) });
        await toggleSwitch("Show hidden");
        await press("Select modes");

        await press("Select all");
        await press("Unhide");

        expect(getListedModes().slice(1)).toEqual(["1600 × 900 · 60 Hz", "1280 × 720 · 60 Hz"]);
    });

    test("a long-press still opens the Label editor", async () => {
        await openSmallList();
        await press("Select modes");

        await openLabelEditor("1280 × 720");

        expect(screen.getByLabelText("Custom label")).toBeOnTheScreen();
    });
});
