import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";

import type { CryptoPrimitives } from "@/types/adapters";

export const cryptoPrimitives: CryptoPrimitives = {
    sha256: async (data) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data)),
    // expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createUuid: randomUUID,
};
