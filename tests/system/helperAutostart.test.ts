import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

import { attemptPairing, connectClient } from "../support/protocolClient";
import { setUpTestDirectory } from "../support/testDirectory";
import { waitUntil } from "./support/displayServers";
import { findFreePort } from "./support/helperProcess";
import { setUpHelperSuite } from "./support/helperSuite";

const suite = setUpHelperSuite();
const directory = setUpTestDirectory();

let stopLaunchedHelper;

afterEach(() => stopLaunchedHelper?.());

/** Enables the entry from a phone, stops that helper, and has GLib execute the entry as a desktop does at login. */
async function restartThroughAutostart(beforeStop = async (_helper) => {}) {
    const environment = suite.getEnvironment();
    const stateDirectory = path.join(directory.path, `état "100%" & $HOME's`);
    const helper = await suite.startPairedHelper({ stateDirectory, port: await findFreePort() });
    const state = await helper.client.request({ type: "setLaunchAtLogin", value: true }, "launchAtLoginState");
    expect(state).toEqual({ type: "launchAtLoginState", value: true });
    await beforeStop(helper);
    await helper.stop();

    const entryPath = path.join(environment.HOME, ".config/autostart/rezmote-helper.desktop");
    // `gio` exits at once; the helper stays in its new process group and holds its output pipe.
    const launcher = spawn("gio", ["launch", entryPath], { env: environment, detached: true });
    const closed = once(launcher, "close");
    let output = "";
    for (const stream of [launcher.stdout, launcher.stderr]) stream.on("data", (chunk) => (output += chunk));
    stopLaunchedHelper = () => {
        process.kill(-launcher.pid, "SIGTERM");
        return closed;
    };
    await waitUntil(() => expect(output).toContain("Paired phones:"));
    return { ...helper, entryPath };
}

test("the autostart entry brings the helper up with its pairings and with pairing closed", async () => {
    const { openSocket, credentials, pairingCode } = await restartThroughAutostart();

    const client = await connectClient(openSocket, credentials);

    expect(await client.request({ type: "getScreens" }, "launchAtLoginState")).toMatchObject({ value: true });
    expect(await attemptPairing(openSocket, pairingCode)).toMatchObject({ reason: "pairingClosed" });
});

test("pairing stays closed at login when no phone is paired", async () => {
    const { openSocket, pairingCode } = await restartThroughAutostart((helper) =>
        helper.runCommand("revoke", "Pixel 9"),
    );

    expect(await attemptPairing(openSocket, pairingCode)).toMatchObject({ reason: "pairingClosed" });
});

test("a helper started at login can remove its own entry", async () => {
    const { openSocket, credentials, entryPath } = await restartThroughAutostart();
    const client = await connectClient(openSocket, credentials);

    const state = await client.request({ type: "setLaunchAtLogin", value: false }, "launchAtLoginState");

    expect(state.value).toBe(false);
    expect(() => readFileSync(entryPath)).toThrow("ENOENT");
});
