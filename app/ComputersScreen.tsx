import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Plus from "lucide-react-native/icons/plus";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";

import { ComputerRow } from "@/components/computers/ComputerRow";
import { StorageBanner } from "@/components/feedback/StorageFeedback";
import { QuickMenuButton } from "@/components/quickMenu/QuickMenuButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header, HeaderTitle } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Page, PageContent } from "@/components/ui/Page";
import { useServices } from "@/context/ServicesContext";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useRecords } from "@/hooks/useRecords";
import { findLastUsedComputer } from "@/stores/appSettings";
import type { RouteProps } from "@/types/navigation";

export function ComputersScreen({ navigation }: RouteProps<"Computers">): ReactNode {
    const computers = useRecords(useServices().stores.computers);
    const lastUsedComputer = findLastUsedComputer(computers, useAppSettings());
    const addComputer = (): void => navigation.navigate("AddComputer");

    return (
        <Page>
            <Header>
                <HeaderTitle title="Computers" subtitle={lastUsedComputer && `${computers.length} paired`} />
                {lastUsedComputer && (
                    <>
                        <QuickMenuButton computerId={lastUsedComputer.id} />
                        <IconButton icon={Plus} size={24} accessibilityLabel="Add computer" onPress={addComputer} />
                    </>
                )}
                <IconButton
                    icon={SlidersHorizontal}
                    accessibilityLabel="Appearance and about"
                    onPress={() => navigation.navigate("AppSettings")}
                />
            </Header>
            <PageContent>
                <StorageBanner />
                {computers.map((computer) => (
                    <ComputerRow key={computer.id} computer={computer} />
                ))}
                {computers.length === 0 && (
                    <EmptyState
                        icon={MonitorSmartphone}
                        title="No computer paired"
                        message="Start the Rezmote helper on your computer, then pair it to switch its screens from here."
                        action={{ label: "Add computer", onPress: addComputer }}
                    />
                )}
            </PageContent>
        </Page>
    );
}
