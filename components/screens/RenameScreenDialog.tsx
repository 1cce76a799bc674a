import type { ReactNode } from "react";

import { RenameDialog } from "@/components/ui/RenameDialog";
import { useServices } from "@/context/ServicesContext";
import type { ScreenView } from "@/domain/screenView";
import { updateKnownScreen } from "@/stores/screens";

export function RenameScreenDialog({ screen, onClose }: { screen: ScreenView; onClose(): void }): ReactNode {
    const { stores } = useServices();

    function saveName(name: string): void {
        const customName = name === "" || name === screen.reportedName ? null : name;
        updateKnownScreen(stores, { computerId: screen.computerId, screenId: screen.id }, { customName });
    }

    return (
        <RenameDialog
            title="Rename screen"
            currentName={screen.name}
            defaultName={screen.reportedName}
            onSave={saveName}
            onClose={onClose}
        />
    );
}
