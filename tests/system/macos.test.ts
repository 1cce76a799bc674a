import path from "node:path";

import { getCurrentMode } from "@rezmote/protocol";

import { createDisplayClient, createMacosBackend } from "../../helper/backends/macos/macosBackend";
import { IO_FLAGS } from "../../helper/backends/macos/toOutput";
import { createDisplayController } from "../../helper/display/displayController";
import { describeBackendContract } from "./support/backendContract";
import { getHelperBundlePath } from "./support/helperProcess";
import { buildQuartzLibrary } from "./support/macos/quartzLibrary";

const LAPTOP = {
    id: 1,
    isBuiltIn: 1,
    modes: [
        { width: 1512, height: 982, scale: 2, refreshHz: 120, flags: IO_FLAGS.default | IO_FLAGS.native },
        { width: 1280, height: 720, scale: 2, refreshHz: 60 },
        { width: 1280, height: 720, refreshHz: 60 },
        { width: 320, height: 240, refreshHz: 60 },
    ],
};
const MONITOR = {
    id: 0xfedcba98,
    x: 1512,
    y: -200,
    modes: [
        { width: 2560, height: 1440, refreshHz: 59.951 },
        { width: 1920, height: 1080, refreshHz: 50, flags: IO_FLAGS.interlaced },
    ],
};

let library;
let helperDirectory;

function createController() {
    return createDisplayController(createMacosBackend(createDisplayClient(helperDirectory, library.libraryPath)));
}

beforeAll(async () => {
    helperDirectory = path.dirname(getHelperBundlePath());
    library = await buildQuartzLibrary();
});

afterEach(() => {
    const { createdCount, releasedCount } = library.countObjects();
    expect(releasedCount).toBe(createdCount);
});

afterAll(() => library.remove());

describeBackendContract(
    "macOS",
    async () => {
        library.setDisplays([LAPTOP, MONITOR]);
        const controller = createController();
        return { controller, readSystemLayout: async () => library.readCurrentLayout(), stop: controller.close };
    },
    { screenCount: 2 },
);

describe("macOS backend", () => {
    let controller;

    async function selectMode(screenIndex, modeId) {
        return [{ screenId: (await controller.getScreens())[screenIndex].id, modeId }];
    }

    beforeEach(() => {
        library.setDisplays([LAPTOP, MONITOR]);
        controller = createController();
    });

    afterEach(() => controller.close());

    test("lists high-density modes and omits one that is unusable for the desktop", async () => {
        const [laptop] = await controller.getScreens();

        expect(laptop.modes).toMatchObject([
            { width: 1512, pixelWidth: 3024, isHiDpi: true, isRecommended: true, isNative: true },
            { width: 1280, pixelWidth: 2560, isHiDpi: true, isRecommended: false, isNative: false },
            { width: 1280, pixelWidth: 1280, isHiDpi: false },
        ]);
    });

    test("applies the high-density twin of a standard mode", async () => {
        await controller.apply(await selectMode(0, "2560x1440@60_2x"));

        expect(getCurrentMode((await controller.getScreens())[0])).toMatchObject({ width: 1280, isHiDpi: true });
    });

    test("releases every object of a listing", async () => {
        await controller.getScreens();

        const { createdCount, releasedCount } = library.countObjects();
        expect(createdCount).toBeGreaterThan(0);
        expect(releasedCount).toBe(createdCount);
    });

    test("names each screen", async () => {
        expect((await controller.getScreens()).map(({ name }) => name)).toEqual(["Built-in display", "Écran 画面"]);
    });

    test("lists the screens when reading their names crashes", async () => {
        library.setFault("crashOnNames");

        expect((await controller.getScreens()).map(({ name }) => name)).toEqual(["Built-in display", "Display"]);
    });

    test("keeps a monitor's id when macOS renumbers the displays", async () => {
        const [, { id }] = await controller.getScreens();
        library.setDisplays([LAPTOP, { ...MONITOR, id: 7, serialNumber: MONITOR.id }]);

        expect((await controller.getScreens())[1].id).toBe(id);
    });

    test("switches only the chosen one of two monitors with the same UUID", async () => {
        const twin = { ...MONITOR, serialNumber: 0, y: 0 };
        library.setDisplays([
            { ...twin, id: 2, x: 0 },
            { ...twin, id: 3, x: 2560 },
        ]);

        await controller.apply(await selectMode(1, "1920x1080i@50"));

        expect(library.readCurrentLayout()).toMatchObject([{ width: 2560 }, { width: 1920 }]);
    });

    test("reports a rotated screen's size as the user sees it", async () => {
        library.setDisplays([{ id: 2, rotation: 270, modes: [{ width: 1080, height: 1920, refreshHz: 60 }] }]);

        expect(await controller.getScreens()).toMatchObject([{ size: [1080, 1920], currentModeId: "1920x1080@60" }]);
    });

    test("lists a mirrored pair once and keeps it mirrored", async () => {
        library.setDisplays([LAPTOP, { ...MONITOR, x: 0, y: 0, mirroredId: LAPTOP.id }]);

        await controller.apply(await selectMode(0, "1280x720@60"));

        expect(await controller.getScreens()).toHaveLength(1);
        expect(library.readCurrentLayout()).toMatchObject([{ width: 1280 }, { mirroredId: LAPTOP.id }]);
    });

    test("saves an applied mode", async () => {
        await controller.apply(await selectMode(0, "1280x720@60"));

        expect(library.readSavedLayout()).toMatchObject([{ width: 1280 }, { x: 1280 }]);
    });

    test("saves a trial only when it is kept", async () => {
        const trial = await controller.applyTemporarily(await selectMode(0, "1280x720@60"));
        expect(library.readCurrentLayout()[0].width).toBe(1280);
        expect(library.readSavedLayout()[0].width).toBe(1512);

        await trial.commit();

        expect(library.readSavedLayout()[0].width).toBe(1280);
    });

    test.each([
        ["refuseLastDisplay", "macOS refused the change (error 1001)"],
        ["refuseCompletion", "macOS refused the change (error 1000)"],
        ["ignoreCompletion", "The screen did not switch to that mode"],
    ])("reports the fault %s and changes nothing", async (fault, expectedMessage) => {
        const initialLayout = library.readCurrentLayout();
        library.setFault(fault);

        await expect(controller.apply(await selectMode(0, "1280x720@60"))).rejects.toThrow(expectedMessage);
        expect(library.readCurrentLayout()).toEqual(initialLayout);
    });

    test("names a library that cannot be loaded", async () => {
        const backend = createMacosBackend(createDisplayClient(helperDirectory, "/missing/quartz.so"));

        await expect(backend.readLayout()).rejects.toThrow(/load shared library/);
    });

    test("times out a call that hangs, and answers the next one", async () => {
        library.setFault("hangOnRead");
        await expect(controller.getScreens()).rejects.toThrow("The display system did not answer");

        library.setFault("");

        expect(await controller.getScreens()).toHaveLength(2);
    });
});
