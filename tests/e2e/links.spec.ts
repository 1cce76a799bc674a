import { createPreviewLink } from "@/domain/deepLink";

import { openColdLink, openWarmLink, readQuickPanelProps } from "../support/browser/deviceActions";
import { getButton, pressButton, tapBackdrop } from "../support/browser/userActions";
import { expect, getCurrentModeId, getHeading, INITIAL_MODE_ID, RECENT_MODE_ID, test } from "./fixtures";

function createLink(computerId: string): string {
    return createPreviewLink({ computerId, screenId: "s1", modeId: RECENT_MODE_ID });
}

for (const [linkKind, openLink] of [
    ["cold", openColdLink],
    ["warm", openWarmLink],
] as const) {
    test(`a ${linkKind} link opens the sheet, where one tap applies`, async ({ page, computerId, fakeHelper }) => {
        await openLink(page, createLink(computerId));
        await expect(getButton(page, "Apply")).toBeEnabled();
        expect(getCurrentModeId(fakeHelper)).toBe(INITIAL_MODE_ID);
        await pressButton(page, "Apply");

        await expect(getButton(page, /^Wide monitor · 1280 × 720/)).toBeVisible();
        expect(getCurrentModeId(fakeHelper)).toBe(RECENT_MODE_ID);
    });

    test(`a ${linkKind} link has Screens and Computers beneath its sheet`, async ({ page, computerId }) => {
        await openLink(page, createLink(computerId));
        await tapBackdrop(page);
        await expect(getHeading(page, "Studio desktop")).toBeVisible();
        await pressButton(page, "Back");

        await expect(getHeading(page, "Computers")).toBeVisible();
    });

    test(`a ${linkKind} link to a forgotten computer says so`, async ({ page, computerId: _computerId }) => {
        await openLink(page, createLink("forgotten"));

        await expect(page.getByText("This computer is no longer paired")).toBeInViewport();
    });
}

test("a cold link shows the cached mode before the helper answers", async ({ page, computerId, fakeHelper }) => {
    fakeHelper.setSilent(true);
    await openColdLink(page, createLink(computerId));
    await expect(getHeading(page, "1280 × 720")).toBeInViewport();
    await expect(getButton(page, "Apply")).toBeDisabled();

    fakeHelper.setSilent(false);
    await expect(getButton(page, "Apply")).toBeEnabled();
});

test("the link that the app publishes for a recent mode opens that mode's sheet", async ({ page, computerId }) => {
    await expect.poll(async () => JSON.stringify(await readQuickPanelProps(page))).toContain(createLink(computerId));
    const { screens } = await readQuickPanelProps(page);

    await openColdLink(page, screens[0].recentModes.find(({ text }) => text === "1280 × 720").url);

    await expect(getHeading(page, "1280 × 720")).toBeVisible();
});
