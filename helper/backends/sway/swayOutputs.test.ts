import { createEdid, createTargets, describeOutputs } from "../../../tests/support/displayFixtures";
import { convertSwayOutput, createOutputCommands, parseSwayOutputs } from "./swayOutputs";

const MODE_60 = { width: 1920, height: 1080, refresh: 60000 };
const MODE_59 = { ...MODE_60, refresh: 59940 };
const OUTPUT = {
    name: "DP-1",
    make: "Acme",
    model: "Studio 27",
    serial: "Unknown",
    active: true,
    modes: [MODE_59, MODE_60, MODE_60],
    current_mode: MODE_60,
};

const parseOutput = (overrides) => parseSwayOutputs([{ ...OUTPUT, ...overrides }]);
const describeScreens = (overrides, edid) =>
    describeOutputs(parseOutput(overrides).map((output) => convertSwayOutput(output, edid)));

test.each([
    ["the model", {}, { name: "Studio 27", isMain: false }],
    ["the make when the model is only a code", { model: "0x40BA" }, { name: "Acme" }],
    ["the connector when the model is unknown", { model: "Unknown" }, { name: "DP-1" }],
    ["a flipped quarter turn", { transform: "flipped-270" }, { size: [1080, 1920] }],
    ["a fractional size, which sway truncates", { scale: 1.3 }, { size: [1476, 830] }],
    ["a custom mode", { current_mode: { ...MODE_60, refresh: 75000 } }, { currentModeId: "1920x1080@75" }],
])("reads %s", (_description, overrides, expectedScreen) => {
    expect(describeScreens(overrides)).toMatchObject([expectedScreen]);
});

test.each([{ active: false, scale: -1 }, { non_desktop: true }])("lists no screen for %j", (overrides) => {
    expect(describeScreens(overrides)).toEqual([]);
});

test("recommends the EDID's preferred timing", () => {
    expect(describeScreens({}, createEdid())[0].modes).toMatchObject([
        { refreshHz: 59.94, isRecommended: false },
        { refreshHz: 60, isRecommended: true },
    ]);
});

test.each([
    ["1920x1080@59.94Hz", 'output "DP-1" scale 1.5 position 0 0 mode 1920x1080@59.94Hz'],
    ["800x600@75Hz", 'output "DP-1" scale 1.5 position 0 0 mode --custom 800x600@75Hz'],
    ["1920x1080@60Hz", 'output "DP-1" scale 1.5 position 0 0'],
])("writes the command for %s", (systemId, expectedCommand) => {
    const outputs = parseOutput({ scale: 1.5 });
    const output = convertSwayOutput(outputs[0], undefined, { width: 800, height: 600, refresh: 75000 });

    expect(createOutputCommands(outputs, createTargets([output], [systemId]))).toEqual([expectedCommand]);
});
