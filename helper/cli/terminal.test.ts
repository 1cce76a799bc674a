import { formatName, formatTable, printJson, printLines } from "./terminal";

const HOSTILE_NAME = "\u001b[2J\u009b31m\u202eA\nPairing code: 000 000";

function captureOutput(print) {
    const log = jest.spyOn(console, "log").mockImplementation(() => undefined);
    print();
    const [[output]] = log.mock.calls;
    log.mockRestore();
    return output;
}

test("a name cannot inject an escape sequence or a line", () => {
    expect(captureOutput(() => printLines([HOSTILE_NAME]))).toBe("�[2J�31m�A�Pairing code: 000 000");
});

test("JSON output escapes the same characters and keeps their value", () => {
    const output = captureOutput(() => printJson({ name: HOSTILE_NAME }));

    expect(output).toMatch(/^[ -~]+$/);
    expect(JSON.parse(output)).toEqual({ name: HOSTILE_NAME });
});

test("a long name is cut between characters", () => {
    expect(formatName("📱".repeat(100))).toBe(`${"📱".repeat(60)}…`);
});

test("a table aligns its columns and drops an empty one", () => {
    const rows = [
        ["a", "", "first"],
        ["bcd", "", "second"],
    ];

    expect(formatTable(rows)).toEqual(["a    first", "bcd  second"]);
});
