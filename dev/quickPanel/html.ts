/** Numbers are pixel lengths; unitless values are strings. */
export type CssStyle = Record<string, string | number | undefined>;

export function escapeHtml(text: string): string {
    return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function createDiv(style: CssStyle, innerHtml = ""): string {
    const declarations = Object.entries(style)
        .filter(([, value]) => value !== undefined)
        .map(([property, value]) => `${property}:${typeof value === "number" ? `${value}px` : value}`);
    return `<div style="${escapeHtml(declarations.join(";"))}">${innerHtml}</div>`;
}

export const SINGLE_LINE_STYLE: CssStyle = { "white-space": "nowrap", overflow: "hidden", "text-overflow": "ellipsis" };

/** A grid whose children all occupy its one cell, aligned as SwiftUI ("topLeading") or Compose ("topStart") says. */
export function getOverlayStyle(alignment: string): CssStyle {
    const vertical = /^top/.test(alignment) ? "start" : /^bottom/.test(alignment) ? "end" : "center";
    const horizontal = /leading|start/i.test(alignment) ? "start" : /trailing|end/i.test(alignment) ? "end" : "center";
    return {
        display: "grid",
        "grid-template": "minmax(0, 1fr) / minmax(0, 1fr)",
        "place-items": `${vertical} ${horizontal}`,
    };
}

export const OVERLAY_CHILD_STYLE: CssStyle = { "grid-area": "1 / 1", "max-width": "100%" };
