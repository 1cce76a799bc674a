import { randomBytes } from "node:crypto";

import {
    CLOSE_CODE,
    createFrameCodec,
    createNonce,
    createSerialQueue,
    openingMessageSchema,
    pairConfirmSchema,
    parseAppMessage,
    parseJson,
    parseMessage,
    PROTOCOL_VERSION,
    ProtocolError,
} from "@rezmote/protocol";
import type {
    AppMessage,
    Authenticate,
    Hello,
    PairFailure,
    PairRequest,
    PairSuccess,
    UnknownMessage,
} from "@rezmote/protocol";

import { hmacSha256 } from "./hmacSha256";
import { type PairingContext, startPairingAttempt } from "./pairingAttempt";
import type { ConnectionHandlers, HelperIdentity, ReportError, Session, Transport } from "./types";

/** Beyond this, a connection is not read, so that one client can neither fill the memory nor starve the others. */
const MAX_PENDING_REQUEST_COUNT = 16;

export interface ConnectionContext extends PairingContext {
    identity: HelperIdentity;
    reportError: ReportError;
    onSessionStart(session: Session): void;
    onSessionEnd(session: Session): void;
    /** Runs concurrently with later messages, so a slow request does not delay a heartbeat. */
    onMessage(session: Session, message: AppMessage | UnknownMessage): Promise<void>;
}

/** Runs one connection: `hello`, then either one pairing attempt or a signed session. */
export function startConnection(context: ConnectionContext, transport: Transport): ConnectionHandlers {
    const nonce = createNonce(randomBytes);
    const hello: Hello = { type: "hello", protocolVersion: PROTOCOL_VERSION, ...context.identity, nonce };
    const enqueueFrame = createSerialQueue();
    const pendingRequests = new Set<Promise<unknown>>();
    let handleFrame: (text: string) => void | Promise<void> = handleOpeningFrame;
    let activeSession: Session | undefined;
    let isClosed = false;

    function markClosed(): void {
        if (!isClosed && activeSession) context.onSessionEnd(activeSession);
        isClosed = true;
    }

    function close(closeCode: number): void {
        if (isClosed) return;
        markClosed();
        transport.close(closeCode);
    }

    function closeWithError(error: unknown): void {
        if (error instanceof ProtocolError) return close(error.closeCode);
        context.reportError("Could not handle a request", error);
        close(CLOSE_CODE.internalError);
    }

    function sendText(text: string): void {
        if (!isClosed) transport.send(text);
    }

    function handleOpeningFrame(text: string): void {
        const message = parseMessage(openingMessageSchema, parseJson(text));
        if (message.type === "pairRequest") startPairing(message);
        else startAuthentication(message);
    }

    function startPairing(request: PairRequest): void {
        const attempt = startPairingAttempt(context, hello, request);
        if ("reason" in attempt) return finishPairing(attempt);
        sendText(JSON.stringify(attempt.response));
        handleFrame = (text) => finishPairing(attempt.confirm(parseMessage(pairConfirmSchema, parseJson(text))));
    }

    function finishPairing(result: PairSuccess | PairFailure): void {
        sendText(JSON.stringify(result));
        close(CLOSE_CODE.normal);
    }

    function getPairingSecret(clientId: string): string {
        const client = context.clientStore.find(clientId);
        if (!client) throw new ProtocolError(CLOSE_CODE.unauthorized, "clientId is not paired");
        return client.pairingSecret;
    }

    async function trackRequest(request: Promise<void>): Promise<void> {
        const completion = request.catch(closeWithError).then((): unknown => pendingRequests.delete(completion));
        pendingRequests.add(completion);
        if (pendingRequests.size < MAX_PENDING_REQUEST_COUNT) return;
        transport.setPaused?.(true);
        await Promise.race(pendingRequests);
        transport.setPaused?.(false);
    }

    function startAuthentication({ clientId, nonce: appNonce }: Authenticate): void {
        const pairingSecret = getPairingSecret(clientId);
        const codec = createFrameCodec({ role: "helper", hmacSha256, pairingSecret, helperNonce: nonce, appNonce });
        const session: Session = {
            clientId,
            close,
            send(message) {
                if (!isClosed) codec.encode(message).then(sendText).catch(closeWithError);
            },
        };

        handleFrame = async (text) => {
            const message = parseAppMessage(await codec.decode(text));
            if (isClosed) return;
            if (!activeSession) {
                // The client may have been revoked between `authenticate` and its first signature.
                if (getPairingSecret(clientId) !== pairingSecret) return close(CLOSE_CODE.unauthorized);
                activeSession = session;
                transport.onAuthenticated?.();
                context.onSessionStart(session);
            }
            await trackRequest(context.onMessage(session, message));
        };
    }

    sendText(JSON.stringify(hello));

    return {
        onFrame(text) {
            void enqueueFrame(async () => {
                try {
                    if (!isClosed) await handleFrame(text);
                } catch (error) {
                    closeWithError(error);
                }
            });
        },
        // Queued, because the app sends `unpair` and closes without waiting for an answer.
        onClose: () => void enqueueFrame(markClosed),
    };
}
