import * as z from "zod";

/** Connector, vendor, product and serial. */
const monitorSpecSchema = z.tuple([z.string(), z.string(), z.string(), z.string()]);

const modeSchema = z
    .tuple([
        z.string(),
        z.int(),
        z.int(),
        z.number(),
        z.number(),
        z.array(z.number()),
        z.object({
            "is-current": z.boolean().default(false),
            "is-preferred": z.boolean().default(false),
            "is-interlaced": z.boolean().default(false),
            "refresh-rate-mode": z.string().default("fixed"),
        }),
    ])
    .transform(([id, width, height, refreshHz, preferredScale, scales, properties]) => ({
        id,
        size: { width, height },
        refreshHz,
        preferredScale,
        scales,
        isCurrent: properties["is-current"],
        isPreferred: properties["is-preferred"],
        isInterlaced: properties["is-interlaced"],
        refreshRateMode: properties["refresh-rate-mode"],
    }));

const monitorSchema = z
    .tuple([
        monitorSpecSchema,
        z.array(modeSchema),
        z.object({
            "is-builtin": z.boolean().default(false),
            "display-name": z.string().optional(),
            "is-underscanning": z.boolean().optional(),
            "is-for-lease": z.boolean().default(false),
            "color-mode": z.int().optional(),
            "rgb-range": z.int().optional(),
        }),
    ])
    .transform(([spec, modes, properties]) => ({ connector: spec[0], spec, modes, properties }));

const logicalMonitorSchema = z
    .tuple([z.int(), z.int(), z.number(), z.int(), z.boolean(), z.array(monitorSpecSchema), z.unknown()])
    .transform(([x, y, scale, transform, isPrimary, specs]) => ({
        x,
        y,
        scale,
        transform,
        isPrimary,
        connectors: specs.map(([connector]) => connector),
    }));

export const LAYOUT_MODE = { logical: 1, physical: 2 };

/** The reply of `GetCurrentState`. */
export const mutterStateSchema = z
    .tuple([
        z.int(),
        z.array(monitorSchema),
        z.array(logicalMonitorSchema),
        z.object({
            "layout-mode": z.int().default(LAYOUT_MODE.logical),
            "supports-changing-layout-mode": z.boolean().default(false),
            "global-scale-required": z.boolean().default(false),
        }),
    ])
    .transform(([serial, monitors, logicalMonitors, properties]) => ({
        serial,
        monitors,
        logicalMonitors,
        properties,
    }));

export type MutterState = z.output<typeof mutterStateSchema>;
export type MutterMonitor = z.output<typeof monitorSchema>;
export type MutterMode = z.output<typeof modeSchema>;
export type MutterLogicalMonitor = z.output<typeof logicalMonitorSchema>;

export function findLogicalMonitor(state: MutterState, connector: string): MutterLogicalMonitor | undefined {
    return state.logicalMonitors.find(({ connectors }) => connectors.includes(connector));
}
