import koffi from "koffi";
import type { CoreFoundation } from "./coreFoundation";
import type { LoadFramework } from "./frameworks";
import type { QuartzModes } from "./quartzModes";
import type { QuartzDisplay } from "./types";

const MAX_DISPLAY_COUNT = 64;

koffi.struct("CGRect", { x: "double", y: "double", width: "double", height: "double" });

export interface QuartzDisplays {
    /** Returns each CGDirectDisplayID by its UUID, which survives a restart. Omits displays that mirror another. */
    readDisplayIds(): Map<string, number>;
    readDisplays(): QuartzDisplay[];
}

export function bindQuartzDisplays(
    loadFramework: LoadFramework,
    coreFoundation: CoreFoundation,
    modes: QuartzModes,
): QuartzDisplays {
    const library = loadFramework("CoreGraphics");
    const getOnlineDisplays = library.func("int32 CGGetOnlineDisplayList(uint32 capacity, uint32 *ids, uint32 *count)");
    const getMirroredDisplay = library.func("uint32 CGDisplayMirrorsDisplay(uint32 display)");
    const getVendorNumber = library.func("uint32 CGDisplayVendorNumber(uint32 display)");
    const getModelNumber = library.func("uint32 CGDisplayModelNumber(uint32 display)");
    const getSerialNumber = library.func("uint32 CGDisplaySerialNumber(uint32 display)");
    const isBuiltIn = library.func("uint32 CGDisplayIsBuiltin(uint32 display)");
    const isMain = library.func("uint32 CGDisplayIsMain(uint32 display)");
    const getRotation = library.func("double CGDisplayRotation(uint32 display)");
    const getBounds = library.func("CGRect CGDisplayBounds(uint32 display)");
    const createUuid = loadFramework("ColorSync").func("void *CGDisplayCreateUUIDFromDisplayID(uint32 display)");

    function readDisplayIds(): Map<string, number> {
        const displayIds = new Uint32Array(MAX_DISPLAY_COUNT);
        const displayCount = new Uint32Array(1);
        const status = getOnlineDisplays(displayIds.length, displayIds, displayCount);
        if (status !== 0) throw new Error(`CGGetOnlineDisplayList failed with error ${status}`);

        const idsByUuid = new Map<string, number>();
        for (const displayId of displayIds.subarray(0, displayCount[0])) {
            if (getMirroredDisplay(displayId) !== 0) continue;
            const uuid = coreFoundation.consumeObject(createUuid(displayId), coreFoundation.readUuid);
            // Identical monitors can share a UUID, and a virtual display can lack one.
            idsByUuid.set(uuid && !idsByUuid.has(uuid) ? uuid : String(displayId), displayId);
        }
        return idsByUuid;
    }

    function readDisplay(uuid: string, displayId: number): QuartzDisplay | undefined {
        const { x, y } = getBounds(displayId);
        return modes.visitModes(displayId, (current, listed) => ({
            uuid,
            vendorNumber: getVendorNumber(displayId),
            modelNumber: getModelNumber(displayId),
            serialNumber: getSerialNumber(displayId),
            isBuiltIn: isBuiltIn(displayId) !== 0,
            isMain: isMain(displayId) !== 0,
            rotationDegrees: getRotation(displayId),
            x,
            y,
            currentMode: current.mode,
            modes: listed.map(({ mode }) => mode),
        }));
    }

    return {
        readDisplayIds,
        readDisplays: () => [...readDisplayIds()].flatMap(([uuid, displayId]) => readDisplay(uuid, displayId) ?? []),
    };
}
