import { getErrorMessage } from "../errors";

/** Control characters, line separators and the marks that reorder bidirectional text. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const MAX_NAME_LENGTH = 60;

function sanitizeText(text: string): string {
    return text.replace(UNSAFE_CHARACTERS, "\uFFFD");
}

/** Shortens a name that a phone or a monitor chose. */
export function formatName(name: string): string {
    const characters = [...name.trim()];
    if (characters.length === 0) return "(unnamed)";
    return characters.slice(0, MAX_NAME_LENGTH).join("") + (characters.length > MAX_NAME_LENGTH ? "…" : "");
}

/** Aligns `rows` in columns. A column that is empty throughout is left out. */
export function formatTable(rows: string[][], indentation = ""): string[] {
    const widths = (rows[0] ?? []).map((_, index) => Math.max(...rows.map((row) => row[index]?.length ?? 0)));
    return rows.map((row) => {
        const cells = row.flatMap((cell, index) => (widths[index] ? cell.padEnd(widths[index]) : []));
        return (indentation + cells.join("  ")).trimEnd();
    });
}

/** All text output goes through here or `printError`, so no name can move the cursor or forge a line. */
export function printLines(lines: string[]): void {
    console.log(lines.map(sanitizeText).join("\n"));
}

/** JSON.stringify escapes only U+0000 to U+001F; terminals also act on the controls above them. */
export function printJson(value: unknown): void {
    const escapeCharacter = (character: string): string =>
        `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
    console.log(JSON.stringify(value).replace(UNSAFE_CHARACTERS, escapeCharacter));
}

export function printError(message: string): void {
    console.error(sanitizeText(message.replace(/\s*\n\s*/g, " ")));
}

export function reportError(context: string, error: unknown): void {
    printError(`${context}: ${getErrorMessage(error)}`);
}
