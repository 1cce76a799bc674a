import type { DisplayMode } from "@rezmote/protocol";

import { formatAspectRatio } from "./aspectRatio";
import { getDefaultLabel, roundRate, roundTo } from "./modeText";

type ModePredicate = (mode: DisplayMode) => boolean;
/** Compares a value of a mode with the text that the user typed for it. */
type Comparator = (value: number | string, typedText: string) => boolean;

const isEqual: Comparator = (value, typedText) => String(value) === typedText;
const hasPrefix: Comparator = (value, typedText) => String(value).startsWith(typedText);

/** The long sides, in pixels, that each common name covers. */
const NAMED_SIZES = new Map([
    ["hd", [1280, 1366, 1920]],
    ["fhd", [1920]],
    ["2k", [2048, 2560]],
    ["qhd", [2560]],
    ["wqhd", [2560]],
    ["4k", [3840, 4096]],
    ["uhd", [3840]],
    ["5k", [5120]],
    ["6k", [6016, 6144]],
    ["8k", [7680, 8192]],
]);

function foldText(text: string): string {
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}

/** Splits `query` into terms, keeping together what users type with spaces: "1920 × 1080", "144 Hz", "16 : 10". */
function splitQuery(query: string): string[] {
    return foldText(query)
        .replace(/(\d)\s*(?:[x×*]|by)\s*(?=\d|$)/g, "$1x")
        .replace(/(\d)\s*[:/]\s*/g, "$1:")
        .replace(/(\d),(?=\d)/g, "$1.")
        .replace(/(\d)\s*hz?\b/g, "$1hz")
        .replace(/\b(\d+[pik])(?=\d)/g, "$1 ")
        .replace(/\bfull\s*hd\b/g, "fhd")
        .split(/[\s@·,]+/)
        .filter(Boolean);
}

/** "60" matches 59.94 and 60 Hz; "59.94" and "23.98" match at the precision typed. */
function matchesRate(mode: DisplayMode, typedRate: string, compare: Comparator): boolean {
    const decimalCount = typedRate.split(".")[1]?.length ?? 0;
    return roundTo(mode.refreshHz, decimalCount) === Number(typedRate) || compare(roundRate(mode.refreshHz), typedRate);
}

function createValuePredicate(term: string, compare: Comparator): ModePredicate {
    const [, width, height, sizeScan] = /^(\d+)x(\d*)([pi]?)$/.exec(term) ?? [];
    if (width !== undefined && height !== undefined) {
        return (mode) =>
            (!sizeScan || mode.interlaced === (sizeScan === "i")) &&
            ((isEqual(mode.width, width) && compare(mode.height, height)) ||
                (isEqual(mode.pixelWidth, width) && compare(mode.pixelHeight, height)));
    }
    const [, lineCount, scan] = /^(\d+)([pi])$/.exec(term) ?? [];
    if (lineCount) {
        return (mode) => isEqual(Math.min(mode.width, mode.height), lineCount) && mode.interlaced === (scan === "i");
    }
    const [, ratioWidth, ratioHeight] = /^([\d.]+):([\d.]*)$/.exec(term) ?? [];
    if (ratioWidth) {
        const typedRatio = formatAspectRatio({ width: Number(ratioWidth), height: Number(ratioHeight) });
        return (mode) => formatAspectRatio(mode) === typedRatio || compare(formatAspectRatio(mode), term);
    }
    const [, number, rateUnit] = /^(\d+\.?\d*)(hz)?$/.exec(term) ?? [];
    if (number) {
        return (mode) =>
            matchesRate(mode, number, compare) ||
            (!rateUnit && (compare(mode.width, number) || compare(mode.height, number)));
    }
    const longSides = NAMED_SIZES.get(term);
    if (longSides) return (mode) => longSides.includes(Math.max(mode.pixelWidth, mode.pixelHeight));
    return (mode) => getKeywords(mode).some((keyword) => keyword.startsWith(term));
}

function getKeywords(mode: DisplayMode): string[] {
    return [
        ...(getDefaultLabel(mode)?.toLowerCase().split(" ") ?? []),
        ...(mode.isNative ? ["native"] : []),
        ...(mode.isTv ? ["tv"] : []),
        ...(mode.interlaced ? ["interlaced"] : []),
        ...(mode.isHiDpi ? ["high-density", "hidpi", "retina"] : []),
    ];
}

/**
 * Returns the modes that match every term of `query`, by value or by custom label. Numbers match exactly; if that
 * finds nothing they match as prefixes, so that the list is not empty while the user is still typing.
 */
export function searchModes(
    modes: readonly DisplayMode[],
    query: string,
    customLabels: ReadonlyMap<string, string>,
): readonly DisplayMode[] {
    const terms = splitQuery(query);
    if (terms.length === 0) return modes;
    const labelTexts = new Map([...customLabels].map(([modeId, label]) => [modeId, splitQuery(label).join(" ")]));

    const filterModes = (compare: Comparator): DisplayMode[] => {
        const predicates = terms.map((term): ModePredicate => {
            const matchesValue = createValuePredicate(term, compare);
            return (mode) => matchesValue(mode) || (labelTexts.get(mode.id)?.includes(term) ?? false);
        });
        return modes.filter((mode) => predicates.every((predicate) => predicate(mode)));
    };
    const exactMatches = filterModes(isEqual);
    return exactMatches.length > 0 ? exactMatches : filterModes(hasPrefix);
}
