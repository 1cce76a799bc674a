import { screen } from "@testing-library/react-native";

import { createMode, createScreen } from "@/dev/fakeDesk";
import {
    createHiddenModes,
    createLabel,
    enterText,
    getButton,
    getHeading,
    getListedModes,
    launchApp,
    openModeList,
    press,
} from "@/tests/support/rendered";

const MODES = [
    createMode(3840, 2160),
    createMode(1920, 1200),
    createMode(1920, 1080, 144),
    createMode(1920, 1080, 59.94),
    createMode(1280, 720),
];

async function openSearch(records = {}) {
    await launchApp({ screens: [createScreen({ id: "s1", name: "Wide monitor", modes: MODES })], records });
    await openModeList();
    await press("Search and filter");
}

/** The size and rate of each listed mode. */
function getResults() {
    return getListedModes().map((label) => label.replace(/ Hz.*/, " Hz"));
}

describe("Search", () => {
    const FULL_HD_RESULTS = ["1920 × 1080 · 144 Hz", "1920 × 1080 · 59.94 Hz"];

    test("understands sizes, names, rates, aspect ratios and labels", async () => {
        const expectedResults = {
            "1080": FULL_HD_RESULTS,
            "1920X1080": FULL_HD_RESULTS,
            "1920 × 1080": FULL_HD_RESULTS,
            "4k": ["3840 × 2160 · 60 Hz"],
            "144hz": ["1920 × 1080 · 144 Hz"],
            "59,94": ["1920 × 1080 · 59.94 Hz"],
            "16:10": ["1920 × 1200 · 60 Hz"],
            PRESENT: ["1280 × 720 · 60 Hz"],
        };
        await openSearch({ labels: [createLabel("1280x720@60", "Presenting")] });

        const results = {};
        for (const query of Object.keys(expectedResults)) {
            await enterText("Search modes", query);
            results[query] = getResults();
        }

        expect(results).toEqual(expectedResults);
    });

    test("aspect ratio and rate filters combine", async () => {
        await openSearch();

        await press("16:9");
        await press("60 Hz");

        expect(getResults()).toEqual(["3840 × 2160 · 60 Hz", "1920 × 1080 · 59.94 Hz", "1280 × 720 · 60 Hz"]);
    });

    test("a second tap clears a filter", async () => {
        await openSearch();
        await press("144 Hz");
        expect(getButton("144 Hz")).toBeSelected();

        await press("144 Hz");

        expect(getResults()).toHaveLength(MODES.length);
    });

    test("without results it offers to reset the search", async () => {
        await openSearch();
        await enterText("Search modes", "8k");
        expect(getHeading("No modes found")).toBeOnTheScreen();

        await press("Reset search");

        expect(screen.getByLabelText("Search modes")).toHaveDisplayValue("");
        expect(getResults()).toHaveLength(MODES.length);
    });

    test("when only hidden modes match, it offers to show them", async () => {
        await openSearch({ hiddenModes: createHiddenModes(["1280x720@60"]) });
        await enterText("Search modes", "720");
        expect(screen.getByText("Only 1 hidden mode matches.")).toBeOnTheScreen();

        await press("Show hidden");

        expect(getResults()).toEqual(["1280 × 720 · 60 Hz"]);
    });

    test("Select all selects only the results", async () => {
        await openSearch();
        await enterText("Search modes", "1080");

        await press("Select modes");
        await press("Select all");

        expect(getHeading("2 selected")).toBeOnTheScreen();
    });
});
