import type { Locator, Page } from "@playwright/test";

import { getButton, movePointerTo, pressButton } from "../support/browser/userActions";
import {
    expect,
    getCurrentModeId,
    getHeading,
    measureWindowFraction,
    RECENT_MODE_ID,
    test,
    waitUntilSettled,
} from "./fixtures";

const HOLD_MS = 500;

function getMenuItem(page: Page, name: RegExp): Locator {
    return page.getByRole("menuitem", { name });
}

/** Holds the current mode's row, then slides to the 1280 × 720 row without releasing. */
async function holdAndSlide(page: Page): Promise<void> {
    const end = await movePointerTo(getMenuItem(page, /^1280 × 720/));
    await movePointerTo(getMenuItem(page, /^2560 × 1440/));
    await page.mouse.down();
    await page.waitForTimeout(HOLD_MS);
    await page.mouse.move(end.x, end.y, { steps: 8 });
}

test.beforeEach(async ({ page, computerId: _computerId }) => {
    await pressButton(page, "Quick menu");
    await expect(page.getByText("Hold and slide to preview")).toBeVisible();
});

test("hovering over a mode morphs the preview", async ({ page }) => {
    const initialFraction = await measureWindowFraction(page);
    await getMenuItem(page, /^1280 × 720/).hover();

    await expect(page.getByText("Windows look 2× larger")).toBeVisible();
    await expect.poll(() => measureWindowFraction(page)).toBeCloseTo(2 * initialFraction);
});

test("holding and sliding morphs the preview before the release", async ({ page }) => {
    const initialFraction = await measureWindowFraction(page);
    await holdAndSlide(page);

    await expect.poll(() => measureWindowFraction(page)).toBeCloseTo(2 * initialFraction);
    await expect(getButton(page, "Apply")).toBeHidden();
});

test("releasing a slide opens the sheet of the mode under the pointer", async ({ page }) => {
    await holdAndSlide(page);
    await page.mouse.up();
    await waitUntilSettled(page);

    await expect(getHeading(page, "1280 × 720")).toBeInViewport();
    await expect(page.getByRole("menu")).toBeHidden();
});

test("releasing a slide outside the menu opens nothing", async ({ page, viewport }) => {
    await holdAndSlide(page);
    await page.mouse.move(5, viewport!.height - 5, { steps: 8 });
    await page.mouse.up();
    await waitUntilSettled(page);

    await expect(page.getByText("Hold and slide to preview")).toBeVisible();
    await expect(getButton(page, "Apply")).toBeHidden();
});

test("hovering in a scrolled menu previews the row under the pointer", async ({ page }) => {
    await getMenuItem(page, /^All 20 modes/).click();
    await page.mouse.wheel(0, 600);
    await getMenuItem(page, /^640 × 480/).hover();

    await expect(page.getByText("Windows look 4× larger")).toBeVisible();
});

test("a tapped mode applies from its sheet", async ({ page, fakeHelper }) => {
    await getMenuItem(page, /^1280 × 720/).click();
    await pressButton(page, "Apply");

    await expect.poll(() => getCurrentModeId(fakeHelper)).toBe(RECENT_MODE_ID);
    await expect(getButton(page, "Close")).toBeHidden();
});
