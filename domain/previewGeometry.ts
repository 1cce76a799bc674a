import type { Frame, Size } from "@/types/geometry";

/**
 * Sizes are in logical points, at most 45% of 2560 × 1440 so that doubling is not clamped. An anchor is the fraction
 * of the free space that lies before the window.
 */
export const SAMPLE_WINDOWS = {
    document: { width: 1040, height: 620, anchorX: 0.09, anchorY: 0.17 },
    editor: { width: 860, height: 500, anchorX: 0.93, anchorY: 0.44 },
    player: { width: 600, height: 340, anchorX: 0.3, anchorY: 0.9 },
} as const;

/** Back to front. */
export const SAMPLE_WINDOW_NAMES = ["document", "editor", "player"] as const;

export type SampleWindowName = (typeof SAMPLE_WINDOW_NAMES)[number];

export interface PreviewLayout {
    screen: Size;
    /** Relative to the screen rectangle. */
    windows: Record<SampleWindowName, Frame>;
}

/** Returns the widest screen rectangle at which all of `modes` fit `bounds`. Only its height changes in a morph. */
export function getPreviewWidth(modes: readonly Size[], bounds: Size): number {
    return Math.min(bounds.width, ...modes.map((mode) => (bounds.height * mode.width) / mode.height));
}

/**
 * Lays out the sample windows for `mode` on a rectangle `previewWidth` wide. Since that width is constant, a window
 * is drawn at its base width × (current width ÷ target width), clamped to the rectangle.
 */
export function layoutPreview(mode: Size, previewWidth: number): PreviewLayout {
    const pointScale = previewWidth / mode.width;
    const screen = { width: previewWidth, height: mode.height * pointScale };

    const layoutWindow = (name: SampleWindowName): Frame => {
        const sample = SAMPLE_WINDOWS[name];
        const width = Math.min(sample.width * pointScale, screen.width);
        const height = Math.min(sample.height * pointScale, screen.height);
        return {
            x: (screen.width - width) * sample.anchorX,
            y: (screen.height - height) * sample.anchorY,
            width,
            height,
        };
    };
    return {
        screen,
        windows: { document: layoutWindow("document"), editor: layoutWindow("editor"), player: layoutWindow("player") },
    };
}
