import { MINUTE_MS, SECOND_MS } from '../time';

export const MAX_OPERATOR_QUERY_LENGTH = 100;
export const MAX_CORRECTED_FARE = 100_000;

/** A search with less than this time left is reported as about to fail. */
export const SEARCH_ALERT_LEAD_MS = MINUTE_MS;

export const FLEET_REFRESH_MS = 5 * SECOND_MS;
/** A larger fleet is sampled for the map. Its counts stay exact. */
export const MAX_FLEET_POSITIONS = 2500;
