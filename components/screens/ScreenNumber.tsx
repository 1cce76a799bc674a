import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";

/** The number that ties a row to its rectangle in the arrangement diagram. */
export function ScreenNumber({ number, isMuted }: { number: number; isMuted?: boolean }): ReactNode {
    return (
        <IconTile tone={isMuted ? "neutral" : "primary"}>
            <AppText variant="rowTitle" tone={isMuted ? "secondary" : "primary"} maxFontSizeMultiplier={1.4}>
                {number}
            </AppText>
        </IconTile>
    );
}
