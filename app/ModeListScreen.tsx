import type { ReactNode } from "react";

import { ModeBrowser } from "@/components/modes/ModeBrowser";
import { UnavailableNotice } from "@/components/screens/UnavailableNotice";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Page, PageContent } from "@/components/ui/Page";
import { useScreen } from "@/hooks/useScreens";
import type { RouteProps } from "@/types/navigation";

export function ModeListScreen({ route }: RouteProps<"ModeList">): ReactNode {
    const screen = useScreen(route.params);
    if (screen) {
        return (
            <Page>
                <ModeBrowser screen={screen} />
            </Page>
        );
    }
    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title="Modes" />
            </Header>
            <PageContent>
                <UnavailableNotice missing="screen" />
            </PageContent>
        </Page>
    );
}
