import { concatBytes } from "@noble/hashes/utils.js";

export type Sha256 = (data: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
export type HmacSha256 = (key: Uint8Array, message: Uint8Array) => Uint8Array | Promise<Uint8Array>;

const BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

/** RFC 2104 over a platform digest, for platforms that have a native SHA-256 but no HMAC. */
export function createHmacSha256(sha256: Sha256): HmacSha256 {
    return async (key, message) => {
        const blockKey = new Uint8Array(BLOCK_BYTE_COUNT);
        blockKey.set(key.length > BLOCK_BYTE_COUNT ? await sha256(Uint8Array.from(key)) : key);
        const xorKey = (pad: number): Uint8Array => blockKey.map((byte) => byte ^ pad);
        const innerDigest = await sha256(concatBytes(xorKey(INNER_PAD), message));
        return sha256(concatBytes(xorKey(OUTER_PAD), innerDigest));
    };
}
