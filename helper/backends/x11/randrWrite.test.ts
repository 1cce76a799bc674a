import { createTargets } from "../../../tests/support/displayFixtures";
import { createRandrCrtc, createRandrState } from "../../../tests/support/randrFixtures";
import { convertRandrOutputs } from "./randrOutputs";
import { planRandrChange } from "./randrWrite";

const planModes = (state, modeIds, lastRotations = new Map()) =>
    planRandrChange(state, createTargets(convertRandrOutputs(state), modeIds), lastRotations);

function createClonedState() {
    const state = createRandrState({ crtcs: [createRandrCrtc({ output: [20, 21] })] });
    state.outputs.push({ ...state.outputs[0], id: 21, name: "VGA-1" });
    return state;
}

test("leaves an unchanged CRTC alone", () => {
    expect(planModes(createRandrState(), ["1"]).changedCrtcs).toEqual([]);
});

test("keeps the rotation and reflection", () => {
    const state = createRandrState({ crtcs: [createRandrCrtc({ rotation: 0x18 })] });

    expect(planModes(state, ["2"])).toMatchObject({
        changedCrtcs: [{ mode: 2, rotation: 0x18 }],
        screenSize: { width: 720, height: 1280 },
    });
});

test("turns an output on again with a free CRTC and its last rotation", () => {
    const state = createRandrState();
    state.outputs[0].crtc = 0;

    expect(planModes(state, ["1"], new Map([["DP-1", 2]])).changedCrtcs).toMatchObject([
        { id: 11, rotation: 2, output: [20] },
    ]);
});

test("keeps outputs that share a CRTC on it", () => {
    expect(planModes(createClonedState(), ["2", "2"]).changedCrtcs).toMatchObject([{ mode: 2, output: [20, 21] }]);
});

test("refuses two modes for outputs that share a CRTC", () => {
    expect(() => planModes(createClonedState(), ["1", "2"])).toThrow("share one signal");
});
