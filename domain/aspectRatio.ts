import type { Size } from "@/types/geometry";

/** Marketing names, each with the real ratios that it covers. */
const NAMED_RATIOS: readonly { sides: [number, number]; min: number; max: number }[] = [
    { sides: [1, 1], min: 1, max: 1.01 },
    { sides: [5, 4], min: 1.24, max: 1.26 },
    { sides: [4, 3], min: 1.32, max: 1.35 },
    { sides: [3, 2], min: 1.49, max: 1.51 },
    { sides: [16, 10], min: 1.59, max: 1.61 },
    { sides: [5, 3], min: 1.66, max: 1.68 },
    { sides: [16, 9], min: 1.76, max: 1.79 },
    { sides: [17, 9], min: 1.88, max: 1.9 },
    { sides: [21, 9], min: 2.32, max: 2.41 },
    { sides: [32, 10], min: 3.19, max: 3.21 },
    { sides: [32, 9], min: 3.54, max: 3.57 },
];

/** Returns a name such as "16:9" or "9:16", or "1.54:1" for a ratio without one. */
export function formatAspectRatio({ width, height }: Size): string {
    const ratio = Math.max(width, height) / Math.min(width, height);
    const namedRatio = NAMED_RATIOS.find(({ min, max }) => ratio >= min && ratio <= max);
    const [longSide, shortSide] = namedRatio?.sides ?? [Math.round(ratio * 100) / 100, 1];
    return width >= height ? `${longSide}:${shortSide}` : `${shortSide}:${longSide}`;
}
