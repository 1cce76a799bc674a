/**
 * One user-perceived character: a flag, or a code point with its combining marks, skin tone, tag sequence and
 * zero-width-joined successors. Hermes has no Intl.Segmenter.
 */
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

export function splitCharacters(text: string): string[] {
    return text.match(CHARACTER_PATTERN) ?? [];
}

/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function normalizeWhitespace(text: string): string {
    return text.replace(/[\s\p{Cc}\u200B]+/gu, " ").trim();
}

/**
 * Converts the full-width and Arabic-Indic digits that some keypads type to ASCII, and removes the invisible
 * formatting characters that come with a paste.
 */
export function normalizeTypedText(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/\p{Cf}/gu, "")
        .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** `formatCount(3, "screen")` is "3 screens". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(" · ");
}
