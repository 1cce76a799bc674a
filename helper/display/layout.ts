import type { Screen } from "@rezmote/protocol";

import type { Output, SystemMode } from "../backends/types";
import { parseEdid } from "./edid";
import { describeModes, getCurrentSystemMode, getLayoutSize, getModeId, type ModeEntry } from "./modes";
import { type ConnectorHistory, getScreenId, recordConnectors } from "./screenIds";

/** A connected monitor with its stable ids. */
export interface ScreenState {
    id: string;
    identity: string;
    modelName: string;
    output: Output;
    /** Computed on each call, because a switch needs it only for the screens that change. */
    getModesById(): Map<string, ModeEntry>;
    /** Undefined while the monitor is off. */
    currentMode: SystemMode | undefined;
}

export interface ActiveScreenState extends ScreenState {
    currentMode: SystemMode;
}

/** Every connected monitor at one moment. */
export type Layout = ScreenState[];

const BUILT_IN_NAME = "Built-in display";

/** Gives each output its stable id, name and distinct modes, and records its connector in `history`. */
export function describeLayout(outputs: Output[], history: ConnectorHistory): Layout {
    const monitors = outputs.map((output) => {
        const edid = output.edid && parseEdid(output.edid);
        const connector = output.systemId;
        return { output, edid, connector, identity: output.identity ?? edid?.identity ?? connector };
    });
    recordConnectors(history, monitors);
    return monitors.map(({ output, edid, ...monitor }) => ({
        id: getScreenId(history, monitor),
        identity: monitor.identity,
        modelName: output.isBuiltIn ? BUILT_IN_NAME : output.name?.trim() || edid?.name || output.systemId,
        output,
        getModesById: () => describeModes(output, edid?.nativeSize),
        currentMode: getCurrentSystemMode(output),
    }));
}

export function getActiveScreens(layout: Layout): ActiveScreenState[] {
    return layout.filter((screen): screen is ActiveScreenState => screen.currentMode !== undefined);
}

/** Twins are numbered by identity, so that a number stays with its monitor when the screens are rearranged. */
function getUniqueName(screen: ScreenState, screens: ScreenState[]): string {
    const getSortKey = ({ identity, id }: ScreenState): string => `${identity} ${id}`;
    const twinKeys = screens.filter(({ modelName }) => modelName === screen.modelName).map(getSortKey);
    if (twinKeys.length === 1) return screen.modelName;
    return `${screen.modelName} (${twinKeys.sort().indexOf(getSortKey(screen)) + 1})`;
}

/** The screens that are on, in the protocol's form. */
export function listScreens(layout: Layout): Screen[] {
    const activeScreens = getActiveScreens(layout);
    return activeScreens.map((screen) => {
        const { output, currentMode } = screen;
        const { width, height } = getLayoutSize(output, currentMode);
        const modes = [...screen.getModesById().values()].map(({ mode }) => mode);
        return {
            id: screen.id,
            name: getUniqueName(screen, activeScreens),
            isMain: output.isMain,
            origin: [output.x, output.y],
            size: [width, height],
            currentModeId: getModeId(currentMode),
            hasHiDpi: modes.some(({ isHiDpi }) => isHiDpi),
            hasAutomaticScaling: output.hasAutomaticScaling ?? false,
            modes,
        };
    });
}
