import { resizeRectangles } from "@rezmote/protocol";
import type { Screen, Selection } from "@rezmote/protocol";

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
    const modesByScreenId = new Map(
        selections.map(({ screenId, modeId }) => {
            const screen = screens.find(({ id }) => id === screenId);
            if (!screen) throw new DisplayError("Screen not connected");
            const mode = screen.modes.find(({ id }) => id === modeId);
            if (!mode) throw new DisplayError("Mode not available");
            return [screenId, mode];
        }),
    );
    const rectangles = screens.map(({ id, origin: [x, y], size: [width, height] }) => ({ id, x, y, width, height }));
    return resizeRectangles(rectangles, modesByScreenId).map(({ id, x, y, width, height }, index) => {
        const screen = screens[index]!;
        const currentModeId = modesByScreenId.get(id)?.id ?? screen.currentModeId;
        return { ...screen, currentModeId, origin: [x, y], size: [width, height] };
    });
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
