import type { RandrCrtc, RandrState } from "../../helper/backends/x11/randrState";

export const MODE_1080P = {
    id: 1,
    width: 1920,
    height: 1080,
    dot_clock: 148_500_000,
    h_total: 2200,
    v_total: 1125,
    modeflags: 0,
};
const MODE_720P = { id: 2, width: 1280, height: 720, dot_clock: 74_250_000, h_total: 1650, v_total: 750, modeflags: 0 };

export function createRandrCrtc(overrides: Partial<RandrCrtc> = {}): RandrCrtc {
    const scale = { width: 1, height: 1 };
    return { id: 10, x: 0, y: 0, width: 1920, height: 1080, mode: 1, rotation: 1, output: [20], scale, ...overrides };
}

/** Output 20 (DP-1) shows mode 1 on CRTC 10. It also offers mode 2, and can use CRTC 11. */
export function createRandrState(overrides: Partial<RandrState> = {}): RandrState {
    return {
        configTimestamp: 0,
        screenSize: { width: 1920, height: 1080 },
        primaryOutputId: 0,
        modes: [MODE_1080P, MODE_720P],
        outputs: [
            {
                id: 20,
                name: "DP-1",
                connection: 0,
                crtc: 10,
                crtcs: [10, 11],
                modes: [1, 2],
                preferredModes: 1,
                edid: undefined,
            },
        ],
        crtcs: [createRandrCrtc()],
        ...overrides,
    };
}
