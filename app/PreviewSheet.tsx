import type { ReactNode } from "react";

import { ModePreview } from "@/components/preview/ModePreview";
import { UnavailableNotice } from "@/components/screens/UnavailableNotice";
import { Sheet } from "@/components/ui/Sheet";
import { useMode } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

export function PreviewSheet({ route }: RouteProps<"Preview">): ReactNode {
    const lookup = useMode(route.params);
    return <Sheet>{"missing" in lookup ? <UnavailableNotice {...lookup} /> : <ModePreview {...lookup} />}</Sheet>;
}
