import type { Size } from "@rezmote/protocol";
import type { CrtcInfo, ModeInfo, OutputInfo, ScreenResources } from "x11";

import { DisplayError } from "../../display/types";
import type { RandrConnection } from "./randrConnection";

export interface RandrOutput extends OutputInfo {
    id: number;
    edid: Uint8Array | undefined;
}

export interface RandrCrtc extends CrtcInfo {
    id: number;
    /** Desktop pixels per mode pixel along the desktop's axes, as set by `xrandr --scale`. */
    scale: Size;
}

export interface RandrState {
    configTimestamp: number;
    screenSize: Size;
    primaryOutputId: number;
    modes: ModeInfo[];
    /** The connected outputs. */
    outputs: RandrOutput[];
    /** The CRTCs that are on, including any that a disconnected output still holds. */
    crtcs: RandrCrtc[];
}

const DISCONNECTED = 1;
const ANY_PROPERTY_TYPE = 0;
/** An EDID has at most 256 blocks of 128 bytes. */
const MAX_PROPERTY_WORD_COUNT = 8192;

async function readProperty(connection: RandrConnection, id: number, atom: number): Promise<Buffer | undefined> {
    if (atom === 0) return undefined;
    const { data } = await connection.request<{ data: Buffer }>((callback) =>
        connection.randr.GetOutputProperty(
            id,
            atom,
            ANY_PROPERTY_TYPE,
            0,
            MAX_PROPERTY_WORD_COUNT,
            false,
            false,
            callback,
        ),
    );
    return data.length > 0 ? data : undefined;
}

async function readOutput(connection: RandrConnection, info: OutputInfo & { id: number }): Promise<RandrOutput> {
    const [edid, emulationMarker] = await Promise.all([
        readProperty(connection, info.id, connection.edidAtom),
        readProperty(connection, info.id, connection.emulationAtom),
    ]);
    // XWayland lists modes, but only pretends to apply them.
    if (emulationMarker) {
        throw new DisplayError(
            "This Wayland desktop is not supported. The helper works with GNOME, KDE, sway and X11.",
        );
    }
    return { ...info, edid };
}

async function readCrtc({ request, randr }: RandrConnection, id: number, timestamp: number): Promise<RandrCrtc> {
    const [info, { currentTransform }] = await Promise.all([
        request<CrtcInfo>((callback) => randr.GetCrtcInfo(id, timestamp, callback)),
        request<{ currentTransform: number[] }>((callback) => randr.GetCrtcTransform(id, callback)),
    ]);
    const scale = { width: Math.abs(currentTransform[0] || 1), height: Math.abs(currentTransform[4] || 1) };
    return { ...info, id, scale };
}

/** Reads the server's cached state in three round trips. Probing the hardware would stall the desktop. */
export async function readRandrState(connection: RandrConnection): Promise<RandrState> {
    const { request, client, randr, rootWindow } = connection;
    const [resources, primaryOutputId, { width, height }] = await Promise.all([
        request<ScreenResources>((callback) => randr.GetScreenResourcesCurrent(rootWindow, callback)),
        request<number>((callback) => randr.GetOutputPrimary(rootWindow, callback)),
        request<Size>((callback) => client.GetGeometry(rootWindow, callback)),
    ]);
    const configTimestamp = resources.config_timestamp;

    const outputInfos = await Promise.all(
        resources.outputs.map(async (id) => ({
            ...(await request<OutputInfo>((callback) => randr.GetOutputInfo(id, configTimestamp, callback))),
            id,
        })),
    );
    const connectedInfos = outputInfos.filter((info) => info.connection !== DISCONNECTED);
    const usedCrtcIds = resources.crtcs.filter((id) => outputInfos.some(({ crtc }) => crtc === id));

    const [outputs, crtcs] = await Promise.all([
        Promise.all(connectedInfos.map((info) => readOutput(connection, info))),
        Promise.all(usedCrtcIds.map((id) => readCrtc(connection, id, configTimestamp))),
    ]);
    return {
        configTimestamp,
        screenSize: { width, height },
        primaryOutputId,
        modes: resources.modeinfos,
        outputs,
        crtcs: crtcs.filter(({ mode }) => mode !== 0),
    };
}
