import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./tests/support/browser/launchOptions";

export default defineConfig({
    globalSetup: "./tests/support/browser/globalSetup.ts",
    testMatch: "*.spec.ts",
    // Playwright empties this directory at the start of a run; concurrent runs each pass their own `--output`.
    outputDir: "test-results",
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: getLaunchOptions(),
        viewport: { width: 390, height: 844 },
        colorScheme: "dark",
        actionTimeout: 15_000,
        screenshot: "only-on-failure",
    },
    projects: [
        { name: "e2e", testDir: "tests/e2e" },
        { name: "screenshots", testDir: "tests/screenshots", use: { deviceScaleFactor: 2 } },
        { name: "system", testDir: "tests/system", workers: 1 },
    ],
});
