import { divideSize, findLargestSize, isSameSize } from "../../display/sizes";
import type { Output, SystemMode } from "../types";
import { findLogicalMonitor, LAYOUT_MODE, type MutterMode, type MutterMonitor, type MutterState } from "./mutterState";

/** One of mutter's modes appears once for each scale, so the handle holds both. */
function formatSystemId(mode: MutterMode, scale: number): string {
    return `${scale} ${mode.id}`;
}

export function getMutterModeId({ systemId }: SystemMode): string {
    return systemId.slice(systemId.indexOf(" ") + 1);
}

function hasSameTiming(first: MutterMode, second: MutterMode): boolean {
    return (
        isSameSize(first.size, second.size) &&
        first.refreshHz === second.refreshHz &&
        first.isInterlaced === second.isInterlaced
    );
}

/** Since GNOME 46 a mode can have a variable-rate twin. Of each pair, the kind that is in use now is kept. */
function dropRefreshRateTwins(modes: MutterMode[]): MutterMode[] {
    const currentKind = modes.find(({ isCurrent }) => isCurrent)?.refreshRateMode ?? "fixed";
    return modes.flatMap((mode) => {
        const twins = modes.filter((other) => hasSameTiming(mode, other));
        if (mode.refreshRateMode !== currentKind && twins.some((twin) => twin.refreshRateMode === currentKind))
            return [];
        return [{ ...mode, isPreferred: twins.some(({ isPreferred }) => isPreferred) }];
    });
}

function listModes(state: MutterState, monitor: MutterMonitor, currentScale: number): SystemMode[] {
    const preferredModes = monitor.modes.filter(({ isPreferred }) => isPreferred);
    const nativeSize = findLargestSize(
        (preferredModes.length > 0 ? preferredModes : monitor.modes).map(({ size }) => size),
    );
    const isLogicalLayout = state.properties["layout-mode"] === LAYOUT_MODE.logical;

    function listScales(mode: MutterMode): number[] {
        // One scale for all monitors means that a single screen cannot change it.
        if (state.properties["global-scale-required"]) {
            return mode.isCurrent || mode.scales.includes(currentScale) ? [currentScale] : [];
        }
        const isNative = nativeSize !== undefined && isSameSize(mode.size, nativeSize);
        return [...new Set([1, ...(isNative ? mode.scales : []), ...(mode.isCurrent ? [currentScale] : [])])];
    }

    return dropRefreshRateTwins(monitor.modes).flatMap((mode) => {
        const scales = listScales(mode);
        const recommendedScale = scales.includes(mode.preferredScale) ? mode.preferredScale : scales[0];
        return scales.map((scale) => {
            const logicalSize = divideSize(mode.size, scale, Math.round);
            return {
                systemId: formatSystemId(mode, scale),
                pixelSize: mode.size,
                logicalSize,
                layoutSize: isLogicalLayout ? logicalSize : mode.size,
                selectedScale: scale,
                refreshHz: mode.refreshHz,
                interlaced: mode.isInterlaced,
                isPreferred: mode.isPreferred && scale === recommendedScale,
            };
        });
    });
}

/** Without a name in the EDID, mutter's product is `unknown` or the product code. */
function getModelName({ spec: [, , product], properties }: MutterMonitor): string | undefined {
    return /^(unknown|0x[0-9a-f]+|)$/i.test(product) ? properties["display-name"] : product;
}

export function convertMutterOutputs(state: MutterState): Output[] {
    return state.monitors.map((monitor) => {
        const [connector, vendor, product, serial] = monitor.spec;
        const logicalMonitor = findLogicalMonitor(state, connector);
        const currentMode = monitor.modes.find(({ isCurrent }) => isCurrent);
        const { x = 0, y = 0, scale = 1, transform = 0 } = logicalMonitor ?? {};
        return {
            systemId: connector,
            identity: vendor === "unknown" ? undefined : [vendor, product, serial].join(":"),
            name: getModelName(monitor),
            isBuiltIn: monitor.properties["is-builtin"],
            isMain: logicalMonitor?.isPrimary === true && logicalMonitor.connectors[0] === connector,
            isRotated: transform % 2 === 1,
            x,
            y,
            currentModeId: logicalMonitor && currentMode ? formatSystemId(currentMode, scale) : null,
            modes: listModes(state, monitor, scale),
        };
    });
}
