import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";

import { zeroconfDiscovery } from "./zeroconfDiscovery";

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock("react-native-zeroconf", () => {
    jest.requireActual("react-native").NativeModules.RNZeroconf = {
        scan: jest.fn(),
        stop: jest.fn(),
        checkLocalNetworkAccess: jest.fn(),
    };
    return jest.requireActual("react-native-zeroconf");
});

const nativeModule = NativeModules.RNZeroconf;
const service = { name: "Studio desktop", port: 47630, addresses: ["192.168.1.24"], txt: { id: "helper-1" } };
const helper = { helperId: "helper-1", name: "Studio desktop", address: "192.168.1.24", port: 47630 };

const handlers = { onChange: jest.fn(), onAccessDenied: jest.fn() };
let stopScan;
let scanId;

const emitEvent = (name, payload) => DeviceEventEmitter.emit(`RNZeroconf${name}`, { scanId, ...payload });

beforeEach(() => {
    jest.clearAllMocks();
    stopScan = zeroconfDiscovery.startScan(handlers);
    scanId = nativeModule.scan.mock.lastCall[0];
});

afterEach(() => stopScan());

describe("startScan", () => {
    test("browses _rezmote._tcp", () => {
        expect(nativeModule.scan.mock.lastCall.slice(1, 4)).toEqual(["rezmote", "tcp", "local."]);
    });

    test("reports a resolved helper", () => {
        emitEvent("Resolved", service);
        expect(handlers.onChange).toHaveBeenLastCalledWith([helper]);
    });

    test("omits a service that is not resolved yet", () => {
        emitEvent("Resolved", service);
        emitEvent("Found", { name: "Media PC" });
        expect(handlers.onChange).toHaveBeenLastCalledWith([helper]);
    });

    test("omits the service that the iOS permission check publishes", () => {
        emitEvent("Resolved", { ...service, name: "rnzeroconf-1A2B3C4D", txt: {} });
        expect(handlers.onChange).toHaveBeenLastCalledWith([]);
    });

    test("removes a helper that leaves the network", () => {
        emitEvent("Resolved", service);
        emitEvent("Remove", { name: service.name });
        expect(handlers.onChange).toHaveBeenLastCalledWith([]);
    });

    test.each([
        { addresses: ["fd00::24", "192.168.1.24"], expectedAddresses: ["192.168.1.24"] },
        { addresses: ["fe80::24%wlan0", "fe80::24", "fd00::24"], expectedAddresses: ["fd00::24"] },
        { addresses: ["fe80::24"], expectedAddresses: [] },
    ])("selects $expectedAddresses from $addresses", ({ addresses, expectedAddresses }) => {
        emitEvent("Resolved", { ...service, addresses });
        expect(handlers.onChange.mock.lastCall[0].map(({ address }) => address)).toEqual(expectedAddresses);
    });

    test.each([
        { domain: "DNSSD", code: -65570, expectedCallCount: 1 },
        { domain: "NsdManager", code: 7, expectedCallCount: 1 },
        { domain: "RNZeroconf", code: "TIMEOUT", expectedCallCount: 0 },
    ])("reports $expectedCallCount denial for error $domain $code", ({ domain, code, expectedCallCount }) => {
        emitEvent("Error", { domain, code, message: "Scan failed" });
        expect(handlers.onAccessDenied).toHaveBeenCalledTimes(expectedCallCount);
    });

    test("stops the native scan", () => {
        stopScan();
        expect(nativeModule.stop.mock.lastCall[0]).toBe(scanId);
    });

    test("ignores events after the scan has stopped", () => {
        stopScan();
        emitEvent("Resolved", service);
        expect(handlers.onChange).not.toHaveBeenCalledWith([helper]);
    });
});

describe("checkAccess", () => {
    test("returns the native result", async () => {
        nativeModule.checkLocalNetworkAccess.mockResolvedValue("granted");
        expect(await zeroconfDiscovery.checkAccess(true)).toBe("granted");
    });

    test("requests a missing permission on Android only", async () => {
        nativeModule.checkLocalNetworkAccess.mockResolvedValue("denied");
        jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
        expect(await zeroconfDiscovery.checkAccess(true)).toBe(Platform.select({ android: "granted", ios: "denied" }));
    });

    test("reports a missing permission without a prompt when shouldPrompt is false", async () => {
        nativeModule.checkLocalNetworkAccess.mockResolvedValue("denied");
        jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
        expect(await zeroconfDiscovery.checkAccess(false)).toBe("denied");
    });
});
