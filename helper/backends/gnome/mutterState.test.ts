import { createTargets, describeOutputs } from "../../../tests/support/displayFixtures";
import { createApplyArguments } from "./mutterConfiguration";
import { convertMutterOutputs } from "./mutterOutputs";
import { mutterStateSchema } from "./mutterState";

const SPEC = ["DP-1", "ACM", "Studio 27", "0x00000001"];
const CURRENT = { "is-current": true };
const PREFERRED = { "is-preferred": true };
const VARIABLE = { "refresh-rate-mode": "variable" };

const create4kMode = (properties, id = "4k") => [id, 3840, 2160, 60, 2, [1, 1.5, 2], properties];
const createHdMode = (properties, id = "hd") => [id, 1920, 1080, 60, 1, [1, 1.25, 2], properties];

function createState({
    modes = [create4kMode({ ...CURRENT, ...PREFERRED }), createHdMode({})],
    spec = SPEC,
    scale = 2,
    transform = 0,
    monitorProperties = {},
    properties = {},
    otherMonitors = [],
} = {}) {
    const monitors = [[spec, modes, monitorProperties], ...otherMonitors];
    return mutterStateSchema.parse([7, monitors, [[0, 0, scale, transform, true, [spec], {}]], properties]);
}

const describeScreen = (options) => describeOutputs(convertMutterOutputs(createState(options)))[0];
const listModeIds = (options) => describeScreen(options).modes.map(({ id }) => id);

function applyMode(options, systemId) {
    const state = createState(options);
    return createApplyArguments(state, createTargets(convertMutterOutputs(state), [systemId]));
}

describe("listing", () => {
    test("offers each mode at scale 1 and the native size at each scale", () => {
        expect(listModeIds()).toEqual(["3840x2160@60", "3840x2160@60_1.5x", "3840x2160@60_2x", "1920x1080@60"]);
    });

    test("offers the current pair of mode and scale", () => {
        const screen = describeScreen({ modes: [create4kMode(PREFERRED), createHdMode(CURRENT)], scale: 1.25 });

        expect(screen.modes.at(-1)).toMatchObject({ id: screen.currentModeId, width: 1536, isHiDpi: true });
    });

    test("recommends the preferred mode at its preferred scale", () => {
        expect(describeScreen().modes.filter(({ isRecommended }) => isRecommended)).toMatchObject([
            { id: "3840x2160@60_2x" },
        ]);
    });

    test("keeps the scale when all monitors must share it", () => {
        expect(listModeIds({ properties: { "global-scale-required": true } })).toEqual([
            "3840x2160@60_2x",
            "1920x1080@60_2x",
        ]);
    });

    test.each([
        [1, [1920, 1080]],
        [2, [3840, 2160]],
    ])("measures the screen in the units of layout mode %i", (layoutMode, expectedSize) => {
        expect(describeScreen({ properties: { "layout-mode": layoutMode } }).size).toEqual(expectedSize);
    });

    test("uses GNOME's display name when the product is only a code", () => {
        const options = { spec: ["DP-1", "ACM", "0x0a1c", "0"], monitorProperties: { "display-name": 'Acme 27"' } };

        expect(describeScreen(options).name).toBe('Acme 27"');
    });

    test("keeps to variable-rate modes while one is in use", () => {
        const modes = [
            create4kMode(PREFERRED),
            create4kMode({ ...CURRENT, ...VARIABLE }, "4k+vrr"),
            createHdMode({}),
            createHdMode(VARIABLE, "hd+vrr"),
        ];
        const [output] = convertMutterOutputs(createState({ modes }));

        expect(output.modes.map(({ systemId }) => systemId)).toEqual([
            "1 4k+vrr",
            "1.5 4k+vrr",
            "2 4k+vrr",
            "1 hd+vrr",
        ]);
    });
});

describe("applying", () => {
    test("uses the method that needs no confirmation, and keeps the transform and the primary flag", () => {
        expect(applyMode({ transform: 5 }, "1 hd")).toEqual([7, 1, [[0, 0, 1, 5, true, [["DP-1", "hd", {}]]]], {}]);
    });

    test("keeps HDR, the RGB range and underscanning", () => {
        const monitorProperties = { "color-mode": 1, "rgb-range": 3, "is-underscanning": true };
        const [, , [logicalMonitor]] = applyMode({ monitorProperties }, "1 hd");

        expect(logicalMonitor[5][0][2]).toMatchObject({
            "color-mode": { signature: "u", value: 1 },
            "rgb-range": { signature: "u", value: 3 },
            underscanning: { signature: "b", value: true },
        });
    });

    test("keeps the layout mode and the monitors for lease", () => {
        const headsetSpec = ["DP-2", "ACM", "Headset", "1"];
        const options = {
            properties: { "layout-mode": 2, "supports-changing-layout-mode": true },
            otherMonitors: [[headsetSpec, [createHdMode({})], { "is-for-lease": true }]],
        };

        expect(applyMode(options, "1 hd")[3]).toMatchObject({
            "layout-mode": { value: 2 },
            "monitors-for-lease": { value: [headsetSpec] },
        });
    });
});
