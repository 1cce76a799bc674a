import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

const DRM_DIRECTORY = "/sys/class/drm";

export function isBuiltInConnector(connector: string): boolean {
    return /^(eDP|LVDS|DSI)/i.test(connector);
}

/** The kernel's EDID of each connected monitor, by connector name. Empty where the kernel exposes none. */
export async function readKernelEdids(drmDirectory = DRM_DIRECTORY): Promise<Map<string, Uint8Array>> {
    const edidsByConnector = new Map<string, Uint8Array>();
    for (const entryName of await readdir(drmDirectory).catch(() => [])) {
        const connector = /^card\d+-(.+)$/.exec(entryName)?.[1];
        if (!connector) continue;
        const edid = await readFile(path.join(drmDirectory, entryName, "edid")).catch(() => undefined);
        if (edid?.length) edidsByConnector.set(connector, edid);
    }
    return edidsByConnector;
}
