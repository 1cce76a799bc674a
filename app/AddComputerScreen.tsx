import { openSettings } from "expo-linking";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { AddressForm } from "@/components/pairing/AddressForm";
import { DiscoveredHelpers } from "@/components/pairing/DiscoveredHelpers";
import { Section } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Page, PageContent } from "@/components/ui/Page";
import { useOpenComputer } from "@/hooks/useAppNavigation";
import { useDiscovery } from "@/hooks/useDiscovery";
import type { DiscoveredHelper } from "@/types/adapters";
import type { RouteProps } from "@/types/navigation";

export function AddComputerScreen({ navigation }: RouteProps<"AddComputer">): ReactNode {
    const { access, helpers } = useDiscovery();
    const openComputer = useOpenComputer();
    const openPairing = (helper: DiscoveredHelper): void => navigation.navigate("PairingCode", helper);

    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title="Add computer" />
            </Header>
            <PageContent>
                {access === "denied" ? (
                    <EmptyState
                        icon={WifiOff}
                        title="Local network access is off"
                        message="Rezmote needs it to find your computer and switch its screens. Nothing leaves your network."
                        action={{ label: "Open settings", onPress: openSettings }}
                    />
                ) : (
                    <>
                        <Section title="On this network">
                            <DiscoveredHelpers helpers={helpers} onPair={openPairing} onOpen={openComputer} />
                        </Section>
                        <Section title="Or enter an address">
                            <AddressForm
                                discoveredAddresses={helpers.map(({ address }) => address)}
                                onPair={openPairing}
                                onOpen={openComputer}
                            />
                        </Section>
                    </>
                )}
            </PageContent>
        </Page>
    );
}
