/** The command that starts the helper. No shell interprets it. */
export interface LaunchCommand {
    executablePath: string;
    arguments: string[];
}

/** One operating system's record of a command to run at login. */
export interface LoginEntry {
    /** Returns the executable and its arguments, or `undefined` if the entry is absent or disabled. */
    readCommandLine(): Promise<string[] | undefined>;
    /** Creates or replaces the entry, and clears a disabled state. */
    write(command: LaunchCommand): Promise<void>;
    /** Succeeds if the entry is already absent. */
    remove(): Promise<void>;
}

/** `message` is shown to the user. */
export class LaunchAtLoginError extends Error {}
