import type { ModeInfo } from "x11";

import type { RandrState } from "../../helper/backends/x11/randrState";

interface ModeRow {
    name: string;
    refreshHz: number;
    isCurrent: boolean;
    isPreferred: boolean;
}

const ROTATIONS: Record<string, number> = { normal: 1, left: 2, inverted: 4, right: 8 };
const HEADER_PATTERN =
    /^(\S+) (?:connected|unknown connection)( primary)?(?: \d+x\d+\+(-?\d+)\+(-?\d+)(?: \(0x\w+\))?(?: (\w+))?)?/;
const TOTAL = 1000;

/** Rows such as `   1920x1080i    60.00*+  50.00`. */
function parseShortRows(section: string): ModeRow[] {
    return [...section.matchAll(/^ +(\d+x\d+\S*)((?: +[\d.]+[* ]?\+?)+) *$/gm)].flatMap(([, name, rates]) =>
        [...rates.matchAll(/([\d.]+)([* ]?)(\+?)/g)].map(([, rate, current, preferred]) => ({
            name,
            refreshHz: Number(rate),
            isCurrent: current === "*",
            isPreferred: preferred === "+",
        })),
    );
}

/** The three-line rows of `xrandr --verbose`. */
function parseVerboseRows(section: string): ModeRow[] {
    return [...section.matchAll(/^ +(\d+x\d+\S*) \(0x\w+\)(.*)\n.*\n.*clock +([\d.]+)Hz/gm)].map(
        ([, name, flags, rate]) => ({
            name,
            refreshHz: Number(rate),
            isCurrent: flags.includes("*current"),
            isPreferred: flags.includes("+preferred"),
        }),
    );
}

/** The text has no timings, so these are made up to give the printed rate. */
function createModeInfo({ name, refreshHz }: ModeRow, id: number): ModeInfo {
    const [width, height] = name.split("x").map((length) => parseInt(length, 10));
    const isInterlaced = /^\d+x\d+i/.test(name);
    const dot_clock = Math.round((refreshHz * TOTAL * TOTAL) / (isInterlaced ? 2 : 1));
    return { id, width, height, dot_clock, h_total: TOTAL, v_total: TOTAL, modeflags: isInterlaced ? 0x10 : 0 };
}

/** Rebuilds the server's state from the output of `xrandr`, with or without `--props` or `--verbose`. */
export function parseXrandrText(text: string): RandrState {
    const screenSize = { width: 0, height: 0 };
    const state: RandrState = { configTimestamp: 0, screenSize, primaryOutputId: 0, modes: [], outputs: [], crtcs: [] };

    for (const section of text.replaceAll("\r", "").split(/\n(?=\S)/)) {
        const [, name, primary, x, y, rotation] = HEADER_PATTERN.exec(section) ?? [];
        if (!name) continue;
        const id = state.outputs.length + 1;
        const rows = [...parseShortRows(section), ...parseVerboseRows(section)];
        rows.sort((first, second) => Number(second.isPreferred) - Number(first.isPreferred));
        const modes = rows.map((row, index) => createModeInfo(row, state.modes.length + index + 1));
        const currentMode = modes[rows.findIndex(({ isCurrent }) => isCurrent)];
        const edidHex = /EDID:\s+((?:[0-9a-f]{32}\s+)+)/.exec(section)?.[1].replace(/\s/g, "");

        state.modes.push(...modes);
        if (primary) state.primaryOutputId = id;
        state.outputs.push({
            id,
            name,
            connection: 0,
            crtc: currentMode ? id : 0,
            crtcs: [id],
            modes: modes.map((mode) => mode.id),
            preferredModes: rows.filter(({ isPreferred }) => isPreferred).length,
            edid: edidHex ? Buffer.from(edidHex, "hex") : undefined,
        });
        if (!currentMode) continue;
        state.crtcs.push({
            id,
            x: Number(x),
            y: Number(y),
            width: currentMode.width,
            height: currentMode.height,
            mode: currentMode.id,
            rotation: ROTATIONS[rotation] ?? ROTATIONS.normal,
            output: [id],
            scale: { width: 1, height: 1 },
        });
    }
    return state;
}
