import { createDeskScreens, createMode, createScreen } from "@/dev/fakeDesk";
import { createSampleProps, createScreenGridProps } from "@/dev/quickPanel/sampleProps";
import { getChildren } from "@/dev/quickPanel/widgetNode";
import { loadWidget } from "@/dev/quickPanel/widgetRuntime";
import { WIDGET_SIZES } from "@/dev/quickPanel/widgetSizes";
import { buildQuickPanelProps } from "@/domain/quickPanel";

import { getPanelUrl, listLinks, listNodes, listRectangles, listTexts } from "./widgetTree";

const SCREENS_URL = "rezmote://screens/c1";
const PREVIEW_URL = "rezmote://preview/c1";

/** 4000 × 1000 in total: a small screen at the bottom left of the main one, and another at its top right. */
const flankedScreens = [
    createScreen({ id: "s1", isMain: true, modes: [createMode(2000, 1000)] }),
    createScreen({ id: "s2", origin: [-1000, 500], modes: [createMode(1000, 500)] }),
    createScreen({ id: "s3", origin: [2000, 0], modes: [createMode(1000, 500)] }),
];

const renderers = {};

beforeAll(async () => {
    renderers.ios = await loadWidget("ios");
    renderers.android = await loadWidget("android");
});

const isModeLink = ([, url]) => url.startsWith(PREVIEW_URL);
const listLinkedScreenIds = (root) => [
    ...new Set(
        listLinks(root)
            .filter(isModeLink)
            .map(([, url]) => url.split("/")[4]),
    ),
];

