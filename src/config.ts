/** Maximum text lengths, in Unicode code points. */
export const MAX_COMPANY_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_FREE_TEXT_LENGTH = 2000;

export const MAX_INTEGER_DIGITS = 9;
export const MAX_FRACTION_DIGITS = 4;

/** Used when the device reports no currency. */
export const DEFAULT_CURRENCY = 'GBP';
export const DEFAULT_WEEKS_PER_YEAR = 46;
export const WORKING_DAYS_PER_WEEK = 5;
export const MONTHS_PER_YEAR = 12;
export const MINUTES_PER_HOUR = 60;

/** Two problems' hours match when the smaller is at least this fraction of the larger. */
export const HOURS_MATCH_RATIO = '0.8';

export const NEXT_CHECK_INTERVALS_IN_DAYS = [30, 60, 90] as const;

export const DRAFT_SAVE_DEBOUNCE_MS = 400;

export const DATABASE_NAME = 'hourmend.db';

export const BACKUP_APP_ID = 'hourmend';
export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_WARNING_AGE_IN_DAYS = 30;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
