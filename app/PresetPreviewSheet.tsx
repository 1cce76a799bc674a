import type { ReactNode } from "react";

import { PresetPreview } from "@/components/presets/PresetPreview";
import { Sheet } from "@/components/ui/Sheet";
import { usePresets } from "@/hooks/useComputer";
import { useScreens } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

export function PresetPreviewSheet({ route }: RouteProps<"PresetPreview">): ReactNode {
    const { computerId, presetId } = route.params;
    const preset = usePresets(computerId).find(({ id }) => id === presetId);
    const screens = useScreens(computerId) ?? [];
    return <Sheet>{preset && <PresetPreview preset={preset} screens={screens} />}</Sheet>;
}
