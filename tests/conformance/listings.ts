import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { type Screen, screenSchema } from "@rezmote/protocol";

import { convertMutterOutputs } from "../../helper/backends/gnome/mutterOutputs";
import { mutterStateSchema } from "../../helper/backends/gnome/mutterState";
import { convertKscreenOutput, parseKscreenListing } from "../../helper/backends/kde/kscreenOutputs";
import { toOutput } from "../../helper/backends/macos/toOutput";
import { convertSwayOutput, parseSwayOutputs } from "../../helper/backends/sway/swayOutputs";
import type { Output } from "../../helper/backends/types";
import { convertRandrOutputs } from "../../helper/backends/x11/randrOutputs";
import { parseEdid } from "../../helper/display/edid";
import { describeOutputs } from "../support/displayFixtures";
import { parseDisplayplacerText } from "./displayplacerText";
import { EXPECTED_EDIDS, EXPECTED_LISTINGS, type ScreenSummary } from "./expectedResults";
import { parseGvariantText } from "./gvariantText";
import { parseXrandrText } from "./xrandrText";

/** By the name of the subdirectory that holds such listings. */
const LISTING_READERS: Record<string, (text: string) => Output[]> = {
    xrandr: (text) => convertRandrOutputs(parseXrandrText(text)),
    gnome: (text) => convertMutterOutputs(mutterStateSchema.parse(parseGvariantText(text))),
    kscreen: (text) => parseKscreenListing(text).map((output) => convertKscreenOutput(output, undefined)),
    sway: (text) => parseSwayOutputs(JSON.parse(text)).map((output) => convertSwayOutput(output)),
    displayplacer: (text) => parseDisplayplacerText(text).map(({ display, name }) => toOutput(display, name)),
};

function listFiles(dataDirectory: string, subdirectory: string): string[] {
    const directory = path.join(dataDirectory, subdirectory);
    return existsSync(directory) ? readdirSync(directory).map((fileName) => `${subdirectory}/${fileName}`) : [];
}

function summarizeScreen({ name, isMain, origin, size, currentModeId, modes }: Screen): ScreenSummary {
    return {
        name,
        isMain,
        geometry: `${size.join("x")}+${origin.join("+")}`,
        currentModeId,
        modeCount: modes.length,
        hiDpiCount: modes.filter(({ isHiDpi }) => isHiDpi).length,
        tvCount: modes.filter(({ isTv }) => isTv).length,
        interlacedCount: modes.filter(({ interlaced }) => interlaced).length,
        nativeCount: modes.filter(({ isNative }) => isNative).length,
        recommendedIds: modes.filter(({ isRecommended }) => isRecommended).map(({ id }) => id),
        rates1080: modes
            .filter((mode) => mode.pixelWidth === 1920 && mode.pixelHeight === 1080 && !mode.interlaced)
            .map(({ refreshHz }) => refreshHz),
    };
}

function assertDistinct(values: string[]): void {
    assert.deepEqual(values, [...new Set(values)]);
}

/** Turns every output on, so that the modes of a monitor that is off are checked too. */
function describeAllOutputs(outputs: Output[]): Screen[] {
    return describeOutputs(
        outputs.map((output) => ({ ...output, currentModeId: output.currentModeId ?? output.modes[0]?.systemId })),
    );
}

function registerListingTests(fileName: string, readOutputs: () => Output[]): void {
    test("gives valid screens with distinct ids, names and modes", () => {
        const screens = describeAllOutputs(readOutputs());
        assert.ok(screens.length > 0, "no screen was found");
        assert.deepEqual(screenSchema.array().parse(screens), screens);
        assertDistinct(screens.map(({ id }) => id));
        assertDistinct(screens.map(({ name }) => name));
        for (const { modes } of screens) assertDistinct(modes.map(({ id }) => id));
    });

    test("marks each interlaced mode as TV, and no high-density one", () => {
        for (const mode of describeAllOutputs(readOutputs()).flatMap(({ modes }) => modes)) {
            if (mode.isHiDpi || mode.interlaced) assert.equal(mode.isTv, !mode.isHiDpi, mode.id);
        }
    });

    const expected = EXPECTED_LISTINGS[fileName];
    if (!expected) return;

    test("lists only the screens that are on", () => {
        assert.deepEqual(
            describeOutputs(readOutputs()).map(({ name }) => name),
            expected.on.map(({ name }) => name),
        );
    });

    test("has the expected names, counts, rates and flags", () => {
        const summaries = describeAllOutputs(readOutputs()).map(summarizeScreen);
        assert.deepEqual(summaries, [...expected.on, ...(expected.off ?? [])]);
    });
}

/** A file without expected results is still checked against the rules that hold for every listing. */
export function registerDisplayTests(dataDirectory: string): void {
    const readData = (fileName: string): Buffer => readFileSync(path.join(dataDirectory, fileName));

    for (const [subdirectory, readListing] of Object.entries(LISTING_READERS)) {
        for (const fileName of listFiles(dataDirectory, subdirectory)) {
            describe(fileName, () => registerListingTests(fileName, () => readListing(readData(fileName).toString())));
        }
    }

    for (const fileName of listFiles(dataDirectory, "edid")) {
        test(fileName, () => {
            const edid = parseEdid(readData(fileName));
            assert.ok(edid?.nativeSize, "no native size was found");
            const expected = EXPECTED_EDIDS[fileName];
            if (!expected) return;
            const { width, height } = edid.nativeSize;
            const preferredHz = Number(edid.preferredTiming?.refreshHz.toFixed(2));
            assert.deepEqual({ name: edid.name, nativeSize: `${width}x${height}`, preferredHz }, expected);
        });
    }
}
