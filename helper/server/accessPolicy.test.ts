import { isAllowedPeer, isAllowedRequest } from "./accessPolicy";

const getSubnets = () => ["198.51.100.7/24", "2001:db8:1::7/64"];

test.each(["192.168.1.9", "::ffff:10.0.0.2", "fe80::1%br-lan", "198.51.100.9", "::ffff:198.51.100.9", "2001:db8:1::9"])(
    "peer %s is allowed",
    (address) => expect(isAllowedPeer(address, getSubnets)).toBe(true),
);

test.each(["203.0.113.9", "::ffff:203.0.113.9", "2001:db8:2::9"])("peer %s is refused", (address) => {
    expect(isAllowedPeer(address, getSubnets)).toBe(false);
});

test.each([
    ["192.168.1.24:47630", undefined],
    ["192.168.1.24:47630", "http://192.168.1.24:47630"],
    ["[fd00::1]:47630", "http://[fd00::1]:47630"],
    ["desktop.local:47630", "http://Desktop.local:47630"],
    ["desktop", undefined],
    ["127.0.0.1:47630", "http://localhost:8081"],
])("Host %s with Origin %s is allowed", (host, origin) => {
    expect(isAllowedRequest({ host, origin }, ["http://localhost:8081"])).toBe(true);
});

test.each([
    [undefined, undefined],
    ["example.com:47630", undefined],
    ["example.com:47630", "http://example.com:47630"],
    ["192.168.1.24.example.com", undefined],
    ["example.com:47630", "http://localhost:8081"],
    ["192.168.1.24:47630", "http://example.com"],
    ["192.168.1.24:47630", "http://192.168.1.24"],
    ["192.168.1.24:47630", "null"],
    ["192.168.1.24:47630", ""],
])("Host %s with Origin %j is refused", (host, origin) => {
    expect(isAllowedRequest({ host, origin }, ["http://localhost:8081"])).toBe(false);
});
