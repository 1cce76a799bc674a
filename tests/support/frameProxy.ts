/** A faulty network between the app and a fake helper: it can rewrite, inject and lose frames. */
import type { SocketHandlers } from "@/types/adapters";

import type { Peer } from "./testAdapters";

const ABNORMAL_CLOSE_CODE = 1006;

/** The type of a handshake message, or of a signed frame's payload. */
function getMessageType(text: string): string {
    const frame = JSON.parse(text);
    return frame.type ?? JSON.parse(frame.payload).type;
}

export function createFrameProxy(peer: Peer) {
    const openConnections = new Set<{ handlers: SocketHandlers; cut(): void }>();
    const framesToApp: string[] = [];
    const framesToHelper: string[] = [];
    const appCloseCodes: (number | undefined)[] = [];
    const changesByType = new Map<string, object>();
    let cutMessageType: string | null = null;

    function openSocket(handlers: SocketHandlers) {
        const connection = {
            handlers,
            cut() {
                if (!openConnections.delete(connection)) return;
                socket.close();
                handlers.onClose(ABNORMAL_CLOSE_CODE);
            },
        };

        function forwardFrame(text: string, log: string[], deliver: (text: string) => void): void {
            if (!openConnections.has(connection)) return;
            const type = getMessageType(text);
            log.push(text);
            if (type === cutMessageType) {
                cutMessageType = null;
                connection.cut();
            } else {
                const changes = changesByType.get(type);
                deliver(changes ? JSON.stringify({ ...JSON.parse(text), ...changes }) : text);
            }
        }

        openConnections.add(connection);
        const socket = peer.openSocket({
            onMessage: (text) => forwardFrame(text, framesToApp, handlers.onMessage),
            onClose: (closeCode) => openConnections.delete(connection) && handlers.onClose(closeCode),
        });
        return {
            send: (text: string) => forwardFrame(text, framesToHelper, socket.send),
            close(closeCode?: number) {
                if (openConnections.delete(connection)) appCloseCodes.push(closeCode);
                socket.close(closeCode);
            },
        };
    }

    return {
        openSocket,
        framesToApp,
        framesToHelper,
        appCloseCodes,
        getOpenSocketCount: () => openConnections.size,
        findFrameToApp: (type: string) => framesToApp.find((text) => getMessageType(text) === type)!,
        /** Loses the next message of `type`, in either direction, and closes its connection. */
        cutAtMessage: (type: string) => void (cutMessageType = type),
        cutConnections: () => [...openConnections].forEach((connection) => connection.cut()),
        /** Merges `changes` into the outer JSON object of every message of `type`. */
        rewriteMessages: (type: string, changes: object) => void changesByType.set(type, changes),
        injectFrame: (text: string) => openConnections.forEach(({ handlers }) => handlers.onMessage(text)),
    };
}
