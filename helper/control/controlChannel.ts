/** One JSON request and one JSON response per connection, over an owner-only Unix socket or named pipe. */
import { createHash } from "node:crypto";
import { once } from "node:events";
import { chmodSync, realpathSync, rmSync } from "node:fs";
import { connect, createServer, type Server, type Socket } from "node:net";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";

import { getErrorCode, getErrorMessage } from "../errors";

const TIMEOUT_MS = 60_000;

type ControlResponse = { result: unknown } | { error: string };

/**
 * Returns the address of the control channel of the existing `stateDirectory`. Outside Windows it also makes that
 * the working directory: a Unix socket's path is limited to about 100 bytes, so the address is relative.
 */
export function prepareControlAddress(stateDirectory: string): string {
    if (process.platform === "win32") {
        const digest = createHash("sha256").update(realpathSync.native(stateDirectory)).digest("hex");
        // The default security descriptor of a pipe lets only its owner and administrators write to it.
        return `\\\\.\\pipe\\rezmote-${digest.slice(0, 32)}`;
    }
    process.chdir(stateDirectory);
    return "./control.sock";
}

/** Resolves to undefined if nothing listens at `address`. */
async function connectToHelper(address: string): Promise<Socket | undefined> {
    const socket = connect({ path: address });
    try {
        await once(socket, "connect");
        return socket;
    } catch (error) {
        if (["ENOENT", "ECONNREFUSED"].includes(getErrorCode(error) ?? "")) return undefined;
        throw error;
    }
}

export async function isHelperRunning(address: string): Promise<boolean> {
    const socket = await connectToHelper(address);
    socket?.destroy();
    return socket !== undefined;
}

/** Resolves to the handler's result, or rejects with its error message. */
export async function sendControlRequest(address: string, request: object): Promise<unknown> {
    const socket = await connectToHelper(address);
    if (!socket) throw new Error("The helper has stopped.");
    socket.setTimeout(TIMEOUT_MS, () => socket.destroy());
    // A newline ends the request, since a named pipe cannot be half-closed.
    socket.write(`${JSON.stringify(request)}\n`);
    const response = (await json(socket).catch(() => ({ error: "The helper did not answer." }))) as ControlResponse;
    if ("error" in response) throw new Error(response.error);
    return response.result;
}

async function listenAsOwner(server: Server, address: string): Promise<void> {
    if (process.platform === "win32") return void (await once(server.listen({ path: address }), "listening"));
    // A killed helper leaves its socket file behind.
    rmSync(address, { force: true });
    // The umask covers the moment between binding and chmod.
    const previousUmask = process.umask(0o077);
    server.listen({ path: address });
    process.umask(previousUmask);
    await once(server, "listening");
    chmodSync(address, 0o600);
}

/**
 * Serves `handleRequest` and returns the function that stops serving.
 * @throws Error if a helper already listens at `address`; two helpers would overwrite each other's pairings.
 */
export async function startControlServer(
    address: string,
    handleRequest: (request: unknown) => Promise<unknown>,
): Promise<() => void> {
    if (await isHelperRunning(address)) {
        throw new Error("The helper is already running. To add a phone, run: npm run helper -- pair");
    }

    async function getResponse(line: string): Promise<ControlResponse> {
        try {
            return { result: await handleRequest(JSON.parse(line)) };
        } catch (error) {
            return { error: getErrorMessage(error) };
        }
    }

    const server = createServer((socket) => {
        const destroySocket = (): void => void socket.destroy();
        socket.setTimeout(TIMEOUT_MS, destroySocket).on("error", destroySocket);
        createInterface({ input: socket })
            .on("error", destroySocket)
            .once("line", async (line) => socket.end(JSON.stringify(await getResponse(line))));
    });
    await listenAsOwner(server, address);
    return () => void server.close();
}
