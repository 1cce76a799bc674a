import * as Linking from "expo-linking";
import { TextInput } from "react-native";

import { INITIAL_LINK_PARAMETER, LINK_EVENT } from "./previewInterface";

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
        },
    });
}

/** The bottom sheet's text input calls `currentlyFocusedInput` on blur; react-native-web has only the older name. */
function installTextInputShim(): void {
    Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

/**
 * A phone draws no outline around a focused input, and dragging over text does not select it. Its switch is larger
 * than react-native-web's, with the thumb inside the track.
 */
const PHONE_STYLES = `
    input, textarea { outline: none }
    body { user-select: none }
    div:has(> input[role="switch"]) { width: 51px !important; height: 31px !important }
    div:has(> input[role="switch"]:disabled) { opacity: 0.5 }
    div:has(> input[role="switch"]) > div:first-child { height: 100%; border-radius: 16px !important }
    div:has(> input[role="switch"]) > div:nth-child(2) {
        width: 27px !important; height: 27px !important; margin: 2px !important; left: 0; box-shadow: none !important
    }
    div:has(> input[role="switch"]:checked) > div:nth-child(2) { left: 20px }
`;

function installStyleShim(): void {
    const style = document.createElement("style");
    style.textContent = PHONE_STYLES;
    document.head.append(style);
}

export function installBrowserShims(): void {
    installLinkingShim();
    installTextInputShim();
    installStyleShim();
}
