import type { ReactNode } from "react";

import { PresetForm } from "@/components/presets/PresetForm";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Page, PageContent } from "@/components/ui/Page";
import { useComputer, usePresets } from "@/hooks/useComputer";
import { useScreens } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

export function PresetEditorScreen({ route }: RouteProps<"PresetEditor">): ReactNode {
    const { computerId, presetId } = route.params;
    const computer = useComputer(computerId);
    const preset = usePresets(computerId).find(({ id }) => id === presetId);
    const screens = useScreens(computerId) ?? [];
    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title={presetId ? "Edit preset" : "New preset"} subtitle={computer?.name} />
            </Header>
            <PageContent>
                <PresetForm computerId={computerId} preset={preset} screens={screens} />
            </PageContent>
        </Page>
    );
}
