import { CLOSE_CODE } from "@rezmote/protocol";
import type { AppMessage, Screen } from "@rezmote/protocol";

import { createHelperCore } from "../helper/core/helperCore";
import type { AcceptConnection, PairedClient } from "../helper/core/types";
import type { Socket, SocketHandlers } from "../types/adapters";
import { createDeskScreens, FAKE_HELPER_ID, FAKE_HELPER_NAME, FAKE_PAIRING_CODE } from "./fakeDesk";
import { createFaultyNetwork } from "./fakeHelper/faultyNetwork";
import { createMemoryDisplay, type DisplayControls } from "./fakeHelper/memoryDisplay";
import { openMemorySocket } from "./fakeHelper/memorySocket";

const ABNORMAL_CLOSE_CODE = 1006;

export interface FakeHelperOptions {
    /** A UUID. */
    helperId?: string;
    name?: string;
    screens?: Screen[];
}

export interface FakeHelper extends DisplayControls {
    helperId: string;
    name: string;
    /** Fixed; it never expires and pairs any number of phones. */
    pairingCode: string;
    /** The payload of every signed frame that has arrived, oldest first. */
    receivedMessages: AppMessage[];
    openSocket(handlers: SocketHandlers): Socket;
    acceptConnection: AcceptConnection;
    /** While silent, connections stay open but frames are held; they are delivered when silence ends. */
    setSilent(isSilent: boolean): void;
    /** Closes every connection, reverts a trial and refuses new connections until `start`. */
    stop(): void;
    start(): void;
    setPairingOpen(isOpen: boolean): void;
    setLaunchAtLoginError(error: string | null): void;
    /** `clientId` is a UUID and `pairingSecret` is 32 bytes in lowercase hex. */
    addClient(clientId: string, pairingSecret: string): void;
    getClients(): PairedClient[];
    revokeClients(): void;
}

/** The helper's real connection logic over in-memory screens and state. */
export function createFakeHelper(options: FakeHelperOptions = {}): FakeHelper {
    const { helperId = FAKE_HELPER_ID, name = FAKE_HELPER_NAME, screens = createDeskScreens() } = options;
    const { display, controls } = createMemoryDisplay(screens);
    const clientsById = new Map<string, PairedClient>();
    const receivedMessages: AppMessage[] = [];
    let isRunning = true;
    let isPairingOpen = true;
    let isLaunchAtLoginEnabled = false;
    let launchAtLoginError: string | null = null;

    const createCore = () =>
        createHelperCore({
            identity: { helperId, name },
            display,
            clientStore: {
                find: (clientId) => clientsById.get(clientId),
                add: (client) => clientsById.set(client.clientId, client),
                remove: (clientId) => clientsById.delete(clientId),
            },
            pairingPolicy: { getCode: () => (isPairingOpen ? FAKE_PAIRING_CODE : null), onPaired: () => undefined },
            launchAtLogin: {
                isEnabled: async () => isLaunchAtLoginEnabled,
                async setEnabled(value) {
                    if (launchAtLoginError !== null) throw new Error(launchAtLoginError);
                    isLaunchAtLoginEnabled = value;
                },
            },
            reportError: console.error,
        });
    let core = createCore();

    function recordFrame(text: string): void {
        try {
            receivedMessages.push(JSON.parse(JSON.parse(text).payload));
        } catch {
            // A handshake or malformed frame has no payload to record.
        }
    }

    const network = createFaultyNetwork((transport) => core.acceptConnection(transport), recordFrame);

    function createAcceptor(refusalCloseCode: number): AcceptConnection {
        return (transport) => {
            if (isRunning) return network.acceptConnection(transport);
            transport.close(refusalCloseCode);
            return { onFrame: () => undefined, onClose: () => undefined };
        };
    }

    return {
        ...controls,
        helperId,
        name,
        pairingCode: FAKE_PAIRING_CODE,
        receivedMessages,
        openSocket: (handlers) => openMemorySocket(createAcceptor(ABNORMAL_CLOSE_CODE), handlers),
        acceptConnection: createAcceptor(CLOSE_CODE.goingAway),
        setSilent: network.setSilent,
        stop() {
            isRunning = false;
            network.closeConnections();
            void core.stop();
        },
        start() {
            if (!isRunning) core = createCore();
            isRunning = true;
        },
        setPairingOpen: (isOpen) => void (isPairingOpen = isOpen),
        setLaunchAtLoginError: (error) => void (launchAtLoginError = error),
        addClient(clientId, pairingSecret) {
            clientsById.set(clientId, { clientId, name: "Phone", pairingSecret, pairedAt: new Date().toISOString() });
        },
        getClients: () => [...clientsById.values()],
        revokeClients: () => [...clientsById.keys()].forEach(core.revokeClient),
    };
}
