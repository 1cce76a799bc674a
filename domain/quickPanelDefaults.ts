// The widget's native build includes this file and resolves only relative imports.
import theme from "../constants/theme.json";
import type { QuickPanelColors, QuickPanelMessageProps } from "../types/quickPanel";
import { APP_LINK } from "./deepLink";

export const QUICK_PANEL_COLORS: QuickPanelColors = {
    background: theme.dark.background,
    card: theme.dark.card,
    raised: theme.dark.raised,
    border: theme.dark.border,
    text: theme.dark.text,
    secondary: theme.dark.secondary,
    primary: theme.dark.primary,
    primaryFill: theme.dark["primary-fill"],
    primaryText: theme.dark["primary-text"],
    // `primary` at 20% and 40% over `card`.
    primaryTint: "#1a2840",
    screenFill: "#223f6d",
};

/** Also shown in the widget gallery and before the app's first start. */
export const NO_COMPUTER_PROPS: QuickPanelMessageProps = {
    kind: "message",
    colors: QUICK_PANEL_COLORS,
    title: "No computer paired",
    message: "Pair one to switch its screens from here.",
    action: { text: "Open Rezmote", url: APP_LINK },
};
