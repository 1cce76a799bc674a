import { readFileSync } from "node:fs";

import type { QuickPanelProps } from "@/types/quickPanel";

import { drawGlanceTree } from "./drawGlanceTree";
import { drawSwiftUiTree } from "./drawSwiftUiTree";
import type { RenderWidget, WidgetPlatform } from "./widgetRuntime";
import { WIDGET_SIZES } from "./widgetSizes";

const PLATFORMS = {
    ios: { name: "iOS", drawTree: drawSwiftUiTree },
    android: { name: "Android", drawTree: drawGlanceTree },
};

/** Inter stands in for the system fonts. It is slightly wider than both, so text that fits here fits on a phone. */
function createFontFace(styleName: string): string {
    const font = readFileSync(
        require.resolve(`@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`),
        "base64",
    );
    const weight = parseInt(styleName, 10);
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
}

/** Returns an HTML page with an approximate picture of the widget at each size, drawn from the runtime's node tree. */
export function drawWidgetPage(platform: WidgetPlatform, renderWidget: RenderWidget, props: QuickPanelProps): string {
    const { name, drawTree } = PLATFORMS[platform];
    const figures = WIDGET_SIZES[platform].map(
        ({ label, width, height, environment }) => `
            <figure>
                <div class="widget" style="width: ${width}px; height: ${height}px">
                    ${drawTree(renderWidget(props, environment))}
                </div>
                <figcaption>${label}, ${width} × ${height}</figcaption>
            </figure>`,
    );
    return `<!doctype html>
        <style>
            ${["400Regular", "500Medium", "600SemiBold", "700Bold"].map(createFontFace).join("")}
            * { box-sizing: border-box; margin: 0 }
            body { width: max-content; padding: 24px; font: 12px/1.2 Inter; color: #cbd5e1;
                background: linear-gradient(160deg, #334155, #1e3050 50%, #111a2e) }
            main { display: grid; grid-template-columns: auto auto; gap: 20px 24px; margin-top: 16px }
            figcaption { margin-top: 8px }
            .widget { border-radius: 22px; overflow: hidden }
        </style>
        <p>Approximate picture of the ${name} Quick panel, drawn in a browser. Not a device screenshot.</p>
        <main>${figures.join("")}</main>`;
}
