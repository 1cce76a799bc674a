import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactNode } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCloseRouteWhen } from "@/hooks/useCloseRouteWhen";

import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before a form with unsaved changes is left, and leaves its route once `isFinished` is true. */
export function FormGuard({ isDirty, isFinished }: { isDirty: boolean; isFinished: boolean }): ReactNode {
    const navigation = useAppNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
    useCloseRouteWhen(isFinished);

    if (!blockedAction) return null;
    return (
        <ConfirmDialog
            icon={Pencil}
            title="Discard changes?"
            message="Your changes have not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
}
