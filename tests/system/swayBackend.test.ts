import { createSwayBackend } from "../../helper/backends/sway/swayBackend";
import { convertSwayOutput, parseSwayOutputs } from "../../helper/backends/sway/swayOutputs";
import { createDisplayController } from "../../helper/display/displayController";
import { openDisplayController } from "../../helper/display/openDisplayController";
import { describeBackendContract } from "./support/backendContract";
import { readSwayLayout, runTool, startSway } from "./support/displayServers";
import { createContractSubjectFactory, describeServerFaults, setUpSystem } from "./support/displaySuite";

const FIXTURE_MODES = [
    { width: 2560, height: 1440, refresh: 60000 },
    { width: 1920, height: 1080, refresh: 60000 },
    { width: 1920, height: 1080, refresh: 59940 },
    { width: 1280, height: 720, refresh: 60000 },
];

const runSwayCommand = (environment, command) => runTool(environment, "swaymsg", "--", command);

/** Headless outputs accept any mode but list none, so the list comes from a fixture and all else from sway. */
async function openControllerWithFixtureModes(environment) {
    const backend = createSwayBackend(environment.SWAYSOCK);
    async function readLayout() {
        const outputs = await backend.readLayout();
        const swayOutputs = parseSwayOutputs(
            JSON.parse(await runTool(environment, "swaymsg", "--raw", "--type", "get_outputs")),
        );
        return outputs.map((output, index) => ({
            ...output,
            modes: convertSwayOutput({ ...swayOutputs[index], modes: FIXTURE_MODES }).modes,
        }));
    }
    return createDisplayController({ ...backend, readLayout });
}

const SWAY = {
    async startServer() {
        const server = await startSway();
        await runSwayCommand(
            server.environment,
            "output HEADLESS-1 mode 2560x1440@60Hz pos 0 0; output HEADLESS-2 pos 2560 0",
        );
        return server;
    },
    readLayout: readSwayLayout,
    openController: openControllerWithFixtureModes,
};

describeBackendContract("sway", createContractSubjectFactory(SWAY), { screenCount: 2 });

describe("sway", () => {
    const system = setUpSystem(SWAY);

    test("applies 59.94 Hz", async () => {
        await system.switchMode(0, "1920x1080@59.94");

        expect((await system.readSystemLayout())[0].refreshHz).toBe(59.94);
    });

    test.each([1.1, 1.2, 1.3, 1.5, 1.75])("keeps scale %d and leaves no gap", async (scale) => {
        await runSwayCommand(system.environment, `output HEADLESS-1 scale ${scale}`);
        const [{ width }] = await system.readSystemLayout();
        await runSwayCommand(system.environment, `output HEADLESS-2 pos ${width} 0`);
        await system.switchMode(0, "1920x1080@60");

        const [left, right] = await system.readSystemLayout();
        expect(Math.abs(left.width - 1920 / scale)).toBeLessThanOrEqual(1);
        expect(right.x).toBe(left.width);
    });

    test("keeps a rotation", async () => {
        await runSwayCommand(system.environment, "output HEADLESS-1 transform 90; output HEADLESS-2 pos 1440 0");
        await system.switchMode(0, "1920x1080@60");

        expect(await system.readGeometries()).toEqual(["1080x1920+0+0", "1280x720+1080+0"]);
    });

    test("reports a change made with swaymsg", async () => {
        await system.waitForNotification(() => runSwayCommand(system.environment, "output HEADLESS-2 scale 2"));

        expect((await system.controller.getScreens())[1]).toMatchObject({ size: [640, 360], hasHiDpi: true });
    });

    test("is chosen by its socket, and lists the mode of an output that has no list", async () => {
        const controller = await openDisplayController(system.environment);
        const [screen] = await controller.getScreens().finally(controller.close);

        expect(screen.modes).toMatchObject([{ id: "2560x1440@60" }]);
    });

    describeServerFaults(system);
});
