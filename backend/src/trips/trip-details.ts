import type { Executor } from '../database/database.service';
import { matchAny } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import type { TripRow } from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';

/** A trip with the users that its views and messages need. */
export interface TripDetails extends TripRow {
  passenger: UserRow;
  driver: UserRow | null;
}

export const PARTY_FIELDS = { user: buildRowJson(users) };

const listPartiesQuery = definePreparedQuery('list_trip_parties', (db) =>
  db
    .select(PARTY_FIELDS)
    .from(users)
    .where(matchAny(users.id, 'ids', 'uuid')),
);

export function indexParties(rows: { user: UserRow }[]): Map<string, UserRow> {
  return new Map(rows.map(({ user }) => [user.id, user]));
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
  return attachParties(trip, await loadTripParties(db, [trip]));
}
