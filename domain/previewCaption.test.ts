import { createMode } from "@/dev/fakeDesk";

import { describeModeChange } from "./previewCaption";

const CURRENT_MODE = createMode(1920, 1080);

test.each([
    ["Current mode", CURRENT_MODE],
    ["Windows look 2× larger", createMode(960, 540)],
    ["More room: windows at 75%", createMode(2560, 1440)],
    ["Almost the same size", createMode(1924, 1080)],
    ["Same size, 60 → 144 Hz", createMode(1920, 1080, 144)],
    ["Same size, more height", createMode(1920, 1200)],
    ["Same size, sharper text", createMode(1920, 1080, 60, { isHiDpi: true })],
    ["Same size, interlaced", createMode(1920, 1080, 60, { interlaced: true })],
])("%s", (expectedCaption, targetMode) => {
    expect(describeModeChange(CURRENT_MODE, targetMode, false)).toBe(expectedCaption);
});

test("with automatic scaling the caption promises no factor", () => {
    expect(describeModeChange(CURRENT_MODE, createMode(960, 540), true)).toBe("Windows may look larger");
});
