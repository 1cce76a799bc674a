import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, cpSync, existsSync, openSync, readFileSync } from "node:fs";
import path from "node:path";

import { type Environment, runXrandr, startXorg } from "../displayServers";
import { getHelperBundlePath } from "../helperProcess";
import { runTool } from "../session";

export type Wine = Awaited<ReturnType<typeof startWine>>;

/** Has the characters that are legal in a path and special in a command line. */
const INSTALL_DIRECTORY_NAME = "Zoë's R&D 100% $(画面)";

function requireDirectory(variableName: string, directory: string | undefined, expectedFile: string): string {
    if (!directory || !existsSync(path.join(directory, expectedFile))) {
        throw new Error(`${variableName} must name a directory that contains ${expectedFile}. See .ci/run.`);
    }
    return directory;
}

/** Wine rounds rates to integers, so a mode of exactly 60 Hz replaces the main screen's 59.95 Hz. */
async function replaceFractionalMode(environment: Environment): Promise<void> {
    await runXrandr(environment, "--newmode exact_60 241.7 2560 2608 2640 2720 1440 1443 1448 1481");
    await runXrandr(environment, "--addmode DUMMY0 exact_60");
    await runXrandr(environment, "--output DUMMY0 --mode exact_60");
    await runXrandr(environment, "--delmode DUMMY0 2560x1440_60");
}

/** Starts Xorg and a new Wine prefix, and installs Windows Node and the built helper on its drive C. */
export async function startWine() {
    const nodeDirectory = requireDirectory("WINDOWS_NODE_DIRECTORY", process.env.WINDOWS_NODE_DIRECTORY, "node.exe");
    const koffiDirectory = requireDirectory(
        "WINDOWS_KOFFI_DIRECTORY",
        process.env.WINDOWS_KOFFI_DIRECTORY,
        "node_modules/@koromix/koffi-win32-x64",
    );
    const bundleDirectory = path.dirname(getHelperBundlePath());

    const xorg = await startXorg();
    const homeDirectory = xorg.environment.HOME;
    const prefixDirectory = path.join(homeDirectory, "wine");
    const environment = {
        ...xorg.environment,
        // Wine keeps its server's socket under TMPDIR.
        TMPDIR: homeDirectory,
        WINEPREFIX: prefixDirectory,
        WINEDEBUG: "-all",
        // Declines the downloads of Mono and Gecko.
        WINEDLLOVERRIDES: "mscoree=;mshtml=;winemenubuilder.exe=",
    };
    const installDirectory = `C:\\${INSTALL_DIRECTORY_NAME}`;
    const hostInstallDirectory = path.join(prefixDirectory, "drive_c", INSTALL_DIRECTORY_NAME);
    let processCount = 0;

    /** Output goes to files, because Windows Node gets EBADF from a Unix pipe. */
    function startProgram(...commandLine: string[]): { child: ChildProcess; readOutput(): string } {
        const outputPath = path.join(homeDirectory, `output-${processCount++}.txt`);
        const output = openSync(outputPath, "a");
        const child = spawn("wine", commandLine, { env: environment, stdio: ["ignore", output, output] });
        closeSync(output);
        return { child, readOutput: () => readFileSync(outputPath, "utf8") };
    }

    /** Resolves to the program's output, and rejects if its exit code is not 0. */
    async function runProgram(...commandLine: string[]): Promise<string> {
        const { child, readOutput } = startProgram(...commandLine);
        const [exitCode] = await once(child, "exit");
        if (exitCode !== 0) throw new Error(`${commandLine.join(" ")} exited with code ${exitCode}: ${readOutput()}`);
        return readOutput();
    }

    /** Ends every process of this prefix, as a logout does. */
    async function endSession(): Promise<void> {
        // The exit code is 1 if the server has already stopped.
        await runTool(environment, "wineserver", "--kill").catch(() => undefined);
        await runTool(environment, "wineserver", "--wait");
    }

    async function stop(): Promise<void> {
        await endSession().finally(xorg.stop);
    }

    try {
        await replaceFractionalMode(environment);
        await runProgram("winecfg", "-v", "win10");
        cpSync(path.join(nodeDirectory, "node.exe"), path.join(hostInstallDirectory, "node.exe"));
        cpSync(bundleDirectory, path.join(hostInstallDirectory, "dist"), { recursive: true });
        cpSync(path.join(koffiDirectory, "node_modules"), path.join(hostInstallDirectory, "node_modules"), {
            recursive: true,
        });
        cpSync(path.join(__dirname, "printSavedWidth.cjs"), path.join(hostInstallDirectory, "printSavedWidth.cjs"));
    } catch (error) {
        await stop();
        throw error;
    }

    return { environment, installDirectory, startProgram, runProgram, endSession, stop };
}
