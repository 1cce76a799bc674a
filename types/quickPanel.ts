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
    /** Takes the place of an empty `recentModes`. */
    noRecentsAction: QuickPanelLink;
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
    /** The screen's number, or the numbers of mirrored screens. */
    text: string;
    /** Shown under `text` in a large rectangle. */
    detailText: string;
    isMain: boolean;
    x: number;
    y: number;
    width: number;
    height: number;
}

/** Opaque `#rrggbb` values. */
export interface QuickPanelColors {
    background: string;
    card: string;
    raised: string;
    border: string;
    text: string;
    secondary: string;
    primary: string;
    primaryFill: string;
    primaryText: string;
    primaryTint: string;
    screenFill: string;
}
