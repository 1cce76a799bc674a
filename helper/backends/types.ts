import type { Size } from "@rezmote/protocol";

/** One row of the system's mode list. Duplicate rows are allowed. Every size is unrotated. */
export interface SystemMode {
    /** The system's handle, unique within its output. It need not stay the same between two reads. */
    systemId: string;
    pixelSize: Size;
    /** The size that the user perceives, where it differs from `pixelSize`. Smaller means high-density. */
    logicalSize?: Size;
    /** The extent in the coordinate space of `Output.x` and `Output.y`, where it differs from `logicalSize`. */
    layoutSize?: Size;
    /** Pixels per logical unit, only where choosing the mode also chooses that scale (macOS, GNOME). */
    selectedScale?: number;
    /** Not rounded. The field rate of an interlaced mode; 0 when the system reports none. */
    refreshHz: number;
    interlaced: boolean;
    /** The system's preferred or default mode. An output may have none or several. */
    isPreferred: boolean;
    /** The system says that `pixelSize` is the panel's. Without it, the EDID or the preferred mode decides. */
    isNative?: boolean;
    /** The system flags the mode as a television mode. */
    isTelevision?: boolean;
}

/** A connected monitor. */
export interface Output {
    /** The connector or device name, such as `DP-1` or `\\.\DISPLAY1`. Unique within its layout. */
    systemId: string;
    /** Gives the identity, name and native size, unless the fields below do. */
    edid?: Uint8Array;
    /** Any string that follows the monitor across connectors and restarts. Twins may share it. */
    identity?: string;
    /** The model name. Twins may share it. */
    name?: string;
    isBuiltIn: boolean;
    isMain: boolean;
    /** Turned by 90 or 270 degrees, so that the user sees width and height swapped. */
    isRotated: boolean;
    /** The system may change its own scale with the mode (Windows above 100%). */
    hasAutomaticScaling?: boolean;
    x: number;
    y: number;
    /** The `systemId` of an element of `modes`, or null for a monitor that is off. */
    currentModeId: string | null;
    modes: SystemMode[];
}

/** The state that an output is to have. `output` and `mode` are objects from the latest `readLayout`. */
export interface OutputTarget {
    output: Output;
    mode: SystemMode;
    x: number;
    y: number;
}

export interface WriteOptions {
    /** False for a change that the system must not save. Ignored where the system offers no choice. */
    persist: boolean;
}

/**
 * Reads and writes one display system's layout. Identity, de-duplication, flags, neighbour positions, read-back,
 * rollback, timeouts and polling belong to the display controller.
 *
 * The controller makes one call at a time, and calls `readLayout` directly before each `writeLayout`. A DisplayError's
 * message reaches the user unchanged; any other error is reported as a refusal by the system.
 */
export interface DisplayBackend {
    /** The system requires the main screen at 0,0 (Windows, macOS). Otherwise the top-left corner stays in place. */
    readonly keepsMainAtOrigin: boolean;
    /** Connects first if there is no connection, also after `disconnect` or after the display server has restarted. */
    readLayout(): Promise<Output[]>;
    /**
     * Applies `targets`, in one transaction where the system has them, and keeps every other setting, such as rotation.
     * `targets` has each output that is to be on, changed or not. It has one that is off only to undo a failed write.
     * A write that changes nothing, with `persist`, saves the current layout.
     */
    writeLayout(targets: OutputTarget[], options: WriteOptions): Promise<void>;
    /**
     * Registers the only listener, which is called, possibly in bursts, when the layout may have changed or the
     * connection was lost. The controller polls a backend that omits this method.
     */
    setChangeListener?(listener: () => void): void;
    /** True while the running version of the system sends no events, although the backend accepts a listener. */
    requiresPolling?(): boolean;
    /** Releases connections and child processes. Called on close and after a call has timed out. */
    disconnect(): void;
}
