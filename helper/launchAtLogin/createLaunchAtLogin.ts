import { existsSync } from "node:fs";
import path from "node:path";
import { type LaunchCommand, LaunchAtLoginError, type LoginEntry } from "./loginEntry";
import { openLoginEntry } from "./openLoginEntry";

export interface LaunchAtLogin {
    /** Whether the next login starts the helper. An unreadable entry starts nothing, so this never rejects. */
    isEnabled(): Promise<boolean>;
    /** Rejects with a message for the user. */
    setEnabled(value: boolean): Promise<void>;
}

const READ_ONLY_REASON = "the computer does not allow changes to its startup items";
const REASONS_BY_ERROR_CODE: Record<string, string> = {
    EACCES: READ_ONLY_REASON,
    EPERM: READ_ONLY_REASON,
    EROFS: READ_ONLY_REASON,
    ENOSPC: "the computer's disk is full",
};

/** An entry outlives its executable when Node is upgraded, and its script when the project is moved. */
function isRunnable(commandLine: string[]): boolean {
    const executableAndScript = commandLine.slice(0, 2);
    return executableAndScript.filter((argument) => path.isAbsolute(argument)).every(existsSync);
}

function toLaunchAtLoginError(error: NodeJS.ErrnoException, value: boolean): LaunchAtLoginError {
    if (error instanceof LaunchAtLoginError) return error;
    const reason = REASONS_BY_ERROR_CODE[error.code ?? ""] ?? error.message;
    return new LaunchAtLoginError(`Could not turn ${value ? "on" : "off"} start at login: ${reason}`, { cause: error });
}

export function createLaunchAtLogin(
    command: LaunchCommand,
    openEntry: () => Promise<LoginEntry> = openLoginEntry,
): LaunchAtLogin {
    let lastOperation: Promise<unknown> = Promise.resolve();

    /** Runs operations in order: an entry can take several writes, and two phones can toggle it at once. */
    function enqueueOperation<Result>(operation: (entry: LoginEntry) => Promise<Result>): Promise<Result> {
        const result = lastOperation.then(openEntry).then(operation);
        lastOperation = result.catch(() => undefined);
        return result;
    }

    return {
        isEnabled: () =>
            enqueueOperation((entry) => entry.readCommandLine()).then(
                (commandLine) => commandLine !== undefined && isRunnable(commandLine),
                () => false,
            ),
        setEnabled: (value) =>
            enqueueOperation((entry) => (value ? entry.write(command) : entry.remove())).catch(
                (error: NodeJS.ErrnoException) => {
                    throw toLaunchAtLoginError(error, value);
                },
            ),
    };
}
