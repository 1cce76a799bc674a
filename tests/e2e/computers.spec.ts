import { getButton, pressButton, swipeLeft } from "../support/browser/userActions";
import { expect, getHeading, test, waitUntilSettled } from "./fixtures";

const ROW_NAME = /^Studio desktop, /;

test.beforeEach(async ({ page, computerId: _computerId }) => {
    await swipeLeft(page, getButton(page, ROW_NAME));
});

test("a swipe reveals the actions and does not open the computer", async ({ page }) => {
    await waitUntilSettled(page);

    await expect(getHeading(page, "Computers")).toBeVisible();
    await expect(getButton(page, "Rename")).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, "Forget")).toBeInViewport({ ratio: 1 });
});

test("a tap on a swiped row closes it, and the next tap opens the computer", async ({ page }) => {
    await pressButton(page, ROW_NAME);
    await expect(getButton(page, "Rename")).toBeHidden();
    await expect(getHeading(page, "Computers")).toBeVisible();

    await pressButton(page, ROW_NAME);
    await expect(getHeading(page, "Studio desktop")).toBeVisible();
});

test("Rename replaces the name with the typed one", async ({ page }) => {
    await pressButton(page, "Rename");
    await page.getByLabel("Name", { exact: true }).fill("Editing suite");
    await pressButton(page, "Save");

    await expect(getButton(page, /^Editing suite, Online/)).toBeVisible();
});

test("Forget removes the pairing from the phone and from the helper", async ({ page, fakeHelper }) => {
    await pressButton(page, "Forget");
    await pressButton(page, "Forget computer");

    await expect(page.getByText("No computer paired")).toBeVisible();
    await expect.poll(fakeHelper.getClients).toEqual([]);
});
