import { PAIRING_LOCKOUT_MS } from "@rezmote/protocol";

const MAX_FAILURE_COUNT = 5;

/** Counts wrong codes across all connections. */
export interface PairingLockout {
    /** Returns 0 unless pairing is locked. */
    getRetryAfterMs(): number;
    /** Returns the number of attempts that remain before the lockout. */
    recordFailure(): number;
    reset(): void;
}

export function createPairingLockout(): PairingLockout {
    let failureCount = 0;
    let lockoutEndTime = -Infinity;

    return {
        getRetryAfterMs: () => Math.max(0, Math.ceil(lockoutEndTime - performance.now())),
        recordFailure() {
            const remainingAttemptCount = MAX_FAILURE_COUNT - ++failureCount;
            if (remainingAttemptCount === 0) {
                failureCount = 0;
                lockoutEndTime = performance.now() + PAIRING_LOCKOUT_MS;
            }
            return remainingAttemptCount;
        },
        reset() {
            failureCount = 0;
            lockoutEndTime = -Infinity;
        },
    };
}
