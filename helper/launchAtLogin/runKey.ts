import { rm } from "node:fs/promises";
import path from "node:path";
import * as z from "zod";
import type { Registry } from "../backends/windows/registry";
import { readEntryFile, writeEntryFile } from "./entryFile";
import { LaunchAtLoginError, type LoginEntry } from "./loginEntry";

export const RUN_KEY = "Software\\Microsoft\\Windows\\CurrentVersion\\Run";
/** Task Manager and Settings record here which Run values the user has disabled. */
export const STARTUP_APPROVED_KEY = "Software\\Microsoft\\Windows\\CurrentVersion\\Explorer\\StartupApproved\\Run";
const VALUE_NAME = "Rezmote helper";

const STARTUP_DISABLED_BIT = 1;
const MAX_RUN_COMMAND_LENGTH = 260;

const LAUNCHER_SOURCE = `// Starts the Rezmote helper without a console, then exits, which closes this console window.
const [executablePath, ...commandArguments] = require("./command.json");
require("node:child_process")
    .spawn(executablePath, commandArguments, { detached: true, stdio: "ignore", windowsHide: true })
    .unref();
`;

/**
 * The Run value starts a launcher script in `launcherDirectory`, not the command itself: node.exe would keep a console
 * window open, and the command's arguments can exceed the value's length limit.
 */
export function createRunKey(launcherDirectory: string, registry: Registry): LoginEntry {
    const launcherPath = path.join(launcherDirectory, "launch.cjs");
    const commandPath = path.join(launcherDirectory, "command.json");
    return {
        async readCommandLine() {
            const [runValue, approvalState, commandJson] = await Promise.all([
                registry.readValue(RUN_KEY, VALUE_NAME),
                registry.readValue(STARTUP_APPROVED_KEY, VALUE_NAME),
                readEntryFile(commandPath),
            ]);
            const isDisabled = ((approvalState?.[0] ?? 0) & STARTUP_DISABLED_BIT) !== 0;
            if (runValue === undefined || commandJson === undefined || isDisabled) return undefined;
            return z.array(z.string()).parse(JSON.parse(commandJson));
        },
        async write(command) {
            // A Windows path cannot contain a double quote.
            const runCommand = `"${process.execPath}" "${launcherPath}"`;
            if (runCommand.length > MAX_RUN_COMMAND_LENGTH) {
                throw new LaunchAtLoginError(
                    `Windows allows ${MAX_RUN_COMMAND_LENGTH} characters in a startup command, and this one needs ` +
                        `${runCommand.length}. Install Node.js in a folder with a shorter path`,
                );
            }
            await writeEntryFile(launcherPath, LAUNCHER_SOURCE);
            await writeEntryFile(commandPath, JSON.stringify([command.executablePath, ...command.arguments]));
            await registry.writeString(RUN_KEY, VALUE_NAME, runCommand);
            await registry.deleteValue(STARTUP_APPROVED_KEY, VALUE_NAME);
        },
        async remove() {
            await registry.deleteValue(RUN_KEY, VALUE_NAME);
            await registry.deleteValue(STARTUP_APPROVED_KEY, VALUE_NAME);
            await Promise.all([rm(launcherPath, { force: true }), rm(commandPath, { force: true })]);
        },
    };
}
