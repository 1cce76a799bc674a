import { createDeskScreens } from "./fakeDesk";
import type { FakeHelper } from "./fakeHelper";

/** What the discovery stand-in reports. */
export interface NetworkState {
    isHelperAdvertised: boolean;
    isAccessGranted: boolean;
}

export const COMMAND_HELP = `Type a command and press Enter:
  refuse [message] / accept   Refuse every switch / accept switches again
  delay <seconds>             Make every switch this slow (0 resets)
  silent / resume             Stop answering with the socket open / answer again
  stop / start                Stop / start the helper
  unplug <1-3> / plug <1-3>   Disconnect / connect a screen
  deny / allow                Deny / grant the local network permission
  revoke                      Make the helper forget every phone
  help / quit`;

const MAX_DELAY_SECONDS = 3600;

function parseDelayMs(argument: string): number | null {
    const seconds = Number(/^(\d+(?:[.,]\d+)?)\s*s?$/i.exec(argument)?.[1]?.replace(",", "."));
    return seconds <= MAX_DELAY_SECONDS ? seconds * 1000 : null;
}

function setScreenConnected(fakeHelper: FakeHelper, argument: string, shouldConnect: boolean): string {
    const deskScreens = createDeskScreens();
    const screen = deskScreens[Number(argument) - 1];
    if (!screen) return `Give a screen number from 1 to ${deskScreens.length}.`;
    const isConnected = fakeHelper.getScreens().some(({ id }) => id === screen.id);
    if (shouldConnect && !isConnected) fakeHelper.plugScreen(screen);
    if (!shouldConnect) fakeHelper.unplugScreen(screen.id);
    return `${screen.name} is ${shouldConnect ? "connected" : "disconnected"}.`;
}

/** Runs one typed line and returns the text to print. */
export function runTerminalCommand(line: string, fakeHelper: FakeHelper, network: NetworkState): string {
    const [word = "", ...argumentWords] = line.trim().split(/\s+/);
    const command = word.toLowerCase();
    const argument = argumentWords.join(" ");
    switch (command) {
        case "refuse":
            fakeHelper.setRefusal(argument || "Mode not available");
            return "The helper refuses every switch.";
        case "accept":
            fakeHelper.setRefusal(null);
            return "The helper accepts switches.";
        case "delay": {
            const delayMs = parseDelayMs(argument);
            if (delayMs === null) return `Give a delay from 0 to ${MAX_DELAY_SECONDS} seconds, such as "delay 12".`;
            fakeHelper.setDelay(delayMs);
            return `Every switch takes ${delayMs / 1000} s.`;
        }
        case "silent":
            fakeHelper.setSilent(true);
            return "The helper is silent. The app shows it offline after 45 s.";
        case "resume":
            fakeHelper.setSilent(false);
            return "The helper answers again.";
        case "stop":
            fakeHelper.stop();
            network.isHelperAdvertised = false;
            return "The helper is stopped.";
        case "start":
            fakeHelper.start();
            network.isHelperAdvertised = true;
            return "The helper is running.";
        case "plug":
        case "unplug":
            return setScreenConnected(fakeHelper, argument, command === "plug");
        case "deny":
        case "allow":
            network.isAccessGranted = command === "allow";
            return `Local network access is ${network.isAccessGranted ? "granted" : "denied"}.`;
        case "revoke":
            fakeHelper.revokeClients();
            return "The helper has forgotten every phone.";
        case "":
        case "help":
            return COMMAND_HELP;
        default:
            return `Unknown command ${JSON.stringify(word)}. Type "help" for the list.`;
    }
}
