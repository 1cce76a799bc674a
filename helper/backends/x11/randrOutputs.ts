import type { ModeInfo } from "x11";

import { rotateSize } from "../../display/sizes";
import { isBuiltInConnector } from "../linux/connectors";
import type { Output } from "../types";
import type { RandrOutput, RandrState } from "./randrState";

const MODE_FLAG = { interlace: 0x10, doubleScan: 0x20 };
const QUARTER_TURN_ROTATIONS = 0x2 | 0x8;

export function isQuarterTurn(rotation: number): boolean {
    return (rotation & QUARTER_TURN_ROTATIONS) !== 0;
}

function getRefreshHz({ dot_clock, h_total, v_total, modeflags }: ModeInfo): number {
    if (h_total === 0 || v_total === 0) return 0;
    const fieldsPerFrame = modeflags & MODE_FLAG.interlace ? 2 : 1;
    const scansPerLine = modeflags & MODE_FLAG.doubleScan ? 2 : 1;
    return (dot_clock * fieldsPerFrame) / (h_total * v_total * scansPerLine);
}

function convertOutput(state: RandrState, output: RandrOutput, modeInfosById: Map<number, ModeInfo>): Output {
    const crtc = state.crtcs.find(({ id }) => id === output.crtc);
    const isRotated = crtc !== undefined && isQuarterTurn(crtc.rotation);
    const scale = rotateSize(crtc?.scale ?? { width: 1, height: 1 }, isRotated);
    const preferredIds = output.modes.slice(0, output.preferredModes);
    // A CRTC keeps its mode when the monitor is replaced by one that does not list it.
    const modeIds = new Set(crtc ? [...output.modes, crtc.mode] : output.modes);
    return {
        systemId: output.name,
        edid: output.edid,
        isBuiltIn: isBuiltInConnector(output.name),
        isMain: output.id === state.primaryOutputId,
        isRotated,
        x: crtc?.x ?? 0,
        y: crtc?.y ?? 0,
        currentModeId: crtc ? String(crtc.mode) : null,
        modes: [...modeIds]
            .flatMap((id) => modeInfosById.get(id) ?? [])
            .map((info) => ({
                systemId: String(info.id),
                pixelSize: { width: info.width, height: info.height },
                layoutSize: {
                    width: Math.ceil(info.width * scale.width),
                    height: Math.ceil(info.height * scale.height),
                },
                refreshHz: getRefreshHz(info),
                interlaced: (info.modeflags & MODE_FLAG.interlace) !== 0,
                isPreferred: preferredIds.includes(info.id),
            })),
    };
}

export function convertRandrOutputs(state: RandrState): Output[] {
    const modeInfosById = new Map(state.modes.map((info) => [info.id, info]));
    return state.outputs.map((output) => convertOutput(state, output, modeInfosById));
}
