import koffi, { type LibraryHandle, type TypeObject } from "koffi";
import type { Monitor } from "./types";

const ERROR_SUCCESS = 0;
const QDC_ONLY_ACTIVE_PATHS = 0x2;
const GET_SOURCE_NAME = 1;
const GET_TARGET_NAME = 2;
const GET_TARGET_PREFERRED_MODE = 3;
const SCANLINE_ORDERING_PROGRESSIVE = 1;
const MODE_INFO_BYTES = 64;

/** The adapter LUID and id with which a path's source, a path's target and a request header name their subject. */
const ENDPOINT = koffi.struct({ adapterLow: "uint32", adapterHigh: "int32", id: "uint32" });
const HEADER = koffi.struct({ type: "uint32", size: "uint32", endpoint: ENDPOINT });

const PATH_INFO = koffi.struct({
    source: ENDPOINT,
    otherSourceFields: "uint8 [8]",
    target: ENDPOINT,
    targetModeIndex: "uint32",
    outputTechnology: "uint32",
    trailingFields: "uint8 [32]",
});

const SOURCE_DEVICE_NAME = koffi.struct({ header: HEADER, viewGdiDeviceName: "char16_t [32]" });

const TARGET_DEVICE_NAME = koffi.struct({
    header: HEADER,
    leadingFields: "uint8 [16]",
    monitorFriendlyDeviceName: "char16_t [64]",
    monitorDevicePath: "char16_t [128]",
});

const TARGET_PREFERRED_MODE = koffi.struct({
    header: HEADER,
    width: "uint32",
    height: "uint32",
    pixelRate: "uint64",
    hSyncFreq: "uint32 [2]",
    vSyncNumerator: "uint32",
    vSyncDenominator: "uint32",
    activeAndTotalSize: "uint32 [4]",
    videoStandard: "uint32",
    scanLineOrdering: "uint32",
});

interface PathInfo {
    source: object;
    target: object;
    outputTechnology: number;
}

type SourceDeviceName = Record<"viewGdiDeviceName", string>;
type TargetDeviceName = Record<"monitorFriendlyDeviceName" | "monitorDevicePath", string>;
type PreferredMode = Record<"width" | "height" | "vSyncNumerator" | "vSyncDenominator" | "scanLineOrdering", number>;

/** Returns a function that reads the active monitors by device name. Of cloned monitors it keeps the first. */
export function bindDisplayConfig(user32: LibraryHandle): () => Map<string, Monitor> {
    const getBufferSizes = user32.func(
        "long __stdcall GetDisplayConfigBufferSizes(uint32 flags, uint32 *pathCount, uint32 *modeCount)",
    );
    const queryDisplayConfig = user32.func(
        "long __stdcall QueryDisplayConfig(uint32, uint32 *pathCount, void *paths, uint32 *modeCount, void *modes, void *)",
    );
    const getDeviceInfo = user32.func("long __stdcall DisplayConfigGetDeviceInfo(void *request)");

    function readActivePaths(): PathInfo[] {
        const pathCount = new Uint32Array(1);
        const modeCount = new Uint32Array(1);
        if (getBufferSizes(QDC_ONLY_ACTIVE_PATHS, pathCount, modeCount) !== ERROR_SUCCESS) return [];
        const paths = Buffer.alloc(Number(pathCount[0]) * PATH_INFO.size);
        const modes = Buffer.alloc(Number(modeCount[0]) * MODE_INFO_BYTES);
        const status = queryDisplayConfig(QDC_ONLY_ACTIVE_PATHS, pathCount, paths, modeCount, modes, null);
        return status === ERROR_SUCCESS ? koffi.decode(paths, PATH_INFO, Number(pathCount[0])) : [];
    }

    function readDeviceInfo<Info>(type: number, struct: TypeObject, endpoint: object): Info | undefined {
        const request = Buffer.alloc(struct.size);
        koffi.encode(request, HEADER, { type, size: struct.size, endpoint });
        return getDeviceInfo(request) === ERROR_SUCCESS ? koffi.decode(request, struct) : undefined;
    }

    function readMonitor({ target, outputTechnology }: PathInfo): Monitor {
        const names = readDeviceInfo<TargetDeviceName>(GET_TARGET_NAME, TARGET_DEVICE_NAME, target);
        const preferred = readDeviceInfo<PreferredMode>(GET_TARGET_PREFERRED_MODE, TARGET_PREFERRED_MODE, target);
        return {
            name: names?.monitorFriendlyDeviceName || undefined,
            devicePath: names?.monitorDevicePath || undefined,
            outputTechnology,
            preferredMode: preferred && {
                width: preferred.width,
                height: preferred.height,
                refreshHz: preferred.vSyncNumerator / (preferred.vSyncDenominator || 1),
                interlaced: preferred.scanLineOrdering > SCANLINE_ORDERING_PROGRESSIVE,
            },
        };
    }

    return () => {
        const monitors = new Map<string, Monitor>();
        for (const path of readActivePaths()) {
            const source = readDeviceInfo<SourceDeviceName>(GET_SOURCE_NAME, SOURCE_DEVICE_NAME, path.source);
            if (source && !monitors.has(source.viewGdiDeviceName)) {
                monitors.set(source.viewGdiDeviceName, readMonitor(path));
            }
        }
        return monitors;
    };
}
