export const MAX_AMOUNT_MINOR = 9_999_999_999;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PHOTOS_PER_ENTRY = 3;
export const MAX_CUSTOM_DAYS = 365;
export const MAX_RESET_MONTH_DAY = 28;
export const MIN_START_DATE = "2000-01-01";
export const MAX_BACKUP_BYTES = 150_000_000;
