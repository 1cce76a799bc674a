import fc from "fast-check";
import { formatExec, parseExec } from "./desktopExec";

test.each([
    ["/opt/my apps/node", '"/opt/my apps/node"'],
    ["100%", '"100%%"'],
    ["$HOME", String.raw`"\\$HOME"`],
    ['a"b', String.raw`"a\\"b"`],
    ["a\\b", String.raw`"a\\\\b"`],
    ["a\nHidden=true", String.raw`"a\nHidden=true"`],
])("formats the argument %j as the specification requires", (argument, expectedValue) => {
    expect(formatExec([argument])).toBe(expectedValue);
});

test("parses a value that a desktop's editor rewrote with fewer quotes", () => {
    expect(parseExec('/usr/bin/node "/my apps/main.js"  start')).toEqual([
        "/usr/bin/node",
        "/my apps/main.js",
        "start",
    ]);
});

test("parses any formatted command line back to the same arguments", () => {
    const argument = fc.string({ unit: fc.constantFrom(..."ans \"'`$%&\\\n\r\t=é画") });
    fc.assert(
        fc.property(fc.array(argument), (commandLine) => {
            expect(parseExec(formatExec(commandLine))).toEqual(commandLine);
        }),
        { seed: 1, numRuns: 500 },
    );
});
