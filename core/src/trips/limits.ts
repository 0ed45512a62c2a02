import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const FOREGROUND_HEARTBEAT_MS = 5 * SECOND_MS;
export const BACKGROUND_HEARTBEAT_MS = 15 * SECOND_MS;
/** How often a driver without a trip asks for a position to be acknowledged. */
export const IDLE_ACKNOWLEDGEMENT_INTERVAL_MS = 15 * SECOND_MS;
export const PRESENCE_MAX_AGE_MS = 60 * SECOND_MS;
export const MAX_NEARBY_CARS = 8;

export const OFFER_TIMEOUT_MS = 15 * SECOND_MS;
export const SEARCH_TIMEOUT_MS = 3 * MINUTE_MS;
export const SEARCH_RADIUS_KM = 5;
export const WIDE_SEARCH_RADIUS_KM = 8;
export const MAX_CONSECUTIVE_EXPIRED_OFFERS = 3;

export const NO_SHOW_WAIT_MS = 5 * MINUTE_MS;
export const MAX_NOTE_LENGTH = 140;
export const MAX_STATUS_REASON_LENGTH = 300;
/** Points are batched, because a request costs the driver and the server far more than a point. */
export const POINT_UPLOAD_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_POINTS_PER_BATCH = 500;
export const MAX_POINTS_PER_TRIP = 20_000;
export const TRACK_RETENTION_MS = 90 * DAY_MS;
/** A final fare of this multiple of the estimate, or more, is marked for an operator. */
export const FARE_REVIEW_RATIO = 1.5;

export const PRE_ORDER_MIN_LEAD_MS = 30 * MINUTE_MS;
export const PRE_ORDER_MAX_LEAD_MS = 7 * DAY_MS;
export const PRE_ORDER_MATCHING_LEAD_MS = 15 * MINUTE_MS;
export const PRE_ORDER_RADIUS_KM = 10;
export const MAX_UPCOMING_PRE_ORDERS = 3;
export const LATE_CANCEL_LEAD_MS = HOUR_MS;
export const UNCLAIMED_NOTICE_LEAD_MS = HOUR_MS;
export const ON_MY_WAY_LEAD_MS = HOUR_MS;
/** The time that a driver keeps free before a claimed pre-order. */
export const CLAIM_BUFFER_MS = 30 * MINUTE_MS;

export const RATING_WINDOW_MS = 7 * DAY_MS;
export const MAX_RATING_COMMENT_LENGTH = 300;
export const RATING_AVERAGE_SAMPLE_SIZE = 100;
export const MIN_RATINGS_FOR_AVERAGE = 5;
export const LOW_RATING_THRESHOLD = 3.5;

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCK_MS = 5 * MINUTE_MS;

export const CANCELS_BEFORE_BOOKING_PAUSE = 3;
export const CANCEL_COUNT_WINDOW_MS = HOUR_MS;
export const BOOKING_PAUSE_MS = 15 * MINUTE_MS;
