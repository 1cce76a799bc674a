import {
    CLOSE_CODE,
    createFrameCodec,
    createHmacSha256,
    createNonce,
    createSerialQueue,
    MAX_FRAME_BYTES_TO_APP,
    MAX_MODE_COUNT,
    MAX_SCREEN_COUNT,
    parseHelperMessage,
    ProtocolError,
    type AppMessage,
    type Authenticate,
    type FrameCodec,
    type HelperMessage,
} from "@rezmote/protocol";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import * as z from "zod";

import { CONNECT_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from "@/constants/timing";
import type { ConnectionFailure } from "@/stores/runtimeRecords";
import type { Adapters, Endpoint } from "@/types/adapters";

import { ConnectionError, getConnectionFailure, parseHello } from "./hello";

export interface Credentials {
    helperId: string;
    clientId: string;
    pairingSecret: string;
}

export interface HelperClientOptions {
    endpoint: Endpoint;
    credentials: Credentials;
    /** Receives verified messages in order. The first one proves that the peer is the paired helper. */
    onMessage(message: HelperMessage): void;
    /** Called once, unless `close` is called first. `isTimeout` tells a silent helper from a closed socket. */
    onClose(failure: ConnectionFailure, isTimeout: boolean): void;
}

/** One signed connection to a helper, with its heartbeat. It does not reconnect. */
export interface HelperClient {
    /** Resolves when the frame has been passed to the socket. */
    send(message: AppMessage): Promise<void>;
    close(): void;
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Checks counts only, so that an oversized list is refused before its modes are validated. */
const listingSchema = z.object({ screens: z.array(z.object({ modes: z.array(z.unknown()) })) });

/** Encodes `text` only if its length does not settle the question. */
function isFrameTooLarge(text: string): boolean {
    if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_FRAME_BYTES_TO_APP) return false;
    return text.length > MAX_FRAME_BYTES_TO_APP || utf8ToBytes(text).length > MAX_FRAME_BYTES_TO_APP;
}

function assertListingSize(payload: unknown): void {
    const screens = listingSchema.safeParse(payload).data?.screens ?? [];
    if (screens.length > MAX_SCREEN_COUNT || screens.some((screen) => screen.modes.length > MAX_MODE_COUNT)) {
        throw new ConnectionError("limitExceeded");
    }
}

export function openHelperClient(
    { openSocket, crypto }: Pick<Adapters, "openSocket" | "crypto">,
    { endpoint, credentials, onMessage, onClose }: HelperClientOptions,
): HelperClient {
    // Verification is asynchronous; the queue keeps a close behind the frames that preceded it.
    const enqueueEvent = createSerialQueue();
    let codec: FrameCodec | null = null;
    let isClosed = false;
    let hasListing = false;
    let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
    let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

    function close(closeCode: number = CLOSE_CODE.normal): void {
        isClosed = true;
        clearTimeout(timeoutTimer);
        clearInterval(heartbeatTimer);
        socket.close(closeCode);
    }

    function fail(failure: ConnectionFailure, details: { closeCode?: number; isTimeout?: boolean } = {}): void {
        if (isClosed) return;
        close(details.closeCode);
        onClose(failure, details.isTimeout ?? false);
    }

    function failWithError(error: unknown): void {
        fail(getConnectionFailure(error), { closeCode: error instanceof ProtocolError ? error.closeCode : undefined });
    }

    function restartTimeout(timeoutMs: number): void {
        clearTimeout(timeoutTimer);
        timeoutTimer = setTimeout(() => fail("unreachable", { isTimeout: true }), timeoutMs);
    }

    async function send(message: AppMessage): Promise<void> {
        const frameText = await codec?.encode(message).catch(failWithError);
        if (frameText && !isClosed) socket.send(frameText);
    }

    function handleHello(text: string): void {
        const hello = parseHello(text);
        if (hello.helperId !== credentials.helperId) throw new ConnectionError("otherHelper");
        const nonce = createNonce(crypto.getRandomBytes);
        codec = createFrameCodec({
            role: "app",
            hmacSha256: createHmacSha256(crypto.sha256),
            pairingSecret: credentials.pairingSecret,
            helperNonce: hello.nonce,
            appNonce: nonce,
        });
        const authenticate: Authenticate = { type: "authenticate", clientId: credentials.clientId, nonce };
        socket.send(JSON.stringify(authenticate));
        restartTimeout(RESPONSE_TIMEOUT_MS);
        heartbeatTimer = setInterval(() => send({ type: "heartbeat" }), HEARTBEAT_INTERVAL_MS);
        void send({ type: "getScreens" });
    }

    async function handleFrame(text: string): Promise<void> {
        if (isClosed) return;
        if (isFrameTooLarge(text)) throw new ConnectionError("limitExceeded");
        if (!codec) return handleHello(text);
        const payload = await codec.decode(text);
        if (isClosed) return;
        assertListingSize(payload);
        const message = parseHelperMessage(payload);
        // Until `getScreens` is answered its timeout stands, or heartbeats would prolong "connecting" without end.
        hasListing ||= message.type === "screens";
        if (hasListing) restartTimeout(SILENCE_TIMEOUT_MS);
        if (message.type !== "unknown") onMessage(message);
    }

    const socket = openSocket(endpoint, {
        onMessage: (text) => enqueueEvent(() => handleFrame(text).catch(failWithError)),
        onClose: (closeCode) =>
            enqueueEvent(() => fail(codec && closeCode === CLOSE_CODE.unauthorized ? "unauthorized" : "unreachable")),
    });
    restartTimeout(CONNECT_TIMEOUT_MS);

    return { send, close: () => close() };
}
