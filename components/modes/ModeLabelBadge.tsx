import type { DisplayMode } from "@rezmote/protocol";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { getDefaultLabel } from "@/domain/modeText";

interface ModeLabelBadgeProps {
    mode: DisplayMode;
    customLabel: string | undefined;
    isMuted?: boolean;
}

export function ModeLabelBadge({ mode, customLabel, isMuted }: ModeLabelBadgeProps): ReactNode {
    const text = customLabel ?? getDefaultLabel(mode);
    if (!text) return null;
    if (isMuted) return <Badge text={text} />;
    if (customLabel) return <Badge text={text} tone="accent" />;
    return <Badge text={text} tone={mode.isRecommended ? "primary" : "default"} />;
}
