import {
    advanceTime,
    enableFakeTimers,
    OTHER_ENDPOINT,
    OTHER_HELPER_ID,
    startApp,
} from "@/tests/support/serviceHarness";

enableFakeTimers();

const HELPER = { helperId: OTHER_HELPER_ID, name: "Laptop", ...OTHER_ENDPOINT };

let app;
beforeEach(async () => {
    app = await startApp();
    app.device.setDiscoveredHelpers([HELPER]);
});

async function requestScan() {
    const releaseScan = app.scanner.requestScan();
    await advanceTime();
    return releaseScan;
}

async function leaveAndReturn() {
    app.setForeground(false);
    app.setForeground(true);
    await advanceTime();
}

test("nothing scans or prompts until a scan is requested", () => {
    expect(app.device.getActiveScanCount()).toBe(0);
    expect(app.device.accessChecks).toEqual([]);
});

test("a scan stores the helpers and the permission", async () => {
    await requestScan();

    expect(app.stores.discovery.getState()).toEqual({ access: "granted", helpers: [HELPER] });
});

test("requests share one scan, which the last release stops", async () => {
    const releaseFirst = await requestScan();
    const releaseSecond = await requestScan();

    releaseFirst();
    expect(app.device.getActiveScanCount()).toBe(1);

    releaseSecond();
    expect(app.device.getActiveScanCount()).toBe(0);
});

test("the background stops the scan and drops its results", async () => {
    await requestScan();

    app.setForeground(false);

    expect(app.device.getActiveScanCount()).toBe(0);
    expect(app.stores.discovery.getState().helpers).toEqual([]);
});

describe("with the permission denied", () => {
    beforeEach(async () => {
        app.device.setLocalNetworkAccess("denied");
        await requestScan();
    });

    test("the denial is stored", () => {
        expect(app.stores.discovery.getState()).toEqual({ access: "denied", helpers: [] });
    });

    test("a return to the app checks again without a second prompt", async () => {
        await leaveAndReturn();

        expect(app.device.accessChecks).toEqual([{ shouldPrompt: true }, { shouldPrompt: false }]);
    });

    test("helpers appear after the user grants it in the system settings", async () => {
        app.device.setLocalNetworkAccess("granted");
        await leaveAndReturn();

        expect(app.stores.discovery.getState()).toEqual({ access: "granted", helpers: [HELPER] });
    });

    test("a grant is noticed even if the app never left the foreground", async () => {
        app.device.setLocalNetworkAccess("granted");
        app.setForeground(true);
        await advanceTime();

        expect(app.stores.discovery.getState().helpers).toEqual([HELPER]);
    });
});
