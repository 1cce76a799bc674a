import type { Screen } from "@rezmote/protocol";

import type { Frame, Size } from "@/types/geometry";

type PositionedScreen = Pick<Screen, "origin" | "size">;

export interface ArrangementTile<TileScreen> extends Frame {
    /** The screens that share this origin, in input order. More than one means that they mirror each other. */
    screens: [TileScreen, ...TileScreen[]];
}

function groupByOrigin<TileScreen extends PositionedScreen>(
    screens: readonly TileScreen[],
): ArrangementTile<TileScreen>[] {
    const tiles: ArrangementTile<TileScreen>[] = [];
    for (const screen of screens) {
        const [x, y] = screen.origin;
        const [width, height] = screen.size;
        const tile = tiles.find((candidate) => candidate.x === x && candidate.y === y);
        if (tile) {
            tile.screens.push(screen);
            tile.width = Math.max(tile.width, width);
            tile.height = Math.max(tile.height, height);
        } else {
            tiles.push({ screens: [screen], x, y, width, height });
        }
    }
    return tiles;
}

/** Scales the screens uniformly to fit `bounds`, centres them, and leaves `gap` between adjacent tiles. */
export function layoutArrangement<TileScreen extends PositionedScreen>(
    screens: readonly TileScreen[],
    bounds: Size,
    gap: number,
): ArrangementTile<TileScreen>[] {
    const tiles = groupByOrigin(screens);
    const left = Math.min(...tiles.map((tile) => tile.x));
    const top = Math.min(...tiles.map((tile) => tile.y));
    const totalWidth = Math.max(...tiles.map((tile) => tile.x + tile.width)) - left;
    const totalHeight = Math.max(...tiles.map((tile) => tile.y + tile.height)) - top;
    const scale = Math.min(bounds.width / totalWidth, bounds.height / totalHeight);
    const offsetX = (bounds.width - totalWidth * scale) / 2;
    const offsetY = (bounds.height - totalHeight * scale) / 2;

    return tiles.map((tile) => {
        const inset = Math.min(gap / 2, (tile.width * scale) / 4, (tile.height * scale) / 4);
        return {
            screens: tile.screens,
            x: offsetX + (tile.x - left) * scale + inset,
            y: offsetY + (tile.y - top) * scale + inset,
            width: tile.width * scale - 2 * inset,
            height: tile.height * scale - 2 * inset,
        };
    });
}
