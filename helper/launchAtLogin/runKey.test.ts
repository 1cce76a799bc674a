import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { setUpTestDirectory } from "../../tests/support/testDirectory";
import { createRunKey, RUN_KEY, STARTUP_APPROVED_KEY } from "./runKey";

const directory = setUpTestDirectory();
const command = { executablePath: "C:\\Program Files\\nodejs\\node.exe", arguments: [`C:\\${"long".repeat(99)}.js`] };
const commandLine = [command.executablePath, ...command.arguments];

function createEntry(launcherDirectory = directory.path) {
    const valuesByKey = new Map();
    const entry = createRunKey(launcherDirectory, {
        readValue: async (keyPath) => valuesByKey.get(keyPath),
        writeString: async (keyPath, _, value) => void valuesByKey.set(keyPath, value),
        deleteValue: async (keyPath) => void valuesByKey.delete(keyPath),
    });
    return { entry, valuesByKey };
}

test("keeps the Run value within 260 characters for a longer command", async () => {
    const { entry, valuesByKey } = createEntry();
    await entry.write(command);
    expect(valuesByKey.get(RUN_KEY).length).toBeLessThanOrEqual(260);
    expect(await entry.readCommandLine()).toEqual(commandLine);
});

test("the launcher exits while the command keeps running", async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const script = `require("net").connect(${server.address().port}, "127.0.0.1").end("started").resume()`;
    await createEntry().entry.write({ executablePath: process.execPath, arguments: ["--eval", script] });

    // This blocks the server, and the command cannot end before the server closes its connection.
    execFileSync(process.execPath, [path.join(directory.path, "launch.cjs")], { timeout: 20_000 });

    const [socket] = await once(server, "connection");
    expect(String(await once(socket, "data"))).toBe("started");
    await once(server.close(), "close");
}, 30_000);

test("refuses a launcher path that Windows would ignore", async () => {
    const { entry, valuesByKey } = createEntry(path.join(directory.path, "a".repeat(250)));
    await expect(entry.write(command)).rejects.toThrow("Windows allows 260 characters");
    expect(valuesByKey.size).toBe(0);
});

test.each([
    [2, commandLine],
    [3, undefined],
    [6, commandLine],
    [7, undefined],
])("follows Task Manager's state %i", async (state, expectedCommandLine) => {
    const { entry, valuesByKey } = createEntry();
    await entry.write(command);
    valuesByKey.set(STARTUP_APPROVED_KEY, Buffer.of(state, 0, 0, 0));
    expect(await entry.readCommandLine()).toEqual(expectedCommandLine);
});

test("has no command after another program deletes the Run value", async () => {
    const { entry, valuesByKey } = createEntry();
    await entry.write(command);
    valuesByKey.delete(RUN_KEY);
    expect(await entry.readCommandLine()).toBeUndefined();
});

test("leaves no value or file after removal", async () => {
    const { entry, valuesByKey } = createEntry();
    await entry.write(command);
    valuesByKey.set(STARTUP_APPROVED_KEY, Buffer.of(2));
    await entry.remove();
    expect([...valuesByKey.keys(), ...readdirSync(directory.path)]).toEqual([]);
});
