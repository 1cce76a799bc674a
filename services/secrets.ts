import type { Computer } from "@/domain/records";
import type { KeyValueStorage } from "@/types/adapters";

import { ConnectionError } from "./hello";
import type { Credentials } from "./helperClient";

const SECRET_PATTERN = /^[0-9a-f]{64}$/;

/** Keyed by pairing, not by computer, so that pairing again never overwrites a secret that still works. */
export function getSecretKey(clientId: string): string {
    return `rezmote.secret.${clientId}`;
}

/** @throws ConnectionError with `secretUnreadable` or `secretMissing`. */
export async function readCredentials(secretStorage: KeyValueStorage, computer: Computer): Promise<Credentials> {
    const pairingSecret = await secretStorage.getItem(getSecretKey(computer.clientId)).catch(() => {
        throw new ConnectionError("secretUnreadable");
    });
    if (!pairingSecret || !SECRET_PATTERN.test(pairingSecret)) throw new ConnectionError("secretMissing");
    return { helperId: computer.helperId, clientId: computer.clientId, pairingSecret };
}
