import { type Message, type MessageBus, messageType, sessionBus } from "dbus-native";

export interface BusSignal {
    /** The well-known name of the service. A change of its owner, as on a restart, counts as a signal. */
    service: string;
    interface: string;
    member: string;
}

export interface SessionBus {
    /** Connects and subscribes, unless already connected. */
    connect(): Promise<MessageBus>;
    setChangeListener(listener: () => void): void;
    disconnect(): void;
}

const PROBE_TIMEOUT_MS = 2000;

function openBus(busAddress: string): MessageBus {
    const bus = sessionBus({ busAddress });
    // Pending calls reject with the same error. Without a listener it would end the process.
    bus.connection.on("error", () => undefined);
    return bus;
}

/** The names on the session bus, or none if it is unreachable. */
export async function listBusNames(busAddress: string): Promise<string[]> {
    let bus: MessageBus | undefined;
    try {
        bus = openBus(busAddress);
        return await bus.invokeDbus<string[]>({ member: "ListNames" }, { timeout: PROBE_TIMEOUT_MS });
    } catch {
        return [];
    } finally {
        bus?.connection.stream.destroy();
    }
}

/** A connection that watches `signal`, and that is reopened by the next `connect` once it is lost. */
export function createSessionBus(busAddress: string, signal: BusSignal): SessionBus {
    let openedBus: MessageBus | undefined;
    let notifyChange = (): void => undefined;

    function disconnect(): void {
        openedBus?.connection.stream.destroy();
        openedBus = undefined;
    }

    return {
        async connect() {
            if (openedBus) return openedBus;
            const bus = openBus(busAddress);
            openedBus = bus;
            bus.connection.on("message", ({ type, member }: Message) => {
                const isWatched = member === signal.member || member === "NameOwnerChanged";
                if (type === messageType.signal && isWatched) notifyChange();
            });
            await Promise.all([
                bus.addMatch(`type='signal',interface='${signal.interface}',member='${signal.member}'`),
                bus.addMatch(`type='signal',member='NameOwnerChanged',arg0='${signal.service}'`),
            ]).catch((error: unknown) => {
                if (openedBus === bus) disconnect();
                throw error;
            });
            bus.connection.on("close", () => {
                if (openedBus !== bus) return;
                openedBus = undefined;
                notifyChange();
            });
            return bus;
        },
        setChangeListener(listener) {
            notifyChange = listener;
        },
        disconnect,
    };
}
