import { expect } from "@playwright/test";

import { test as baseTest } from "../support/browser/fixtures";
import { pairServedHelper, seedApp } from "../support/browser/seedApp";
import type { StoredPairing, StoredRecords } from "../support/storedData";

/** Longer than a sheet's opening followed by the morph. */
const SETTLE_MS = 900;

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
];

interface Fixtures {
    appearance: "dark" | "light";
    /** Opens the app on Computers with the given stored data. */
    openApp(pairings?: StoredPairing[], records?: StoredRecords): Promise<void>;
    /** Opens the app paired with `fakeHelper`, with the labels, recents and presets of a desk in daily use. */
    openDesk(records?: (computerId: string) => StoredRecords): Promise<StoredPairing>;
    /** Waits until `expectedText` is shown and animations have ended, then saves the screen as `name`. */
    capture(name: string, expectedText: string | RegExp): Promise<void>;
}

function createDeskRecords(computerId: string): StoredRecords {
    const createKeys = (screenId: string, modeIds: string[]) =>
        modeIds.map((modeId) => ({ computerId, screenId, modeId }));
    const createSelection = (screenId: string, screenName: string, modeId: string, modeText: string) => ({
        screenId,
        screenName,
        modeId,
        modeText,
    });
    return {
        labels: [
            { computerId, screenId: "s1", modeId: "1920x1080@60", customLabel: "Presenting", updatedAt: 0 },
            { computerId, screenId: "s3", modeId: "1920x1080@23.976", customLabel: "Films", updatedAt: 0 },
        ],
        recents: [
            ...createKeys("s1", ["1280x720@60", "1920x1080@60", "2560x1440@144"]),
            ...createKeys("s2", ["1800x1169@120x2", "1512x982@120x2"]),
            ...createKeys("s3", ["1920x1080i@50", "1920x1080@23.976", "1920x1080@50"]),
        ].map((key) => ({ ...key, selectedAt: 0 })),
        hiddenModes: createKeys("s1", ["2560x1440@120", "2560x1440@100", "640x480@60"]).map((key) => ({
            ...key,
            hiddenAt: 0,
        })),
        presets: [
            {
                id: "movie-night",
                computerId,
                name: "Movie night",
                selections: [
                    createSelection("s1", "Wide monitor", "1920x1080@60", "1920 × 1080 · 60 Hz"),
                    createSelection("s2", "Built-in display", "1512x982@120x2", "1512 × 982 · 120 Hz"),
                    createSelection("s3", "Living room TV", "3840x2160@24", "3840 × 2160 · 24 Hz"),
                ],
            },
        ],
    };
}

export const test = baseTest.extend<Fixtures>({
    appearance: ["dark", { option: true }],

    openApp: ({ page, appearance }, provide) =>
        provide(async (pairings = [], records = {}) => {
            await seedApp(page, pairings, { appSettings: [{ appearance }], ...records });
            await page.goto("/");
        }),

    openDesk: ({ openApp, fakeHelper }, provide) =>
        provide(async (createRecords) => {
            const pairing = pairServedHelper(fakeHelper);
            const computerId = pairing.computer.id;
            await openApp([pairing], { ...createDeskRecords(computerId), ...createRecords?.(computerId) });
            return pairing;
        }),

    capture: ({ page, appearance, viewport }, provide) =>
        provide(async (name, expectedText) => {
            await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({
                path: `screenshots/${appearance}-${viewport!.width}x${viewport!.height}/${name}.png`,
            });
        }),
});

/** Declares the tests of `declareTests` once for each theme and phone size. */
export function describeVariants(declareTests: () => void): void {
    for (const appearance of ["dark", "light"] as const) {
        for (const viewport of VIEWPORTS) {
            test.describe(`${appearance} ${viewport.width}x${viewport.height}`, () => {
                test.use({ appearance, viewport });
                declareTests();
            });
        }
    }
}
