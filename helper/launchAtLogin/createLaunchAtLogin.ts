import { existsSync } from "node:fs";
import path from "node:path";
import { getErrorCode, getErrorMessage } from "../errors";
import { type LaunchCommand, LaunchAtLoginError, type LoginEntry } from "./loginEntry";
import { openLoginEntry } from "./openLoginEntry";

/** Both methods reject with a message for the user. */
export interface LaunchAtLogin {
    /** Whether the next login starts the helper. */
    isEnabled(): Promise<boolean>;
    setEnabled(value: boolean): Promise<void>;
}

const NO_ACCESS_REASON = "the computer does not allow access to its startup items";
const REASONS_BY_ERROR_CODE: Record<string, string> = {
    EACCES: NO_ACCESS_REASON,
    EPERM: NO_ACCESS_REASON,
    EROFS: NO_ACCESS_REASON,
    ENOSPC: "the computer's disk is full",
};

/** An entry outlives its executable when Node is upgraded, and its script when the project is moved. */
function isRunnable(commandLine: string[]): boolean {
    const executableAndScript = commandLine.filter((argument) => !argument.startsWith("-")).slice(0, 2);
    return executableAndScript.filter((argument) => path.isAbsolute(argument)).every(existsSync);
}

export function createLaunchAtLogin(
    command: LaunchCommand,
    openEntry: () => Promise<LoginEntry> = openLoginEntry,
): LaunchAtLogin {
    async function accessEntry<Result>(verb: string, access: (entry: LoginEntry) => Promise<Result>): Promise<Result> {
        try {
            return await access(await openEntry());
        } catch (error) {
            if (error instanceof LaunchAtLoginError) throw error;
            const reason = REASONS_BY_ERROR_CODE[getErrorCode(error) ?? ""] ?? getErrorMessage(error);
            throw new LaunchAtLoginError(`Could not ${verb} start at login: ${reason}`, { cause: error });
        }
    }

    return {
        async isEnabled() {
            const commandLine = await accessEntry("check", (entry) => entry.readCommandLine());
            return commandLine !== undefined && isRunnable(commandLine);
        },
        setEnabled: (value) =>
            value
                ? accessEntry("turn on", (entry) => entry.write(command))
                : accessEntry("turn off", (entry) => entry.remove()),
    };
}
