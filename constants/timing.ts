export const CONNECT_TIMEOUT_MS = 5000;
export const RESPONSE_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
/** Three missed heartbeats. */
export const SILENCE_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
export const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;
/** How long a scan runs without a result before the app offers help. The scan continues. */
export const DISCOVERY_TIMEOUT_MS = 5000;
export const TRIAL_TIMEOUT_MS = 15_000;

export const MORPH_DURATION_MS = 400;
export const SHEET_DURATION_MS = 220;
