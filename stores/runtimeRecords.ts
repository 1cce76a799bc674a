/** Records that exist in memory only. Deadlines are `performance.now()` values, which a clock change does not affect. */
import type { Selection } from "@rezmote/protocol";

import type { ModeKey } from "@/domain/records";
import type { DiscoveredHelper, LocalNetworkAccess } from "@/types/adapters";

import type { StorageProblem } from "./recordStorage";

export type ConnectionStatus = "online" | "connecting" | "offline" | "needsPairing";

export type ConnectionFailure =
    | "unreachable"
    | "otherHelper"
    | "unauthorized"
    | "secretMissing"
    | "secretUnreadable"
    | "helperOutdated"
    | "appOutdated"
    | "limitExceeded"
    | "invalidMessage";

export interface Connection {
    computerId: string;
    status: ConnectionStatus;
    /** Why the last attempt failed; null while online or connecting. */
    failure: ConnectionFailure | null;
}

export interface ApplyRequest {
    requestId: string;
    computerId: string;
    kind: "apply" | "trial" | "undo";
    selections: Selection[];
    /** The modes that `selections` replace, for the screens that change. */
    previousSelections: Selection[];
    presetName: string | null;
    state: "pending" | "applied" | "refused" | "timedOut";
    errorText: string | null;
    /** True while an open sheet shows this request's failure, which then needs no toast. */
    isShownInSheet: boolean;
}

export interface ActiveTrial extends ModeKey {
    requestId: string;
    /** Null if the trial began before this app knew the screen. */
    previousModeId: string | null;
    deadline: number;
    /** The user's answer, until the helper confirms it. */
    decision: "keep" | "revert" | null;
}

export interface PairingLockout {
    helperId: string;
    deadline: number;
}

export interface StorageProblemRecord {
    key: string;
    problem: StorageProblem;
}

export interface DiscoveryState {
    access: LocalNetworkAccess;
    helpers: readonly DiscoveredHelper[];
}
