import type { DisplayBackend } from "./types";

/** Resolves to undefined when the session shows no sign of the display system. Imports no backend before that. */
export type BackendLoader = () => Promise<DisplayBackend | undefined>;

const loadWindows: BackendLoader = async () => (await import("./windows/windowsBackend")).createWindowsBackend();
const loadMacos: BackendLoader = async () => (await import("./macos/macosBackend")).createMacosBackend();

function listLinuxLoaders(environment: NodeJS.ProcessEnv): BackendLoader[] {
    const { DISPLAY: display, SWAYSOCK: swaySocketPath, DBUS_SESSION_BUS_ADDRESS: busAddress } = environment;

    const loadX11: BackendLoader = async () =>
        display ? (await import("./x11/x11Backend")).createX11Backend(display) : undefined;

    const loadSway: BackendLoader = async () =>
        swaySocketPath ? (await import("./sway/swayBackend")).createSwayBackend(swaySocketPath) : undefined;

    const loadDesktop: BackendLoader = async () => {
        if (!busAddress) return undefined;
        const busNames = await (await import("./linux/sessionBus")).listBusNames(busAddress);
        if (busNames.includes("org.gnome.Mutter.DisplayConfig")) {
            return (await import("./gnome/gnomeBackend")).createGnomeBackend(busAddress);
        }
        if (busNames.includes("org.kde.KWin") || busNames.includes("org.kde.KScreen")) {
            return (await import("./kde/kdeBackend")).createKdeBackend(busAddress, environment);
        }
        return undefined;
    };

    // In an X11 session RandR is the fastest and most exact source, whatever the desktop. Elsewhere DISPLAY is usually
    // XWayland, which the X11 backend refuses.
    return environment.XDG_SESSION_TYPE === "x11" ? [loadX11, loadSway, loadDesktop] : [loadSway, loadDesktop, loadX11];
}

/** The display systems to try, in order. */
export function listBackendLoaders(platform: NodeJS.Platform, environment: NodeJS.ProcessEnv): BackendLoader[] {
    if (platform === "win32") return [loadWindows];
    if (platform === "darwin") return [loadMacos];
    return listLinuxLoaders(environment);
}
