import { screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
    advanceTime,
    applyMode,
    createHiddenModes,
    createLabel,
    createRecents,
    enterText,
    FILMS_PRESET,
    findAncestorWithProp,
    fire,
    getAncestry,
    getAnnouncements,
    getButton,
    getComputerRow,
    getHeading,
    getLabel,
    getTextContrast,
    launchApp,
    launchOnPreview,
    openLabelEditor,
    openModeList,
    openPreview,
    openSettings,
    perform,
    press,
    runAccessibilityAction,
    toggleSwitch,
} from "@/tests/support/rendered";

const MIN_TEXT_CONTRAST = 4.5;
/** Only these translate aria-label for the platform. On any other native view it does nothing. */
const ARIA_HOST_TYPES = ["View", "Text", "TextInput"];
const RECORDS = {
    recents: createRecents(["2560x1440@144", "1280x720@60"]),
    labels: [createLabel("1280x720@60", "Demo"), createLabel("2560x1440@144", "Games"), { screenId: "invalid" }],
    hiddenModes: createHiddenModes(["2560x1440@120"]),
    knownScreens: [{ screenId: "s1", previousModeId: "1600x900@60" }],
    presets: [FILMS_PRESET],
};

/** Goes through the app's screens, sheets, dialogs, banners and toasts, and calls `inspect` on each. */
async function visitEveryState(helper, inspect) {
    const steps = [
        () => runAccessibilityAction(getComputerRow(), "Forget"),
        () => press("Cancel"),
        () => press("Add computer"),
        () => press("Continue"),
        () => press("Back"),
        () => press("Appearance and about"),
        () => press("Back"),
        () => press("Quick menu"),
        () => perform(() => createGestureController("quick-menu-hover").begin({ x: 100, y: 66 })),
        () => press("Preset Films", "menuitem"),
        () => perform(() => helper.unplugScreen("s3")),
        () => press("Edit preset"),
        () => press("Back"),
        () => openSettings(),
        () => press("Back"),
        () => press(/^Built-in display · /),
        () => press("Back"),
        () => press(/^Wide monitor · /),
        () => toggleSwitch("Show hidden"),
        () => openLabelEditor("1280 × 720"),
        () => enterText("Custom label", "a".repeat(31)),
        () => press("Reset to default"),
        () => openPreview("1280 × 720"),
        () => press("Try for 15 s"),
        () => press("Keep"),
        () => perform(() => helper.setRefusal("Mode not available")),
        () => applyMode("1600 × 900"),
        () => press("Close"),
        () => perform(helper.stop),
        () => advanceTime(1000),
        () => openPreview("1600 × 900"),
        () => press("Close"),
        () => press("Back"),
    ];
    for (const step of steps) {
        await step();
        inspect();
    }
}

function findLowContrastTexts() {
    return screen
        .queryAllByText(/./)
        .filter((text) => !isOnArtwork(text) && getTextContrast(text) < MIN_TEXT_CONTRAST)
        .map((text) => `${getLabel(text)}: ${getTextContrast(text).toFixed(2)}`);
}

function isOnArtwork(text) {
    return getAncestry(text).some(({ props }) => props.testID?.startsWith("tile-"));
}

function findIgnoredLabels() {
    return screen.root.queryAll(({ type, props }) => props["aria-label"] && !ARIA_HOST_TYPES.includes(type));
}

describe("Accessibility", () => {
    test.each(["dark", "light"])("all text meets WCAG AA contrast in the %s theme", async (appearance) => {
        const { helper } = await launchApp({ records: { ...RECORDS, appSettings: [{ appearance }] } });
        const failures = new Set();

        await visitEveryState(helper, () => findLowContrastTexts().forEach((failure) => failures.add(failure)));

        expect([...failures]).toEqual([]);
    });

    test("switches, mode rows and spinners carry labels that their native views read", async () => {
        await launchApp({ prepare: ({ helper }) => helper.setDelay(1000) });
        await openModeList();

        await applyMode("1280 × 720");

        expect(findIgnoredLabels().map(getLabel)).toEqual([]);
    });

    test("going offline is announced once", async () => {
        const { helper } = await launchApp();
        await openModeList();

        await perform(helper.stop);
        await advanceTime(1000);

        expect(getAnnouncements()).toEqual(["Offline – showing last known modes"]);
    });

    test("the escape gesture closes a sheet", async () => {
        await launchOnPreview();
        const sheet = findAncestorWithProp(getButton("Apply"), "onAccessibilityEscape");

        await fire(sheet, "accessibilityEscape");

        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });
});
