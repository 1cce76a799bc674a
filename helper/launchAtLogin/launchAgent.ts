import { rm } from "node:fs/promises";
import path from "node:path";
import plist from "plist";
import * as z from "zod";
import { readEntryFile, writeEntryFile } from "./entryFile";
import type { Launchd } from "./launchd";
import { LaunchAtLoginError, type LoginEntry } from "./loginEntry";

const LABEL = "app.rezmote.helper";

const enabledAgentSchema = z.object({
    ProgramArguments: z.array(z.string()),
    RunAtLoad: z.literal(true),
    Disabled: z.literal(false).optional(),
});

/**
 * launchd reads the file at the next login. The agent is never loaded or unloaded here, since that would start a
 * second helper or end this one.
 */
export function createLaunchAgent(homeDirectory: string, launchd: Launchd): LoginEntry {
    const plistPath = path.join(homeDirectory, "Library", "LaunchAgents", `${LABEL}.plist`);
    return {
        async readCommandLine() {
            const content = await readEntryFile(plistPath);
            if (content === undefined) return undefined;
            const disabledStates = await Promise.all([
                launchd.isDisabled(LABEL),
                launchd.isDeniedInSettings(plistPath),
            ]);
            if (disabledStates.includes(true)) return undefined;
            return enabledAgentSchema.safeParse(plist.parse(content)).data?.ProgramArguments;
        },
        async write(command) {
            const agent = {
                Label: LABEL,
                ProgramArguments: [command.executablePath, ...command.arguments],
                RunAtLoad: true,
                LimitLoadToSessionType: "Aqua",
                // launchd throttles the CPU and I/O of any other process type.
                ProcessType: "Interactive",
            };
            await writeEntryFile(plistPath, plist.build(agent));
            if (await launchd.isDeniedInSettings(plistPath)) {
                const itemName = path.basename(command.executablePath);
                throw new LaunchAtLoginError(
                    `On the Mac, open System Settings > General > Login Items and allow “${itemName}” in the background`,
                );
            }
            if (await launchd.isDisabled(LABEL)) await launchd.enable(LABEL);
        },
        remove: () => rm(plistPath, { force: true }),
    };
}
