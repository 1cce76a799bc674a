import { createFakeHelper } from "./fakeHelper";
import { runTerminalCommand } from "./terminalCommands";

function runCommands(...lines) {
    const fakeHelper = createFakeHelper();
    const setDelay = jest.spyOn(fakeHelper, "setDelay");
    const setRefusal = jest.spyOn(fakeHelper, "setRefusal");
    const network = { isHelperAdvertised: true, isAccessGranted: true };
    const output = lines.map((line) => runTerminalCommand(line, fakeHelper, network)).at(-1);
    return { output, network, setDelay, setRefusal, screenIds: fakeHelper.getScreens().map(({ id }) => id) };
}

test.each(["delay 1.5", " DELAY  1,5 s ", "delay 1.5s"])("%j sets a delay of 1500 ms", (line) => {
    expect(runCommands(line).setDelay.mock.calls).toEqual([[1500]]);
});

test.each(["delay", "delay soon", "delay -1", "delay 99999999"])("%j changes nothing and names the range", (line) => {
    const { output, setDelay } = runCommands(line);
    expect(setDelay).not.toHaveBeenCalled();
    expect(output).toContain("from 0 to 3600 seconds");
});

test("refuse passes its message to the helper", () => {
    expect(runCommands("refuse Cable too slow").setRefusal.mock.calls).toEqual([["Cable too slow"]]);
});

test("unplug removes the numbered screen", () => {
    expect(runCommands("unplug 2").screenIds).toEqual(["s1", "s3"]);
});

test("plug adds a screen only once", () => {
    expect(runCommands("unplug 3", "plug 3", "plug 3").screenIds).toEqual(["s1", "s2", "s3"]);
});

test("stop withdraws the helper from discovery", () => {
    expect(runCommands("stop").network.isHelperAdvertised).toBe(false);
});

test("deny revokes local network access", () => {
    expect(runCommands("deny").network.isAccessGranted).toBe(false);
});

test("an unknown command is named in the answer", () => {
    expect(runCommands("reboot").output).toContain('Unknown command "reboot"');
});
