/** Queries on the node tree that the widget runtime returns. */
import { findModifier, getChildren } from "@/dev/quickPanel/widgetNode";

export function listNodes(node) {
    return [node, ...getChildren(node).flatMap(listNodes)];
}

export function listTexts(node) {
    return listNodes(node).flatMap(({ props }) => props.text ?? []);
}

/** The URL that a tap opens outside any link. */
export function getPanelUrl(root) {
    return (findModifier(root, "widgetURL") ?? findModifier(root, "openURL")).url;
}

/** Returns `[text, url]` for each link under `root`. */
export function listLinks(root) {
    return listNodes(root)
        .slice(1)
        .map((node) => [listTexts(node).join(), node.props.destination ?? findModifier(node, "openURL")?.url])
        .filter(([, url]) => url);
}

/** Returns the diagram's rectangles: offset stacks on iOS, sized boxes inside padded boxes on Android. */
export function listRectangles(root) {
    return listNodes(root).flatMap((node) => {
        const [text] = listTexts(node);
        const offset = node.type === "ZStackView" && findModifier(node, "offset");
        if (offset) {
            const { width, height } = findModifier(node, "frame");
            const isMarked = listNodes(node).some(({ type }) => type === "CapsuleView");
            return { text, x: offset.x, y: offset.y, width, height, isMarked };
        }
        const padding = node.type === "BoxView" && node.props.modifiers?.length === 1 && findModifier(node, "padding");
        if (padding) {
            const [box] = getChildren(node);
            const { width, height } = findModifier(box, "size");
            const isMarked = getChildren(box).some(({ type }) => type === "BoxView");
            return { text, x: padding.start, y: padding.top, width, height, isMarked };
        }
        return [];
    });
}
