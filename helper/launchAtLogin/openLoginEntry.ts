import { homedir } from "node:os";
import path from "node:path";
import type { LoginEntry } from "./loginEntry";

/** Imports only the running system's implementation, so that no other system's libraries are loaded. */
export async function openLoginEntry(): Promise<LoginEntry> {
    switch (process.platform) {
        case "win32": {
            const { createRunKey } = await import("./runKey");
            const { openRegistry } = await import("../backends/windows/registry");
            const dataDirectory = process.env.LOCALAPPDATA || path.join(homedir(), "AppData", "Local");
            return createRunKey(path.join(dataDirectory, "rezmote", "Login"), openRegistry("HKEY_CURRENT_USER"));
        }
        case "darwin": {
            const { createLaunchAgent } = await import("./launchAgent");
            const { createLaunchd } = await import("./launchd");
            return createLaunchAgent(homedir(), createLaunchd());
        }
        default: {
            const { createXdgAutostart } = await import("./xdgAutostart");
            return createXdgAutostart(process.env.XDG_CONFIG_HOME || path.join(homedir(), ".config"));
        }
    }
}
