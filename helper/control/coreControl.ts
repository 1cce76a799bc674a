import type { HelperCore } from "../core/helperCore";
import type { RandomCodePolicy } from "../core/randomCodePolicy";
import type { StateFile } from "../state/stateFile";
import { type HelperControl, summarizeClient } from "./controlRequests";

/** The running helper's answers to the command line. */
export function createCoreControl(core: HelperCore, policy: RandomCodePolicy, stateFile: StateFile): HelperControl {
    return {
        async openPairing() {
            core.resetPairingLockout();
            return policy.open();
        },
        readScreens: core.readScreens,
        apply: (selection) =>
            new Promise((resolve, reject) => {
                void core.apply([selection], (outcome) => (outcome.ok ? resolve() : reject(new Error(outcome.error))));
            }),
        listClients: async () =>
            stateFile.listClients().map((client) => summarizeClient(client, core.isClientConnected(client.clientId))),
        revokeClient: async (clientId) => core.revokeClient(clientId),
    };
}
