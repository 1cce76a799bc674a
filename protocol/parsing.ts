import * as z from "zod";

import { CLOSE_CODE } from "./constants";

/** A violation by the peer. The receiver closes the connection with `closeCode`. */
export class ProtocolError extends Error {
    readonly closeCode: number;

    constructor(closeCode: number, message: string) {
        super(message);
        this.closeCode = closeCode;
    }
}

export function createHexSchema(byteCount: number): z.ZodString {
    return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

/** @throws ProtocolError with close code 4400 if `text` is not JSON. */
export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new ProtocolError(CLOSE_CODE.malformed, "Frame is not valid JSON");
    }
}

/** @throws ProtocolError with close code 4400 if `value` does not match `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, value: unknown): Message {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const path = result.error.issues[0]?.path.join(".") || "(root)";
    throw new ProtocolError(CLOSE_CODE.malformed, `Message field ${path} is missing or invalid`);
}
