import { appendFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { setUpTestDirectory } from "../../tests/support/testDirectory";
import { createXdgAutostart } from "./xdgAutostart";

const directory = setUpTestDirectory();
const command = { executablePath: "/opt/100% node/node", arguments: ["/my apps/main.js", "start"] };
const commandLine = [command.executablePath, ...command.arguments];

async function writeEntry(additionalLine = "") {
    const entry = createXdgAutostart(directory.path);
    await entry.write(command);
    appendFileSync(path.join(directory.path, "autostart", "rezmote-helper.desktop"), `${additionalLine}\n`);
    return entry;
}

test("reads back the command that it wrote", async () => {
    const entry = await writeEntry();
    expect(await entry.readCommandLine()).toEqual(commandLine);
});

test.each(["Hidden=true", "Hidden = true", "X-GNOME-Autostart-enabled=false", "X-MATE-Autostart-enabled=false"])(
    "has no command after the desktop adds %s",
    async (line) => {
        const entry = await writeEntry(line);
        expect(await entry.readCommandLine()).toBeUndefined();
    },
);

test.each(["Hidden=false", "X-GNOME-Autostart-enabled=true", "# Hidden=true"])(
    "keeps its command after the desktop adds %s",
    async (line) => {
        const entry = await writeEntry(line);
        expect(await entry.readCommandLine()).toEqual(commandLine);
    },
);

test("enables an entry that the desktop disabled", async () => {
    const entry = await writeEntry("Hidden=true");
    await entry.write(command);
    expect(await entry.readCommandLine()).toEqual(commandLine);
});

test("leaves no file after removal", async () => {
    const entry = await writeEntry();
    await entry.remove();
    expect(readdirSync(path.join(directory.path, "autostart"))).toEqual([]);
});

test("accepts the removal of an absent entry", async () => {
    await expect(createXdgAutostart(directory.path).remove()).resolves.toBeUndefined();
});
