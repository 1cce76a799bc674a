import { changeDevices } from "./changeDevices";

const createSettings = (width, x) => ({
    width,
    height: 1080,
    frequency: 60,
    interlaced: false,
    x,
    y: 0,
    orientation: 0,
});
const INITIAL_LAYOUT = { left: createSettings(2560, 0), right: createSettings(1920, 2560) };
const TARGET_LAYOUT = { left: createSettings(1280, 0), right: createSettings(1920, 1280) };

/** Holds the current and saved settings as Windows does, and moves `right` against `left` after each single change. */
function createWindows() {
    const windows = { current: { ...INITIAL_LAYOUT }, saved: { ...INITIAL_LAYOUT }, switchCount: 0 };
    const api = {
        readCurrentSettings: (deviceName) => windows.current[deviceName],
        readSavedSettings: (deviceName) => windows.saved[deviceName],
        testChange: () => 0,
        applyChange({ deviceName, settings }) {
            windows.switchCount++;
            windows.current[deviceName] = settings;
            windows.current.right = { ...windows.current.right, x: windows.current.left.width };
            return 0;
        },
        saveChange({ deviceName, settings }) {
            windows.saved[deviceName] = settings;
            return 0;
        },
        applySavedSettings() {
            windows.switchCount++;
            windows.current = { ...windows.saved };
            return 0;
        },
    };
    const changeLayout = (layout, persist) =>
        changeDevices(
            api,
            Object.entries(layout).map(([deviceName, settings]) => ({ deviceName, settings })),
            persist,
        );
    return { windows, api, changeLayout };
}

test("a persistent change switches all devices in one step and saves them", () => {
    const { windows, changeLayout } = createWindows();
    expect(changeLayout(TARGET_LAYOUT, true)).toBe(0);
    expect(windows).toEqual({ current: TARGET_LAYOUT, saved: TARGET_LAYOUT, switchCount: 1 });
});

test("a temporary change saves nothing and skips a device that is already in position", () => {
    const { windows, changeLayout } = createWindows();
    expect(changeLayout(TARGET_LAYOUT, false)).toBe(0);
    expect(windows).toEqual({ current: TARGET_LAYOUT, saved: INITIAL_LAYOUT, switchCount: 1 });
});

test("a temporary change corrects a device that Windows moved in a later step", () => {
    const { windows, api, changeLayout } = createWindows();
    api.applyChange = ({ deviceName, settings }) => {
        if (deviceName === "left") windows.current.right = { ...windows.current.right, y: 200 };
        windows.current[deviceName] = settings;
        return 0;
    };
    changeLayout({ right: TARGET_LAYOUT.right, left: TARGET_LAYOUT.left }, false);
    expect(windows.current).toEqual(TARGET_LAYOUT);
});

test("a persistent change to the current layout saves a temporary one", () => {
    const { windows, changeLayout } = createWindows();
    changeLayout(TARGET_LAYOUT, false);
    changeLayout(TARGET_LAYOUT, true);
    expect(windows.saved).toEqual(TARGET_LAYOUT);
});

test.each([true, false])("with persist %s, nothing changes when the last device fails its test", (persist) => {
    const { windows, api, changeLayout } = createWindows();
    api.testChange = ({ deviceName }) => (deviceName === "right" ? -2 : 0);
    expect(changeLayout(TARGET_LAYOUT, persist)).toBe(-2);
    expect(windows).toEqual({ current: INITIAL_LAYOUT, saved: INITIAL_LAYOUT, switchCount: 0 });
});

test("the saved layout is restored when the last device cannot be saved", () => {
    const { windows, api, changeLayout } = createWindows();
    const { saveChange } = api;
    api.saveChange = (change) => (change.deviceName === "right" ? -3 : saveChange(change));
    expect(changeLayout(TARGET_LAYOUT, true)).toBe(-3);
    expect(windows).toEqual({ current: INITIAL_LAYOUT, saved: INITIAL_LAYOUT, switchCount: 0 });
});

test("the saved layout is restored when the switch fails", () => {
    const { windows, api, changeLayout } = createWindows();
    api.applySavedSettings = () => -1;
    expect(changeLayout(TARGET_LAYOUT, true)).toBe(-1);
    expect(windows.saved).toEqual(INITIAL_LAYOUT);
});
