import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { RenameDialog } from "@/components/ui/RenameDialog";
import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import type { Computer } from "@/domain/records";
import { updateComputer } from "@/stores/computers";

interface ComputerDialogProps {
    computer: Computer;
    onClose(): void;
}

export function RenameComputerDialog({ computer, onClose }: ComputerDialogProps): ReactNode {
    const { stores } = useServices();
    return (
        <RenameDialog
            title="Rename computer"
            currentName={computer.name}
            onSave={(name) => updateComputer(stores, computer.id, { name })}
            onClose={onClose}
        />
    );
}

export function ForgetComputerDialog({ computer, onClose }: ComputerDialogProps): ReactNode {
    const { pairing } = useServices();

    async function forgetComputer(): Promise<void> {
        const isForgotten = await pairing.forget(computer.id);
        if (!isForgotten) showToast({ tone: "error", message: "The pairing key could not be deleted. Try again." });
    }

    return (
        <ConfirmDialog
            icon={Trash2}
            title={`Forget ${computer.name}?`}
            message="Its pairing, labels, hidden modes, presets and recents are deleted from this phone."
            confirmLabel="Forget computer"
            onConfirm={forgetComputer}
            onClose={onClose}
        />
    );
}
