import type { DisplayMode } from "@rezmote/protocol";
import { lightFormat } from "date-fns/lightFormat";

import type { QuickPanelDiagram, QuickPanelProps, QuickPanelScreen } from "@/types/quickPanel";

import { layoutArrangement } from "./arrangement";
import { createPreviewLink, createScreensLink } from "./deepLink";
import { formatModeName } from "./modeChips";
import { formatSize } from "./modeText";
import { NO_COMPUTER_PROPS, QUICK_PANEL_COLORS } from "./quickPanelDefaults";
import type { ScreenView } from "./screenView";

export interface QuickPanelSource {
    computer: { id: string; name: string };
    screens: readonly ScreenView[];
    /** When the helper last reported `screens`, in milliseconds since the epoch. */
    updatedAt: number;
}

/** Arbitrary units: each layout scales the diagram and adds the gaps between screens. */
const DIAGRAM_BOUNDS = { width: 1000, height: 1000 };

function buildDiagram(screens: readonly ScreenView[]): QuickPanelDiagram {
    const tiles = layoutArrangement(screens, DIAGRAM_BOUNDS, 0);
    // The tiles are centred in the bounds; the diagram is their bounding box.
    const left = Math.min(...tiles.map((tile) => tile.x));
    const top = Math.min(...tiles.map((tile) => tile.y));
    return {
        width: DIAGRAM_BOUNDS.width - 2 * left,
        height: DIAGRAM_BOUNDS.height - 2 * top,
        rectangles: tiles.map((tile) => ({
            text: tile.screens.map((screen) => screen.number).join("+"),
            detailText: formatSize(tile.screens[0].currentMode),
            isMain: tile.screens.some((screen) => screen.isMain),
            x: tile.x - left,
            y: tile.y - top,
            width: tile.width,
            height: tile.height,
        })),
    };
}

function buildScreen(screen: ScreenView): QuickPanelScreen {
    const { computerId, currentMode } = screen;
    const createModeLink = (mode: DisplayMode): string =>
        createPreviewLink({ computerId, screenId: screen.id, modeId: mode.id });
    return {
        numberText: String(screen.number),
        name: screen.name,
        currentMode: { text: formatModeName(currentMode, undefined), url: createModeLink(currentMode) },
        recentModes: screen.cardChips.map(({ mode, text }) => ({
            text,
            url: createModeLink(mode),
            isCurrent: mode.id === currentMode.id,
        })),
        noRecentsAction: { text: "No recent modes · Choose one", url: createScreensLink(computerId) },
    };
}

/** `source` is null when no computer is paired. The result goes to storage shared with the widget process. */
export function buildQuickPanelProps(source: QuickPanelSource | null): QuickPanelProps {
    if (!source) return NO_COMPUTER_PROPS;

    const { computer, screens, updatedAt } = source;
    const computerUrl = createScreensLink(computer.id);
    if (screens.length === 0) {
        return {
            kind: "message",
            colors: QUICK_PANEL_COLORS,
            title: computer.name,
            message: "No screens yet. Open the app to refresh.",
            action: { text: "Open Rezmote", url: computerUrl },
        };
    }
    return {
        kind: "computer",
        colors: QUICK_PANEL_COLORS,
        computerName: computer.name,
        computerUrl,
        updatedText: `updated ${lightFormat(updatedAt, "HH:mm")}`,
        screens: screens.map(buildScreen),
        overflowTexts: screens.map((_, visibleCount) => `+${screens.length - visibleCount} more`),
        diagram: buildDiagram(screens),
    };
}
