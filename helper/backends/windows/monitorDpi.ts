import koffi, { type LibraryHandle } from "koffi";

const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE = -3;
const MONITOR_DEFAULTTONEAREST = 2;
const MDT_EFFECTIVE_DPI = 0;

koffi.struct("POINT", { x: "int32", y: "int32" });

/**
 * Returns a function that reads the DPI of the monitor at a desktop position, or 0 if that fails. Makes the thread
 * DPI-aware first: otherwise Windows scales the position and reports 96 for every monitor.
 */
export function bindMonitorDpi(user32: LibraryHandle): (x: number, y: number) => number {
    const setDpiAwareness = user32.func("intptr_t __stdcall SetThreadDpiAwarenessContext(intptr_t context)");
    const monitorFromPoint = user32.func("void * __stdcall MonitorFromPoint(POINT point, uint32 flags)");
    const getDpiForMonitor = koffi
        .load("shcore.dll")
        .func("long __stdcall GetDpiForMonitor(void *monitor, int type, uint32 *dpiX, uint32 *dpiY)");

    setDpiAwareness(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);

    return (x, y) => {
        const dpi = new Uint32Array(1);
        getDpiForMonitor(monitorFromPoint({ x, y }, MONITOR_DEFAULTTONEAREST), MDT_EFFECTIVE_DPI, dpi, dpi);
        return Number(dpi[0]);
    };
}
