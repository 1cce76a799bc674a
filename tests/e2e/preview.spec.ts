import type { Page } from "@playwright/test";

import {
    dragPointer,
    findModeRow,
    getButton,
    movePointerTo,
    openModeList,
    pressButton,
    tapBackdrop,
} from "../support/browser/userActions";
import {
    expect,
    getCurrentModeId,
    getHeading,
    INITIAL_MODE_ID,
    measureWindowFraction,
    RECENT_CHIP_NAME,
    RECENT_MODE_ID,
    test,
    waitUntilSettled,
} from "./fixtures";

async function openPreview(page: Page): Promise<void> {
    await pressButton(page, RECENT_CHIP_NAME);
    await expect(getButton(page, "Apply")).toBeInViewport({ ratio: 1 });
}

test("Apply from the Mode list switches the screen and moves the tick", async ({ screensPage: page, fakeHelper }) => {
    await openModeList(page);
    await (await findModeRow(page, "1920 × 1080 · 120 Hz")).click();
    await pressButton(page, "Apply");

    await expect(getButton(page, "Apply")).toBeHidden();
    await expect(getButton(page, "1920 × 1080 · 120 Hz · Current")).toBeVisible();
    expect(getCurrentModeId(fakeHelper)).toBe("1920x1080@120");
});

test("a recent mode applies in two taps", async ({ screensPage: page, fakeHelper }) => {
    await pressButton(page, RECENT_CHIP_NAME);
    await pressButton(page, "Apply");

    await expect(getButton(page, /^Wide monitor · 1280 × 720/)).toBeVisible();
    expect(getCurrentModeId(fakeHelper)).toBe(RECENT_MODE_ID);
});

test("a double tap on Apply sends one request", async ({ screensPage: page, fakeHelper }) => {
    fakeHelper.setDelay(500);
    await openPreview(page);
    await getButton(page, "Apply").dblclick();

    await expect(page.getByText("Switched to 1280 × 720")).toBeVisible();
    expect(fakeHelper.receivedMessages.filter(({ type }) => type === "apply")).toHaveLength(1);
});

test("the windows are drawn twice as wide at half the resolution", async ({ screensPage: page }) => {
    await openPreview(page);
    await pressButton(page, "Now");
    await waitUntilSettled(page);
    const initialFraction = await measureWindowFraction(page);
    await pressButton(page, "After");

    await expect.poll(() => measureWindowFraction(page)).toBeCloseTo(2 * initialFraction);
});

test("dragging the sheet down closes it without applying", async ({ screensPage: page, fakeHelper, viewport }) => {
    await openPreview(page);
    const start = await movePointerTo(getHeading(page, "1280 × 720"));
    await dragPointer(page, start, { x: start.x, y: viewport!.height - 10 });

    await expect(getButton(page, "Close")).toBeHidden();
    await expect(getHeading(page, "Studio desktop")).toBeVisible();
    expect(getCurrentModeId(fakeHelper)).toBe(INITIAL_MODE_ID);
});

test("a tap on the backdrop closes only the sheet", async ({ screensPage: page }) => {
    await openPreview(page);
    await tapBackdrop(page);
    await waitUntilSettled(page);

    await expect(getButton(page, "Apply")).toBeHidden();
    await expect(getHeading(page, "Studio desktop")).toBeVisible();
});
