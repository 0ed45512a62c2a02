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
import { attachParties, indexParties, PARTY_FIELDS, type TripDetails } from './trip-details';
import { TRIP_ROW } from './trip.queries';

// Each round trip costs CPU time in both processes, so each write is one statement.

const NEW_TRIP_COLUMNS = [
  'id',
  'status',
  'statusChangedAt',
  'passengerId',
  'riderName',
  'riderPhone',
  'pickup',
  'destination',
  'note',
  'scheduledFor',
  'unclaimedNoticeDueAt',
  'searchExpiresAt',
  'pin',
  'fareRates',
  'estFare',
  'estKm',
  'estMin',
  'createdAt',
] as const;
export type NewTrip = Pick<TripRow, (typeof NEW_TRIP_COLUMNS)[number]>;

const HISTORY_FIELDS = {
  id: trips.id,
  version: trips.version,
  status: trips.status,
  statusChangedAt: trips.statusChangedAt,
};

/** Inserts a history row for the row, if any, that the statement's `trip` subquery returns. */
function buildHistoryInsert(db: Executor): WithSubquery {
  const { actor, actorId, reason } = createPlaceholders(['actor', 'actorId', 'reason']);
  return db.$with('history', {}).as(
    sql`insert into ${tripTransitions} (trip_id, version, status, at, actor, actor_id, reason)
      select id, version, status, status_changed_at, ${actor}, ${actorId}, ${reason} from trip`,
  );
}

const insertTripQuery = definePreparedQuery('insert_trip', (db) => {
  const trip = db.$with('trip').as(
    db
      .insert(trips)
      .values(createPlaceholders(NEW_TRIP_COLUMNS))
      .onConflictDoNothing({ target: trips.id })
      .returning({ ...HISTORY_FIELDS, row: TRIP_ROW.as('row') }),
  );
  return db.with(trip, buildHistoryInsert(db)).select({ row: trip.row }).from(trip);
});

const writeTransitionQuery = definePreparedQuery('write_trip_transition', (db) => {
  const tripUpdate = db
    .update(trips)
    .set(createPlaceholders(TRANSITION_COLUMNS))
    .where(eq(trips.id, sql.placeholder('id')))
    .returning(HISTORY_FIELDS);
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
    .select(PARTY_FIELDS)
    .from(users)
    .where(sql`${users.id} in (${sql.placeholder('passengerId')}, ${sql.placeholder('driverId')})`);
});

function keepsDriverBusy(trip: TripRow): boolean {
  return isTripLive(trip) && trip.driverId !== null;
}

/** Writes a trip and its first history row. Returns undefined when its id is taken. */
export async function insertTrip(
  tx: Transaction,
  trip: NewTrip,
  { actor, actorId, reason }: ChangeOrigin,
): Promise<TripRow | undefined> {
  const [inserted] = await insertTripQuery(tx.db).execute({ ...trip, actor, actorId, reason });
  return inserted?.row;
}

/**
 * Writes the trip, its history row and, when the transition changes it, the driver's `busy`.
 * The same statement reads the parties.
 */
export async function writeTransition(
  tx: Transaction,
  before: TripRow,
  after: TripRow,
  { actor, actorId, reason }: ChangeOrigin,
): Promise<TripDetails> {
  const busy = keepsDriverBusy(after);
  try {
    const parties = await writeTransitionQuery(tx.db).execute({
      ...after,
      actor,
      actorId,
      reason,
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
