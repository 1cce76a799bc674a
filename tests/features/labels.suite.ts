import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import {
    createLabel,
    enterText,
    getHeading,
    getModeRow,
    launchApp,
    openLabelEditor,
    openModeList,
    perform,
    press,
    runAccessibilityAction,
} from "@/tests/support/rendered";

const MODE_TEXT = "2560 × 1440 · 120 Hz";

async function openEditor(records = {}) {
    const app = await launchApp({ records });
    await openModeList();
    await openLabelEditor(MODE_TEXT);
    return app;
}

describe("Label editor", () => {
    test("a long-press opens it with a haptic and shows the default label", async () => {
        await openEditor();

        expect(impactAsync).toHaveBeenCalledTimes(1);
        expect(screen.getByText("Native")).toBeOnTheScreen();
        expect(screen.getByLabelText("Custom label")).toHaveDisplayValue("");
    });

    test("an accessibility action opens it too", async () => {
        await launchApp();
        await openModeList();

        await runAccessibilityAction(getModeRow(MODE_TEXT), "Edit label");

        expect(getHeading(MODE_TEXT)).toBeOnTheScreen();
    });

    test("accepts 30 emoji", async () => {
        await openEditor();

        await enterText("Custom label", "👩‍💻".repeat(30));
        await press("Save");

        expect(getModeRow(MODE_TEXT)).toHaveAccessibleName(`${MODE_TEXT} · ${"👩‍💻".repeat(30)}`);
    });

    test("refuses 31 characters and keeps the text", async () => {
        await openEditor();

        await enterText("Custom label", "a".repeat(31));
        await press("Save");

        expect(screen.getByText("Use 30 characters or fewer")).toBeOnTheScreen();
        expect(screen.getByLabelText("Custom label")).toHaveDisplayValue("a".repeat(31));
    });

    test("saving only spaces restores the default label", async () => {
        await openEditor({ labels: [createLabel("2560x1440@120", "Games")] });

        await enterText("Custom label", "   ");
        await press("Save");

        expect(getModeRow(MODE_TEXT)).toHaveAccessibleName(`${MODE_TEXT} · Native`);
    });

    test("closing with typed text asks first, and Keep editing keeps it", async () => {
        await openEditor();
        await enterText("Custom label", "Games");

        await press("Close");
        expect(getHeading("Discard changes?")).toBeOnTheScreen();
        await press("Keep editing");

        expect(screen.getByLabelText("Custom label")).toHaveDisplayValue("Games");
    });

    test("Discard closes it without saving", async () => {
        await openEditor();
        await enterText("Custom label", "Games");

        await press("Close");
        await press("Discard");

        expect(getModeRow(MODE_TEXT)).toHaveAccessibleName(`${MODE_TEXT} · Native`);
    });

    test("typed text can be saved after the screen is unplugged", async () => {
        const { helper } = await openEditor();
        const screens = helper.getScreens();
        await enterText("Custom label", "Games");

        await perform(() => helper.unplugScreen("s1"));
        await press("Save");
        await perform(() => helper.setScreens(screens));

        expect(getModeRow(MODE_TEXT)).toHaveAccessibleName(`${MODE_TEXT} · Games`);
    });
});
