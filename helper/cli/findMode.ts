import { getCurrentMode } from "@rezmote/protocol";
import type { DisplayMode, Screen } from "@rezmote/protocol";

import { filterByFirstMatch } from "./findByName";
import { formatMode } from "./formatting";
import { formatName } from "./terminal";

interface ModeQuery {
    width?: number;
    height: number;
    interlaced: boolean;
    refreshHz?: number;
}

const SIZE_PATTERN = String.raw`(?:(?<width>\d+) ?[x×*] ?(?<height>\d+) ?(?<scan>[ip])?|(?<lines>\d+) ?(?<lineScan>[ip]))`;
const RATE_PATTERN = String.raw`(?:(?:[ @_,]|at)+|(?<=[ip]))(?<rate>\d+(?:[.,]\d+)?) ?(?:hz)?`;
const MODE_PATTERN = new RegExp(`^${SIZE_PATTERN}(?:${RATE_PATTERN})?$`);

/** Covers 23.97 and 23.98 for 23.976, but not 59.95 for 59.94. */
const RATE_TOLERANCE_HZ = 0.009;
const NTSC_RATE_DIVISOR = 1.001;

function parseModeQuery(text: string): ModeQuery {
    const normalizedText = text.trim().toLowerCase().replace(/\s+/g, " ").replace(/^4k/, "3840x2160p");
    const { width, height, lines, scan, lineScan, rate } = MODE_PATTERN.exec(normalizedText)?.groups ?? {};
    if (!height && !lines) {
        throw new Error(`"${text}" is not a mode. Use an id or a form such as 1920x1080, 1920x1080@59.94 or 1080i50.`);
    }
    return {
        width: width ? Number(width) : undefined,
        height: Number(height ?? lines),
        interlaced: (scan ?? lineScan) === "i",
        refreshHz: rate ? Number(rate.replace(",", ".")) : undefined,
    };
}

function isSameRate(firstHz: number, secondHz: number): boolean {
    return Math.abs(firstHz - secondHz) < RATE_TOLERANCE_HZ;
}

function filterBySize(modes: DisplayMode[], { width, height, interlaced }: ModeQuery): DisplayMode[] {
    const candidates = modes.filter((mode) => mode.height === height && mode.interlaced === interlaced);
    if (width !== undefined) return candidates.filter((mode) => mode.width === width);
    // "1080p" means 16:9 where the screen has that shape; "576i" has another.
    return filterByFirstMatch(candidates, [(mode) => mode.width * 9 === mode.height * 16, () => true]);
}

/** "144" also names a monitor's 143.97 Hz, but "24" never names 23.976 Hz, which is a standard of its own. */
function filterByRate(modes: DisplayMode[], typedHz: number): DisplayMode[] {
    return filterByFirstMatch(modes, [
        ({ refreshHz }) => refreshHz === typedHz,
        ({ refreshHz }) => isSameRate(refreshHz, typedHz),
        ({ refreshHz }) => Math.round(refreshHz) === typedHz && !isSameRate(refreshHz * NTSC_RATE_DIVISOR, typedHz),
    ]);
}

/**
 * Finds a mode by id or by a typed form such as `1920x1080@59.94`, `1920 × 1080 60 Hz`, `1080i50` or `4k`.
 * Where `text` leaves the rate or the density open, the screen's current one is preferred.
 */
export function findMode(screen: Screen, text: string): DisplayMode {
    const modeWithId = screen.modes.find(({ id }) => id === text.trim());
    if (modeWithId) return modeWithId;

    const query = parseModeQuery(text);
    const currentMode = getCurrentMode(screen);
    const sizeMatches = filterBySize(screen.modes, query);
    const rateMatches =
        query.refreshHz === undefined
            ? filterByFirstMatch(sizeMatches, [(mode) => isSameRate(mode.refreshHz, currentMode.refreshHz), () => true])
            : filterByRate(sizeMatches, query.refreshHz);
    const matches = filterByFirstMatch(rateMatches, [(mode) => mode.isHiDpi === currentMode.isHiDpi, () => true]);
    if (matches.length === 1) return matches[0]!;

    if (matches.length > 1) {
        const hasDistinctLabels = new Set(matches.map(formatMode)).size === matches.length;
        const choices = matches.map((mode) => (hasDistinctLabels ? formatMode(mode) : mode.id));
        throw new Error(`"${text}" matches several modes. Choose one of: ${choices.join(", ")}.`);
    }
    const hint = sizeMatches.length
        ? `It has ${sizeMatches.map(formatMode).join(", ")}.`
        : "See: npm run helper -- list";
    throw new Error(`Mode not available: ${formatName(screen.name)} has no "${text}". ${hint}`);
}
