import type { Screen } from "@rezmote/protocol";

import { buildQuickPanelProps } from "@/domain/quickPanel";
import { buildScreenViews } from "@/domain/screenView";
import type { QuickPanelProps } from "@/types/quickPanel";

import { createDeskScreens, createMode, createScreen } from "../fakeDesk";

interface SampleOptions {
    computerName?: string;
    screens?: Screen[];
    /** Mode ids by screen id, newest first. */
    recents?: Record<string, string[]>;
    /** Custom labels by mode id. */
    labels?: Record<string, string>;
    hiddenModeIds?: string[];
}

const DESK_RECENTS = {
    s1: ["2560x1440@144", "1920x1080@60", "1280x720@60"],
    s2: ["1512x982@120x2", "1800x1169@120x2"],
    s3: ["1920x1080@50", "1920x1080@24", "1920x1080i@50"],
};
const DESK_LABELS = { "1920x1080@24": "Films", "1920x1080@60": "Presenting" };

/** Builds the props of computer `c1`, updated at 14:05, through the app's own domain code. */
export function createSampleProps(options: SampleOptions = {}): QuickPanelProps {
    const { computerName = "Studio desktop", screens = createDeskScreens(), hiddenModeIds = [] } = options;
    const recents: Record<string, string[]> = options.recents ?? DESK_RECENTS;
    const labels: Record<string, string> = options.labels ?? DESK_LABELS;
    const updatedAt = new Date(2026, 0, 15, 14, 5).getTime();
    const createKeys = (getModeIds: (screenId: string) => string[]) =>
        screens.flatMap(({ id }) => getModeIds(id).map((modeId) => ({ computerId: "c1", screenId: id, modeId })));

    const screenViews = buildScreenViews("c1", screens, {
        knownScreens: [],
        labels: createKeys(() => Object.keys(labels)).map((key) => ({
            ...key,
            customLabel: labels[key.modeId] ?? "",
            updatedAt,
        })),
        hiddenModes: createKeys(() => hiddenModeIds).map((key) => ({ ...key, hiddenAt: updatedAt })),
        // The store keeps recents oldest first.
        recents: createKeys((screenId) => recents[screenId] ?? [])
            .map((key) => ({ ...key, selectedAt: updatedAt }))
            .reverse(),
    });
    return buildQuickPanelProps({ computer: { id: "c1", name: computerName }, screens: screenViews, updatedAt });
}

/** Full HD screens in rows of `columnCount`, each with three recent modes. The first is the main screen. */
export function createScreenGridProps(screenCount: number, columnCount: number): QuickPanelProps {
    const modes = [createMode(1920, 1080), createMode(1600, 900), createMode(1280, 720)];
    const screens = Array.from({ length: screenCount }, (_, index) => {
        const origin: Screen["origin"] = [1920 * (index % columnCount), 1080 * Math.floor(index / columnCount)];
        return createScreen({ id: `s${index + 1}`, name: "Monitor", isMain: index === 0, origin, modes });
    });
    const recents = Object.fromEntries(screens.map(({ id }) => [id, modes.map((mode) => mode.id)]));
    return createSampleProps({ screens, recents, labels: {} });
}
