import type { WidgetEnvironment } from "expo-widgets";

import type { Size } from "@/types/geometry";

import type { WidgetPlatform } from "./widgetRuntime";

export interface WidgetSize extends Size {
    label: string;
    environment: Partial<WidgetEnvironment>;
}

function createIosSize(widgetFamily: "systemMedium" | "systemLarge", width: number, height: number): WidgetSize {
    const label = widgetFamily === "systemLarge" ? "Large" : "Medium";
    return { label, width, height, environment: { widgetFamily, widgetRenderingMode: "fullColor" } };
}

function createAndroidSize(label: string, width: number, height: number): WidgetSize {
    return { label, width, height, environment: { widgetSize: { width, height } } };
}

/** A typical phone, then the smallest one. Android launchers choose their own cell sizes. */
export const WIDGET_SIZES: Record<WidgetPlatform, WidgetSize[]> = {
    ios: [
        createIosSize("systemLarge", 338, 354),
        createIosSize("systemLarge", 292, 311),
        createIosSize("systemMedium", 338, 158),
        createIosSize("systemMedium", 292, 141),
    ],
    android: [
        createAndroidSize("Large", 348, 338),
        createAndroidSize("Large", 276, 280),
        createAndroidSize("Medium", 348, 200),
        createAndroidSize("Medium", 250, 110),
    ],
};
