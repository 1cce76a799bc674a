/** What the phone's system does around the app, through the dev entry point's stand-ins. */
import type { Page } from "@playwright/test";

import { INITIAL_LINK_PARAMETER, LINK_EVENT, QUICK_PANEL_STORAGE_KEY } from "@/dev/previewInterface";
import type { QuickPanelProps } from "@/types/quickPanel";

/** Starts the app from a `rezmote://` link, keeping its stored data. */
export async function openColdLink(page: Page, link: string): Promise<void> {
    await page.goto(`/?${new URLSearchParams({ [INITIAL_LINK_PARAMETER]: link })}`);
}

/** Delivers a `rezmote://` link to the running app. */
export async function openWarmLink(page: Page, link: string): Promise<void> {
    await page.evaluate(({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })), {
        type: LINK_EVENT,
        detail: link,
    });
}

/** Moves the app to the background or the foreground, as `AppState` sees it. */
export async function setAppState(page: Page, appState: "active" | "background"): Promise<void> {
    await page.evaluate(
        (value) => {
            Object.defineProperty(document, "visibilityState", { value, configurable: true });
            document.dispatchEvent(new Event("visibilitychange"));
        },
        appState === "active" ? "visible" : "hidden",
    );
}

/** Returns the props that the app last published to the widget. */
export async function readQuickPanelProps(page: Page): Promise<QuickPanelProps | null> {
    return JSON.parse(await page.evaluate((key) => localStorage.getItem(key) ?? "null", QUICK_PANEL_STORAGE_KEY));
}
