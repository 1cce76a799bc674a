import { screen } from "@testing-library/react-native";

import { HEARTBEAT_INTERVAL_MS, SHEET_DURATION_MS } from "@/constants/timing";
import { createLargeScreens } from "@/dev/fakeDesk";
import {
    advanceTime,
    finishMorph,
    getHeading,
    getListedModes,
    getWindowFrames,
    getWindowScales,
    launchApp,
    launchOnPreview,
    openModeList,
    press,
    scrollTo,
} from "@/tests/support/rendered";

describe("Rendering", () => {
    test("the morph renders nothing", async () => {
        const { onRender } = await launchOnPreview();
        const baseFrames = getWindowFrames();
        await advanceTime(SHEET_DURATION_MS);
        onRender.mockClear();

        await finishMorph();

        expect(getWindowScales(baseFrames)).toEqual([2, 2, 2, 2, 2, 2]);
        expect(onRender).not.toHaveBeenCalled();
    });

    test("a heartbeat renders nothing", async () => {
        const { onRender, getSentMessages } = await launchApp();
        await openModeList();
        await advanceTime(1000);
        onRender.mockClear();

        await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

        expect(getSentMessages("heartbeat")).toHaveLength(2);
        expect(onRender).not.toHaveBeenCalled();
    });

    test("the Mode list mounts only the visible rows of 2,000 modes", async () => {
        await launchApp({ screens: createLargeScreens(2000, 1) });
        await openModeList("Monitor 1");
        const firstTexts = getListedModes();

        await scrollTo(getHeading("Standard"), 60_000);

        const laterTexts = getListedModes();
        for (const texts of [firstTexts, laterTexts]) {
            expect(texts.length).toBeGreaterThan(20);
            expect(texts.length).toBeLessThan(40);
        }
        expect(laterTexts.filter((text) => firstTexts.includes(text))).toEqual([]);
    });

    test("the Quick menu mounts only the visible rows of 2,000 modes", async () => {
        await launchApp({ screens: createLargeScreens(2000, 1) });
        await press("Quick menu");

        await press(/^All 2000 modes/, "menuitem");

        expect(screen.getAllByRole("menuitem").length).toBeLessThan(80);
    });
});
