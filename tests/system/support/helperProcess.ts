import { type ChildProcess, execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { scripts } from "../../../package.json";
import { createWebSocketOpener, type OpenSocket } from "../../support/protocolClient";
import { type Environment, stopProcess, waitUntil } from "./session";

/** The options that `npm run helper` passes to Node. */
const NODE_OPTIONS = scripts.helper.split(" ").filter((word) => word.startsWith("--"));
const HELPER_DIRECTORY = path.resolve(__dirname, "../../../helper");
export const LOOPBACK_ARGUMENTS = ["--host", "127.0.0.1", "--no-advertise"];

export interface CommandResult {
    exitCode: number;
    stdout: string;
    stderr: string;
}

export interface HelperProcessOptions {
    /** A new temporary directory, removed by `stop`, when absent. */
    stateDirectory?: string;
    /** A free port when absent. */
    port?: number;
    /** Replaces `LOOPBACK_ARGUMENTS`. Advertise only inside a network namespace that the test has created. */
    networkArguments?: string[];
    extraArguments?: string[];
    /** A command that runs the helper, such as `ip netns exec NAME`. */
    wrapperCommand?: string[];
}

export interface HelperProcess {
    child: ChildProcess;
    port: number;
    stateDirectory: string;
    /** The six digits printed at start; empty if pairing stayed closed. */
    pairingCode: string;
    openSocket: OpenSocket;
    /** Standard output and standard error so far. */
    getOutput(): string;
    /** Runs a command such as `list` against this helper's state directory. */
    runCommand(...commandArguments: string[]): Promise<CommandResult>;
    /** Runs `pair` and returns the six digits. */
    openPairing(): Promise<string>;
    stop(): Promise<void>;
}

let isBuilt = false;

/** Builds the helper on first use. */
export function getHelperBundlePath(): string {
    if (!isBuilt) execFileSync(process.execPath, [path.join(HELPER_DIRECTORY, "build.mjs")]);
    isBuilt = true;
    return path.join(HELPER_DIRECTORY, "dist/helper.js");
}

export function runHelperCommand(environment: Environment, ...commandArguments: string[]): Promise<CommandResult> {
    const nodeArguments = [getHelperBundlePath(), ...commandArguments];
    return new Promise((resolve) => {
        execFile(process.execPath, nodeArguments, { env: environment, timeout: 30_000 }, (error, stdout, stderr) =>
            resolve({ exitCode: error ? Number(error.code ?? -1) : 0, stdout, stderr }),
        );
    });
}

/** For a helper that must return on the same port, which `--port 0` would not. */
export async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address() as AddressInfo;
    await once(server.close(), "close");
    return port;
}

function parsePairingCode(output: string): string {
    return /^Pairing code: (\d{3}) (\d{3})$/m.exec(output)?.slice(1).join("") ?? "";
}

/** Starts the real helper and resolves once it has printed its summary. */
export async function startHelperProcess(
    environment: Environment,
    options: HelperProcessOptions = {},
): Promise<HelperProcess> {
    const { networkArguments = LOOPBACK_ARGUMENTS, extraArguments = [], wrapperCommand = [] } = options;
    const stateDirectory = options.stateDirectory ?? (await mkdtemp(path.join(tmpdir(), "rezmote-state-")));
    const stateArguments = ["--state-directory", stateDirectory];
    const [command, ...commandArguments] = [
        ...[...wrapperCommand, process.execPath, ...NODE_OPTIONS, getHelperBundlePath()],
        ...[...stateArguments, "--port", String(options.port ?? 0), ...networkArguments, ...extraArguments],
    ];
    const child = spawn(command!, commandArguments, { env: environment });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

    async function stop(): Promise<void> {
        await stopProcess(child);
        if (!options.stateDirectory) await rm(stateDirectory, { recursive: true, force: true });
    }

    const isStarted = () => /^(Enter it in Rezmote|Paired phones:)/m.test(output);
    await waitUntil(() => {
        if (!isStarted() && child.exitCode === null) throw new Error("The helper is still starting");
    }).catch(() => undefined);
    if (!isStarted()) {
        await stop();
        throw new Error(`The helper did not start:\n${output}`);
    }

    const port = Number(/^Address: .*?(\d+)$/m.exec(output)?.[1]);
    const runCommand = (...words: string[]) => runHelperCommand(environment, ...words, ...stateArguments);
    return {
        child,
        port,
        stateDirectory,
        pairingCode: parsePairingCode(output),
        openSocket: createWebSocketOpener(port),
        getOutput: () => output,
        runCommand,
        openPairing: async () => parsePairingCode((await runCommand("pair")).stdout),
        stop,
    };
}
