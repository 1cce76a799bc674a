import {
    createNonce,
    createPairingExchange,
    MAX_FRAME_BYTES_TO_HELPER,
    pairFailureSchema,
    pairResponseSchema,
    pairSuccessSchema,
    parseJson,
    parseMessage,
    type Hello,
    type PairConfirm,
    type PairFailure,
    type PairRequest,
} from "@rezmote/protocol";

import { CONNECT_TIMEOUT_MS } from "@/constants/timing";
import type { Adapters, Endpoint } from "@/types/adapters";

import { ConnectionError, parseHello } from "./hello";
import type { Credentials } from "./helperClient";

/** An unsigned connection, read one message at a time. */
export interface PairingSocket {
    hello: Hello;
    /** Sends `message` and resolves to the JSON value of the answer. */
    request(message: PairRequest | PairConfirm): Promise<unknown>;
    close(): void;
}

/** Resolves when `hello` has arrived. It and `request` reject on a timeout, a closed socket or an invalid frame. */
export async function openPairingSocket(adapters: Adapters, endpoint: Endpoint): Promise<PairingSocket> {
    let settleReceive: ((text: string | null) => void) | undefined;
    let isClosed = false;
    const socket = adapters.openSocket(endpoint, {
        onMessage: (text) => settleReceive?.(text),
        onClose() {
            isClosed = true;
            settleReceive?.(null);
        },
    });

    async function receiveText(): Promise<string> {
        const timer = setTimeout(() => settleReceive?.(null), CONNECT_TIMEOUT_MS);
        const text = isClosed ? null : await new Promise<string | null>((resolve) => (settleReceive = resolve));
        clearTimeout(timer);
        if (text === null) throw new ConnectionError("unreachable");
        if (text.length > MAX_FRAME_BYTES_TO_HELPER) throw new ConnectionError("invalidMessage");
        return text;
    }

    try {
        return {
            hello: parseHello(await receiveText()),
            async request(message) {
                const answer = receiveText();
                socket.send(JSON.stringify(message));
                return parseJson(await answer);
            },
            close: () => socket.close(),
        };
    } catch (error) {
        socket.close();
        throw error;
    }
}

/** Runs one CPace attempt. Credentials are returned only after the helper's confirmation tag has verified. */
export async function exchangePairingKeys(
    { crypto, deviceName }: Adapters,
    { hello, request }: PairingSocket,
    code: string,
): Promise<Credentials | PairFailure> {
    const { getRandomBytes } = crypto;
    const client = { clientId: crypto.createUuid(), clientName: deviceName, nonce: createNonce(getRandomBytes) };
    const exchange = createPairingExchange({ role: "app", code, hello, client, getRandomBytes });

    const response = parseMessage(
        pairResponseSchema.or(pairFailureSchema),
        await request({ type: "pairRequest", ...client, keyShare: exchange.keyShare }),
    );
    if (response.type === "pairResult") return response;

    const keys = exchange.deriveKeys(response.keyShare);
    const result = parseMessage(
        pairSuccessSchema.or(pairFailureSchema),
        await request({ type: "pairConfirm", confirmationTag: keys.confirmationTag }),
    );
    if (!result.ok) return result;
    if (!keys.verifyPeerTag(result.confirmationTag)) throw new ConnectionError("invalidMessage");
    return { helperId: hello.helperId, clientId: client.clientId, pairingSecret: keys.pairingSecret };
}
