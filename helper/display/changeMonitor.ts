import type { Screen } from "@rezmote/protocol";

import type { DisplayBackend } from "../backends/types";

export interface ChangeMonitor {
    subscribe(listener: () => void): () => void;
    /** Takes every listing that a caller receives, so that a change undone between two checks is still reported. */
    observe(screens: Screen[]): void;
    stop(): void;
}

/** Long enough for one burst of events, and well inside the 100 ms in which a phone is to be told. */
export const DEBOUNCE_MS = 20;
export const POLL_INTERVAL_MS = 2000;
export const RECONNECT_INTERVAL_MS = 500;

/**
 * Calls the listeners when the result of `getScreens` changes. Checks after the backend's events, by polling where it
 * has none, and repeatedly while the display server is unreachable. Does nothing without a listener.
 */
export function createChangeMonitor(backend: DisplayBackend, getScreens: () => Promise<Screen[]>): ChangeMonitor {
    const subscriptions = new Set<{ listener: () => void }>();
    let scheduledCheck: { timer: NodeJS.Timeout; delayMs: number } | undefined;
    let lastListing: string | undefined;
    let hasChanged = false;

    function cancelCheck(): void {
        clearTimeout(scheduledCheck?.timer);
        scheduledCheck = undefined;
    }

    /** A scheduled check is never postponed, so a continuous stream of events cannot starve the listeners. */
    function scheduleCheck(delayMs: number): void {
        if (subscriptions.size === 0 || (scheduledCheck && scheduledCheck.delayMs <= delayMs)) return;
        cancelCheck();
        scheduledCheck = { timer: setTimeout(() => void checkForChange(), delayMs), delayMs };
    }

    function recordListing(screens: Screen[]): void {
        const listing = JSON.stringify(screens);
        hasChanged ||= lastListing !== undefined && listing !== lastListing;
        lastListing = listing;
    }

    async function checkForChange(): Promise<void> {
        cancelCheck();
        try {
            recordListing(await getScreens());
        } catch {
            // A client that asked during the outage received no screens, so the recovery counts as a change.
            hasChanged = true;
            scheduleCheck(RECONNECT_INTERVAL_MS);
            return;
        }
        if (!backend.setChangeListener || backend.requiresPolling?.()) scheduleCheck(POLL_INTERVAL_MS);
        if (!hasChanged) return;
        hasChanged = false;
        for (const { listener } of [...subscriptions]) listener();
    }

    backend.setChangeListener?.(() => scheduleCheck(DEBOUNCE_MS));

    return {
        subscribe(listener) {
            const subscription = { listener };
            subscriptions.add(subscription);
            if (subscriptions.size === 1) void checkForChange();
            return () => {
                subscriptions.delete(subscription);
                if (subscriptions.size === 0) cancelCheck();
            };
        },
        observe(screens) {
            recordListing(screens);
            if (subscriptions.size === 0) hasChanged = false;
            if (hasChanged) scheduleCheck(DEBOUNCE_MS);
        },
        stop() {
            subscriptions.clear();
            cancelCheck();
        },
    };
}
