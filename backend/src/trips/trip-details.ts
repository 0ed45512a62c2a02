import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import type { TripRow } from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';

/** A trip with the users that its views and messages need. */
export interface TripDetails extends TripRow {
  passenger: UserRow;
  driver: UserRow | null;
}

const listPartiesQuery = definePreparedQuery('list_trip_parties', (db) =>
  db
    .select()
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`),
);

export async function loadTripParties(
  db: Executor,
  tripRows: TripRow[],
): Promise<Map<string, UserRow>> {
  const ids = tripRows.flatMap(({ passengerId, driverId }) =>
    driverId ? [passengerId, driverId] : [passengerId],
  );
  const parties = await listPartiesQuery(db).execute({ ids });
  return new Map(parties.map((user) => [user.id, user]));
}

export function attachParties(trip: TripRow, partiesById: Map<string, UserRow>): TripDetails {
  const passenger = partiesById.get(trip.passengerId);
  if (!passenger) throw new Error(`The passenger of trip ${trip.id} is not in partiesById`);
  const driver = trip.driverId ? partiesById.get(trip.driverId) : null;
  return { ...trip, passenger, driver: driver ?? null };
}

export async function loadTripDetails(db: Executor, trip: TripRow): Promise<TripDetails> {
  return attachParties(trip, await loadTripParties(db, [trip]));
}
