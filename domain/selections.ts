import { resizeRectangles, type Screen, type Selection } from "@rezmote/protocol";

import { findMode } from "./screenView";

export function isSelectionCurrent(screens: readonly Screen[], { screenId, modeId }: Selection): boolean {
    return screens.some((screen) => screen.id === screenId && screen.currentModeId === modeId);
}

/** Predicts the screens after `selections` apply, moving neighbours as the helper does. Unknown ids are skipped. */
export function projectScreens<ProjectedScreen extends Screen>(
    screens: readonly ProjectedScreen[],
    selections: readonly Selection[],
): ProjectedScreen[] {
    const targetModes = new Map(
        screens.flatMap((screen) => {
            const mode = findMode(screen, selections.find(({ screenId }) => screenId === screen.id)?.modeId);
            return mode && mode.id !== screen.currentModeId ? [[screen.id, mode] as const] : [];
        }),
    );
    const rectangles = resizeRectangles(
        screens.map(({ id, origin: [x, y], size: [width, height] }) => ({ id, x, y, width, height })),
        new Map([...targetModes].map(([screenId, { width, height }]) => [screenId, { width, height }])),
    );
    return screens.map((screen) => {
        const rectangle = rectangles.find(({ id }) => id === screen.id);
        if (!rectangle) return screen;
        return {
            ...screen,
            currentModeId: targetModes.get(screen.id)?.id ?? screen.currentModeId,
            origin: [rectangle.x, rectangle.y],
            size: [rectangle.width, rectangle.height],
        };
    });
}
