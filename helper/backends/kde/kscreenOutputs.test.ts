import { createTargets, describeOutputs } from "../../../tests/support/displayFixtures";
import { convertKscreenOutput, createDoctorArguments, parseKscreenListing } from "./kscreenOutputs";

const OUTPUT = {
    id: 4,
    name: "DP-1.2",
    currentModeId: "1",
    modes: [
        { id: "1", name: "2560x1440@60", refreshRate: 59.95, size: { width: 2560, height: 1440 } },
        { id: "2", name: "1920x1080@50", refreshRate: 50, size: { width: 1920, height: 1080 } },
    ],
};

const parseOutput = (overrides) => parseKscreenListing(JSON.stringify({ outputs: [{ ...OUTPUT, ...overrides }] }));
const convertOutputs = (outputs) => outputs.map((output) => convertKscreenOutput(output, undefined));
const describeScreens = (overrides) => describeOutputs(convertOutputs(parseOutput(overrides)));

test.each([
    ["primary, before Plasma 5.27", { primary: true }, { isMain: true }],
    ["priority 1", { priority: 1 }, { isMain: true }],
    ["priority 2", { priority: 2 }, { isMain: false }],
    ["the panel type", { type: 7 }, { name: "Built-in display" }],
    ["a flipped quarter turn", { rotation: 32 }, { size: [1440, 2560] }],
    ["a fractional size, which KScreen rounds up", { scale: 1.75 }, { size: [1463, 823] }],
    ["a scale that passed through a float", { scale: Math.fround(1.6) - 1e-7 }, { size: [1600, 900] }],
])("reads %s", (_description, overrides, expectedScreen) => {
    expect(describeScreens(overrides)).toMatchObject([expectedScreen]);
});

test.each([{ connected: false }, { enabled: false }, { replicationSource: 1 }, { currentModeId: "" }])(
    "lists no screen for %j",
    (overrides) => {
        expect(describeScreens(overrides)).toEqual([]);
    },
);

test("orders identical rows by their numeric id", () => {
    const modes = ["10", "9"].map((id) => ({ ...OUTPUT.modes[1], id }));
    const [output] = convertOutputs(parseOutput({ modes }));

    expect(output.modes.map(({ systemId }) => systemId)).toEqual(["9", "10"]);
});

test("reports every mode at the output's scale, under an id without it", () => {
    expect(describeScreens({ scale: 2 })[0].modes).toMatchObject([
        { id: "2560x1440@59.95", width: 1280, isHiDpi: true },
        { id: "1920x1080@50", width: 960, isHiDpi: true },
    ]);
});

test.each([
    [true, ["output.4.mode.2", "output.4.position.-10,20"]],
    [false, ["output.4.enable", "output.4.mode.2", "output.4.position.-10,20"]],
])("applies by id to an output with enabled=%s", (enabled, expectedArguments) => {
    const outputs = parseOutput({ enabled });
    const targets = createTargets(convertOutputs(outputs), ["2"], [[-10, 20]]);

    expect(createDoctorArguments(outputs, targets)).toEqual(expectedArguments);
});
