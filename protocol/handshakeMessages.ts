import * as z from "zod";

import { NONCE_BYTE_COUNT } from "./constants";
import { createHexSchema } from "./parsing";

const nonceSchema = createHexSchema(NONCE_BYTE_COUNT);
const keyShareSchema = createHexSchema(32);
const confirmationTagSchema = createHexSchema(64);

/** The part of `hello` that every protocol version has. */
export const helloVersionSchema = z.object({ type: z.literal("hello"), protocolVersion: z.int() });

export const helloSchema = helloVersionSchema.extend({ helperId: z.guid(), name: z.string(), nonce: nonceSchema });

export const authenticateSchema = z.object({ type: z.literal("authenticate"), clientId: z.guid(), nonce: nonceSchema });

export const pairRequestSchema = z.object({
    type: z.literal("pairRequest"),
    clientId: z.guid(),
    clientName: z.string(),
    nonce: nonceSchema,
    keyShare: keyShareSchema,
});

/** The app's answer to `hello`. */
export const openingMessageSchema = z.discriminatedUnion("type", [authenticateSchema, pairRequestSchema]);

export const pairResponseSchema = z.object({ type: z.literal("pairResponse"), keyShare: keyShareSchema });

export const pairConfirmSchema = z.object({ type: z.literal("pairConfirm"), confirmationTag: confirmationTagSchema });

export const pairSuccessSchema = z.object({
    type: z.literal("pairResult"),
    ok: z.literal(true),
    confirmationTag: confirmationTagSchema,
});

export const pairFailureSchema = z.object({
    type: z.literal("pairResult"),
    ok: z.literal(false),
    reason: z.enum(["codeMismatch", "lockedOut", "pairingClosed"]),
    remainingAttemptCount: z.int().nonnegative().optional(),
    retryAfterMs: z.number().nonnegative().optional(),
});

export type Hello = z.infer<typeof helloSchema>;
export type Authenticate = z.infer<typeof authenticateSchema>;
export type PairRequest = z.infer<typeof pairRequestSchema>;
export type PairResponse = z.infer<typeof pairResponseSchema>;
export type PairConfirm = z.infer<typeof pairConfirmSchema>;
export type PairSuccess = z.infer<typeof pairSuccessSchema>;
export type PairFailure = z.infer<typeof pairFailureSchema>;
