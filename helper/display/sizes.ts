import type { Size } from "@rezmote/protocol";

export function isSameSize(first: Size, second: Size): boolean {
    return first.width === second.width && first.height === second.height;
}

export function findLargestSize(sizes: Size[]): Size | undefined {
    return sizes.toSorted((first, second) => second.width * second.height - first.width * first.height)[0];
}

export function rotateSize({ width, height }: Size, isRotated: boolean): Size {
    return isRotated ? { width: height, height: width } : { width, height };
}

export function divideSize({ width, height }: Size, scale: number, round: (length: number) => number): Size {
    return { width: round(width / scale), height: round(height / scale) };
}
