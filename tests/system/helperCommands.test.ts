import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { attemptPairing, authenticate, pairClient } from "../support/protocolClient";
import { setUpTestDirectory } from "../support/testDirectory";
import { LOOPBACK_ARGUMENTS, runHelperCommand } from "./support/helperProcess";
import { INITIAL_GEOMETRY, setUpHelperSuite, SHRUNK_GEOMETRY } from "./support/helperSuite";

const suite = setUpHelperSuite();
const directory = setUpTestDirectory();

const runCommand = (...words) =>
    runHelperCommand(suite.getEnvironment(), ...words, "--state-directory", directory.path);
const runStart = (port = 0) => runCommand("start", "--port", String(port), ...LOOPBACK_ARGUMENTS);

function expectOneLineFailure(result, expectedText) {
    expect(result).toMatchObject({ exitCode: 1, stdout: "" });
    expect(result.stderr.trimEnd().split("\n")).toEqual([expect.stringContaining(expectedText)]);
}

describe("start", () => {
    test("prints the address, the screens and a pairing code", async () => {
        const helper = await suite.startHelper();

        expect(helper.getOutput()).toContain(`Address: 127.0.0.1:${helper.port}\n`);
        expect(helper.getOutput()).toMatch(/1 +DUMMY0 \(main\) +2560x1440 59.951 Hz\n/);
        expect(helper.getOutput()).toMatch(/^Pairing code: \d{3} \d{3}$/m);
    });

    test("keeps pairing closed with --no-pairing, even with no phone paired", async () => {
        const helper = await suite.startHelper({ extraArguments: ["--no-pairing"] });

        expect(await attemptPairing(helper.openSocket, "000000")).toMatchObject({ reason: "pairingClosed" });
    });

    test("creates a state directory, file and socket that only the owner can open", async () => {
        const stateDirectory = path.join(directory.path, "state");
        await suite.startHelper({ stateDirectory });

        const readPermissions = (name) => statSync(path.join(stateDirectory, name)).mode & 0o777;

        expect([".", "state.json", "control.sock"].map(readPermissions)).toEqual([0o700, 0o600, 0o600]);
    });

    test("takes commands in a state directory whose path is too long for a socket address", async () => {
        const helper = await suite.startHelper({ stateDirectory: path.join(directory.path, "é".repeat(100)) });

        expect(await helper.openPairing()).toMatch(/^\d{6}$/);
    });

    test("names a port in use", async () => {
        const { port } = await suite.startHelper();

        expectOneLineFailure(await runStart(port), `Port ${port} is already in use`);
    });

    test("refuses a second helper on one state directory, and the first keeps taking commands", async () => {
        const helper = await suite.startHelper({ stateDirectory: directory.path });

        expectOneLineFailure(await runStart(), "already running");
        expect(await helper.openPairing()).toMatch(/^\d{6}$/);
    });

    test("names a missing display system", async () => {
        const environment = { HOME: directory.path };

        expectOneLineFailure(await runHelperCommand(environment, ...LOOPBACK_ARGUMENTS), "No display system");
    });

    test("reports and keeps an unreadable state file", async () => {
        const filePath = path.join(directory.path, "state.json");
        writeFileSync(filePath, '{"version": 1, "helperId');

        expectOneLineFailure(await runStart(), filePath);
        expect(readFileSync(filePath, "utf8")).toBe('{"version": 1, "helperId');
    });
});

describe("with a running helper", () => {
    test("list --json prints the screens message", async () => {
        const helper = await suite.startPairedHelper();

        expect(JSON.parse((await helper.runCommand("list", "--json")).stdout)).toEqual(
            await helper.client.getScreens(),
        );
    });

    test("apply switches the screen and tells the phone", async () => {
        const helper = await suite.startPairedHelper();

        const { stdout } = await helper.runCommand("apply", "main", "1280", "x", "720");

        expect(stdout).toBe("Switched DUMMY0 to 1280x720 60 Hz.\n");
        expect((await helper.client.receive("screens")).screens[0].size).toEqual([1280, 720]);
    });

    test("apply is refused during a trial", async () => {
        const helper = await suite.startPairedHelper();
        const trial = { type: "startTrial", requestId: "r1", ...helper.select("DUMMY0", 720), timeoutMs: 60_000 };
        await helper.client.request(trial, "applyResult");

        expectOneLineFailure(await helper.runCommand("apply", "2", "720p"), "A mode is being tried");
    });

    test("revoke disconnects the phone and refuses it afterwards", async () => {
        const helper = await suite.startPairedHelper();

        expect((await helper.runCommand("revoke", "pixel", "9")).stdout).toBe("Revoked Pixel 9.\n");

        expect(await helper.client.closed).toBe(4401);
        expect(await (await authenticate(helper.openSocket, helper.credentials)).closed).toBe(4401);
    });

    test("list-clients shows a connected phone and no secret", async () => {
        const { runCommand: runHelper, credentials } = await suite.startPairedHelper();

        const { stdout } = await runHelper("list-clients");

        expect(stdout).toMatch(new RegExp(`^${credentials.clientId} +[\\d-]{10} +yes +Pixel 9$`, "m"));
        expect(stdout).not.toContain(credentials.pairingSecret);
    });

    test("a phone's name cannot inject terminal escapes", async () => {
        const helper = await suite.startHelper();
        await pairClient(helper.openSocket, helper.pairingCode, { clientName: "A\u001b[2J\r\nB" });

        const { stdout } = await helper.runCommand("list-clients");

        expect(stdout).toContain("A�[2J��B");
        expect(helper.getOutput()).toContain("Paired with A�[2J��B.");
    });
});

describe("without a running helper", () => {
    test("list marks the current mode and writes no state", async () => {
        expect((await runCommand("list")).stdout).toMatch(/^\* +2560x1440 +59.951 Hz/m);
        expect(readdirSync(directory.path)).toEqual([]);
    });

    test("apply switches the screen", async () => {
        expect(await runCommand("apply", "DUMMY0", "1280x720@60")).toMatchObject({ exitCode: 0 });
        expect(await suite.readGeometry()).toEqual(SHRUNK_GEOMETRY);
    });

    test("apply with an unknown mode changes nothing", async () => {
        expectOneLineFailure(await runCommand("apply", "1", "1280x720@75"), "Mode not available");
        expect(await suite.readGeometry()).toEqual(INITIAL_GEOMETRY);
    });

    test("revoke edits the state file", async () => {
        const helper = await suite.startPairedHelper({ stateDirectory: directory.path });
        await helper.stop();

        await runCommand("revoke", helper.credentials.clientId);

        expect((await runCommand("list-clients")).stdout).toBe("No phone is paired.\n");
    });

    test("pair says how to start it", async () => {
        expectOneLineFailure(await runCommand("pair"), "The helper is not running");
    });

    test("a mistyped command starts nothing", async () => {
        expectOneLineFailure(await runCommand("lst", ...LOOPBACK_ARGUMENTS), 'Unknown command "lst"');
    });
});
