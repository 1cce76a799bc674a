import { type ChildProcess, execFile, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { access, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

export type Environment = Record<string, string>;

/** A private home directory and environment, with the processes that were started in it. */
export interface Session {
    directory: string;
    environment: Environment;
    startProcess(command: string, commandArguments: string[], options?: SpawnOptions): ChildProcess;
    /** Retries `check` until it resolves. On a timeout, stops the session and rejects with its processes' output. */
    waitUntilReady<Result>(check: () => Promise<Result>): Promise<Result>;
    stop(): Promise<void>;
}

const STARTUP_TIMEOUT_MS = 40_000;
const TOOL_TIMEOUT_MS = 20_000;
const EXIT_TIMEOUT_MS = 5000;
const RETRY_INTERVAL_MS = 50;

/** Resolves to the tool's standard output. */
export async function runTool(environment: Environment, command: string, ...toolArguments: string[]): Promise<string> {
    const options = { env: environment, timeout: TOOL_TIMEOUT_MS, maxBuffer: 16 * 1024 * 1024 };
    return (await promisify(execFile)(command, toolArguments, options)).stdout;
}

/** Retries `check` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil<Result>(check: () => Result | Promise<Result>, timeoutMs = 20_000): Promise<Result> {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(RETRY_INTERVAL_MS);
        }
    }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
    if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
    const timer = setTimeout(() => child.kill("SIGKILL"), EXIT_TIMEOUT_MS);
    child.kill();
    await once(child, "exit");
    clearTimeout(timer);
}

/** Inherits only PATH, so that a test can never reach the developer's own desktop. */
export async function createSession(variables: Environment = {}): Promise<Session> {
    const directory = await mkdtemp(path.join(tmpdir(), "rezmote-display-"));
    const environment: Environment = {
        PATH: process.env.PATH ?? "",
        LANG: "C.UTF-8",
        HOME: directory,
        XDG_RUNTIME_DIR: directory,
        ...variables,
    };
    const children: ChildProcess[] = [];
    let log = "";
    const appendToLog = (text: unknown): void => void (log = `${log}${String(text)}`.slice(-4000));

    async function stop(): Promise<void> {
        for (const child of children.splice(0).reverse()) await stopProcess(child);
        await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    }

    return {
        directory,
        environment,
        startProcess(command, commandArguments, options) {
            const child = spawn(command, commandArguments, {
                env: environment,
                stdio: ["ignore", "pipe", "pipe"],
                ...options,
            });
            child.on("error", appendToLog);
            child.stderr?.on("data", appendToLog);
            child.stdout?.resume();
            children.push(child);
            return child;
        },
        waitUntilReady: (check) =>
            waitUntil(check, STARTUP_TIMEOUT_MS).catch(async (error: unknown) => {
                await stop();
                throw new Error(`Server not ready after ${STARTUP_TIMEOUT_MS} ms: ${String(error)}\n${log}`);
            }),
        stop,
    };
}

/** Starts a D-Bus daemon without service activation, so that the session owns every process on it. */
export async function startSessionBus(session: Session): Promise<void> {
    const socketPath = path.join(session.directory, "bus");
    const configurationPath = path.join(session.directory, "bus.conf");
    const address = `unix:path=${socketPath}`;
    await writeFile(
        configurationPath,
        `<busconfig>
            <type>session</type>
            <listen>${address}</listen>
            <policy context="default">
                <allow own="*"/>
                <allow send_destination="*"/>
                <allow receive_sender="*"/>
            </policy>
        </busconfig>`,
    );
    Object.assign(session.environment, { DBUS_SESSION_BUS_ADDRESS: address, DBUS_SYSTEM_BUS_ADDRESS: address });
    session.startProcess("dbus-daemon", ["--nofork", `--config-file=${configurationPath}`]);
    await session.waitUntilReady(() => access(socketPath));
}
