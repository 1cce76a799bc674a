/** Events that reach the app from outside: time, the computer and the operating system. */
import { act } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, DeviceEventEmitter, Linking, type AppStateStatus } from "react-native";

import { MORPH_DURATION_MS, SHEET_DURATION_MS } from "@/constants/timing";

const FRAME_DURATION_MS = 16;

/** Runs `action`, then lets the messages, writes and renders that it causes finish. No time passes. */
export async function perform(action: () => unknown): Promise<void> {
    await act(async () => {
        action();
        await jest.advanceTimersByTimeAsync(0);
    });
}

/** React renders once, at the end, so a timer that such a render starts needs a further call. */
export async function advanceTime(durationMs: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await perform(() => undefined);
}

/** An animation starts on the frame after the render that causes it. */
export function finishMorph(): Promise<void> {
    return advanceTime(MORPH_DURATION_MS + 2 * FRAME_DURATION_MS);
}

export async function finishOpeningMorph(): Promise<void> {
    await advanceTime(SHEET_DURATION_MS);
    await finishMorph();
}

/** Calls the listeners that were added through a mock of React Native's Jest preset and are still subscribed. */
function emitToListeners(addEventListener: unknown, event: unknown): Promise<void> {
    const { calls, results } = (addEventListener as jest.Mock).mock;
    const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
    return perform(() => activeCalls.forEach(([, listener]) => listener(event)));
}

export function setAppState(state: AppStateStatus): Promise<void> {
    return emitToListeners(AppState.addEventListener, state);
}

export function openLink(url: string): Promise<void> {
    return emitToListeners(Linking.addEventListener, { url });
}

export function pressAndroidBack(): Promise<void> {
    return perform(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export function getAnnouncements(): string[] {
    return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
