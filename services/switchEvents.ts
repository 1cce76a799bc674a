import type { ActiveTrial, ApplyRequest } from "@/stores/runtimeRecords";

/** Outcomes that the user is told about, wherever they are in the app. */
export type SwitchEvent =
    { type: "requestSettled"; request: ApplyRequest } | { type: "trialEnded"; trial: ActiveTrial; isKept: boolean };
