import { createConnection } from "node:net";
import { endianness } from "node:os";

export const MESSAGE_TYPE = { runCommand: 0, subscribe: 2, getOutputs: 3 };

export interface SwayConnection {
    /** Resolves to the reply's parsed JSON. */
    request(type: number, payload?: string): Promise<unknown>;
    isOpen(): boolean;
    close(): void;
}

const MAGIC = Buffer.from("i3-ipc");
const HEADER_LENGTH = MAGIC.length + 8;
const EVENT_BIT = 0x80000000;

/** The length and type in a header are in the machine's byte order. */
function readHeaderField(message: Buffer, index: number): number {
    return message[`readUInt32${endianness()}`](MAGIC.length + index * 4);
}

export function encodeMessage(type: number, payload: string): Buffer {
    const body = Buffer.from(payload);
    return Buffer.concat([MAGIC, new Uint8Array(Uint32Array.of(body.length, type).buffer), body]);
}

/** Returns a function that takes the chunks of a stream and calls `onMessage` for each complete message. */
export function createMessageDecoder(onMessage: (type: number, payload: string) => void): (chunk: Buffer) => void {
    let buffered = Buffer.alloc(0);
    return (chunk) => {
        buffered = Buffer.concat([buffered, chunk]);
        while (buffered.length >= HEADER_LENGTH) {
            const messageLength = HEADER_LENGTH + readHeaderField(buffered, 0);
            if (buffered.length < messageLength) return;
            onMessage(readHeaderField(buffered, 1), buffered.toString("utf8", HEADER_LENGTH, messageLength));
            buffered = buffered.subarray(messageLength);
        }
    };
}

/** Calls `onChange` for each subscribed event, and when sway closes the connection. */
export function connectToSway(socketPath: string, onChange: () => void): SwayConnection {
    const socket = createConnection(socketPath);
    /** sway answers in order. */
    const pendingRequests: { resolve(payload: string): void; reject(error: Error): void }[] = [];
    const getCloseError = (): Error => socket.errored ?? new Error("sway closed the connection");

    socket.on(
        "data",
        createMessageDecoder((type, payload) =>
            type & EVENT_BIT ? onChange() : pendingRequests.shift()?.resolve(payload),
        ),
    );
    socket.on("end", onChange);
    // "close" follows, and passes the error on to the pending requests.
    socket.on("error", () => undefined);
    socket.on("close", () => pendingRequests.splice(0).forEach(({ reject }) => reject(getCloseError())));

    return {
        async request(type, payload = "") {
            if (socket.destroyed) throw getCloseError();
            socket.write(encodeMessage(type, payload));
            return JSON.parse(
                await new Promise<string>((resolve, reject) => pendingRequests.push({ resolve, reject })),
            );
        },
        isOpen: () => !socket.destroyed,
        close: () => void socket.destroy(),
    };
}
