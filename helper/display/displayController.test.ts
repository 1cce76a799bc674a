import fc from "fast-check";

import { createMemoryBackend, createMode, createOutput } from "../../tests/support/displayFixtures";
import { createDisplayController, READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from "./displayController";
import { DisplayError } from "./types";

const LARGE = "2560x1440@60";
const MEDIUM = "1920x1080@60";
const SMALL = "1280x720@60";
const INITIAL_LAYOUT = [`${LARGE}+0+0`, `${MEDIUM}+2560+0`];
const SWITCHED_LAYOUT = [`${SMALL}+0+0`, `${MEDIUM}+1280+0`];

const createRow = () => [
    createOutput("DP-1", [LARGE, MEDIUM, SMALL]),
    createOutput("DP-2", [MEDIUM, SMALL], { x: 2560, isMain: true }),
];

async function setUp(outputs = createRow(), backendOverrides = {}) {
    const backend = createMemoryBackend(outputs, backendOverrides);
    const controller = createDisplayController(backend);
    const screens = await controller.getScreens();
    const select = (index, modeId) => ({ screenId: screens[index].id, modeId });
    const switchMode = (index, modeId) => controller.apply([select(index, modeId)]);
    return { outputs, backend, controller, select, switchMode };
}

const listPersistOptions = (backend) => backend.writeLayout.mock.calls.map(([, { persist }]) => persist);

describe("apply", () => {
    test("switches the mode and moves the neighbour in one saved write", async () => {
        const { backend, switchMode } = await setUp();
        await switchMode(0, SMALL);

        expect(backend.summarize()).toEqual(SWITCHED_LAYOUT);
        expect(listPersistOptions(backend)).toEqual([true]);
    });

    test("switches several screens at once", async () => {
        const { backend, controller, select } = await setUp();
        await controller.apply([select(0, MEDIUM), select(1, SMALL)]);

        expect(backend.summarize()).toEqual([`${MEDIUM}+0+0`, `${SMALL}+1920+0`]);
    });

    test("keeps the main screen at the origin where the system requires that", async () => {
        const { backend, switchMode } = await setUp(createRow(), { keepsMainAtOrigin: true });
        await switchMode(0, SMALL);

        expect(backend.summarize()).toEqual([`${SMALL}+-1280+0`, `${MEDIUM}+0+0`]);
    });

    test("moves the neighbour of a rotated screen by its rotated width", async () => {
        const [left, right] = createRow();
        const { backend, switchMode } = await setUp([
            { ...left, isRotated: true },
            { ...right, x: 1440 },
        ]);
        await switchMode(0, SMALL);

        expect(backend.summarize()[1]).toBe(`${MEDIUM}+720+0`);
    });

    test("resolves the system's mode id at the time of the change", async () => {
        const { outputs, switchMode } = await setUp();
        outputs[0].modes = [createMode(LARGE), createMode(SMALL, { systemId: "renumbered" })];
        await switchMode(0, SMALL);

        expect(outputs[0].currentModeId).toBe("renumbered");
    });

    test("leaves a screen off that was off", async () => {
        const { backend, switchMode } = await setUp([
            ...createRow(),
            createOutput("DP-3", [SMALL], { currentModeId: null }),
        ]);
        await switchMode(0, SMALL);

        expect(backend.summarize()).toEqual([...SWITCHED_LAYOUT, "null+0+0"]);
    });

    test("runs simultaneous changes one at a time, each with its own result", async () => {
        const { backend, switchMode } = await setUp();
        const results = await Promise.allSettled([switchMode(0, SMALL), switchMode(1, LARGE), switchMode(1, SMALL)]);

        expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
        expect(backend.summarize()).toEqual([`${SMALL}+0+0`, `${SMALL}+1280+0`]);
    });

    test("restores the original positions after any series of changes", async () => {
        const changeArbitrary = fc.tuple(fc.nat(3), fc.constantFrom(LARGE, MEDIUM, SMALL, "640x480@60"));
        const positions = [
            [0, 0],
            [2560, 1300],
            [-900, 1440],
            [1660, 2740],
        ];
        await fc.assert(
            fc.asyncProperty(fc.array(changeArbitrary), fc.boolean(), async (changes, keepsMainAtOrigin) => {
                const outputs = positions.map(([x, y], index) =>
                    createOutput(`DP-${index}`, [LARGE, MEDIUM, SMALL, "640x480@60"], { x, y, isMain: index === 0 }),
                );
                const { backend, switchMode } = await setUp(outputs, { keepsMainAtOrigin });
                const originalLayout = backend.summarize();
                for (const [index, modeId] of changes) await switchMode(index, modeId);
                for (const index of positions.keys()) await switchMode(index, LARGE);
                expect(backend.summarize()).toEqual(originalLayout);
            }),
            { seed: 47630 },
        );
    });

    test("starts from the new arrangement once the user has moved a screen", async () => {
        const { outputs, backend, switchMode } = await setUp();
        await switchMode(0, SMALL);
        Object.assign(outputs[1], { x: 0, y: 720 });
        await switchMode(0, LARGE);

        expect(backend.summarize()[1]).toBe(`${MEDIUM}+0+1440`);
    });
});

describe("a refused selection writes nothing", () => {
    test.each([
        ["Mode not available", (outputs) => outputs[1].modes.pop()],
        ["Screen not connected", (outputs) => outputs.pop()],
        ["Screen not connected", (outputs) => (outputs[1].currentModeId = null)],
    ])("%s (case %#)", async (expectedMessage, changeDesk) => {
        const { outputs, backend, controller, select } = await setUp();
        changeDesk(outputs);

        await expect(controller.apply([select(0, SMALL), select(1, SMALL)])).rejects.toThrow(expectedMessage);
        expect(backend.writeLayout).not.toHaveBeenCalled();
    });

    test("two modes for one screen", async () => {
        const { backend, controller, select } = await setUp();

        await expect(controller.apply([select(0, SMALL), select(0, MEDIUM)])).rejects.toThrow("Two different modes");
        expect(backend.writeLayout).not.toHaveBeenCalled();
    });
});

describe("mirrored screens", () => {
    const createMirror = (projectorModes) => [
        createOutput("eDP-1", [MEDIUM, "1920x1080@50", SMALL]),
        createOutput("HDMI-1", [MEDIUM, ...projectorModes], { name: "Projector" }),
        createOutput("DP-1", [MEDIUM], { x: 1920 }),
    ];

    test("change size together, at the nearest rate", async () => {
        const { backend, switchMode } = await setUp(createMirror(["1280x720@50", "1280x720@59.94"]));
        await switchMode(0, SMALL);

        expect(backend.summarize()).toEqual([`${SMALL}+0+0`, "1280x720@59.94+0+0", `${MEDIUM}+1280+0`]);
    });

    test("change their rate separately", async () => {
        const { backend, switchMode } = await setUp(createMirror(["1920x1080@50"]));
        await switchMode(0, "1920x1080@50");

        expect(backend.summarize()[1]).toBe(`${MEDIUM}+0+0`);
    });

    test("refuse a size that only one of them has", async () => {
        const { switchMode } = await setUp(createMirror([]));

        await expect(switchMode(0, SMALL)).rejects.toThrow(
            "This screen is mirrored to Projector, which lacks that size",
        );
    });

    test("refuse two different sizes", async () => {
        const { controller, select } = await setUp(createMirror([SMALL]));

        await expect(controller.apply([select(0, SMALL), select(1, MEDIUM)])).rejects.toThrow("need the same size");
    });
});

describe("a failed change", () => {
    test("is detected when the system reports success without switching", async () => {
        const { backend, switchMode } = await setUp();
        backend.writeLayout.mockImplementationOnce(async (targets) => backend.applyTargets(targets.slice(1)));

        await expect(switchMode(0, SMALL)).rejects.toThrow("The screen did not switch to that mode");
        expect(backend.summarize()).toEqual(INITIAL_LAYOUT);
    });

    test("turns a screen on again that it left off", async () => {
        const { outputs, backend, switchMode } = await setUp();
        backend.writeLayout.mockImplementationOnce(async (targets) => {
            backend.applyTargets(targets);
            outputs[1].currentModeId = null;
        });

        await expect(switchMode(0, SMALL)).rejects.toThrow(DisplayError);
        expect(backend.summarize()).toEqual(INITIAL_LAYOUT);
    });

    test("gives the first line of the system's reason", async () => {
        const { backend, switchMode } = await setUp();
        backend.writeLayout.mockRejectedValue(new Error("link training failed\nat line 7"));

        await expect(switchMode(0, SMALL)).rejects.toThrow(/^The system refused the change: link training failed$/);
    });

    test("says so when the previous layout cannot be restored", async () => {
        const { backend, switchMode } = await setUp();
        backend.writeLayout.mockImplementation(async (targets) => {
            if (targets[0].mode.systemId === SMALL) backend.applyTargets(targets.slice(0, 1));
            throw new Error("device lost");
        });

        await expect(switchMode(0, SMALL)).rejects.toThrow("The previous layout could not be restored");
    });

    test("restores the other screens when one is unplugged during the write", async () => {
        const { outputs, backend, controller, select } = await setUp();
        backend.writeLayout.mockImplementationOnce(async (targets) => {
            backend.applyTargets(targets);
            outputs.pop();
        });

        await expect(controller.apply([select(0, SMALL), select(1, SMALL)])).rejects.toThrow("Screen not connected");
        expect(backend.summarize()).toEqual([`${LARGE}+0+0`]);
    });

    test("turns a screen on again beside the others when another was unplugged", async () => {
        const { outputs, backend, switchMode } = await setUp([
            ...createRow(),
            createOutput("DP-3", [SMALL], { x: 4480 }),
        ]);
        backend.writeLayout.mockImplementationOnce(async () => {
            outputs[2].currentModeId = null;
            outputs.splice(1, 1);
        });

        await expect(switchMode(1, SMALL)).rejects.toThrow("Screen not connected");
        expect(backend.summarize()).toEqual([`${LARGE}+0+0`, `${SMALL}+2560+0`]);
    });
});

describe("a call that hangs", () => {
    const hang = () => new Promise(() => undefined);

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test("times out on a read, which drops the connection and lets the next read work", async () => {
        const { backend, controller } = await setUp();
        backend.readLayout.mockImplementationOnce(hang);
        const results = Promise.allSettled([controller.getScreens(), controller.getScreens()]);
        await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);

        expect(await results).toMatchObject([
            { reason: { message: "The display system did not answer" } },
            { status: "fulfilled" },
        ]);
        expect(backend.disconnect).toHaveBeenCalledTimes(1);
    });

    test("times out on a write, and the layout is restored", async () => {
        const { backend, switchMode } = await setUp();
        backend.writeLayout.mockImplementationOnce((targets) => {
            backend.applyTargets(targets);
            return hang();
        });
        const result = switchMode(0, SMALL).catch(({ message }) => message);
        await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

        expect(await result).toBe("The display system did not answer");
        expect(backend.summarize()).toEqual(INITIAL_LAYOUT);
    });
});

