import { Variant } from "dbus-native";

import type { OutputTarget } from "../types";
import { getMutterModeId } from "./mutterOutputs";
import { findLogicalMonitor, type MutterState } from "./mutterState";

type Properties = Record<string, Variant>;
type MonitorConfiguration = [connector: string, modeId: string, properties: Properties];
type LogicalMonitorConfiguration = [
    x: number,
    y: number,
    scale: number,
    transform: number,
    isPrimary: boolean,
    monitors: MonitorConfiguration[],
];

export const APPLY_SIGNATURE = "uua(iiduba(ssa{sv}))a{sv}";

/** Method 2 would save the layout, but GNOME Shell then asks for a click on the computer and reverts without one. */
const TEMPORARY_METHOD = 1;

/** mutter resets each setting that a configuration leaves out, such as HDR. */
function getMonitorProperties(state: MutterState, connector: string): Properties {
    const current = state.monitors.find((monitor) => monitor.connector === connector)?.properties;
    const properties: Properties = {};
    if (current?.["is-underscanning"]) properties.underscanning = new Variant("b", true);
    for (const name of ["color-mode", "rgb-range"] as const) {
        if (current?.[name] !== undefined) properties[name] = new Variant("u", current[name]);
    }
    return properties;
}

function getGlobalProperties({ monitors, properties: current }: MutterState): Properties {
    const properties: Properties = {};
    if (current["supports-changing-layout-mode"]) properties["layout-mode"] = new Variant("u", current["layout-mode"]);
    const leasedSpecs = monitors.filter((monitor) => monitor.properties["is-for-lease"]).map(({ spec }) => spec);
    if (leasedSpecs.length > 0) properties["monitors-for-lease"] = new Variant("a(ssss)", leasedSpecs);
    return properties;
}

/** The arguments of `ApplyMonitorsConfig`. Targets at one position form one logical monitor, which is a mirror. */
export function createApplyArguments(
    state: MutterState,
    targets: OutputTarget[],
): [serial: number, method: number, logicalMonitors: LogicalMonitorConfiguration[], properties: Properties] {
    const logicalMonitors = new Map<string, LogicalMonitorConfiguration>();
    for (const { output, mode, x, y } of targets) {
        const { transform = 0, isPrimary = false } = findLogicalMonitor(state, output.systemId) ?? {};
        const position = `${x},${y}`;
        const logicalMonitor = logicalMonitors.get(position) ?? [
            x,
            y,
            mode.selectedScale ?? 1,
            transform,
            isPrimary,
            [],
        ];
        logicalMonitor[5].push([output.systemId, getMutterModeId(mode), getMonitorProperties(state, output.systemId)]);
        logicalMonitors.set(position, logicalMonitor);
    }
    return [state.serial, TEMPORARY_METHOD, [...logicalMonitors.values()], getGlobalProperties(state)];
}
