import { randomUUID } from "node:crypto";

import { describeBackendContract } from "./support/backendContract";
import { readXrandrLayout } from "./support/displayServers";
import { startWindowsHelper } from "./support/windows/windowsHelper";
import { startWine } from "./support/windows/wine";

const CURRENT_VERSION_KEY = String.raw`HKCU\Software\Microsoft\Windows\CurrentVersion`;
const RUN_KEY = String.raw`${CURRENT_VERSION_KEY}\Run`;
const STARTUP_APPROVED_KEY = String.raw`${CURRENT_VERSION_KEY}\Explorer\StartupApproved\Run`;
const VALUE_NAME = "Rezmote helper";
const SMALL_MODE_ID = "1280x720@60";

jest.setTimeout(240_000);

let wine;
let helper;

const readLayout = () => readXrandrLayout(wine.environment);
const writeBinaryValue = (key, name, hex) =>
    wine.runProgram("reg", "add", key, "/v", name, "/t", "REG_BINARY", "/d", hex, "/f");

// A new Wine prefix takes tens of seconds, so all tests share one.
beforeAll(async () => {
    wine = await startWine();
    helper = await startWindowsHelper(wine);
});

// Prevents the helper from closing the connection as silent during a slow run.
beforeEach(() => helper.client.sendHeartbeat());

afterAll(() => wine?.stop());

describeBackendContract(
    "Windows",
    async () => ({ controller: helper, readSystemLayout: readLayout, stop: async () => {} }),
    { screenCount: 3 },
);

describe("switching the main screen", () => {
    let mainScreen;
    let initialLayout;

    async function startTrial() {
        const requestId = randomUUID();
        const request = {
            type: "startTrial",
            requestId,
            screenId: mainScreen.id,
            modeId: SMALL_MODE_ID,
            timeoutMs: 60_000,
        };
        expect(await helper.client.request(request, "applyResult")).toMatchObject({ ok: true });
        return (commit) => helper.client.request({ type: "endTrial", requestId, commit }, "trialResult");
    }

    beforeAll(async () => {
        mainScreen = (await helper.getScreens()).find(({ isMain }) => isMain);
        initialLayout = await readLayout();
    });

    afterEach(() => helper.apply([{ screenId: mainScreen.id, modeId: mainScreen.currentModeId }]));

    test("an applied mode is saved", async () => {
        await helper.apply([{ screenId: mainScreen.id, modeId: SMALL_MODE_ID }]);

        expect(await helper.readSavedWidth()).toBe(1280);
    });

    test("a trial moves the neighbours, and reverting restores the layout", async () => {
        const endTrial = await startTrial();
        const trialLayout = await readLayout();
        await endTrial(false);

        expect(trialLayout).toMatchObject([{ x: 0, width: 1280 }, { x: 1280 }, { x: 3200 }]);
        expect(await readLayout()).toEqual(initialLayout);
    });

    test("a trial is saved only when it is kept", async () => {
        const endTrial = await startTrial();
        const savedWidthDuringTrial = await helper.readSavedWidth();
        await endTrial(true);

        expect(savedWidthDuringTrial).toBe(2560);
        expect(await helper.readSavedWidth()).toBe(1280);
    });

    test("the command line applies a mode", async () => {
        await helper.runCommand("apply", "main", "1280x720");

        expect((await readLayout())[0]).toMatchObject({ width: 1280, height: 720 });
    });
});

test("the command line reaches the running helper through its named pipe", async () => {
    expect(await helper.runCommand("pair")).toMatch(/Pairing code: \d{3} \d{3}/);
});

test("the EDID in the registry gives a screen its native size", async () => {
    const monitorKey = String.raw`HKLM\SYSTEM\CurrentControlSet\Enum\DISPLAY\Default_Monitor\0000&0000\Device Parameters`;
    const edid = Buffer.alloc(128);
    edid.write("00ffffffffffff00", 0, "hex");
    // A detailed timing of 1920x1080.
    edid.write("023a801871382d40", 54, "hex");

    await writeBinaryValue(monitorKey, "EDID", edid.toString("hex"));

    const [screen] = await helper.getScreens();
    expect(screen.modes.find(({ isNative }) => isNative)).toMatchObject({ width: 1920, height: 1080 });
});

describe("launch at login", () => {
    const setLaunchAtLogin = (value) =>
        helper.client.request({ type: "setLaunchAtLogin", value }, "launchAtLoginState");
    const readLaunchAtLogin = () => helper.client.request({ type: "getScreens" }, "launchAtLoginState");
    const queryRunValue = () => wine.runProgram("reg", "query", RUN_KEY, "/v", VALUE_NAME);
    const disableInTaskManager = () => writeBinaryValue(STARTUP_APPROVED_KEY, VALUE_NAME, "03".padEnd(24, "0"));

    beforeEach(async () => {
        expect(await setLaunchAtLogin(true)).toEqual({ type: "launchAtLoginState", value: true });
    });

    test("turning it on writes a string to the Run key", async () => {
        expect(await queryRunValue()).toMatch(/REG_SZ\s+".+\\node\.exe" ".+\\launch\.cjs"/);
    });

    test("turning it off deletes the value", async () => {
        expect(await setLaunchAtLogin(false)).toEqual({ type: "launchAtLoginState", value: false });
        await expect(queryRunValue()).rejects.toThrow("exited with code 1");
    });

    test("it is off after Task Manager disables it", async () => {
        await disableInTaskManager();

        expect(await readLaunchAtLogin()).toMatchObject({ value: false });
    });

    test("turning it on overrides Task Manager", async () => {
        await disableInTaskManager();

        expect(await setLaunchAtLogin(true)).toMatchObject({ value: true });
    });

    test("the next login starts the helper with its pairings", async () => {
        await wine.endSession();
        await helper.client.closed;

        // wineboot runs the commands of the Run key.
        await wine.runProgram("wineboot");

        await helper.reconnect();
        expect(await helper.getScreens()).toHaveLength(3);
    });
});
