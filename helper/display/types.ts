import type { Screen, Selection } from "@rezmote/protocol";

/** A refused or failed display operation. `message` is shown to the user, for example "Mode not available". */
export class DisplayError extends Error {}

/** A change that the system has not saved. Exactly one of the two methods is called. */
export interface TemporaryChange {
    /** Saves the changed layout, where the system saves layouts. */
    commit(): Promise<void>;
    /** Restores the whole previous layout. */
    revert(): Promise<void>;
}

/** The computer's screens. Changes run one at a time, are read back, and apply entirely or not at all. */
export interface DisplayController {
    getScreens(): Promise<Screen[]>;
    /** Rejects with a DisplayError after restoring the previous layout. */
    apply(selections: Selection[]): Promise<void>;
    /** Like `apply`, but the system does not save the result. */
    applyTemporarily(selections: Selection[]): Promise<TemporaryChange>;
    /** Calls `listener` when the screens may have changed. Returns the unsubscribe function. Polls only while subscribed. */
    subscribe(listener: () => void): () => void;
    close(): Promise<void>;
}
