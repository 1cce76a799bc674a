/** The app in Chromium, the real helper and a real Xorg. `xrandr` reads every result. */
import type { Page } from "@playwright/test";

import { LOOPBACK_ADDRESS } from "@/dev/httpServer";

import { test as baseTest, expect } from "../support/browser/fixtures";
import {
    enterAddress,
    enterPairingCode,
    findModeRow,
    getButton,
    openModeList,
    pressButton,
} from "../support/browser/userActions";
import { type Environment, readXrandrLayout, runXrandr, startXorg } from "./support/displayServers";
import { startHelperProcess } from "./support/helperProcess";
import { INITIAL_GEOMETRY, SHRUNK_GEOMETRY } from "./support/helperSuite";

const test = baseTest.extend<{ environment: Environment }>({
    /** The environment of an Xorg whose helper the app has paired with. The app is open on Screens. */
    async environment({ page, pageGuard, previewOrigin }, provide) {
        const xorg = await startXorg();
        const extraArguments = ["--allow-origin", previewOrigin];
        let helper;
        try {
            helper = await startHelperProcess(xorg.environment, { extraArguments });
            const endpoint = { address: LOOPBACK_ADDRESS, port: helper.port };
            pageGuard.allowEndpoint(endpoint);
            await page.goto("/");
            await pressButton(page, "Add computer");
            await enterAddress(page, endpoint);
            await enterPairingCode(page, helper.pairingCode);
            await expect(getButton(page, /^DUMMY0 · 2560 × 1440/)).toBeVisible();
            await provide(xorg.environment);
        } finally {
            await helper?.stop();
            await xorg.stop();
        }
    },
});

async function expectGeometry(environment: Environment, expectedGeometry: string[]): Promise<void> {
    const readGeometry = async () =>
        (await readXrandrLayout(environment)).map(({ width, height, x, y }) => `${width}x${height}+${x}+${y}`);
    await expect.poll(readGeometry).toEqual(expectedGeometry);
}

async function openPreview(page: Page): Promise<void> {
    await openModeList(page, "DUMMY0");
    await (await findModeRow(page, "1280 × 720 · 60 Hz")).click();
    await expect(page.getByText("Windows look 2× larger")).toBeVisible();
}

test("Apply switches a screen from 2560 × 1440 to 1280 × 720 with its neighbours adjacent", async ({
    page,
    environment,
}) => {
    await openPreview(page);
    await expectGeometry(environment, INITIAL_GEOMETRY);
    await pressButton(page, "Apply");

    await expect(getButton(page, /^1280 × 720 · 60 Hz.* · Current$/)).toBeVisible();
    await expectGeometry(environment, SHRUNK_GEOMETRY);
});

test("a change made with xrandr appears unprompted", async ({ page, environment }) => {
    await runXrandr(environment, "--output DUMMY2 --mode 1920x1080_60");

    await expect(getButton(page, /^DUMMY2 · 1920 × 1080/)).toBeVisible();
});

test("Undo restores the whole layout", async ({ page, environment }) => {
    await openPreview(page);
    await pressButton(page, "Apply");
    await expectGeometry(environment, SHRUNK_GEOMETRY);
    await pressButton(page, "Undo");

    await expect(page.getByText("Switched back to 2560 × 1440")).toBeVisible();
    await expectGeometry(environment, INITIAL_GEOMETRY);
});

test("Revert during a trial restores the whole layout", async ({ page, environment }) => {
    await openPreview(page);
    await pressButton(page, "Try for 15 s");
    await expectGeometry(environment, SHRUNK_GEOMETRY);
    await pressButton(page, "Revert");

    // The timeout ends before the helper's own timer could revert the trial.
    await expect(page.getByText("was not kept")).toBeVisible({ timeout: 8000 });
    await expectGeometry(environment, INITIAL_GEOMETRY);
});
