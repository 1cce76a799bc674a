import * as z from "zod";

import { parseEdid } from "../../display/edid";
import { divideSize, isSameSize } from "../../display/sizes";
import { isBuiltInConnector } from "../linux/connectors";
import type { Output, OutputTarget } from "../types";

/** `refresh` is in mHz. */
const modeSchema = z.object({ width: z.int(), height: z.int(), refresh: z.number().default(0) });

const outputSchema = z.object({
    name: z.string(),
    make: z.string().nullish(),
    model: z.string().nullish(),
    serial: z.string().nullish(),
    active: z.boolean().default(false),
    non_desktop: z.boolean().default(false),
    rect: z.object({ x: z.int(), y: z.int() }).default({ x: 0, y: 0 }),
    /** Absent or -1 for an output that is off. */
    scale: z
        .number()
        .default(1)
        .transform((scale) => (scale > 0 ? scale : 1)),
    transform: z.string().default("normal"),
    modes: z.array(modeSchema).default([]),
    current_mode: modeSchema.nullish(),
});

export type SwayMode = z.output<typeof modeSchema>;
export type SwayOutput = z.output<typeof outputSchema>;

const listingSchema = z.array(outputSchema);

/** The EDID's clock has steps of 10 kHz, and sway's rate of 1 mHz. */
const PREFERRED_RATE_TOLERANCE_HZ = 0.005;

/** Parses the reply to GET_OUTPUTS, without VR headsets. */
export function parseSwayOutputs(reply: unknown): SwayOutput[] {
    return listingSchema.parse(reply).filter((output) => !output.non_desktop);
}

/** The form that `output NAME mode` takes. */
function formatMode({ width, height, refresh }: SwayMode): string {
    return refresh > 0 ? `${width}x${height}@${refresh / 1000}Hz` : `${width}x${height}`;
}

/** The current mode, if it was set with `--custom` or the output lists no modes. */
export function findCustomMode({ active, current_mode: mode, modes }: SwayOutput): SwayMode | undefined {
    return active && mode?.width && !modes.map(formatMode).includes(formatMode(mode)) ? mode : undefined;
}

/** sway reports a missing value as `Unknown`. */
function getKnownText(text: string | null | undefined): string | undefined {
    return text && text !== "Unknown" ? text : undefined;
}

function getModelName({ make, model }: SwayOutput): string | undefined {
    const isProductCode = /^0x[0-9a-f]+$/i.test(model ?? "");
    return getKnownText(isProductCode ? make : model);
}

/** `customMode` is offered beside the listed modes. sway marks no mode as preferred, so the EDID does. */
export function convertSwayOutput(output: SwayOutput, edid?: Uint8Array, customMode = findCustomMode(output)): Output {
    const preferredTiming = edid && parseEdid(edid)?.preferredTiming;
    const modes = new Map(
        [...output.modes, ...(customMode ? [customMode] : [])].map((mode) => [formatMode(mode), mode]),
    );
    const currentModeId = output.active && output.current_mode ? formatMode(output.current_mode) : "";
    return {
        systemId: output.name,
        edid,
        identity: getKnownText(output.model) && [output.make, output.model, output.serial].join(":"),
        name: getModelName(output),
        isBuiltIn: isBuiltInConnector(output.name),
        isMain: false,
        isRotated: /(90|270)$/.test(output.transform),
        ...output.rect,
        currentModeId: modes.has(currentModeId) ? currentModeId : null,
        modes: [...modes].map(([systemId, { width, height, refresh }]) => ({
            systemId,
            pixelSize: { width, height },
            logicalSize: divideSize({ width, height }, output.scale, Math.round),
            // wlroots divides in single precision and truncates.
            layoutSize: divideSize({ width, height }, Math.fround(output.scale), (length) =>
                Math.trunc(Math.fround(length)),
            ),
            refreshHz: refresh / 1000,
            interlaced: false,
            isPreferred:
                preferredTiming !== undefined &&
                isSameSize(preferredTiming, { width, height }) &&
                Math.abs(preferredTiming.refreshHz - refresh / 1000) < PREFERRED_RATE_TOLERANCE_HZ,
        })),
    };
}

/** States every position and scale, since sway would otherwise recompute those that its configuration leaves open. */
export function createOutputCommands(outputs: SwayOutput[], targets: OutputTarget[]): string[] {
    return outputs.flatMap(({ name, active, scale, modes }) => {
        const target = targets.find(({ output }) => output.systemId === name);
        if (!target) return [];
        const { output, mode, x, y } = target;
        const settings = [active ? `scale ${scale}` : "enable", `position ${x} ${y}`];
        if (mode.systemId !== output.currentModeId) {
            const isListed = modes.map(formatMode).includes(mode.systemId);
            settings.push(`mode ${isListed ? "" : "--custom "}${mode.systemId}`);
        }
        return [`output ${JSON.stringify(name)} ${settings.join(" ")}`];
    });
}
