import {
  CLAIM_BUFFER_MS,
  DRIVING_MINUTES_PER_STRAIGHT_KM,
  getAddisDay,
  SEARCH_RADIUS_KM,
  WIDE_SEARCH_RADIUS_KM,
} from '@adey/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripOffers } from '../database/schema/offers';
import { driverPresence } from '../database/schema/presence';
import { trips, type TripRow } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { INELIGIBILITY_CODE } from '../presence/driver-eligibility';
import { listCellsAround } from '../presence/grid';
import {
  buildDriverDistanceKm,
  getFreshSince,
  IS_DRIVER_FREE,
  IS_DRIVER_IN_CELLS,
} from '../presence/presence.sql';
import { buildPairingFilter, PICKUP_LAT, PICKUP_LNG } from '../trips/trip.sql';
import { IS_PENDING_OFFER } from './offer.queries';

export interface Candidate {
  driverId: string;
  pickupKm: number;
}

// The two small radii do not change who is nearest. They keep a dense fleet to a few rows.
const LOOKUP_RADII_KM = [0.3, 1.2, SEARCH_RADIUS_KM, WIDE_SEARCH_RADIUS_KM];

const NOW = sql`${sql.placeholder('now')}::timestamptz`;
const PICKUP_KM = buildDriverDistanceKm(PICKUP_LAT, PICKUP_LNG);

const ESTIMATED_TRIP_END = sql`greatest(
  ${trips.scheduledFor},
  ${NOW} + ${PICKUP_KM} * ${DRIVING_MINUTES_PER_STRAIGHT_KM} * interval '1 minute'
) + ${trips.estMin} * interval '1 minute'`;

const ENDS_BEFORE_CLAIMS = sql`not exists (
  select from ${trips} as claim
  where claim.claimed and claim.driver_id = ${driverPresence.driverId}
    and claim.scheduled_for - ${CLAIM_BUFFER_MS} * interval '1 millisecond' < ${ESTIMATED_TRIP_END}
)`;

const HOLDS_NO_OFFER = sql`not exists (
  select from ${tripOffers} where ${IS_PENDING_OFFER} and ${tripOffers.driverId} = ${driverPresence.driverId}
)`;

const IS_UNTRIED = sql`not exists (
  select from ${tripOffers}
  where ${tripOffers.tripId} = ${trips.id} and ${tripOffers.driverId} = ${driverPresence.driverId}
)`;

const IS_ELIGIBLE = sql`(
  select ${INELIGIBILITY_CODE} is null
  from ${users} join ${driverProfiles} on ${driverProfiles.userId} = ${users.id}
  where ${users.id} = ${driverPresence.driverId}
)`;

/** Whether the row of `trips` may be offered to the row of `driver_presence`. */
const CAN_RECEIVE_OFFER = and(
  IS_DRIVER_FREE,
  sql`${PICKUP_KM} <= ${sql.placeholder('radiusKm')}`,
  HOLDS_NO_OFFER,
  IS_UNTRIED,
  buildPairingFilter(driverPresence.driverId),
  ENDS_BEFORE_CLAIMS,
  IS_ELIGIBLE,
);

const findCandidateQuery = definePreparedQuery('find_nearest_candidate', (db) =>
  db
    .select({ driverId: driverPresence.driverId, pickupKm: PICKUP_KM })
    .from(trips)
    .innerJoin(driverPresence, and(IS_DRIVER_IN_CELLS, CAN_RECEIVE_OFFER))
    .where(eq(trips.id, sql.placeholder('tripId')))
    .orderBy(PICKUP_KM)
    .limit(1),
);

const findMatchableSearchQuery = definePreparedQuery('find_matchable_search', (db) =>
  db
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        isNotNull(trips.searchExpiresAt),
        sql`${trips.id} = any(${sql.placeholder('tripIds')})`,
        // Unlike EXISTS, this is never planned as a join of every search with every driver.
        sql`(select true from ${driverPresence} where ${CAN_RECEIVE_OFFER} limit 1)`,
      ),
    )
    .orderBy(trips.searchExpiresAt)
    .limit(1),
);

function getTimeParameters(now: Date): Record<string, unknown> {
  return { now, freshSince: getFreshSince(now), today: getAddisDay(now) };
}

export async function findNearestCandidate(
  db: Executor,
  trip: TripRow,
  now: Date,
): Promise<Candidate | undefined> {
  const parameters = { ...getTimeParameters(now), tripId: trip.id };
  for (const radiusKm of LOOKUP_RADII_KM) {
    const cells = listCellsAround(trip.pickup, radiusKm);
    const [candidate] = await findCandidateQuery(db).execute({ ...parameters, radiusKm, cells });
    if (candidate) return candidate;
  }
  return undefined;
}

/** Returns the oldest search among `tripIds` that has a driver to be offered to. */
export async function findMatchableSearch(
  db: Executor,
  tripIds: string[],
  now: Date,
): Promise<{ id: string } | undefined> {
  const [search] = await findMatchableSearchQuery(db).execute({
    ...getTimeParameters(now),
    radiusKm: WIDE_SEARCH_RADIUS_KM,
    tripIds,
  });
  return search;
}
