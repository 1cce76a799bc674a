import { CLOSE_CODE } from "@rezmote/protocol";
import type { AppMessage, UnknownMessage } from "@rezmote/protocol";

import type { DisplayController } from "../display/types";
import { type ConnectionContext, startConnection } from "./connection";
import { type ApplyOutcome, createDisplayService, type DisplayService } from "./displayService";
import { createLaunchAtLoginService, type LaunchAtLoginSetting } from "./launchAtLoginService";
import { createPairingLockout } from "./pairingLockout";
import type { AcceptConnection, ClientStore, HelperIdentity, PairingPolicy, ReportError, Session } from "./types";

export interface HelperCoreOptions {
    identity: HelperIdentity;
    display: DisplayController;
    clientStore: ClientStore;
    pairingPolicy: PairingPolicy;
    launchAtLogin: LaunchAtLoginSetting;
    reportError: ReportError;
}

/** The helper's side of the protocol, independent of any socket, file or display system. */
export interface HelperCore extends Pick<DisplayService, "readScreens" | "apply" | "stop"> {
    acceptConnection: AcceptConnection;
    resetPairingLockout(): void;
    isClientConnected(clientId: string): boolean;
    /** Deletes the client's secret and closes its connections with 4401. */
    revokeClient(clientId: string): void;
}

export function createHelperCore(options: HelperCoreOptions): HelperCore {
    const { identity, clientStore, pairingPolicy, reportError } = options;
    const displayService = createDisplayService(options.display, reportError);
    const launchAtLogin = createLaunchAtLoginService(options.launchAtLogin);
    const pairingLockout = createPairingLockout();

    function getClientSessions(clientId: string): Session[] {
        return displayService.getSessions().filter((session) => session.clientId === clientId);
    }

    function removeClient(clientId: string, closeCode: number): void {
        clientStore.remove(clientId);
        for (const session of getClientSessions(clientId)) session.close(closeCode);
    }

    async function handleMessage(session: Session, message: AppMessage | UnknownMessage): Promise<void> {
        const createResultSender = (requestId: string) => (outcome: ApplyOutcome) =>
            session.send({ type: "applyResult", requestId, ...outcome });

        switch (message.type) {
            case "getScreens":
                await displayService.sendScreens(session);
                return session.send(await launchAtLogin.getState());
            case "apply": {
                const { requestId, screenId, modeId } = message;
                return displayService.apply([{ screenId, modeId }], createResultSender(requestId));
            }
            case "applyModes":
                return displayService.apply(message.selections, createResultSender(message.requestId));
            case "startTrial": {
                const request = { ...message, clientId: session.clientId };
                return displayService.startTrial(request, createResultSender(message.requestId));
            }
            case "endTrial":
                return displayService.endTrial(message.requestId, message.commit, session);
            case "setLaunchAtLogin":
                return session.send(await launchAtLogin.setValue(message.value));
            case "heartbeat":
                return session.send({ type: "heartbeatAck" });
            case "unpair":
                return removeClient(session.clientId, CLOSE_CODE.normal);
            case "unknown":
                return session.send({ type: "unsupportedMessage", requestId: message.requestId });
        }
    }

    const connectionContext: ConnectionContext = {
        identity,
        clientStore,
        pairingPolicy,
        pairingLockout,
        reportError,
        onSessionStart: displayService.addSession,
        onSessionEnd: displayService.removeSession,
        onMessage: handleMessage,
    };

    return {
        acceptConnection: (transport) => startConnection(connectionContext, transport),
        readScreens: displayService.readScreens,
        apply: displayService.apply,
        stop: displayService.stop,
        resetPairingLockout: pairingLockout.reset,
        isClientConnected: (clientId) => getClientSessions(clientId).length > 0,
        revokeClient: (clientId) => removeClient(clientId, CLOSE_CODE.unauthorized),
    };
}
