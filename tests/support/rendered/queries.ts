import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { SAMPLE_WINDOW_NAMES } from "@/domain/previewGeometry";

export type Element = ReturnType<typeof screen.getByText>;
export type Name = string | RegExp;

export function getButton(name: Name): Element {
    return screen.getByRole("button", { name });
}

export function queryButton(name: Name): Element | null {
    return screen.queryByRole("button", { name });
}

export function getHeading(name: Name): Element {
    return screen.getByRole("heading", { name });
}

/** Testing Library recognises only the iOS switch, so this query uses the label instead of the role. */
export function getSwitch(label: string): Element {
    return screen.getAllByLabelText(label).find(({ props }) => props.accessibilityRole === "switch")!;
}

export function isSwitchOn(label: string): boolean {
    const { value, on } = getSwitch(label).props;
    return value ?? on;
}

export function getLabel(element: Element): string {
    return element.props["aria-label"] ?? element.props.accessibilityLabel ?? element.children.join("");
}

export function getStyle(element: Element) {
    return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns `element` and its ancestors, innermost first. */
export function getAncestry(element: Element): Element[] {
    return element.parent ? [element, ...getAncestry(element.parent)] : [element];
}

export function findAncestorWithProp(element: Element, propName: string): Element {
    return getAncestry(element).find(({ props }) => props[propName])!;
}

/** Matches a mode's accessibility label by its start, such as "1280 × 720" or "1920 × 1080 · 60 Hz". */
export function matchMode(modeText: string): RegExp {
    return new RegExp(`^${modeText}( ·|$)`);
}

export function getModeRow(modeText: string): Element {
    return getButton(matchMode(modeText));
}

export function queryModeRow(modeText: string): Element | null {
    return queryButton(matchMode(modeText));
}

const MODE_LABEL_PATTERN = /^\d+ × \d+ ·/;

/** Returns the labels from top to bottom. The list recycles its cells, so their order in the tree is arbitrary. */
function getLabelsByPosition(elements: Element[]): string[] {
    const getCellTop = (element: Element) =>
        getAncestry(element)
            .map((ancestor) => getStyle(ancestor).top as number)
            .find(Number.isFinite)!;
    return elements.sort((left, right) => getCellTop(left) - getCellTop(right)).map(getLabel);
}

export function getListedModes(): string[] {
    return getLabelsByPosition(screen.queryAllByLabelText(MODE_LABEL_PATTERN));
}

export function getListedSectionsAndModes(): string[] {
    const headings = screen.queryAllByRole("heading", { name: /^(High-density|Standard|TV)$/ });
    return getLabelsByPosition([...headings, ...screen.queryAllByLabelText(MODE_LABEL_PATTERN)]);
}

export function getRecentChips(screenName = "Wide monitor"): string[] {
    const pattern = new RegExp(`^Recent mode (.*), ${screenName}$`);
    return screen.queryAllByRole("button", { name: pattern }).map((chip) => pattern.exec(getLabel(chip))![1]);
}

/** The position and size at which an animated view is drawn at this moment. */
export function getDrawnFrame(testId: string): { left: number; top: number; width: number; height: number } {
    const style = getAnimatedStyle(screen.getByTestId(testId));
    // In the frame in which an animation starts, Reanimated's Jest runtime reports the animation object.
    const getValue = (name: string): number => style[name].current ?? style[name];
    return { left: getValue("left"), top: getValue("top"), width: getValue("width"), height: getValue("height") };
}

export function getWindowFrames() {
    return SAMPLE_WINDOW_NAMES.map((name) => getDrawnFrame(`preview-window-${name}`));
}

/** Each sample window's drawn width and height, as multiples of those in `baseFrames`. */
export function getWindowScales(baseFrames: ReturnType<typeof getWindowFrames>): number[] {
    return getWindowFrames().flatMap(({ width, height }, index) =>
        [width / baseFrames[index].width, height / baseFrames[index].height].map((scale) => Number(scale.toFixed(2))),
    );
}
