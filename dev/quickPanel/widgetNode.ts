/** The tree that expo-widgets' runtime hands to SwiftUI or Glance, reduced to what the Quick panel uses. */
export interface WidgetNode {
    type: string;
    props: {
        children?: WidgetChildren;
        modifiers?: WidgetModifier[];
        text?: string;
        destination?: string;
        color?: string;
        fontSize?: number;
        fontWeight?: string;
        maxLines?: number;
        textAlign?: string;
        spacing?: number;
        minLength?: number;
        cornerRadius?: number;
        alignment?: string;
        contentAlignment?: string;
        horizontalAlignment?: string;
        verticalAlignment?: string;
    };
}

type WidgetChildren = WidgetNode | WidgetChildren[] | false | null;

type NumericParameter =
    | "width"
    | "height"
    | "minHeight"
    | "maxWidth"
    | "maxHeight"
    | "top"
    | "bottom"
    | "start"
    | "end"
    | "horizontal"
    | "vertical"
    | "x"
    | "y"
    | "size"
    | "radius"
    | "cornerRadius";

export interface WidgetShapeStyle {
    color?: string;
    colors?: string[];
}

export interface WidgetModifier extends Partial<Record<NumericParameter, number>> {
    $type: string;
    alignment?: string;
    weight?: string;
    shape?: string;
    color?: string;
    url?: string;
    style?: WidgetShapeStyle;
    content?: WidgetShapeStyle;
}

export function getChildren(node: WidgetNode): WidgetNode[] {
    // The runtime has already flattened nested arrays.
    return [node.props.children].flat().filter((child): child is WidgetNode => Boolean(child));
}

export function findModifier(node: WidgetNode, type: string): WidgetModifier | undefined {
    return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
