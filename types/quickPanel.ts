/**
 * The Quick panel's props. The widget process cannot import app code, so every text, link, colour and coordinate is
 * computed in the app. No value is `null`: iOS stores the props in UserDefaults, which rejects it.
 */
export type QuickPanelProps = QuickPanelMessageProps | QuickPanelComputerProps;

export interface QuickPanelMessageProps {
    kind: "message";
    colors: QuickPanelColors;
    title: string;
    message: string;
    action: QuickPanelLink;
}

export interface QuickPanelComputerProps {
    kind: "computer";
    colors: QuickPanelColors;
    computerName: string;
    /** Opens the computer's Screens screen. */
    computerUrl: string;
    updatedText: string;
    noRecentsText: string;
    screens: QuickPanelScreen[];
    /** The text at index `n` is shown when only the first `n` screens fit. */
    overflowTexts: string[];
    diagram: QuickPanelDiagram;
}

export interface QuickPanelLink {
    text: string;
    url: string;
}

export interface QuickPanelScreen {
    numberText: string;
    name: string;
    currentMode: QuickPanelLink;
    recentModes: QuickPanelMode[];
}

export interface QuickPanelMode extends QuickPanelLink {
    isCurrent: boolean;
}

/** The screens' bounding box and their rectangles in it. A layout scales it uniformly into the available space. */
export interface QuickPanelDiagram {
    width: number;
    height: number;
    rectangles: QuickPanelRectangle[];
}

export interface QuickPanelRectangle {
    text: string;
    isMain: boolean;
    x: number;
    y: number;
    width: number;
    height: number;
}

/** Opaque `#rrggbb` values. */
export type QuickPanelColors = Record<
    "background" | "card" | "raised" | "border" | "text" | "secondary" | "primary" | "primaryFill" | "primaryText",
    string
>;
