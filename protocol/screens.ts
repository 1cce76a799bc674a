import * as z from "zod";

const idSchema = z.string().min(1);
const lengthSchema = z.int().positive();

export const displayModeSchema = z
    .object({
        id: idSchema,
        width: lengthSchema,
        height: lengthSchema,
        pixelWidth: lengthSchema.optional(),
        pixelHeight: lengthSchema.optional(),
        /** The field rate of an interlaced mode; 0 when the system reports none. */
        refreshHz: z.number().nonnegative(),
        interlaced: z.boolean(),
        isHiDpi: z.boolean(),
        isTv: z.boolean().default(false),
        tvStandard: z.string().nullable().default(null),
        isNative: z.boolean().default(false),
        isRecommended: z.boolean().default(false),
    })
    .transform((mode) => ({
        ...mode,
        pixelWidth: mode.pixelWidth ?? mode.width,
        pixelHeight: mode.pixelHeight ?? mode.height,
    }));

export const screenSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        isMain: z.boolean(),
        origin: z.tuple([z.int(), z.int()]),
        size: z.tuple([lengthSchema, lengthSchema]).optional(),
        currentModeId: idSchema,
        hasHiDpi: z.boolean().optional(),
        hasAutomaticScaling: z.boolean().default(false),
        modes: z.array(displayModeSchema),
    })
    .transform((screen, context) => {
        const currentMode = screen.modes.find((mode) => mode.id === screen.currentModeId);
        if (!currentMode) {
            context.addIssue({ code: "custom", path: ["currentModeId"], message: "currentModeId is not in modes" });
            return z.NEVER;
        }
        const size: [number, number] = screen.size ?? [currentMode.width, currentMode.height];
        return { ...screen, size, hasHiDpi: screen.hasHiDpi ?? screen.modes.some((mode) => mode.isHiDpi) };
    });

export const selectionSchema = z.object({ screenId: idSchema, modeId: idSchema });

export type DisplayMode = z.output<typeof displayModeSchema>;
export type Screen = z.output<typeof screenSchema>;
export type Selection = z.output<typeof selectionSchema>;

/** @throws Error if `screen` violates the invariant that `screenSchema` enforces. */
export function getCurrentMode(screen: Screen): DisplayMode {
    const currentMode = screen.modes.find((mode) => mode.id === screen.currentModeId);
    if (!currentMode) throw new Error(`Screen ${screen.id} has no mode with currentModeId ${screen.currentModeId}`);
    return currentMode;
}
