import type { Page } from "@playwright/test";

import type { Endpoint } from "@/types/adapters";

export interface PageGuard {
    /** Permits connections to a helper that the test started itself. */
    allowEndpoint(endpoint: Endpoint): void;
    /** Permits console errors and uncaught errors that the test provokes. */
    allowError(pattern: RegExp): void;
    getViolations(): string[];
}

/** Chromium logs this itself whenever a helper is down; the host is still checked. */
const SOCKET_FAILURE_PATTERN = /^WebSocket connection to '.*' failed/;

/** Records errors, and requests to any host other than the preview and the allowed endpoints. */
export function createPageGuard(page: Page, previewOrigin: string): PageGuard {
    const allowedHosts = new Set([new URL(previewOrigin).host]);
    const allowedPatterns = [SOCKET_FAILURE_PATTERN];
    const errorTexts: string[] = [];
    const requestedUrls: URL[] = [];

    page.on("console", (message) => message.type() === "error" && errorTexts.push(message.text()));
    page.on("pageerror", (error) => errorTexts.push(error.stack ?? error.message));
    page.on("request", (request) => requestedUrls.push(new URL(request.url())));
    page.on("websocket", (webSocket) => requestedUrls.push(new URL(webSocket.url())));

    return {
        allowEndpoint: ({ address, port }) => void allowedHosts.add(`${address}:${port}`),
        allowError: (pattern) => void allowedPatterns.push(pattern),
        getViolations: () => [
            ...errorTexts.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
            // `data:` and `blob:` URLs have no host.
            ...requestedUrls.filter(({ host }) => host && !allowedHosts.has(host)).map((url) => `Request to ${url}`),
        ],
    };
}
