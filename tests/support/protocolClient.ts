/** A scriptable client of the helper's protocol, for tests and benchmarks. */
import { randomBytes, randomUUID } from "node:crypto";

import { createFrameCodec, createNonce, createPairingExchange, type Selection } from "@rezmote/protocol";
import { type ClientOptions, WebSocket } from "ws";

import { hmacSha256 } from "../../helper/core/hmacSha256";
import type { Socket, SocketHandlers } from "../../types/adapters";

export type OpenSocket = (handlers: SocketHandlers) => Socket;
export type Message = Record<string, any>;
export type SignedClient = Awaited<ReturnType<typeof authenticate>>;

export interface Credentials {
    clientId: string;
    pairingSecret: string;
}

export function createCredentials(): Credentials {
    return { clientId: randomUUID(), pairingSecret: randomBytes(32).toString("hex") };
}

export function createWebSocketOpener(port: number, options?: ClientOptions): OpenSocket {
    return (handlers) => {
        const webSocket = new WebSocket(`ws://127.0.0.1:${port}`, options);
        webSocket.on("message", (data) => handlers.onMessage(data.toString()));
        webSocket.on("close", handlers.onClose);
        // A close event follows every error.
        webSocket.on("error", () => undefined);
        return { send: (text) => webSocket.send(text), close: () => webSocket.terminate() };
    };
}

/** Connects and reads `hello`. */
export async function openConnection(openSocket: OpenSocket) {
    const unreadFrames: string[] = [];
    let closeCode: number | undefined;
    let notifyReader = () => {};
    let resolveClosed: (closeCode: number) => void;
    const closed = new Promise<number>((resolve) => (resolveClosed = resolve));

    const socket = openSocket({
        onMessage(text) {
            unreadFrames.push(text);
            notifyReader();
        },
        onClose(code) {
            closeCode = code;
            resolveClosed(code);
            notifyReader();
        },
    });

    async function receiveText(): Promise<string> {
        while (unreadFrames.length === 0) {
            if (closeCode !== undefined) throw new Error(`Connection closed with code ${closeCode}`);
            await new Promise<void>((resolve) => (notifyReader = resolve));
        }
        return unreadFrames.shift()!;
    }

    const receiveJson = async (): Promise<Message> => JSON.parse(await receiveText());

    return {
        hello: JSON.parse(await receiveText()),
        unreadFrames,
        /** Resolves to the close code. */
        closed,
        isOpen: () => closeCode === undefined,
        sendText: socket.send,
        sendJson: (message: object) => socket.send(JSON.stringify(message)),
        receiveText,
        receiveJson,
        close: () => socket.close(),
    };
}

/** Sends `pairRequest` and reads the answer; `confirm` finishes the attempt. */
export async function requestPairing(openSocket: OpenSocket, code: string, overrides: Message = {}) {
    const connection = await openConnection(openSocket);
    const client = { clientId: randomUUID(), clientName: "Pixel 9", nonce: createNonce(randomBytes), ...overrides };
    const { hello } = connection;
    const exchange = createPairingExchange({ role: "app", code, hello, client, getRandomBytes: randomBytes });
    connection.sendJson({ type: "pairRequest", keyShare: exchange.keyShare, ...client });
    const response = await connection.receiveJson();

    async function confirm() {
        const keys = exchange.deriveKeys(response.keyShare);
        connection.sendJson({ type: "pairConfirm", confirmationTag: keys.confirmationTag });
        const result = await connection.receiveJson();
        if (result.ok && !keys.verifyPeerTag(result.confirmationTag)) throw new Error("Wrong helper confirmationTag");
        return { result, credentials: { clientId: client.clientId, pairingSecret: keys.pairingSecret } };
    }

    return { connection, response, confirm };
}

/** Runs one attempt and returns its `pairResult`, whichever step it answered. */
export async function attemptPairing(openSocket: OpenSocket, code: string): Promise<Message> {
    const { response, confirm } = await requestPairing(openSocket, code);
    return response.type === "pairResult" ? response : (await confirm()).result;
}

export async function pairClient(openSocket: OpenSocket, code: string, overrides?: Message): Promise<Credentials> {
    const { result, credentials } = await (await requestPairing(openSocket, code, overrides)).confirm();
    if (!result.ok) throw new Error(`Pairing failed with reason ${result.reason}`);
    return credentials;
}

/** Sends `authenticate` and no signed frame yet. */
export async function authenticate(openSocket: OpenSocket, { clientId, pairingSecret }: Credentials) {
    const connection = await openConnection(openSocket);
    const appNonce = createNonce(randomBytes);
    const helperNonce = connection.hello.nonce;
    const codec = createFrameCodec({ role: "app", hmacSha256, pairingSecret, helperNonce, appNonce });
    connection.sendJson({ type: "authenticate", clientId, nonce: appNonce });

    const send = async (message: object) => connection.sendText(await codec.encode(message));

    /** Returns the next message, or skips to the next one of `type`. */
    async function receive(type?: string): Promise<Message> {
        for (;;) {
            const message = (await codec.decode(await connection.receiveText())) as Message;
            if (type === undefined || message.type === type) return message;
        }
    }

    async function request(message: object, answerType: string): Promise<Message> {
        await send(message);
        return receive(answerType);
    }

    async function getScreens(): Promise<Message> {
        await send({ type: "getScreens" });
        let latestScreens = await receive("screens");
        for (let message = await receive(); message.type !== "launchAtLoginState"; message = await receive()) {
            if (message.type === "screens") latestScreens = message;
        }
        return latestScreens;
    }

    return {
        ...connection,
        encodeFrame: codec.encode,
        send,
        receive,
        request,
        getScreens,
        apply: (selection: Selection) =>
            request({ type: "apply", requestId: randomUUID(), ...selection }, "applyResult"),
        sendHeartbeat: () => request({ type: "heartbeat" }, "heartbeatAck"),
    };
}

/** Authenticates and reads the answers to the first `getScreens`. */
export async function connectClient(openSocket: OpenSocket, credentials: Credentials): Promise<SignedClient> {
    const client = await authenticate(openSocket, credentials);
    await client.getScreens();
    return client;
}
