import { execFile } from "node:child_process";
import { userInfo } from "node:os";
import { promisify } from "node:util";

/** The two places outside an agent's file where macOS records that the agent must not start. */
export interface Launchd {
    /** Whether `launchctl disable` was run for `label`. */
    isDisabled(label: string): Promise<boolean>;
    enable(label: string): Promise<void>;
    /** Whether the user turned the agent off under Login Items. No program can turn it on again. */
    isDeniedInSettings(plistPath: string): Promise<boolean>;
}

type RunCommand = (executablePath: string, commandArguments: string[]) => Promise<string>;

const COMMAND_TIMEOUT_MS = 3000;
const SERVICE_STATUS_REQUIRES_APPROVAL = 2;
const SERVICE_STATUS_SCRIPT = `function run(argv) {
    ObjC.import("ServiceManagement");
    return $.SMAppService.statusForLegacyURL($.NSURL.fileURLWithPath(argv[0]));
}`;

const runSystemCommand: RunCommand = async (executablePath, commandArguments) =>
    (await promisify(execFile)(executablePath, commandArguments, { timeout: COMMAND_TIMEOUT_MS })).stdout;

export function createLaunchd(runCommand: RunCommand = runSystemCommand): Launchd {
    const domain = `gui/${userInfo().uid}`;
    return {
        async isDisabled(label) {
            const listing = await runCommand("/bin/launchctl", ["print-disabled", domain]);
            // macOS 13 changed the values from true/false to disabled/enabled.
            return ["disabled", "true"].some((value) => listing.includes(`"${label}" => ${value}`));
        },
        async enable(label) {
            await runCommand("/bin/launchctl", ["enable", `${domain}/${label}`]);
        },
        isDeniedInSettings: (plistPath) =>
            runCommand("/usr/bin/osascript", ["-l", "JavaScript", "-e", SERVICE_STATUS_SCRIPT, plistPath]).then(
                (status) => Number(status) === SERVICE_STATUS_REQUIRES_APPROVAL,
                // The script throws before macOS 13, which has neither SMAppService nor the setting.
                () => false,
            ),
    };
}
