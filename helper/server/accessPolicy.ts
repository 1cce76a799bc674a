import type { IncomingHttpHeaders } from "node:http";
import { isIP } from "node:net";
import { networkInterfaces } from "node:os";

import { isLocalAddress, isLocalHostName } from "@rezmote/protocol";
import ipaddr from "ipaddr.js";

function getOwnSubnets(): string[] {
    return Object.values(networkInterfaces()).flatMap((entries = []) => entries.flatMap(({ cidr }) => cidr ?? []));
}

/** True if `address` is in a local range or in one of the computer's own subnets, which may be public IPv6. */
export function isAllowedPeer(address: string, getSubnets: () => string[] = getOwnSubnets): boolean {
    // ipaddr.js rejects zone ids such as `br-lan` and `eth0.10`.
    const unscopedAddress = address.replace(/%.*/, "");
    if (isLocalAddress(unscopedAddress)) return true;
    const peer = ipaddr.process(unscopedAddress);
    return getSubnets()
        .map((cidr) => ipaddr.parseCIDR(cidr))
        .some((subnet) => subnet[0].kind() === peer.kind() && peer.match(subnet));
}

/** False for a name that public DNS could point at this computer (DNS rebinding). */
function isAllowedHost(host: string): boolean {
    const [, bracketedAddress, hostName] = /^(?:\[([^\]]+)\]|([^:[\]@/\s]+))(?::\d+)?$/.exec(host) ?? [];
    if (bracketedAddress) return isIP(bracketedAddress) === 6;
    return hostName !== undefined && (isIP(hostName) === 4 || isLocalHostName(hostName));
}

/** False for an upgrade request made by a web page. React Native sends `Origin: http://<Host>`. */
export function isAllowedRequest({ host, origin }: IncomingHttpHeaders, allowedOrigins: string[]): boolean {
    if (host === undefined || !isAllowedHost(host)) return false;
    if (origin === undefined) return true;
    return [`http://${host}`, ...allowedOrigins].some((allowed) => allowed.toLowerCase() === origin.toLowerCase());
}
