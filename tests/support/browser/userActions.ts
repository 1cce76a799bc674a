/** Steps that a user takes in the app, with real pointer input. */
import { expect, type Locator, type Page } from "@playwright/test";

import type { Endpoint } from "@/types/adapters";

const LONG_PRESS_MS = 700;
const DRAG_STEP_COUNT = 12;

export interface Point {
    x: number;
    y: number;
}

/** Routes under a sheet stay in the DOM, so the last match is the one on top. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true }).last();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
    await getButton(page, name).click();
}

export async function openComputer(page: Page, computerName = "Studio desktop"): Promise<void> {
    await pressButton(page, new RegExp(`^${computerName}, Online`));
}

export async function openModeList(page: Page, screenName = "Wide monitor"): Promise<void> {
    await pressButton(page, new RegExp(`^${screenName} · `));
    await expect(page.getByRole("switch", { name: "Show hidden" })).toBeVisible();
}

/** Scrolls the virtualized list until the row whose label starts with `labelPrefix` is mounted. */
export async function findModeRow(page: Page, labelPrefix: string): Promise<Locator> {
    const list = page.getByTestId("mode-list");
    const row = list.locator(`[aria-label^="${labelPrefix}"]`).first();
    await expect(async () => {
        if (!(await row.isVisible())) {
            await list.hover();
            await page.mouse.wheel(0, 300);
        }
        await expect(row).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 15_000, intervals: [0] });
    await row.scrollIntoViewIfNeeded();
    return row;
}

export async function longPress(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_MS });
}

/** Moves the pointer onto `target` once that has stopped moving, and returns the pointer's position. */
export async function movePointerTo(target: Locator): Promise<Point> {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
    await page.mouse.up();
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
    const { x, y, width, height } = (await target.boundingBox())!;
    await dragPointer(page, { x: x + width - 30, y: y + height / 2 }, { x: x + width - 220, y: y + height / 2 });
}

/** Closes a sheet or the Quick menu. */
export async function tapBackdrop(page: Page): Promise<void> {
    await getButton(page, "Close").click({ position: { x: 5, y: 5 } });
}

export async function enterAddress(page: Page, { address, port }: Endpoint): Promise<void> {
    await page.getByLabel("Address").fill(address);
    await page.getByLabel("Port (optional)").fill(String(port));
    await pressButton(page, "Continue");
}

export async function enterPairingCode(page: Page, code: string): Promise<void> {
    await page.getByLabel("Pairing code").fill(code);
    await pressButton(page, "Pair");
}
