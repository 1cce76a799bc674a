import { CLOSE_CODE } from "@rezmote/protocol";

import type { AcceptConnection, Transport } from "../../helper/core/types";

export interface FaultyNetwork {
    acceptConnection: AcceptConnection;
    /** While silent, frames in both directions are held, as on a stalled TCP connection; they arrive afterwards. */
    setSilent(isSilent: boolean): void;
    closeConnections(): void;
}

/** Sits between the sockets and `acceptConnection`. `onFrame` sees each incoming frame on arrival, even if held. */
export function createFaultyNetwork(
    acceptConnection: AcceptConnection,
    onFrame: (text: string) => void,
): FaultyNetwork {
    const transports = new Set<Transport>();
    const heldEvents: (() => void)[] = [];
    let isSilent = false;

    function forward(dispatchEvent: () => void): void {
        if (isSilent) heldEvents.push(dispatchEvent);
        else dispatchEvent();
    }

    return {
        acceptConnection(transport) {
            transports.add(transport);
            const connection = acceptConnection({
                ...transport,
                send: (text) => forward(() => transport.send(text)),
                close: (closeCode) => forward(() => transport.close(closeCode)),
            });
            return {
                onFrame(text) {
                    onFrame(text);
                    forward(() => connection.onFrame(text));
                },
                onClose() {
                    transports.delete(transport);
                    connection.onClose();
                },
            };
        },
        setSilent(value) {
            isSilent = value;
            if (!isSilent) for (const dispatchEvent of heldEvents.splice(0)) dispatchEvent();
        },
        closeConnections() {
            for (const transport of transports) transport.close(CLOSE_CODE.goingAway);
        },
    };
}
