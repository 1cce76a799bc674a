/** The specification's acceptance checks, in its order and under its names. */
import { screen, within } from "@testing-library/react-native";

import { SHEET_DURATION_MS } from "@/constants/timing";
import {
    advanceTime,
    applyMode,
    createRecents,
    getButton,
    getComputerRow,
    getHeading,
    getListedModes,
    getListedSectionsAndModes,
    getModeRow,
    getRecentChips,
    getStyle,
    getWindowFrames,
    getWindowScales,
    hideMode,
    isSwitchOn,
    launchApp,
    openLabelEditor,
    openModeList,
    openPairingCode,
    openPreview,
    openSettings,
    perform,
    press,
    queryModeRow,
    saveLabel,
    submitCode,
    toggleSwitch,
} from "@/tests/support/rendered";

test("1. Fresh install", async () => {
    await launchApp({ isPaired: false });

    expect(getHeading("Computers")).toBeOnTheScreen();
    expect(screen.getByText("No computer paired")).toBeOnTheScreen();
    expect(getButton("Add computer")).toBeEnabled();
});

test("2. Pairing", async () => {
    const { helper } = await launchApp({ isPaired: false });

    await openPairingCode();
    await submitCode(helper.pairingCode);

    expect(getHeading("Studio desktop")).toBeOnTheScreen();
    expect(getButton("Wide monitor · 2560 × 1440 · 144 Hz · Main")).toBeOnTheScreen();
    await press("Back");
    expect(getComputerRow()).toHaveAccessibleName("Studio desktop, Online · 3 screens");
});

test("3. Wrong code limit", async () => {
    await launchApp({ isPaired: false });
    await openPairingCode();

    for (const code of ["111111", "222222", "333333", "444444", "555555"]) {
        expect(screen.getByLabelText("Pairing code")).toBeEnabled();
        await submitCode(code);
        expect(screen.getByText("Code did not match")).toBeOnTheScreen();
    }

    await advanceTime(59_900);
    expect(screen.getByLabelText("Pairing code")).toBeDisabled();
    expect(getButton("Pair")).toBeDisabled();
    await advanceTime(100);
    expect(screen.getByLabelText("Pairing code")).toBeEnabled();
    expect(getButton("Pair")).toBeEnabled();
});

test("4. Density grouping", async () => {
    await launchApp();

    await openModeList("Wide monitor");

    expect(getHeading("Standard")).toBeOnTheScreen();
    expect(screen.queryByText("High-density")).toBeNull();
});

test("5. TV modes", async () => {
    await launchApp();

    await openModeList("Living room TV");

    const progressiveLabel = "1920 × 1080 · 60 Hz · 1080p 60 Hz";
    const interlacedLabel = "1920 × 1080 · 50 Hz · interlaced · 1080i 50 Hz";
    const listedTexts = getListedSectionsAndModes();
    const tvSection = listedTexts.slice(listedTexts.indexOf("TV"));
    expect(tvSection).toEqual(expect.arrayContaining(["TV", progressiveLabel, interlacedLabel]));
    expect(within(getButton(interlacedLabel)).getByText("i")).toBeOnTheScreen();
    expect(within(getButton(progressiveLabel)).queryByText("i")).toBeNull();
});

test("6. Preview and apply", async () => {
    const { getCurrentModeIds } = await launchApp({ records: { recents: createRecents(["1600x900@60"]) } });
    await openModeList();

    await openPreview("1280 × 720");
    const baseFrames = getWindowFrames();
    await advanceTime(SHEET_DURATION_MS);
    expect(getWindowScales(baseFrames)).toEqual([1, 1, 1, 1, 1, 1]);
    await advanceTime(200);
    for (const scale of getWindowScales(baseFrames)) {
        expect(scale).toBeGreaterThan(1.2);
        expect(scale).toBeLessThan(1.8);
    }
    await advanceTime(200);
    expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);

    await press("Apply");
    expect(getCurrentModeIds()[0]).toBe("1280x720@60");
    expect(getListedModes().filter((text) => text.endsWith("Current"))).toEqual(["1280 × 720 · 60 Hz · Current"]);
    expect(getRecentChips()).toEqual(["1280 × 720", "1600 × 900"]);
});

