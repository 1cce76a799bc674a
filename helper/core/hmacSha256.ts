import { createHmac } from "node:crypto";

export function hmacSha256(key: Uint8Array, message: Uint8Array): Uint8Array {
    return createHmac("sha256", key).update(message).digest();
}
