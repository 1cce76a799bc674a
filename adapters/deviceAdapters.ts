import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "@/types/adapters";
import { quickPanelWidget } from "@/widgets/quickPanel";

import { cryptoPrimitives } from "./cryptoPrimitives";
import { deviceName } from "./deviceName";
import { secureStorage } from "./secureStorage";
import { openWebSocket } from "./webSocket";
import { zeroconfDiscovery } from "./zeroconfDiscovery";

export const deviceAdapters: Adapters = {
    deviceName,
    openSocket: openWebSocket,
    discovery: zeroconfDiscovery,
    secretStorage: secureStorage,
    keyValueStorage: AsyncStorage,
    crypto: cryptoPrimitives,
    writeQuickPanelSnapshot: (props) => quickPanelWidget.updateSnapshot(props),
};
