import { useState, type ReactNode } from "react";

import { LabelForm } from "@/components/modes/LabelForm";
import { UnavailableNotice } from "@/components/screens/UnavailableNotice";
import { Sheet } from "@/components/ui/Sheet";
import { useMode } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

export function LabelEditorSheet({ route }: RouteProps<"LabelEditor">): ReactNode {
    const currentLookup = useMode(route.params);
    // If the screen is unplugged meanwhile, the form stays open so that typed text can still be saved.
    const [initialLookup] = useState(currentLookup);
    const lookup = "missing" in currentLookup ? initialLookup : currentLookup;

    if (!("missing" in lookup)) return <LabelForm {...lookup} />;
    return (
        <Sheet>
            <UnavailableNotice {...lookup} />
        </Sheet>
    );
}
