import "@/global.css";

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { getInitialURL } from "expo-linking";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "@/context/ServicesContext";
import { createServices, type Services } from "@/services/createServices";
import type { Adapters } from "@/types/adapters";

import { AppShell } from "./AppShell";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

void preventAutoHideAsync();

interface Startup {
    services: Services;
    initialUrl: string | null;
}

async function startApp(adapters: Adapters): Promise<Startup> {
    const [services, initialUrl] = await Promise.all([createServices(adapters), getInitialURL()]);
    return { services, initialUrl };
}

/** Keeps the splash screen up until the fonts and stored data have loaded. It never waits for the network. */
export function App({ adapters }: { adapters: Adapters }): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const [startup, setStartup] = useState<Startup | null>(null);
    const isReady = startup !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => void startApp(adapters).then(setStartup), [adapters]);
    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={startup.services}>
                    <AppShell initialUrl={startup.initialUrl} />
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
