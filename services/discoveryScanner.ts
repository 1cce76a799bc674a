import type { Stores } from "@/stores/createStores";
import type { Discovery, LocalNetworkAccess } from "@/types/adapters";

/** Runs one scan while the app is in the foreground and anyone needs it. Results go to the `discovery` store. */
export interface DiscoveryScanner {
    /** Returns the function that releases the scan. */
    requestScan(): () => void;
    /** Every call with true checks the permission again, since the user may have changed it. */
    setActive(isActive: boolean): void;
}

export function createDiscoveryScanner(stores: Stores, discovery: Discovery): DiscoveryScanner {
    let requestCount = 0;
    let isActive = false;
    let hasPrompted = false;
    let stopAdapterScan: (() => void) | null = null;

    function stopScan(): void {
        stopAdapterScan?.();
        stopAdapterScan = null;
        stores.discovery.setState({ helpers: [] });
    }

    function updateScan(): void {
        if (!isActive || requestCount === 0) return stopScan();
        stopAdapterScan ??= discovery.startScan({
            onChange: (helpers) => stores.discovery.setState({ helpers }),
            onAccessDenied: () => stores.discovery.setState({ access: "denied" }),
        });
    }

    /** Prompts once per run: Android's prompt pauses the app, so prompting on each return would loop. */
    async function checkAccess(): Promise<void> {
        if (!stopAdapterScan) return;
        const shouldPrompt = !hasPrompted;
        hasPrompted = true;
        const access = await discovery.checkAccess(shouldPrompt).catch((): LocalNetworkAccess => "unknown");
        const wasDenied = stores.discovery.getState().access === "denied";
        stores.discovery.setState({ access });
        if (wasDenied && access !== "denied") {
            stopScan();
            updateScan();
        }
    }

    return {
        requestScan() {
            requestCount++;
            updateScan();
            void checkAccess();
            return () => {
                requestCount--;
                updateScan();
            };
        },
        setActive(value) {
            isActive = value;
            updateScan();
            void checkAccess();
        },
    };
}
