const transformedPackages = [
    "react-native",
    "@react-native(?!/babel-preset)",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@gorhom",
    "@shopify/flash-list",
    "sonner-native",
    "lucide-react-native",
    "nativewind",
    "@noble",
    "env-paths",
];

const commonOptions = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/(system|native|conformance)/"],
    transformIgnorePatterns: [
        `/node_modules/(?!(${transformedPackages.join("|")}))`,
        "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
};

/** The presets leave out the React Compiler, which Metro runs on the project's own files. */
const createCompilerTransform = (platform) => [
    "babel-jest",
    { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
];

/** `*.test.tsx` files render components, once under each platform's preset. */
const createPlatformProject = (platform) => ({
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    transform: { "\\.mjs$": "babel-jest", "^(?!.*node_modules).*\\.tsx?$": createCompilerTransform(platform) },
    moduleNameMapper: { ...commonOptions.moduleNameMapper, "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
});

/** `*.test.ts` files run in plain Node. */
const nodeProject = {
    ...commonOptions,
    displayName: "node",
    testEnvironment: "node",
    testMatch: ["**/*.test.ts"],
    transform: { "\\.(m?js|tsx?)$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
};

module.exports = { projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")] };
