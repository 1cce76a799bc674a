import { createWidget } from "expo-widgets";

// The native build bundles this file alone and replaces every non-relative import with an empty module.
import { NO_COMPUTER_PROPS } from "../domain/quickPanelDefaults";
import type { QuickPanelProps } from "../types/quickPanel";
import { renderQuickPanel } from "./quickPanelLayout";

/** The name matches the widget's entry in app.json. */
export const quickPanelWidget = createWidget<QuickPanelProps>("QuickPanel", renderQuickPanel, NO_COMPUTER_PROPS);
