/** CPace (draft-irtf-cfrg-cpace-21) for ristretto255 with SHA-512 in the initiator-responder setting. */
import { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js";
import { bytesToNumberLE } from "@noble/curves/utils.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { CLOSE_CODE } from "./constants";
import { ProtocolError } from "./parsing";

const DOMAIN_SEPARATOR = "CPaceRistretto255";
const SHA512_BLOCK_BYTE_COUNT = 128;
const SCALAR_BIT_COUNT = 252;
export const SCALAR_BYTE_COUNT = 32;

/** One party's `Y` and `AD`. */
export interface PartyMessage {
    keyShare: Uint8Array;
    associatedData: Uint8Array;
}

/** The draft's `prepend_len`: `data` prefixed with its length in LEB128. */
function prependLength(data: Uint8Array): Uint8Array {
    const prefix: number[] = [];
    let length = data.length;
    for (; length >= 0x80; length >>= 7) prefix.push((length & 0x7f) | 0x80);
    return concatBytes(Uint8Array.of(...prefix, length), data);
}

/** The draft's `lv_cat`. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
    return concatBytes(...fields.map(prependLength));
}

function encodePartyMessage({ keyShare, associatedData }: PartyMessage): Uint8Array {
    return concatWithLengths(keyShare, associatedData);
}

/** Returns the encoded generator `g` for the draft's `PRS`, `CI` and `sid`. */
export function calculateGenerator(password: Uint8Array, channelId: Uint8Array, sessionId: Uint8Array): Uint8Array {
    const domainSeparator = utf8ToBytes(DOMAIN_SEPARATOR);
    const paddingLength = SHA512_BLOCK_BYTE_COUNT - 1 - concatWithLengths(domainSeparator, password).length;
    const padding = new Uint8Array(Math.max(0, paddingLength));
    const digest = sha512(concatWithLengths(domainSeparator, password, padding, channelId, sessionId));
    return ristretto255_hasher.deriveToCurve!(digest).toBytes();
}

/** The draft's `sample_scalar`: 32 random bytes, little-endian, with the bits above 252 cleared. */
export function createScalar(randomBytes: Uint8Array): bigint {
    return BigInt.asUintN(SCALAR_BIT_COUNT, bytesToNumberLE(randomBytes));
}

/**
 * The draft's `scalar_mult_vfy`.
 * @throws ProtocolError with close code 4400 if `encodedPoint` is invalid or the identity.
 */
export function multiplyPoint(scalar: bigint, encodedPoint: Uint8Array): Uint8Array {
    let point;
    try {
        point = ristretto255.Point.fromBytes(encodedPoint);
    } catch {
        throw new ProtocolError(CLOSE_CODE.malformed, "keyShare is not a ristretto255 point");
    }
    if (point.is0()) throw new ProtocolError(CLOSE_CODE.malformed, "keyShare is the identity point");
    return point.multiply(scalar).toBytes();
}

/** Returns the draft's `ISK` for the shared point `K`. */
export function deriveSessionKey(
    sessionId: Uint8Array,
    sharedPoint: Uint8Array,
    initiator: PartyMessage,
    responder: PartyMessage,
): Uint8Array {
    const prefix = concatWithLengths(utf8ToBytes(`${DOMAIN_SEPARATOR}_ISK`), sessionId, sharedPoint);
    return sha512(concatBytes(prefix, encodePartyMessage(initiator), encodePartyMessage(responder)));
}

/** Returns `Ta` or `Tb`, depending on `sender`. */
export function computeConfirmationTag(
    sessionId: Uint8Array,
    sessionKey: Uint8Array,
    sender: PartyMessage,
): Uint8Array {
    const macKey = sha512(concatBytes(utf8ToBytes("CPaceMac"), sessionId, sessionKey));
    return hmac(sha512, macKey, encodePartyMessage(sender));
}
