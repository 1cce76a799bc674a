import { setUpTestDirectory } from "../../tests/support/testDirectory";
import { createLaunchAgent } from "./launchAgent";
import { createLaunchd } from "./launchd";

const directory = setUpTestDirectory();
const command = { executablePath: "/opt/homebrew/bin/node", arguments: ["/Users/zoë/R&D <1> &amp;/main.js", "start"] };
const commandLine = [command.executablePath, ...command.arguments];

/** Answers as `launchctl` and `osascript` do. A `serviceStatus` of null is a macOS without SMAppService. */
function createAgent({ override = "enabled", serviceStatus = 1 } = {}) {
    const runCommand = async (executablePath, [subcommand, target]) => {
        if (executablePath.endsWith("osascript")) {
            if (serviceStatus === null) throw new Error("execution error");
            return `${serviceStatus}\n`;
        }
        if (subcommand === "enable" && /^gui\/\d+\/app\.rezmote\.helper$/.test(target)) override = "enabled";
        return `disabled services = {\n\t"com.example.other" => disabled\n\t"app.rezmote.helper" => ${override}\n}\n`;
    };
    return createLaunchAgent(directory.path, createLaunchd(runCommand));
}

test("reads back the command that it wrote", async () => {
    await createAgent().write(command);
    expect(await createAgent().readCommandLine()).toEqual(commandLine);
});

test("works on a macOS that has no Login Items setting for agents", async () => {
    const agent = createAgent({ serviceStatus: null });
    await agent.write(command);
    expect(await agent.readCommandLine()).toEqual(commandLine);
});

test.each([{ override: "disabled" }, { override: "true" }, { serviceStatus: 2 }])(
    "has no command when macOS reports %j",
    async (state) => {
        await createAgent().write(command);
        expect(await createAgent(state).readCommandLine()).toBeUndefined();
    },
);

test("enables an agent that launchctl disabled", async () => {
    const agent = createAgent({ override: "disabled" });
    await agent.write(command);
    expect(await agent.readCommandLine()).toEqual(commandLine);
});

test("says where to allow an agent that the user denied in System Settings", async () => {
    await expect(createAgent({ serviceStatus: 2 }).write(command)).rejects.toThrow("Login Items and allow “node”");
});

test("has no command after removal", async () => {
    const agent = createAgent();
    await agent.write(command);
    await agent.remove();
    expect(await agent.readCommandLine()).toBeUndefined();
});
