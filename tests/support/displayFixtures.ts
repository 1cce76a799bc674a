import type { DisplayBackend, Output, OutputTarget, SystemMode } from "../../helper/backends/types";
import { describeLayout, listScreens } from "../../helper/display/layout";

/** `description` has the form `1920x1080@60` or `1920x1080i@50`, and is also the default `systemId`. */
export function createMode(description: string, overrides: Partial<SystemMode> = {}): SystemMode {
    const [width, height, refreshHz] = description.split(/x|i?@/).map(Number);
    return {
        systemId: description,
        pixelSize: { width, height },
        refreshHz,
        interlaced: description.includes("i"),
        isPreferred: false,
        ...overrides,
    };
}

/** The first of `modes` is current. */
export function createOutput(
    systemId: string,
    modes: (string | SystemMode)[],
    overrides: Partial<Output> = {},
): Output {
    const systemModes = modes.map((mode) => (typeof mode === "string" ? createMode(mode) : mode));
    return {
        systemId,
        isBuiltIn: false,
        isMain: false,
        isRotated: false,
        x: 0,
        y: 0,
        currentModeId: systemModes[0].systemId,
        modes: systemModes,
        ...overrides,
    };
}

/** What a phone would be sent for `outputs`. */
export function describeOutputs(outputs: Output[], history = new Map<string, string[]>()) {
    return listScreens(describeLayout(outputs, history));
}

/** Targets that give the outputs the modes with `systemIds`, in order, at `positions` or else where they are. */
export function createTargets(outputs: Output[], systemIds: string[], positions: number[][] = []): OutputTarget[] {
    return systemIds.map((systemId, index) => {
        const output = outputs[index];
        const [x, y] = positions[index] ?? [output.x, output.y];
        return { output, mode: output.modes.find((mode) => mode.systemId === systemId), x, y };
    });
}

/** A backend over `outputs`, which tests may edit. `writeLayout` is a mock whose default is `applyTargets`. */
export function createMemoryBackend(outputs: Output[], overrides: Partial<DisplayBackend> = {}) {
    const applyTargets = (targets: OutputTarget[]) => {
        for (const { output, mode, x, y } of targets) {
            const storedOutput = outputs.find(({ systemId }) => systemId === output.systemId);
            Object.assign(storedOutput, { currentModeId: mode.systemId, x, y });
        }
    };
    return Object.assign(
        {
            keepsMainAtOrigin: false,
            readLayout: jest.fn(async () => outputs.map((output) => ({ ...output }))),
            writeLayout: jest.fn(async (targets: OutputTarget[]) => applyTargets(targets)),
            disconnect: jest.fn(),
            applyTargets,
            /** One `MODE+X+Y` for each output. */
            summarize: () => outputs.map(({ currentModeId, x, y }) => `${currentModeId}+${x}+${y}`),
        },
        overrides,
    );
}

/** A base block whose preferred timing is `width` by `height` at exactly 60 Hz. */
export function createEdid({ name = "", serial = 0, width = 1920, height = 1080 } = {}): Buffer {
    const edid = Buffer.alloc(128);
    edid.write("00ffffffffffff00" + "48ba3412", "hex");
    edid.writeUInt32LE(serial, 12);

    // Totals that are multiples of 100 make the pixel clock a whole number of 10 kHz steps.
    const [horizontalBlank, verticalBlank] = [width, height].map((length) => 200 - (length % 100));
    edid.writeUInt16LE(((width + horizontalBlank) * (height + verticalBlank) * 60) / 10_000, 54);
    edid.set([width & 0xff, horizontalBlank, (width >> 8) << 4, height & 0xff, verticalBlank, (height >> 8) << 4], 56);

    if (name) {
        edid[75] = 0xfc;
        edid.write(`${name}\n`.padEnd(13).slice(0, 13), 77, "latin1");
    }
    return edid;
}
