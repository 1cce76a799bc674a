import {
    helloSchema,
    helloVersionSchema,
    parseJson,
    parseMessage,
    PROTOCOL_VERSION,
    type Hello,
} from "@rezmote/protocol";

import type { ConnectionFailure } from "@/stores/runtimeRecords";

export class ConnectionError extends Error {
    readonly failure: ConnectionFailure;

    constructor(failure: ConnectionFailure) {
        super(`Connection failed: ${failure}`);
        this.failure = failure;
    }
}

/** Any error other than a ConnectionError comes from parsing or verifying what the peer sent. */
export function getConnectionFailure(error: unknown): ConnectionFailure {
    return error instanceof ConnectionError ? error.failure : "invalidMessage";
}

/** @throws ConnectionError for another protocol version, ProtocolError for a malformed message. */
export function parseHello(text: string): Hello {
    const value = parseJson(text);
    const { protocolVersion } = parseMessage(helloVersionSchema, value);
    if (protocolVersion !== PROTOCOL_VERSION) {
        throw new ConnectionError(protocolVersion < PROTOCOL_VERSION ? "helperOutdated" : "appOutdated");
    }
    return parseMessage(helloSchema, value);
}
