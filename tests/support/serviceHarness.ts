/** Runs the app's services against fake helpers. The calling test file must enable fake timers. */
import { createFakeHelper, type FakeHelperOptions } from "@/dev/fakeHelper";
import { createServices } from "@/services/createServices";
import type { SwitchEvent } from "@/services/switchEvents";
import { findComputer } from "@/stores/computers";
import { findConnection } from "@/stores/connections";
import { getRecords } from "@/stores/recordStore";
import { getScreenViews } from "@/stores/screens";

import { createFrameProxy } from "./frameProxy";
import { createTestAdapters, type TestAdapters } from "./testAdapters";

export const INITIAL_MODE_ID = "2560x1440@144";
export const TARGET_MODE_ID = "1280x720@60";
export const OTHER_MODE_ID = "1920x1080@60";
export const OTHER_ENDPOINT = { address: "192.168.1.77", port: 47630 };
export const OTHER_HELPER_ID = "0b9f6c1e-3d52-4a77-8c10-2f4e5a6b7c8d";

export function enableFakeTimers() {
    beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 2, 9, 30) }));
    afterEach(async () => {
        // A connection that is still opening would otherwise start real timers.
        await advanceTime();
        jest.useRealTimers();
    });
}

/** Advances the fake timers and runs every pending microtask. */
export async function advanceTime(durationMs = 0) {
    await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app in the foreground from what `device` has stored. */
export async function startApp(device: TestAdapters = createTestAdapters()) {
    const services = await createServices(device.adapters);
    const events: SwitchEvent[] = [];
    services.switchEvents.subscribe((event) => events.push(event));
    services.setForeground(true);
    await advanceTime();
    return { ...services, device, events };
}

/** Like `startApp`, with accessors for one paired computer. They default to its screen `s1`. */
export async function startAppWithComputer(device: TestAdapters, computerId: string) {
    const app = await startApp(device);
    const { stores } = app;
    const getScreen = (screenId = "s1") => getScreenViews(stores, computerId)!.find(({ id }) => id === screenId)!;
    return {
        ...app,
        computerId,
        getScreen,
        getComputer: () => findComputer(stores, computerId)!,
        getConnection: () => findConnection(stores, computerId)!,
        getStatus: () => findConnection(stores, computerId)?.status,
        getRecentModeIds: (screenId = "s1") => getScreen(screenId).recentChips.map(({ mode }) => mode.id),
        getLastRequest: () => getRecords(stores.applyRequests).at(-1)!,
        getTrial: () => getRecords(stores.trials)[0],
        async applyMode(modeId = TARGET_MODE_ID, { screenId = "s1", kind = "apply" } = {}) {
            const requestId = app.modes.apply({ computerId, kind, selections: [{ screenId, modeId }] });
            await advanceTime();
            return requestId;
        },
    };
}

/** Returns a device that is paired with a new fake helper, which it reaches through `proxy`. */
export function createPairedDevice(options?: FakeHelperOptions) {
    const device = createTestAdapters();
    const helper = createFakeHelper(options);
    const computer = device.seedPairing(helper);
    const proxy = createFrameProxy(helper);
    device.attachHelper(proxy);
    return { device, helper, proxy, computer };
}

export async function startPairedApp(options?: FakeHelperOptions) {
    const { device, helper, proxy, computer } = createPairedDevice(options);
    const app = await startAppWithComputer(device, computer.id);
    return {
        ...app,
        helper,
        proxy,
        getReceivedMessages: (type: string) => helper.receivedMessages.filter((message) => message.type === type),
        /** Ends this run and starts another from the same storage. */
        restartApp() {
            app.setForeground(false);
            return startAppWithComputer(device, computer.id);
        },
    };
}

/** Starts an app that has no pairing, with a fake helper behind `proxy` at the default endpoint. */
export async function startUnpairedApp(options?: FakeHelperOptions) {
    const app = await startApp();
    const helper = createFakeHelper(options);
    const proxy = createFrameProxy(helper);
    app.device.attachHelper(proxy);
    return { ...app, helper, proxy };
}

/** Pairs a second phone with `helper` and starts its app. */
export function startSecondPhone(helper: ReturnType<typeof createFakeHelper>) {
    const device = createTestAdapters();
    return startAppWithComputer(device, device.seedPairing(helper).id);
}
