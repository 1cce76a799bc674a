import { test as baseTest, expect } from "@playwright/test";

import { createFakeHelper, type FakeHelper, type FakeHelperOptions } from "@/dev/fakeHelper";
import { LOOPBACK_ADDRESS } from "@/dev/httpServer";
import { DISCOVERY_PATH, type DiscoveryState } from "@/dev/previewInterface";
import { serveFakeHelper } from "@/dev/serveFakeHelper";
import type { RunningServer } from "@/helper/server/webSocketServer";
import type { Endpoint } from "@/types/adapters";

import { createPageGuard, type PageGuard } from "./pageGuard";

export type ServedFakeHelper = FakeHelper & Endpoint;

interface Fixtures {
    /** Pass it to the real helper's `--allow-origin`. */
    previewOrigin: string;
    /** Fails the test on a console error, an uncaught error or a request to an unknown host. */
    pageGuard: PageGuard;
    /** What the app discovers. Assign to its fields; the app polls it twice a second. */
    discovery: DiscoveryState;
    /** Serves a fake helper on a free port and adds it to `discovery`. */
    startFakeHelper(options?: FakeHelperOptions): Promise<ServedFakeHelper>;
    /** The default fake helper, started only for tests that name it. */
    fakeHelper: ServedFakeHelper;
}

const NOTCHED_PHONE_MIN_HEIGHT = 800;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0 };

export const test = baseTest.extend<Fixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    previewOrigin: ({}, provide) => provide(String(process.env.REZMOTE_PREVIEW_ORIGIN)),

    baseURL: ({ previewOrigin }, provide) => provide(previewOrigin),

    async page({ page, viewport }, provide) {
        const isNotched = (viewport?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", {
            insets: isNotched ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS,
        });
        await provide(page);
    },

    pageGuard: [
        async ({ page, previewOrigin }, provide) => {
            const pageGuard = createPageGuard(page, previewOrigin);
            await provide(pageGuard);
            expect(pageGuard.getViolations()).toEqual([]);
        },
        { auto: true },
    ],

    async discovery({ page }, provide) {
        const state: DiscoveryState = { access: "granted", helpers: [] };
        await page.route(`**${DISCOVERY_PATH}`, (route) => route.fulfill({ json: state }));
        await provide(state);
    },

    async startFakeHelper({ discovery, pageGuard, previewOrigin }, provide) {
        const runningHelpers: { fakeHelper: FakeHelper; server: RunningServer }[] = [];
        await provide(async (options) => {
            const fakeHelper = createFakeHelper(options);
            const server = await serveFakeHelper(fakeHelper, { allowedOrigins: [previewOrigin] });
            runningHelpers.push({ fakeHelper, server });
            const endpoint = { address: LOOPBACK_ADDRESS, port: server.port };
            pageGuard.allowEndpoint(endpoint);
            discovery.helpers.push({ helperId: fakeHelper.helperId, name: fakeHelper.name, ...endpoint });
            return { ...fakeHelper, ...endpoint };
        });
        for (const { fakeHelper, server } of runningHelpers) {
            fakeHelper.stop();
            await server.close();
        }
    },

    fakeHelper: async ({ startFakeHelper }, provide) => provide(await startFakeHelper()),
});

export { expect };
