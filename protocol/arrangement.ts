export interface Size {
    width: number;
    height: number;
}

export interface Rectangle extends Size {
    id: string;
    x: number;
    y: number;
}

interface Axis {
    start: "x" | "y";
    length: "width" | "height";
}

interface Placement {
    before: Rectangle;
    after: Rectangle;
}

const HORIZONTAL: Axis = { start: "x", length: "width" };
const VERTICAL: Axis = { start: "y", length: "height" };

function getEnd(rectangle: Rectangle, axis: Axis): number {
    return rectangle[axis.start] + rectangle[axis.length];
}

/** Negative when the two projections on `axis` overlap. */
function getGap(first: Rectangle, second: Rectangle, axis: Axis): number {
    return Math.max(first[axis.start] - getEnd(second, axis), second[axis.start] - getEnd(first, axis));
}

/** -1 for an overlap, 0 for a shared edge, 1 for a shared corner, and more for a gap. */
function getDistance(first: Rectangle, second: Rectangle): number {
    const gaps = [getGap(first, second, HORIZONTAL), getGap(first, second, VERTICAL)];
    return gaps.reduce((distance, gap) => (gap < 0 ? distance : distance + gap + 1), -1);
}

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item {
    return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

/** The start coordinate that keeps the gap, or the overlap, between the facing edges of the two rectangles. */
function followEdge({ before, after }: Placement, neighbour: Placement, axis: Axis): number {
    const neighbourStart = neighbour.after[axis.start];
    if (before[axis.start] >= neighbour.before[axis.start]) {
        const gap = before[axis.start] - getEnd(neighbour.before, axis);
        return Math.max(neighbourStart, getEnd(neighbour.after, axis) + gap);
    }
    const gap = neighbour.before[axis.start] - getEnd(before, axis);
    return Math.min(neighbourStart, neighbourStart - gap - after[axis.length]);
}

/** The start coordinate that keeps the offset from `neighbour`, or the gap where the projections do not overlap. */
function followOffset(item: Placement, neighbour: Placement, axis: Axis): number {
    if (getGap(item.before, neighbour.before, axis) >= 0) return followEdge(item, neighbour, axis);
    return neighbour.after[axis.start] + item.before[axis.start] - neighbour.before[axis.start];
}

/** Moves `rectangle` along `axis` until it overlaps no obstacle. It then shares an edge with the last one passed. */
function pushClear(rectangle: Rectangle, obstacles: Rectangle[], axis: Axis, isForward: boolean): Rectangle {
    const obstacle = obstacles.find((other) => getDistance(rectangle, other) < 0);
    if (!obstacle) return rectangle;
    const start = isForward ? getEnd(obstacle, axis) : obstacle[axis.start] - rectangle[axis.length];
    return pushClear({ ...rectangle, [axis.start]: start }, obstacles, axis, isForward);
}

/** Positions beside `neighbour`, best first. A lower `cost` means a smaller departure from the original relation. */
function listCandidates(
    item: Placement,
    neighbour: Placement,
    placed: Placement[],
): { rectangle: Rectangle; cost: number }[] {
    const isStacked =
        getGap(item.before, neighbour.before, VERTICAL) > getGap(item.before, neighbour.before, HORIZONTAL);
    const [axis, crossAxis] = isStacked ? [VERTICAL, HORIZONTAL] : [HORIZONTAL, VERTICAL];
    const start = followEdge(item, neighbour, axis);
    const isForward = item.before[axis.start] >= neighbour.before[axis.start];
    const obstacles = placed.filter(({ before }) => getDistance(item.before, before) >= 0).map(({ after }) => after);

    const alignedStarts = placed
        .filter(({ before }) => before[crossAxis.start] === item.before[crossAxis.start])
        .map(({ after }) => after[crossAxis.start]);
    // When the offset no longer fits along the shared edge, the nearer ends of the two edges are aligned.
    const fallbackStart =
        item.before[crossAxis.start] > neighbour.before[crossAxis.start]
            ? Math.max(
                  neighbour.after[crossAxis.start],
                  getEnd(neighbour.after, crossAxis) - item.after[crossAxis.length],
              )
            : neighbour.after[crossAxis.start];
    const followedStart = followOffset(item, neighbour, crossAxis);

    return [...alignedStarts, followedStart, fallbackStart].map((crossStart) => {
        const ideal = { ...item.after, [axis.start]: start, [crossAxis.start]: crossStart };
        const rectangle = pushClear(ideal, obstacles, axis, isForward);
        const isFallback = crossStart !== followedStart && !alignedStarts.includes(crossStart);
        const fallbackCost = isFallback ? Math.abs(crossStart - followedStart) : 0;
        // Between two neighbours that suit equally, the one that lets the rectangle stay where it is wins.
        const movementCost = rectangle.x === item.before.x && rectangle.y === item.before.y ? 0 : 0.5;
        return { rectangle, cost: Math.abs(rectangle[axis.start] - start) + fallbackCost + movementCost };
    });
}

/** Places each rectangle beside its nearest placed neighbour, in reading order, as in Prim's algorithm. */
function placeAll(items: Placement[]): Placement[] {
    let remaining = [...items].sort((a, b) => a.before.y - b.before.y || a.before.x - b.before.x);
    const placed = remaining.splice(0, 1);
    const getDistanceToPlaced = (rectangle: Rectangle, state: keyof Placement): number =>
        Math.min(...placed.map((other) => getDistance(rectangle, other[state])));

    while (remaining.length > 0) {
        const item = findMinimum(remaining, ({ before }) => getDistanceToPlaced(before, "before"));
        const distance = getDistanceToPlaced(item.before, "before");
        const candidates = placed
            .filter((neighbour) => getDistance(item.before, neighbour.before) === distance)
            .flatMap((neighbour) => listCandidates(item, neighbour, placed))
            .filter(({ rectangle }) => distance > 0 || getDistanceToPlaced(rectangle, "after") <= 0);
        placed.push({ before: item.before, after: findMinimum(candidates, ({ cost }) => cost).rectangle });
        remaining = remaining.filter((other) => other !== item);
    }
    return placed;
}

function getLargestSize(sizes: Size[]): Size {
    return {
        width: Math.max(...sizes.map(({ width }) => width)),
        height: Math.max(...sizes.map(({ height }) => height)),
    };
}

/**
 * Resizes the rectangles named in `sizesById` and moves their neighbours, so that rectangles that were connected by
 * shared edges stay connected and none newly overlap. Rectangles with one origin (mirrored screens) keep one origin.
 * The top-left corner of the bounding box stays in place. The result has the order of `rectangles`.
 */
export function resizeRectangles(rectangles: Rectangle[], sizesById: ReadonlyMap<string, Size>): Rectangle[] {
    const getNewSize = (rectangle: Rectangle): Size => sizesById.get(rectangle.id) ?? rectangle;
    const getOriginKey = ({ x, y }: Rectangle): string => `${x},${y}`;

    const groups = [...new Map(rectangles.map((rectangle) => [getOriginKey(rectangle), rectangle]))].map(
        ([id, { x, y }]) => {
            const members = rectangles.filter((rectangle) => getOriginKey(rectangle) === id);
            return {
                before: { id, x, y, ...getLargestSize(members) },
                after: { id, x, y, ...getLargestSize(members.map(getNewSize)) },
            };
        },
    );
    const placed = placeAll(groups).map(({ after }) => after);
    const getShift = ({ start }: Axis): number =>
        Math.min(...rectangles.map((rectangle) => rectangle[start])) -
        Math.min(...placed.map((rectangle) => rectangle[start]));

    return rectangles.map((rectangle) => {
        const { x, y } = placed.find(({ id }) => id === getOriginKey(rectangle)) ?? rectangle;
        const { width, height } = getNewSize(rectangle);
        return { id: rectangle.id, x: x + getShift(HORIZONTAL), y: y + getShift(VERTICAL), width, height };
    });
}
