import type { DisplayMode } from "@rezmote/protocol";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/ServicesContext";
import { formatModeSummary, formatSize } from "@/domain/modeText";
import type { ScreenView } from "@/domain/screenView";
import { useConnection } from "@/hooks/useComputer";
import { useRecord } from "@/hooks/useRecords";
import { isBlockingRequest } from "@/services/applyService";

/** Applies `mode` in one tap and without a preview, because the monitor may be showing nothing. */
export function BackToModeButton({ screen, mode }: { screen: ScreenView; mode: DisplayMode }): ReactNode {
    const { stores, modes } = useServices();
    const { computerId } = screen;
    const isOnline = useConnection(computerId).status === "online";
    const selections = [{ screenId: screen.id, modeId: mode.id }];
    const pendingRequest = useRecord(stores.applyRequests, (request) =>
        isBlockingRequest(request, computerId, selections),
    );
    const isSameSize = formatSize(mode) === formatSize(screen.currentMode);
    const label = `Back to ${isSameSize ? formatModeSummary(mode, screen.modes) : formatSize(mode)}`;
    return (
        <Button
            variant="ghost"
            shape="compact"
            icon={Undo2}
            label={label}
            accessibilityLabel={`${label}, ${screen.name}`}
            isDisabled={!isOnline || pendingRequest !== undefined}
            isLoading={pendingRequest?.kind === "undo"}
            onPress={() => modes.apply({ computerId, kind: "undo", selections })}
            className="justify-start rounded-none border-t border-border px-4"
        />
    );
}