test("7. Refused apply", async () => {
    const { helper } = await launchApp({ records: { recents: createRecents(["1600x900@60"]) } });
    helper.setRefusal("The monitor rejected this mode");
    await openModeList();

    await applyMode("1280 × 720");

    expect(screen.getByText("The monitor rejected this mode")).toBeOnTheScreen();
    await press("Close");
    expect(getModeRow("2560 × 1440 · 144 Hz")).toHaveAccessibleName(/Current$/);
    expect(getRecentChips()).toEqual(["1600 × 900"]);
});

test("8. Custom label", async () => {
    await launchApp();
    await openModeList();
    const modeText = "2560 × 1440 · 120 Hz";

    await saveLabel(modeText, "Presenting");
    expect(within(getModeRow(modeText)).getByText("Presenting")).toBeOnTheScreen();
    expect(within(getModeRow(modeText)).queryByText("Native")).toBeNull();

    await openLabelEditor(modeText);
    await press("Reset to default");
    expect(within(getModeRow(modeText)).getByText("Native")).toBeOnTheScreen();
    expect(screen.queryByText("Presenting")).toBeNull();
});

test("9. Hide and unhide", async () => {
    await launchApp({ records: { recents: createRecents(["1280x720@60", "1600x900@60"]) } });
    await openModeList();

    await hideMode("1280 × 720");
    expect(queryModeRow("1280 × 720")).toBeNull();
    expect(getRecentChips()).toEqual(["1600 × 900"]);

    await toggleSwitch("Show hidden");
    expect(getStyle(getModeRow("1280 × 720")).opacity).toBeLessThan(getStyle(getModeRow("1600 × 900")).opacity);

    await press("Unhide 1280 × 720 · 60 Hz");
    expect(getModeRow("1280 × 720")).toHaveStyle({ opacity: 1 });
    expect(getRecentChips()).toEqual(["1280 × 720", "1600 × 900"]);
});

test.each([
    ["a closed socket", (helper) => helper.stop()],
    ["a silent helper", (helper) => helper.setSilent(true)],
])("10. Offline, after %s", async (_cause, stopHelper) => {
    const { helper } = await launchApp();
    await openModeList();

    await perform(() => stopHelper(helper));
    await advanceTime(45_000);

    expect(screen.getByText("Offline – showing last known modes")).toBeOnTheScreen();
    await openPreview("1280 × 720");
    expect(getButton("Apply")).toBeDisabled();
    await press("Close");
    await press("Back");
    expect(screen.getByText("Offline – showing last known modes")).toBeOnTheScreen();
    await press("Back");
    expect(getComputerRow()).toHaveAccessibleName("Studio desktop, Offline · 3 screens");
});

test("11. Recent limit", async () => {
    await launchApp();
    await openSettings();
    await press("Shorten recent list");
    await press("Shorten recent list");
    expect(screen.getByText("3")).toBeOnTheScreen();
    await press("Back");
    await press(/^Wide monitor · /);

    for (const modeText of ["2048 × 1152", "1680 × 1050", "1600 × 900", "1280 × 720"]) await applyMode(modeText);

    expect(getRecentChips()).toEqual(["1280 × 720", "1600 × 900", "1680 × 1050"]);
});

test("12. Launch at login", async () => {
    const { helper } = await launchApp();
    await openSettings();

    for (const value of [true, false]) {
        await toggleSwitch("Start helper at login");

        expect(helper.receivedMessages.at(-1)).toEqual({ type: "setLaunchAtLogin", value });
        expect(isSwitchOn("Start helper at login")).toBe(value);
    }
});
