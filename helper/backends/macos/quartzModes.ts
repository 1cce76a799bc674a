import { type CoreFoundation, readPointerConstant } from "./coreFoundation";
import type { LoadFramework, Pointer } from "./frameworks";
import type { QuartzMode } from "./types";

/** A mode with the CGDisplayModeRef that it was read from. */
export interface ModeReference {
    mode: QuartzMode;
    pointer: Pointer;
}

export interface QuartzModes {
    /**
     * Calls `visit` with the current mode and then the listed ones, and releases them when it returns. Returns
     * `undefined` if the display is gone.
     */
    visitModes<Result>(
        displayId: number,
        visit: (current: ModeReference, listed: ModeReference[]) => Result,
    ): Result | undefined;
}

export function bindQuartzModes(loadFramework: LoadFramework, coreFoundation: CoreFoundation): QuartzModes {
    const library = loadFramework("CoreGraphics");
    const copyAllModes = library.func("void *CGDisplayCopyAllDisplayModes(uint32 display, void *options)");
    const copyCurrentMode = library.func("void *CGDisplayCopyDisplayMode(uint32 display)");
    const getWidth = library.func("size_t CGDisplayModeGetWidth(void *mode)");
    const getHeight = library.func("size_t CGDisplayModeGetHeight(void *mode)");
    const getPixelWidth = library.func("size_t CGDisplayModeGetPixelWidth(void *mode)");
    const getPixelHeight = library.func("size_t CGDisplayModeGetPixelHeight(void *mode)");
    const getRefreshRate = library.func("double CGDisplayModeGetRefreshRate(void *mode)");
    const getIoFlags = library.func("uint32 CGDisplayModeGetIOFlags(void *mode)");
    const getIoModeId = library.func("int32 CGDisplayModeGetIODisplayModeID(void *mode)");
    const isUsableForDesktop = library.func("bool CGDisplayModeIsUsableForDesktopGUI(void *mode)");
    // Without this option, the list has no high-density modes.
    const allModesOption = readPointerConstant(library, "kCGDisplayShowDuplicateLowResolutionModes");
    const { consumeObject, createOptionDictionary, readArray } = coreFoundation;

    function readMode(pointer: Pointer): ModeReference {
        const timing = {
            width: getWidth(pointer),
            height: getHeight(pointer),
            pixelWidth: getPixelWidth(pointer),
            pixelHeight: getPixelHeight(pointer),
            refreshHz: getRefreshRate(pointer),
        };
        // The timing is part of the id, so that a renumbered list cannot select a different mode.
        const id = [getIoModeId(pointer), ...Object.values(timing)].join(":");
        const mode = { id, ...timing, ioFlags: getIoFlags(pointer), isUsableForDesktop: isUsableForDesktop(pointer) };
        return { mode, pointer };
    }

    return {
        visitModes: (displayId, visit) =>
            consumeObject(copyCurrentMode(displayId), (currentPointer) => {
                const array = consumeObject(createOptionDictionary(allModesOption), (options): Pointer | null =>
                    copyAllModes(displayId, options),
                );
                return consumeObject(array ?? null, (modes) =>
                    visit(readMode(currentPointer), readArray(modes).map(readMode)),
                );
            }),
    };
}
