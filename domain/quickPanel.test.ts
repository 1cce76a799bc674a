import fc from "fast-check";

import { createDeskScreens, createMode, createScreen } from "@/dev/fakeDesk";
import { createSampleProps } from "@/dev/quickPanel/sampleProps";

import { parseDeepLink } from "./deepLink";
import { buildQuickPanelProps } from "./quickPanel";

const getRecentTexts = (props) => props.screens[0].recentModes.map(({ text }) => text);

test("asks for a pairing when there is no computer", () => {
    expect(buildQuickPanelProps(null)).toMatchObject({ kind: "message", title: "No computer paired" });
});

test("links to the computer when it has no screens", () => {
    expect(createSampleProps({ screens: [] })).toMatchObject({
        kind: "message",
        title: "Studio desktop",
        action: { url: "rezmote://screens/c1" },
    });
});

test("stamps the time of the last report", () => {
    expect(createSampleProps().updatedText).toBe("updated 14:05");
});

test("names each screen's current mode", () => {
    const currentModeTexts = createSampleProps().screens.map(({ currentMode }) => currentMode.text);
    expect(currentModeTexts).toEqual(["2560 × 1440", "1512 × 982", "1080p 50 Hz"]);
});

test("shows a custom label in place of the size", () => {
    expect(getRecentTexts(createSampleProps())).toEqual(["2560 × 1440", "Presenting", "1280 × 720"]);
});

test("marks the recent mode that is current", () => {
    expect(createSampleProps().screens[0].recentModes.map(({ isCurrent }) => isCurrent)).toEqual([true, false, false]);
});

test("takes the three newest recents that are not hidden", () => {
    const props = createSampleProps({
        recents: { s1: ["640x480@60", "800x600@60", "1024x768@60", "1280x720@60", "1600x900@60"] },
        hiddenModeIds: ["800x600@60"],
    });
    expect(getRecentTexts(props)).toEqual(["640 × 480", "1024 × 768", "1280 × 720"]);
});

test("keeps reserved characters of ids in a mode's link", () => {
    const screenId = "HDMI/1 @left";
    const modeId = "100% 1920/1080";
    const screens = [createScreen({ id: screenId, modes: [createMode(1920, 1080, 60, { id: modeId })] })];
    const { url } = createSampleProps({ screens }).screens[0].currentMode;
    expect(parseDeepLink(url)).toEqual({ type: "preview", computerId: "c1", screenId, modeId });
});

test("draws mirrored screens as one rectangle", () => {
    const [monitor, , television] = createDeskScreens();
    const { diagram } = createSampleProps({ screens: [monitor, { ...television, origin: [0, 0] }] });
    expect(diagram.rectangles).toMatchObject([{ text: "1+2", isMain: true }]);
});

test("copies nothing of the computer but its id and name", () => {
    const computer = { id: "c1", name: "Studio desktop", address: "192.168.1.24", pairingSecret: "5ec2e7" };
    const screen = { ...createDeskScreens()[0], computerId: "c1", number: 1, cardChips: [] };
    const screens = [{ ...screen, currentMode: screen.modes[0] }];
    const json = JSON.stringify(buildQuickPanelProps({ computer, screens, updatedAt: 0 }));
    expect(json).toContain("Studio desktop");
    expect(json).not.toMatch(/192\.168|5ec2e7/);
});

test("contains no value that iOS cannot store", () => {
    const props = createSampleProps();
    const removeNulls = (_key, value) => value ?? undefined;
    expect(JSON.parse(JSON.stringify(props, removeNulls))).toStrictEqual(props);
});

test("the diagram is the bounding box of its rectangles", () => {
    const coordinate = fc.integer({ min: -8000, max: 8000 });
    const length = fc.integer({ min: 320, max: 7680 });
    const frames = fc.array(fc.tuple(coordinate, coordinate, length, length), { minLength: 1, maxLength: 16 });
    const property = fc.property(frames, (screenFrames) => {
        const screens = screenFrames.map(([x, y, width, height], index) =>
            createScreen({ id: `s${index}`, origin: [x, y], modes: [createMode(width, height)] }),
        );
        const { rectangles, width, height } = createSampleProps({ screens }).diagram;
        expect(Math.min(...rectangles.map(({ x }) => x))).toBeCloseTo(0);
        expect(Math.min(...rectangles.map(({ y }) => y))).toBeCloseTo(0);
        expect(Math.max(...rectangles.map((rectangle) => rectangle.x + rectangle.width))).toBeCloseTo(width);
        expect(Math.max(...rectangles.map((rectangle) => rectangle.y + rectangle.height))).toBeCloseTo(height);
    });
    fc.assert(property, { seed: 1 });
});
