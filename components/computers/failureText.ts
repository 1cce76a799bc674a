import type { ConnectionFailure } from "@/stores/runtimeRecords";

export const OFFLINE_TEXT = "Offline – showing last known modes";

export const FAILURE_TEXTS: Record<ConnectionFailure, string> = {
    unreachable: "Helper not reachable",
    otherHelper: "A different computer answers at this address.",
    unauthorized: "The computer no longer recognises this phone.",
    secretMissing: "This phone no longer has the pairing key, as happens after a restore.",
    secretUnreadable: "The pairing key could not be read from this phone’s secure storage.",
    helperOutdated: "The helper is out of date. Update it on the computer.",
    appOutdated: "The helper is newer than this app. Update Rezmote on this phone.",
    limitExceeded: "The computer reports more than Rezmote can show: 16 screens with 2,000 modes each.",
    invalidMessage: "The answer from this address is not from a trusted Rezmote helper.",
};
