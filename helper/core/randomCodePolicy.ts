import { randomInt } from "node:crypto";

import { PAIRING_CODE_LENGTH } from "@rezmote/protocol";

import type { PairedClient, PairingPolicy } from "./types";

export const CODE_LIFETIME_MS = 10 * 60_000;

export interface PairingEvents {
    onOpen(code: string): void;
    onExpire(): void;
    onPaired(client: PairedClient): void;
}

export interface RandomCodePolicy extends PairingPolicy {
    /** Returns a new code, which replaces any earlier one. */
    open(): string;
}

/** Pairing is closed until `open`; a code is then valid for one pairing and for 10 minutes. */
export function createRandomCodePolicy(events: PairingEvents): RandomCodePolicy {
    let code: string | null = null;
    let expiryTime = 0;
    let expiryTimer: NodeJS.Timeout | undefined;

    function close(): void {
        code = null;
        clearTimeout(expiryTimer);
    }

    return {
        open() {
            close();
            code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, "0");
            expiryTime = Date.now() + CODE_LIFETIME_MS;
            expiryTimer = setTimeout(() => {
                close();
                events.onExpire();
            }, CODE_LIFETIME_MS).unref();
            events.onOpen(code);
            return code;
        },
        // The wall clock is checked too, because timers pause while the computer sleeps.
        getCode: () => (Date.now() < expiryTime ? code : null),
        onPaired(client) {
            close();
            events.onPaired(client);
        },
    };
}
