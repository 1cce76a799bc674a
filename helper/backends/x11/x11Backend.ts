import type { Socket } from "node:net";

import type { DisplayBackend } from "../types";
import { connectToRandr, openDisplaySocket, type RandrConnection } from "./randrConnection";
import { convertRandrOutputs } from "./randrOutputs";
import { type RandrState, readRandrState } from "./randrState";
import { planRandrChange, writeRandrPlan } from "./randrWrite";

/** Drives the X server named by `display`, such as `:0`, over one persistent RandR connection. */
export function createX11Backend(display: string): DisplayBackend {
    const lastRotations = new Map<string, number>();
    let socket: Socket | undefined;
    let connection: RandrConnection | undefined;
    let state: RandrState | undefined;
    let notifyChange = (): void => undefined;

    function disconnect(): void {
        socket?.destroy();
        socket = connection = state = undefined;
    }

    async function connect(): Promise<RandrConnection> {
        disconnect();
        const newSocket = openDisplaySocket(display);
        socket = newSocket;
        const newConnection = await connectToRandr(display, newSocket, () => notifyChange());
        newSocket.on("close", () => {
            if (socket !== newSocket) return;
            disconnect();
            notifyChange();
        });
        return newConnection;
    }

    return {
        keepsMainAtOrigin: false,
        async readLayout() {
            connection ??= await connect();
            state = await readRandrState(connection);
            for (const { name, crtc } of state.outputs) {
                const rotation = state.crtcs.find(({ id }) => id === crtc)?.rotation;
                if (rotation) lastRotations.set(name, rotation);
            }
            return convertRandrOutputs(state);
        },
        async writeLayout(targets) {
            if (!connection || !state) throw new Error("the X server closed the connection");
            await writeRandrPlan(connection, state, planRandrChange(state, targets, lastRotations));
        },
        setChangeListener(listener) {
            notifyChange = listener;
        },
        disconnect,
    };
}
