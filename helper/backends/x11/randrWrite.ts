import type { Size } from "@rezmote/protocol";

import { isSameSize, rotateSize } from "../../display/sizes";
import { DisplayError } from "../../display/types";
import type { OutputTarget } from "../types";
import type { RandrConnection } from "./randrConnection";
import { isQuarterTurn } from "./randrOutputs";
import type { RandrCrtc, RandrState } from "./randrState";

type CrtcConfiguration = Omit<RandrCrtc, "scale">;

export interface RandrPlan {
    changedCrtcs: CrtcConfiguration[];
    screenSize: Size;
}

const CURRENT_TIME = 0;
const NO_ROTATION = 1;
const STATUS_SUCCESS = 0;

/** `lastRotations`, by output name, serves an output that is to be turned on again. */
export function planRandrChange(
    state: RandrState,
    targets: OutputTarget[],
    lastRotations: ReadonlyMap<string, number>,
): RandrPlan {
    const currentCrtcs = new Map<number, CrtcConfiguration>(state.crtcs.map((crtc) => [crtc.id, crtc]));
    const plannedCrtcs = new Map<number, CrtcConfiguration>();

    for (const { output, mode, x, y } of targets) {
        const info = state.outputs.find(({ name }) => name === output.systemId);
        const id = info?.crtc || info?.crtcs.find((crtcId) => !currentCrtcs.has(crtcId) && !plannedCrtcs.has(crtcId));
        if (!info || !id) throw new Error(`output ${output.systemId} has no free CRTC`);
        const modeId = Number(mode.systemId);
        if ((plannedCrtcs.get(id)?.mode ?? modeId) !== modeId) {
            throw new DisplayError("These mirrored screens share one signal, and that mode does not suit both");
        }
        const rotation = currentCrtcs.get(id)?.rotation ?? lastRotations.get(info.name) ?? NO_ROTATION;
        const size = rotateSize(mode.layoutSize ?? mode.pixelSize, isQuarterTurn(rotation));
        plannedCrtcs.set(id, {
            id,
            x,
            y,
            ...size,
            mode: modeId,
            rotation,
            output: currentCrtcs.get(id)?.output ?? [info.id],
        });
    }

    // A CRTC that a disconnected output still holds must also fit into the X screen.
    const allCrtcs = [...new Map([...currentCrtcs, ...plannedCrtcs]).values()];
    return {
        changedCrtcs: [...plannedCrtcs.values()].filter(({ id, x, y, mode }) => {
            const current = currentCrtcs.get(id);
            return current?.mode !== mode || current.x !== x || current.y !== y;
        }),
        screenSize: {
            width: Math.max(...allCrtcs.map(({ x, width }) => x + width)),
            height: Math.max(...allCrtcs.map(({ y, height }) => y + height)),
        },
    };
}

/**
 * Sends the whole change as one batch under a server grab. The X screen first grows to hold both layouts and shrinks
 * afterwards, so that no CRTC has to be turned off in between.
 */
export async function writeRandrPlan(connection: RandrConnection, state: RandrState, plan: RandrPlan): Promise<void> {
    const { client, randr, request, rootWindow, maxScreenSize, millimetresPerPixel } = connection;
    // This also keeps the positions within the 16 bits of a request.
    if (plan.screenSize.width > maxScreenSize.width || plan.screenSize.height > maxScreenSize.height) {
        throw new DisplayError("With that mode, the screens together are too large for the graphics card");
    }

    const resizeScreen = (from: Size, to: Size): void => {
        if (isSameSize(from, to)) return;
        const toMillimetres = (pixels: number): number => Math.max(1, Math.round(pixels * millimetresPerPixel));
        randr.SetScreenSize(rootWindow, to.width, to.height, toMillimetres(to.width), toMillimetres(to.height));
    };
    const enclosingSize = {
        width: Math.max(state.screenSize.width, plan.screenSize.width),
        height: Math.max(state.screenSize.height, plan.screenSize.height),
    };

    client.GrabServer();
    resizeScreen(state.screenSize, enclosingSize);
    const replies = plan.changedCrtcs.map(({ id, x, y, mode, rotation, output }) =>
        request<{ status: number }>((callback) =>
            randr.SetCrtcConfig(id, CURRENT_TIME, state.configTimestamp, x, y, mode, rotation, output, callback),
        ),
    );
    resizeScreen(enclosingSize, plan.screenSize);
    client.UngrabServer();

    const failure = (await Promise.all(replies)).find(({ status }) => status !== STATUS_SUCCESS);
    if (failure) throw new Error(`SetCrtcConfig returned status ${failure.status}`);
}
