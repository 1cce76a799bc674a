import type { Screen, Selection } from "@rezmote/protocol";

import { connectClient, type Credentials, pairClient, type SignedClient } from "../../support/protocolClient";
import { type HelperProcess, type HelperProcessOptions, startHelperProcess } from "./helperProcess";
import type { Environment } from "./session";

export interface PairedHelper extends HelperProcess {
    credentials: Credentials;
    client: SignedClient;
    /** The first mode with `height` lines of the screen called `screenName`, such as DUMMY0. */
    select(screenName: string, height: number): Selection;
}

/** Starts the real helper with one paired and connected client. */
export async function startPairedHelper(
    environment: Environment,
    options?: HelperProcessOptions,
): Promise<PairedHelper> {
    const helper = await startHelperProcess(environment, options);
    try {
        const credentials = await pairClient(helper.openSocket, helper.pairingCode);
        const client = await connectClient(helper.openSocket, credentials);
        const screens: Screen[] = (await client.getScreens()).screens;

        const select = (screenName: string, height: number): Selection => {
            const screen = screens.find(({ name }) => name === screenName);
            const mode = screen?.modes.find((candidate) => candidate.height === height);
            if (!screen || !mode) throw new Error(`Screen ${screenName} has no mode of height ${height}`);
            return { screenId: screen.id, modeId: mode.id };
        };
        return { ...helper, credentials, client, select };
    } catch (error) {
        await helper.stop();
        throw error;
    }
}
