import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { Platform } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { ReducedMotionConfig, ReduceMotion } from "react-native-reanimated";

import { DISCOVERY_TIMEOUT_MS, SHEET_DURATION_MS } from "@/constants/timing";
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
    getWindowFrames,
    getWindowScales,
    launchApp,
    launchOnPreview,
    MIN_TEXT_CONTRAST,
    openLabelEditor,
    openModeList,
    openPreview,
    openSettings,
    perform,
    press,
    runAccessibilityAction,
    takeConsoleMessages,
    toggleSwitch,
} from "@/tests/support/rendered";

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
        () => advanceTime(DISCOVERY_TIMEOUT_MS),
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

/** A diagram tile's background is an SVG gradient, which has no style to read. */
function isOnArtwork(text) {
    return getAncestry(text).some(({ props }) => props.testID?.startsWith("tile-"));
}

function findIgnoredLabels() {
    return screen.root.queryAll(({ type, props }) => props["aria-label"] && !ARIA_HOST_TYPES.includes(type));
}

describe("Accessibility", () => {
    test.each(["dark", "light"])("all text meets WCAG AA contrast in the %s theme", async (appearance) => {
        const { helper } = await launchApp({
            records: { ...RECORDS, appSettings: [{ appearance }] },
            prepare: ({ phone }) => phone.setDiscoveredHelpers([]),
        });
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

    test("with reduced motion the preview switches without movement", async () => {
        await render(createElement(ReducedMotionConfig, { mode: ReduceMotion.Always }));
        expect(takeConsoleMessages()).toEqual([expect.stringContaining("Reduced motion setting is overwritten")]);
        await launchOnPreview();
        const baseFrames = getWindowFrames();

        await advanceTime(SHEET_DURATION_MS);
        await advanceTime(50);

        expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);
    });

    test("a sheet has no inert adjustable controls", async () => {
        await launchOnPreview();

        expect(screen.queryAllByRole("adjustable")).toEqual([]);
    });

    if (Platform.OS === "ios") {
        test("a toast leaves the app reachable for VoiceOver", async () => {
            await launchOnPreview();

            await press("Apply");

            const overlay = getAncestry(getButton("Undo")).find(({ type }) => type === "RNSFullWindowOverlay");
            expect(overlay).toHaveProp("accessibilityContainerViewIsModal", false);
        });
    }

    test("the escape gesture closes a sheet", async () => {
        await launchOnPreview();
        const sheet = findAncestorWithProp(getButton("Apply"), "onAccessibilityEscape");

        await fire(sheet, "accessibilityEscape");

        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });
});
