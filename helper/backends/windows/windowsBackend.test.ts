import { DisplayError } from "../../display/types";
import { createWindowsBackend } from "./windowsBackend";

const createMode = (width, height, frequency, interlaced = false) => ({ width, height, frequency, interlaced });
const createSettings = (mode, orientation = 0) => ({ ...mode, x: 0, y: 0, orientation });
const DEVICE_PATH = String.raw`\\?\DISPLAY#DEL40F7#5&1a2b&0&UID4352#{e6f07b5f-ee97-4a90-b076-33f57bf4eaa7}`;

function createBackend(deviceOverrides, changeResult = 0) {
    const device = {
        name: String.raw`\\.\DISPLAY1`,
        isPrimary: true,
        settings: createSettings(createMode(1920, 1080, 60)),
        modes: [],
        dpi: 96,
        ...deviceOverrides,
    };
    const requests = [];
    const backend = createWindowsBackend({
        async call(procedureName, request) {
            if (procedureName === "readDevices") return [device];
            requests.push(request);
            return changeResult;
        },
        stop() {},
    });
    const readOutput = async () => (await backend.readLayout())[0];
    const writeMode = async (systemId) => {
        const output = await readOutput();
        const mode = output.modes.find((candidate) => candidate.systemId === systemId) ?? { systemId };
        await backend.writeLayout([{ output, mode, x: 0, y: 0 }], { persist: true });
    };
    return { device, requests, readOutput, writeMode };
}

const readOutput = (deviceOverrides) => createBackend(deviceOverrides).readOutput();

describe("modes", () => {
    test.each([
        [23, false, 23.976],
        [24, false, 24],
        [29, false, 29.97],
        [59, false, 59.94],
        [60, false, 60],
        [119, false, 119.88],
        [1, false, 0],
        [25, true, 50],
        [29, true, 59.94],
        [30, true, 60],
        [50, true, 50],
    ])("frequency %i with interlaced %s is %f Hz", async (frequency, interlaced, expectedHz) => {
        const output = await readOutput({ modes: [createMode(1920, 1080, frequency, interlaced)] });
        expect(output.modes[0]).toMatchObject({ interlaced, refreshHz: expect.closeTo(expectedHz, 3) });
    });

    test("lists a repeated row once, and keeps 1080i apart from 1080p", async () => {
        const modes = [createMode(1920, 1080, 60), createMode(1920, 1080, 60), createMode(1920, 1080, 60, true)];
        expect((await readOutput({ modes })).modes.map((mode) => mode.interlaced)).toEqual([false, true]);
    });

    test("lists a current mode that Windows omits", async () => {
        const output = await readOutput({ modes: [createMode(800, 600, 60)] });
        expect(output.modes.map((mode) => mode.systemId)).toContain(output.currentModeId);
    });

    test.each([
        [59.951, false, "1920x1080p59"],
        [60.001, false, "1920x1080p60"],
        [59.94, true, "1920x1080i29"],
    ])("a preferred rate of %f Hz with interlaced %s marks only %s", async (refreshHz, interlaced, expectedId) => {
        const output = await readOutput({
            modes: [createMode(1280, 720, 59), createMode(1920, 1080, 29, true), createMode(1920, 1080, 59)],
            monitor: { outputTechnology: 5, preferredMode: { width: 1920, height: 1080, refreshHz, interlaced } },
        });
        expect(output.modes.filter((mode) => mode.isPreferred).map((mode) => mode.systemId)).toEqual([expectedId]);
    });
});

describe("monitors", () => {
    test("accepts a device without monitor information", async () => {
        const output = await readOutput({ monitor: undefined });
        expect(output).toMatchObject({ name: "Display", isBuiltIn: false, modes: [{ isPreferred: false }] });
    });

    test("identifies a monitor without an EDID by its model, not its port", async () => {
        const monitor = { name: "DELL U2720Q", devicePath: DEVICE_PATH, outputTechnology: 10 };
        expect(await readOutput({ monitor })).toMatchObject({ name: "DELL U2720Q", identity: "DEL40F7" });
    });

    test("leaves the identity to the EDID, which has the serial number", async () => {
        const edid = Uint8Array.of(0, 255);
        const output = await readOutput({ edid, monitor: { devicePath: DEVICE_PATH, outputTechnology: 10 } });
        expect(output).toMatchObject({ edid, identity: undefined });
    });

    test.each([
        [0x80000000, true],
        [11, true],
        [5, false],
    ])("output technology %i has isBuiltIn %s", async (outputTechnology, isBuiltIn) => {
        expect(await readOutput({ monitor: { outputTechnology } })).toMatchObject({ isBuiltIn });
    });

    test.each([
        [96, false],
        [120, true],
    ])("%i DPI has hasAutomaticScaling %s", async (dpi, hasAutomaticScaling) => {
        expect(await readOutput({ dpi })).toMatchObject({ hasAutomaticScaling });
    });
});

describe("rotation", () => {
    const portraitDevice = {
        settings: createSettings(createMode(1080, 1920, 60), 3),
        modes: [createMode(720, 1280, 60)],
    };

    test("reports unrotated sizes for a portrait screen", async () => {
        const output = await readOutput(portraitDevice);
        expect(output.isRotated).toBe(true);
        expect(output.modes[0].pixelSize).toEqual({ width: 1280, height: 720 });
    });

    test("does not swap the sizes of an upside-down screen", async () => {
        const output = await readOutput({ settings: createSettings(createMode(1920, 1080, 60), 2) });
        expect(output).toMatchObject({ isRotated: false, modes: [{ pixelSize: { width: 1920, height: 1080 } }] });
    });

    test("writes the rotated size and keeps the orientation", async () => {
        const { requests, writeMode } = createBackend(portraitDevice);
        await writeMode("720x1280p60");
        expect(requests[0].changes[0].settings).toMatchObject({ width: 720, height: 1280, orientation: 3 });
    });
});

describe("writing", () => {
    test.each([
        [1, "Windows needs a restart to use this mode"],
        [-1, "Windows could not switch to this mode. If the computer is locked, unlock it and try again"],
        [-2, "The graphics driver does not support this mode"],
        [-3, "Windows could not save this mode"],
        [-5, "Windows refused the change (error -5)"],
    ])("explains result %i", async (result, expectedMessage) => {
        const { writeMode } = createBackend({}, result);
        await expect(writeMode("1920x1080p60")).rejects.toStrictEqual(new DisplayError(expectedMessage));
    });

    test("refuses a mode that is no longer listed", async () => {
        await expect(createBackend({}).writeMode("640x480p60")).rejects.toThrow("Mode not available");
    });

    test("reports the 60 Hz mode that it wrote when Windows calls it 59", async () => {
        const backend = createBackend({ modes: [createMode(1280, 720, 59), createMode(1280, 720, 60)] });
        await backend.writeMode("1280x720p60");
        backend.device.settings = createSettings(createMode(1280, 720, 59));
        expect((await backend.readOutput()).currentModeId).toBe("1280x720p60");
    });

    test("reports 59 when the user selects it on the computer after a true 60 Hz mode", async () => {
        const backend = createBackend({});
        await backend.writeMode("1920x1080p60");
        await backend.readOutput();
        backend.device.settings = createSettings(createMode(1920, 1080, 59));
        expect((await backend.readOutput()).currentModeId).toBe("1920x1080p59");
    });
});