describe.each([
    { platform: "ios", large: { widgetFamily: "systemLarge" }, medium: { widgetFamily: "systemMedium" } },
    {
        platform: "android",
        large: { widgetSize: { width: 348, height: 338 } },
        medium: { widgetSize: { width: 348, height: 158 } },
    },
])("$platform layout", ({ platform, large, medium }) => {
    const renderWidget = (props, environment = large) => renderers[platform](props, environment);

    test("shows the computer, the time stamp and the screens' names", () => {
        const expectedTexts = ["Studio desktop", "updated 14:05", "Wide monitor", "Built-in display", "Living room TV"];
        expect(listTexts(renderWidget(createSampleProps()))).toEqual(expect.arrayContaining(expectedTexts));
    });

    test("links each current and recent mode to its preview", () => {
        expect(listLinks(renderWidget(createSampleProps()))).toEqual([
            ["2560 × 1440", `${PREVIEW_URL}/s1/2560x1440%40144`],
            ["2560 × 1440", `${PREVIEW_URL}/s1/2560x1440%40144`],
            ["Presenting", `${PREVIEW_URL}/s1/1920x1080%4060`],
            ["1280 × 720", `${PREVIEW_URL}/s1/1280x720%4060`],
            ["1512 × 982", `${PREVIEW_URL}/s2/1512x982%40120x2`],
            ["1512 × 982", `${PREVIEW_URL}/s2/1512x982%40120x2`],
            ["1800 × 1169", `${PREVIEW_URL}/s2/1800x1169%40120x2`],
            ["1080p 50 Hz", `${PREVIEW_URL}/s3/1920x1080%4050`],
            ["1080p 50 Hz", `${PREVIEW_URL}/s3/1920x1080%4050`],
            ["Films", `${PREVIEW_URL}/s3/1920x1080%4024`],
            ["1080i 50 Hz", `${PREVIEW_URL}/s3/1920x1080i%4050`],
        ]);
    });

    test("opens the computer's screens from anywhere else", () => {
        expect(getPanelUrl(renderWidget(createSampleProps()))).toBe(SCREENS_URL);
    });

    test("positions the rectangles as the screens are arranged", () => {
        // The diagram is 252 × 63 on iOS and 312 × 78 on Android, and each rectangle is inset by 1.
        const expectedRectangles = {
            ios: [
                { text: "1", x: 64, y: 1, width: 124, height: 61 },
                { text: "2", x: 1, y: 32.5, width: 61, height: 29.5 },
                { text: "3", x: 190, y: 1, width: 61, height: 29.5 },
            ],
            android: [
                { text: "1", x: 79, y: 1, width: 154, height: 76 },
                { text: "2", x: 1, y: 40, width: 76, height: 37 },
                { text: "3", x: 235, y: 1, width: 76, height: 37 },
            ],
        };
        const root = renderWidget(createSampleProps({ screens: flankedScreens }));
        expect(listRectangles(root)).toMatchObject(expectedRectangles[platform]);
    });

    test("marks only the main screen", () => {
        const rectangles = listRectangles(renderWidget(createSampleProps()));
        expect(rectangles.filter(({ isMarked }) => isMarked).map(({ text }) => text)).toEqual(["1"]);
    });

    test("the medium size lists two screens and links to the third", () => {
        const root = renderWidget(createSampleProps(), medium);
        expect(listLinkedScreenIds(root)).toEqual(["s1", "s2"]);
        expect(listLinks(root)).toContainEqual(["+1 more", SCREENS_URL]);
    });

    test("the large size lists three of six screens and links to the rest", () => {
        const root = renderWidget(createScreenGridProps(6, 3));
        expect(listLinkedScreenIds(root)).toHaveLength(3);
        expect(listLinks(root)).toContainEqual(["+3 more", SCREENS_URL]);
    });

    describe.each(WIDGET_SIZES[platform])("at $width × $height", ({ environment }) => {
        test("draws all of 16 screens in the diagram", () => {
            expect(listRectangles(renderWidget(createScreenGridProps(16, 4), environment))).toHaveLength(16);
        });

        test("has only mode links with one screen", () => {
            const root = renderWidget(createSampleProps({ screens: createDeskScreens().slice(0, 1) }), environment);
            expect(listLinks(root).map(isModeLink)).toEqual([true, true, true, true]);
        });

        test("links to the screens when there are no recents", () => {
            const root = renderWidget(createSampleProps({ recents: {} }), environment);
            expect(listLinks(root)).toContainEqual(["No recent modes · Choose one", SCREENS_URL]);
        });

        test("opens the app when no computer is paired", () => {
            const root = renderWidget(buildQuickPanelProps(null), environment);
            expect(listTexts(root)).toContain("No computer paired");
            expect(getPanelUrl(root)).toBe("rezmote://");
        });
    });
});

describe.each([
    ["no size", {}],
    ["a fractional size", { widgetSize: { width: 333.7, height: 301.3 } }],
    ["a tall size", { widgetSize: { width: 380, height: 800 } }],
    ["a wide size", { widgetSize: { width: 700, height: 279 } }],
])("android limits with %s", (_description, environment) => {
    const renderNodes = () => listNodes(renderers.android(createScreenGridProps(16, 16), environment));

    test("no container has more than 10 children", () => {
        expect(Math.max(...renderNodes().map((node) => getChildren(node).length))).toBeLessThanOrEqual(10);
    });

    test("every dimension is a non-negative integer", () => {
        const parameters = renderNodes().flatMap(({ props }) => (props.modifiers ?? []).flatMap(Object.values));
        const dimensions = parameters.filter((value) => typeof value === "number");
        expect(dimensions.filter((value) => !Number.isInteger(value) || value < 0)).toEqual([]);
    });
});

test("ios draws no opaque background on a tinted Home Screen", () => {
    const environment = { widgetFamily: "systemLarge", widgetRenderingMode: "accented", widgetContentMargins: {} };
    const backgroundColors = listNodes(renderers.ios(createSampleProps(), environment))
        .flatMap(({ props }) => props.modifiers ?? [])
        .filter(({ $type }) => $type === "background")
        .map(({ style }) => style.color);
    expect(new Set(backgroundColors.map((color) => color.slice(7)))).toEqual(new Set(["00", "2e", "33"]));
});
