import type { Screen, Selection } from "@rezmote/protocol";

import { findMode } from "../../domain/screenView";
import { projectScreens } from "../../domain/selections";
import { type DisplayController, DisplayError } from "../../helper/display/types";

/** What a test or developer can do to the fake computer's screens. */
export interface DisplayControls {
    getScreens(): Screen[];
    setScreens(screens: Screen[]): void;
    plugScreen(screen: Screen): void;
    unplugScreen(screenId: string): void;
    /** Changes a mode as if on the computer itself. */
    setCurrentMode(screenId: string, modeId: string): void;
    /** Every apply is refused with `error` until it is set to null. */
    setRefusal(error: string | null): void;
    /** Every apply takes `delayMs`. */
    setDelay(delayMs: number): void;
}

function switchModes(screens: Screen[], selections: Selection[]): Screen[] {
    for (const { screenId, modeId } of selections) {
        const screen = screens.find(({ id }) => id === screenId);
        if (!screen) throw new DisplayError("Screen not connected");
        if (!findMode(screen, modeId)) throw new DisplayError("Mode not available");
    }
    return projectScreens(screens, selections);
}

export function createMemoryDisplay(initialScreens: Screen[]): {
    display: DisplayController;
    controls: DisplayControls;
} {
    const listeners = new Set<() => void>();
    let screens = initialScreens;
    let refusal: string | null = null;
    let delayMs = 0;

    function setScreens(nextScreens: Screen[]): void {
        screens = nextScreens;
        for (const listener of listeners) listener();
    }

    async function apply(selections: Selection[]): Promise<void> {
        if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
        if (refusal !== null) throw new DisplayError(refusal);
        setScreens(switchModes(screens, selections));
    }

    const display: DisplayController = {
        getScreens: async () => screens,
        apply,
        async applyTemporarily(selections) {
            const previousScreens = screens;
            await apply(selections);
            const restoreScreen = (screen: Screen): Screen =>
                previousScreens.find(({ id }) => id === screen.id) ?? screen;
            return { commit: async () => undefined, revert: async () => setScreens(screens.map(restoreScreen)) };
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        close: async () => undefined,
    };

    const controls: DisplayControls = {
        getScreens: () => screens,
        setScreens,
        plugScreen: (screen) => setScreens([...screens, screen]),
        unplugScreen: (screenId) => setScreens(screens.filter(({ id }) => id !== screenId)),
        setCurrentMode: (screenId, modeId) => setScreens(switchModes(screens, [{ screenId, modeId }])),
        setRefusal: (error) => void (refusal = error),
        setDelay: (value) => void (delayMs = value),
    };

    return { display, controls };
}
