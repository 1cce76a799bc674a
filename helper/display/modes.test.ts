import fc from "fast-check";

import { createMode, createOutput } from "../../tests/support/displayFixtures";
import { describeModes } from "./modes";

const HALF_SIZE = { logicalSize: { width: 960, height: 540 }, selectedScale: 2 };

function listModes(modes, overrides = {}, edidSize = undefined) {
    return [...describeModes(createOutput("DP-1", modes, overrides), edidSize).values()].map(({ mode }) => mode);
}

const listIds = (modes) => modes.map(({ id }) => id);
const listIdsWith = (flag, modes) => listIds(modes.filter((mode) => mode[flag]));

describe("ids", () => {
    test("keep close rates and scan types distinct", () => {
        const descriptions = ["@60", "@59.94", "@24", "@23.976", "i@60"].map((suffix) => `1920x1080${suffix}`);

        expect(listIds(listModes(descriptions))).toEqual(descriptions);
    });

    test("include a scale that the mode selects", () => {
        const modes = listModes(["1920x1080@60", createMode("1920x1080@60", { systemId: "2", ...HALF_SIZE })]);

        expect(listIds(modes)).toEqual(["1920x1080@60", "1920x1080@60_2x"]);
    });

    test("ignore the noise of a single-precision rate", () => {
        expect(listModes([createMode("1920x1080@0", { refreshHz: Math.fround(59.94) })])).toMatchObject([
            { id: "1920x1080@59.94", refreshHz: 59.94 },
        ]);
    });

    test("are distinct, and independent of the system's numbering, order and rotation", () => {
        const descriptionArbitrary = fc
            .tuple(fc.constantFrom("1920x1080", "1920x1080i", "800x600"), fc.constantFrom(0, 23.976, 24, 59.94, 60))
            .map((parts) => parts.join("@"));
        const numberModes = (descriptions) =>
            descriptions.map((text, index) => createMode(text, { systemId: `${index}` }));
        fc.assert(
            fc.property(fc.array(descriptionArbitrary, { minLength: 1 }), fc.boolean(), (descriptions, isRotated) => {
                const modes = listModes(numberModes(descriptions.toReversed()), { isRotated });
                expect(listIds(modes).sort()).toEqual([...new Set(descriptions)].sort());
            }),
            { seed: 47630 },
        );
    });
});

describe("identical rows", () => {
    const rows = [
        createMode("1920x1080@60", { systemId: "first" }),
        createMode("1920x1080@60", { systemId: "preferred", isPreferred: true }),
        createMode("1920x1080@60", { systemId: "last" }),
    ];

    test.each([
        ["last", "last"],
        [null, "preferred"],
    ])("with the current mode %s become one mode that selects the row %s", (currentModeId, expectedSystemId) => {
        const entries = describeModes(createOutput("DP-1", rows, { currentModeId }), undefined);

        expect([...entries.values()]).toMatchObject([
            { mode: { isRecommended: true }, systemMode: { systemId: expectedSystemId } },
        ]);
    });
});

test("reports the sizes of a rotated screen as the user sees them", () => {
    expect(listModes([createMode("1920x1080@60", HALF_SIZE)], { isRotated: true })).toMatchObject([
        { width: 540, height: 960, pixelWidth: 1080, pixelHeight: 1920, isHiDpi: true },
    ]);
});

describe("isNative", () => {
    const preferredMode = createMode("1920x1080@60", { isPreferred: true });

    test("marks every rate of the largest preferred size", () => {
        const modes = listModes([createMode("1280x720@60", { isPreferred: true }), preferredMode, "1920x1080@50"]);

        expect(listIdsWith("isNative", modes)).toEqual(["1920x1080@60", "1920x1080@50"]);
    });

    test("follows the EDID rather than the preferred mode", () => {
        const modes = listModes([preferredMode, "5120x1440@60"], {}, { width: 5120, height: 1440 });

        expect(listIdsWith("isNative", modes)).toEqual(["5120x1440@60"]);
    });

    test("follows the system's own flag rather than the preferred mode", () => {
        const modes = listModes([preferredMode, createMode("2560x1600@60", { isNative: true })]);

        expect(listIdsWith("isNative", modes)).toEqual(["2560x1600@60"]);
    });

    test("marks nothing when nothing tells the panel's size", () => {
        expect(listIdsWith("isNative", listModes(["1920x1080@60"]))).toEqual([]);
    });
});

describe("isTv", () => {
    test.each([
        ["no mode of a plain monitor", ["1920x1080@60", "1920x1080@50", "1280x720@60"], []],
        ["an interlaced mode of any size", ["1024x768i@87", "1920x1080@60"], ["1024x768i@87"]],
        ["a mode that the system flags", [createMode("1360x768@60", { isTelevision: true })], ["1360x768@60"]],
        [
            "television formats beside an interlaced one",
            ["1920x1080i@50", "1920x1080@59.94", "720x576@50", "1920x1080@144", "1600x900@60", "640x480@60"],
            ["1920x1080i@50", "1920x1080@59.94", "720x576@50"],
        ],
        [
            "television formats beside a 24 Hz one",
            ["3840x2160@23.98", "1280x720@60"],
            ["3840x2160@23.98", "1280x720@60"],
        ],
        ["nothing for 24 Hz at a computer size", ["2560x1440@24", "1920x1080@60"], []],
        [
            "not the recommended progressive mode",
            [createMode("3840x2160@60", { isPreferred: true }), "3840x2160@24"],
            ["3840x2160@24"],
        ],
        ["no high-density mode", [createMode("1920x1080i@50", { isTelevision: true, ...HALF_SIZE })], []],
    ])("marks %s", (_description, modes, expectedIds) => {
        expect(listIdsWith("isTv", listModes(modes))).toEqual(expectedIds);
    });

    test("comes with the standard's name, also on a rotated screen", () => {
        const modes = listModes(["720x576i@50", "1920x1080@50", "1024x768@60"], { isRotated: true });

        expect(modes.map(({ tvStandard }) => tvStandard)).toEqual(["576i", "1080p", null]);
    });
});
