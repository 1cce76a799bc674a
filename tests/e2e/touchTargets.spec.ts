import type { Page } from "@playwright/test";

import { getButton, longPress, openModeList, pressButton, swipeLeft } from "../support/browser/userActions";
import { expect, RECENT_CHIP_NAME, test, waitUntilSettled } from "./fixtures";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = "[role=button], [role=checkbox], [role=radio], [role=menuitem], input:not([role=switch])";
/** The diagram is drawn to scale, so its tiles can be small. Each screen's card has the same action. */
const DIAGRAM_TILE_SELECTOR = "[data-testid^=tile-] *";

/** Steps from the Screens screen to each state. */
const STATES: Record<string, (page: Page) => Promise<void>> = {
    async "Computers with a swiped row"(page) {
        await pressButton(page, "Back");
        await swipeLeft(page, getButton(page, /^Studio desktop/));
    },
    async "Add computer"(page) {
        await pressButton(page, "Back");
        await pressButton(page, "Add computer");
    },
    async "Screens after an apply"(page) {
        await pressButton(page, RECENT_CHIP_NAME);
        await pressButton(page, "Apply");
        await expect(getButton(page, "Undo")).toBeVisible();
    },
    async "the Mode list's search"(page) {
        await openModeList(page);
        await pressButton(page, "Search and filter");
        await page.getByLabel("Search modes").fill("1080");
    },
    async "the Mode list's selection"(page) {
        await openModeList(page);
        await pressButton(page, "Select modes");
    },
    "the Mode list": openModeList,
    "the Label editor": openLabelEditor,
    "the Preview sheet": (page) => pressButton(page, RECENT_CHIP_NAME),
    "the Quick menu": (page) => pressButton(page, "Quick menu"),
    "the preset editor": (page) => pressButton(page, /^Save current modes/),
    Settings: (page) => pressButton(page, "Settings"),
};

async function openLabelEditor(page: Page): Promise<void> {
    await openModeList(page);
    await longPress(getButton(page, /^2560 × 1440 · 144 Hz/));
}

function measureControls(page: Page) {
    return page
        .locator(`:is(${CONTROL_SELECTOR}):not(${DIAGRAM_TILE_SELECTOR})`)
        .filter({ visible: true })
        .evaluateAll((controls: HTMLElement[]) =>
            controls.map((control) => ({
                name: control.ariaLabel ?? control.innerText,
                width: control.offsetWidth,
                height: control.offsetHeight,
            })),
        );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [stateName, openState] of Object.entries(STATES)) {
    test(`every control of ${stateName} is at least 44 points wide and high`, async ({ screensPage: page }) => {
        await openState(page);
        await waitUntilSettled(page);
        const controls = await measureControls(page);

        expect(controls.length).toBeGreaterThan(2);
        expect(controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)).toEqual([]);
    });
}

// A platform's switch is lower than 44 points, so the row with its label has to be the target.
for (const [switchName, openState] of [
    ["Show hidden", STATES["the Mode list"]],
    ["Hide this mode", STATES["the Label editor"]],
    ["Start helper at login", STATES.Settings],
] as const) {
    test(`the row of "${switchName}" toggles over a height of 44 points`, async ({ screensPage: page }) => {
        await openState(page);
        const toggle = page.getByRole("switch", { name: switchName });
        await toggle.hover();
        const switchBox = (await toggle.boundingBox())!;
        const labelBox = (await page.getByText(switchName, { exact: true }).boundingBox())!;
        const centerY = switchBox.y + switchBox.height / 2;
        const maxOffset = MIN_TARGET_SIZE / 2 - 1;

        await page.mouse.click(labelBox.x + 10, centerY - maxOffset);
        await expect(toggle).toBeChecked();
        await expect(toggle).toBeEnabled();
        await page.mouse.click(labelBox.x + 10, centerY + maxOffset);
        await expect(toggle).not.toBeChecked();
    });
}
