/** The part of the untyped `x11` package that the backend uses. Field names are the package's. */
declare module "x11" {
    import type { EventEmitter } from "node:events";
    import type { Duplex } from "node:stream";

    /** Returning true marks an error as handled. Otherwise the client also emits it. */
    export type Callback<Reply> = (error: Error | null | undefined, reply: Reply) => boolean | void;

    export interface ModeInfo {
        id: number;
        width: number;
        height: number;
        dot_clock: number;
        h_total: number;
        v_total: number;
        modeflags: number;
    }

    export interface ScreenResources {
        config_timestamp: number;
        crtcs: number[];
        outputs: number[];
        modeinfos: ModeInfo[];
    }

    export interface OutputInfo {
        name: string;
        connection: number;
        crtc: number;
        crtcs: number[];
        modes: number[];
        /** How many of the first `modes` are preferred. */
        preferredModes: number;
    }

    export interface CrtcInfo {
        x: number;
        y: number;
        width: number;
        height: number;
        mode: number;
        rotation: number;
        output: number[];
    }

    export interface ServerEvent {
        name?: string;
        width: number;
        height: number;
        physWidth: number;
        physHeight: number;
    }

    export interface Randr {
        major_version: number;
        minor_version: number;
        NotifyMask: { All: number };
        SelectInput(window: number, mask: number): void;
        GetScreenResourcesCurrent(window: number, callback: Callback<ScreenResources>): void;
        GetScreenSizeRange(window: number, callback: Callback<{ maxWidth: number; maxHeight: number }>): void;
        GetOutputPrimary(window: number, callback: Callback<number>): void;
        GetOutputInfo(output: number, configTimestamp: number, callback: Callback<OutputInfo>): void;
        GetOutputProperty(
            output: number,
            property: number,
            type: number,
            wordOffset: number,
            wordCount: number,
            shouldDelete: boolean,
            isPending: boolean,
            callback: Callback<{ data: Buffer }>,
        ): void;
        GetCrtcInfo(crtc: number, configTimestamp: number, callback: Callback<CrtcInfo>): void;
        GetCrtcTransform(crtc: number, callback: Callback<{ currentTransform: number[] }>): void;
        SetCrtcConfig(
            crtc: number,
            timestamp: number,
            configTimestamp: number,
            x: number,
            y: number,
            mode: number,
            rotation: number,
            outputs: number[],
            callback: Callback<{ status: number }>,
        ): void;
        SetScreenSize(window: number, width: number, height: number, widthMm: number, heightMm: number): void;
    }

    export interface Client extends EventEmitter {
        screenNum: string | number;
        atoms: Record<string, number>;
        require(name: "randr", callback: Callback<Randr>): void;
        InternAtom(onlyIfExists: boolean, name: string, callback: Callback<number>): void;
        GetGeometry(drawable: number, callback: Callback<{ width: number; height: number }>): void;
        GrabServer(): void;
        UngrabServer(): void;
    }

    export interface Display {
        screen: { root: number; pixel_width: number; pixel_height: number; mm_width: number; mm_height: number }[];
    }

    export interface ClientOptions {
        display: string;
        stream: Duplex;
        auth: undefined;
        disableBigRequests: boolean;
        bufferRequests: { flushOnReply: boolean };
    }

    export function createClient(options: ClientOptions, callback: Callback<Display>): Client;
    export function parseDisplay(display: string): { host: string; displayNum: string | number };
}
