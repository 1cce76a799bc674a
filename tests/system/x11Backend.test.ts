import { connectToRandr, openDisplaySocket } from "../../helper/backends/x11/randrConnection";
import { readRandrState } from "../../helper/backends/x11/randrState";
import { openDisplayController } from "../../helper/display/openDisplayController";
import { createEdid } from "../support/displayFixtures";
import { describeBackendContract } from "./support/backendContract";
import { readXrandrLayout, runXrandr, startXorg } from "./support/displayServers";
import { createContractSubjectFactory, describeServerFaults, setUpSystem } from "./support/displaySuite";

const X11 = { startServer: startXorg, readLayout: readXrandrLayout };
const INITIAL_GEOMETRIES = ["2560x1440+0+0", "1920x1080+2560+0", "1280x720+4480+0"];
const INTEGER_ATOM = 19;

describeBackendContract("X11", createContractSubjectFactory(X11), { screenCount: 3 });

describe("X11", () => {
    const system = setUpSystem(X11);
    const xrandr = (commandLine) => runXrandr(system.environment, commandLine);
    const getScreens = () => system.controller.getScreens();
    const listNames = async () => (await getScreens()).map(({ name }) => name);

    /** `xrandr` cannot create a property. */
    async function setOutputProperty(outputName, propertyName, bytes) {
        const socket = openDisplaySocket(system.environment.DISPLAY);
        const connection = await connectToRandr(system.environment.DISPLAY, socket, () => undefined);
        const { client, randr, request } = connection;
        const { id } = (await readRandrState(connection)).outputs.find(({ name }) => name === outputName);
        const atom = await request((callback) => client.InternAtom(false, propertyName, callback));
        randr.ChangeOutputProperty(id, atom, INTEGER_ATOM, 8, 0, bytes);
        await client.sync();
        socket.destroy();
    }

    async function unplugOutput(outputName) {
        await xrandr(`--output ${outputName} --off`);
        await xrandr(`--output ${outputName} --set non-desktop 1`);
    }

    test("applies 59.94 Hz among modes that share one name", async () => {
        await system.switchMode(0, "1920x1080@59.94");

        expect((await system.readSystemLayout())[0].refreshHz).toBe(59.94);
    });

    test("applies an interlaced mode at its field rate", async () => {
        await system.switchMode(1, "1920x1080i@50");

        expect(await xrandr("--current")).toMatch(/1920x1080i_50 +50\.00\*/);
    });

    test("grows the X screen for a larger mode and shrinks it for a smaller one", async () => {
        await system.switchMode(0, "3840x2160@60");
        expect(await xrandr("--current")).toContain("current 7040 x 2160");

        await system.switchMode(0, "1280x720@60");
        expect(await xrandr("--current")).toContain("current 4480 x 1080");
    });

    test("moves a screen that is below", async () => {
        await xrandr("--output DUMMY2 --pos 0x1440");
        await system.switchMode(0, "1920x1080@60");

        expect(await system.readGeometries()).toEqual(["1920x1080+0+0", "1920x1080+1920+0", "1280x720+0+1080"]);
    });

    test("keeps mirrored screens mirrored", async () => {
        await xrandr("--output DUMMY0 --mode 1920x1080_60 --output DUMMY1 --pos 0x0 --output DUMMY2 --pos 1920x0");
        await system.switchMode(0, "1280x720@60");

        expect(await system.readGeometries()).toEqual(["1280x720+0+0", "1280x720+0+0", "1280x720+1280+0"]);
    });

    test("leaves a screen off and unlisted", async () => {
        await xrandr("--output DUMMY2 --off");
        await system.switchMode(0, "1280x720@60");

        expect(await listNames()).toEqual(["DUMMY0", "DUMMY1"]);
        expect(await system.readGeometries()).toHaveLength(2);
    });

    test("leaves room for a CRTC that a disconnected output still holds", async () => {
        await xrandr("--output DUMMY2 --set non-desktop 1");
        await system.switchMode(0, "1280x720@60");

        expect(await listNames()).toEqual(["DUMMY0", "DUMMY1"]);
        expect(await xrandr("--current")).toContain("current 5760 x 1080");
    });

    test("refuses a mode that was deleted since the listing", async () => {
        const selection = await system.select(0, "3840x2160@60");
        await xrandr("--delmode DUMMY0 3840x2160_60");

        await expect(system.controller.apply([selection])).rejects.toThrow("Mode not available");
    });

    test.each([
        ["the server's largest screen", 32000, 1000, "too large for the graphics card"],
        ["the video memory", 16000, 9000, "The system refused the change"],
    ])("keeps the layout when the new one exceeds %s", async (_limit, width, height, expectedMessage) => {
        const timing = [width, height].flatMap((length) => [length, length + 8, length + 16, length + 24]);
        await xrandr(`--newmode huge 600 ${timing.join(" ")}`);
        await xrandr("--addmode DUMMY0 huge");
        const { id } = (await getScreens())[0].modes.find((mode) => mode.width === width);

        await expect(system.switchMode(0, id)).rejects.toThrow(expectedMessage);
        expect(await system.readGeometries()).toEqual(INITIAL_GEOMETRIES);
    });

    test("reverts a temporary change", async () => {
        const change = await system.controller.applyTemporarily([await system.select(0, "1280x720@60")]);
        await change.revert();

        expect(await system.readGeometries()).toEqual(INITIAL_GEOMETRIES);
    });

    test("reports a change made with xrandr", async () => {
        await system.waitForNotification(() => xrandr("--output DUMMY1 --mode 1920x1080_50"));

        expect((await getScreens())[1].currentModeId).toBe("1920x1080@50");
    });

    test("reports a screen that is plugged in", async () => {
        await system.waitForNotification(async () => {
            await xrandr("--addmode DUMMY3 1280x720_60");
            await xrandr("--output DUMMY3 --mode 1280x720_60 --pos 5760x0");
            await xrandr("--query");
        });

        expect(await listNames()).toEqual(["DUMMY0", "DUMMY1", "DUMMY2", "DUMMY3"]);
    });

    test("reports a screen that is unplugged, and refuses its modes", async () => {
        const selection = await system.select(2, "1920x1080@60");
        await system.waitForNotification(() => unplugOutput("DUMMY2"));

        await expect(system.controller.apply([selection])).rejects.toThrow("Screen not connected");
    });

    test("keeps a monitor's id when its EDID appears on another connector", async () => {
        const edid = createEdid({ name: "Studio 27", serial: 7 });
        await setOutputProperty("DUMMY2", "EDID", edid);
        const { id } = (await getScreens())[2];
        await unplugOutput("DUMMY2");
        await setOutputProperty("DUMMY1", "EDID", edid);

        expect((await getScreens())[1]).toMatchObject({ id, name: "Studio 27" });
    });

    test("tells twins apart without changing the first one's id", async () => {
        const edid = createEdid({ name: "Studio 27" });
        await setOutputProperty("DUMMY2", "EDID", edid);
        const { id } = (await getScreens())[2];
        await setOutputProperty("DUMMY1", "EDID", edid);

        expect((await getScreens()).slice(1)).toMatchObject([
            { id: `${id}-2`, name: "Studio 27 (2)" },
            { id, name: "Studio 27 (1)" },
        ]);
    });

    test("reads EDIDs from a restarted server, whose atoms differ", async () => {
        await system.server.restart();
        await setOutputProperty("DUMMY0", "takes the next atom", Buffer.of(1));
        await setOutputProperty("DUMMY0", "EDID", createEdid({ name: "Studio 27" }));

        expect((await listNames())[0]).toBe("Studio 27");
    });

    test("refuses XWayland", async () => {
        await setOutputProperty("DUMMY0", "RANDR Emulation", Buffer.of(1));

        await expect(openDisplayController(system.environment)).rejects.toThrow(
            "This Wayland desktop is not supported",
        );
    });

    test("is chosen although the session names a sway socket and a bus that are gone", async () => {
        const missingPath = `${system.environment.HOME}/missing`;
        const environment = {
            ...system.environment,
            SWAYSOCK: missingPath,
            DBUS_SESSION_BUS_ADDRESS: `unix:path=${missingPath}`,
        };
        const controller = await openDisplayController(environment);

        expect(await controller.getScreens().finally(controller.close)).toEqual(await getScreens());
    });

    describeServerFaults(system);
});

test("a session without a display system is refused in one line", async () => {
    await expect(openDisplayController({})).rejects.toThrow(/^No display system found\. .*$/);
});
