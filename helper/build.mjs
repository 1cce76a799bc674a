// Bundles every `*.entry.ts` to `dist/<name>.js`. Running the TypeScript directly would cost about 20 MB more memory.
import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";
import writeFileAtomic from "write-file-atomic";

const ENTRY_SUFFIX = ".entry.ts";
const helperDirectory = import.meta.dirname;
const outputDirectory = path.join(helperDirectory, "dist");

const entryPoints = readdirSync(helperDirectory, { recursive: true })
    .filter((file) => file.endsWith(ENTRY_SUFFIX) && !file.startsWith("node_modules"))
    .map((file) => ({ in: path.join(helperDirectory, file), out: path.basename(file, ENTRY_SUFFIX) }));

const { outputFiles } = await build({
    absWorkingDir: helperDirectory,
    entryPoints,
    outdir: outputDirectory,
    // Otherwise protocol/ would use the root tsconfig.json, which extends Expo's.
    tsconfig: "tsconfig.json",
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    // koffi is native. The others serve one system or option, and cost memory on every other if they are bundled.
    external: ["koffi", "x11", "dbus-native", "plist", "@homebridge/ciao"],
    // V8 keeps the source text in memory.
    minify: true,
    write: false,
});

// Atomic, because each command rebuilds while a running helper may be loading one of these files.
mkdirSync(outputDirectory, { recursive: true });
for (const file of outputFiles) writeFileAtomic.sync(file.path, file.text, { fsync: false });
