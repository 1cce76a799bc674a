import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_CLI_PATH, runNode } from "@/dev/expoCli";
import { compileLayout } from "@/dev/quickPanel/widgetRuntime";

const MAX_BYTECODE_BYTE_COUNT = 5_500_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "rezmote-export-"));

function readBundleFile(platform, extension) {
    const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
    const fileNames = readdirSync(bundleDirectory).filter((fileName) => fileName.endsWith(extension));
    expect(fileNames).toHaveLength(1);
    return readFileSync(path.join(bundleDirectory, fileNames[0]));
}

beforeAll(() => runNode([EXPO_CLI_PATH, "export", "--source-maps", "--output-dir", outputDirectory]));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("%s bundle", (platform) => {
    const readSourcePaths = () => JSON.parse(readBundleFile(platform, ".map")).sources;

    test("contains the app, the device adapters and its own widget layout", () => {
        const expectedPaths = [
            "/app/App.tsx",
            "/adapters/deviceAdapters.ts",
            `/widgets/quickPanelLayout.${platform}.tsx`,
        ];
        expect(readSourcePaths()).toEqual(expect.arrayContaining(expectedPaths));
    });

    test("contains no dev, test, benchmark or helper file", () => {
        const isExcludedPath = (sourcePath) => /^\/(dev|tests|benchmarks|helper)\/|\.test\.tsx?$/.test(sourcePath);
        expect(readSourcePaths().filter(isExcludedPath)).toEqual([]);
    });

    test("is at most 5.5 MB of Hermes bytecode", () => {
        const byteCount = readBundleFile(platform, ".hbc").length;
        process.stdout.write(`${platform} Hermes bytecode: ${(byteCount / 1e6).toFixed(2)} MB\n`);
        expect(byteCount).toBeLessThanOrEqual(MAX_BYTECODE_BYTE_COUNT);
    });

    test("carries the same widget layout that the layout tests evaluate", async () => {
        expect(readBundleFile(platform, ".hbc").includes(await compileLayout(platform))).toBe(true);
    });
});
