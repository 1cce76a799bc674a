import { screen } from "@testing-library/react-native";

import {
    advanceTime,
    getButton,
    launchOnPreview,
    openScreens,
    perform,
    press,
    queryButton,
} from "@/tests/support/rendered";

const BACK_BUTTON = "Back to 2560 × 1440, Wide monitor";

async function launchAndApply() {
    const app = await launchOnPreview();
    await press("Apply");
    return app;
}

describe("Undo", () => {
    test("the success toast restores the previous mode", async () => {
        const { getCurrentModeIds } = await launchAndApply();

        await press("Undo");

        expect(getCurrentModeIds()[0]).toBe("2560x1440@144");
        expect(screen.getByText("Switched back to 2560 × 1440")).toBeOnTheScreen();
        expect(queryButton(/^Back to/)).toBeNull();
    });

    test("the card still offers it after the toast has gone", async () => {
        const { getCurrentModeIds } = await launchAndApply();
        await advanceTime(10_000);
        expect(queryButton("Undo")).toBeNull();

        await press(BACK_BUTTON);

        expect(getCurrentModeIds()[0]).toBe("2560x1440@144");
    });

    test("the card still offers it after a restart", async () => {
        const { restart, getCurrentModeIds } = await launchAndApply();
        await restart();
        await openScreens();

        await press(BACK_BUTTON);

        expect(getCurrentModeIds()[0]).toBe("2560x1440@144");
    });

    test("offline, the toast says that it cannot undo and the card's button is disabled", async () => {
        const { helper } = await launchAndApply();
        await perform(helper.stop);

        await press("Undo");

        expect(screen.getByText(/^Can’t undo now/)).toBeOnTheScreen();
        expect(getButton(BACK_BUTTON)).toBeDisabled();
    });

    test("a refused undo shows the error and stays available", async () => {
        const { helper } = await launchAndApply();
        helper.setRefusal("The screen is asleep");

        await press(BACK_BUTTON);

        expect(screen.getByText("The screen is asleep")).toBeOnTheScreen();
        expect(getButton(BACK_BUTTON)).toBeEnabled();
    });
});
