import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { readKernelEdids } from "../linux/connectors";
import { createSessionBus } from "../linux/sessionBus";
import type { DisplayBackend } from "../types";
import { convertKscreenOutput, createDoctorArguments, type KscreenOutput, parseKscreenListing } from "./kscreenOutputs";

const CHANGE_SIGNAL = { service: "org.kde.KScreen", interface: "org.kde.kscreen.Backend", member: "configChanged" };
const MAX_LISTING_BYTES = 16 * 1024 * 1024;

/** Drives KScreen through `kscreen-doctor`, which runs in `environment`. */
export function createKdeBackend(busAddress: string, environment: NodeJS.ProcessEnv): DisplayBackend {
    const sessionBus = createSessionBus(busAddress, CHANGE_SIGNAL);
    let abortController = new AbortController();
    let outputs: KscreenOutput[] = [];

    async function runDoctor(doctorArguments: string[]): Promise<string> {
        const { stdout } = await promisify(execFile)("kscreen-doctor", doctorArguments, {
            env: environment,
            maxBuffer: MAX_LISTING_BYTES,
            signal: abortController.signal,
            killSignal: "SIGKILL",
        });
        return stdout;
    }

    return {
        keepsMainAtOrigin: false,
        async readLayout() {
            const [listing, edids] = await Promise.all([
                runDoctor(["--json"]),
                readKernelEdids(),
                sessionBus.connect(),
            ]);
            outputs = parseKscreenListing(listing);
            return outputs.map((output) => convertKscreenOutput(output, edids.get(output.name)));
        },
        async writeLayout(targets) {
            await runDoctor(createDoctorArguments(outputs, targets));
        },
        setChangeListener: sessionBus.setChangeListener,
        // On Wayland, libkscreen talks to KWin from within each client, so no service sends the signal.
        requiresPolling: () => Boolean(environment.WAYLAND_DISPLAY),
        disconnect() {
            sessionBus.disconnect();
            abortController.abort();
            abortController = new AbortController();
        },
    };
}
