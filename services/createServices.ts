import { createEmitter, type Emitter } from "@/lib/emitter";
import { createStores, type Stores } from "@/stores/createStores";
import type { Adapters } from "@/types/adapters";

import { createAddressUpdater } from "./addressUpdater";
import { createApplyService, type ApplyService } from "./applyService";
import { createConnectionManager, type ConnectionManager } from "./connectionManager";
import { createDiscoveryScanner, type DiscoveryScanner } from "./discoveryScanner";
import { createPairingService, type PairingService } from "./pairingService";
import { startQuickPanelPublisher } from "./quickPanelPublisher";
import type { SwitchEvent } from "./switchEvents";
import { createTrialService, type TrialService } from "./trialService";

export interface Services {
    stores: Stores;
    connections: ConnectionManager;
    scanner: DiscoveryScanner;
    pairing: PairingService;
    modes: ApplyService;
    trials: TrialService;
    switchEvents: Emitter<SwitchEvent>;
    createUuid(): string;
    /** The app uses the network only while it is in the foreground. */
    setForeground(isForeground: boolean): void;
}

/** Resolves when the stores have hydrated. Nothing connects before `setForeground(true)`. */
export async function createServices(adapters: Adapters): Promise<Services> {
    const stores = createStores(adapters.keyValueStorage);
    await stores.hydrate();

    const switchEvents = createEmitter<SwitchEvent>();
    const connections = createConnectionManager(stores, adapters);
    const scanner = createDiscoveryScanner(stores, adapters.discovery);
    const addressUpdater = createAddressUpdater(stores, adapters, connections, scanner);
    const trials = createTrialService(stores, connections, switchEvents.emit);
    startQuickPanelPublisher(stores, adapters.writeQuickPanelSnapshot);

    return {
        stores,
        connections,
        scanner,
        pairing: createPairingService(stores, adapters, connections, addressUpdater),
        modes: createApplyService(stores, adapters.crypto, connections, trials, switchEvents.emit),
        trials,
        switchEvents,
        createUuid: adapters.crypto.createUuid,
        setForeground(isForeground) {
            connections.setActive(isForeground);
            scanner.setActive(isForeground);
            stores.retryFailedWrites();
        },
    };
}
