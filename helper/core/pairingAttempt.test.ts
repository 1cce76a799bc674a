import { createCoreHarness } from "../../tests/support/helperCoreHarness";
import { attemptPairing, openConnection, pairClient, requestPairing } from "../../tests/support/protocolClient";

const PAIRING_CLOSED = { type: "pairResult", ok: false, reason: "pairingClosed" };

let helper;
let code;
let wrongCode;

beforeEach(() => {
    jest.useFakeTimers();
    helper = createCoreHarness();
    code = helper.pairingPolicy.open();
    wrongCode = code === "000000" ? "000001" : "000000";
});

afterEach(() => jest.useRealTimers());

async function enterWrongCodes(count) {
    const results = [];
    while (results.length < count) results.push(await attemptPairing(helper.openSocket, wrongCode));
    return results;
}

test("the right code gives a secret that authenticates", async () => {
    const credentials = await pairClient(helper.openSocket, code);

    expect(await (await helper.connect(credentials)).sendHeartbeat()).toEqual({ type: "heartbeatAck" });
    expect(helper.pairingEvents.onPaired).toHaveBeenCalledWith(expect.objectContaining({ name: "Pixel 9" }));
});

test("the connection closes after its one attempt", async () => {
    const { connection, confirm } = await requestPairing(helper.openSocket, wrongCode);
    await confirm();

    expect(await connection.closed).toBe(1000);
});

test("wrong codes count down, and the fifth starts the lockout", async () => {
    const mismatch = { type: "pairResult", ok: false, reason: "codeMismatch" };

    expect(await enterWrongCodes(5)).toEqual([
        ...[4, 3, 2, 1].map((remainingAttemptCount) => ({ ...mismatch, remainingAttemptCount })),
        { ...mismatch, remainingAttemptCount: 0, retryAfterMs: 60_000 },
    ]);
    expect(helper.clientsById.size).toBe(0);
});

test("the lockout refuses even the right code", async () => {
    await enterWrongCodes(5);
    jest.advanceTimersByTime(59_000);

    expect(await attemptPairing(helper.openSocket, code)).toMatchObject({ reason: "lockedOut", retryAfterMs: 1000 });
});

test("the count restarts when the lockout ends", async () => {
    await enterWrongCodes(5);
    jest.advanceTimersByTime(60_000);

    expect(await enterWrongCodes(1)).toMatchObject([{ remainingAttemptCount: 4 }]);
});

test("moving the computer's clock does not end the lockout", async () => {
    await enterWrongCodes(5);
    jest.setSystemTime(Date.now() + 120_000);

    expect(await attemptPairing(helper.openSocket, code)).toMatchObject({ reason: "lockedOut" });
});

test("parallel connections still get five guesses", async () => {
    const codes = [...Array(11).fill(wrongCode), code];
    const attempts = await Promise.all(codes.map((guess) => requestPairing(helper.openSocket, guess)));

    const outcomes = await Promise.all(attempts.map(({ confirm }) => confirm()));

    const reasons = outcomes.map(({ result }) => result.reason);
    expect(reasons).toEqual([...Array(5).fill("codeMismatch"), ...Array(7).fill("lockedOut")]);
});

test("a code pairs one phone, even when two confirm at once", async () => {
    const attempts = await Promise.all([code, code].map((guess) => requestPairing(helper.openSocket, guess)));

    const outcomes = await Promise.all(attempts.map(({ confirm }) => confirm()));

    expect(outcomes.map(({ result }) => result)).toMatchObject([{ ok: true }, PAIRING_CLOSED]);
});

test("a code that expires between the request and the confirmation is refused", async () => {
    jest.advanceTimersByTime(599_000);
    const { confirm } = await requestPairing(helper.openSocket, code);
    jest.advanceTimersByTime(1000);

    expect((await confirm()).result).toEqual(PAIRING_CLOSED);
    expect(helper.pairingEvents.onExpire).toHaveBeenCalledTimes(1);
});

test("a code expires while the computer sleeps", async () => {
    jest.setSystemTime(Date.now() + 600_000);

    expect(await attemptPairing(helper.openSocket, code)).toEqual(PAIRING_CLOSED);
});

test("pairing is closed until it is opened", async () => {
    expect(await attemptPairing(createCoreHarness().openSocket, code)).toEqual(PAIRING_CLOSED);
});

test.each([
    ["an identity keyShare", () => ({ keyShare: "00".repeat(32) })],
    ["an invalid keyShare", () => ({ keyShare: "ff".repeat(32) })],
    ["a paired clientId", () => ({ clientId: helper.addClient().clientId })],
])("%s closes with 4400", async (_description, createOverrides) => {
    await expect(requestPairing(helper.openSocket, code, createOverrides())).rejects.toThrow("code 4400");
});

test.each([
    ["hello", () => openConnection(helper.openSocket)],
    ["pairResponse", async () => (await requestPairing(helper.openSocket, code)).connection],
])("a socket cut after %s stores nothing and costs no attempt", async (_step, connect) => {
    (await connect()).close();

    expect(await enterWrongCodes(1)).toMatchObject([{ remainingAttemptCount: 4 }]);
    expect(helper.clientsById.size).toBe(0);
    expect(await attemptPairing(helper.openSocket, code)).toMatchObject({ ok: true });
});

test("a pairing that cannot be stored is not confirmed and leaves the code valid", async () => {
    helper.clientStore.add.mockImplementationOnce(() => {
        throw new Error("ENOSPC");
    });

    await expect(attemptPairing(helper.openSocket, code)).rejects.toThrow("code 1011");
    expect(helper.reportError).toHaveBeenCalledTimes(1);
    expect(await attemptPairing(helper.openSocket, code)).toMatchObject({ ok: true });
});
