import { getCurrentMode, type Screen, screenSchema, type Selection } from "@rezmote/protocol";

import type { DisplayController } from "../../../helper/display/types";
import type { SystemScreen } from "./systemLayouts";

/**
 * A running system whose screens stand in a row. The leftmost offers 1280x720 at standard density, and its current
 * mode is larger.
 */
export interface ContractSubject {
    controller: Pick<DisplayController, "getScreens" | "apply">;
    /** Reads the screens that are on with the system's own tool. */
    readSystemLayout(): Promise<Omit<SystemScreen, "name">[]>;
    /** Closes the controller and stops the system. */
    stop(): Promise<void>;
}

export interface ContractOptions {
    /** The number of screens that the system is started with. The neighbour tests need two. */
    screenCount: number;
    /** For the start of the system, and for each test. */
    timeoutMs?: number;
}

const SMALL_SIZE = { width: 1280, height: 720 };

function selectCurrentMode({ id, currentModeId }: Screen): Selection {
    return { screenId: id, modeId: currentModeId };
}

/** Declares the tests that every backend passes, in a `describe` block called `name`. */
export function describeBackendContract(
    name: string,
    startSubject: () => Promise<ContractSubject>,
    { screenCount, timeoutMs = 60_000 }: ContractOptions,
): void {
    describe(`${name} backend contract`, () => {
        let subject: ContractSubject;
        let initialScreens: Screen[];
        let initialLayout: Awaited<ReturnType<ContractSubject["readSystemLayout"]>>;
        let smallSelection: Selection;

        const testWithTimeout = (title: string, run: () => Promise<void>): void => test(title, run, timeoutMs);
        const getScreens = async (): Promise<Screen[]> =>
            (await subject.controller.getScreens()).sort((first, second) => first.origin[0] - second.origin[0]);
        const readSystemLayout = async (): Promise<typeof initialLayout> =>
            (await subject.readSystemLayout()).sort((first, second) => first.x - second.x);

        beforeAll(async () => {
            subject = await startSubject();
            initialScreens = await getScreens();
            initialLayout = await readSystemLayout();
            const [screen] = initialScreens;
            const mode = screen?.modes.find(
                ({ width, height, isHiDpi }) => width === SMALL_SIZE.width && height === SMALL_SIZE.height && !isHiDpi,
            );
            if (!screen || !mode) throw new Error("The leftmost screen has no 1280x720 mode");
            smallSelection = { screenId: screen.id, modeId: mode.id };
        }, timeoutMs);

        afterEach(() => subject.controller.apply(initialScreens.map(selectCurrentMode)), timeoutMs);
        afterAll(() => subject?.stop(), timeoutMs);

        testWithTimeout("lists each screen where the system has it", async () => {
            const rectangles = initialScreens.map(({ origin, size }) => [...origin, ...size]);

            expect(rectangles).toHaveLength(screenCount);
            expect(rectangles).toEqual(initialLayout.map(({ x, y, width, height }) => [x, y, width, height]));
        });

        testWithTimeout("lists the system's current refresh rates", async () => {
            const rates = initialScreens.map((screen) => getCurrentMode(screen).refreshHz);

            expect(rates).toEqual(initialLayout.map(({ refreshHz }) => expect.closeTo(refreshHz, 1.8)));
        });

        testWithTimeout("lists screens that the protocol accepts, with distinct ids and names", async () => {
            expect(initialScreens.map((screen) => screenSchema.parse(screen))).toEqual(initialScreens);
            expect(new Set(initialScreens.map((screen) => screen.id)).size).toBe(screenCount);
            expect(new Set(initialScreens.map((screen) => screen.name)).size).toBe(screenCount);
        });

        testWithTimeout("applies a mode", async () => {
            await subject.controller.apply([smallSelection]);

            expect((await readSystemLayout())[0]).toMatchObject(SMALL_SIZE);
        });

        testWithTimeout("reads the applied mode back under the same ids", async () => {
            await subject.controller.apply([smallSelection]);

            const expectedSelections = [smallSelection, ...initialScreens.slice(1).map(selectCurrentMode)];
            expect((await getScreens()).map(selectCurrentMode)).toEqual(expectedSelections);
        });

        if (screenCount > 1) {
            testWithTimeout("keeps the neighbours adjacent, in their own modes", async () => {
                await subject.controller.apply([smallSelection]);

                const [resized, ...neighbours] = await readSystemLayout();
                const [initial, ...initialNeighbours] = initialLayout;
                const shift = (resized?.x ?? NaN) + SMALL_SIZE.width - (initial?.x ?? NaN) - (initial?.width ?? NaN);
                expect(neighbours).toEqual(initialNeighbours.map((screen) => ({ ...screen, x: screen.x + shift })));
            });
        }

        testWithTimeout("restores the original layout on switching back", async () => {
            await subject.controller.apply([smallSelection]);
            await subject.controller.apply(initialScreens.slice(0, 1).map(selectCurrentMode));

            expect(await readSystemLayout()).toEqual(initialLayout);
        });

        testWithTimeout("refuses an unknown mode and changes nothing", async () => {
            const result = subject.controller.apply([{ ...smallSelection, modeId: "123x456@60" }]);

            await expect(result).rejects.toThrow("Mode not available");
            expect(await readSystemLayout()).toEqual(initialLayout);
        });

        testWithTimeout("refuses a valid selection beside an unknown screen and changes nothing", async () => {
            const result = subject.controller.apply([smallSelection, { ...smallSelection, screenId: "unknown" }]);

            await expect(result).rejects.toThrow("Screen not connected");
            expect(await readSystemLayout()).toEqual(initialLayout);
        });
    });
}
