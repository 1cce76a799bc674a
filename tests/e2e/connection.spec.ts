import { setAppState } from "../support/browser/deviceActions";
import { enterPairingCode, getButton, openComputer, openModeList, pressButton } from "../support/browser/userActions";
import { expect, getCurrentModeId, RECENT_CHIP_NAME, RECENT_MODE_ID, test } from "./fixtures";

const OFFLINE_TEXT = "Offline – showing last known modes";

test("a stopped helper shows the banner and disables Apply", async ({ screensPage: page, fakeHelper }) => {
    fakeHelper.stop();
    await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
    await pressButton(page, RECENT_CHIP_NAME);

    await expect(getButton(page, "Apply")).toBeDisabled();
});

test("an open sheet can apply once the helper is back", async ({ screensPage: page, fakeHelper }) => {
    await pressButton(page, RECENT_CHIP_NAME);
    fakeHelper.stop();
    await expect(page.getByText(OFFLINE_TEXT)).toBeAttached();
    fakeHelper.start();
    await pressButton(page, "Apply");

    await expect.poll(() => getCurrentModeId(fakeHelper)).toBe(RECENT_MODE_ID);
    await expect(page.getByText(OFFLINE_TEXT)).toBeHidden();
});

test("a change made during the background shows on return", async ({ screensPage: page, fakeHelper }) => {
    await setAppState(page, "background");
    fakeHelper.setCurrentMode("s1", "1600x900@60");
    await setAppState(page, "active");

    await expect(getButton(page, /^Wide monitor · 1600 × 900/)).toBeVisible();
});

test("a reload keeps the recents and the way back", async ({ screensPage: page }) => {
    await openModeList(page);
    await pressButton(page, "2048 × 1152 · 60 Hz");
    await pressButton(page, "Apply");
    await expect(page.getByText("Switched to 2048 × 1152")).toBeVisible();
    await page.reload();
    await openComputer(page);

    await expect(page.getByRole("button", { name: /^Recent mode/ })).toHaveText(["2048 × 1152", "1280 × 720"]);
    await expect(getButton(page, "Back to 2560 × 1440, Wide monitor")).toBeEnabled();
});

test("a reload without the helper shows the cached screens", async ({ screensPage: page, fakeHelper }) => {
    fakeHelper.stop();
    await page.reload();
    await pressButton(page, "Studio desktop, Offline · 3 screens");

    await expect(getButton(page, /^Wide monitor · 2560 × 1440/)).toBeVisible();
});

test("the app contacts only its own origin and the helper", async ({ page, fakeHelper, previewOrigin }) => {
    const contactedOrigins = new Set<string>();
    page.context().on("request", (request) => contactedOrigins.add(new URL(request.url()).origin));
    page.on("websocket", (webSocket) => contactedOrigins.add(new URL(webSocket.url()).origin));

    await page.goto("/");
    await pressButton(page, "Appearance and about");
    await pressButton(page, "Back");
    await pressButton(page, "Add computer");
    await pressButton(page, /^Studio desktop/);
    await enterPairingCode(page, fakeHelper.pairingCode);
    await openModeList(page);
    await pressButton(page, "2048 × 1152 · 60 Hz");
    await pressButton(page, "Apply");
    await expect(page.getByText("Switched to 2048 × 1152")).toBeVisible();

    expect([...contactedOrigins]).toEqual([previewOrigin, `ws://${fakeHelper.address}:${fakeHelper.port}`]);
});
