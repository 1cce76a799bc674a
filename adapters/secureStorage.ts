import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "@/types/adapters";

/** Keeps pairing secrets out of backups and device transfers. The app connects only while the phone is unlocked. */
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
