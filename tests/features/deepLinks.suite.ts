import { screen } from "@testing-library/react-native";

import { createMode, createScreen } from "@/dev/fakeDesk";
import {
    advanceTime,
    COMPUTER_ID,
    createModeLink,
    createRecents,
    enterText,
    getButton,
    getHeading,
    launchApp,
    launchOnPreview,
    openLink,
    perform,
    press,
} from "@/tests/support/rendered";

/** Both start from an app that has cached the computer's screens, as the Quick panel's links do. */
const LINK_OPENERS = [
    ["cold", (app, url) => app.restart(url)],
    ["warm", (_app, url) => openLink(url)],
];

describe.each(LINK_OPENERS)("A %s link", (_start, open) => {
    test("from the Quick panel and Apply are two taps", async () => {
        const app = await launchApp({ records: { recents: createRecents(["1280x720@60"]) } });

        await open(app, app.phone.quickPanelSnapshots.at(-1).screens[0].recentModes[0].url);
        await press("Apply");

        expect(app.getCurrentModeIds()[0]).toBe("1280x720@60");
    });

    test("never applies a mode by itself", async () => {
        const app = await launchApp();

        await open(app, `${createModeLink("1280x720@60")}?apply=true`);
        await advanceTime(5000);

        expect(getHeading("1280 × 720")).toBeOnTheScreen();
        expect(new Set(app.helper.receivedMessages.map(({ type }) => type))).toEqual(new Set(["getScreens"]));
    });

    test("puts Screens and Computers beneath the sheet", async () => {
        const app = await launchApp();
        await press("Appearance and about");

        await open(app, createModeLink("1280x720@60"));

        await press("Close");
        expect(getHeading("Studio desktop")).toBeOnTheScreen();
        await press("Back");
        expect(getHeading("Computers")).toBeOnTheScreen();
    });

    test("carries ids that contain /, @, % and spaces", async () => {
        const [screenId, modeId] = ["DP-1/left 100%", "1280/720 @60%20"];
        const modes = [createMode(2560, 1440), createMode(1280, 720, 60, { id: modeId })];
        const app = await launchApp({ screens: [createScreen({ id: screenId, modes })] });

        await open(app, createModeLink(modeId, screenId));
        await press("Apply");

        expect(app.getCurrentModeIds()).toEqual([modeId]);
    });

    test.each([
        ["a missing segment", `rezmote://preview/${COMPUTER_ID}/s1`, "Computers", "This link is not valid"],
        ["a broken escape", `rezmote://preview/${COMPUTER_ID}/s1/%E0%A4%A`, "Computers", "This link is not valid"],
        ["a forgotten computer", "rezmote://preview/other/s1/m1", "Computers", "This computer is no longer paired"],
        ["an unplugged screen", createModeLink("1280x720@60", "s9"), "Studio desktop", "This screen is not connected"],
        ["a vanished mode", createModeLink("gone"), "Wide monitor", "This mode is no longer available"],
    ])("with %s lands on the nearest screen and says why", async (_fault, url, expectedTitle, expectedMessage) => {
        const app = await launchApp();

        await open(app, url);

        expect(getHeading(expectedTitle)).toBeOnTheScreen();
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe("Links", () => {
    test("the sheet appears from the cache, and Apply enables when the connection is up", async () => {
        const { helper, restart } = await launchApp();
        helper.setSilent(true);

        await restart(createModeLink("1280x720@60"));
        expect(getHeading("1280 × 720")).toBeOnTheScreen();
        expect(getButton("Apply")).toBeDisabled();

        await perform(() => helper.setSilent(false));
        expect(getButton("Apply")).toBeEnabled();
    });

    test("without a cache the sheet waits for the computer", async () => {
        const { helper } = await launchApp({
            url: createModeLink("1280x720@60"),
            prepare: ({ helper }) => helper.setSilent(true),
        });
        expect(getHeading("Waiting for the computer")).toBeOnTheScreen();

        await perform(() => helper.setSilent(false));

        expect(getButton("Apply")).toBeEnabled();
    });

    test("a second link replaces the first one's sheet", async () => {
        await launchOnPreview();

        await openLink(createModeLink("1600x900@60"));

        expect(getHeading("1600 × 900")).toBeOnTheScreen();
        await press("Close");
        expect(getHeading("Studio desktop")).toBeOnTheScreen();
    });

    test("a link asks before discarding a typed label, then opens its sheet", async () => {
        await launchOnPreview();
        await press("Edit label");
        await enterText("Custom label", "Games");

        await openLink(createModeLink("1600x900@60"));
        await press("Discard");

        expect(getHeading("1600 × 900")).toBeOnTheScreen();
    });
});
