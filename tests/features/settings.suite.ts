import { screen } from "@testing-library/react-native";
import { processColor, useColorScheme } from "react-native";

import appConfig from "@/app.json";
import palettes from "@/constants/theme.json";
import { RESPONSE_TIMEOUT_MS } from "@/constants/timing";
import {
    advanceTime,
    createLabel,
    createRecents,
    getButton,
    getHeading,
    getRecentChips,
    getStyle,
    getSwitch,
    isSwitchOn,
    launchApp,
    openSettings,
    press,
    toggleSwitch,
} from "@/tests/support/rendered";

const LAUNCH_AT_LOGIN = "Start helper at login";

describe("Computer settings", () => {
    async function openWithLabelledRecent() {
        const records = { recents: createRecents(["1280x720@60"]), labels: [createLabel("1280x720@60", "Demo")] };
        await launchApp({ records });
        await openSettings();
    }

    test.each([
        ["Clear recents", "Clear", []],
        ["Clear recents", "Cancel", ["Demo"]],
        ["Reset all labels", "Reset", ["1280 × 720"]],
        ["Reset all labels", "Cancel", ["Demo"]],
    ])("%s, answered with %s, leaves the chips %j", async (action, answer, expectedChips) => {
        await openWithLabelledRecent();

        await press(action);
        expect(getHeading(`${action}?`)).toBeOnTheScreen();
        await press(answer);

        await press("Back");
        expect(getRecentChips()).toEqual(expectedChips);
    });

    test.each([
        ["Shorten recent list", 2, "3"],
        ["Lengthen recent list", 5, "10"],
    ])("%s stops after %i steps, at %s", async (buttonName, stepCount, expectedLimit) => {
        await launchApp();
        await openSettings();

        for (let step = 0; step < stepCount; step++) await press(buttonName);

        expect(screen.getByText(expectedLimit)).toBeOnTheScreen();
        expect(getButton(buttonName)).toBeDisabled();
    });

    test("the launch-at-login switch returns with the helper's error", async () => {
        const { helper } = await launchApp();
        helper.setLaunchAtLoginError("The autostart directory is read-only");
        await openSettings();

        await toggleSwitch(LAUNCH_AT_LOGIN);

        expect(screen.getByText(/The autostart directory is read-only/)).toBeOnTheScreen();
        expect(isSwitchOn(LAUNCH_AT_LOGIN)).toBe(false);
    });

    test("the launch-at-login switch returns when the helper does not answer", async () => {
        const { helper } = await launchApp();
        await openSettings();
        helper.setSilent(true);

        await toggleSwitch(LAUNCH_AT_LOGIN);
        await advanceTime(RESPONSE_TIMEOUT_MS);

        expect(screen.getByText(/^No response/)).toBeOnTheScreen();
        expect(isSwitchOn(LAUNCH_AT_LOGIN)).toBe(false);
    });

    test("the launch-at-login switch is disabled offline", async () => {
        await launchApp({ prepare: ({ helper }) => helper.stop() });

        await openSettings();

        expect(getSwitch(LAUNCH_AT_LOGIN)).toBeDisabled();
    });

    test("Forget returns to Computers", async () => {
        await launchApp();
        await openSettings();

        await press("Forget");
        await press("Forget computer");

        expect(getHeading("No computer paired")).toBeOnTheScreen();
    });
});

describe("Appearance and about", () => {
    const getTitleColor = () => processColor(getStyle(getHeading(/^(Rezmote|Computers)$/)).color);

    test("the default is dark, even on a phone in light mode", async () => {
        await launchApp();

        await press("Appearance and about");

        expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
        expect(getTitleColor()).toBe(processColor(palettes.dark.text));
    });

    test("Light applies at once and survives a restart", async () => {
        const { restart } = await launchApp();
        await press("Appearance and about");

        await press("Light", "radio");
        expect(getTitleColor()).toBe(processColor(palettes.light.text));

        await restart();
        expect(getTitleColor()).toBe(processColor(palettes.light.text));
    });

    test.each(["dark", "light"])("System follows a phone in %s mode", async (scheme) => {
        jest.mocked(useColorScheme).mockReturnValue(scheme);
        await launchApp();
        await press("Appearance and about");

        await press("System", "radio");

        expect(getTitleColor()).toBe(processColor(palettes[scheme].text));
    });

    test("shows the version and the privacy statement", async () => {
        await launchApp();

        await press("Appearance and about");

        expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
        expect(screen.getByText(/no account, server or analytics/)).toBeOnTheScreen();
    });
});
