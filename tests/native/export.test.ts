import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runInNewContext } from "node:vm";

import { EXPO_CLI_PATH, runNode } from "@/dev/expoCli";
import { createSampleProps } from "@/dev/quickPanel/sampleProps";
import { loadWidget } from "@/dev/quickPanel/widgetRuntime";

import { listTexts } from "./widgetTree";

const MAX_BYTECODE_BYTE_COUNT = 5_500_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "rezmote-export-"));

function readBundleFile(variant, platform, extension) {
    const bundleDirectory = path.join(outputDirectory, variant, "_expo/static/js", platform);
    const fileNames = readdirSync(bundleDirectory).filter((fileName) => fileName.endsWith(extension));
    expect(fileNames).toHaveLength(1);
    return readFileSync(path.join(bundleDirectory, fileNames[0]));
}

beforeAll(async () => {
    const runExport = (variant, option) =>
        runNode([EXPO_CLI_PATH, "export", option, "--output-dir", path.join(outputDirectory, variant)]);
    await runExport("bytecode", "--source-maps");
    await runExport("source", "--no-bytecode");
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("%s bundle", (platform) => {
    const readSourcePaths = () => JSON.parse(readBundleFile("bytecode", platform, ".map")).sources;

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
        const byteCount = readBundleFile("bytecode", platform, ".hbc").length;
        process.stdout.write(`${platform} Hermes bytecode: ${(byteCount / 1e6).toFixed(2)} MB\n`);
        expect(byteCount).toBeLessThanOrEqual(MAX_BYTECODE_BYTE_COUNT);
    });

    test("carries a widget layout that runs in the widget runtime", async () => {
        const source = readBundleFile("source", platform, ".js").toString();
        const [layoutLiteral] = /(["'`])function\(props,environment\)(?:\\.|(?!\1)[^\\])*\1/.exec(source);
        const renderWidget = await loadWidget(platform, runInNewContext(layoutLiteral));
        expect(listTexts(renderWidget(createSampleProps(), {}))).toContain("Presenting");
    });
});
