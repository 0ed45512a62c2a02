import type { ReleasedTrip } from '@adey/core';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { tripTransitions, type TripRow } from '../database/schema/trips';
import type { ChangeOrigin } from './trip-change';

const insertTransitionQuery = definePreparedQuery('insert_trip_transition', (db) =>
  db
    .insert(tripTransitions)
    .values(
      createPlaceholders(['tripId', 'version', 'status', 'at', 'actor', 'actorId', 'reason']),
    ),
);

/** Writes the history row for the trip's current status. */
export async function recordTransition(
  tx: Transaction,
  trip: TripRow,
  { actor, actorId, reason }: ChangeOrigin,
): Promise<void> {
  await insertTransitionQuery(tx.db).execute({
    tripId: trip.id,
    version: trip.version,
    status: trip.status,
    at: trip.statusChangedAt,
    actor,
    actorId,
    reason,
  });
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
