import { describeBackendContract } from "./support/backendContract";
import { readKscreenLayout, readXrandrLayout, runTool, startKscreen } from "./support/displayServers";
import { createContractSubjectFactory, describeServerFaults, setUpSystem } from "./support/displaySuite";

const KDE = { startServer: startKscreen, readLayout: readKscreenLayout };

describeBackendContract("KDE", createContractSubjectFactory(KDE), { screenCount: 3 });

describe("KDE", () => {
    const system = setUpSystem(KDE);

    test("applies 59.94 Hz among modes that share one name, down to the X server", async () => {
        await system.switchMode(0, "1920x1080@59.94");

        expect((await readXrandrLayout(system.environment))[0]).toMatchObject({ width: 1920, refreshHz: 59.94 });
    });

    test("reports a screen that is turned off, and leaves it off", async () => {
        await system.waitForNotification(() => runTool(system.environment, "kscreen-doctor", "output.DUMMY2.disable"));
        await system.switchMode(0, "1280x720@60");

        expect(await system.readGeometries()).toEqual(["1280x720+0+0", "1920x1080+1280+0"]);
    });

    describeServerFaults(system);
});
