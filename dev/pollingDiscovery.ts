import type { Discovery } from "@/types/adapters";

import type { DiscoveryState } from "./previewInterface";

const POLL_INTERVAL_MS = 500;

/** Stands in for mDNS, which a browser lacks, by polling a `DiscoveryState` at `url`. */
export function createPollingDiscovery(url: string): Discovery {
    const fetchState = (): Promise<DiscoveryState> =>
        fetch(url)
            .then((response) => response.json())
            .catch(() => ({ access: "unknown", helpers: [] }));

    return {
        checkAccess: async () => (await fetchState()).access,

        startScan({ onChange, onAccessDenied }) {
            let isStopped = false;
            let previousJson = "";

            async function pollState(): Promise<void> {
                const state = await fetchState();
                const json = JSON.stringify(state);
                if (isStopped || json === previousJson) return;
                previousJson = json;
                if (state.access === "denied") onAccessDenied();
                else onChange(state.helpers);
            }

            void pollState();
            const timer = setInterval(pollState, POLL_INTERVAL_MS);
            return () => {
                isStopped = true;
                clearInterval(timer);
            };
        },
    };
}
