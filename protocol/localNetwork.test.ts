import { isLocalAddress, isLocalHostName } from "./localNetwork";

test.each([
    ...["10.0.0.1", "172.16.0.1", "192.168.1.24", "169.254.1.1", "127.0.0.1", "100.64.0.1"],
    ...["::1", "fe80::1", "fd00::1", "::ffff:192.168.1.24"],
])("%s is a local address", (address) => {
    expect(isLocalAddress(address)).toBe(true);
});

test.each(["203.0.113.5", "172.32.0.1", "100.128.0.1", "0.0.0.0", "2001:db8::1", "::ffff:203.0.113.5", "desktop", ""])(
    "%j is not a local address",
    (address) => {
        expect(isLocalAddress(address)).toBe(false);
    },
);

test.each(["desktop", "localhost", "Desktop.LOCAL", "desktop.local.", "pc.lan", "pc.home.arpa"])(
    "%s is a local host name",
    (hostName) => {
        expect(isLocalHostName(hostName)).toBe(true);
    },
);

test.each(["example.com", "pc.local.example.com", "example.notlocal", "3405803781", "0xcb007105", "2001:db8::1", ""])(
    "%j is not a local host name",
    (hostName) => {
        expect(isLocalHostName(hostName)).toBe(false);
    },
);
