import { isIPv6 } from "node:net";

import { getErrorMessage } from "../errors";
import { listTypeableAddresses } from "../server/listeningAddress";
import { type HelperEvents, type RunningHelper, startHelper } from "../startHelper";
import { formatPairingCode, formatScreenSummaries } from "./formatting";
import type { HelperOptions } from "./options";
import { formatName, printLines, reportError } from "./terminal";

const SHUTDOWN_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP", "SIGBREAK"];
const PAIR_HINT = "To add a phone, run in another terminal: npm run helper -- pair";

const events: HelperEvents = {
    onOpen: (code) => printLines(formatPairingCode(code)),
    onExpire: () => printLines([`The pairing code has expired. ${PAIR_HINT}`]),
    onPaired: (client) => printLines([`Paired with ${formatName(client.name)}.`]),
    reportError,
};

/** Resolves on a signal and rejects on a crash. The listeners stay, because npm repeats a Ctrl+C. */
function waitForShutdown(): Promise<void> {
    return new Promise((resolve, reject) => {
        for (const signal of SHUTDOWN_SIGNALS) process.on(signal, () => resolve());
        process.on("uncaughtException", reject);
    });
}

async function printSummary({ name, address, port, control }: RunningHelper): Promise<void> {
    const endpoints = listTypeableAddresses(address).map((host) => `${isIPv6(host) ? `[${host}]` : host}:${port}`);
    const screenLines = await control.readScreens().then(
        ({ screens }) => formatScreenSummaries(screens),
        (error) => [`  Could not read the screens: ${getErrorMessage(error)}`],
    );
    printLines([
        `Rezmote helper on ${name}`,
        `Address: ${endpoints.join(", ") || `no network yet, port ${port}`}`,
        "Screens:",
        ...screenLines,
        "",
    ]);
}

async function announceStart(helper: RunningHelper, mayOpenPairing: boolean): Promise<void> {
    await printSummary(helper);
    const clientCount = (await helper.control.listClients()).length;
    if (clientCount === 0 && mayOpenPairing) await helper.control.openPairing();
    else printLines([`Paired phones: ${clientCount}. ${PAIR_HINT}`]);
}

/** Serves until a signal arrives. A crash also runs the cleanups, so that it cannot leave a trial mode behind. */
export async function runStart(options: HelperOptions): Promise<void> {
    const cleanups: (() => unknown)[] = [];
    try {
        const helper = await startHelper(options, events, (cleanup) => cleanups.unshift(cleanup));
        await Promise.all([waitForShutdown(), announceStart(helper, options.pairing)]);
    } finally {
        for (const cleanup of cleanups) {
            try {
                await cleanup();
            } catch (error) {
                reportError("Could not shut down cleanly", error);
            }
        }
    }
}
