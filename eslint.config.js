const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer imports only the layers after it. */
const layers = ["app", "components", "hooks", "context", "services", "stores", "domain", "protocol"];
const sharedDirectories = ["constants", "lib", "types"];
const appDirectories = [...layers.slice(0, -1), ...sharedDirectories, "adapters", "widgets"];
const productionPaths = [...appDirectories, "protocol", "helper", "index.ts"];

const except = (paths, excludedPaths) => paths.filter((path) => !excludedPaths.includes(path));

const zones = [
    ...layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) })),
    { target: sharedDirectories, from: except(layers, ["protocol"]) },
    { target: except(appDirectories, ["adapters"]), from: "adapters" },
    { target: except(productionPaths, ["adapters", "widgets"]), from: "widgets" },
    { target: ["helper", "protocol"], from: appDirectories },
    { target: except(productionPaths, ["helper"]), from: "helper" },
    { target: productionPaths, from: ["dev", "tests", "benchmarks"] },
];

const testFiles = ["**/*.test.{ts,tsx}", "tests/**"];

module.exports = defineConfig([
    globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results", "screenshots"]),
    expoConfig,
    { settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] } },
    { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: testFiles,
        rules: {
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/explicit-module-boundary-types": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": ["error", { zones }],
        },
    },
    {
        files: ["protocol/**"],
        ignores: testFiles,
        rules: { "no-restricted-imports": ["error", { patterns: ["node:*", "react", "react-native*", "expo*"] }] },
    },
]);
