import { Injectable } from '@nestjs/common';
import {
  and,
  eq,
  inArray,
  isNotNull,
  notInArray,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Transaction } from '../database/database.service';
import { driverPresence } from '../database/schema/presence';
import { ratings } from '../database/schema/ratings';
import { tripPoints, trips, tripTransitions } from '../database/schema/trips';
import { buildSnappedDegrees, buildStopDegrees } from './trip.sql';

function buildErasedStop(stop: SQLWrapper): SQL {
  return sql`jsonb_build_object(
    'address', '', 'addressEn', '', 'addressAm', '',
    'lat', ${buildSnappedDegrees(buildStopDegrees(stop, 'lat'))},
    'lng', ${buildSnappedDegrees(buildStopDegrees(stop, 'lng'))}
  )`;
}

@Injectable()
export class TripErasureService {
  /**
   * Anonymises a deleted user's trips and removes her presence. Fares and stars stay. Trips in
   * `evidenceTripIds` are left whole, and a later call without them erases them.
   */
  async eraseUserTrips(
    { db }: Transaction,
    userId: string,
    evidenceTripIds: string[] = [],
  ): Promise<void> {
    const isErasable = notInArray(trips.id, evidenceTripIds);
    const isBookedByUser = and(eq(trips.passengerId, userId), isErasable);
    const isDrivenByUser = and(eq(trips.driverId, userId), isErasable);
    const bookedTripIds = db.select({ id: trips.id }).from(trips).where(isBookedByUser);
    const allTripIds = db
      .select({ id: trips.id })
      .from(trips)
      .where(or(isBookedByUser, isDrivenByUser));

    await Promise.all([
      db
        .update(trips)
        .set({
          pickup: buildErasedStop(trips.pickup),
          destination: buildErasedStop(trips.destination),
          note: null,
          riderName: null,
          riderPhone: null,
          pin: null,
        })
        .where(isBookedByUser),
      db.update(trips).set({ car: null }).where(isDrivenByUser),
      db.delete(tripPoints).where(inArray(tripPoints.tripId, bookedTripIds)),
      // Free text by either party, or by an operator, can name the user.
      db.update(ratings).set({ comment: null }).where(inArray(ratings.tripId, allTripIds)),
      db
        .update(tripTransitions)
        .set({ reason: null })
        .where(and(inArray(tripTransitions.tripId, allTripIds), isNotNull(tripTransitions.reason))),
      db.delete(driverPresence).where(eq(driverPresence.driverId, userId)),
    ]);
  }
}
