import { expect, type Page } from "@playwright/test";

import { createDeskScreens } from "@/dev/fakeDesk";

import {
    findModeRow,
    getButton,
    longPress,
    openComputer,
    openModeList,
    pressButton,
} from "../support/browser/userActions";
import { describeVariants, test } from "./capture";

/** Waits for the sheet to arrive, since Playwright would scroll its container to reach a button sooner. */
async function openPreview(page: Page): Promise<void> {
    await pressButton(page, "Recent mode 1280 × 720, Wide monitor");
    await expect(getButton(page, "Apply")).toBeInViewport({ ratio: 1 });
}

describeVariants(() => {
    test("Mode list", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await openComputer(page);
        await openModeList(page, "Built-in display");
        await capture("modes-high-density", "High-density");
        await pressButton(page, "Back");
        await openModeList(page, "Living room TV");
        await findModeRow(page, "1920 × 1080 · 50 Hz · interlaced");
        await capture("modes-tv", "1080i 50 Hz");
        await pressButton(page, "Back");

        await openModeList(page);
        await capture("modes", "20 modes · 3 hidden");
        await page.getByRole("switch", { name: "Show hidden" }).click();
        await capture("modes-show-hidden", "Unhide");
        await page.getByRole("switch", { name: "Show hidden" }).click();
        await pressButton(page, "Rename screen");
        await capture("screen-rename", "Leave empty to use");
        await pressButton(page, "Cancel");

        await pressButton(page, "Select modes");
        await (await findModeRow(page, "2560 × 1440 · 59.95 Hz")).click();
        await (await findModeRow(page, "2048 × 1152")).click();
        await capture("modes-selection", "2 selected");
        await pressButton(page, "Select all");
        await pressButton(page, "Hide");
        await capture("modes-all-hidden", "All modes hidden");
        fakeHelper.unplugScreen("s1");
        await capture("modes-unplugged", "Screen not connected");
    });

    test("Search", async ({ page, openDesk, capture }) => {
        await openDesk();
        await openComputer(page);
        await openModeList(page);
        await pressButton(page, "Search and filter");
        await page.getByLabel("Search modes").fill("1080");
        await pressButton(page, "16:9");
        await capture("modes-search", "Presenting");
        await page.getByLabel("Search modes").fill("8k");
        await capture("modes-no-results", "No modes found");
    });

    test("Label editor", async ({ page, openDesk, capture }) => {
        await openDesk();
        await openComputer(page);
        await openModeList(page);
        await longPress(await findModeRow(page, "2560 × 1440 · 144 Hz"));
        await capture("label-editor", "Hide this mode");
        await page.getByLabel("Custom label").fill("Presenting to the whole office floor");
        await capture("label-editor-too-long", "Use 30 characters or fewer");
        await page.getByLabel("Custom label").fill("Presenting to the whole office");
        await pressButton(page, "Save");
        await capture("modes-long-label", "Presenting to the whole office");
    });

    test("Preview", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await openComputer(page);
        for (const [name, chipName, expectedText] of [
            ["preview-current", "Recent mode 2560 × 1440, Wide monitor", "Current mode"],
            ["preview-more-room", "Recent mode 1800 × 1169, Built-in display", "More room"],
            ["preview-same-size", "Recent mode Films, Living room TV", "Same size"],
        ]) {
            await pressButton(page, chipName);
            await capture(name, expectedText);
            await page.mouse.click(10, 10);
        }
        await openPreview(page);
        await capture("preview", "Windows look 2× larger");
        await pressButton(page, "Now");
        await capture("preview-now", "Windows look 2× larger");
        await pressButton(page, "After");

        fakeHelper.setRefusal("The display did not accept this mode");
        await pressButton(page, "Apply");
        await capture("preview-refused", "The display did not accept this mode");
        const [monitor] = createDeskScreens();
        fakeHelper.setScreens([{ ...monitor, modes: monitor.modes.slice(0, 4) }]);
        await capture("preview-mode-unavailable", "Mode no longer available");
    });

    test("Preview with a slow helper", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await openComputer(page);
        fakeHelper.setSilent(true);
        await openPreview(page);
        await pressButton(page, "Apply");
        await capture("preview-pending", "Apply");
        await capture("preview-no-response", "No response – mode may not have changed");
        fakeHelper.setSilent(false);
        await capture("preview-late-result", "Switched to 1280 × 720");
    });

    test("Trial", async ({ page, openDesk, capture }) => {
        await openDesk();
        await openComputer(page);
        await openPreview(page);
        await pressButton(page, "Try for 15 s");
        await capture("trial", "Keep this mode?");
        await page.mouse.click(10, 10);
        await capture("trial-bar", "Keep this mode on Wide monitor?");
        await pressButton(page, "Revert");
        await capture("trial-reverted", "was not kept");
    });
});
