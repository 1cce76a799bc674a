import { selectionSchema } from "@rezmote/protocol";
import type { ScreensMessage, Selection } from "@rezmote/protocol";
import * as z from "zod";

import { sendControlRequest } from "./controlChannel";

export interface ClientSummary {
    clientId: string;
    name: string;
    pairedAt: string;
    isConnected: boolean;
}

/** What the command line can ask of the helper. Each method rejects with a message for the user. */
export interface HelperControl {
    /** Resolves to the new pairing code. */
    openPairing(): Promise<string>;
    readScreens(): Promise<ScreensMessage>;
    apply(selection: Selection): Promise<void>;
    listClients(): Promise<ClientSummary[]>;
    revokeClient(clientId: string): Promise<void>;
}

const controlRequestSchema = z.discriminatedUnion("method", [
    z.object({ method: z.literal(["openPairing", "readScreens", "listClients"]) }),
    z.object({ method: z.literal("apply"), selection: selectionSchema }),
    z.object({ method: z.literal("revokeClient"), clientId: z.string() }),
]);

export async function dispatchControlRequest(control: HelperControl, value: unknown): Promise<unknown> {
    const request = controlRequestSchema.safeParse(value).data;
    if (!request) throw new Error("The running helper does not support this command. Restart it.");
    if (request.method === "apply") return control.apply(request.selection);
    if (request.method === "revokeClient") return control.revokeClient(request.clientId);
    return control[request.method]();
}

export function createRemoteControl(address: string): HelperControl {
    const send = <Result>(request: z.input<typeof controlRequestSchema>): Promise<Result> =>
        sendControlRequest(address, request) as Promise<Result>;

    return {
        openPairing: () => send({ method: "openPairing" }),
        readScreens: () => send({ method: "readScreens" }),
        apply: (selection) => send({ method: "apply", selection }),
        listClients: () => send({ method: "listClients" }),
        revokeClient: (clientId) => send({ method: "revokeClient", clientId }),
    };
}

/** Omits the secret. */
export function summarizeClient(
    { clientId, name, pairedAt }: Omit<ClientSummary, "isConnected">,
    isConnected: boolean,
): ClientSummary {
    return { clientId, name, pairedAt, isConnected };
}
