import ipaddr from "ipaddr.js";

const LOCAL_RANGES = ["private", "linkLocal", "loopback", "carrierGradeNat", "uniqueLocal"];
const LOCAL_SUFFIXES = [".local", ".lan", ".home.arpa"];

/** True if `address` is an IP address in a private, link-local, loopback or 100.64/10 range. */
export function isLocalAddress(address: string): boolean {
    return ipaddr.isValid(address) && LOCAL_RANGES.includes(ipaddr.process(address).range());
}

/** True if public DNS cannot resolve `hostName`: it has one label or a local suffix. */
export function isLocalHostName(hostName: string): boolean {
    const name = hostName.toLowerCase().replace(/\.$/, "");
    // Resolvers read some dotless strings, such as "134744072" and "2001:db8::1", as IP addresses.
    if (name === "" || ipaddr.isValid(name)) return false;
    return !name.includes(".") || LOCAL_SUFFIXES.some((suffix) => name.endsWith(suffix));
}
