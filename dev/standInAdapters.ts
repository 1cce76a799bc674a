import AsyncStorage from "@react-native-async-storage/async-storage";

import { cryptoPrimitives } from "@/adapters/cryptoPrimitives";
import { openWebSocket } from "@/adapters/webSocket";
import type { Adapters } from "@/types/adapters";

import { createPollingDiscovery } from "./pollingDiscovery";
import { DISCOVERY_PATH, QUICK_PANEL_STORAGE_KEY, SECRET_STORAGE_PREFIX } from "./previewInterface";

/** The socket, crypto and key-value adapters are the real ones, since they also work in a browser. */
export const standInAdapters: Adapters = {
    deviceName: "Rezmote preview",
    openSocket: openWebSocket,
    // `npm run dev` serves the resource on a port of its own; an exported preview reads it from its own origin.
    discovery: createPollingDiscovery(process.env.EXPO_PUBLIC_DISCOVERY_URL ?? DISCOVERY_PATH),
    secretStorage: {
        getItem: (key) => AsyncStorage.getItem(SECRET_STORAGE_PREFIX + key),
        setItem: (key, value) => AsyncStorage.setItem(SECRET_STORAGE_PREFIX + key, value),
        removeItem: (key) => AsyncStorage.removeItem(SECRET_STORAGE_PREFIX + key),
    },
    keyValueStorage: AsyncStorage,
    crypto: cryptoPrimitives,
    writeQuickPanelSnapshot: (props) => void AsyncStorage.setItem(QUICK_PANEL_STORAGE_KEY, JSON.stringify(props)),
};
