import { getResponder } from "@homebridge/ciao";
import { SERVICE_TYPE } from "@rezmote/protocol";

import type { HelperIdentity, ReportError } from "../core/types";
import { isWildcardAddress } from "./listeningAddress";

export interface AdvertisementOptions extends HelperIdentity {
    port: number;
    /** The one address that the server listens on, or the wildcard address of its family. */
    address: string;
    reportError: ReportError;
}

/** Advertises the helper over mDNS and returns the function that withdraws it. A failure is reported, not thrown. */
export function startAdvertisement(options: AdvertisementOptions): () => Promise<void> {
    const { helperId, name, port, address, reportError } = options;
    const isWildcard = isWildcardAddress(address);
    const responder = getResponder(isWildcard ? undefined : { interface: address });
    const service = responder.createService({
        name,
        type: SERVICE_TYPE,
        port,
        txt: { id: helperId },
        // The computer's own host name belongs to the system's responder, which renames itself on a conflict.
        hostname: `rezmote-${helperId.slice(0, 8)}`,
        restrictedAddresses: isWildcard ? undefined : [address],
        disabledIpv6: address === "0.0.0.0",
    });
    // ciao resolves conflicts itself and warns unless these have a listener. Phones match on the TXT id, not the name.
    service.on("name-change", () => undefined).on("hostname-change", () => undefined);
    service.advertise().catch((error) => reportError("Could not advertise; type the address on the phone", error));
    return () => responder.shutdown();
}
