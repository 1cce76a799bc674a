/** A CGDisplayMode. Its sizes are in the display's current rotation. */
export interface QuartzMode {
    /** Unique within its display, and the same in the next process. */
    id: string;
    width: number;
    height: number;
    pixelWidth: number;
    pixelHeight: number;
    refreshHz: number;
    ioFlags: number;
    isUsableForDesktop: boolean;
}

export interface QuartzDisplay {
    uuid: string;
    vendorNumber: number;
    modelNumber: number;
    serialNumber: number;
    isBuiltIn: boolean;
    isMain: boolean;
    rotationDegrees: number;
    x: number;
    y: number;
    currentMode: QuartzMode;
    modes: QuartzMode[];
}

export interface DisplayChange {
    uuid: string;
    modeId: string;
    x: number;
    y: number;
}

/** 0 is success; another number is a CGError. */
export type ConfigureResult = number | "displayNotFound" | "modeNotFound";

export type MacosProcedures = {
    readDisplays(): QuartzDisplay[];
    /** By display UUID. */
    readNames(): Map<string, string | undefined>;
    configureDisplays(request: { changes: DisplayChange[]; persist: boolean }): ConfigureResult;
};
