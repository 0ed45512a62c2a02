import { isReportWindowOpen, type TripParty } from '@adey/core';
import { Refusal } from '../common/refusal';
import type { Executor, Transaction } from '../database/database.service';
import type { TripRow } from '../database/schema/trips';
import { loadTripDetails } from '../trips/trip-details';
import { createTripNotFound, getOwnTrip, isTripParty, lockTrip } from '../trips/trip.queries';

export function getTripParty(trip: TripRow, userId: string): TripParty {
  return trip.passengerId === userId ? 'passenger' : 'driver';
}

/** Throws unless the user is a party of the trip and can still report or block on it. */
export async function getReportableTrip(
  db: Executor,
  tripId: string,
  userId: string,
  now: Date,
): Promise<TripRow> {
  const trip = await getOwnTrip(db, tripId, userId);
  if (!isReportWindowOpen(trip.endedAt, now)) {
    throw new Refusal('report_window_closed', `Trip ${tripId} ended more than 7 days ago`);
  }
  return trip;
}

/** The passenger of a caller's trip is the operator, who cannot be messaged or blocked. */
export async function assertBookedInApp(db: Executor, trip: TripRow): Promise<void> {
  if (!trip.riderPhone) return;
  const { passenger } = await loadTripDetails(db, trip);
  if (passenger.role === 'operator') {
    throw new Refusal('booked_by_phone', `Trip ${trip.id} was booked by an operator`);
  }
}

/** Throws `not_found` unless the user is the trip's passenger or current driver. */
export async function lockOwnTrip(
  tx: Transaction,
  tripId: string,
  userId: string,
): Promise<TripRow> {
  const trip = await lockTrip(tx, tripId);
  if (!isTripParty(trip, userId)) throw createTripNotFound(tripId);
  return trip;
}