describe("a temporary change", () => {
    test("is saved only by commit", async () => {
        const { backend, controller, select } = await setUp();
        await (await controller.applyTemporarily([select(0, SMALL)])).commit();

        expect(listPersistOptions(backend)).toEqual([false, true]);
        expect(backend.summarize()).toEqual(SWITCHED_LAYOUT);
    });

    test("is reverted without saving", async () => {
        const { backend, controller, select } = await setUp();
        await (await controller.applyTemporarily([select(0, SMALL)])).revert();

        expect(listPersistOptions(backend)).toEqual([false, false]);
        expect(backend.summarize()).toEqual(INITIAL_LAYOUT);
    });

    test("is reverted to the very row that was current, not to its duplicate", async () => {
        const modes = [LARGE, createMode(LARGE, { systemId: "duplicate" }), SMALL];
        const { outputs, controller, select } = await setUp([
            createOutput("DP-1", modes, { currentModeId: "duplicate" }),
        ]);
        await (await controller.applyTemporarily([select(0, SMALL)])).revert();

        expect(outputs[0].currentModeId).toBe("duplicate");
    });

    test("is reverted without overlapping a screen that was plugged in meanwhile", async () => {
        const { outputs, backend, controller, select } = await setUp();
        const change = await controller.applyTemporarily([select(0, SMALL)]);
        outputs.push(createOutput("DP-3", [SMALL], { x: 3200 }));
        await change.revert();

        expect(backend.summarize()).toEqual([...INITIAL_LAYOUT, `${SMALL}+4480+0`]);
    });
});

test("close waits for a running change, and no later call reconnects", async () => {
    const { backend, controller, switchMode } = await setUp();
    await Promise.all([switchMode(0, SMALL), controller.close()]);

    await expect(controller.getScreens()).rejects.toThrow("shutting down");
    expect(backend.summarize()).toEqual(SWITCHED_LAYOUT);
    expect(backend.disconnect).toHaveBeenCalledTimes(1);
});

test("a monitor keeps its id when its twin is plugged into an earlier connector between two runs", async () => {
    let records = [];
    const connectorStore = { listConnectors: () => records, saveConnectors: (newRecords) => (records = newRecords) };
    const outputs = [createOutput("DP-2", [MEDIUM], { identity: "twin" })];
    const readScreens = () => createDisplayController(createMemoryBackend(outputs), connectorStore).getScreens();
    const [{ id }] = await readScreens();

    outputs.push(createOutput("DP-1", [MEDIUM], { identity: "twin", x: 1920 }));

    expect(await readScreens()).toMatchObject([{ id }, { id: `${id}-2` }]);
});
