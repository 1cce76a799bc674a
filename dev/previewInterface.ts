/** The names and formats through which `npm run dev` and the browser tests control the dev entry point. */
import type { DiscoveredHelper, LocalNetworkAccess } from "@/types/adapters";

/** The JSON resource that the discovery stand-in polls. */
export interface DiscoveryState {
    access: LocalNetworkAccess;
    helpers: DiscoveredHelper[];
}

export const DISCOVERY_PATH = "/discovery.json";

/** `/?link=<URL-encoded link>` starts the app as that link would on a phone. */
export const INITIAL_LINK_PARAMETER = "link";

/** A `CustomEvent` on `window` whose `detail` is a link for the running app. */
export const LINK_EVENT = "rezmote:link";

/** The storage key of the props that the app last published to the Quick panel. */
export const QUICK_PANEL_STORAGE_KEY = "dev.quickPanel";

export const SECRET_STORAGE_PREFIX = "dev.secret.";
