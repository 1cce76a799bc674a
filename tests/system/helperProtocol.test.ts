import { readFileSync } from "node:fs";
import path from "node:path";

import { attemptPairing, authenticate, connectClient, createCredentials } from "../support/protocolClient";
import { runXrandr, waitUntil } from "./support/displayServers";
import { INITIAL_GEOMETRY, setUpHelperSuite, SHRUNK_GEOMETRY } from "./support/helperSuite";

const suite = setUpHelperSuite();

describe("a paired client", () => {
    let helper;
    let smallMode;

    beforeEach(async () => {
        helper = await suite.startPairedHelper();
        smallMode = helper.select("DUMMY0", 720);
    });

    async function expectUnchangedAndServing() {
        expect(await suite.readGeometry()).toEqual(INITIAL_GEOMETRY);
        const client = await connectClient(helper.openSocket, helper.credentials);
        expect(await client.apply(smallMode)).toMatchObject({ ok: true });
    }

    const createApply = () => ({ type: "apply", requestId: "r1", ...smallMode });
    const startTrial = (timeoutMs) =>
        helper.client.request({ ...createApply(), type: "startTrial", timeoutMs }, "screens");

    test("switches a screen, and its neighbours follow", async () => {
        expect(await helper.client.apply(smallMode)).toMatchObject({ ok: true });
        expect(await suite.readGeometry()).toEqual(SHRUNK_GEOMETRY);
    });

    test("is told of a change made with xrandr", async () => {
        await runXrandr(suite.getEnvironment(), "--output DUMMY2 --mode 1920x1080_60");

        expect((await helper.client.receive("screens")).screens[2].size).toEqual([1920, 1080]);
    });

    test("a forged frame closes with 4401", async () => {
        const { pairingSecret } = createCredentials();
        const forger = await authenticate(helper.openSocket, { ...helper.credentials, pairingSecret });

        await forger.send(createApply());

        expect(await forger.closed).toBe(4401);
        await expectUnchangedAndServing();
    });

    test("a frame replayed on its own connection closes with 4401", async () => {
        const frame = await helper.client.encodeFrame(createApply());
        helper.client.sendText(frame);
        await helper.client.receive("applyResult");
        await helper.client.apply(helper.select("DUMMY0", 1440));

        helper.client.sendText(frame);

        expect(await helper.client.closed).toBe(4401);
        await expectUnchangedAndServing();
    });

    test("a frame replayed on another connection closes with 4401", async () => {
        const original = await authenticate(helper.openSocket, helper.credentials);
        const replayer = await authenticate(helper.openSocket, helper.credentials);

        replayer.sendText(await original.encodeFrame(createApply()));

        expect(await replayer.closed).toBe(4401);
        await expectUnchangedAndServing();
    });

    test.each([
        ["an unsigned apply", 4400, (client) => client.sendJson(createApply())],
        ["a signed apply without modeId", 4400, (client) => client.send({ ...createApply(), modeId: undefined })],
        [
            "a signed apply over 16 KiB",
            1009,
            (client) => client.send({ ...createApply(), padding: "x".repeat(17_000) }),
        ],
    ])("%s closes with %i", async (_description, closeCode, send) => {
        await send(helper.client);

        expect(await helper.client.closed).toBe(closeCode);
        await expectUnchangedAndServing();
    });

    test.each([
        ["screenId", "Screen not connected"],
        ["modeId", "Mode not available"],
    ])("an unknown %s is refused", async (field, error) => {
        expect(await helper.client.apply({ ...smallMode, [field]: "unknown" })).toMatchObject({ ok: false, error });
        await expectUnchangedAndServing();
    });

    test("a preset with one bad mode changes nothing", async () => {
        const selections = [smallMode, { ...helper.select("DUMMY1", 720), modeId: "unknown" }];

        const result = await helper.client.request({ type: "applyModes", requestId: "r1", selections }, "applyResult");

        expect(result).toMatchObject({ ok: false, error: "Mode not available" });
        await expectUnchangedAndServing();
    });

    test("two phones applying at once each get their result, and both changes hold", async () => {
        const otherClient = await connectClient(helper.openSocket, helper.credentials);

        const results = await Promise.all([
            helper.client.apply(smallMode),
            otherClient.apply(helper.select("DUMMY1", 720)),
        ]);

        expect(results).toMatchObject([{ ok: true }, { ok: true }]);
        expect(await suite.readGeometry()).toEqual(["1280x720+0+0", "1280x720+1280+0", "1280x720+2560+0"]);
    });

    test("a trial reverts after the client disconnects", async () => {
        expect((await startTrial(1000)).screens[0].size).toEqual([1280, 720]);

        helper.client.close();

        await waitUntil(async () => expect(await suite.readGeometry()).toEqual(INITIAL_GEOMETRY));
    });

    test("a trial kept after a reconnect stays, also when the helper stops", async () => {
        await startTrial(60_000);
        helper.client.close();
        const client = await connectClient(helper.openSocket, helper.credentials);

        const result = await client.request({ type: "endTrial", requestId: "r1", commit: true }, "trialResult");
        await helper.stop();

        expect(result.committed).toBe(true);
        expect(await suite.readGeometry()).toEqual(SHRUNK_GEOMETRY);
    });

    test.each(["SIGINT", "SIGTERM", "SIGHUP"])("%s reverts a trial and tells the client", async (signal) => {
        await startTrial(60_000);

        helper.child.kill(signal);

        expect(await helper.client.receive("trialResult")).toMatchObject({ committed: false });
        expect(await helper.client.closed).toBe(1001);
        expect(await suite.readGeometry()).toEqual(INITIAL_GEOMETRY);
        await waitUntil(() => expect(helper.child.exitCode).toBe(0));
    });
});

test("five wrong codes lock pairing until the pair command", async () => {
    const helper = await suite.startHelper();
    const wrongCode = helper.pairingCode === "000000" ? "000001" : "000000";

    const results = await Promise.all(Array.from({ length: 8 }, () => attemptPairing(helper.openSocket, wrongCode)));

    expect(results.filter(({ reason }) => reason === "codeMismatch")).toHaveLength(5);
    expect(await attemptPairing(helper.openSocket, helper.pairingCode)).toMatchObject({ reason: "lockedOut" });
    expect(await attemptPairing(helper.openSocket, await helper.openPairing())).toMatchObject({ ok: true });
});

test("the helper opens no network connection of its own", async () => {
    const tracePath = path.join(suite.getEnvironment().HOME, "network.trace");
    const traceOptions = ["--daemonize", "--follow-forks", "--trace=connect,sendto,sendmsg,sendmmsg"];
    const helper = await suite.startPairedHelper({ wrapperCommand: ["strace", ...traceOptions, "-o", tracePath] });
    await helper.client.apply(helper.select("DUMMY0", 720));
    await helper.stop();

    const trace = await waitUntil(() => {
        const text = readFileSync(tracePath, "utf8");
        expect(text).toMatch(new RegExp(`^${helper.child.pid} +\\+\\+\\+ exited`, "m"));
        return text;
    });

    expect(trace).toContain(".X11-unix");
    expect(trace).not.toContain("AF_INET");
});
