import { homedir } from "node:os";
import path from "node:path";

import { InvalidArgumentError } from "commander";
import envPaths from "env-paths";

export interface HelperOptions {
    host?: string;
    port: number;
    advertise: boolean;
    /** Absolute. */
    stateDirectory: string;
    allowOrigin?: string[];
    /** Whether pairing opens at start when no phone is paired. */
    pairing: boolean;
}

const MAX_PORT = 65_535;

export const DEFAULT_STATE_DIRECTORY = envPaths("rezmote", { suffix: "" }).data;

export function parsePort(text: string): number {
    const port = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
    if (!(port <= MAX_PORT)) throw new InvalidArgumentError(`Expected a whole number from 0 to ${MAX_PORT}.`);
    return port;
}

export function parseHost(text: string): string {
    const host = text.trim().replace(/^\[(.*)\]$/, "$1");
    // Node takes an empty host to mean every interface.
    if (host === "") throw new InvalidArgumentError("Expected an address of this computer.");
    return host;
}

export function collectOrigin(text: string, previousOrigins: string[] = []): string[] {
    const url = URL.canParse(text) ? new URL(text) : undefined;
    if (url?.protocol !== "http:" && url?.protocol !== "https:") {
        throw new InvalidArgumentError("Expected an origin such as http://localhost:8081.");
    }
    return [...previousOrigins, url.origin];
}

export function parseDirectory(text: string): string {
    if (text.trim() === "") throw new InvalidArgumentError("Expected a directory path.");
    // npm runs a script in its package's directory, and records the user's in INIT_CWD.
    const isHelperScript = process.env.npm_lifecycle_event === "helper";
    const userDirectory = (isHelperScript && process.env.INIT_CWD) || process.cwd();
    // A shell leaves the tilde in `--state-directory=~/x`, and Windows' shell never expands it.
    const expandedPath = text.replace(/^~(?=$|[\\/])/, () => homedir());
    return path.resolve(userDirectory, expandedPath);
}

/** The arguments that start a helper with the same `options` and pairing closed. */
export function formatLoginArguments(options: HelperOptions): string[] {
    const { host, port, advertise, stateDirectory, allowOrigin = [] } = options;
    return [
        "--no-pairing",
        ...["--state-directory", stateDirectory, "--port", String(port)],
        ...(host === undefined ? [] : ["--host", host]),
        ...(advertise ? [] : ["--no-advertise"]),
        ...allowOrigin.flatMap((origin) => ["--allow-origin", origin]),
    ];
}
