import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
    advanceTime,
    createHiddenModes,
    createLabel,
    createRecents,
    finishMorph,
    getHeading,
    getLabel,
    getModeRow,
    getWindowFrames,
    getWindowScales,
    launchApp,
    matchMode,
    openModeList,
    openScreens,
    pairSecondComputer,
    perform,
    press,
    scrollTo,
} from "@/tests/support/rendered";

const ROW_HEIGHT = 44;
const RECORDS = {
    recents: createRecents(["1280x720@60", "640x480@60"]),
    labels: [createLabel("1600x900@60", "Demo")],
    hiddenModes: createHiddenModes(["640x480@60"]),
};
/** Row 0 is the screen's heading and row 1 its current mode. */
const CURRENT_ROW = { x: 100, y: 1.5 * ROW_HEIGHT };
const RECENT_ROW = { x: 100, y: 2.5 * ROW_HEIGHT };
const EXPANDER_ROW = { x: 100, y: 4.5 * ROW_HEIGHT };

async function openQuickMenu() {
    const app = await launchApp({ records: RECORDS });
    await press("Quick menu");
    return app;
}

function getItemLabels() {
    return screen.getAllByRole("menuitem").map(getLabel);
}

async function holdRow(position) {
    const slide = createGestureController("quick-menu-slide");
    await perform(() => slide.begin(position));
    await perform(() => slide.activate(position));
    return slide;
}

describe("Quick menu", () => {
    test("lists every screen's current, recent and labelled modes", async () => {
        await openQuickMenu();

        expect(getItemLabels()).toEqual([
            "2560 × 1440 · 144 Hz · Current · Wide monitor",
            "1280 × 720 · 60 Hz · Wide monitor",
            "1600 × 900 · 60 Hz · Demo · Wide monitor",
            "All 19 modes · Wide monitor",
            "1512 × 982 · 120 Hz · Current · Built-in display",
            "All 18 modes · Built-in display",
            "1920 × 1080 · 50 Hz · Current · Living room TV",
            "All 17 modes · Living room TV",
        ]);
    });

    test("all visible modes are one tap further", async () => {
        await openQuickMenu();

        await press("All 19 modes · Wide monitor", "menuitem");

        const modeLabels = getItemLabels().filter((label) => / Hz .*Wide monitor$/.test(label));
        expect(modeLabels).toHaveLength(19);
        expect(modeLabels.join()).not.toContain("640 × 480");
    });

    test("on Computers it shows the last-used computer", async () => {
        await launchApp({ prepare: pairSecondComputer });
        await openScreens("Office PC");
        await press("Back");

        await press("Quick menu");

        expect(getHeading("Office PC")).toBeOnTheScreen();
    });

    test("tapping a row replaces the menu with the Preview sheet", async () => {
        await launchApp({ records: RECORDS });
        await openModeList();
        await press("Quick menu");

        await press(matchMode("1280 × 720"), "menuitem");
        await press("Apply");

        expect(getModeRow("1280 × 720")).toHaveAccessibleName(/Current$/);
    });

    test("hovering a row morphs the preview, and leaving morphs it back", async () => {
        await openQuickMenu();
        const baseFrames = getWindowFrames();
        const hover = createGestureController("quick-menu-hover");

        await perform(() => hover.begin(RECENT_ROW));
        await finishMorph();
        expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);

        await perform(() => hover.end());
        await finishMorph();
        expect(getWindowScales(baseFrames)).toEqual([1, 1, 1, 1, 1, 1]);
    });

    test("holding and sliding morphs the preview, with a haptic for each row", async () => {
        await openQuickMenu();
        const baseFrames = getWindowFrames();
        const slide = await holdRow(CURRENT_ROW);

        await perform(() => slide.update(RECENT_ROW));
        await perform(() => slide.update({ ...RECENT_ROW, x: 110 }));
        await finishMorph();

        expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);
        expect(screen.getByText("Windows look 2× larger")).toBeOnTheScreen();
        expect(selectionAsync).toHaveBeenCalledTimes(2);
    });

    test("releasing on a row opens its Preview sheet without applying", async () => {
        const { getSentMessages } = await openQuickMenu();
        const slide = await holdRow(CURRENT_ROW);

        await perform(() => slide.end(RECENT_ROW));

        expect(getHeading("1280 × 720")).toBeOnTheScreen();
        expect(getSentMessages("apply")).toEqual([]);
    });

    test("a slow tap on “All modes” expands it too", async () => {
        await openQuickMenu();
        const slide = await holdRow(EXPANDER_ROW);

        await perform(() => slide.end(EXPANDER_ROW));

        expect(getItemLabels()).toContain("Fewer modes · Wide monitor");
    });

    test("releasing outside the rows opens nothing", async () => {
        await openQuickMenu();
        const slide = await holdRow(RECENT_ROW);

        await perform(() => slide.end({ ...RECENT_ROW, x: -20 }));

        expect(screen.getByText("Hold and slide to preview")).toBeOnTheScreen();
    });

    test("sliding follows the list's scroll position", async () => {
        await openQuickMenu();
        await scrollTo(screen.getAllByRole("menuitem")[0], ROW_HEIGHT);

        await holdRow(CURRENT_ROW);

        expect(screen.getByText("Windows look 2× larger")).toBeOnTheScreen();
    });

    test("offline it says so and keeps the cached modes", async () => {
        const { helper } = await openQuickMenu();

        await perform(helper.stop);
        await advanceTime(1000);

        expect(screen.getByText("Offline – showing last known modes")).toBeOnTheScreen();
        expect(getItemLabels()).toContain("1280 × 720 · 60 Hz · Wide monitor");
    });
});
