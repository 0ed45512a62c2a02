import {
  CLAIM_BUFFER_MS,
  DRIVING_MINUTES_PER_STRAIGHT_KM,
  getAddisDay,
  SEARCH_RADIUS_KM,
  WIDE_SEARCH_RADIUS_KM,
} from '@adey/core';
import { and, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import { tripOffers, type OfferRow } from '../database/schema/offers';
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

type OfferTimes = Pick<OfferRow, 'sentAt' | 'expiresAt'>;

// The two small radii do not change who is nearest. They keep a dense fleet to a few rows.
const LOOKUP_RADII_KM = [0.3, 1.2, SEARCH_RADIUS_KM, WIDE_SEARCH_RADIUS_KM];

const TRIP_ID = sql.placeholder('tripId');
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

/** Selects the nearest driver in the cells who may be offered the trip. */
function buildCandidateQuery(): SQL {
  const pickupKm = buildDriverDistanceKm(sql.placeholder('lat'), sql.placeholder('lng'));
  const canReceiveOffer = buildOfferFilter(sql`nearby.driver_id`, sql`nearby.km`);
  // `offset 0` keeps the filter above the sort, so that it stops at the first driver who passes.
  return sql`select * from (
      select ${driverPresence.driverId}, ${pickupKm} as km from ${driverPresence}
      where ${IS_DRIVER_FREE} and ${IS_DRIVER_IN_CELLS} order by km offset 0
    ) as nearby
    where (select ${canReceiveOffer} from ${trips} where ${trips.id} = ${TRIP_ID})
    order by km limit 1`;
}

/** Returns no row without a candidate, and a null offer when a concurrent search took her. */
const offerToNearestQuery = definePreparedQuery('offer_to_nearest_driver', (db) => {
  const insertOffer = sql`insert into ${tripOffers} (trip_id, driver_id, pickup_km, sent_at, expires_at)
    select ${TRIP_ID}, driver_id, km, ${NOW}, ${sql.placeholder('expiresAt')} from candidate
    on conflict do nothing returning *`;
  return db
    .with(
      db.$with('candidate', {}).as(buildCandidateQuery()),
      db.$with('offer', {}).as(insertOffer),
    )
    .select({ offer: buildRowJson(tripOffers) })
    .from(sql`candidate left join offer as ${tripOffers} on true`);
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

/** Inserts an offer of a locked trip to the nearest driver who may have it, if there is one. */
export async function insertNearestOffer(
  tx: Transaction,
  trip: TripRow,
  times: OfferTimes,
): Promise<OfferRow | undefined> {
  const parameters = {
    ...getTimeParameters(times.sentAt),
    ...times,
    ...trip.pickup,
    tripId: trip.id,
  };
  for (const radiusKm of LOOKUP_RADII_KM) {
    const cells = listCellsAround(trip.pickup, radiusKm);
    const [candidate] = await offerToNearestQuery(tx.db).execute({
      ...parameters,
      radiusKm,
      cells,
    });
    // A driver whom another search took drops out of the next query.
    if (candidate) return candidate.offer ?? insertNearestOffer(tx, trip, times);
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
