import * as z from "zod";

import { divideSize } from "../../display/sizes";
import { isBuiltInConnector } from "../linux/connectors";
import type { Output, OutputTarget } from "../types";

const modeSchema = z.object({
    id: z.coerce.string(),
    refreshRate: z.number().default(0),
    size: z.object({ width: z.int(), height: z.int() }),
});

const outputSchema = z.object({
    id: z.int(),
    name: z.string(),
    type: z.int().optional(),
    connected: z.boolean().default(true),
    /** Absent for an output that cannot be turned off. */
    enabled: z.boolean().default(true),
    /** Replaced by `priority` in Plasma 5.27. */
    primary: z.boolean().default(false),
    priority: z.int().optional(),
    pos: z.object({ x: z.int(), y: z.int() }).default({ x: 0, y: 0 }),
    scale: z.number().default(1),
    rotation: z.int().default(1),
    replicationSource: z.int().default(0),
    currentModeId: z.coerce.string().default(""),
    preferredModes: z.array(z.coerce.string()).default([]),
    modes: z.array(modeSchema).default([]),
});

export type KscreenOutput = z.output<typeof outputSchema>;

const listingSchema = z.object({ outputs: z.array(outputSchema) });

const PANEL_TYPE = 7;
/** Left, right, and their flipped forms. */
const QUARTER_TURN_ROTATIONS = [2, 8, 32, 128];
/** Keeps 1920 / 1.2 from rounding up to 1601 when the scale has passed through a float. */
const ROUNDING_TOLERANCE = 0.001;

/** Parses the output of `kscreen-doctor --json`. A replica shows its source at any size, so it is left to KWin. */
export function parseKscreenListing(json: string): KscreenOutput[] {
    const { outputs } = listingSchema.parse(JSON.parse(json));
    return outputs.filter(({ connected, replicationSource }) => connected && replicationSource === 0);
}

export function convertKscreenOutput(output: KscreenOutput, edid: Uint8Array | undefined): Output {
    const scale = output.scale > 0 ? output.scale : 1;
    // KScreen has no interlace flag, so 1080i and 1080p are identical rows, of which the first is used. The ids follow
    // the kernel's order, which puts the progressive mode first, but the JSON sorts them as text.
    const modes = output.modes
        .filter(({ size }) => size.width > 0 && size.height > 0)
        .sort((first, second) => Number(first.id) - Number(second.id));
    return {
        systemId: output.name,
        edid,
        isBuiltIn: output.type === PANEL_TYPE || isBuiltInConnector(output.name),
        isMain: output.primary || output.priority === 1,
        isRotated: QUARTER_TURN_ROTATIONS.includes(output.rotation),
        ...output.pos,
        currentModeId:
            output.enabled && modes.some(({ id }) => id === output.currentModeId) ? output.currentModeId : null,
        modes: modes.map(({ id, size, refreshRate }) => ({
            systemId: id,
            pixelSize: size,
            logicalSize: divideSize(size, scale, Math.round),
            layoutSize: divideSize(size, scale, (length) => Math.ceil(length - ROUNDING_TOLERANCE)),
            refreshHz: refreshRate,
            interlaced: false,
            isPreferred: output.preferredModes.includes(id),
        })),
    };
}

/** Addresses outputs and modes by id: a name can contain the separating dot, and mode names repeat. */
export function createDoctorArguments(outputs: KscreenOutput[], targets: OutputTarget[]): string[] {
    return outputs.flatMap(({ id, name, enabled }) => {
        const target = targets.find(({ output }) => output.systemId === name);
        if (!target) return [];
        const settings = [
            ...(enabled ? [] : ["enable"]),
            `mode.${target.mode.systemId}`,
            `position.${target.x},${target.y}`,
        ];
        return settings.map((setting) => `output.${id}.${setting}`);
    });
}
