import { openDisplayController } from "../../../helper/display/openDisplayController";
import type { DisplayController } from "../../../helper/display/types";
import type { ContractSubject } from "./backendContract";
import { type DisplayServer, type Environment, type SystemScreen, waitUntil } from "./displayServers";

export interface LinuxSystem {
    startServer(): Promise<DisplayServer>;
    readLayout(environment: Environment): Promise<SystemScreen[]>;
    /** By default the backend is chosen as the helper chooses it. */
    openController?(environment: Environment): Promise<DisplayController>;
}

async function startSystem({ startServer, readLayout, openController = openDisplayController }: LinuxSystem) {
    const server = await startServer();
    const controller = await openController(server.environment).catch(async (error: unknown) => {
        await server.stop();
        throw error;
    });
    const listener = jest.fn();
    const readSystemLayout = () => readLayout(server.environment);

    /** `index` is the screen's position in the listing. */
    const select = async (index: number, modeId: string) => ({
        screenId: (await controller.getScreens())[index].id,
        modeId,
    });

    return {
        server,
        environment: server.environment,
        controller,
        select,
        readSystemLayout,
        /** One `WIDTHxHEIGHT+X+Y` for each screen, from the system's own tool. */
        readGeometries: async () =>
            (await readSystemLayout()).map(({ width, height, x, y }) => `${width}x${height}+${x}+${y}`),
        switchMode: async (index: number, modeId: string) => controller.apply([await select(index, modeId)]),
        /** Runs `change`, and resolves once the controller has told a subscriber of its own accord. */
        async waitForNotification(change: () => Promise<unknown>) {
            const unsubscribe = controller.subscribe(listener.mockClear());
            await controller.getScreens();
            await change();
            await waitUntil(() => expect(listener).toHaveBeenCalled());
            unsubscribe();
        },
        async stop() {
            await controller.close();
            await server.stop();
        },
    };
}

type RunningSystem = Awaited<ReturnType<typeof startSystem>>;

export function createContractSubjectFactory(system: LinuxSystem): () => Promise<ContractSubject> {
    return () => startSystem(system);
}

/** Gives each test of the calling suite a new server and a controller on it. */
export function setUpSystem(system: LinuxSystem): RunningSystem {
    const runningSystem = {} as RunningSystem;
    beforeEach(async () => void Object.assign(runningSystem, await startSystem(system)));
    afterEach(() => runningSystem.stop());
    return runningSystem;
}

/** Declares the tests of a server that restarts or hangs. The first screen must offer `1280x720@60`. */
export function describeServerFaults(system: RunningSystem): void {
    test("reconnects and tells its subscriber after the server has restarted", async () => {
        await system.switchMode(0, "1280x720@60");
        await system.waitForNotification(() => system.server.restart());
        await waitUntil(() => system.switchMode(0, "1920x1080@60"));

        expect((await system.readSystemLayout())[0]).toMatchObject({ width: 1920, height: 1080 });
    });

    test("times out while the server hangs, and works again afterwards", async () => {
        const screens = await system.controller.getScreens();
        system.server.sendSignal("SIGSTOP");
        const result = system.controller.getScreens().finally(() => system.server.sendSignal("SIGCONT"));

        await expect(result).rejects.toThrow("The display system did not answer");
        expect(await system.controller.getScreens()).toEqual(screens);
    });
}
