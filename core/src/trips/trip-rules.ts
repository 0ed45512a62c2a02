import {
  LATE_CANCEL_LEAD_MS,
  LOW_RATING_THRESHOLD,
  MIN_RATINGS_FOR_AVERAGE,
  ON_MY_WAY_LEAD_MS,
  PRE_ORDER_MATCHING_LEAD_MS,
  PRE_ORDER_MAX_LEAD_MS,
  PRE_ORDER_MIN_LEAD_MS,
  RATING_WINDOW_MS,
} from './limits';
import type { ReleasedTrip, Trip } from './types';

interface RatedUser {
  ratingAvg: number | null;
  ratingCount: number;
}

function getLeadMs(scheduledFor: Date, now: Date): number {
  return scheduledFor.getTime() - now.getTime();
}

export function isFullTrip(trip: Trip | ReleasedTrip): trip is Trip {
  return 'pickup' in trip;
}

export function getPreOrderWindowError(
  scheduledFor: Date,
  now: Date,
): 'pre_order_too_soon' | 'pre_order_too_far' | null {
  const leadMs = getLeadMs(scheduledFor, now);
  if (leadMs < PRE_ORDER_MIN_LEAD_MS) return 'pre_order_too_soon';
  if (leadMs > PRE_ORDER_MAX_LEAD_MS) return 'pre_order_too_far';
  return null;
}

export function isLateCancel(scheduledFor: Date, now: Date): boolean {
  return getLeadMs(scheduledFor, now) < LATE_CANCEL_LEAD_MS;
}

export function hasOnMyWayOpened(scheduledFor: Date, now: Date): boolean {
  return getLeadMs(scheduledFor, now) <= ON_MY_WAY_LEAD_MS;
}

export function isDueForMatching(scheduledFor: Date, now: Date): boolean {
  return getLeadMs(scheduledFor, now) <= PRE_ORDER_MATCHING_LEAD_MS;
}

export function isRatingWindowOpen(endedAt: Date, now: Date): boolean {
  return now.getTime() - endedAt.getTime() <= RATING_WINDOW_MS;
}

/** Null while the driver is shown as "New". */
export function getDriverRating({ ratingAvg, ratingCount }: RatedUser): number | null {
  return ratingCount < MIN_RATINGS_FOR_AVERAGE ? null : ratingAvg;
}

export function hasLowRating({ ratingAvg }: RatedUser): boolean {
  return ratingAvg !== null && ratingAvg < LOW_RATING_THRESHOLD;
}
