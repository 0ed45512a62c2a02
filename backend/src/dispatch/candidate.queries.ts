import {
  CLAIM_BUFFER_MS,
  DRIVING_MINUTES_PER_STRAIGHT_KM,
  getAddisDay,
  SEARCH_RADIUS_KM,
  WIDE_SEARCH_RADIUS_KM,
} from '@adey/core';
import { and, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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

/** Whether the row of `trips` may be offered to a free driver who is `pickupKm` away. */
function buildOfferFilter(driverId: SQLWrapper, pickupKm: SQLWrapper): SQL | undefined {
  const estimatedTripEnd = sql`greatest(
    ${trips.scheduledFor},
    ${NOW} + ${pickupKm} * ${DRIVING_MINUTES_PER_STRAIGHT_KM} * interval '1 minute'
  ) + ${trips.estMin} * interval '1 minute'`;
  const endsBeforeClaims = sql`not exists (
    select from ${trips} as claim
    where claim.claimed and claim.driver_id = ${driverId}
      and claim.scheduled_for - ${CLAIM_BUFFER_MS} * interval '1 millisecond' < ${estimatedTripEnd}
  )`;
  const holdsNoOffer = sql`not exists (
    select from ${tripOffers} where ${IS_PENDING_OFFER} and ${tripOffers.driverId} = ${driverId}
  )`;
  const isUntried = sql`not exists (
    select from ${tripOffers}
    where ${tripOffers.tripId} = ${trips.id} and ${tripOffers.driverId} = ${driverId}
  )`;
  const isEligible = sql`(
    select ${INELIGIBILITY_CODE} is null
    from ${users} join ${driverProfiles} on ${driverProfiles.userId} = ${users.id}
    where ${users.id} = ${driverId}
  )`;
  return and(
    sql`${pickupKm} <= ${sql.placeholder('radiusKm')}`,
    holdsNoOffer,
    isUntried,
    buildPairingFilter(driverId),
    endsBeforeClaims,
    isEligible,
  );
}

const findCandidateQuery = definePreparedQuery('find_nearest_candidate', (db) => {
  const driverId = sql<string>`nearby.driver_id`;
  const pickupKm = sql<number>`nearby.km`;
  // `offset 0` keeps the filter above the sort, so that it stops at the first driver who passes.
  const nearby = sql`(
    select ${driverPresence.driverId}, ${buildDriverDistanceKm(sql.placeholder('lat'), sql.placeholder('lng'))} as km
    from ${driverPresence} where ${IS_DRIVER_FREE} and ${IS_DRIVER_IN_CELLS}
    order by km offset 0
  ) as nearby`;
  return db
    .select({ driverId, pickupKm })
    .from(nearby)
    .where(
      sql`(select ${buildOfferFilter(driverId, pickupKm)} from ${trips} where ${trips.id} = ${sql.placeholder('tripId')})`,
    )
    .orderBy(pickupKm)
    .limit(1);
});

const CAN_RECEIVE_OFFER = and(
  IS_DRIVER_FREE,
  buildOfferFilter(driverPresence.driverId, buildDriverDistanceKm(PICKUP_LAT, PICKUP_LNG)),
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
  const parameters = { ...getTimeParameters(now), ...trip.pickup, tripId: trip.id };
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
