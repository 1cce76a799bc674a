import * as Linking from "expo-linking";
import { TextInput } from "react-native";

import { INITIAL_LINK_PARAMETER, LINK_EVENT, OPEN_SETTINGS_EVENT } from "./previewInterface";

/** In a browser expo-linking reports only the page's own URL, and `openSettings` throws. */
function installLinkingShim(): void {
    Object.assign(Linking, {
        getInitialURL: async () => new URLSearchParams(window.location.search).get(INITIAL_LINK_PARAMETER),
        addEventListener(_type: "url", listener: Linking.URLListener) {
            const handleLink = (event: Event): void => listener({ url: (event as CustomEvent<string>).detail });
            window.addEventListener(LINK_EVENT, handleLink);
            return { remove: () => window.removeEventListener(LINK_EVENT, handleLink) };
        },
        async openSettings() {
            console.info("A phone would open the system settings. Type `allow` in the `npm run dev` terminal.");
            window.dispatchEvent(new Event(OPEN_SETTINGS_EVENT));
        },
    });
}

/** The bottom sheet's text input calls `currentlyFocusedInput` on blur; react-native-web has only the older name. */
function installTextInputShim(): void {
    Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

/** A phone draws no outline around a focused input, and dragging over text does not select it. */
function installStyleShim(): void {
    const style = document.createElement("style");
    style.textContent = "input, textarea { outline: none } body { user-select: none }";
    document.head.append(style);
}

export function installBrowserShims(): void {
    installLinkingShim();
    installTextInputShim();
    installStyleShim();
}
