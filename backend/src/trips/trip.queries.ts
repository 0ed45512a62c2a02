import { isTripLive, type ReleasedTrip } from '@adey/core';
import { and, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Executor, Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import {
  IS_LIVE_WITH_DRIVER,
  trips,
  tripTransitions,
  type TripRow,
} from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';

export const TRIP_ROW = buildRowJson(trips);
const IS_REQUESTED_TRIP = eq(trips.id, sql.placeholder('id'));

const findTripQuery = definePreparedQuery('find_trip', (db) =>
  db.select({ trip: TRIP_ROW }).from(trips).where(IS_REQUESTED_TRIP),
);

const lockTripQuery = definePreparedQuery('lock_trip', (db) =>
  db.select({ trip: TRIP_ROW }).from(trips).where(IS_REQUESTED_TRIP).for('no key update'),
);

const tryLockTripQuery = definePreparedQuery('try_lock_trip', (db) =>
  db
    .select({ trip: TRIP_ROW })
    .from(trips)
    .where(IS_REQUESTED_TRIP)
    .for('no key update', { skipLocked: true }),
);

/** Someone else's trip gets the same refusal as an unknown one. */
export function createTripNotFound(id: string): Refusal {
  return new Refusal('not_found', `Trip ${id} was not found`);
}

export function isTripParty(
  trip: Pick<TripRow, 'passengerId' | 'driverId'>,
  userId: string,
): boolean {
  return trip.passengerId === userId || trip.driverId === userId;
}

export async function findTrip(db: Executor, id: string): Promise<TripRow | undefined> {
  const [row] = await findTripQuery(db).execute({ id });
  return row?.trip;
}

/** Throws `not_found` unless the user is the trip's passenger or current driver. */
export async function getOwnTrip(db: Executor, id: string, userId: string): Promise<TripRow> {
  const trip = await findTrip(db, id);
  if (!trip || !isTripParty(trip, userId)) throw createTripNotFound(id);
  return trip;
}

/** Throws `not_found` for an unknown trip. */
export async function lockTrip(tx: Transaction, id: string): Promise<TripRow> {
  const [row] = await lockTripQuery(tx.db).execute({ id });
  if (!row) throw createTripNotFound(id);
  return row.trip;
}

/** For sweeps: returns undefined while another transaction holds the trip. */
export async function tryLockTrip(tx: Transaction, id: string): Promise<TripRow | undefined> {
  const [row] = await tryLockTripQuery(tx.db).execute({ id });
  return row?.trip;
}

/** Selects a user's trips that have not ended. Each branch matches one partial index. */
export function buildOpenTripsFilter(userId: string): SQL | undefined {
  return or(
    and(eq(trips.passengerId, userId), isNull(trips.endedAt)),
    and(eq(trips.driverId, userId), IS_LIVE_WITH_DRIVER),
    and(eq(trips.driverId, userId), sql`${trips.claimed}`),
  );
}

export function lockOpenTrips(tx: Transaction, userId: string): Promise<TripRow[]> {
  return tx.db.select().from(trips).where(buildOpenTripsFilter(userId)).for('no key update');
}

export async function listLiveTrips(db: Executor, userId: string): Promise<TripRow[]> {
  const openTrips = await db.select().from(trips).where(buildOpenTripsFilter(userId));
  return openTrips.filter(isTripLive);
}

/** Returns the trip as it was when this driver gave it up, or undefined if she did not. */
export async function findDriverRelease(
  db: Executor,
  tripId: string,
  driverId: string,
): Promise<ReleasedTrip | undefined> {
  const transitions = await db
    .select()
    .from(tripTransitions)
    .where(eq(tripTransitions.tripId, tripId));
  const release = transitions.find(
    ({ actor, actorId, status }) =>
      actor === 'driver' &&
      actorId === driverId &&
      (status === 'searching' || status === 'scheduled'),
  );
  return release && { id: tripId, status: release.status, version: release.version };
}

/** Every driver who was ever assigned to the trip, latest first. */
export async function listAssignedDrivers(db: Executor, tripId: string): Promise<UserRow[]> {
  const rows = await db
    .select({ driver: users })
    .from(tripTransitions)
    .innerJoin(users, eq(users.id, tripTransitions.actorId))
    .where(and(eq(tripTransitions.tripId, tripId), eq(tripTransitions.status, 'assigned')))
    .orderBy(desc(tripTransitions.version));
  return rows.map(({ driver }) => driver);
}
