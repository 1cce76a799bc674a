import type { ChildProcess } from "node:child_process";
import { chown, readdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createSession, type Environment, runTool, type Session, startSessionBus, stopProcess } from "./session";
import { startXorgProcess } from "./xorg";

export { type Environment, runTool, waitUntil } from "./session";
export {
    readKscreenLayout,
    readMutterLayout,
    readSwayLayout,
    readXrandrLayout,
    type SystemScreen,
} from "./systemLayouts";
export { resetXorgLayout, runXrandr } from "./xorg";

/** A real display server without a monitor. */
export interface DisplayServer {
    /** The complete environment for a client of this server, such as the helper or `xrandr`. */
    environment: Environment;
    /** For example SIGSTOP and SIGCONT, to make the server hang. */
    sendSignal(signal: NodeJS.Signals): void;
    /** Replaces the server's process by a new one at the same address, in the initial layout. */
    restart(): Promise<void>;
    stop(): Promise<void>;
}

const NOBODY_ID = 65534;

async function startServer(session: Session, startProcess: () => Promise<ChildProcess>): Promise<DisplayServer> {
    let serverProcess = await startProcess().catch(async (error: unknown) => {
        await session.stop();
        throw error;
    });
    return {
        environment: session.environment,
        sendSignal: (signal) => void serverProcess.kill(signal),
        async restart() {
            await stopProcess(serverProcess);
            serverProcess = await startProcess();
        },
        stop: session.stop,
    };
}

async function createDesktopSession(variables: Environment): Promise<Session> {
    const session = await createSession(variables);
    await startSessionBus(session);
    await startXorgProcess(session);
    return session;
}

function waitForBusName(session: Session, name: string): Promise<string> {
    return session.waitUntilReady(() => runTool(session.environment, "busctl", "--user", "status", name));
}

/** Xorg with the dummy driver on a free display number, in the layout of `resetXorgLayout`. */
export async function startXorg(): Promise<DisplayServer> {
    const session = await createSession();
    return startServer(session, () => startXorgProcess(session));
}

/** mutter, nested in its own Xorg, with two monitors that offer 1440p, 1080p at three rates, and 720p. */
export async function startMutter(layoutMode: "physical" | "logical" = "physical"): Promise<DisplayServer> {
    const session = await createDesktopSession({
        GSETTINGS_BACKEND: "keyfile",
        GIO_USE_VFS: "local",
        LIBGL_ALWAYS_SOFTWARE: "1",
        NO_AT_BRIDGE: "1",
        MUTTER_DEBUG_NUM_DUMMY_MONITORS: "2",
        MUTTER_DEBUG_DUMMY_MODE_SPECS: "2560x1440@60:1920x1080@60:1920x1080@59.94:1920x1080@50:1280x720@60",
    });
    return startServer(session, async () => {
        const features = layoutMode === "logical" ? "['scale-monitor-framebuffer']" : "[]";
        await runTool(session.environment, "gsettings", "set", "org.gnome.mutter", "experimental-features", features);
        const mutter = session.startProcess("mutter", ["--nested", "--wayland", "--no-x11", "--sm-disable"]);
        await waitForBusName(session, "org.gnome.Mutter.DisplayConfig");
        return mutter;
    });
}

/** KScreen's service, driving the three outputs of its own Xorg. */
export async function startKscreen(): Promise<DisplayServer> {
    const session = await createDesktopSession({ KSCREEN_BACKEND: "XRandR", QT_QPA_PLATFORM: "xcb" });
    return startServer(session, async () => {
        const packageFiles = await runTool(session.environment, "dpkg", "--listfiles", "libkf5screen-bin");
        const launcherPath = packageFiles.split("\n").find((file) => file.endsWith("/kscreen_backend_launcher"));
        if (!launcherPath) throw new Error("Package libkf5screen-bin has no kscreen_backend_launcher");
        const launcher = session.startProcess(launcherPath, []);
        await waitForBusName(session, "org.kde.KScreen");
        return launcher;
    });
}

/** Headless sway with the outputs HEADLESS-1 and HEADLESS-2, which list no modes but accept any. */
export async function startSway(): Promise<DisplayServer> {
    const session = await createSession({
        WLR_BACKENDS: "headless",
        WLR_HEADLESS_OUTPUTS: "2",
        WLR_LIBINPUT_NO_DEVICES: "1",
        WLR_RENDERER: "pixman",
    });
    const { directory, environment } = session;
    const configurationPath = path.join(directory, "sway.conf");
    environment.SWAYSOCK = path.join(directory, "sway.sock");
    await writeFile(configurationPath, "xwayland disable\nswaybg_command -\n");

    // sway refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
    if (user) {
        for (const name of [".", ...(await readdir(directory))])
            await chown(path.join(directory, name), user.uid, user.gid);
    }
    return startServer(session, async () => {
        const sway = session.startProcess("sway", ["--config", configurationPath], user);
        await session.waitUntilReady(() => runTool(environment, "swaymsg", "--type", "get_outputs"));
        return sway;
    });
}
