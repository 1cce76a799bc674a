import { equalBytes } from "@noble/curves/utils.js";
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import * as z from "zod";

import { CLOSE_CODE } from "./constants";
import type { HmacSha256 } from "./hmac";
import { createHexSchema, parseJson, parseMessage, ProtocolError } from "./parsing";
import { createSerialQueue } from "./serialQueue";

const frameSchema = z.object({
    sequenceNumber: z.int().nonnegative(),
    payload: z.string(),
    signature: createHexSchema(32),
});

type Role = "app" | "helper";

export interface FrameCodecOptions {
    role: Role;
    hmacSha256: HmacSha256;
    /** The secret and both nonces are lowercase hex. */
    pairingSecret: string;
    helperNonce: string;
    appNonce: string;
}

/** Signs and verifies the frames of one connection. The promises of each method settle in call order. */
export interface FrameCodec {
    encode(message: object): Promise<string>;
    /** Resolves to the verified payload's JSON value; rejects with a ProtocolError. */
    decode(frameText: string): Promise<unknown>;
}

export function createFrameCodec(options: FrameCodecOptions): FrameCodec {
    const { role, hmacSha256, helperNonce, appNonce } = options;
    const key = hexToBytes(options.pairingSecret);
    const peerRole: Role = role === "app" ? "helper" : "app";
    const enqueueOutgoing = createSerialQueue();
    const enqueueIncoming = createSerialQueue();
    let sentCount = 0;
    let receivedCount = 0;

    const computeSignature = async (sender: Role, sequenceNumber: number, payload: string): Promise<Uint8Array> =>
        hmacSha256(key, utf8ToBytes(`${helperNonce}.${appNonce}.${sender}.${sequenceNumber}.${payload}`));

    return {
        encode: (message) =>
            enqueueOutgoing(async () => {
                const sequenceNumber = sentCount++;
                const payload = JSON.stringify(message);
                const signature = bytesToHex(await computeSignature(role, sequenceNumber, payload));
                return JSON.stringify({ sequenceNumber, payload, signature });
            }),
        decode: (frameText) =>
            enqueueIncoming(async () => {
                const { sequenceNumber, payload, signature } = parseMessage(frameSchema, parseJson(frameText));
                if (sequenceNumber !== receivedCount) {
                    const reason = `Expected sequenceNumber ${receivedCount}, received ${sequenceNumber}`;
                    throw new ProtocolError(CLOSE_CODE.unauthorized, reason);
                }
                if (!equalBytes(await computeSignature(peerRole, sequenceNumber, payload), hexToBytes(signature))) {
                    throw new ProtocolError(CLOSE_CODE.unauthorized, `Frame ${sequenceNumber} has a wrong signature`);
                }
                receivedCount++;
                return parseJson(payload);
            }),
    };
}
