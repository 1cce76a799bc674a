import Monitor from "lucide-react-native/icons/monitor";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card, RowGroup } from "@/components/ui/Card";
import { Icon, Spinner } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowChevron } from "@/components/ui/Row";
import { DISCOVERY_TIMEOUT_MS } from "@/constants/timing";
import { useServices } from "@/context/ServicesContext";
import { formatEndpoint } from "@/domain/typedAddress";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { useRecord } from "@/hooks/useRecords";
import { formatCount } from "@/lib/text";
import type { DiscoveredHelper } from "@/types/adapters";

const HELP_STEPS = [
    "Run “npm run helper” on the computer to start the helper.",
    "Connect this phone and the computer to the same Wi-Fi.",
    "Allow the helper through the computer’s firewall.",
    "Turn off any VPN on both.",
];

interface Handlers {
    onPair(helper: DiscoveredHelper): void;
    onOpen(computerId: string): void;
}

function HelperRow({ helper, onPair, onOpen }: { helper: DiscoveredHelper } & Handlers): ReactNode {
    const { stores } = useServices();
    const computer = useRecord(stores.computers, ({ helperId }) => helperId === helper.helperId);
    const connection = useRecord(stores.connections, ({ computerId }) => computerId === computer?.id);
    const pairedComputer = connection?.status === "needsPairing" ? undefined : computer;
    return (
        <Row
            title={computer?.name ?? helper.name}
            subtitle={formatEndpoint(helper)}
            leading={
                <IconTile>
                    <Icon icon={Monitor} color="primary-text" />
                </IconTile>
            }
            trailing={pairedComputer ? <Badge text="Paired" /> : <RowChevron />}
            onPress={() => (pairedComputer ? onOpen(pairedComputer.id) : onPair(helper))}
        />
    );
}

function DiscoveryHelp(): ReactNode {
    return (
        <Card>
            <Row title="No computers found" subtitle="Still looking. Check these:" trailing={<Spinner />} />
            <View className="gap-3 px-4 pb-4">
                {HELP_STEPS.map((step, index) => (
                    <View key={step} className="flex-row gap-3">
                        <View className="h-6 w-6 items-center justify-center rounded-full bg-primary/15">
                            <AppText variant="badge" tone="primary" allowFontScaling={false}>
                                {index + 1}
                            </AppText>
                        </View>
                        <AppText className="flex-1 pt-0.5">{step}</AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}

export function DiscoveredHelpers({
    helpers,
    ...handlers
}: { helpers: readonly DiscoveredHelper[] } & Handlers): ReactNode {
    const hasTimedOut = useHasElapsed(DISCOVERY_TIMEOUT_MS);
    useAnnouncement(helpers.length > 0 || hasTimedOut ? `${formatCount(helpers.length, "computer")} found` : null);

    if (helpers.length === 0 && hasTimedOut) return <DiscoveryHelp />;
    return (
        <RowGroup>
            {helpers.map((helper) => (
                <HelperRow key={`${helper.helperId} ${formatEndpoint(helper)}`} helper={helper} {...handlers} />
            ))}
            {helpers.length === 0 && (
                <Row
                    title="Searching…"
                    subtitle="Looking for the helper"
                    leading={
                        <IconTile tone="neutral">
                            <Spinner />
                        </IconTile>
                    }
                />
            )}
        </RowGroup>
    );
}
