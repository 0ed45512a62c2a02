import {
  addMs,
  BOOKING_PAUSE_MS,
  CANCEL_COUNT_WINDOW_MS,
  CANCELS_BEFORE_BOOKING_PAUSE,
  isTripLive,
  MAX_UPCOMING_PRE_ORDERS,
} from '@adey/core';
import { sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { trips, type TripRow } from '../database/schema/trips';
import { TRIP_ROW } from './trip.queries';

const listLimitingTripsQuery = definePreparedQuery('list_booking_limit_trips', (db) =>
  db
    .select({ trip: TRIP_ROW })
    .from(trips)
    .where(
      sql`${trips.passengerId} = ${sql.placeholder('passengerId')} and (
      ${trips.endedAt} is null or (
        ${trips.endedAt} >= ${sql.placeholder('cancelledSince')}
        and ${trips.cancelledBy} = 'passenger' and ${trips.driverId} is not null
      )
    )`,
    ),
);

function isBookingPaused(cancelTimes: Date[], now: Date): boolean {
  const newestFirstMs = cancelTimes
    .map((time) => time.getTime())
    .sort((first, second) => second - first);
  const lastMs = newestFirstMs[0];
  const firstMs = newestFirstMs[CANCELS_BEFORE_BOOKING_PAUSE - 1];
  if (lastMs === undefined || firstMs === undefined) return false;
  return lastMs - firstMs <= CANCEL_COUNT_WINDOW_MS && now.getTime() - lastMs < BOOKING_PAUSE_MS;
}

function assertPreOrderAllowed(openTrips: TripRow[], now: Date): void {
  const upcomingCount = openTrips.filter(
    ({ scheduledFor, startedAt }) => scheduledFor && scheduledFor > now && !startedAt,
  ).length;
  if (upcomingCount >= MAX_UPCOMING_PRE_ORDERS) {
    throw new Refusal(
      'pre_order_limit_reached',
      `The passenger already has ${upcomingCount} upcoming pre-orders`,
    );
  }
}

/** A passenger may have one live trip of her own and one for someone else. */
function assertImmediateTripAllowed(openTrips: TripRow[], hasRider: boolean): void {
  const liveTrip = openTrips.find(
    (trip) => isTripLive(trip) && (trip.riderPhone !== null) === hasRider,
  );
  if (liveTrip) throw new Refusal('live_trip_exists', `Trip ${liveTrip.id} is still live`);
}

/** A passenger's open trips and recent cancels. Her user row must be locked by `tx`. */
export async function listLimitingTrips(
  tx: Transaction,
  passengerId: string,
  now: Date,
): Promise<TripRow[]> {
  const rows = await listLimitingTripsQuery(tx.db).execute({
    passengerId,
    cancelledSince: addMs(now, -CANCEL_COUNT_WINDOW_MS - BOOKING_PAUSE_MS),
  });
  return rows.map(({ trip }) => trip);
}

/** Checks a new trip against the result of `listLimitingTrips`. */
export function assertWithinBookingLimits(
  { scheduledFor, riderPhone, createdAt: now }: TripRow,
  tripRows: TripRow[],
): void {
  const cancelTimes = tripRows.flatMap(({ endedAt }) => endedAt ?? []);
  if (isBookingPaused(cancelTimes, now)) {
    throw new Refusal(
      'booking_paused',
      `Booking is paused after ${CANCELS_BEFORE_BOOKING_PAUSE} cancels of assigned trips`,
    );
  }
  const openTrips = tripRows.filter(({ endedAt }) => !endedAt);
  if (scheduledFor) assertPreOrderAllowed(openTrips, now);
  else assertImmediateTripAllowed(openTrips, riderPhone !== null);
}
