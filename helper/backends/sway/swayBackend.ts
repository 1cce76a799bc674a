import * as z from "zod";

import { readKernelEdids } from "../linux/connectors";
import type { DisplayBackend } from "../types";
import { connectToSway, MESSAGE_TYPE, type SwayConnection } from "./swayIpc";
import {
    convertSwayOutput,
    createOutputCommands,
    findCustomMode,
    parseSwayOutputs,
    type SwayMode,
    type SwayOutput,
} from "./swayOutputs";

const resultSchema = z.object({ success: z.boolean(), error: z.string().optional() });

/** Drives sway through its IPC socket at `socketPath`. */
export function createSwayBackend(socketPath: string): DisplayBackend {
    /** sway forgets a custom mode once it is left, which would rule out switching back. */
    const lastCustomModes = new Map<string, SwayMode>();
    let connection: SwayConnection | undefined;
    let outputs: SwayOutput[] = [];
    let hasOutputEvents = false;
    let notifyChange = (): void => undefined;

    async function connect(): Promise<SwayConnection> {
        if (connection?.isOpen()) return connection;
        const newConnection = connectToSway(socketPath, () => notifyChange());
        connection = newConnection;
        // sway 1.7 refuses this subscription.
        const reply = await newConnection.request(MESSAGE_TYPE.subscribe, JSON.stringify(["output"]));
        hasOutputEvents = resultSchema.parse(reply).success;
        return newConnection;
    }

    return {
        keepsMainAtOrigin: false,
        async readLayout() {
            const edids = await readKernelEdids();
            outputs = parseSwayOutputs(await (await connect()).request(MESSAGE_TYPE.getOutputs));
            return outputs.map((output) => {
                const monitorKey = [output.name, output.model, output.serial].join(":");
                const customMode = findCustomMode(output) ?? lastCustomModes.get(monitorKey);
                if (customMode) lastCustomModes.set(monitorKey, customMode);
                return convertSwayOutput(output, edids.get(output.name), customMode);
            });
        },
        async writeLayout(targets) {
            const commands = createOutputCommands(outputs, targets).join("; ");
            const reply = await (await connect()).request(MESSAGE_TYPE.runCommand, commands);
            const failure = resultSchema
                .array()
                .parse(reply)
                .find(({ success }) => !success);
            if (failure) throw new Error(failure.error ?? "sway rejected an output command");
        },
        setChangeListener(listener) {
            notifyChange = listener;
        },
        requiresPolling: () => !hasOutputEvents,
        disconnect: () => connection?.close(),
    };
}
