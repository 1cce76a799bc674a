import { rm } from "node:fs/promises";
import path from "node:path";
import { formatExec, parseExec } from "./desktopExec";
import { readEntryFile, writeEntryFile } from "./entryFile";
import type { LaunchCommand, LoginEntry } from "./loginEntry";

/** The specification's key, which KDE and Xfce set, and the key that GNOME and Cinnamon set. */
const DISABLED_PATTERN = /^(Hidden *= *true|X-(GNOME|MATE)-Autostart-enabled *= *false)\s*$/m;

function formatDesktopEntry(command: LaunchCommand): string {
    // GLib looks for the executable before it expands `%%`, so it would reject the entry.
    const prefix = command.executablePath.includes("%") ? ["env"] : [];
    return [
        "[Desktop Entry]",
        "Type=Application",
        "Name=Rezmote helper",
        "Comment=Lets the Rezmote app switch this computer's screen resolutions",
        `Exec=${formatExec([...prefix, command.executablePath, ...command.arguments])}`,
        "Icon=preferences-desktop-display",
        "Terminal=false",
        "",
    ].join("\n");
}

export function createXdgAutostart(configDirectory: string): LoginEntry {
    const entryPath = path.join(configDirectory, "autostart", "rezmote-helper.desktop");
    return {
        async readCommandLine() {
            const content = (await readEntryFile(entryPath)) ?? "";
            const execValue = /^Exec *= *([^\n]+)/m.exec(content)?.[1];
            if (execValue === undefined || DISABLED_PATTERN.test(content)) return undefined;
            const commandLine = parseExec(execValue);
            return commandLine[0] === "env" ? commandLine.slice(1) : commandLine;
        },
        write: (command) => writeEntryFile(entryPath, formatDesktopEntry(command)),
        remove: () => rm(entryPath, { force: true }),
    };
}
