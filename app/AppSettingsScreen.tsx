import Constants from "expo-constants";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { RowGroup, Section } from "@/components/ui/Card";
import { Checkmark } from "@/components/ui/Checkmark";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Page, PageContent } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { useServices } from "@/context/ServicesContext";
import { useAppSettings } from "@/hooks/useAppSettings";
import { updateAppSettings } from "@/stores/appSettings";

const APPEARANCES = [
    { value: "dark", title: "Dark", icon: Moon },
    { value: "light", title: "Light", icon: Sun },
    { value: "system", title: "System", icon: Smartphone },
] as const;

const PRIVACY_STATEMENT =
    "Rezmote talks only to the computers you pair, on your local network. It has no account, server or analytics, " +
    "and your labels and recents stay on this phone.";

export function AppSettingsScreen(): ReactNode {
    const { stores } = useServices();
    const { appearance } = useAppSettings();
    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title="Rezmote" subtitle="Appearance and about" />
            </Header>
            <PageContent>
                <Section title="Appearance">
                    <RowGroup>
                        {APPEARANCES.map(({ value, title, icon }) => (
                            <Row
                                key={value}
                                role="radio"
                                aria-checked={value === appearance}
                                title={title}
                                leading={<Icon icon={icon} color="secondary" />}
                                trailing={<Checkmark isChecked={value === appearance} />}
                                onPress={() => updateAppSettings(stores, { appearance: value })}
                            />
                        ))}
                    </RowGroup>
                </Section>
                <Section title="About">
                    <RowGroup>
                        <Row
                            title="Version"
                            trailing={<AppText tone="secondary">{Constants.expoConfig?.version}</AppText>}
                        />
                        <Row title="Privacy" subtitle={PRIVACY_STATEMENT} />
                    </RowGroup>
                </Section>
            </PageContent>
        </Page>
    );
}
