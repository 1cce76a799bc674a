import { readdirSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createLaunchAgent } from "../../helper/launchAtLogin/launchAgent";
import { createXdgAutostart } from "../../helper/launchAtLogin/xdgAutostart";
import { setUpTestDirectory } from "../support/testDirectory";
import { runTool, waitUntil } from "./support/session";

const SPECIAL_NAMES = [
    "my apps",
    `"double" 'single'`,
    "100% %f %%",
    "R&D <a> &amp;",
    "$HOME `id`",
    "a\\n\\",
    "Zoë 画面",
    "a=b;c#",
];

const directory = setUpTestDirectory();
const environment = { PATH: process.env.PATH, LANG: "C.UTF-8" };

function findOnlyFile(...pathSegments) {
    const parentPath = path.join(directory.path, ...pathSegments);
    const [fileName] = readdirSync(parentPath);
    return path.join(parentPath, fileName);
}

test.each(SPECIAL_NAMES)("GLib starts an autostart entry whose executable and argument contain %s", async (name) => {
    const executablePath = path.join(directory.path, name);
    const scriptPath = path.join(directory.path, "record.js");
    const outputPath = path.join(directory.path, "arguments.json");
    symlinkSync(process.execPath, executablePath);
    writeFileSync(scriptPath, `require("fs").writeFileSync(process.argv[2], JSON.stringify(process.argv.slice(3)));`);
    await createXdgAutostart(directory.path).write({ executablePath, arguments: [scriptPath, outputPath, name] });

    await runTool({ ...environment, HOME: directory.path }, "gio", "launch", findOnlyFile("autostart"));

    expect(await waitUntil(() => JSON.parse(readFileSync(outputPath, "utf8")))).toEqual([name]);
});

test("Python's plistlib reads the LaunchAgent's arguments unchanged", async () => {
    const launchd = { isDisabled: async () => false, isDeniedInSettings: async () => false };
    await createLaunchAgent(directory.path, launchd).write({ executablePath: "/bin/node", arguments: SPECIAL_NAMES });

    const script = "import json, plistlib, sys; print(json.dumps(plistlib.load(open(sys.argv[1], 'rb'))))";
    const output = await runTool(environment, "python3", "-c", script, findOnlyFile("Library", "LaunchAgents"));

    expect(JSON.parse(output)).toMatchObject({
        Label: "app.rezmote.helper",
        ProgramArguments: ["/bin/node", ...SPECIAL_NAMES],
        RunAtLoad: true,
    });
});
