import type { ChildProcess } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { type Environment, runTool, type Session } from "./session";

const TIMING_1080_60 = "1920 2008 2052 2200 1080 1084 1089 1125";
const TIMING_1080_50 = "1920 2448 2492 2640 1080 1084 1089 1125";

/** Three modes of DUMMY0 share a name, as modes from an EDID do. `xrandr --newmode` cannot create such modes. */
const CONFIGURATION = `
Section "ServerFlags"
    Option "AutoAddDevices" "false"
    Option "AutoAddGPU" "false"
EndSection
Section "Device"
    Identifier "device"
    Driver "dummy"
    VideoRam 512000
    Option "Monitor-DUMMY0" "monitor"
EndSection
Section "Monitor"
    Identifier "monitor"
    HorizSync 15-200
    VertRefresh 23-120
    Modeline "1920x1080" 148.5 ${TIMING_1080_60} +hsync +vsync
    Modeline "1920x1080" 148.352 ${TIMING_1080_60} +hsync +vsync
    Modeline "1920x1080" 148.5 ${TIMING_1080_50} +hsync +vsync
    Option "PreferredMode" "1920x1080"
EndSection
Section "Screen"
    Identifier "screen"
    Device "device"
    DefaultDepth 24
EndSection
`;

const ALL_OUTPUTS = ["DUMMY0", "DUMMY1", "DUMMY2"];

const MODES: [name: string, modeline: string, outputs: string[]][] = [
    ["3840x2160_60", "594 3840 4016 4104 4400 2160 2168 2178 2250", ["DUMMY0"]],
    ["2560x1440_60", "241.5 2560 2608 2640 2720 1440 1443 1448 1481", ["DUMMY0"]],
    ["1920x1080_60", `148.5 ${TIMING_1080_60}`, ALL_OUTPUTS],
    ["1280x720_60", "74.25 1280 1390 1430 1650 720 725 730 750", ALL_OUTPUTS],
    ["1920x1080_59.94", `148.352 ${TIMING_1080_60}`, ["DUMMY1"]],
    ["1920x1080_50", `148.5 ${TIMING_1080_50}`, ["DUMMY1"]],
    ["1920x1080i_60", `74.25 ${TIMING_1080_60} interlace`, ["DUMMY1"]],
    ["1920x1080i_50", `74.25 ${TIMING_1080_50} interlace`, ["DUMMY1"]],
];

/** Runs `xrandr` with space-separated arguments. */
export function runXrandr(environment: Environment, commandLine: string): Promise<string> {
    return runTool(environment, "xrandr", ...commandLine.split(" "));
}

/** DUMMY0 (main) at 2560x1440, DUMMY1 at 1920x1080 and DUMMY2 at 1280x720, from left to right. */
export async function resetXorgLayout(environment: Environment): Promise<void> {
    await runXrandr(
        environment,
        "--output DUMMY0 --mode 2560x1440_60 --pos 0x0 --primary --output DUMMY1 --mode 1920x1080_60 --pos 2560x0 " +
            "--output DUMMY2 --mode 1280x720_60 --pos 4480x0",
    );
    // A dummy output reports that it is connected only after the next probe.
    await runXrandr(environment, "--query");
}

/** Uses the session's DISPLAY if it has one. Otherwise Xorg picks a free number, which is then set there. */
export async function startXorgProcess(session: Session): Promise<ChildProcess> {
    const { environment, directory } = session;
    const configurationPath = path.join(directory, "xorg.conf");
    await writeFile(configurationPath, CONFIGURATION);
    const server = session.startProcess("Xorg", [
        ...(environment.DISPLAY ? [environment.DISPLAY] : []),
        ...["-displayfd", "1", "-config", configurationPath, "-logfile", path.join(directory, "xorg.log")],
        ...["-noreset", "-nolisten", "tcp", "-novtswitch", "-sharevts"],
    ]);
    let displayNumber = "";
    server.stdout?.on("data", (chunk: Buffer) => (displayNumber += chunk.toString()));
    await session.waitUntilReady(async () => {
        if (!displayNumber.endsWith("\n")) throw new Error("Xorg has not reported its display number");
    });
    environment.DISPLAY = `:${displayNumber.trim()}`;

    for (const [name, modeline, outputs] of MODES) {
        const additions = outputs.map((output) => `--addmode ${output} ${name}`).join(" ");
        await runXrandr(environment, `--newmode ${name} ${modeline} +hsync +vsync`);
        await runXrandr(environment, additions);
    }
    await resetXorgLayout(environment);
    return server;
}
