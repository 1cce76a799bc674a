import type { DisplayMode } from "@rezmote/protocol";

export interface ModeSection {
    title: "High-density" | "Standard" | "TV";
    modes: DisplayMode[];
}

function compareModes(left: DisplayMode, right: DisplayMode): number {
    return right.width - left.width || right.height - left.height || right.refreshHz - left.refreshHz;
}

/** A rotated screen reports its size as the user sees it, so the line count is the shorter side. */
function getLineCount(mode: DisplayMode): number {
    return Math.min(mode.width, mode.height);
}

function compareTvModes(left: DisplayMode, right: DisplayMode): number {
    return (
        getLineCount(right) - getLineCount(left) ||
        Number(left.interlaced) - Number(right.interlaced) ||
        right.refreshHz - left.refreshHz ||
        compareModes(left, right)
    );
}

/** Groups and sorts `modes`. Empty sections are left out. */
export function buildModeSections(modes: readonly DisplayMode[], hasHiDpi: boolean): ModeSection[] {
    const computerModes = modes.filter((mode) => !mode.isTv).sort(compareModes);
    const isHighDensity = (mode: DisplayMode): boolean => hasHiDpi && mode.isHiDpi;
    const sections: ModeSection[] = [
        { title: "High-density", modes: computerModes.filter(isHighDensity) },
        { title: "Standard", modes: computerModes.filter((mode) => !isHighDensity(mode)) },
        { title: "TV", modes: modes.filter((mode) => mode.isTv).sort(compareTvModes) },
    ];
    return sections.filter((section) => section.modes.length > 0);
}
