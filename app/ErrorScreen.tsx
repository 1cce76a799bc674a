import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";

import { EmptyState } from "@/components/ui/EmptyState";
import { Page, PageContent } from "@/components/ui/Page";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
    return (
        <Page>
            <PageContent>
                <EmptyState
                    icon={TriangleAlert}
                    title="Something went wrong"
                    message="Your computers, labels and recents are safe."
                    action={{ label: "Back to Computers", onPress: resetErrorBoundary }}
                />
            </PageContent>
        </Page>
    );
}
