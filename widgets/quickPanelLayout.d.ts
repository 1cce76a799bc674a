import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { QuickPanelProps } from "@/types/quickPanel";

/**
 * Implemented once for each platform. Babel turns a function with the "widget" directive into a source string that
 * runs in the widget process, so it can use only its parameters and the names that `@expo/ui` exports.
 */
export function renderQuickPanel(props: QuickPanelProps, environment: WidgetEnvironment): JSX.Element;
