import path from "node:path";
import { createProcedureClient } from "./procedureClient";

const CHILD_SOURCE = `
    require(${JSON.stringify(path.join(__dirname, "serveProcedures.ts"))}).serveProcedures(() => ({
        getProcessId: () => process.pid,
        echoValue: async (value) => value,
        throwError: () => { throw new Error("No such display"); },
        exitProcess: () => process.exit(3),
        blockForever: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
    }));`;

jest.setTimeout(30_000);

let client;

function createClient(idleTimeoutMs = 60_000) {
    const nodeArguments = ["--require", require.resolve("tsx/cjs"), "--eval", CHILD_SOURCE];
    client = createProcedureClient({ nodeArguments, idleTimeoutMs });
}

afterEach(() => {
    client.stop();
    jest.useRealTimers();
});

test("carries bytes in both directions", async () => {
    createClient();
    expect([...(await client.call("echoValue", Uint8Array.of(0, 255)))]).toEqual([0, 255]);
});

test("rejects with the message that the procedure threw", async () => {
    createClient();
    await expect(client.call("throwError")).rejects.toThrow("No such display");
});

test("reuses the process for the next call", async () => {
    createClient();
    expect(await client.call("getProcessId")).toBe(await client.call("getProcessId"));
});

test("uses a process for one call only when the idle timeout is 0", async () => {
    createClient(0);
    expect(await client.call("getProcessId")).not.toBe(await client.call("getProcessId"));
});

test("ends the process after the idle timeout", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick"] });
    createClient(1000);
    const firstProcessId = await client.call("getProcessId");
    jest.advanceTimersByTime(1000);
    expect(await client.call("getProcessId")).not.toBe(firstProcessId);
});

test("serves the next call after a crash", async () => {
    createClient();
    await expect(client.call("exitProcess")).rejects.toThrow("exited with code 3");
    expect(await client.call("echoValue", 1)).toBe(1);
});

test("serves the next call after a blocked one is stopped", async () => {
    createClient();
    const blockedCall = client.call("blockForever");
    client.stop();
    await expect(blockedCall).rejects.toThrow();
    expect(await client.call("echoValue", 1)).toBe(1);
});
