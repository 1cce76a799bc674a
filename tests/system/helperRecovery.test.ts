import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { attemptPairing, connectClient, openConnection } from "../support/protocolClient";
import { setUpTestDirectory } from "../support/testDirectory";
import { INITIAL_GEOMETRY, setUpHelperSuite, SHRUNK_GEOMETRY } from "./support/helperSuite";

const suite = setUpHelperSuite();
const directory = setUpTestDirectory();

async function killHelper({ child }) {
    child.kill("SIGKILL");
    await once(child, "exit");
}

test("a restart on another port keeps the identity and pairings, with pairing closed", async () => {
    const first = await suite.startPairedHelper({ stateDirectory: directory.path });
    await first.stop();

    const second = await suite.startHelper({ stateDirectory: directory.path });

    const client = await connectClient(second.openSocket, first.credentials);
    expect(client.hello.helperId).toBe(first.client.hello.helperId);
    expect(await attemptPairing(second.openSocket, first.pairingCode)).toMatchObject({ reason: "pairingClosed" });
});

test("a different helper on the old port has another helperId", async () => {
    const first = await suite.startPairedHelper();
    await first.stop();

    const second = await suite.startHelper({ port: first.port });

    expect((await openConnection(second.openSocket)).hello.helperId).not.toBe(first.client.hello.helperId);
});

test.each([3, 8, 13, 21, 34])("killed %i ms into a run of applies, it leaves a whole layout", async (delayMs) => {
    const first = await suite.startPairedHelper({ stateDirectory: directory.path });
    for (let index = 0; index < 40; index++) {
        await first.client.send({ type: "apply", requestId: "r1", ...first.select("DUMMY0", index % 2 ? 1440 : 720) });
    }
    await sleep(delayMs);

    await killHelper(first);

    expect([INITIAL_GEOMETRY, SHRUNK_GEOMETRY]).toContainEqual(await suite.readGeometry());
    const second = await suite.startHelper({ stateDirectory: directory.path });
    const client = await connectClient(second.openSocket, first.credentials);
    expect(await client.apply(first.select("DUMMY0", 720))).toMatchObject({ ok: true });
});

test("killed during a state write, it keeps the earlier pairings", async () => {
    const first = await suite.startPairedHelper({ stateDirectory: directory.path });
    await first.stop();
    const readState = () => readFileSync(path.join(directory.path, "state.json"), "utf8");
    const originalState = readState();
    const wrapperCommand = ["strace", "--daemonize", "--follow-forks", "--trace=fsync", "--inject=fsync:signal=KILL"];
    const second = await suite.startHelper({ stateDirectory: directory.path, wrapperCommand });

    await expect(attemptPairing(second.openSocket, await second.openPairing())).rejects.toThrow("code 1006");

    expect(readState()).toBe(originalState);
    await second.stop();
    const third = await suite.startHelper({ stateDirectory: directory.path });
    expect((await connectClient(third.openSocket, first.credentials)).isOpen()).toBe(true);
});

test("heartbeats are answered while the X server hangs, and the apply ends with a refusal", async () => {
    const { client, select } = await suite.startPairedHelper();
    suite.getXorg().sendSignal("SIGSTOP");
    try {
        await client.send({ type: "apply", requestId: "r1", ...select("DUMMY0", 720) });
        await client.send({ type: "heartbeat" });

        expect(await client.receive()).toEqual({ type: "heartbeatAck" });
        expect(await client.receive()).toMatchObject({ type: "applyResult", ok: false });
    } finally {
        suite.getXorg().sendSignal("SIGCONT");
    }
});

test("a connected client can apply again after the X server restarts", async () => {
    const { client, select } = await suite.startPairedHelper();

    await suite.getXorg().restart();

    expect(await client.apply(select("DUMMY0", 720))).toMatchObject({ ok: true });
    expect(await suite.readGeometry()).toEqual(SHRUNK_GEOMETRY);
});
