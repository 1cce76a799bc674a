import * as z from "zod";

import { MAX_SCREEN_COUNT, MAX_TRIAL_TIMEOUT_MS, MIN_TRIAL_TIMEOUT_MS } from "./constants";
import { parseMessage } from "./parsing";
import { screenSchema, selectionSchema } from "./screens";

const requestIdSchema = z.string().min(1);

const appMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("getScreens") }),
    selectionSchema.extend({ type: z.literal("apply"), requestId: requestIdSchema }),
    z.object({
        type: z.literal("applyModes"),
        requestId: requestIdSchema,
        selections: z.array(selectionSchema).min(1).max(MAX_SCREEN_COUNT),
    }),
    selectionSchema.extend({
        type: z.literal("startTrial"),
        requestId: requestIdSchema,
        timeoutMs: z.number().min(MIN_TRIAL_TIMEOUT_MS).max(MAX_TRIAL_TIMEOUT_MS),
    }),
    z.object({ type: z.literal("endTrial"), requestId: requestIdSchema, commit: z.boolean() }),
    z.object({ type: z.literal("setLaunchAtLogin"), value: z.boolean() }),
    z.object({ type: z.literal("heartbeat") }),
    z.object({ type: z.literal("unpair") }),
]);

const trialSchema = z.object({ requestId: requestIdSchema, screenId: z.string(), remainingMs: z.number() });

const helperMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("screens"), screens: z.array(screenSchema), trial: trialSchema.optional() }),
    z.object({
        type: z.literal("applyResult"),
        requestId: requestIdSchema,
        ok: z.boolean(),
        error: z.string().optional(),
    }),
    z.object({ type: z.literal("trialResult"), requestId: requestIdSchema, committed: z.boolean() }),
    z.object({ type: z.literal("launchAtLoginState"), value: z.boolean(), error: z.string().optional() }),
    z.object({ type: z.literal("heartbeatAck") }),
    z.object({ type: z.literal("unsupportedMessage"), requestId: requestIdSchema.optional() }),
]);

const envelopeSchema = z.object({ type: z.string(), requestId: requestIdSchema.optional().catch(undefined) });

export type AppMessage = z.output<typeof appMessageSchema>;
export type HelperMessage = z.output<typeof helperMessageSchema>;
export type ScreensMessage = Extract<HelperMessage, { type: "screens" }>;
export type Trial = z.output<typeof trialSchema>;

/** Stands for a well-formed message whose `type` this protocol version does not define. */
export interface UnknownMessage {
    type: "unknown";
    requestId?: string;
}

interface MessageUnionSchema<Message> extends z.ZodType<Message> {
    options: readonly { shape: { type: { value: string } } }[];
}

function parseSignedMessage<Message>(schema: MessageUnionSchema<Message>, payload: unknown): Message | UnknownMessage {
    const { type, requestId } = parseMessage(envelopeSchema, payload);
    const isKnownType = schema.options.some((option) => option.shape.type.value === type);
    return isKnownType ? parseMessage(schema, payload) : { type: "unknown", requestId };
}

/** @throws ProtocolError with close code 4400 if `payload` is malformed. */
export function parseAppMessage(payload: unknown): AppMessage | UnknownMessage {
    return parseSignedMessage(appMessageSchema, payload);
}

/** @throws ProtocolError with close code 4400 if `payload` is malformed. */
export function parseHelperMessage(payload: unknown): HelperMessage | UnknownMessage {
    return parseSignedMessage(helperMessageSchema, payload);
}
