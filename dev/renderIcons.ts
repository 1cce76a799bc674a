/** Renders assets/mark.svg to the PNG files that app.json names. Run it with `npx tsx dev/renderIcons.ts`. */
import { readFile } from "node:fs/promises";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const ASSET_DIRECTORY = path.join(__dirname, "../assets");
const IMAGE_SIZE_PX = 1024;
/** Keeps the mark inside the 66 dp circle that no mask crops from a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.66;

const images = [
    { fileName: "icon.png", scale: 1, background: "radial-gradient(circle at 50% 20%, #10203f, #000000 85%)" },
    { fileName: "adaptive-icon.png", scale: ADAPTIVE_SCALE },
    { fileName: "adaptive-icon-monochrome.png", scale: ADAPTIVE_SCALE, filter: "brightness(0) invert(1)" },
    { fileName: "splash-icon.png", scale: 1 },
];

async function renderIcons(): Promise<void> {
    const mark = await readFile(path.join(ASSET_DIRECTORY, "mark.svg"), "utf8");
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const { fileName, scale, background = "none", filter = "none" } of images) {
        await page.setContent(`<!doctype html>
            <style>
                body { margin: 0; background: ${background} }
                svg { display: block; scale: ${scale}; filter: ${filter} }
            </style>
            ${mark}`);
        await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
