import { type Rectangle, resizeRectangles } from "@rezmote/protocol";

import type { OutputTarget, SystemMode } from "../backends/types";
import { getActiveScreens, type Layout, type ScreenState } from "./layout";
import { getLayoutSize, getModeId } from "./modes";
import type { ModeChoice } from "./modeSelection";

export interface ScreenTarget extends OutputTarget {
    screenId: string;
}

export function getArrangement(layout: Layout): Rectangle[] {
    return getActiveScreens(layout).map(({ id, output, currentMode }) => ({
        id,
        x: output.x,
        y: output.y,
        ...getLayoutSize(output, currentMode),
    }));
}

function createTarget({ id, output }: ScreenState, mode: SystemMode, { x, y }: { x: number; y: number }): ScreenTarget {
    return { screenId: id, output, mode, x, y };
}

/** Positions the screens of `choices` by resizing their rectangles in `arrangement`. */
export function arrangeTargets(choices: ModeChoice[], arrangement: Rectangle[]): ScreenTarget[] {
    const sizesById = new Map(choices.map(({ screen, mode }) => [screen.id, getLayoutSize(screen.output, mode)]));
    const rectangles = resizeRectangles(arrangement, sizesById);
    return choices.map(({ screen, mode }) =>
        createTarget(screen, mode, rectangles.find(({ id }) => id === screen.id) ?? screen.output),
    );
}

export function moveMainToOrigin(targets: ScreenTarget[]): ScreenTarget[] {
    const { x, y } = targets.find(({ output }) => output.isMain) ?? { x: 0, y: 0 };
    return targets.map((target) => ({ ...target, x: target.x - x, y: target.y - y }));
}

/** Finds `previousMode` in a later listing: the very same row if possible, since its duplicates can differ in timing. */
function findSameMode(screen: ScreenState, previousMode: SystemMode): SystemMode | undefined {
    const variants = screen.output.modes.filter((mode) => getModeId(mode) === getModeId(previousMode));
    return variants.find(({ systemId }) => systemId === previousMode.systemId) ?? variants[0];
}

/** The targets that turn `current` back into `previous`, as far as the monitors and modes still exist. */
export function planRestoration(previous: Layout, current: Layout): ScreenTarget[] {
    const previousScreens = getActiveScreens(previous);
    const exactTargets = previousScreens.flatMap(({ id, output, currentMode }) => {
        const screen = current.find((candidate) => candidate.id === id);
        const mode = screen && findSameMode(screen, currentMode);
        return screen && mode ? [createTarget(screen, mode, output)] : [];
    });
    const findExactTarget = (id: string): ScreenTarget | undefined =>
        exactTargets.find(({ screenId }) => screenId === id);

    const activeScreens = getActiveScreens(current);
    const isSameDesk =
        exactTargets.length === previousScreens.length && activeScreens.every(({ id }) => findExactTarget(id));
    if (isSameDesk) return exactTargets;

    // A monitor came or went, so the previous positions would leave a gap or an overlap.
    const targets = arrangeTargets(
        activeScreens.map((screen) => ({ screen, mode: findExactTarget(screen.id)?.mode ?? screen.currentMode })),
        getArrangement(current),
    );
    for (const target of exactTargets.filter(({ output }) => output.currentModeId === null)) {
        const rightEdges = targets.map(({ output, mode, x, y }) => ({ x: x + getLayoutSize(output, mode).width, y }));
        const [position = { x: 0, y: 0 }] = rightEdges.sort((first, second) => second.x - first.x);
        targets.push({ ...target, ...position });
    }
    return targets;
}

/** The targets whose screen is missing from `layout`, is off, or shows another mode. */
export function findUnmetTargets(targets: ScreenTarget[], layout: Layout): ScreenTarget[] {
    return targets.filter(({ screenId, mode }) => {
        const currentMode = layout.find(({ id }) => id === screenId)?.currentMode;
        return !currentMode || getModeId(currentMode) !== getModeId(mode);
    });
}
