import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DiscoveredHelper } from "./adapters";

type ComputerParams = { computerId: string };
type ScreenParams = ComputerParams & { screenId: string };
type ModeParams = ScreenParams & { modeId: string };

export type RouteParams = {
    Computers: undefined;
    AddComputer: undefined;
    PairingCode: DiscoveredHelper;
    AppSettings: undefined;
    Screens: ComputerParams;
    ComputerSettings: ComputerParams;
    ModeList: ScreenParams;
    /** Without `presetId`, creates a preset. */
    PresetEditor: ComputerParams & { presetId?: string };
    Preview: ModeParams;
    LabelEditor: ModeParams;
    PresetPreview: ComputerParams & { presetId: string };
    QuickMenu: ComputerParams;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** A navigation stack entry, for `navigation.reset`. */
export type StackRoute = {
    [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];
