import type { ModeKey } from "./records";

/** Opens the app on whatever it was showing. */
export const APP_LINK = "rezmote://";

export type DeepLink =
    ({ type: "preview" } & ModeKey) | { type: "screens"; computerId: string } | { type: "malformed" };

/** Dots are encoded too, because URL normalisation removes the path segments "." and "..". */
function encodeSegment(segment: string): string {
    return encodeURIComponent(segment).replace(/^\.{1,2}$/, (dots) => "%2E".repeat(dots.length));
}

export function createPreviewLink({ computerId, screenId, modeId }: ModeKey): string {
    return `${APP_LINK}preview/${[computerId, screenId, modeId].map(encodeSegment).join("/")}`;
}

export function createScreensLink(computerId: string): string {
    return `${APP_LINK}screens/${encodeSegment(computerId)}`;
}

/** Returns null for a URL that names no destination: another scheme, the bare scheme, or Expo's launcher. */
export function parseDeepLink(url: string): DeepLink | null {
    const path = /^rezmote:\/*([^?#]*)/i.exec(url.trim())?.[1]?.replace(/\/$/, "");
    if (!path || path === "expo-development-client") return null;

    let segments: string[];
    try {
        segments = path.split("/").map(decodeURIComponent);
    } catch {
        return { type: "malformed" };
    }
    const [host, computerId, screenId, modeId] = segments;
    const destination = host?.toLowerCase();
    if (destination === "preview" && segments.length === 4 && computerId && screenId && modeId) {
        return { type: "preview", computerId, screenId, modeId };
    }
    if (destination === "screens" && segments.length === 2 && computerId) return { type: "screens", computerId };
    return { type: "malformed" };
}
