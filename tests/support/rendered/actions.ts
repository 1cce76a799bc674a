/** What a user does on the phone. Each action resolves when the app and the helper are idle again. */
import { fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { advanceTime, perform } from "./device";
import { findAncestorWithProp, getButton, getModeRow, getSwitch, isSwitchOn, type Element, type Name } from "./queries";

export async function fire(element: Element, eventName: string, ...values: unknown[]): Promise<void> {
    await fireEvent(element, eventName, ...values);
    await advanceTime(0);
}

export function press(name: Name, role = "button"): Promise<void> {
    return fire(screen.getByRole(role, { name }), "press");
}

/** Both taps arrive before React renders again. */
export function pressTwice(name: Name): Promise<void> {
    const { onClick } = getButton(name).props;
    const event = { nativeEvent: {} };
    return perform(() => {
        onClick(event);
        onClick(event);
    });
}

/** Scrolls the list that contains `element`. */
export function scrollTo(element: Element, offset: number): Promise<void> {
    const layoutMeasurement = { width: 390, height: 1300 };
    const contentSize = { width: 390, height: offset + 2 * layoutMeasurement.height };
    const nativeEvent = { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement };
    return fire(findAncestorWithProp(element, "onScroll"), "scroll", { nativeEvent });
}

export function enterText(label: string, text: string): Promise<void> {
    return fire(screen.getByLabelText(label), "changeText", text);
}

export function toggleSwitch(label: string): Promise<void> {
    return fire(getSwitch(label), "change", { nativeEvent: { value: !isSwitchOn(label) } });
}

export function runAccessibilityAction(element: Element, label: string): Promise<void> {
    const action = element.props.accessibilityActions.find((other) => other.label === label);
    return fire(element, "accessibilityAction", { nativeEvent: { actionName: action.name } });
}

export function getComputerRow(computerName = "Studio desktop"): Element {
    return getButton(new RegExp(`^${computerName}, `));
}

/** From Computers. */
export function openScreens(computerName?: string): Promise<void> {
    return fire(getComputerRow(computerName), "press");
}

/** From Computers. */
export async function openModeList(screenName = "Wide monitor", computerName?: string): Promise<void> {
    await openScreens(computerName);
    await press(new RegExp(`^${screenName} · `));
}

/** From Computers. */
export async function openSettings(): Promise<void> {
    await openScreens();
    await press("Settings");
}

/** From Computers. */
export async function openPairingCode(): Promise<void> {
    await press("Add computer");
    await press(/^Studio desktop/);
}

export async function submitCode(code: string): Promise<void> {
    await enterText("Pairing code", code);
    await press("Pair");
}

/** From the Mode list. */
export function openPreview(modeText: string): Promise<void> {
    return fire(getModeRow(modeText), "press");
}

/** From the Mode list. */
export async function openLabelEditor(modeText: string): Promise<void> {
    const longPress = createGestureController("mode-long-press");
    await perform(() => longPress.begin());
    await fire(getModeRow(modeText), "pressIn");
    await perform(() => longPress.activate());
    await perform(() => longPress.end());
}

/** From the Mode list. */
export async function applyMode(modeText: string): Promise<void> {
    await openPreview(modeText);
    await press("Apply");
}

/** From the Mode list. */
export async function saveLabel(modeText: string, label: string): Promise<void> {
    await openLabelEditor(modeText);
    await enterText("Custom label", label);
    await press("Save");
}

/** From the Mode list. */
export async function hideMode(modeText: string): Promise<void> {
    await openLabelEditor(modeText);
    await toggleSwitch("Hide this mode");
    await press("Close");
}
