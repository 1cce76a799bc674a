import { parseDeepLink } from "@/domain/deepLink";
import { findMode } from "@/domain/screenView";
import { findComputer } from "@/stores/computers";
import type { Stores } from "@/stores/createStores";
import { findCachedScreens } from "@/stores/screens";
import type { StackRoute } from "@/types/navigation";

export interface LinkDestination {
    routes: StackRoute[];
    /** Says why `routes` ends before the link's target. */
    message?: string;
}

/** Returns the navigation stack for `url` or for the nearest screen that exists; null if `url` has no destination. */
export function resolveLink(stores: Stores, url: string): LinkDestination | null {
    const link = parseDeepLink(url);
    if (!link) return null;
    const computersRoute: StackRoute = { name: "Computers" };
    if (link.type === "malformed") return { routes: [computersRoute], message: "This link is not valid" };

    const { computerId } = link;
    if (!findComputer(stores, computerId)) {
        return { routes: [computersRoute], message: "This computer is no longer paired" };
    }
    const routes: StackRoute[] = [computersRoute, { name: "Screens", params: { computerId } }];
    if (link.type === "screens") return { routes };

    const { screenId, modeId } = link;
    const cached = findCachedScreens(stores, computerId);
    const screen = cached?.screens.find(({ id }) => id === screenId);
    if (cached && !screen) return { routes, message: "This screen is not connected" };
    if (screen && !findMode(screen, modeId)) {
        return {
            routes: [...routes, { name: "ModeList", params: { computerId, screenId } }],
            message: "This mode is no longer available",
        };
    }
    return { routes: [...routes, { name: "Preview", params: { computerId, screenId, modeId } }] };
}
