import type { Computer } from "@/domain/records";
import { isSameEndpoint } from "@/domain/typedAddress";
import { findComputer, findComputerByHelperId, updateComputer } from "@/stores/computers";
import { findConnection, isComputerOnline } from "@/stores/connections";
import type { Stores } from "@/stores/createStores";
import { getRecords } from "@/stores/recordStore";
import type { ConnectionFailure } from "@/stores/runtimeRecords";
import type { Adapters, Endpoint } from "@/types/adapters";

import type { ConnectionManager } from "./connectionManager";
import type { DiscoveryScanner } from "./discoveryScanner";
import { getConnectionFailure } from "./hello";
import { openHelperClient } from "./helperClient";
import { readCredentials } from "./secrets";

/** Follows a paired helper to a new address. While any computer is offline, it looks for one by discovery. */
export interface AddressUpdater {
    /** Stores `endpoint` and reconnects if a signed frame from it verifies. Resolves to null then, or to the failure. */
    adoptEndpoint(computer: Computer, endpoint: Endpoint): Promise<ConnectionFailure | null>;
}

async function verifyEndpoint(
    adapters: Adapters,
    computer: Computer,
    endpoint: Endpoint,
): Promise<ConnectionFailure | null> {
    const credentials = await readCredentials(adapters.secretStorage, computer);
    return new Promise((resolve) => {
        const client = openHelperClient(adapters, {
            endpoint,
            credentials,
            onMessage() {
                client.close();
                resolve(null);
            },
            onClose: resolve,
        });
    });
}

export function createAddressUpdater(
    stores: Stores,
    adapters: Adapters,
    connections: ConnectionManager,
    scanner: DiscoveryScanner,
): AddressUpdater {
    const pendingEndpointKeys = new Set<string>();
    let releaseScan: (() => void) | null = null;

    async function adoptEndpoint(computer: Computer, { address, port }: Endpoint): Promise<ConnectionFailure | null> {
        if (isComputerOnline(stores, computer.id) && isSameEndpoint(computer, { address, port })) return null;
        const failure = await verifyEndpoint(adapters, computer, { address, port }).catch(getConnectionFailure);
        if (failure === null && findComputer(stores, computer.id)) {
            updateComputer(stores, computer.id, { address, port });
            connections.connect(computer.id);
        }
        return failure;
    }

    function tryDiscoveredEndpoints(): void {
        for (const helper of stores.discovery.getState().helpers) {
            const computer = findComputerByHelperId(stores, helper.helperId);
            const endpointKey = JSON.stringify([helper.helperId, helper.address, helper.port]);
            if (!computer || isSameEndpoint(computer, helper) || pendingEndpointKeys.has(endpointKey)) continue;
            if (!findConnection(stores, computer.id)?.failure) continue;
            pendingEndpointKeys.add(endpointKey);
            void adoptEndpoint(computer, helper).finally(() => pendingEndpointKeys.delete(endpointKey));
        }
    }

    stores.discovery.subscribe(tryDiscoveredEndpoints);
    connections.subscribe((event) => event.type === "attemptFailed" && tryDiscoveredEndpoints());
    stores.connections.subscribe(() => {
        if (getRecords(stores.connections).some(({ failure }) => failure !== null)) {
            releaseScan ??= scanner.requestScan();
        } else {
            releaseScan?.();
            releaseScan = null;
        }
    });

    return { adoptEndpoint };
}
