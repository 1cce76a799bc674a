import { screen, within } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { createMode, createScreen } from "@/dev/fakeDesk";
import {
    advanceTime,
    createModeLink,
    finishMorph,
    finishOpeningMorph,
    getAnnouncements,
    getButton,
    getDrawnFrame,
    getHeading,
    getRecentChips,
    getWindowFrames,
    getWindowScales,
    launchOnPreview,
    openLink,
    perform,
    press,
    pressTwice,
    queryButton,
    setAppState,
} from "@/tests/support/rendered";

const NO_RESPONSE_TEXT = "No response – mode may not have changed";

describe("Preview sheet", () => {
    test("states the effect and the mode's details", async () => {
        await launchOnPreview();

        expect(getHeading("1280 × 720")).toBeOnTheScreen();
        expect(screen.getByText("Windows look 2× larger")).toBeOnTheScreen();
        expect(screen.getByLabelText("Refresh 60 Hz")).toBeOnTheScreen();
        expect(screen.getByLabelText("Aspect 16:9")).toBeOnTheScreen();
    });

    test("the rectangle morphs to the mode's aspect ratio", async () => {
        await launchOnPreview("800x600@60");
        const before = getDrawnFrame("preview-screen");

        await finishOpeningMorph();

        const after = getDrawnFrame("preview-screen");
        expect(before.width / before.height).toBeCloseTo(16 / 9);
        expect(after.width / after.height).toBeCloseTo(4 / 3);
    });

    test("Now and After replay the morph", async () => {
        await launchOnPreview();
        const baseFrames = getWindowFrames();
        await finishOpeningMorph();

        await press("Now");
        await finishMorph();
        expect(getWindowScales(baseFrames)).toEqual([1, 1, 1, 1, 1, 1]);

        await press("After");
        await finishMorph();
        expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);
    });

    test("the current mode cannot be applied", async () => {
        await launchOnPreview("2560x1440@144");

        expect(screen.getByText("Current mode")).toBeOnTheScreen();
        expect(getButton("Apply")).toBeDisabled();
        expect(getButton("Try for 15 s")).toBeDisabled();
    });

    test("leads to the Label editor without a long-press", async () => {
        await launchOnPreview();

        await press("Edit label");

        expect(screen.getByLabelText("Custom label")).toBeOnTheScreen();
    });

    test("says when its mode is no longer available", async () => {
        const { helper } = await launchOnPreview();

        await perform(() => helper.setScreens([createScreen({ id: "s1", modes: [createMode(2560, 1440)] })]));

        expect(getHeading("Mode no longer available")).toBeOnTheScreen();
        expect(queryButton("Apply")).toBeNull();
    });

    test("a closed socket disables Apply at once", async () => {
        const { helper } = await launchOnPreview();

        await perform(helper.stop);

        expect(screen.getByText("Connecting to the computer…")).toBeOnTheScreen();
        expect(getButton("Apply")).toBeDisabled();
    });
});

describe("Apply", () => {
    async function applyWithDelay(delayMs) {
        const app = await launchOnPreview();
        app.helper.setDelay(delayMs);
        await press("Apply");
        return app;
    }

    test("shows a spinner until the helper confirms, then closes the sheet", async () => {
        await applyWithDelay(3000);
        expect(getButton("Apply")).toBeBusy();
        expect(within(getButton("Apply")).getByLabelText("Waiting")).toBeOnTheScreen();

        await advanceTime(3000);

        expect(queryButton("Apply")).toBeNull();
        expect(getRecentChips()).toEqual(["1280 × 720"]);
    });

    test("two taps in one frame send one request and close only the sheet", async () => {
        const { getSentMessages } = await launchOnPreview();

        await pressTwice("Apply");

        expect(getSentMessages("apply")).toHaveLength(1);
        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("after 10 s without a result it says so and asks for the screens again", async () => {
        const { getSentMessages } = await applyWithDelay(15_000);

        await advanceTime(9999);
        expect(screen.queryByText(NO_RESPONSE_TEXT)).toBeNull();
        await advanceTime(1);

        expect(screen.getByText(NO_RESPONSE_TEXT)).toBeOnTheScreen();
        expect(getSentMessages("getScreens")).toHaveLength(2);
    });

    test("a late success clears the message and records the mode", async () => {
        await applyWithDelay(15_000);
        await advanceTime(10_000);

        await advanceTime(5000);

        expect(screen.queryByText(NO_RESPONSE_TEXT)).toBeNull();
        expect(getRecentChips()).toEqual(["1280 × 720"]);
    });

    test.each([
        ["success", null, "Switched to 1280 × 720"],
        ["refusal", "Mode not available", "Mode not available"],
    ])("a toast reports a %s after the sheet was closed", async (_result, refusal, expectedText) => {
        const { helper } = await applyWithDelay(3000);
        helper.setRefusal(refusal);
        await press("Close");

        await advanceTime(3000);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("a pending request blocks the screen's other modes", async () => {
        await applyWithDelay(3000);

        await openLink(createModeLink("1600x900@60"));
        expect(getButton("Apply")).toBeDisabled();

        await advanceTime(3000);
        expect(getButton("Apply")).toBeEnabled();
    });

    test("a refused mode can be applied again", async () => {
        const { helper, getCurrentModeIds } = await launchOnPreview();
        helper.setRefusal("The screen is asleep");
        await press("Apply");
        helper.setRefusal(null);

        await press("Apply");

        expect(getCurrentModeIds()[0]).toBe("1280x720@60");
        expect(screen.queryByText("The screen is asleep")).toBeNull();
    });

    test("a result that was lost in the background is confirmed by the next screens", async () => {
        await applyWithDelay(3000);

        await setAppState("background");
        await advanceTime(3000);
        await setAppState("active");

        expect(getRecentChips()).toEqual(["1280 × 720"]);
    });

    test.each([
        ["success", null, "Switched to 1280 × 720", NotificationFeedbackType.Success],
        ["refusal", "Mode not available", "Mode not available", NotificationFeedbackType.Error],
    ])("a %s is announced once, with a haptic", async (_result, refusal, expectedText, expectedHaptic) => {
        const { helper } = await launchOnPreview();
        helper.setRefusal(refusal);

        await press("Apply");

        expect(getAnnouncements().filter((text) => text === expectedText)).toHaveLength(1);
        expect(jest.mocked(notificationAsync).mock.calls).toEqual([[expectedHaptic]]);
    });
});
