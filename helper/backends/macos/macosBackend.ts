import path from "node:path";
import { DisplayError } from "../../display/types";
import { createProcedureClient, type ProcedureClient } from "../childProcess/procedureClient";
import type { DisplayBackend } from "../types";
import { toOutput } from "./toOutput";
import type { ConfigureResult, MacosProcedures, QuartzDisplay } from "./types";

/** `libraryPath` replaces the system frameworks with one library that has the same ABI. */
export function createDisplayClient(entryDirectory: string, libraryPath?: string): ProcedureClient<MacosProcedures> {
    const entryPath = path.join(entryDirectory, "macosDisplay.js");
    // CoreGraphics caches the display list in a process that has no run loop, so no process serves a second call.
    return createProcedureClient({
        nodeArguments: libraryPath ? [entryPath, libraryPath] : [entryPath],
        idleTimeoutMs: 0,
    });
}

function getRefusalMessage(result: ConfigureResult): string {
    if (result === "displayNotFound") return "Screen not connected";
    if (result === "modeNotFound") return "Mode not available";
    return `macOS refused the change (error ${result}). If an app is in full screen, leave it and try again`;
}

export function createMacosBackend(client = createDisplayClient(__dirname)): DisplayBackend {
    const namesByUuid = new Map<string, string | undefined>();
    let canReadNames = true;

    /** Names need AppKit, which is slow to load, so they are read only while one is unknown. */
    async function updateNames(displays: QuartzDisplay[]): Promise<void> {
        if (!canReadNames || displays.every(({ uuid }) => namesByUuid.get(uuid))) return;
        try {
            for (const [uuid, name] of await client.call("readNames", undefined)) namesByUuid.set(uuid, name);
        } catch {
            // Screens work without names, and would not if every read waited for a call that hangs.
            canReadNames = false;
        }
    }

    return {
        keepsMainAtOrigin: true,
        async readLayout() {
            const displays = await client.call("readDisplays", undefined);
            await updateNames(displays);
            return displays.map((display) => toOutput(display, namesByUuid.get(display.uuid)));
        },
        async writeLayout(targets, { persist }) {
            const changes = targets.map(({ output, mode, x, y }) => ({
                uuid: output.systemId,
                modeId: mode.systemId,
                x,
                y,
            }));
            const result = await client.call("configureDisplays", { changes, persist });
            if (result !== 0) throw new DisplayError(getRefusalMessage(result));
        },
        disconnect: client.stop,
    };
}
