import type { AppMessage, HelperMessage } from "@rezmote/protocol";

import { RESPONSE_TIMEOUT_MS } from "@/constants/timing";
import { createEmitter } from "@/lib/emitter";
import { updateComputer } from "@/stores/computers";
import { isComputerOnline } from "@/stores/connections";
import type { Stores } from "@/stores/createStores";
import { getRecords } from "@/stores/recordStore";
import { storeReportedScreens } from "@/stores/screens";
import type { Adapters } from "@/types/adapters";

import { createComputerConnection, type ComputerConnection, type ConnectionEvent } from "./computerConnection";

type MessageOfType<Type> = Extract<HelperMessage, { type: Type }>;

export interface ConnectionManager {
    /** Connects to every paired computer, or disconnects from all of them. */
    setActive(isActive: boolean): void;
    /** Starts a new attempt now, from the computer's stored address and secret. */
    connect(computerId: string): void;
    disconnect(computerId: string): void;
    send(computerId: string, message: AppMessage): Promise<void>;
    /** Resolves to the next message of `type`, or to null if the connection fails or 10 s pass first. */
    waitForMessage<Type extends HelperMessage["type"]>(
        computerId: string,
        type: Type,
    ): Promise<MessageOfType<Type> | null>;
    /** Asks for the screens, reconnecting first if necessary. Resolves when they arrive or the attempt fails. */
    refresh(computerId: string): Promise<void>;
    /** Listeners run after the stores have taken in the message. */
    subscribe(listener: (event: ConnectionEvent) => void): () => void;
}

export function createConnectionManager(stores: Stores, adapters: Adapters): ConnectionManager {
    const connections = new Map<string, ComputerConnection>();
    const events = createEmitter<ConnectionEvent>();
    const monotonicClockOrigin = Date.now() - performance.now();
    let isActive = false;

    function handleEvent(event: ConnectionEvent): void {
        if (event.type === "message") {
            const { computerId, message } = event;
            if (message.type === "screens") {
                const monotonicNow = Math.round(monotonicClockOrigin + performance.now());
                storeReportedScreens(stores, computerId, message.screens, monotonicNow);
            }
            if (message.type === "launchAtLoginState") {
                updateComputer(stores, computerId, { launchAtLogin: message.value });
            }
        }
        events.emit(event);
    }

    function connect(computerId: string): void {
        if (!isActive) return;
        const connection =
            connections.get(computerId) ?? createComputerConnection(stores, adapters, computerId, handleEvent);
        connections.set(computerId, connection);
        connection.connect();
    }

    function disconnect(computerId: string): void {
        connections.get(computerId)?.disconnect();
        connections.delete(computerId);
    }

    async function send(computerId: string, message: AppMessage): Promise<void> {
        await connections.get(computerId)?.send(message);
    }

    function waitForMessage<Type>(computerId: string, type: Type): Promise<MessageOfType<Type> | null> {
        const isExpected = (message: HelperMessage): message is MessageOfType<Type> => message.type === type;
        return new Promise((resolve) => {
            const finish = (message: MessageOfType<Type> | null): void => {
                clearTimeout(timer);
                unsubscribe();
                resolve(message);
            };
            const timer = setTimeout(() => finish(null), RESPONSE_TIMEOUT_MS);
            const unsubscribe = events.subscribe((event) => {
                if (event.computerId !== computerId) return;
                if (event.type !== "message") finish(null);
                else if (isExpected(event.message)) finish(event.message);
            });
        });
    }

    return {
        setActive(value) {
            if (value === isActive) return;
            isActive = value;
            for (const { id } of getRecords(stores.computers)) {
                if (isActive) connect(id);
                else disconnect(id);
            }
        },
        connect,
        disconnect,
        send,
        waitForMessage,
        async refresh(computerId) {
            if (isComputerOnline(stores, computerId)) void send(computerId, { type: "getScreens" });
            else connect(computerId);
            await waitForMessage(computerId, "screens");
        },
        subscribe: events.subscribe,
    };
}
