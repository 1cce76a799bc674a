import { isLocalAddress, isLocalHostName } from "@rezmote/protocol";
import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { formatEndpoint, parseTypedAddress } from "./typedAddress";

const parseAddress = (address, port = "", discoveredAddresses = []) =>
    parseTypedAddress({ address, port }, discoveredAddresses);

test.each([
    ["192.168.1.24", "192.168.1.24", 47630],
    ["  192.168.1.24 ", "192.168.1.24", 47630],
    ["192,168,1,24", "192.168.1.24", 47630],
    ["192. 168. 1. 24", "192.168.1.24", 47630],
    ["192.168.001.024", "192.168.1.24", 47630],
    ["192.168.1.24.", "192.168.1.24", 47630],
    ["１９２。１６８。１。２４", "192.168.1.24", 47630],
    ["١٩٢٫١٦٨٫١٫٢٤", "192.168.1.24", 47630],
    ["\u202a192.168.1.24\u202c", "192.168.1.24", 47630],
    ["192.168.1.24:", "192.168.1.24", 47630],
    ["192.168.1.24 : 5000", "192.168.1.24", 5000],
    ["WS://10.0.0.2:5000/", "10.0.0.2", 5000],
    ["http://100.64.0.7", "100.64.0.7", 47630],
    ["[FD00:0::1]:5000", "fd00::1", 5000],
    ["fd00::1", "fd00::1", 47630],
    ["::ffff:192.168.1.24", "192.168.1.24", 47630],
    ["Desktop", "desktop", 47630],
    ["My-PC.LOCAL.", "my-pc.local", 47630],
    ["desktop.lan:5000", "desktop.lan", 5000],
    ["desktop.home.arpa", "desktop.home.arpa", 47630],
])("%j is %s port %d", (text, address, port) => {
    expect(parseAddress(text)).toEqual({ endpoint: { address, port } });
});

test.each(["example.com", "desktop.local.example.com", "8.8.8.8", "[2001:4860::8888]:5000", "::ffff:8.8.8.8"])(
    "%j is outside the local network",
    (text) => {
        expect(parseAddress(text)).toEqual({ field: "address", message: "This address is outside the local network" });
    },
);

test.each([
    "192.168.1",
    "192.168.1.256",
    "134744072",
    "0x08080808",
    "my desktop",
    "user@desktop",
    "https://desktop",
    "wss://192.168.1.24",
    "desktop/path",
    "[fe80::1%eth0]",
    `${"a".repeat(64)}.local`,
])("%j is not an address", (text) => {
    expect(parseAddress(text)).toEqual({ field: "address", message: expect.stringContaining("an address like") });
});

test("an empty address asks for one", () => {
    expect(parseAddress("  ").message).toBe("Enter the address that the helper shows");
});

test("an overlong address is refused", () => {
    expect(parseAddress("a.".repeat(100_000)).message).toBe("This address is too long");
});

test("a public address is accepted once discovery has reported it", () => {
    expect(parseAddress("8.8.8.8", "", ["8.8.8.8"]).endpoint).toEqual({ address: "8.8.8.8", port: 47630 });
});

test("the port field sets the port", () => {
    expect(parseAddress("desktop", " 5000 ").endpoint.port).toBe(5000);
});

test.each(["0", "65536", "-1", "80.5", "1e3", "0x50", "http"])("port %j is refused beside its field", (port) => {
    expect(parseAddress("desktop", port)).toEqual({ field: "port", message: "Enter a port from 1 to 65535" });
});

test("an invalid port inside the address is reported beside the address", () => {
    expect(parseAddress("desktop:99999")).toEqual({ field: "address", message: "Enter a port from 1 to 65535" });
});

test("two different ports are reported as ambiguous", () => {
    expect(parseAddress("desktop:5000", "6000")).toEqual({
        field: "port",
        message: "The address already says port 5000",
    });
});

test("a formatted endpoint parses to itself", () => {
    const address = fc.oneof(
        fc.tuple(fc.nat(255), fc.nat(255)).map((octets) => `192.168.${octets.join(".")}`),
        fc.integer({ min: 1, max: 0xffff }).map((group) => `fd00::${group.toString(16)}`),
        fc.stringMatching(/^[a-z][a-z0-9]{0,20}\.local$/),
    );
    fc.assert(
        fc.property(address, fc.integer({ min: 1, max: 65535 }), (address, port) => {
            expect(parseAddress(formatEndpoint({ address, port }))).toEqual({ endpoint: { address, port } });
        }),
        PROPERTY_OPTIONS,
    );
});

test("whatever is accepted is a local host to a URL parser", () => {
    const fragment = fc.constantFrom(
        ..."ws://|.|,|:|::|[|]|@|/|#|%| |0x|0|8|10|192.168|fd00|pc|.local|.com".split("|"),
    );
    const text = fc.oneof(fc.string({ unit: fragment, maxLength: 8 }), fc.ipV4Extended(), fc.ipV6(), fc.domain());
    fc.assert(
        fc.property(text, (address) => {
            const { endpoint, message } = parseAddress(address);
            if (!endpoint) return expect(message).toEqual(expect.any(String));
            const host = new URL(`ws://${formatEndpoint({ ...endpoint, port: 1 })}`).hostname.replace(/[[\]]/g, "");
            expect(isLocalAddress(host) || isLocalHostName(host)).toBe(true);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
});
