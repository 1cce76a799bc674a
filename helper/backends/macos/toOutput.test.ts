import { IO_FLAGS, toOutput } from "./toOutput";

const SELECTABLE = IO_FLAGS.valid | IO_FLAGS.safe;

function createMode(overrides = {}) {
    const sizes = { width: 1440, height: 900, pixelWidth: 2880, pixelHeight: 1800 };
    return { id: "listed", ...sizes, refreshHz: 60, ioFlags: SELECTABLE, isUsableForDesktop: true, ...overrides };
}

function listModes(modes, displayOverrides = {}) {
    const display = { uuid: "A", rotationDegrees: 0, currentMode: createMode({ id: "current" }), modes };
    return toOutput({ ...display, ...displayOverrides }, undefined).modes;
}

test("a Retina mode has its size in points and in pixels", () => {
    expect(listModes([createMode()])[1]).toMatchObject({
        logicalSize: { width: 1440, height: 900 },
        pixelSize: { width: 2880, height: 1800 },
        selectedScale: 2,
    });
});

test.each([
    ["default", "isPreferred"],
    ["native", "isNative"],
    ["interlaced", "interlaced"],
    ["television", "isTelevision"],
])("the %s flag sets only %s", (flagName, expectedField) => {
    const [, mode] = listModes([createMode({ ioFlags: SELECTABLE | IO_FLAGS[flagName] })]);
    expect(Object.keys(mode).filter((field) => mode[field] === true)).toEqual([expectedField]);
});

test.each([
    ["invalid", { ioFlags: IO_FLAGS.safe }],
    ["unsafe", { ioFlags: IO_FLAGS.valid }],
    ["never to be shown", { ioFlags: SELECTABLE | IO_FLAGS.neverShow }],
    ["stretched", { ioFlags: SELECTABLE | IO_FLAGS.stretched }],
    ["unusable for the desktop", { isUsableForDesktop: false }],
])("a mode that is %s is omitted", (_, overrides) => {
    expect(listModes([createMode(overrides)]).map((mode) => mode.systemId)).toEqual(["current"]);
});

test("a television mode is listed without the safe flag", () => {
    expect(listModes([createMode({ ioFlags: IO_FLAGS.valid | IO_FLAGS.television })])).toHaveLength(2);
});

test("the current mode is listed once, even if it is flagged as one to hide", () => {
    const currentMode = createMode({ ioFlags: IO_FLAGS.neverShow });
    expect(listModes([currentMode], { currentMode }).map((mode) => mode.systemId)).toEqual(["listed"]);
});

test.each([
    [90, 900],
    [180, 1440],
    [270, 900],
])("at %i degrees, a mode of 1440 × 900 points has the unrotated width %i", (rotationDegrees, expectedWidth) => {
    expect(listModes([], { rotationDegrees })[0].logicalSize.width).toBe(expectedWidth);
});
