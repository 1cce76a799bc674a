import type { AcceptConnection } from "../../helper/core/types";
import type { Socket, SocketHandlers } from "../../types/adapters";

/** Connects `handlers` to `acceptConnection`. Events arrive by microtask, so fake timers do not hold them up. */
export function openMemorySocket(acceptConnection: AcceptConnection, handlers: SocketHandlers): Socket {
    let isOpen = true;
    // Jest's fake timers replace queueMicrotask, but not promises.
    const deliver = (dispatchEvent: () => void): void => void Promise.resolve().then(dispatchEvent);

    const connection = acceptConnection({
        send: (text) => deliver(() => isOpen && handlers.onMessage(text)),
        close: (closeCode) =>
            deliver(() => {
                if (!isOpen) return;
                close();
                handlers.onClose(closeCode);
            }),
    });

    function close(): void {
        if (isOpen) deliver(connection.onClose);
        isOpen = false;
    }

    return {
        send(text) {
            if (isOpen) deliver(() => connection.onFrame(text));
        },
        close,
    };
}
