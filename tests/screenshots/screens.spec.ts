import { createDeskScreens, createMode, createScreen } from "@/dev/fakeDesk";

import { pairServedHelper } from "../support/browser/seedApp";
import { openComputer, openModeList, pressButton } from "../support/browser/userActions";
import { describeVariants, test } from "./capture";

const [monitor, laptop, television] = createDeskScreens();
const portrait = createScreen({
    id: "s4",
    name: "Portrait monitor",
    origin: [2560, -240],
    modes: [createMode(1080, 1920)],
});

const ARRANGEMENTS = {
    "one-screen": [monitor],
    "mirrored-and-portrait": [monitor, { ...monitor, id: "s5", name: "Projector", isMain: false }, portrait, laptop],
    "six-screens": Array.from({ length: 6 }, (_, index) => ({
        ...television,
        id: `wall${index}`,
        name: index === 0 ? "The wide monitor next to the back window" : `Wall display ${index + 1}`,
        isMain: index === 0,
        origin: [(index % 3) * 1920, Math.floor(index / 3) * 1080],
    })),
};

describeVariants(() => {
    test("Screens", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await openComputer(page);
        await capture("screens", "Living room TV");

        await pressButton(page, "Recent mode 1280 × 720, Wide monitor");
        await pressButton(page, "Apply");
        await capture("screens-after-apply", "Switched to 1280 × 720");
        await pressButton(page, "Undo");
        await page.getByText("Switched back to").waitFor();
        await page.reload();
        await openComputer(page);

        fakeHelper.stop();
        await capture("screens-offline", "Offline – showing last known modes");
        await pressButton(page, "Quick menu");
        await capture("quick-menu-offline", "All 17 modes");
        await page.getByRole("menuitem", { name: /^1280 × 720/ }).click();
        await capture("preview-offline", "this can’t be applied now");
        await page.mouse.click(10, 10);
        await openModeList(page);
        await capture("modes-offline", "Offline – showing last known modes");
    });

    test("Screens while loading", async ({ page, openApp, fakeHelper, capture }) => {
        fakeHelper.setSilent(true);
        await openApp([pairServedHelper(fakeHelper)]);
        await pressButton(page, /^Studio desktop/);
        await capture("screens-skeleton", "Connecting");
        fakeHelper.stop();
        await capture("screens-offline-without-cache", "Computer is offline");
    });

    test("Arrangements", async ({ page, openApp, fakeHelper, capture }) => {
        await openApp([pairServedHelper(fakeHelper)]);
        await openComputer(page);
        for (const [name, screens] of Object.entries(ARRANGEMENTS)) {
            fakeHelper.setScreens(screens);
            await capture(`screens-${name}`, `Online · ${screens.length} screen`);
        }
        fakeHelper.setScreens([]);
        await capture("screens-none", "No screens");
    });

    test("Quick menu", async ({ page, openDesk, capture }) => {
        await openDesk();
        await page.getByText("Online").waitFor();
        await pressButton(page, "Quick menu");
        await capture("quick-menu", "Hold and slide to preview");
        await page.getByRole("menuitem", { name: /Presenting/ }).hover();
        await capture("quick-menu-hover", "Windows look 1.33× larger");
        await page.getByRole("menuitem", { name: "All 17 modes · Wide monitor" }).click();
        await capture("quick-menu-all-modes", "Fewer modes");
    });

    test("Presets", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await openComputer(page);
        await page.getByText("Save current modes").scrollIntoViewIfNeeded();
        await capture("presets", "Movie night");
        await pressButton(page, /^Save current modes/);
        await page.getByLabel("Name", { exact: true }).fill("Everyday");
        await capture("preset-new", "New preset");
        await pressButton(page, "Back");
        await capture("discard-changes", "Discard changes?");
        await pressButton(page, "Discard");

        await pressButton(page, /^Movie night/);
        await capture("preset-preview", "Stays at");
        fakeHelper.unplugScreen("s3");
        await capture("preset-missing-screen", "Not connected");
        await pressButton(page, "Edit preset");
        await capture("preset-edit", "Delete preset");
        await pressButton(page, "Delete preset");
        await capture("preset-delete", "Delete Movie night?");
    });
});
