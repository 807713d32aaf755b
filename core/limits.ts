/** Records in one write request. It exceeds the item count of the longest test. */
export const MAX_BATCH_SIZE = 500;
export const MAX_MERGE_ATTEMPT_COUNT = 20;
export const MAX_BAND_LABEL_COUNT = 12;
export const MAX_NOTE_LENGTH = 1200;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const RESET_CODE_LENGTH = 8;
export const MIN_ACCOUNT_AGE = 16;

/** Fits nine fractional digits. ISO 8601 itself allows any number. */
export const MAX_DATE_TIME_LENGTH = 30;

/** The server refuses a stamp further ahead of its own clock than this, with `clock_skew`. */
export const MAX_CLOCK_SKEW_MS = 5000;
