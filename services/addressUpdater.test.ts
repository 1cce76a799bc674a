import { FAKE_HELPER_ID } from "@/dev/fakeDesk";
import { createFakeHelper } from "@/dev/fakeHelper";
import { advanceTime, enableFakeTimers, OTHER_ENDPOINT, startPairedApp } from "@/tests/support/serviceHarness";
import { DEFAULT_ENDPOINT } from "@/tests/support/testAdapters";

enableFakeTimers();

let app;
beforeEach(async () => {
    app = await startPairedApp();
});

/** Leaves the computer offline, with its helper answering at `OTHER_ENDPOINT`. */
async function moveHelper() {
    app.device.moveHelper(DEFAULT_ENDPOINT, OTHER_ENDPOINT);
    app.proxy.cutConnections();
    await advanceTime(1000);
}

async function advertiseOtherEndpoint() {
    app.device.setDiscoveredHelpers([{ helperId: FAKE_HELPER_ID, name: "Studio desktop", ...OTHER_ENDPOINT }]);
    await advanceTime();
}

describe("discovery", () => {
    test("follows a helper that restarts on another address", async () => {
        await moveHelper();
        await advertiseOtherEndpoint();

        expect(app.getComputer()).toMatchObject(OTHER_ENDPOINT);
        expect(app.getStatus()).toBe("online");
    });

    test("scans only while a computer is offline", async () => {
        const scanCounts = [app.device.getActiveScanCount()];
        await moveHelper();
        scanCounts.push(app.device.getActiveScanCount());
        await advertiseOtherEndpoint();
        scanCounts.push(app.device.getActiveScanCount());

        expect(scanCounts).toEqual([0, 1, 0]);
    });

    test("tries again if the helper is advertised before it accepts connections", async () => {
        await moveHelper();
        app.helper.stop();
        await advertiseOtherEndpoint();

        app.helper.start();
        await advanceTime(2000);

        expect(app.getStatus()).toBe("online");
    });

    test("does not store the address of an impostor with the same helperId", async () => {
        await moveHelper();
        const impostor = createFakeHelper();
        impostor.addClient(app.getComputer().clientId, "00".repeat(32));
        app.device.attachHelper(impostor, OTHER_ENDPOINT);

        await advertiseOtherEndpoint();

        expect(app.getComputer()).toMatchObject(DEFAULT_ENDPOINT);
        expect(app.getStatus()).toBe("offline");
    });

    test("leaves an online computer at its address", async () => {
        app.scanner.requestScan();
        await advertiseOtherEndpoint();

        expect(app.device.openedEndpoints).toEqual([DEFAULT_ENDPOINT]);
    });
});

describe("a typed address", () => {
    test("that reaches a paired helper is stored, with no code", async () => {
        await moveHelper();

        expect(await app.pairing.probe(OTHER_ENDPOINT)).toEqual({ type: "paired", computerId: app.computerId });

        await advanceTime();
        expect(app.getComputer()).toMatchObject(OTHER_ENDPOINT);
        expect(app.getStatus()).toBe("online");
    });

    test("of a helper that has revoked this phone needs a code and is not stored", async () => {
        await moveHelper();
        app.helper.revokeClients();

        expect((await app.pairing.probe(OTHER_ENDPOINT)).type).toBe("needsCode");
        expect(app.getComputer()).toMatchObject(DEFAULT_ENDPOINT);
    });

    test("that is already in use does not interrupt the connection", async () => {
        expect((await app.pairing.probe(DEFAULT_ENDPOINT)).type).toBe("paired");

        expect(app.getStatus()).toBe("online");
    });
});
