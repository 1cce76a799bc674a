import { type ChildProcess, spawn } from "node:child_process";
import type { CallMessage, Procedures, ResultMessage } from "./messages";

/** Calls into a child process, where a system call that hangs or crashes cannot stop the helper. One call at a time. */
export interface ProcedureClient<Served extends Procedures> {
    /** Starts the child process if none is running. */
    call<Name extends keyof Served & string>(
        procedureName: Name,
        argument: Parameters<Served[Name]>[0],
    ): Promise<Awaited<ReturnType<Served[Name]>>>;
    /** Kills the child process, which rejects a pending call. */
    stop(): void;
}

export interface ProcedureClientOptions {
    /** The script that calls `serveProcedures`, then its arguments. */
    nodeArguments: string[];
    /** How long the child process waits for another call. With 0, each call has a new process. */
    idleTimeoutMs: number;
}

function sendCall(child: ChildProcess, message: CallMessage): Promise<ResultMessage> {
    return new Promise<ResultMessage>((resolve, reject) => {
        child.once("message", resolve);
        child.once("error", reject);
        child.once("exit", (exitCode, signal) => {
            reject(new Error(`the display process exited with ${signal ?? `code ${exitCode}`}`));
        });
        child.send(message, (error) => error && reject(error));
    }).finally(() => {
        // A late error, such as a failed kill, has no call to reject and must not crash the helper.
        child
            .removeAllListeners("exit")
            .removeAllListeners("error")
            .on("error", () => undefined);
    });
}

export function createProcedureClient<Served extends Procedures>(
    options: ProcedureClientOptions,
): ProcedureClient<Served> {
    let child: ChildProcess | undefined;
    let idleTimer: NodeJS.Timeout | undefined;

    function startChild(): ChildProcess {
        return spawn(process.execPath, options.nodeArguments, {
            stdio: ["ignore", "ignore", "ignore", "ipc"],
            serialization: "advanced",
            // Ctrl+C must not reach the child: the helper still needs it to revert a trial.
            detached: true,
            windowsHide: true,
        });
    }

    function stop(): void {
        clearTimeout(idleTimer);
        child?.kill("SIGKILL");
        child = undefined;
    }

    function stopWhenIdle(): void {
        if (options.idleTimeoutMs === 0) stop();
        else idleTimer = setTimeout(stop, options.idleTimeoutMs);
    }

    return {
        async call(procedureName, argument) {
            clearTimeout(idleTimer);
            if (!child?.connected) child = startChild();
            const result = await sendCall(child, { procedureName, argument });
            stopWhenIdle();
            if (!result.ok) throw new Error(result.errorMessage);
            // Both processes are compiled against `Served`.
            return result.value as never;
        },
        stop,
    };
}
