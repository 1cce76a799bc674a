import type { Locator, Page } from "@playwright/test";

import { createLargeScreens } from "@/dev/fakeDesk";

import {
    findModeRow,
    getButton,
    longPress,
    openModeList,
    pressButton,
    tapBackdrop,
} from "../support/browser/userActions";
import { expect, getHeading, test, waitUntilSettled } from "./fixtures";

const ROW_NAME = "2048 × 1152 · 60 Hz";

function getModeRows(page: Page): Locator {
    return page.getByTestId("mode-list").getByRole("button", { name: /^\d+ × \d+/ });
}

async function scrollList(page: Page, distance: number): Promise<void> {
    await page.getByTestId("mode-list").hover();
    await page.mouse.wheel(0, distance);
}

test.describe("a short list", () => {
    test.beforeEach(({ screensPage }) => openModeList(screensPage));

    test("a long press opens the Label editor, and its release does not open the preview", async ({ page }) => {
        await longPress(getButton(page, ROW_NAME));
        await waitUntilSettled(page);

        await expect(page.getByLabel("Custom label")).toBeInViewport();
        await expect(page.getByTestId("preview-screen")).toHaveCount(0);
    });

    test("a row opens the preview on the first tap after a long press", async ({ page }) => {
        await longPress(getButton(page, ROW_NAME));
        await tapBackdrop(page);
        await pressButton(page, ROW_NAME);

        await expect(getHeading(page, "2048 × 1152")).toBeInViewport();
    });

    test("a saved label appears on its row", async ({ page }) => {
        await longPress(getButton(page, ROW_NAME));
        await page.getByLabel("Custom label").click();
        await page.keyboard.type("Presenting");
        await pressButton(page, "Save");

        await expect(getButton(page, `${ROW_NAME} · Presenting`)).toContainText("Presenting");
    });

    test("a hidden mode leaves the list and returns with Unhide", async ({ page }) => {
        await longPress(getButton(page, ROW_NAME));
        await page.getByRole("switch", { name: "Hide this mode" }).click();
        await tapBackdrop(page);
        await expect(page.getByText("20 modes · 1 hidden")).toBeVisible();
        await expect(getModeRows(page).filter({ hasText: "2048 × 1152" })).toHaveCount(0);

        await page.getByRole("switch", { name: "Show hidden" }).click();
        await pressButton(page, `Unhide ${ROW_NAME}`);
        await page.getByRole("switch", { name: "Show hidden" }).click();
        await expect(getButton(page, ROW_NAME)).toBeVisible();
    });

    test("multi-select hides exactly the tapped modes", async ({ page }) => {
        await pressButton(page, "Select modes");
        await (await findModeRow(page, "2560 × 1440 · 120 Hz")).click();
        await (await findModeRow(page, ROW_NAME)).click();
        await expect(getHeading(page, "2 selected")).toBeVisible();
        await pressButton(page, "Hide");

        await expect(page.getByText("20 modes · 2 hidden")).toBeVisible();
        await expect(getButton(page, /^2560 × 1440 · 120 Hz/)).toBeHidden();
        await expect(getButton(page, ROW_NAME)).toBeHidden();
    });
});

test.describe("a list of 300 modes", () => {
    const FIRST_ROW_NAME = "3840 × 2880 · 144 Hz";

    test.beforeEach(async ({ screensPage: page, fakeHelper }) => {
        fakeHelper.setScreens(createLargeScreens(300));
        await openModeList(page, "Monitor 1");
        await expect(getButton(page, FIRST_ROW_NAME)).toBeInViewport();
    });

    test("a search after scrolling shows its results from the first one", async ({ page }) => {
        await pressButton(page, "Search and filter");
        await scrollList(page, 10_000);
        await expect(getButton(page, FIRST_ROW_NAME)).toBeHidden();
        await page.getByLabel("Search modes").pressSequentially("3776");

        await expect(getButton(page, "3776 × 2832 · 144 Hz")).toBeInViewport({ ratio: 1 });
        await expect(getModeRows(page).filter({ hasNotText: "3776 × " })).toHaveCount(0);
    });

    test("a tap on a recycled row previews the mode that the row shows", async ({ page }) => {
        await scrollList(page, 100_000);
        await (await findModeRow(page, "3392 × 1908 · 100 Hz")).click();

        await expect(getHeading(page, "3392 × 1908")).toBeInViewport();
    });
});
