import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_HOUR = 5;
export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export const MAX_NAME_LENGTH = 100;
export const MAX_LICENCE_NO_LENGTH = 40;
export const MAX_CAR_FIELD_LENGTH = 40;
/** The reason that an operator gives for a rejection, suspension or correction. */
export const MAX_REASON_LENGTH = 300;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const LICENCE_WARNING_DAYS = 30;
