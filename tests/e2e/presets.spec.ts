import type { FakeHelper } from "@/dev/fakeHelper";

import { getButton, pressButton } from "../support/browser/userActions";
import { expect, test } from "./fixtures";

const PRESET_MODE_IDS = ["2560x1440@144", "1512x982@120x2", "1920x1080@50"];
const CHANGED_MODE_IDS = ["1280x720@60", "1512x982@120x2", "3840x2160@60"];

function getCurrentModeIds(fakeHelper: FakeHelper): string[] {
    return fakeHelper.getScreens().map(({ currentModeId }) => currentModeId);
}

test.beforeEach(async ({ screensPage: page, fakeHelper }) => {
    await pressButton(page, /^Save current modes/);
    await page.getByLabel("Name", { exact: true }).fill("Everyday");
    await pressButton(page, "Save preset");
    await expect(getButton(page, /^Everyday/)).toContainText("In use now");

    fakeHelper.setCurrentMode("s1", CHANGED_MODE_IDS[0]);
    fakeHelper.setCurrentMode("s3", CHANGED_MODE_IDS[2]);
    await expect(getButton(page, /^Everyday/)).toContainText("Changes 2 screens");
});

test("a preset applies to all its screens, and Undo restores them", async ({ page, fakeHelper }) => {
    await pressButton(page, /^Everyday/);
    await pressButton(page, "Apply");
    await expect.poll(() => getCurrentModeIds(fakeHelper)).toEqual(PRESET_MODE_IDS);

    await pressButton(page, "Undo");
    await expect.poll(() => getCurrentModeIds(fakeHelper)).toEqual(CHANGED_MODE_IDS);
});

test("a preset applies from the Quick menu", async ({ page, fakeHelper }) => {
    await pressButton(page, "Quick menu");
    await page.getByRole("menuitem", { name: "Preset Everyday" }).click();
    await pressButton(page, "Apply");

    await expect.poll(() => getCurrentModeIds(fakeHelper)).toEqual(PRESET_MODE_IDS);
});

test("a preset's diagram morphs to the resulting arrangement", async ({ page }) => {
    const measureTileWidth = async (screenId: string) =>
        (await page.getByTestId(`tile-${screenId}`).last().boundingBox())!.width;
    const measureWidthRatio = async () => (await measureTileWidth("s1")) / (await measureTileWidth("s3"));
    await pressButton(page, /^Everyday/);

    await expect.poll(measureWidthRatio).toBeCloseTo(2560 / 1920, 1);
    await pressButton(page, "Now");
    await expect.poll(measureWidthRatio).toBeCloseTo(1280 / 3840, 1);
});

test("a deleted preset leaves the list", async ({ page }) => {
    await pressButton(page, /^Everyday/);
    await pressButton(page, "Edit preset");
    await pressButton(page, "Delete preset");
    await pressButton(page, "Delete");

    await expect(getButton(page, /^Save current modes/)).toBeVisible();
    await expect(getButton(page, /^Everyday/)).toBeHidden();
});
