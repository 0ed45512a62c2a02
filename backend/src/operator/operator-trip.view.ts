import type { OperatorTrip, ReviewFlag } from '@adey/core';
import { count, inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { tripOffers } from '../database/schema/offers';
import type { TripRow } from '../database/schema/trips';
import { attachParties, loadTripParties, type TripDetails } from '../trips/trip-details';
import { toTripView } from '../trips/trip.view';

export function getOpenReviewFlag({ reviewFlag, reviewedAt }: TripRow): ReviewFlag | null {
  return reviewedAt ? null : reviewFlag;
}

/** The passenger's view, without her PIN and with both phone numbers at any status. */
function toOperatorTripView(trip: TripDetails, offerCount: number): OperatorTrip {
  const { pin, passenger, driver, ...view } = toTripView(trip, trip.passengerId);
  return {
    ...view,
    passenger: { ...passenger, phone: trip.passenger.phone },
    driver: driver && { ...driver, phone: trip.driver?.phone },
    bookerName: trip.passenger.name,
    statusChangedAt: trip.statusChangedAt.toISOString(),
    offerCount,
    reviewFlag: getOpenReviewFlag(trip),
  };
}

async function countOffersByTripId(db: Executor, rows: TripRow[]): Promise<Map<string, number>> {
  const searchingIds = rows.filter((row) => row.status === 'searching').map((row) => row.id);
  if (searchingIds.length === 0) return new Map();
  const counts = await db
    .select({ tripId: tripOffers.tripId, count: count() })
    .from(tripOffers)
    .where(inArray(tripOffers.tripId, searchingIds))
    .groupBy(tripOffers.tripId);
  return new Map(counts.map((row) => [row.tripId, row.count]));
}

/** Loads what the views of `rows` need, and returns the view function for those rows. */
export async function loadOperatorTripViewer(
  db: Executor,
  rows: TripRow[],
): Promise<(row: TripRow) => OperatorTrip> {
  const partiesById = await loadTripParties(db, rows);
  const offerCounts = await countOffersByTripId(db, rows);
  return (row) => toOperatorTripView(attachParties(row, partiesById), offerCounts.get(row.id) ?? 0);
}
