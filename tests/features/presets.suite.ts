import { screen } from "@testing-library/react-native";

import {
    enterText,
    FILMS_PRESET,
    finishOpeningMorph,
    getButton,
    getDrawnFrame,
    getHeading,
    launchApp,
    openScreens,
    perform,
    press,
    pressTwice,
} from "@/tests/support/rendered";

const INITIAL_MODE_IDS = ["2560x1440@144", "1512x982@120x2", "1920x1080@50"];
const FILMS_MODE_IDS = ["1280x720@60", "1512x982@120x2", "3840x2160@24"];

async function launchWithPreset(preset = FILMS_PRESET) {
    const app = await launchApp({ records: { presets: [preset] } });
    await openScreens();
    return app;
}

async function openPresetSheet(preset = FILMS_PRESET) {
    const app = await launchWithPreset(preset);
    await press(/^Films /);
    return app;
}

async function openPresetEditor() {
    await openPresetSheet();
    await press("Edit preset");
}

describe("Saving a preset", () => {
    test("it holds the current modes of the chosen screens", async () => {
        const { helper, getCurrentModeIds } = await launchWithPreset();
        await press(/^Save current modes/);
        await enterText("Name", "Work");
        await press(/^Living room TV/, "checkbox");
        await press("Save preset");
        await perform(() => ["s1", "s3"].forEach((screenId) => helper.setCurrentMode(screenId, "1024x768@60")));

        await press("Work Changes 1 screen");
        await press("Apply");

        expect(getCurrentModeIds()).toEqual(["2560x1440@144", "1512x982@120x2", "1024x768@60"]);
    });

    test.each([
        [" ", "Enter a name"],
        ["films", "Another preset has this name"],
    ])("the name %j is refused", async (name, expectedError) => {
        await launchWithPreset();
        await press(/^Save current modes/);

        await enterText("Name", name);
        await press("Save preset");

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
    });

    test("it needs a screen", async () => {
        await openPresetEditor();

        await press(/^Wide monitor/, "checkbox");
        await press(/^Living room TV/, "checkbox");
        await press("Save preset");

        expect(screen.getByText("Choose at least one screen")).toBeOnTheScreen();
    });

    test("two taps on Save in one frame store one preset", async () => {
        await launchWithPreset();
        await press(/^Save current modes/);
        await enterText("Name", "Work");

        await pressTwice("Save preset");

        expect(screen.getAllByText("Work")).toHaveLength(1);
    });
});

describe("A preset's sheet", () => {
    test("lists the change for each screen", async () => {
        await openPresetSheet();

        expect(screen.getByText("2560 × 1440 · 144 Hz → 1280 × 720 · 60 Hz")).toBeOnTheScreen();
        expect(screen.getByText("1920 × 1080 · 50 Hz → 3840 × 2160 · 24 Hz")).toBeOnTheScreen();
    });

    test("morphs the diagram to the result", async () => {
        await openPresetSheet();
        const getWidthRatio = () => getDrawnFrame("tile-s3").width / getDrawnFrame("tile-s1").width;
        expect(getWidthRatio()).toBeCloseTo(1920 / 2560, 1);

        await finishOpeningMorph();

        expect(getWidthRatio()).toBeCloseTo(3840 / 1280, 0);
    });

    test("Apply switches every screen in one request", async () => {
        const { getCurrentModeIds, getSentMessages } = await openPresetSheet();

        await press("Apply");

        expect(getCurrentModeIds()).toEqual(FILMS_MODE_IDS);
        expect(getSentMessages("applyModes")).toHaveLength(1);
        expect(getButton("Films In use now")).toBeOnTheScreen();
    });

    test("Undo restores every screen", async () => {
        const { getCurrentModeIds } = await openPresetSheet();
        await press("Apply");

        await press("Undo");

        expect(getCurrentModeIds()).toEqual(INITIAL_MODE_IDS);
    });

    test("names a missing screen and applies nothing", async () => {
        const { helper } = await launchWithPreset();
        await perform(() => helper.unplugScreen("s3"));

        await press("Films Living room TV is not connected");

        expect(screen.getByText("Not connected")).toBeOnTheScreen();
        expect(getButton("Apply")).toBeDisabled();
    });

    test("names a missing mode and substitutes nothing", async () => {
        const [monitorSelection, televisionSelection] = FILMS_PRESET.selections;
        const selections = [monitorSelection, { ...televisionSelection, modeId: "gone" }];

        await openPresetSheet({ ...FILMS_PRESET, selections });

        expect(screen.getByText("3840 × 2160 · 24 Hz is not available")).toBeOnTheScreen();
        expect(getButton("Apply")).toBeDisabled();
    });

    test("opens from the Quick menu", async () => {
        const { getCurrentModeIds } = await launchWithPreset();
        await press("Quick menu");

        await press("Preset Films", "menuitem");
        await press("Apply");

        expect(getCurrentModeIds()).toEqual(FILMS_MODE_IDS);
    });
});

describe("Editing a preset", () => {
    test("renaming keeps its modes", async () => {
        await openPresetEditor();

        await enterText("Name", "Cinema");
        await press("Save preset");

        expect(getButton("Cinema Changes 2 screens")).toBeOnTheScreen();
        expect(screen.queryByText("Films")).toBeNull();
    });

    test("updating takes the current modes", async () => {
        await openPresetEditor();

        await press("Update to current modes");
        await press("Save preset");

        expect(getButton("Films In use now")).toBeOnTheScreen();
    });

    test("deleting asks first", async () => {
        await openPresetEditor();

        await press("Delete preset");
        expect(getHeading("Delete Films?")).toBeOnTheScreen();
        await press("Delete");

        expect(getHeading("Presets")).toBeOnTheScreen();
        expect(screen.queryByText("Films")).toBeNull();
    });

    test("leaving with changes asks first, and Discard saves nothing", async () => {
        await openPresetEditor();
        await press("Update to current modes");

        await press("Back");
        await press("Discard");

        expect(getButton("Films Changes 2 screens")).toBeOnTheScreen();
    });
});
