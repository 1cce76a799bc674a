import type { ReactNode } from "react";
import { View } from "react-native";

import type { Size } from "@/types/geometry";

const BOX_SIZE = 32;
/** The smallest modes are drawn at this fraction of the box, so that their shape stays visible. */
const MIN_FRACTION = 0.45;

interface ModeGlyphProps {
    mode: Size;
    /** The longest side among the screen's modes, which fills the box. */
    maxSide: number;
    isCurrent: boolean;
}

/** A small rectangle that shows a mode's shape and relative size. */
export function ModeGlyph({ mode, maxSide, isCurrent }: ModeGlyphProps): ReactNode {
    const longSide = Math.max(mode.width, mode.height);
    const scale = (BOX_SIZE * (MIN_FRACTION + ((1 - MIN_FRACTION) * longSide) / maxSide)) / longSide;
    const width = mode.width * scale;
    return (
        <View
            className={`rounded-[3px] border-[1.5px] ${isCurrent ? "border-primary-text bg-primary/20" : "border-icon"}`}
            style={{ width, height: mode.height * scale, marginHorizontal: (BOX_SIZE - width) / 2 }}
        />
    );
}
