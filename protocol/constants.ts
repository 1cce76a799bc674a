export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 47630;
/** Advertised as `_rezmote._tcp`. */
export const SERVICE_TYPE = "rezmote";

export const NONCE_BYTE_COUNT = 16;
export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_LOCKOUT_MS = 60_000;

export const MAX_SCREEN_COUNT = 16;
export const MAX_MODE_COUNT = 2000;
export const MAX_FRAME_BYTES_TO_HELPER = 16 * 1024;
export const MAX_FRAME_BYTES_TO_APP = 8 * 1024 * 1024;
export const MIN_TRIAL_TIMEOUT_MS = 1000;
export const MAX_TRIAL_TIMEOUT_MS = 60_000;

export const CLOSE_CODE = {
    normal: 1000,
    goingAway: 1001,
    policyViolation: 1008,
    frameTooLarge: 1009,
    internalError: 1011,
    malformed: 4400,
    unauthorized: 4401,
} as const;
