import { createDiv, type CssStyle, escapeHtml, getOverlayStyle, OVERLAY_CHILD_STYLE, SINGLE_LINE_STYLE } from "./html";
import { findModifier, getChildren, type WidgetModifier, type WidgetNode, type WidgetShapeStyle } from "./widgetNode";

interface View {
    style: CssStyle;
    innerHtml: string;
    /** Whether the view takes all the width or height that its parent offers. */
    fillsWidth: boolean;
    fillsHeight: boolean;
}

const FONT_WEIGHTS: Record<string, string> = { regular: "400", medium: "500", semibold: "600" };
const PILL_RADIUS = 999;
/** A stack gives a spacer only what the other flexible views leave. */
const FLEXIBLE_VIEW_GROW_FACTOR = 1000;
/** Stands in for the SF Symbol "display". */
const SYMBOL_SVG = `<svg width="30" height="30" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.6"
    stroke-linecap="round"><rect x="2" y="4" width="20" height="13" rx="2"/><path d="M8 21h8M12 17v4"/></svg>`;

function formatFill(style: WidgetShapeStyle | undefined): string | undefined {
    return style?.colors ? `linear-gradient(135deg, ${style.colors.join()})` : style?.color;
}

function createOverlay(children: View[], style: CssStyle = {}, alignment = "center"): View {
    const drawChild = (child: View): string =>
        createDiv(
            {
                ...OVERLAY_CHILD_STYLE,
                "justify-self": child.fillsWidth ? "stretch" : undefined,
                "align-self": child.fillsHeight ? "stretch" : undefined,
                ...child.style,
            },
            child.innerHtml,
        );
    return combineViews(children, { ...getOverlayStyle(alignment), ...style }, drawChild);
}

function createStack(node: WidgetNode, isRow: boolean): View {
    const children = getChildren(node).map((child) => {
        if (child.type !== "SpacerView") return createView(child);
        const style = { flex: `1 0 ${child.props.minLength}px` };
        return { style, innerHtml: "", fillsWidth: isRow, fillsHeight: !isRow };
    });
    const drawChild = (child: View): string => {
        const [grows, stretches] = isRow
            ? [child.fillsWidth, child.fillsHeight]
            : [child.fillsHeight, child.fillsWidth];
        const style = {
            flex: grows ? `${FLEXIBLE_VIEW_GROW_FACTOR} 1 0` : isRow ? "0 1 auto" : "none",
            "align-self": stretches ? "stretch" : undefined,
            "min-width": 0,
            "max-width": "100%",
        };
        return createDiv({ ...style, ...child.style }, child.innerHtml);
    };
    const style = {
        display: "flex",
        "flex-direction": isRow ? "row" : "column",
        "align-items": node.props.alignment === "leading" ? "start" : "center",
        gap: node.props.spacing,
    };
    return combineViews(children, style, drawChild);
}

function combineViews(children: View[], style: CssStyle, drawChild: (child: View) => string): View {
    return {
        style,
        innerHtml: children.map(drawChild).join(""),
        fillsWidth: children.some((child) => child.fillsWidth),
        fillsHeight: children.some((child) => child.fillsHeight),
    };
}

function createUnmodifiedView(node: WidgetNode): View {
    const { text = "", color, cornerRadius = PILL_RADIUS, alignment } = node.props;
    switch (node.type) {
        case "HStackView":
        case "VStackView":
            return createStack(node, node.type === "HStackView");
        case "ZStackView":
        case "LinkView":
            return createOverlay(getChildren(node).map(createView), {}, alignment);
        case "RoundedRectangleView":
        case "CapsuleView": {
            const background = formatFill(findModifier(node, "foregroundStyle")?.style);
            const style = { background, "border-radius": cornerRadius };
            return { style, innerHtml: "", fillsWidth: true, fillsHeight: true };
        }
        case "ImageView":
            return { style: { color, display: "flex" }, innerHtml: SYMBOL_SVG, fillsWidth: false, fillsHeight: false };
        case "TextView":
            return { style: {}, innerHtml: escapeHtml(text), fillsWidth: false, fillsHeight: false };
        default:
            throw new Error(`Unsupported SwiftUI view "${node.type}"`);
    }
}

function applyFrame(view: View, { width, height, minHeight, maxWidth, maxHeight, alignment }: WidgetModifier): View {
    const style = {
        width,
        height,
        "flex-shrink": width === undefined ? undefined : "0",
        "min-height": minHeight,
        "max-height": maxHeight === Infinity ? undefined : maxHeight,
    };
    return {
        ...createOverlay([view], style, alignment),
        fillsWidth: width === undefined && (maxWidth !== undefined || view.fillsWidth),
        fillsHeight: height === undefined && (maxHeight !== undefined || view.fillsHeight),
    };
}

/** As in SwiftUI, a layout modifier wraps the view that precedes it. */
function applyModifier(view: View, modifier: WidgetModifier): View {
    const addStyle = (style: CssStyle): View => ({ ...view, style: { ...view.style, ...style } });
    const borderRadius = modifier.shape && (modifier.cornerRadius ?? PILL_RADIUS);
    switch (modifier.$type) {
        case "frame":
            return applyFrame(view, modifier);
        case "padding": {
            const { vertical = 0, horizontal = 0, top = vertical, bottom = vertical } = modifier;
            return createOverlay([view], { padding: `${top}px ${horizontal}px ${bottom}px` });
        }
        case "background":
        case "containerBackground":
            return createOverlay([view], { background: formatFill(modifier.style), "border-radius": borderRadius });
        case "strokeBorder": {
            const outline = `1px solid ${formatFill(modifier.content)}`;
            return addStyle({ outline, "outline-offset": -1, "border-radius": borderRadius });
        }
        case "offset":
            return addStyle({ translate: `${modifier.x ?? 0}px ${modifier.y ?? 0}px` });
        case "font":
            return addStyle({ "font-size": modifier.size, "font-weight": FONT_WEIGHTS[modifier.weight ?? "regular"] });
        case "foregroundStyle":
            return addStyle({ color: modifier.style?.color });
        case "lineLimit":
            return addStyle(SINGLE_LINE_STYLE);
        case "multilineTextAlignment":
            return addStyle({ "text-align": modifier.alignment });
        case "layoutPriority":
            return addStyle({ "flex-shrink": "0" });
        default:
            return view;
    }
}

function createView(node: WidgetNode): View {
    return (node.props.modifiers ?? []).reduce(applyModifier, createUnmodifiedView(node));
}

/** Approximates SwiftUI's layout in HTML. It does not shrink text as `minimumScaleFactor` would. */
export function drawSwiftUiTree(node: WidgetNode): string {
    const root = createOverlay([createView(node)], { width: "100%", height: "100%" });
    return createDiv(root.style, root.innerHtml);
}
