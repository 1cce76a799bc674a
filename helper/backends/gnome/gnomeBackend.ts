import { createSessionBus } from "../linux/sessionBus";
import type { DisplayBackend } from "../types";
import { APPLY_SIGNATURE, createApplyArguments } from "./mutterConfiguration";
import { convertMutterOutputs } from "./mutterOutputs";
import { type MutterState, mutterStateSchema } from "./mutterState";

const SERVICE = "org.gnome.Mutter.DisplayConfig";
const DISPLAY_CONFIG = { destination: SERVICE, path: "/org/gnome/Mutter/DisplayConfig", interface: SERVICE };

/** Drives mutter through its DisplayConfig interface on the session bus at `busAddress`. */
export function createGnomeBackend(busAddress: string): DisplayBackend {
    const sessionBus = createSessionBus(busAddress, {
        service: SERVICE,
        interface: SERVICE,
        member: "MonitorsChanged",
    });
    let state: MutterState | undefined;

    return {
        keepsMainAtOrigin: false,
        async readLayout() {
            const bus = await sessionBus.connect();
            state = mutterStateSchema.parse(await bus.invoke({ ...DISPLAY_CONFIG, member: "GetCurrentState" }));
            return convertMutterOutputs(state);
        },
        async writeLayout(targets) {
            if (!state) throw new Error("writeLayout was called before readLayout");
            const bus = await sessionBus.connect();
            const body = createApplyArguments(state, targets);
            await bus.invoke({ ...DISPLAY_CONFIG, member: "ApplyMonitorsConfig", signature: APPLY_SIGNATURE, body });
        },
        setChangeListener: sessionBus.setChangeListener,
        disconnect: sessionBus.disconnect,
    };
}
