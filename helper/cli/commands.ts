import type { HelperControl } from "../control/controlRequests";
import { findClient, findScreen } from "./findByName";
import { findMode } from "./findMode";
import { formatClientList, formatMode, formatPairingCode, formatScreenList } from "./formatting";
import { formatName, printJson, printLines } from "./terminal";

export async function runPair(control: HelperControl): Promise<void> {
    printLines(formatPairingCode(await control.openPairing()));
}

export async function runList(control: HelperControl, isJson: boolean): Promise<void> {
    const message = await control.readScreens();
    if (isJson) printJson(message);
    else printLines(formatScreenList(message.screens));
}

export async function runApply(control: HelperControl, screenText: string, modeText: string): Promise<void> {
    const screen = findScreen((await control.readScreens()).screens, screenText);
    const mode = findMode(screen, modeText);
    await control.apply({ screenId: screen.id, modeId: mode.id });
    printLines([`Switched ${formatName(screen.name)} to ${formatMode(mode)}.`]);
}

export async function runListClients(control: HelperControl): Promise<void> {
    printLines(formatClientList(await control.listClients()));
}

export async function runRevoke(control: HelperControl, clientText: string): Promise<void> {
    const client = findClient(await control.listClients(), clientText);
    await control.revokeClient(client.clientId);
    printLines([`Revoked ${formatName(client.name)}.`]);
}
