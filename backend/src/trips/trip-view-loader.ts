import type { Trip } from '@adey/core';
import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { ratings } from '../database/schema/ratings';
import type { TripRow } from '../database/schema/trips';
import { attachParties, loadTripDetails, loadTripParties } from './trip-details';
import { toTripView } from './trip.view';

const listGivenStarsQuery = definePreparedQuery('list_given_stars', (db) =>
  db
    .select({ tripId: ratings.tripId, stars: ratings.stars })
    .from(ratings)
    .where(
      sql`${ratings.tripId} = any(${sql.placeholder('tripIds')})
      and ${ratings.fromUser} = ${sql.placeholder('readerId')}`,
    ),
);

async function loadGivenStars(
  db: Executor,
  tripRows: TripRow[],
  readerId: string,
): Promise<Map<string, number>> {
  const tripIds = tripRows.filter(({ status }) => status === 'completed').map(({ id }) => id);
  const rows =
    tripIds.length > 0 ? await listGivenStarsQuery(db).execute({ tripIds, readerId }) : [];
  return new Map(rows.map(({ tripId, stars }) => [tripId, stars]));
}

export async function loadTripView(db: Executor, trip: TripRow, readerId: string): Promise<Trip> {
  const starsByTrip = await loadGivenStars(db, [trip], readerId);
  return toTripView(await loadTripDetails(db, trip), readerId, starsByTrip.get(trip.id));
}

export async function loadTripViews(
  db: Executor,
  tripRows: TripRow[],
  readerId: string,
): Promise<Trip[]> {
  if (tripRows.length === 0) return [];
  const partiesById = await loadTripParties(db, tripRows);
  const starsByTrip = await loadGivenStars(db, tripRows, readerId);
  return tripRows.map((trip) =>
    toTripView(attachParties(trip, partiesById), readerId, starsByTrip.get(trip.id)),
  );
}
