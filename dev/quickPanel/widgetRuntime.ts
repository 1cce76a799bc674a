import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createContext, runInContext, runInNewContext } from "node:vm";

import { transformFileAsync } from "@babel/core";
import type { WidgetEnvironment } from "expo-widgets";

import type { QuickPanelProps } from "@/types/quickPanel";

import { REPOSITORY_ROOT, runNode } from "../expoCli";
import type { WidgetNode } from "./widgetNode";

export type WidgetPlatform = "ios" | "android";
export type RenderWidget = (props: QuickPanelProps, environment: Partial<WidgetEnvironment>) => WidgetNode;

export const WIDGET_SCRIPT_DIRECTORY = path.join(path.dirname(require.resolve("expo-widgets/package.json")), "scripts");

/** Builds the JavaScript runtime that the native build embeds in the widget process. */
async function buildRuntime(platform: WidgetPlatform): Promise<string> {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), "rezmote-widget-runtime-"));
    const bundlePath = path.join(outputDirectory, "runtime.js");
    try {
        await runNode([path.join(WIDGET_SCRIPT_DIRECTORY, "build-bundle.mjs"), REPOSITORY_ROOT, platform, bundlePath]);
        return await readFile(bundlePath, "utf8");
    } finally {
        await rm(outputDirectory, { recursive: true });
    }
}

/** Returns the source string into which the app's Babel configuration turns the layout. */
export async function compileLayout(platform: WidgetPlatform): Promise<string> {
    const caller = { name: "metro", platform, engine: "hermes", isDev: false, supportsReactCompiler: true };
    const layoutPath = path.join(REPOSITORY_ROOT, `widgets/quickPanelLayout.${platform}.tsx`);
    const result = await transformFileAsync(layoutPath, { cwd: REPOSITORY_ROOT, envName: "production", caller });
    const exports = { renderQuickPanel: "" };
    runInNewContext(result?.code ?? "", { exports, require: () => ({}) });
    return exports.renderQuickPanel;
}

/** Loads a layout into expo-widgets' own runtime, as the widget process does. The default is the project's layout. */
export async function loadWidget(platform: WidgetPlatform, layoutSource?: string): Promise<RenderWidget> {
    const context = createContext({ console });
    runInContext(await buildRuntime(platform), context);
    context.__expoWidgetLayout = runInContext(`(${layoutSource ?? (await compileLayout(platform))})`, context);
    return context.__expoWidgetRender;
}
