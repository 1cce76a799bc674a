import { createSerialQueue } from "@rezmote/protocol";
import type { ScreensMessage, Selection } from "@rezmote/protocol";

import { type DisplayController, DisplayError } from "../display/types";
import { createModeSwitcher, type TrialRequest } from "./modeSwitcher";
import { createScreensPublisher, type ScreensPublisher } from "./screensPublisher";
import type { ReportError, Session } from "./types";

export type ApplyOutcome = { ok: true } | { ok: false; error: string };
type OnOutcome = (outcome: ApplyOutcome) => void;

/** Runs display requests one at a time. After each change it reports the outcome, then sends `screens` to all. */
export interface DisplayService extends Pick<ScreensPublisher, "addSession" | "removeSession" | "getSessions"> {
    readScreens(): Promise<ScreensMessage>;
    sendScreens(session: Session): Promise<void>;
    apply(selections: Selection[], onOutcome: OnOutcome): Promise<void>;
    startTrial(request: TrialRequest, onOutcome: OnOutcome): Promise<void>;
    endTrial(requestId: string, commit: boolean, requester?: Session): Promise<void>;
    /** Finishes the running change, refuses the queued ones and reverts a trial. */
    stop(): Promise<void>;
}

export function createDisplayService(display: DisplayController, reportError: ReportError): DisplayService {
    const enqueue = createSerialQueue();
    const switcher = createModeSwitcher(display, reportError);
    const publisher = createScreensPublisher({ display, enqueue, getTrial: switcher.getTrial, reportError });
    let isStopping = false;

    async function getOutcome(change: () => Promise<void>): Promise<ApplyOutcome> {
        if (isStopping) return { ok: false, error: "The helper is shutting down" };
        try {
            await change();
            return { ok: true };
        } catch (error) {
            if (error instanceof DisplayError) return { ok: false, error: error.message };
            reportError("Could not switch modes", error);
            return { ok: false, error: "The computer could not switch modes" };
        }
    }

    function runChange(change: () => Promise<void>, onOutcome: OnOutcome): Promise<void> {
        return enqueue(async () => {
            onOutcome(await getOutcome(change));
            await publisher.publish(publisher.getSessions());
        });
    }

    async function finishTrial(requestId: string, commit: boolean, requester?: Session): Promise<void> {
        const { committed, ownerId } = await switcher.endTrial(requestId, commit);
        const sessions = publisher.getSessions();
        const recipients = sessions.filter((session) => session === requester || session.clientId === ownerId);
        for (const session of recipients) session.send({ type: "trialResult", requestId, committed });
        await publisher.publish(ownerId ? sessions : recipients);
    }

    const endTrial: DisplayService["endTrial"] = (...parameters) => enqueue(() => finishTrial(...parameters));

    return {
        addSession: publisher.addSession,
        removeSession: publisher.removeSession,
        getSessions: publisher.getSessions,
        readScreens: () => enqueue(publisher.readScreens),
        sendScreens: (session) => enqueue(() => publisher.publish([session])),
        apply: (selections, onOutcome) => runChange(() => switcher.apply(selections), onOutcome),
        startTrial: (request, onOutcome) =>
            runChange(() => switcher.startTrial(request, () => void endTrial(request.requestId, false)), onOutcome),
        endTrial,
        stop() {
            isStopping = true;
            return enqueue(async () => {
                const trial = switcher.getTrial();
                if (trial) await finishTrial(trial.requestId, false);
            });
        },
    };
}
