import { describeBackendContract } from "./support/backendContract";
import { readMutterLayout, runTool, startMutter } from "./support/displayServers";
import { createContractSubjectFactory, describeServerFaults, setUpSystem } from "./support/displaySuite";

const SERVICE = "org.gnome.Mutter.DisplayConfig";

const createGnomeSystem = (layoutMode) => ({
    startServer: () => startMutter(layoutMode),
    readLayout: readMutterLayout,
});

/** Each logical monitor is `[x, transform, ...connectors]`, in 1920x1080. The first is primary. */
async function configureMonitors(environment, logicalMonitors) {
    const callMethod = (...callArguments) =>
        runTool(
            environment,
            "busctl",
            "--user",
            "--json=short",
            "call",
            SERVICE,
            "/org/gnome/Mutter/DisplayConfig",
            SERVICE,
            ...callArguments.map(String),
        );
    const [serial, [[, modes]]] = JSON.parse(await callMethod("GetCurrentState")).data;
    const [modeId] = modes.find(([, width, , refreshHz]) => width === 1920 && refreshHz === 60);
    const fields = logicalMonitors.flatMap(([x, transform, ...connectors], index) => [
        ...[x, 0, 1, transform, index === 0, connectors.length],
        ...connectors.flatMap((connector) => [connector, modeId, 0]),
    ]);
    await callMethod(
        "ApplyMonitorsConfig",
        "uua(iiduba(ssa{sv}))a{sv}",
        serial,
        1,
        logicalMonitors.length,
        ...fields,
        0,
    );
}

describe.each([
    ["physical", ["2560x1440+0+0", "2560x1440+2560+0"]],
    ["logical", ["1280x720+0+0", "2560x1440+1280+0"]],
])("GNOME with a %s layout", (layoutMode, geometriesAtScale2) => {
    describeBackendContract("GNOME", createContractSubjectFactory(createGnomeSystem(layoutMode)), { screenCount: 2 });

    describe("density", () => {
        const system = setUpSystem(createGnomeSystem(layoutMode));

        test("applies a high-density mode", async () => {
            await system.switchMode(0, "2560x1440@60_2x");

            expect(await system.readGeometries()).toEqual(geometriesAtScale2);
        });

        test("accepts every mode that is listed", async () => {
            const [{ modes }] = await system.controller.getScreens();
            for (const { id } of modes) await expect(system.switchMode(0, id)).resolves.toBeUndefined();

            expect(modes.length).toBeGreaterThan(5);
        });
    });
});

describe("GNOME", () => {
    const system = setUpSystem(createGnomeSystem("physical"));

    test("keeps a rotation", async () => {
        await configureMonitors(system.environment, [
            [0, 1, "LVDS1"],
            [1080, 0, "LVDS2"],
        ]);
        await system.switchMode(0, "1280x720@60");

        expect(await system.readGeometries()).toEqual(["720x1280+0+0", "1920x1080+720+0"]);
    });

    test("keeps mirrored screens mirrored", async () => {
        await configureMonitors(system.environment, [[0, 0, "LVDS1", "LVDS2"]]);
        await system.switchMode(1, "2560x1440@60_2x");

        expect(await system.readGeometries()).toEqual(["2560x1440+0+0", "2560x1440+0+0"]);
    });

    test("reports a screen that is turned off, and leaves it off", async () => {
        await system.waitForNotification(() => configureMonitors(system.environment, [[0, 0, "LVDS1"]]));
        await system.switchMode(0, "1280x720@60");

        expect(await system.readGeometries()).toEqual(["1280x720+0+0"]);
    });

    describeServerFaults(system);
});
