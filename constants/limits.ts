export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 30;

export const MIN_RECENT_LIMIT = 3;
export const MAX_RECENT_LIMIT = 10;
export const DEFAULT_RECENT_LIMIT = 5;
/** Recent chips on a screen card and in the Quick panel. */
export const CARD_CHIP_COUNT = 3;

export const RETENTION_DAY_COUNT = 90;
/** In JSON characters. Android limits AsyncStorage to about 2 MB a row and 6 MB in total. */
export const MAX_SCREEN_CACHE_LENGTH = 1_500_000;
