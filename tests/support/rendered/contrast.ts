/** WCAG contrast of rendered text, from the styles that NativeWind has resolved. */
import { processColor, type ColorValue } from "react-native";

import { getAncestry, getStyle, type Element } from "./queries";
import { getContrast, mixColors, type Rgb } from "./wcag";

const BLACK = [0, 0, 0];

function paintColor(backdrop: Rgb, color: ColorValue | undefined): Rgb {
    const argb = processColor(color ?? "transparent") as number;
    const [alpha, ...rgb] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 0xff) / 255);
    return mixColors(backdrop, rgb, alpha);
}

/** Back to front: the backgrounds of earlier siblings that fill the parent, then `element`'s own. */
function getBackgroundColors(element: Element): (ColorValue | undefined)[] {
    const siblings = (element.parent?.children ?? []) as Element[];
    const fillingStyles = siblings
        .slice(0, siblings.indexOf(element))
        .map(getStyle)
        .filter(
            ({ position, top, bottom, inset }) =>
                position === "absolute" && (inset === 0 || (top === 0 && bottom === 0)),
        );
    return [...fillingStyles, getStyle(element)].map(({ backgroundColor }) => backgroundColor);
}

/** The colour of one pixel under `layers` (outermost first), with `textColor` drawn innermost. */
function renderPixel(backdrop: Rgb, [layer, ...innerLayers]: Element[], textColor?: ColorValue): Rgb {
    if (!layer) return paintColor(backdrop, textColor);
    const content = renderPixel(getBackgroundColors(layer).reduce(paintColor, backdrop), innerLayers, textColor);
    // On Android a sheet has opacity 0 until its first layout, which never comes in Jest.
    return mixColors(backdrop, content, Number(getStyle(layer).opacity) || 1);
}

export function getTextContrast(text: Element): number {
    const layers = getAncestry(text).reverse();
    return getContrast(renderPixel(BLACK, layers), renderPixel(BLACK, layers, getStyle(text).color));
}
