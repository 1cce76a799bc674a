import { vars } from "nativewind";
import { createContext, use, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import palettes from "@/constants/theme.json";
import type { AppSettings } from "@/domain/records";

export type ColorToken = keyof typeof palettes.dark;

export interface Theme {
    scheme: "dark" | "light";
    colors: Record<ColorToken, string>;
    /** The colours as the CSS variables that the Tailwind classes read. */
    variables: ReturnType<typeof vars>;
}

function formatRgbChannels(hexColor: string): string {
    return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createTheme(scheme: Theme["scheme"]): Theme {
    const colors = palettes[scheme];
    const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, formatRgbChannels(color)]);
    return { scheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const THEMES = { dark: createTheme("dark"), light: createTheme("light") };

const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
    return use(ThemeContext);
}

/** Fills its parent and defines the colour variables. Content in its own native window needs its own scope. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
    return (
        <View className="flex-1" style={useTheme().variables}>
            {children}
        </View>
    );
}

interface ThemeProviderProps {
    appearance: AppSettings["appearance"];
    children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
    const systemScheme = useColorScheme() === "light" ? "light" : "dark";
    return (
        <ThemeContext value={THEMES[appearance === "system" ? systemScheme : appearance]}>
            <ThemeScope>{children}</ThemeScope>
        </ThemeContext>
    );
}
