import fc from "fast-check";

import { ProtocolError } from "./parsing";
import { parseAppMessage, parseHelperMessage } from "./signedMessages";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const SELECTION = { screenId: "s1", modeId: "m3" };
const MODE = { id: "m7", width: 2560, height: 1440, refreshHz: 60, interlaced: false, isHiDpi: false, isNative: true };
const SCREEN = { id: "s1", name: "Wide monitor", isMain: true, origin: [0, 0], currentModeId: "m7", modes: [MODE] };
const MALFORMED = expect.objectContaining({ closeCode: 4400 });

const ids = fc.string({ minLength: 1, unit: "grapheme" });
const createMessages = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const selectionFields = { screenId: ids, modeId: ids };
const appMessages = fc.oneof(
    ...["getScreens", "heartbeat", "unpair"].map((type) => createMessages(type)),
    createMessages("apply", { requestId: ids, ...selectionFields }),
    createMessages("applyModes", {
        requestId: ids,
        selections: fc.array(fc.record(selectionFields), { minLength: 1 }),
    }),
    createMessages("startTrial", { requestId: ids, ...selectionFields, timeoutMs: fc.integer({ min: 1e3, max: 6e4 }) }),
    createMessages("endTrial", { requestId: ids, commit: fc.boolean() }),
    createMessages("setLaunchAtLogin", { value: fc.boolean() }),
);

test("every valid app message parses to itself, without its unknown fields", () => {
    fc.assert(
        fc.property(appMessages, fc.jsonValue(), (message, futureField) => {
            expect(parseAppMessage({ ...message, futureField })).toEqual(message);
        }),
        PROPERTY_OPTIONS,
    );
});

test("an app message with any field set to null is malformed", () => {
    fc.assert(
        fc.property(appMessages, fc.nat(), (message, position) => {
            const keys = Object.keys(message);
            expect(() => parseAppMessage({ ...message, [keys[position % keys.length]]: null })).toThrow(MALFORMED);
        }),
        PROPERTY_OPTIONS,
    );
});

test("arbitrary JSON in a screens message parses or throws a ProtocolError", () => {
    const replaceField = (base) =>
        fc
            .tuple(fc.constantFrom(...Object.keys(base)), fc.jsonValue())
            .map(([key, value]) => ({ ...base, [key]: value }));
    const screens = fc.oneof(
        fc.jsonValue(),
        replaceField(SCREEN),
        replaceField(MODE).map((mode) => ({ ...SCREEN, modes: [mode] })),
    );
    fc.assert(
        fc.property(screens, (screen) => {
            try {
                return parseHelperMessage({ type: "screens", screens: [screen] }).type === "screens";
            } catch (error) {
                return error instanceof ProtocolError;
            }
        }),
        PROPERTY_OPTIONS,
    );
});

test("a screen in the minimal form gets the documented defaults", () => {
    const modeDefaults = { pixelWidth: 2560, pixelHeight: 1440, isTv: false, tvStandard: null, isRecommended: false };
    const screenDefaults = { size: [2560, 1440], hasHiDpi: false, hasAutomaticScaling: false };

    expect(parseHelperMessage({ type: "screens", screens: [SCREEN] })).toEqual({
        type: "screens",
        screens: [{ ...SCREEN, ...screenDefaults, modes: [{ ...MODE, ...modeDefaults }] }],
    });
});

test("a screen whose current mode is not listed is malformed", () => {
    const screens = [{ ...SCREEN, currentModeId: "m8" }];

    expect(() => parseHelperMessage({ type: "screens", screens })).toThrow(MALFORMED);
});

test.each([
    ["a trial under 1 s", { type: "startTrial", requestId: "r1", ...SELECTION, timeoutMs: 999 }],
    ["a trial over 60 s", { type: "startTrial", requestId: "r1", ...SELECTION, timeoutMs: 60_001 }],
    ["no selections", { type: "applyModes", requestId: "r1", selections: [] }],
    ["17 selections", { type: "applyModes", requestId: "r1", selections: Array(17).fill(SELECTION) }],
    ["no type", {}],
])("a message with %s is malformed", (_description, message) => {
    expect(() => parseAppMessage(message)).toThrow(MALFORMED);
});

test.each(["rotateScreen", "constructor", "screens"])("type %s is unknown to the helper", (type) => {
    expect(parseAppMessage({ type, requestId: "r1" })).toEqual({ type: "unknown", requestId: "r1" });
});
