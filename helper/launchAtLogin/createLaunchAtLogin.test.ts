import { writeFileSync } from "node:fs";
import path from "node:path";
import { setUpTestDirectory } from "../../tests/support/testDirectory";
import { createLaunchAtLogin } from "./createLaunchAtLogin";
import { LaunchAtLoginError } from "./loginEntry";
import { createXdgAutostart } from "./xdgAutostart";

const directory = setUpTestDirectory();
const command = { executablePath: process.execPath, arguments: [__filename, "start"] };

function createSetting(commandOverrides = {}) {
    return createLaunchAtLogin({ ...command, ...commandOverrides }, async () => createXdgAutostart(directory.path));
}

test("is disabled at first", async () => {
    expect(await createSetting().isEnabled()).toBe(false);
});

test.each([true, false])("reports %s to the next helper process", async (value) => {
    await createSetting().setEnabled(!value);
    await createSetting().setEnabled(value);
    expect(await createSetting().isEnabled()).toBe(value);
});

test("is enabled when the entry starts the helper with other options", async () => {
    await createSetting({ arguments: [__filename, "start", "--port", "5000"] }).setEnabled(true);
    expect(await createSetting().isEnabled()).toBe(true);
});

test.each([
    ["executable", { executablePath: "/removed/node" }],
    ["script", { arguments: ["--max-semi-space-size=1", "/moved/main.js"] }],
])("is disabled when the entry's %s no longer exists", async (_, commandOverrides) => {
    await createSetting(commandOverrides).setEnabled(true);
    expect(await createSetting().isEnabled()).toBe(false);
});

test("names the action and the path when the entry cannot be written", async () => {
    writeFileSync(path.join(directory.path, "autostart"), "");
    await expect(createSetting().setEnabled(true)).rejects.toThrow(/^Could not turn on start at login: .*autostart/);
});

test.each([
    ["EACCES", "Could not turn off start at login: the computer does not allow access to its startup items"],
    ["ENOSPC", "Could not turn off start at login: the computer's disk is full"],
])("explains the error %s in the user's words", async (code, expectedMessage) => {
    const setting = createLaunchAtLogin(command, () => Promise.reject(Object.assign(new Error(code), { code })));
    await expect(setting.setEnabled(false)).rejects.toThrow(expectedMessage);
});

test("passes on a message that is already written for the user", async () => {
    const error = new LaunchAtLoginError("Allow it in Settings");
    await expect(createLaunchAtLogin(command, () => Promise.reject(error)).setEnabled(true)).rejects.toBe(error);
});
