import { and, eq, sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Executor, Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import { tripOffers, type OfferRow } from '../database/schema/offers';
import { trips, type TripRow } from '../database/schema/trips';
import { TRIP_ROW } from '../trips/trip.queries';

export type ClosedResponse = Exclude<OfferRow['response'], 'pending'>;

// A literal, not a parameter, so that prepared plans can use the partial indexes.
export const IS_PENDING_OFFER = sql`${tripOffers.response} = 'pending'`;

const IS_REQUESTED_OFFER = eq(tripOffers.id, sql.placeholder('id'));
const IS_DRIVER_OFFER = eq(tripOffers.driverId, sql.placeholder('driverId'));
const IS_TRIP_OFFER = eq(tripOffers.tripId, sql.placeholder('tripId'));

const lockOfferedTripQuery = definePreparedQuery('lock_offered_trip', (db) =>
  db
    .select({ offer: buildRowJson(tripOffers), trip: TRIP_ROW })
    .from(tripOffers)
    .innerJoin(trips, eq(trips.id, tripOffers.tripId))
    .where(and(IS_REQUESTED_OFFER, IS_DRIVER_OFFER))
    .for('no key update', { of: trips }),
);

const findDriverOfferQuery = definePreparedQuery('find_pending_driver_offer', (db) =>
  db.select().from(tripOffers).where(and(IS_PENDING_OFFER, IS_DRIVER_OFFER)),
);

const findTripOfferQuery = definePreparedQuery('find_pending_trip_offer', (db) =>
  db.select().from(tripOffers).where(and(IS_PENDING_OFFER, IS_TRIP_OFFER)),
);

const setResponseQuery = definePreparedQuery('set_offer_response', (db) =>
  db
    .update(tripOffers)
    .set(createPlaceholders(['response']))
    .where(and(IS_REQUESTED_OFFER, IS_PENDING_OFFER)),
);

/** Throws `not_found` unless the offer was sent to this driver. */
export async function lockOfferedTrip(
  tx: Transaction,
  id: string,
  driverId: string,
): Promise<{ offer: OfferRow; trip: TripRow }> {
  const [row] = await lockOfferedTripQuery(tx.db).execute({ id, driverId });
  if (!row) throw new Refusal('not_found', `Offer ${id} was not found`);
  return row;
}

export async function findPendingDriverOffer(
  db: Executor,
  driverId: string,
): Promise<OfferRow | undefined> {
  const [offer] = await findDriverOfferQuery(db).execute({ driverId });
  return offer;
}

export async function findPendingTripOffer(
  db: Executor,
  tripId: string,
): Promise<OfferRow | undefined> {
  const [offer] = await findTripOfferQuery(db).execute({ tripId });
  return offer;
}

/** Returns false when the offer was no longer pending. */
export async function setOfferResponse(
  tx: Transaction,
  id: string,
  response: ClosedResponse,
): Promise<boolean> {
  const { rowCount } = await setResponseQuery(tx.db).execute({ id, response });
  return rowCount === 1;
}
