import { createRandrCrtc, createRandrState, MODE_1080P } from "../../../tests/support/randrFixtures";
import { convertRandrOutputs } from "./randrOutputs";

test.each([
    ["progressive", {}, 60],
    ["interlaced", { modeflags: 0x10 }, 120],
    ["double-scan", { modeflags: 0x20 }, 30],
    ["timing-less", { h_total: 0, v_total: 0 }, 0],
])("computes the rate of a %s mode", (_description, overrides, expectedHz) => {
    const [output] = convertRandrOutputs(createRandrState({ modes: [{ ...MODE_1080P, ...overrides }] }));

    expect(output.modes[0].refreshHz).toBe(expectedHz);
});

test("lists a current mode that the output no longer offers", () => {
    const state = createRandrState();
    state.outputs[0].modes = [2];

    expect(convertRandrOutputs(state)[0].modes.map(({ systemId }) => systemId)).toEqual(["2", "1"]);
});

test("applies the scale of a rotated CRTC along the desktop's axes", () => {
    const crtc = createRandrCrtc({ rotation: 2, scale: { width: 2, height: 1 } });
    const [output] = convertRandrOutputs(createRandrState({ crtcs: [crtc] }));

    expect(output.isRotated).toBe(true);
    expect(output.modes[0].layoutSize).toEqual({ width: 1920, height: 2160 });
});
