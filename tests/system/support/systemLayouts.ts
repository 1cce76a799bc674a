import { type Environment, runTool } from "./session";

/** A screen that is on, as the system's own tool reports it. No code of the helper takes part in reading it. */
export interface SystemScreen {
    name: string;
    /** The rectangle on the desktop. */
    x: number;
    y: number;
    width: number;
    height: number;
    refreshHz: number;
}

interface Point {
    x: number;
    y: number;
}

interface Size {
    width: number;
    height: number;
}

export async function readXrandrLayout(environment: Environment): Promise<SystemScreen[]> {
    const listing = await runTool(environment, "xrandr", "--current");
    return listing.split(/\n(?=\S)/).flatMap((section) => {
        const [, name, ...numbers] = /^(\S+) connected (?:primary )?(\d+)x(\d+)\+(\d+)\+(\d+)/.exec(section) ?? [];
        const [width = 0, height = 0, x = 0, y = 0] = numbers.map(Number);
        return name ? [{ name, x, y, width, height, refreshHz: Number(/([\d.]+)\*/.exec(section)?.[1]) }] : [];
    });
}

type MutterMode = [string, number, number, number, number, number[], Record<string, unknown>];
type MutterReply = [
    serial: number,
    monitors: [string[], MutterMode[]][],
    logicalMonitors: [number, number, number, number, boolean, [string][]][],
    properties: { "layout-mode": { data: number } },
];

export async function readMutterLayout(environment: Environment): Promise<SystemScreen[]> {
    const service = "org.gnome.Mutter.DisplayConfig";
    const call = ["call", service, "/org/gnome/Mutter/DisplayConfig", service, "GetCurrentState"];
    const reply: { data: MutterReply } = JSON.parse(
        await runTool(environment, "busctl", "--user", "--json=short", ...call),
    );
    const [, monitors, logicalMonitors, properties] = reply.data;
    return logicalMonitors.flatMap(([x, y, scale, transform, , specs]) =>
        specs.map(([name]) => {
            const modes = monitors.find(([[connector]]) => connector === name)?.[1];
            const [, pixelWidth = 0, pixelHeight = 0, refreshHz = 0] =
                modes?.find((mode) => "is-current" in mode[6]) ?? [];
            const divisor = properties["layout-mode"].data === 1 ? scale : 1;
            const [width, height] = transform % 2 === 1 ? [pixelHeight, pixelWidth] : [pixelWidth, pixelHeight];
            return { name, x, y, width: Math.round(width / divisor), height: Math.round(height / divisor), refreshHz };
        }),
    );
}

interface KscreenOutput {
    name: string;
    enabled: boolean;
    pos: Point;
    currentModeId: string;
    modes: { id: string; size: Size; refreshRate: number }[];
}

export async function readKscreenLayout(environment: Environment): Promise<SystemScreen[]> {
    const listing: { outputs: KscreenOutput[] } = JSON.parse(await runTool(environment, "kscreen-doctor", "--json"));
    return listing.outputs.flatMap(({ name, enabled, pos, currentModeId, modes }) => {
        const mode = modes.find(({ id }) => id === currentModeId);
        return enabled && mode ? [{ name, ...pos, ...mode.size, refreshHz: mode.refreshRate }] : [];
    });
}

interface SwayOutput {
    name: string;
    active: boolean;
    rect: Point & Size;
    current_mode: { refresh: number };
}

export async function readSwayLayout(environment: Environment): Promise<SystemScreen[]> {
    const outputs: SwayOutput[] = JSON.parse(await runTool(environment, "swaymsg", "--raw", "--type", "get_outputs"));
    return outputs
        .filter(({ active }) => active)
        .map(({ name, rect, current_mode }) => ({ name, ...rect, refreshHz: current_mode.refresh / 1000 }));
}
