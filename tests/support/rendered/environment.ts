/** Prepares Jest for the whole app. Import it before any app module, so that its mocks apply to them. */
import { execFileSync } from "node:child_process";
import { format } from "node:util";

import { cleanup } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

jest.mock("@/global.css", () => ({}));
jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => undefined),
    notificationAsync: jest.fn(async () => undefined),
    selectionAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-constants", () => ({ expoConfig: jest.requireActual("@/app.json").expo }));
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Jest has no layout engine. The list is tall enough for every mode of one fake desk screen.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ width: 390, height: 1300 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1300 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });
jest.setTimeout(120_000);
// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 12;

/** What Metro compiles from global.css, so that class names become styles as they do on a phone. */
const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli.js"), "--input", "global.css"], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
});

/** NativeWind reports its warnings through `console.log`. */
const CONSOLE_METHODS = ["error", "warn", "log"] as const;
const IGNORED_MESSAGES = [
    // NativeWind registers every core component, used or not.
    "ImageBackground is deprecated",
    // @gorhom/bottom-sheet passes dependency lists to Reanimated's hooks, and needs a native view tag.
    "Dependencies should only be used on the web",
    "Couldn't find the scrollable node handle id",
    // A Switch that returns to its old value sends a command to its native view.
    "dispatchCommand was called with a ref that isn't a native component",
];
const consoleMessages: string[] = [];

/** Removes and returns the console output so far. Output that is left when a test ends fails that test. */
export function takeConsoleMessages(): string[] {
    return consoleMessages.splice(0).filter((message) => !IGNORED_MESSAGES.some((text) => message.includes(text)));
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2026, 2, 10, 14, 30) });
    jest.clearAllMocks();
    for (const method of CONSOLE_METHODS) {
        jest.spyOn(console, method).mockImplementation((...values) => void consoleMessages.push(format(...values)));
    }
    setupAllComponents();
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] });
});

afterEach(async () => {
    await cleanup();
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
    expect(takeConsoleMessages()).toEqual([]);
});
