import { screen } from "@testing-library/react-native";

import {
    advanceTime,
    getButton,
    getRecentChips,
    launchOnPreview,
    openScreens,
    press,
    queryButton,
    setAppState,
} from "@/tests/support/rendered";

async function startTrial() {
    const app = await launchOnPreview();
    await press("Try for 15 s");
    return app;
}

describe("Try for 15 s", () => {
    test("switches the screen and counts down", async () => {
        const { getCurrentModeIds } = await startTrial();
        expect(screen.getByText("Reverts in 15 s")).toBeOnTheScreen();

        await advanceTime(4000);

        expect(screen.getByText("Reverts in 11 s")).toBeOnTheScreen();
        expect(getCurrentModeIds()[0]).toBe("1280x720@60");
    });

    test("Keep keeps the mode, records it and offers Undo", async () => {
        const { getCurrentModeIds } = await startTrial();

        await press("Keep");
        expect(getButton("Undo")).toBeOnTheScreen();
        await advanceTime(15_000);

        expect(getCurrentModeIds()[0]).toBe("1280x720@60");
        expect(getRecentChips()).toEqual(["1280 × 720"]);
    });

    test.each([
        ["Revert", () => press("Revert")],
        ["the timeout", () => advanceTime(15_000)],
    ])("%s restores the previous mode and records nothing", async (_cause, endTrial) => {
        await startTrial();

        await endTrial();

        expect(screen.getByText("Trial ended – 1280 × 720 was not kept")).toBeOnTheScreen();
        expect(getButton("Wide monitor · 2560 × 1440 · 144 Hz · Main")).toBeOnTheScreen();
        expect(getRecentChips()).toEqual([]);
    });

    test("the helper reverts while the app is in the background", async () => {
        const { getCurrentModeIds } = await startTrial();

        await setAppState("background");
        await advanceTime(15_000);
        expect(getCurrentModeIds()[0]).toBe("2560x1440@144");

        await setAppState("active");
        expect(screen.getByText(/was not kept$/)).toBeOnTheScreen();
    });

    test("Keep works after a reconnect", async () => {
        const { getCurrentModeIds } = await startTrial();
        await setAppState("background");
        await advanceTime(5000);
        await setAppState("active");
        expect(screen.getByText("Reverts in 10 s")).toBeOnTheScreen();

        await press("Keep");
        await advanceTime(15_000);

        expect(getCurrentModeIds()[0]).toBe("1280x720@60");
    });

    test("Screens keeps the controls after the sheet is closed", async () => {
        await startTrial();

        await press("Close");
        expect(screen.getByText("Keep this mode on Wide monitor?")).toBeOnTheScreen();
        await press("Keep");

        expect(getRecentChips()).toEqual(["1280 × 720"]);
        expect(queryButton("Keep")).toBeNull();
    });

    test("Screens shows the controls after a restart", async () => {
        const { restart } = await startTrial();
        await restart();
        await openScreens();

        await press("Keep");

        expect(getRecentChips()).toEqual(["1280 × 720"]);
    });

    test("a refused trial shows the error and no countdown", async () => {
        const { helper } = await launchOnPreview();
        helper.setRefusal("Mode not available");

        await press("Try for 15 s");

        expect(screen.getByText("Mode not available")).toBeOnTheScreen();
        expect(queryButton("Keep")).toBeNull();
    });
});
