import { screen, userEvent } from "@testing-library/react-native";

import {
    advanceTime,
    createHiddenModes,
    createRecents,
    enterText,
    findAncestorWithProp,
    getButton,
    getDrawnFrame,
    getHeading,
    getRecentChips,
    launchApp,
    openModeList,
    openScreens,
    perform,
    press,
} from "@/tests/support/rendered";

describe("Screens", () => {
    test("shows a skeleton until the first screens arrive", async () => {
        const { helper } = await launchApp({ prepare: ({ helper }) => helper.setSilent(true) });
        await openScreens();
        expect(screen.getByLabelText("Loading screens")).toBeOnTheScreen();

        await perform(() => helper.setSilent(false));

        expect(screen.queryByLabelText("Loading screens")).toBeNull();
        expect(getButton(/^Wide monitor · /)).toBeOnTheScreen();
    });

    test("shows cached screens before any network reply", async () => {
        const { helper, restart } = await launchApp();
        helper.setSilent(true);

        await restart();
        await openScreens();

        expect(screen.getByText("Connecting · 3 screens")).toBeOnTheScreen();
        expect(getButton("Wide monitor · 2560 × 1440 · 144 Hz · Main")).toBeOnTheScreen();
    });

    test("says when the computer has no screens", async () => {
        await launchApp({ screens: [] });

        await openScreens();

        expect(getHeading("No screens")).toBeOnTheScreen();
    });

    test("pulling to refresh reconnects an offline computer at once", async () => {
        const { helper } = await launchApp({ prepare: ({ helper }) => helper.stop() });
        await openScreens();
        const scrollView = findAncestorWithProp(getHeading("Computer is offline"), "refreshControl");
        helper.start();

        await userEvent.pullToRefresh(scrollView);
        await advanceTime(0);

        expect(screen.getByText("Online · 3 screens")).toBeOnTheScreen();
        expect(scrollView.props.refreshControl.props.refreshing).toBe(false);
    });

    test("the diagram draws the screens at their reported positions", async () => {
        await launchApp();

        await openScreens();

        const [monitor, laptop, television] = ["s1", "s2", "s3"].map((id) => getDrawnFrame(`tile-${id}`));
        expect(laptop.left + laptop.width).toBeLessThanOrEqual(monitor.left);
        expect(monitor.left + monitor.width).toBeLessThanOrEqual(television.left);
        expect(laptop.top).toBeGreaterThan(monitor.top);
        expect(television.top).toBeCloseTo(monitor.top);
    });

    test("tapping a rectangle opens that screen's Mode list", async () => {
        await launchApp();
        await openScreens();

        await press("Screen 1, Wide monitor · Main");

        expect(getHeading("Wide monitor")).toBeOnTheScreen();
    });

    test("a change made on the computer appears unprompted and is not a recent", async () => {
        const { helper } = await launchApp();
        await openScreens();

        await perform(() => helper.setCurrentMode("s1", "1600x900@60"));

        expect(getButton("Wide monitor · 1600 × 900 · 60 Hz · Main")).toBeOnTheScreen();
        expect(getRecentChips()).toEqual([]);
    });

    test("a card shows three recents, skipping hidden and unavailable modes", async () => {
        const recents = createRecents([
            "800x600@60",
            "gone",
            "1280x720@60",
            "1600x900@60",
            "640x480@60",
            "1440x900@60",
        ]);
        await launchApp({ records: { recents, hiddenModes: createHiddenModes(["1280x720@60"]) } });

        await openScreens();

        expect(getRecentChips()).toEqual(["800 × 600", "1600 × 900", "640 × 480"]);
    });

    test("two taps apply a mode: recent chip, Apply", async () => {
        const { getCurrentModeIds } = await launchApp({ records: { recents: createRecents(["1280x720@60"]) } });
        await openScreens();

        await press("Recent mode 1280 × 720, Wide monitor");
        await press("Apply");

        expect(getCurrentModeIds()[0]).toBe("1280x720@60");
        expect(getButton("Wide monitor · 1280 × 720 · 60 Hz · Main")).toBeOnTheScreen();
    });
});

describe("Rename screen", () => {
    async function renameScreen(name) {
        await press("Rename screen");
        await enterText("Name", name);
        await press("Save");
    }

    test("the name appears on the Mode list, the card, the Quick menu and the Quick panel", async () => {
        const { phone } = await launchApp();
        await openModeList();

        await renameScreen("Left");

        expect(getHeading("Left")).toBeOnTheScreen();
        await press("Back");
        expect(getButton(/^Left · /)).toBeOnTheScreen();
        await press("Quick menu");
        expect(getHeading("1 · Left")).toBeOnTheScreen();
        expect(phone.quickPanelSnapshots.at(-1).screens[0].name).toBe("Left");
    });

    test("an empty name restores the reported one", async () => {
        await launchApp({ records: { knownScreens: [{ screenId: "s1", customName: "Left" }] } });
        await openModeList("Left");

        await renameScreen(" ");

        expect(getHeading("Wide monitor")).toBeOnTheScreen();
    });
});
