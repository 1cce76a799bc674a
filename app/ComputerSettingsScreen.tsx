import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Tag from "lucide-react-native/icons/tag";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useState, type ReactNode } from "react";

import { ForgetComputerDialog, RenameComputerDialog } from "@/components/computers/ComputerDialogs";
import { LaunchAtLoginRow } from "@/components/computers/LaunchAtLoginRow";
import { RecentLimitRow } from "@/components/computers/RecentLimitRow";
import { RowGroup, Section } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Page, PageContent } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import { formatEndpoint } from "@/domain/typedAddress";
import { useComputer } from "@/hooks/useComputer";
import { clearRecents, resetLabels } from "@/stores/modePreferences";
import type { RouteProps } from "@/types/navigation";

type DialogName = "clearRecents" | "resetLabels" | "rename" | "forget";

export function ComputerSettingsScreen({ navigation, route }: RouteProps<"ComputerSettings">): ReactNode {
    const { computerId } = route.params;
    const { stores } = useServices();
    const computer = useComputer(computerId);
    const [dialogName, setDialogName] = useState<DialogName | null>(null);
    const closeDialog = (): void => setDialogName(null);
    const isForgotten = computer === undefined;

    useEffect(() => {
        if (isForgotten) navigation.popToTop();
    }, [isForgotten, navigation]);
    if (!computer) return null;

    function handleClearRecents(): void {
        clearRecents(stores, computerId);
        showToast({ tone: "success", message: "Recents cleared" });
    }

    function handleResetLabels(): void {
        resetLabels(stores, computerId);
        showToast({ tone: "success", message: "Labels reset" });
    }

    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title="Settings" subtitle={computer.name} />
            </Header>
            <PageContent>
                <Section title="Helper">
                    <RowGroup>
                        <LaunchAtLoginRow computer={computer} />
                        <Row title="Address" subtitle={formatEndpoint(computer)} />
                    </RowGroup>
                </Section>
                <Section title="Recents and labels">
                    <RowGroup>
                        <RecentLimitRow computer={computer} />
                        <Row
                            title="Clear recents"
                            leading={<Icon icon={History} color="secondary" />}
                            onPress={() => setDialogName("clearRecents")}
                        />
                        <Row
                            title="Reset all labels"
                            leading={<Icon icon={Tag} color="secondary" />}
                            onPress={() => setDialogName("resetLabels")}
                        />
                    </RowGroup>
                </Section>
                <Section title="Computer">
                    <RowGroup>
                        <Row
                            title="Rename"
                            leading={<Icon icon={Pencil} color="secondary" />}
                            onPress={() => setDialogName("rename")}
                        />
                        <Row
                            title="Forget"
                            titleTone="error"
                            leading={<Icon icon={Trash2} color="error" />}
                            onPress={() => setDialogName("forget")}
                        />
                    </RowGroup>
                </Section>
            </PageContent>
            {dialogName === "clearRecents" && (
                <ConfirmDialog
                    icon={History}
                    title="Clear recents?"
                    message={`The recent modes of every screen on ${computer.name} are removed.`}
                    confirmLabel="Clear"
                    onConfirm={handleClearRecents}
                    onClose={closeDialog}
                />
            )}
            {dialogName === "resetLabels" && (
                <ConfirmDialog
                    icon={Tag}
                    title="Reset all labels?"
                    message={`Your labels on every screen of ${computer.name} return to their defaults.`}
                    confirmLabel="Reset"
                    onConfirm={handleResetLabels}
                    onClose={closeDialog}
                />
            )}
            {dialogName === "rename" && <RenameComputerDialog computer={computer} onClose={closeDialog} />}
            {dialogName === "forget" && <ForgetComputerDialog computer={computer} onClose={closeDialog} />}
        </Page>
    );
}
