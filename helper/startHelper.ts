import { mkdirSync } from "node:fs";
import { hostname } from "node:os";

import { formatLoginArguments, type HelperOptions } from "./cli/options";
import { prepareControlAddress, startControlServer } from "./control/controlChannel";
import { dispatchControlRequest, type HelperControl } from "./control/controlRequests";
import { createCoreControl } from "./control/coreControl";
import { createHelperCore } from "./core/helperCore";
import { createRandomCodePolicy, type PairingEvents } from "./core/randomCodePolicy";
import type { ReportError } from "./core/types";
import { openDisplayController } from "./display/openDisplayController";
import { createLaunchAtLogin } from "./launchAtLogin/createLaunchAtLogin";
import { explainListenError, isLoopbackAddress } from "./server/listeningAddress";
import { startWebSocketServer } from "./server/webSocketServer";
import { openStateFile } from "./state/stateFile";

export interface HelperEvents extends PairingEvents {
    reportError: ReportError;
}

export interface RunningHelper {
    name: string;
    address: string;
    port: number;
    control: HelperControl;
}

export type AddCleanup = (cleanup: () => unknown) => void;

/** Connects the helper's parts and starts serving. Cleanups must run in reverse order, also if this rejects. */
export async function startHelper(
    options: HelperOptions,
    events: HelperEvents,
    addCleanup: AddCleanup,
): Promise<RunningHelper> {
    const { host, stateDirectory } = options;
    const { reportError } = events;

    // The control channel comes first, because holding it is what grants the right to write the state file.
    let control: HelperControl | undefined;
    mkdirSync(stateDirectory, { recursive: true, mode: 0o700 });
    const stopControlServer = await startControlServer(prepareControlAddress(stateDirectory), async (request) => {
        if (!control) throw new Error("The helper is still starting. Try again in a moment.");
        return dispatchControlRequest(control, request);
    });
    addCleanup(stopControlServer);

    const stateFile = openStateFile(stateDirectory);
    if (stateFile.isNew) stateFile.save();
    const display = await openDisplayController(process.env, {
        listConnectors: stateFile.listConnectors,
        saveConnectors(records) {
            try {
                stateFile.saveConnectors(records);
            } catch (error) {
                reportError("Could not save the monitors' connectors", error);
            }
        },
    });
    addCleanup(() => display.close());

    const identity = { helperId: stateFile.helperId, name: hostname().replace(/\..*/, "") || "Computer" };
    const pairingPolicy = createRandomCodePolicy(events);
    // Of Node's own options only the memory limit is kept; one such as --inspect must not return at every login.
    const nodeOptions = process.execArgv.filter((option) => option.startsWith("--max-semi-space-size="));
    const launchAtLogin = createLaunchAtLogin({
        executablePath: process.execPath,
        arguments: [...nodeOptions, __filename, ...formatLoginArguments(options)],
    });
    const core = createHelperCore({
        identity,
        display,
        clientStore: stateFile,
        pairingPolicy,
        launchAtLogin,
        reportError,
    });

    const server = await startWebSocketServer({
        host,
        port: options.port,
        allowedOrigins: options.allowOrigin ?? [],
        acceptConnection: core.acceptConnection,
        reportError,
    }).catch((error) => Promise.reject(explainListenError(error, host, options.port)));
    const { address, port } = server;
    addCleanup(server.close);

    if (options.advertise && !isLoopbackAddress(address)) {
        const { startAdvertisement } = await import("./server/advertisement");
        addCleanup(startAdvertisement({ ...identity, address, port, reportError }));
    }

    // Runs first at shutdown, so that phones are still connected to hear that a trial was reverted.
    addCleanup(core.stop);
    control = createCoreControl(core, pairingPolicy, stateFile);
    return { name: identity.name, address, port, control };
}
