import type { DisplayMode } from "@rezmote/protocol";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { formatAspectRatio } from "@/domain/aspectRatio";
import { formatDensity, formatRate } from "@/domain/modeText";

function Detail({ name, value }: { name: string; value: string }): ReactNode {
    return (
        <View accessible aria-label={`${name} ${value}`} className="grow">
            <AppText variant="overline" tone="secondary">
                {name}
            </AppText>
            <AppText variant="rowTitle">{value}</AppText>
        </View>
    );
}

export function ModeDetails({ mode, siblingModes }: { mode: DisplayMode; siblingModes: DisplayMode[] }): ReactNode {
    const rate = formatRate(mode, siblingModes);
    return (
        <View className="flex-row flex-wrap gap-x-3 gap-y-2 border-t border-border pt-3">
            {rate !== null && <Detail name="Refresh" value={rate} />}
            <Detail name="Aspect" value={formatAspectRatio(mode)} />
            {mode.interlaced ? (
                <Detail name="Scan" value="Interlaced" />
            ) : (
                <Detail name="Density" value={mode.isHiDpi ? `High, ${formatDensity(mode)}` : "Standard"} />
            )}
        </View>
    );
}
