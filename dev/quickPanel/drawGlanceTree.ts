import { createDiv, type CssStyle, escapeHtml, getOverlayStyle, OVERLAY_CHILD_STYLE, SINGLE_LINE_STYLE } from "./html";
import { getChildren, type WidgetModifier, type WidgetNode } from "./widgetNode";

/** Throws for a modifier that Android widgets silently ignore. */
function getModifierStyle(modifier: WidgetModifier): CssStyle {
    switch (modifier.$type) {
        case "size":
            return { width: modifier.width, height: modifier.height };
        case "width":
            return { width: modifier.width };
        case "height":
            return { height: modifier.height };
        case "fillMaxSize":
            return { width: "100%", height: "100%" };
        case "padding":
            return { padding: `${modifier.top}px ${modifier.end}px ${modifier.bottom}px ${modifier.start}px` };
        case "background":
            return { background: modifier.color };
        case "cornerRadius":
            return { "border-radius": modifier.radius };
        case "openURL":
            return {};
        default:
            throw new Error(`Unsupported Glance modifier "${modifier.$type}"`);
    }
}

function getViewStyle({ type, props }: WidgetNode): CssStyle {
    switch (type) {
        case "BoxView":
            return getOverlayStyle(props.contentAlignment ?? "topStart");
        case "RowView":
            return { display: "flex", "align-items": props.verticalAlignment ?? "start" };
        case "ColumnView":
            return { display: "flex", "flex-direction": "column", "align-items": props.horizontalAlignment ?? "start" };
        case "SpacerView":
            return {};
        case "TextView":
            return {
                color: props.color,
                "font-size": props.fontSize,
                "font-weight": props.fontWeight,
                "text-align": props.textAlign,
                ...(props.maxLines === 1 && SINGLE_LINE_STYLE),
            };
        default:
            throw new Error(`Unsupported Glance view "${type}"`);
    }
}

/** Approximates Android's layout in HTML. As in Glance, all of a node's modifiers apply to one view. */
export function drawGlanceTree(node: WidgetNode): string {
    const modifierStyles = (node.props.modifiers ?? []).map(getModifierStyle);
    const style = Object.assign({ flex: "none" }, OVERLAY_CHILD_STYLE, getViewStyle(node), ...modifierStyles);
    return createDiv(style, escapeHtml(node.props.text ?? "") + getChildren(node).map(drawGlanceTree).join(""));
}
