import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { setUpTestDirectory } from "../../tests/support/testDirectory";
import { openStateFile } from "./stateFile";

const FIXTURE = readFileSync(path.join(__dirname, "state.v1.fixture.json"), "utf8");
const CLIENT = {
    clientId: "0b6f7c1e-2d0a-4c55-8a7e-3f9d1b2c4e60",
    name: "Café tablet",
    pairingSecret: "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f",
    pairedAt: "2027-01-04T09:30:00.000Z",
};

const testDirectory = setUpTestDirectory();
let directory;
let filePath;

beforeEach(() => {
    directory = testDirectory.path;
    filePath = path.join(directory, "state.json");
});

test.each([
    ["as written", FIXTURE],
    ["as Notepad saves it", `\uFEFF${FIXTURE.replaceAll("\n", "\r\n")}`],
])("opens version 1 %s", (_description, content) => {
    writeFileSync(filePath, content);

    const stateFile = openStateFile(directory);

    expect(stateFile.helperId).toBe("5f0c1a52-8f3e-4b7d-9a41-6d2e7c90b318");
    expect(stateFile.listClients()).toEqual([CLIENT]);
    expect(stateFile.listConnectors()).toEqual([{ identity: "twin", connectors: ["DP-2", "DP-1"] }]);
});

test("saving connectors keeps the clients", () => {
    writeFileSync(filePath, FIXTURE);
    const records = [{ identity: "other", connectors: ["HDMI-1", "HDMI-2"] }];

    openStateFile(directory).saveConnectors(records);

    expect(openStateFile(directory).listConnectors()).toEqual(records);
    expect(openStateFile(directory).listClients()).toEqual([CLIENT]);
});

test("opening writes nothing", () => {
    expect(openStateFile(directory).isNew).toBe(true);
    expect(readdirSync(directory)).toEqual([]);
});

test("the identity and an added client survive reopening", () => {
    const stateFile = openStateFile(directory);
    stateFile.add(CLIENT);

    expect(openStateFile(directory).helperId).toBe(stateFile.helperId);
    expect(openStateFile(directory).find(CLIENT.clientId)).toEqual(CLIENT);
});

test("a removed client's secret leaves the file", () => {
    writeFileSync(filePath, FIXTURE);

    openStateFile(directory).remove(CLIENT.clientId);

    expect(readFileSync(filePath, "utf8")).not.toContain(CLIENT.pairingSecret);
});

(process.platform === "win32" ? test.skip : test)("only the owner can read the file", () => {
    writeFileSync(filePath, FIXTURE, { mode: 0o644 });

    openStateFile(directory).save();

    expect(statSync(filePath).mode & 0o777).toBe(0o600);
});

test.each([
    ["empty", "", "it is not valid JSON"],
    ["truncated", FIXTURE.slice(0, -60), "it is not valid JSON"],
    ["null", "null", "its content is missing or invalid"],
    ["from a newer version", FIXTURE.replace('"version": 1', '"version": 2'), "a newer version of the helper wrote it"],
    ["invalid in one record", FIXTURE.replace("0001", "zz"), "clients.0.pairingSecret is missing or invalid"],
])("a file that is %s is reported and kept", (_description, content, reason) => {
    writeFileSync(filePath, content);

    expect(() => openStateFile(directory)).toThrow(`Cannot read ${filePath}: ${reason}.`);
    expect(readFileSync(filePath, "utf8")).toBe(content);
});

test("a failed write changes nothing in memory", () => {
    const stateFile = openStateFile(directory);
    rmSync(directory, { recursive: true });

    expect(() => stateFile.add(CLIENT)).toThrow("ENOENT");
    expect(stateFile.listClients()).toEqual([]);
});
