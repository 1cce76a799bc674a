import { createDeskScreens } from "../../dev/fakeDesk";
import { createMemoryDisplay } from "../../dev/fakeHelper/memoryDisplay";
import { openMemorySocket } from "../../dev/fakeHelper/memorySocket";
import { createHelperCore } from "../../helper/core/helperCore";
import { createRandomCodePolicy } from "../../helper/core/randomCodePolicy";
import type { PairedClient } from "../../helper/core/types";
import { connectClient, createCredentials, type OpenSocket } from "./protocolClient";

export const SMALL_MODE = { screenId: "s1", modeId: "1280x720@60" };
export const INITIAL_MODE_IDS = createDeskScreens().map(({ currentModeId }) => currentModeId);

/** The helper's core with its real pairing policy, and with collaborators that a test can inspect or make fail. */
export function createCoreHarness() {
    const { display, controls } = createMemoryDisplay(createDeskScreens());
    const clientsById = new Map<string, PairedClient>();
    const clientStore = {
        find: (clientId: string) => clientsById.get(clientId),
        add: jest.fn((client: PairedClient) => void clientsById.set(client.clientId, client)),
        remove: (clientId: string) => void clientsById.delete(clientId),
    };
    const pairingEvents = { onOpen: jest.fn(), onExpire: jest.fn(), onPaired: jest.fn() };
    const pairingPolicy = createRandomCodePolicy(pairingEvents);
    const launchAtLogin = { isEnabled: jest.fn(async () => false), setEnabled: jest.fn(async () => undefined) };
    const reportError = jest.fn();
    const collaborators = { display, clientStore, pairingPolicy, launchAtLogin, reportError };
    const identity = { helperId: "5f0c1a52-8f3e-4b7d-9a41-6d2e7c90b318", name: "Studio desktop" };
    const core = createHelperCore({ identity, ...collaborators });
    const openSocket: OpenSocket = (handlers) => openMemorySocket(core.acceptConnection, handlers);

    function addClient() {
        const credentials = createCredentials();
        clientsById.set(credentials.clientId, { ...credentials, name: "Pixel 9", pairedAt: new Date().toISOString() });
        return credentials;
    }

    return {
        ...collaborators,
        core,
        controls,
        clientsById,
        pairingEvents,
        openSocket,
        addClient,
        connect: (credentials = addClient()) => connectClient(openSocket, credentials),
        getModeIds: () => controls.getScreens().map(({ currentModeId }) => currentModeId),
    };
}
