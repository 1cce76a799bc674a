// The `Exec` value of the freedesktop.org Desktop Entry Specification has three layers of escaping:
// field codes (`%%`), argument quoting, and the escape sequences of every string value.

const STRING_ESCAPES: Record<string, string> = { "\\": "\\\\", "\n": "\\n", "\r": "\\r", "\t": "\\t" };
const STRING_UNESCAPES: Record<string, string> = { n: "\n", r: "\r", t: "\t", s: " " };
const ARGUMENT_PATTERN = /"((?:\\.|[^"\\])*)"|[^ ]+/gs;

export function formatExec(commandLine: string[]): string {
    return commandLine
        .map((argument) => `"${argument.replaceAll("%", "%%").replace(/["`$\\]/g, "\\$&")}"`)
        .join(" ")
        .replace(/[\\\n\r\t]/g, (character) => STRING_ESCAPES[character] ?? character);
}

export function parseExec(value: string): string[] {
    const unescapedValue = value.replace(/\\(.)/g, (_, character: string) => STRING_UNESCAPES[character] ?? character);
    return [...unescapedValue.matchAll(ARGUMENT_PATTERN)].map(([argument, quotedContent]) =>
        (quotedContent?.replace(/\\(.)/gs, "$1") ?? argument).replaceAll("%%", "%"),
    );
}
