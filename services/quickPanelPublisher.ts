import { buildQuickPanelProps } from "@/domain/quickPanel";
import { findLastUsedComputer, getAppSettings } from "@/stores/appSettings";
import type { Stores } from "@/stores/createStores";
import { getRecords } from "@/stores/recordStore";
import { findCachedScreens, getScreenViews } from "@/stores/screens";
import type { Adapters } from "@/types/adapters";
import type { QuickPanelProps } from "@/types/quickPanel";

function getQuickPanelProps(stores: Stores): QuickPanelProps {
    const computer = findLastUsedComputer(getRecords(stores.computers), getAppSettings(stores));
    if (!computer) return buildQuickPanelProps(null);
    return buildQuickPanelProps({
        computer: { id: computer.id, name: computer.name },
        screens: getScreenViews(stores, computer.id) ?? [],
        updatedAt: findCachedScreens(stores, computer.id)?.cachedAt ?? computer.lastSeenAt,
    });
}

/** Publishes the widget's props now and whenever they change. Call after hydration. */
export function startQuickPanelPublisher(stores: Stores, writeSnapshot: Adapters["writeQuickPanelSnapshot"]): void {
    let publishedJson: string | null = null;
    let isScheduled = false;

    function publish(): void {
        isScheduled = false;
        const props = getQuickPanelProps(stores);
        const json = JSON.stringify(props);
        if (json === publishedJson) return;
        writeSnapshot(props);
        publishedJson = json;
    }

    /** One action changes several stores; a microtask publishes their result once. */
    function schedulePublish(): void {
        if (isScheduled) return;
        isScheduled = true;
        Promise.resolve()
            .then(publish)
            .catch((error: unknown) => console.warn("Quick panel snapshot was not written", error));
    }

    const { computers, appSettings, screenCache, knownScreens, labels, hiddenModes, recents } = stores;
    for (const store of [computers, appSettings, screenCache, knownScreens, labels, hiddenModes, recents]) {
        store.subscribe(schedulePublish);
    }
    schedulePublish();
}
