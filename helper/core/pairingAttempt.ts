import { randomBytes } from "node:crypto";

import { CLOSE_CODE, createPairingExchange, PAIRING_LOCKOUT_MS, ProtocolError } from "@rezmote/protocol";
import type { Hello, PairConfirm, PairFailure, PairRequest, PairResponse, PairSuccess } from "@rezmote/protocol";

import type { PairingLockout } from "./pairingLockout";
import type { ClientStore, PairingPolicy } from "./types";

export interface PairingContext {
    clientStore: ClientStore;
    pairingPolicy: PairingPolicy;
    pairingLockout: PairingLockout;
}

export interface PairingAttempt {
    response: PairResponse;
    /** Synchronous, so that parallel attempts can neither exceed the failure limit nor share one code. */
    confirm(message: PairConfirm): PairSuccess | PairFailure;
}

const PAIRING_CLOSED: PairFailure = { type: "pairResult", ok: false, reason: "pairingClosed" };

/** @throws ProtocolError with close code 4400 if `request` has an invalid `keyShare` or a paired `clientId`. */
export function startPairingAttempt(
    { clientStore, pairingPolicy, pairingLockout }: PairingContext,
    hello: Hello,
    request: PairRequest,
): PairingAttempt | PairFailure {
    function assertClientIdUnused(): void {
        if (clientStore.find(request.clientId)) throw new ProtocolError(CLOSE_CODE.malformed, "clientId is in use");
    }

    function getLockoutFailure(): PairFailure | undefined {
        const retryAfterMs = pairingLockout.getRetryAfterMs();
        return retryAfterMs > 0 ? { type: "pairResult", ok: false, reason: "lockedOut", retryAfterMs } : undefined;
    }

    function recordMismatch(): PairFailure {
        const remainingAttemptCount = pairingLockout.recordFailure();
        const retryAfterMs = remainingAttemptCount === 0 ? PAIRING_LOCKOUT_MS : undefined;
        return { type: "pairResult", ok: false, reason: "codeMismatch", remainingAttemptCount, retryAfterMs };
    }

    assertClientIdUnused();
    const code = pairingPolicy.getCode();
    if (code === null) return PAIRING_CLOSED;
    const initialLockoutFailure = getLockoutFailure();
    if (initialLockoutFailure) return initialLockoutFailure;

    const exchange = createPairingExchange({
        role: "helper",
        code,
        hello,
        client: request,
        getRandomBytes: randomBytes,
    });
    const { confirmationTag, pairingSecret, verifyPeerTag } = exchange.deriveKeys(request.keyShare);

    function confirm(message: PairConfirm): PairSuccess | PairFailure {
        if (pairingPolicy.getCode() !== code) return PAIRING_CLOSED;
        const lockoutFailure = getLockoutFailure();
        if (lockoutFailure) return lockoutFailure;
        if (!verifyPeerTag(message.confirmationTag)) return recordMismatch();

        assertClientIdUnused();
        const { clientId, clientName } = request;
        const client = { clientId, name: clientName, pairingSecret, pairedAt: new Date().toISOString() };
        clientStore.add(client);
        pairingPolicy.onPaired(client);
        return { type: "pairResult", ok: true, confirmationTag };
    }

    return { response: { type: "pairResponse", keyShare: exchange.keyShare }, confirm };
}
