import { homedir } from "node:os";
import path from "node:path";

import { collectOrigin, formatLoginArguments, parseDirectory, parseHost, parsePort } from "./options";
import { createProgram } from "./program";

afterEach(() => jest.restoreAllMocks());

test.each(["", "http", "-1", "1.5", "0x50", "65536"])("port %j is refused", (text) => {
    expect(() => parsePort(text)).toThrow("from 0 to 65535");
});

test("an empty host is refused instead of meaning every interface", () => {
    expect(() => parseHost(" ")).toThrow("Expected an address");
});

test("an origin is reduced to the form that browsers send", () => {
    expect(collectOrigin("HTTP://Localhost:8081/")).toEqual(["http://localhost:8081"]);
});

test.each(["*", "null", "localhost:8081"])("origin %j is refused", (text) => {
    expect(() => collectOrigin(text)).toThrow("Expected an origin");
});

test("a relative directory resolves against the directory in which npm was run", () => {
    jest.replaceProperty(process, "env", { npm_lifecycle_event: "helper", INIT_CWD: path.resolve("/projects") });

    expect(parseDirectory("state")).toBe(path.resolve("/projects/state"));
});

test("a leading tilde means the home directory", () => {
    expect(parseDirectory("~/state")).toBe(path.join(homedir(), "state"));
});

test("the login arguments reproduce the options with pairing closed", () => {
    const options = {
        host: "::1",
        port: 5000,
        advertise: false,
        stateDirectory: path.resolve("/my state"),
        allowOrigin: ["http://localhost:8081", "http://localhost:8082"],
        pairing: true,
    };
    const program = createProgram();

    program.parseOptions(formatLoginArguments(options));

    expect(program.opts()).toEqual({ ...options, pairing: false });
});
