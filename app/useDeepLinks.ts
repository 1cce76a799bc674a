import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { addEventListener } from "expo-linking";
import { useEffect, useState } from "react";

import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import { resolveLink, type LinkDestination } from "@/services/linkDestination";
import type { RouteParams, StackRoute } from "@/types/navigation";

function showLinkMessage(destination: LinkDestination | null): void {
    if (destination?.message) showToast({ tone: "info", message: destination.message });
}

/** Follows links that arrive while the app is open, and returns the initial stack for the link that started it. */
export function useDeepLinks(
    initialUrl: string | null,
    navigationRef: NavigationContainerRefWithCurrent<RouteParams>,
): StackRoute[] | undefined {
    const { stores } = useServices();
    const [initialDestination] = useState(() => (initialUrl ? resolveLink(stores, initialUrl) : null));
    useEffect(() => showLinkMessage(initialDestination), [initialDestination]);

    useEffect(() => {
        const subscription = addEventListener("url", ({ url }) => {
            const destination = resolveLink(stores, url);
            if (destination) navigationRef.reset({ index: destination.routes.length - 1, routes: destination.routes });
            showLinkMessage(destination);
        });
        return () => subscription.remove();
    }, [stores, navigationRef]);

    return initialDestination?.routes;
}
