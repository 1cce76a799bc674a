import { SERVICE_TYPE } from "@rezmote/protocol";
import ipaddr from "ipaddr.js";
import Zeroconf, { type Service, type ZeroconfError } from "react-native-zeroconf";

import type { DiscoveredHelper, Discovery } from "@/types/adapters";

/** iOS `kDNSServiceErr_PolicyDenied` and Android `NsdManager.FAILURE_PERMISSION_DENIED`. */
const ACCESS_DENIED_CODES: Partial<Record<ZeroconfError["domain"], number>> = { DNSSD: -65570, NsdManager: 7 };

/** `getServices` also returns unresolved services, which have only a name. */
type FoundService = Pick<Service, "name"> & Partial<Service>;

/** A link-local IPv6 address needs a zone id, which the WebSocket URL parser on Android rejects. */
function isConnectableAddress(address: string): boolean {
    if (!ipaddr.isValid(address) || address.includes("%")) return false;
    return ipaddr.IPv4.isValid(address) || ipaddr.IPv6.parse(address).range() !== "linkLocal";
}

/** Returns no helper for a service without an `id`, such as the one that the iOS permission check publishes. */
function convertToHelpers({ name, port, addresses, txt }: FoundService): DiscoveredHelper[] {
    // The library sorts IPv4 addresses first.
    const address = addresses?.find(isConnectableAddress);
    return address && port && txt?.id ? [{ helperId: txt.id, name, address, port }] : [];
}

export const zeroconfDiscovery: Discovery = {
    checkAccess(shouldPrompt) {
        const zeroconf = new Zeroconf();
        return zeroconf
            .checkLocalNetworkAccess({ type: SERVICE_TYPE, request: shouldPrompt })
            .finally(() => zeroconf.removeDeviceListeners());
    },

    startScan({ onChange, onAccessDenied }) {
        // Each instance has its own scan id, so a late event of a stopped scan cannot reach the next one.
        const zeroconf = new Zeroconf();
        zeroconf.on("update", () => onChange(Object.values(zeroconf.getServices()).flatMap(convertToHelpers)));
        zeroconf.on("error", (error) => {
            if (error.code === ACCESS_DENIED_CODES[error.domain]) onAccessDenied();
        });
        zeroconf.scan({ type: SERVICE_TYPE });

        return () => {
            zeroconf.stop();
            zeroconf.removeDeviceListeners();
        };
    },
};
