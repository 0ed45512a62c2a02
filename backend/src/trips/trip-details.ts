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

/** Takes the placeholders `passengerId` and `driverId`. */
export const IS_TRIP_PARTY = sql`${users.id} in (${sql.placeholder('passengerId')}, ${sql.placeholder('driverId')})`;

// Separate from the list query, because PostgreSQL plans an array parameter anew on each call.
const findTwoPartiesQuery = definePreparedQuery('find_two_trip_parties', (db) =>
  db.select().from(users).where(IS_TRIP_PARTY),
);

export function indexParties(parties: UserRow[]): Map<string, UserRow> {
  return new Map(parties.map((user) => [user.id, user]));
}

export async function loadTripParties(
  db: Executor,
  tripRows: TripRow[],
): Promise<Map<string, UserRow>> {
  const ids = tripRows.flatMap(({ passengerId, driverId }) =>
    driverId ? [passengerId, driverId] : [passengerId],
  );
  return indexParties(await listPartiesQuery(db).execute({ ids }));
}

export function attachParties(trip: TripRow, partiesById: Map<string, UserRow>): TripDetails {
  const passenger = partiesById.get(trip.passengerId);
  if (!passenger) throw new Error(`The passenger of trip ${trip.id} is not in partiesById`);
  const driver = trip.driverId ? partiesById.get(trip.driverId) : null;
  return { ...trip, passenger, driver: driver ?? null };
}

export async function loadTripDetails(db: Executor, trip: TripRow): Promise<TripDetails> {
  return attachParties(trip, indexParties(await findTwoPartiesQuery(db).execute(trip)));
}
