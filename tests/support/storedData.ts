/** Builds what the app has stored after pairing, so that a test can start from there. */
import { randomBytes, randomUUID } from "node:crypto";

import type { FakeHelper } from "@/dev/fakeHelper";
import type { Computer } from "@/domain/records";
import { getSecretKey } from "@/services/secrets";

/** Records by store name, for example `{ labels: [...] }`. */
export type StoredRecords = Record<string, object[]>;

export interface StoredPairing {
    computer: Computer;
    secretKey: string;
    pairingSecret: string;
}

/** Registers a new client with `fakeHelper` and returns the app's side of that pairing. */
export function createStoredPairing(fakeHelper: FakeHelper, overrides: Partial<Computer> = {}): StoredPairing {
    const clientId = randomUUID();
    const pairingSecret = randomBytes(32).toString("hex");
    fakeHelper.addClient(clientId, pairingSecret);
    const computer = {
        id: randomUUID(),
        helperId: fakeHelper.helperId,
        clientId,
        name: fakeHelper.name,
        address: "192.168.1.24",
        port: 47630,
        lastSeenAt: Date.now(),
        recentLimit: 5,
        launchAtLogin: false,
        ...overrides,
    };
    return { computer, secretKey: getSecretKey(clientId), pairingSecret };
}

/** Returns the key-value storage entries that hold `records`. */
export function encodeStoredRecords(records: StoredRecords): [string, string][] {
    return Object.entries(records).map(([storeName, storeRecords]) => [
        `rezmote.${storeName}`,
        JSON.stringify({ state: { records: storeRecords }, version: 1 }),
    ]);
}
