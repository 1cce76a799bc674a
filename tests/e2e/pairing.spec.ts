import type { Page } from "@playwright/test";

import { enterAddress, enterPairingCode, getButton, pressButton } from "../support/browser/userActions";
import { expect, test } from "./fixtures";

test.beforeEach(async ({ page, fakeHelper: _fakeHelper }) => {
    await page.goto("/");
    await pressButton(page, "Add computer");
});

async function openCodeScreen(page: Page): Promise<void> {
    await pressButton(page, /^Studio desktop/);
    await expect(page.getByLabel("Pairing code")).toBeFocused();
}

async function expectScreensOpen(page: Page): Promise<void> {
    await expect(getButton(page, /^Wide monitor · 2560 × 1440/)).toBeVisible();
}

test("a discovered helper pairs with a typed code", async ({ page, fakeHelper }) => {
    await openCodeScreen(page);
    await page.keyboard.type(fakeHelper.pairingCode);
    await pressButton(page, "Pair");

    await expectScreensOpen(page);
    expect(fakeHelper.getClients()).toHaveLength(1);
});

test("an undiscovered helper pairs through its typed address", async ({ page, fakeHelper, discovery }) => {
    discovery.helpers = [];
    await enterAddress(page, fakeHelper);
    await enterPairingCode(page, fakeHelper.pairingCode);

    await expectScreensOpen(page);
});

test("Back after pairing leads to Computers", async ({ page, fakeHelper }) => {
    await openCodeScreen(page);
    await enterPairingCode(page, fakeHelper.pairingCode);
    await expectScreensOpen(page);
    await pressButton(page, "Back");

    await expect(getButton(page, "Studio desktop, Online · 3 screens")).toBeVisible();
});

test("a code pasted from the clipboard with a space and a line break pairs", async ({ page, context }) => {
    await context.grantPermissions(["clipboard-write"]);
    await openCodeScreen(page);
    await page.evaluate(() => navigator.clipboard.writeText("123 456\n"));
    await page.keyboard.press("ControlOrMeta+V");
    await expect(page.getByLabel("Pairing code")).toHaveValue("123456");
    await pressButton(page, "Pair");

    await expectScreensOpen(page);
});

test("typing after a wrong code replaces that code", async ({ page, fakeHelper }) => {
    await openCodeScreen(page);
    await enterPairingCode(page, "654321");
    await expect(page.getByText("Code did not match")).toBeVisible();

    await page.getByLabel("Pairing code").click();
    await page.keyboard.type(fakeHelper.pairingCode);
    await expect(page.getByLabel("Pairing code")).toHaveValue(fakeHelper.pairingCode);
    await pressButton(page, "Pair");

    await expectScreensOpen(page);
});

test("typing after a tap on the first box of a wrong code replaces that code", async ({ page, fakeHelper }) => {
    await openCodeScreen(page);
    await enterPairingCode(page, "654321");
    await expect(page.getByText("Code did not match")).toBeVisible();

    await page.getByLabel("Pairing code").click({ position: { x: 24, y: 30 } });
    await page.keyboard.type(fakeHelper.pairingCode);

    await expect(page.getByLabel("Pairing code")).toHaveValue(fakeHelper.pairingCode);
});
