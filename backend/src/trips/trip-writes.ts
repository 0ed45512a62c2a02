import { isTripLive } from '@adey/core';
import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import { isConstraintViolation } from '../database/database-errors';
import type { Executor, Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { driverPresence } from '../database/schema/presence';
import { trips, tripTransitions, type TripRow } from '../database/schema/trips';
import { users } from '../database/schema/users';
import { TRANSITION_COLUMNS, type ChangeOrigin } from './trip-change';
import { attachParties, indexParties, IS_TRIP_PARTY, type TripDetails } from './trip-details';

// Round trips are most of a ride's CPU time, so each write is one statement that also reads the parties.

function buildHistoryInsert(db: Executor): WithSubquery {
  const values = createPlaceholders([
    'tripId',
    'version',
    'status',
    'at',
    'actor',
    'actorId',
    'reason',
  ]);
  return db.$with('history').as(db.insert(tripTransitions).values(values));
}

const recordBookingQuery = definePreparedQuery('record_trip_booking', (db) =>
  db.with(buildHistoryInsert(db)).select().from(users).where(IS_TRIP_PARTY),
);

const writeTransitionQuery = definePreparedQuery('write_trip_transition', (db) => {
  const tripUpdate = db
    .update(trips)
    .set(createPlaceholders(TRANSITION_COLUMNS))
    .where(eq(trips.id, sql.placeholder('tripId')));
  const presenceUpdate = db
    .update(driverPresence)
    .set({ ...createPlaceholders(['busy']), consecutiveExpiredOffers: 0 })
    .where(
      and(
        sql.placeholder('changesBusy'),
        eq(driverPresence.driverId, sql.placeholder('presenceDriverId')),
      ),
    );
  return db
    .with(
      db.$with('trip').as(tripUpdate),
      db.$with('presence').as(presenceUpdate),
      buildHistoryInsert(db),
    )
    .select()
    .from(users)
    .where(IS_TRIP_PARTY);
});

function getWriteParameters(
  trip: TripRow,
  { actor, actorId, reason }: ChangeOrigin,
): Record<string, unknown> {
  return { ...trip, tripId: trip.id, at: trip.statusChangedAt, actor, actorId, reason };
}

function keepsDriverBusy(trip: TripRow): boolean {
  return isTripLive(trip) && trip.driverId !== null;
}

/** Writes the first history row of a new trip. */
export async function recordBooking(
  tx: Transaction,
  trip: TripRow,
  origin: ChangeOrigin,
): Promise<TripDetails> {
  const parties = await recordBookingQuery(tx.db).execute(getWriteParameters(trip, origin));
  return attachParties(trip, indexParties(parties));
}

/** Writes the trip, its history row and, when the transition changes it, the driver's `busy`. */
export async function writeTransition(
  tx: Transaction,
  before: TripRow,
  after: TripRow,
  origin: ChangeOrigin,
): Promise<TripDetails> {
  const busy = keepsDriverBusy(after);
  try {
    const parties = await writeTransitionQuery(tx.db).execute({
      ...getWriteParameters(after, origin),
      busy,
      changesBusy: busy !== keepsDriverBusy(before),
      presenceDriverId: after.driverId ?? before.driverId,
    });
    return attachParties(after, indexParties(parties));
  } catch (error) {
    if (isConstraintViolation(error, 'trips_one_live_per_driver')) {
      throw new Refusal('driver_busy', `Driver ${after.driverId} already has a live trip`);
    }
    throw error;
  }
}
