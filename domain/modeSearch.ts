import type { DisplayMode } from "@rezmote/protocol";

import { normalizeTypedText } from "@/lib/text";

import { formatAspectRatio } from "./aspectRatio";
import { getDefaultLabel, roundRate, roundTo } from "./modeText";

type ModePredicate = (mode: DisplayMode) => boolean;
/** Compares a value of a mode with the text that the user typed for it. */
type Comparator = (value: number | string, typedText: string) => boolean;

const isEqual: Comparator = (value, typedText) => String(value) === typedText;
const hasPrefix: Comparator = (value, typedText) => String(value).startsWith(typedText);

/** The sizes, in pixels and landscape, that each common name covers. */
const NAMED_SIZES = new Map([
    ["hd", ["1280x720", "1360x768", "1366x768", "1920x1080"]],
    ["fhd", ["1920x1080"]],
    ["2k", ["2048x1080", "2048x1152", "2560x1440"]],
    ["qhd", ["2560x1440"]],
    ["wqhd", ["2560x1440"]],
    ["4k", ["3840x2160", "3840x2400", "4096x2160", "4096x2304"]],
    ["uhd", ["3840x2160"]],
    ["5k", ["5120x2160", "5120x2880"]],
    ["6k", ["6016x3384", "6144x3456"]],
    ["8k", ["7680x4320", "8192x4320"]],
]);

function foldText(text: string): string {
    return normalizeTypedText(text)
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}

/**
 * Splits `query` into terms of one spelling each: "1920x1080", "16:10", "59.94hz", "1080p". A comma is a decimal
 * separator in "59,94" and separates terms in "1920,1080". U+0445 is the Cyrillic letter that looks like "x".
 */
function splitQuery(query: string): string[] {
    return foldText(query)
        .replace(/(\d)\s*(?:[x×*\u0445]|by)\s*(?=\d|$)/g, "$1x")
        .replace(/\b(\d\d?)x(?=\d\d?\b)/g, "$1:")
        .replace(/(\d)\s*[:/]\s*/g, "$1:")
        .replace(/\b(\d\d?|[12]\d\d),(?=\d{1,3}(?!\d))/g, "$1.")
        .replace(/(\d)\s*(?:hz?|hertz|fps)\b/g, "$1hz")
        .replace(/(\d)\s*([pik])(?![a-z])/g, "$1$2 ")
        .replace(/\bfull[\s-]*hd\b/g, "fhd")
        .replace(/\bultra[\s-]*hd\b/g, "uhd")
        .split(/[\s@·,()]+/)
        .filter(Boolean);
}

/** "60" matches 59.94 and 60 Hz; "59.94" and "23.98" match at the precision typed. */
function matchesRate(mode: DisplayMode, typedRate: string, compare: Comparator): boolean {
    const decimalCount = typedRate.split(".")[1]?.length ?? 0;
    return roundTo(mode.refreshHz, decimalCount) === Number(typedRate) || compare(roundRate(mode.refreshHz), typedRate);
}

function formatLandscapePixelSize({ pixelWidth, pixelHeight }: DisplayMode): string {
    return `${Math.max(pixelWidth, pixelHeight)}x${Math.min(pixelWidth, pixelHeight)}`;
}

function getKeywords(mode: DisplayMode): string[] {
    return [
        ...(getDefaultLabel(mode)?.toLowerCase().split(" ") ?? []),
        mode.interlaced ? "interlaced" : "progressive",
        ...(mode.isNative ? ["native"] : []),
        ...(mode.isTv ? ["tv"] : []),
        ...(mode.isHiDpi ? ["high-density", "density", "hidpi", "retina"] : []),
    ];
}

function createValuePredicate(term: string, compare: Comparator): ModePredicate {
    const [, density] = /^([1-4])x$/.exec(term) ?? [];
    if (density) return (mode) => isEqual(mode.pixelWidth / mode.width, density);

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
    const [, number, rateUnit] = /^(\d+(?:\.\d*)?)(hz)?$/.exec(term) ?? [];
    if (number && rateUnit) {
        // The unit ends the whole part: "59hz" is a prefix of 59.94 Hz, but "12hz" is not one of 120 Hz.
        const typedRate = number.includes(".") ? number : `${number}.`;
        return (mode) => matchesRate(mode, typedRate, compare);
    }
    if (number) {
        return (mode) =>
            matchesRate(mode, number, compare) || compare(mode.width, number) || compare(mode.height, number);
    }
    const namedSizes = NAMED_SIZES.get(term);
    if (namedSizes) return (mode) => namedSizes.includes(formatLandscapePixelSize(mode));
    return (mode) => getKeywords(mode).some((keyword) => keyword.startsWith(term));
}

/** Text matches anywhere in the label. A number matches only a whole word or number, so "60" misses "Room 1600". */
function matchesLabel(labelTerms: string[], term: string, compare: Comparator): boolean {
    if (!/^\d/.test(term)) return labelTerms.some((labelTerm) => labelTerm.includes(term));
    const labelNumbers = labelTerms.flatMap((labelTerm) => labelTerm.match(/\d+(?:\.\d+)?/g) ?? []);
    return [...labelTerms, ...labelNumbers].some((value) => compare(value, term));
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
    const labelTermsByModeId = new Map([...customLabels].map(([modeId, label]) => [modeId, splitQuery(label)]));

    const filterModes = (compare: Comparator): DisplayMode[] => {
        const predicates = terms.map((term): ModePredicate => {
            const matchesValue = createValuePredicate(term, compare);
            return (mode) => {
                const labelTerms = labelTermsByModeId.get(mode.id);
                return matchesValue(mode) || (labelTerms !== undefined && matchesLabel(labelTerms, term, compare));
            };
        });
        return modes.filter((mode) => predicates.every((predicate) => predicate(mode)));
    };
    const exactMatches = filterModes(isEqual);
    return exactMatches.length > 0 ? exactMatches : filterModes(hasPrefix);
}
