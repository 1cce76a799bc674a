import { getCurrentMode } from "@rezmote/protocol";
import type { DisplayMode, Screen } from "@rezmote/protocol";

import type { ClientSummary } from "../control/controlRequests";
import { CODE_LIFETIME_MS } from "../core/randomCodePolicy";
import { formatName, formatTable } from "./terminal";

const SHORT_CLIENT_ID_LENGTH = 8;

function formatSize({ width, height, interlaced }: DisplayMode): string {
    return `${width}x${height}${interlaced ? "i" : ""}`;
}

function formatRate({ refreshHz }: DisplayMode): string {
    return refreshHz > 0 ? `${Number(refreshHz.toFixed(3))} Hz` : "";
}

/** A form that the `apply` command accepts, such as "1920x1080i 50 Hz". */
export function formatMode(mode: DisplayMode): string {
    return `${formatSize(mode)} ${formatRate(mode)}`.trim();
}

function formatModeFlags(mode: DisplayMode): string {
    const flags = [mode.isRecommended && "best", mode.isNative && "native", mode.isHiDpi && "high-density"];
    return [...flags, mode.isTv && "TV"].filter(Boolean).join(", ");
}

function formatScreenName({ name, isMain }: Screen): string {
    return formatName(name) + (isMain ? " (main)" : "");
}

export function formatScreenSummaries(screens: Screen[]): string[] {
    if (screens.length === 0) return ["  No screen is on."];
    const rows = screens.map((screen, index) => [
        String(index + 1),
        formatScreenName(screen),
        formatMode(getCurrentMode(screen)),
    ]);
    return formatTable(rows, "  ");
}

export function formatScreenList(screens: Screen[]): string[] {
    if (screens.length === 0) return ["No screen is on."];
    const sections = screens.flatMap((screen, index) => {
        const modes = screen.modes.toSorted(
            (a, b) => b.width - a.width || b.height - a.height || b.refreshHz - a.refreshHz,
        );
        const rows = modes.map((mode) => [
            mode.id === screen.currentModeId ? "*" : " ",
            formatSize(mode),
            formatRate(mode),
            formatModeFlags(mode),
            `id ${mode.id}`,
        ]);
        const heading = `${index + 1}  ${formatScreenName(screen)}  at ${screen.origin.join(",")}  id ${screen.id}`;
        return [heading, ...formatTable(rows), ""];
    });
    return [...sections, "* current mode"];
}

export function formatShortClientId({ clientId }: ClientSummary): string {
    return clientId.slice(0, SHORT_CLIENT_ID_LENGTH);
}

export function formatClientList(clients: ClientSummary[]): string[] {
    if (clients.length === 0) return ["No phone is paired."];
    const rows = clients.map((client) => [
        client.clientId,
        client.pairedAt.slice(0, "YYYY-MM-DD".length),
        client.isConnected ? "yes" : "no",
        formatName(client.name),
    ]);
    return formatTable([["ID", "PAIRED", "CONNECTED", "NAME"], ...rows]);
}

export function formatPairingCode(code: string): string[] {
    return [
        `Pairing code: ${code.slice(0, 3)} ${code.slice(3)}`,
        `Enter it in Rezmote under "Add computer". It pairs one phone and expires in ${CODE_LIFETIME_MS / 60_000} minutes.`,
    ];
}
