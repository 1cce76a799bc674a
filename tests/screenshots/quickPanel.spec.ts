import { expect, test } from "@playwright/test";

import { createDeskScreens, createMode, createScreen } from "@/dev/fakeDesk";
import { drawWidgetPage } from "@/dev/quickPanel/drawWidgetPage";
import { createSampleProps, createScreenGridProps } from "@/dev/quickPanel/sampleProps";
import { loadWidget } from "@/dev/quickPanel/widgetRuntime";
import { buildQuickPanelProps } from "@/domain/quickPanel";

const [monitor, laptop, television] = createDeskScreens();
const portraitMonitor = createScreen({
    id: "s4",
    name: "Portrait",
    origin: [2560, -240],
    modes: [createMode(1080, 1920)],
});

const states = {
    "three-screens": createSampleProps(),
    "one-screen": createSampleProps({ screens: [monitor] }),
    "two-screens": createSampleProps({ screens: [monitor, laptop] }),
    "four-screens": createScreenGridProps(4, 2),
    "six-screens": createScreenGridProps(6, 3),
    "mirrored-and-portrait": createSampleProps({
        screens: [monitor, { ...television, origin: [0, 0] }, portraitMonitor],
    }),
    "long-names": createSampleProps({
        computerName: "Conference room workstation, third floor",
        screens: [{ ...monitor, name: "The wide monitor next to the back window" }, laptop, television],
        labels: { "1920x1080@60": "Presenting to the whole office" },
    }),
    "no-recents": createSampleProps({ recents: {} }),
    "no-screens": createSampleProps({ screens: [] }),
    "no-computer": buildQuickPanelProps(null),
};

/** Returns the text of each stack whose children are taller or wider than it. */
function findOverflowingStacks(elements) {
    return elements
        .filter((element) => element.style.display === "flex")
        .filter((stack) => stack.scrollHeight > stack.clientHeight + 1 || stack.scrollWidth > stack.clientWidth + 1)
        .map((stack) => stack.textContent);
}

/** Returns the text of each element that reaches into the widget's margin of 9 points. */
function findClippedElements(elements) {
    return elements
        .filter((element) => element.children.length === 0)
        .filter((element) => {
            const bounds = element.getBoundingClientRect();
            const widgetBounds = element.closest(".widget").getBoundingClientRect();
            return bounds.top < widgetBounds.top + 9 || bounds.bottom > widgetBounds.bottom - 9;
        })
        .map((element) => element.textContent);
}

for (const platform of ["ios", "android"]) {
    test.describe(`Quick panel on ${platform}`, () => {
        // One worker builds the widget runtime once for all states.
        test.describe.configure({ mode: "default" });
        test.use({ viewport: { width: 800, height: 700 } });

        let renderWidget;
        test.beforeAll(async () => {
            renderWidget = await loadWidget(platform);
        });

        for (const [stateName, props] of Object.entries(states)) {
            test(`${stateName} fits every size`, async ({ page }) => {
                await page.setContent(drawWidgetPage(platform, renderWidget, props));
                await page.locator("body").screenshot({ path: `screenshots/quick-panel/${platform}-${stateName}.png` });

                const elements = page.locator(".widget div");
                expect(await elements.evaluateAll(findOverflowingStacks)).toEqual([]);
                expect(await elements.evaluateAll(findClippedElements)).toEqual([]);
            });
        }
    });
}
