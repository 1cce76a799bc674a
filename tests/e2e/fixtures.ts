import type { Locator, Page } from "@playwright/test";

import type { FakeHelper } from "@/dev/fakeHelper";

import { test as baseTest, expect } from "../support/browser/fixtures";
import { pairServedHelper, seedApp } from "../support/browser/seedApp";
import { getButton, openComputer } from "../support/browser/userActions";

export const INITIAL_MODE_ID = "2560x1440@144";
export const RECENT_MODE_ID = "1280x720@60";
export const RECENT_CHIP_NAME = "Recent mode 1280 × 720, Wide monitor";

/** Longer than any animation or navigation that a gesture could start. */
const SETTLE_MS = 1000;

interface Fixtures {
    /** The id of `fakeHelper`'s computer, whose Wide monitor has one recent mode. The app is open on Computers. */
    computerId: string;
    /** The same, with the app open on that computer's Screens screen. */
    screensPage: Page;
}

export const test = baseTest.extend<Fixtures>({
    async computerId({ page, fakeHelper }, provide) {
        const pairing = pairServedHelper(fakeHelper);
        const computerId = pairing.computer.id;
        const recents = [{ computerId, screenId: "s1", modeId: RECENT_MODE_ID, selectedAt: 0 }];
        await seedApp(page, [pairing], { recents });
        await page.goto("/");
        await expect(getButton(page, /^Studio desktop, Online/)).toBeVisible();
        await provide(computerId);
    },

    async screensPage({ page, computerId: _computerId }, provide) {
        await openComputer(page);
        await provide(page);
    },
});

export { expect };

export function getCurrentModeId(fakeHelper: FakeHelper, screenId = "s1"): string | undefined {
    return fakeHelper.getScreens().find(({ id }) => id === screenId)?.currentModeId;
}

export function getHeading(page: Page, name: string): Locator {
    return page.getByRole("heading", { name, exact: true });
}

/** Precedes an assertion that something has not happened, which no locator can wait for. */
export async function waitUntilSettled(page: Page): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
}

/** Returns a sample window's width as a fraction of the previewed screen's width. */
export async function measureWindowFraction(page: Page): Promise<number> {
    const screenBox = (await page.getByTestId("preview-screen").boundingBox())!;
    const windowBox = (await page
        .getByTestId(/^preview-window-/)
        .first()
        .boundingBox())!;
    return windowBox.width / screenBox.width;
}
