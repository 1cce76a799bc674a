import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import type { RouteParams } from "@/types/navigation";

import { AddComputerScreen } from "./AddComputerScreen";
import { AppSettingsScreen } from "./AppSettingsScreen";
import { ComputerSettingsScreen } from "./ComputerSettingsScreen";
import { ComputersScreen } from "./ComputersScreen";
import { LabelEditorSheet } from "./LabelEditorSheet";
import { ModeListScreen } from "./ModeListScreen";
import { PairingCodeScreen } from "./PairingCodeScreen";
import { PresetEditorScreen } from "./PresetEditorScreen";
import { PresetPreviewSheet } from "./PresetPreviewSheet";
import { PreviewSheet } from "./PreviewSheet";
import { QuickMenuPopup } from "./QuickMenuPopup";
import { ScreensScreen } from "./ScreensScreen";
import { useDeepLinks } from "./useDeepLinks";

const Stack = createNativeStackNavigator<RouteParams>();

const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
    presentation: "transparentModal",
    animation: "fade",
    contentStyle: { backgroundColor: "transparent" },
};

/** iOS presents the sheet that replaces the menu only after the menu has closed, by when its morph would be over. */
const QUICK_MENU_OPTIONS: NativeStackNavigationOptions = { animation: Platform.OS === "ios" ? "none" : "fade" };

export function Navigator({ initialUrl }: { initialUrl: string | null }): ReactNode {
    const { scheme, colors } = useTheme();
    const navigationRef = useNavigationContainerRef<RouteParams>();
    const initialRoutes = useDeepLinks(initialUrl, navigationRef);
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

    return (
        <NavigationContainer
            ref={navigationRef}
            initialState={initialRoutes && { routes: initialRoutes }}
            theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Computers" component={ComputersScreen} />
                <Stack.Screen name="AddComputer" component={AddComputerScreen} />
                <Stack.Screen name="PairingCode" component={PairingCodeScreen} />
                <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
                <Stack.Screen name="Screens" component={ScreensScreen} />
                <Stack.Screen name="ComputerSettings" component={ComputerSettingsScreen} />
                <Stack.Screen name="ModeList" component={ModeListScreen} />
                <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
                <Stack.Group screenOptions={OVERLAY_OPTIONS}>
                    <Stack.Screen name="Preview" component={PreviewSheet} />
                    <Stack.Screen name="LabelEditor" component={LabelEditorSheet} />
                    <Stack.Screen name="PresetPreview" component={PresetPreviewSheet} />
                    <Stack.Screen name="QuickMenu" component={QuickMenuPopup} options={QUICK_MENU_OPTIONS} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
