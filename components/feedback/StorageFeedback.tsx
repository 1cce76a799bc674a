import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { showToast } from "@/components/ui/Toast";
import { useServices } from "@/context/ServicesContext";
import { useRecord, useRecords } from "@/hooks/useRecords";
import type { StorageProblem } from "@/stores/recordStorage";
import { removeRecords } from "@/stores/recordStore";

/** Most serious first. */
const PROBLEM_TEXTS: { problem: StorageProblem; title: string; message: string }[] = [
    {
        problem: "newerVersion",
        title: "Saved data is from a newer Rezmote",
        message: "It is left as it is. Update the app; until then, changes are not saved.",
    },
    {
        problem: "unreadable",
        title: "Saved data could not be read",
        message: "It is left as it is. Restart the app; until then, changes are not saved.",
    },
    {
        problem: "writeFailed",
        title: "Changes could not be saved",
        message: "They last until the app closes. Free up some storage, then try again.",
    },
    {
        problem: "damaged",
        title: "Some saved data was damaged",
        message: "It has been set aside. Everything else is intact.",
    },
];

export function StorageBanner(): ReactNode {
    const { stores } = useServices();
    const problems = useRecords(stores.storageProblems).map(({ problem }) => problem);
    const text = PROBLEM_TEXTS.find(({ problem }) => problems.includes(problem));
    if (!text) return null;

    const actions: Partial<Record<StorageProblem, { label: string; onPress(): void }>> = {
        writeFailed: { label: "Try again", onPress: stores.retryFailedWrites },
        damaged: {
            label: "Dismiss",
            onPress: () => removeRecords(stores.storageProblems, ({ problem }) => problem === "damaged"),
        },
    };
    return (
        <Banner
            tone="error"
            icon={TriangleAlert}
            title={text.title}
            message={text.message}
            action={actions[text.problem]}
        />
    );
}

/** Tells the user about a failed write when it happens, whichever screen is open. */
export function WriteFailureFeedback(): null {
    const { stores } = useServices();
    const hasFailed = useRecord(stores.storageProblems, ({ problem }) => problem === "writeFailed") !== undefined;
    useEffect(() => {
        if (!hasFailed) return;
        const action = { label: "Try again", onPress: stores.retryFailedWrites };
        showToast({ tone: "error", message: "Changes could not be saved on this phone", action });
    }, [hasFailed, stores]);
    return null;
}
