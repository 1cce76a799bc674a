import { equalBytes } from "@noble/curves/utils.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { NONCE_BYTE_COUNT } from "./constants";
import {
    calculateGenerator,
    computeConfirmationTag,
    createScalar,
    deriveSessionKey,
    multiplyPoint,
    SCALAR_BYTE_COUNT,
} from "./cpace";
import type { Hello, PairRequest } from "./handshakeMessages";

const CHANNEL_ID = "rezmote/1";
const SECRET_INFO = "rezmote pairing secret";
const SECRET_BYTE_COUNT = 32;

/** Must be a cryptographically secure source. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

export interface PairingOptions {
    role: "app" | "helper";
    code: string;
    hello: Hello;
    client: Pick<PairRequest, "clientId" | "clientName" | "nonce">;
    getRandomBytes: GetRandomBytes;
}

/** Binary values are lowercase hex. `pairingSecret` is valid only if `verifyPeerTag` returns true. */
export interface PairingKeys {
    confirmationTag: string;
    pairingSecret: string;
    verifyPeerTag(peerTag: string): boolean;
}

export interface PairingExchange {
    keyShare: string;
    /** @throws ProtocolError with close code 4400 if `peerKeyShare` is invalid or the identity. */
    deriveKeys(peerKeyShare: string): PairingKeys;
}

export function createNonce(getRandomBytes: GetRandomBytes): string {
    return bytesToHex(getRandomBytes(NONCE_BYTE_COUNT));
}

/** Starts one side of one pairing attempt. */
export function createPairingExchange({ role, code, hello, client, getRandomBytes }: PairingOptions): PairingExchange {
    const sessionId = hexToBytes(hello.nonce + client.nonce);
    const scalar = createScalar(getRandomBytes(SCALAR_BYTE_COUNT));
    const keyShare = multiplyPoint(scalar, calculateGenerator(utf8ToBytes(code), utf8ToBytes(CHANNEL_ID), sessionId));

    function deriveKeys(peerKeyShareHex: string): PairingKeys {
        const peerKeyShare = hexToBytes(peerKeyShareHex);
        const app = {
            keyShare: role === "app" ? keyShare : peerKeyShare,
            associatedData: utf8ToBytes(`app:${client.clientId}:${client.clientName}`),
        };
        const helper = {
            keyShare: role === "helper" ? keyShare : peerKeyShare,
            associatedData: utf8ToBytes(`helper:${hello.helperId}:${hello.name}`),
        };
        const sessionKey = deriveSessionKey(sessionId, multiplyPoint(scalar, peerKeyShare), app, helper);
        const expectedPeerTag = computeConfirmationTag(sessionId, sessionKey, role === "app" ? helper : app);
        return {
            confirmationTag: bytesToHex(computeConfirmationTag(sessionId, sessionKey, role === "app" ? app : helper)),
            pairingSecret: bytesToHex(hkdf(sha256, sessionKey, undefined, utf8ToBytes(SECRET_INFO), SECRET_BYTE_COUNT)),
            verifyPeerTag: (peerTag) => equalBytes(hexToBytes(peerTag), expectedPeerTag),
        };
    }

    return { keyShare: bytesToHex(keyShare), deriveKeys };
}
