import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import * as previewCaption from "@/domain/previewCaption";
import {
    createRecents,
    enterText,
    findAncestorWithProp,
    fire,
    getButton,
    getComputerRow,
    getHeading,
    launchApp,
    launchOnPreview,
    openModeList,
    openPreview,
    openScreens,
    openSettings,
    press,
    pressAndroidBack,
    pressTwice,
    queryButton,
    runAccessibilityAction,
    takeConsoleMessages,
} from "@/tests/support/rendered";

describe("Navigation", () => {
    test("two taps on Back in one frame leave one screen", async () => {
        await launchApp();
        await openSettings();

        await pressTwice("Back");

        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("two taps on a chip in one frame open one sheet", async () => {
        await launchApp({ records: { recents: createRecents(["1280x720@60"]) } });
        await openScreens();

        await pressTwice(/^Recent mode/);
        await press("Close");

        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("two taps on Edit label in one frame open one Label editor", async () => {
        await launchOnPreview();

        await pressTwice("Edit label");
        await press("Close");

        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("a render error shows a way back to Computers", async () => {
        jest.spyOn(previewCaption, "describeModeChange").mockImplementation(() => {
            throw new Error("Render failure");
        });
        await launchOnPreview();
        expect(getHeading("Something went wrong")).toBeOnTheScreen();
        expect(takeConsoleMessages()).toEqual([expect.stringContaining("Render failure")]);

        await press("Back to Computers");

        expect(getComputerRow()).toHaveAccessibleName(/Online/);
    });
});

if (Platform.OS === "android") {
    describe("Android back", () => {
        test("closes the sheet, then the screen beneath it", async () => {
            await launchOnPreview();

            await pressAndroidBack();
            expect(getHeading("Studio desktop")).toBeOnTheScreen();

            await pressAndroidBack();
            expect(getHeading("Computers")).toBeOnTheScreen();
        });

        test("closes the Quick menu", async () => {
            await launchApp();
            await press("Quick menu");

            await pressAndroidBack();

            expect(getHeading("Computers")).toBeOnTheScreen();
        });

        test("cancels a dialog", async () => {
            await launchApp();
            await runAccessibilityAction(getComputerRow(), "Forget");

            await fire(findAncestorWithProp(getButton("Cancel"), "onRequestClose"), "requestClose");

            expect(queryButton("Forget computer")).toBeNull();
            expect(getComputerRow()).toBeOnTheScreen();
        });

        test("leaves selection mode, then the search, then the Mode list", async () => {
            await launchApp();
            await openModeList();
            await press("Search and filter");
            await press("Select modes");

            await pressAndroidBack();
            expect(screen.getByLabelText("Search modes")).toBeOnTheScreen();
            await pressAndroidBack();
            expect(getHeading("Wide monitor")).toBeOnTheScreen();
            await pressAndroidBack();
            expect(getHeading("Studio desktop")).toBeOnTheScreen();
        });

        test("closes a sheet before the search beneath it", async () => {
            await launchApp();
            await openModeList();
            await press("Search and filter");
            await openPreview("1280 × 720");

            await pressAndroidBack();

            expect(screen.getByLabelText("Search modes")).toBeOnTheScreen();
        });

        test("asks before discarding a typed label", async () => {
            await launchOnPreview();
            await press("Edit label");
            await enterText("Custom label", "Games");

            await pressAndroidBack();

            expect(getHeading("Discard changes?")).toBeOnTheScreen();
        });
    });
}
