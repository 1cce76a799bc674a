/** The stored records. Timestamps are milliseconds since the Unix epoch. */
import { screenSchema, selectionSchema } from "@rezmote/protocol";
import * as z from "zod";

import { DEFAULT_RECENT_LIMIT, MAX_RECENT_LIMIT, MIN_RECENT_LIMIT } from "@/constants/limits";

const textSchema = z.string().min(1);
const screenKeySchema = z.object({ computerId: textSchema, screenId: textSchema });
const modeKeySchema = screenKeySchema.extend({ modeId: textSchema });

export const computerSchema = z.object({
    id: textSchema,
    helperId: textSchema,
    /** Identifies this pairing at the helper, and its secret in secure storage. */
    clientId: textSchema,
    name: textSchema,
    address: textSchema,
    port: z.int().min(1).max(65535),
    lastSeenAt: z.number(),
    recentLimit: z.int().min(MIN_RECENT_LIMIT).max(MAX_RECENT_LIMIT).default(DEFAULT_RECENT_LIMIT),
    launchAtLogin: z.boolean().default(false),
});

export const modeLabelSchema = modeKeySchema.extend({ customLabel: textSchema, updatedAt: z.number() });

export const hiddenModeSchema = modeKeySchema.extend({ hiddenAt: z.number() });

/** Stored oldest first. The order, not `selectedAt`, ranks them, so a clock change cannot reorder the list. */
export const recentSelectionSchema = modeKeySchema.extend({ selectedAt: z.number() });

export const knownScreenSchema = screenKeySchema.extend({
    /** The time of the first `screens` message that lacked this screen; null while it is connected. */
    missingSince: z.number().nullable().default(null),
    customName: textSchema.nullable().default(null),
    /** The mode that the app's last change replaced. */
    previousModeId: textSchema.nullable().default(null),
});

export const presetSchema = z.object({
    id: textSchema,
    computerId: textSchema,
    name: textSchema,
    /** `screenName` and `modeText` describe a screen or mode that the helper no longer reports. */
    selections: z.array(selectionSchema.extend({ screenName: z.string(), modeText: z.string() })).min(1),
});

export const appSettingsSchema = z.object({
    appearance: z.enum(["dark", "light", "system"]).default("dark"),
    /** Most recently used first. */
    usedComputerIds: z.array(textSchema).default([]),
});

export const cachedScreensSchema = z.object({
    computerId: textSchema,
    screens: z.array(screenSchema),
    cachedAt: z.number(),
});

export type ScreenKey = z.infer<typeof screenKeySchema>;
export type ModeKey = z.infer<typeof modeKeySchema>;
export type Computer = z.infer<typeof computerSchema>;
export type ModeLabel = z.infer<typeof modeLabelSchema>;
export type HiddenMode = z.infer<typeof hiddenModeSchema>;
export type RecentSelection = z.infer<typeof recentSelectionSchema>;
export type KnownScreen = z.infer<typeof knownScreenSchema>;
export type Preset = z.infer<typeof presetSchema>;
export type AppSettings = z.infer<typeof appSettingsSchema>;
export type CachedScreens = z.infer<typeof cachedScreensSchema>;

export function isSameScreen(left: ScreenKey, right: ScreenKey): boolean {
    return left.computerId === right.computerId && left.screenId === right.screenId;
}

export function isSameMode(left: ModeKey, right: ModeKey): boolean {
    return isSameScreen(left, right) && left.modeId === right.modeId;
}
