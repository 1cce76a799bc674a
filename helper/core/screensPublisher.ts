import { isDeepStrictEqual } from "node:util";

import type { Screen, ScreensMessage, SerialQueue, Trial } from "@rezmote/protocol";

import type { DisplayController } from "../display/types";
import type { ReportError, Session } from "./types";

const READ_RETRY_DELAY_MS = 2000;

export interface ScreensPublisherOptions {
    display: DisplayController;
    /** The queue of display operations; a listing never shows a half-finished change. */
    enqueue: SerialQueue;
    getTrial(): Trial | undefined;
    reportError: ReportError;
}

/** Keeps every session's view of the screens current. It watches the display only while there is a session. */
export interface ScreensPublisher {
    addSession(session: Session): void;
    removeSession(session: Session): void;
    getSessions(): Session[];
    readScreens(): Promise<ScreensMessage>;
    /** Sends `screens` to `recipients`, and to any other session whose view is outdated. Call inside the queue. */
    publish(recipients: Session[]): Promise<void>;
}

export function createScreensPublisher(options: ScreensPublisherOptions): ScreensPublisher {
    const { display, enqueue, getTrial, reportError } = options;
    /** The screens that each session last received; null while it is owed a listing. */
    const viewsBySession = new Map<Session, Screen[] | null>();
    let unsubscribe: (() => void) | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isRefreshQueued = false;
    let isReadFailing = false;

    async function readScreens(): Promise<ScreensMessage> {
        return { type: "screens", screens: await display.getScreens(), trial: getTrial() };
    }

    function queueRefresh(): void {
        if (isRefreshQueued) return;
        isRefreshQueued = true;
        void enqueue(() => {
            isRefreshQueued = false;
            return publish([]);
        });
    }

    function handleReadFailure(error: unknown): void {
        if (!isReadFailing) reportError("Could not read the screens", error);
        isReadFailing = true;
        if (viewsBySession.size > 0) retryTimer = setTimeout(queueRefresh, READ_RETRY_DELAY_MS);
    }

    async function publish(recipients: Session[]): Promise<void> {
        clearTimeout(retryTimer);
        if (viewsBySession.size === 0) return;
        for (const session of recipients) if (viewsBySession.has(session)) viewsBySession.set(session, null);

        const message = await readScreens().catch(handleReadFailure);
        if (!message) return;
        isReadFailing = false;
        for (const [session, previousView] of viewsBySession) {
            if (isDeepStrictEqual(previousView, message.screens)) continue;
            viewsBySession.set(session, message.screens);
            session.send(message);
        }
    }

    return {
        addSession(session) {
            viewsBySession.set(session, null);
            unsubscribe ??= display.subscribe(queueRefresh);
        },
        removeSession(session) {
            viewsBySession.delete(session);
            if (viewsBySession.size > 0) return;
            clearTimeout(retryTimer);
            unsubscribe?.();
            unsubscribe = undefined;
        },
        getSessions: () => [...viewsBySession.keys()],
        readScreens,
        publish,
    };
}
