import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { WriteFailureFeedback } from "@/components/feedback/StorageFeedback";
import { SwitchFeedback } from "@/components/feedback/SwitchFeedback";
import { ToastHost } from "@/components/ui/Toast";
import { ThemeProvider, useTheme } from "@/context/ThemeContext";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useForegroundTracking } from "@/hooks/useForegroundTracking";

import { ErrorScreen } from "./ErrorScreen";
import { Navigator } from "./Navigator";

function ThemedStatusBar(): ReactNode {
    return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}

/** Everything that outlives a screen: the theme, the connections, toasts and the error boundary. */
export function AppShell({ initialUrl }: { initialUrl: string | null }): ReactNode {
    const { appearance } = useAppSettings();
    // After an error the app restarts at Computers, since the link may be what failed.
    const [startUrl, setStartUrl] = useState(initialUrl);
    useForegroundTracking();

    return (
        <ThemeProvider appearance={appearance}>
            <ThemedStatusBar />
            <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => setStartUrl(null)}>
                <Navigator initialUrl={startUrl} />
            </ErrorBoundary>
            <ToastHost />
            <SwitchFeedback />
            <WriteFailureFeedback />
        </ThemeProvider>
    );
}
