import { createStores } from "@/stores/createStores";

import { createMemoryStorage, type MemoryStorage } from "./testAdapters";

export function createComputer(id: string) {
    const endpoint = { address: "192.168.1.24", port: 47630 };
    const settings = { recentLimit: 5, launchAtLogin: false };
    return {
        id,
        helperId: `helper-${id}`,
        clientId: `client-${id}`,
        name: id,
        lastSeenAt: 0,
        ...endpoint,
        ...settings,
    };
}

export async function openStores(storage: MemoryStorage = createMemoryStorage()) {
    const stores = createStores(storage);
    await stores.hydrate();
    return stores;
}

/** Memory storage resolves by microtask, so every write has ended by the next macrotask. Needs real timers. */
export function waitForWrites() {
    return new Promise((resolve) => setImmediate(resolve));
}

/** Opens `storage` as the next start of the app would. */
export async function reopenStores(storage: MemoryStorage) {
    await waitForWrites();
    return openStores(storage);
}
