import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button, ButtonRow } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import type { ScreenView } from "@/domain/screenView";
import { formatCount } from "@/lib/text";
import { setModesHidden } from "@/stores/modePreferences";

interface SelectionBarProps {
    screen: ScreenView;
    selectedModeIds: ReadonlySet<string>;
    onDone(): void;
}

export function SelectionBar({ screen, selectedModeIds, onDone }: SelectionBarProps): ReactNode {
    const { stores } = useServices();
    const hiddenIds = [...selectedModeIds].filter((id) => screen.hiddenModeIds.has(id));
    const shownIds = [...selectedModeIds].filter((id) => !screen.hiddenModeIds.has(id));

    function setHidden(modeIds: string[], isHidden: boolean): void {
        const screenKey = { computerId: screen.computerId, screenId: screen.id };
        setModesHidden(stores, screenKey, modeIds, isHidden);
        showToast({
            tone: "success",
            message: `${formatCount(modeIds.length, "mode")} ${isHidden ? "hidden" : "unhidden"}`,
            action: { label: "Undo", onPress: () => setModesHidden(stores, screenKey, modeIds, !isHidden) },
        });
        onDone();
    }

    return (
        <BottomBar>
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon={Eye}
                    label="Unhide"
                    isDisabled={hiddenIds.length === 0}
                    onPress={() => setHidden(hiddenIds, false)}
                    className="grow"
                />
                <Button
                    icon={EyeOff}
                    label="Hide"
                    isDisabled={shownIds.length === 0}
                    onPress={() => setHidden(shownIds, true)}
                    className="grow"
                />
            </ButtonRow>
        </BottomBar>
    );
}
