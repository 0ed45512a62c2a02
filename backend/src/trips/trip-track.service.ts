import { isFinalStatus, MAX_POINTS_PER_TRIP, type TripPoint } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripPoints, trips } from '../database/schema/trips';
import { users } from '../database/schema/users';
import { MeterService } from '../meter/meter.service';
import { RealtimeService } from '../realtime/realtime.service';
import { createTripNotFound, getOwnTrip } from './trip.queries';

const findDrivenTripQuery = definePreparedQuery('find_driven_trip', (db) =>
  db
    .select({
      status: trips.status,
      claimed: trips.claimed,
      reviewFlag: trips.reviewFlag,
      passengerId: trips.passengerId,
      passengerStatus: users.status,
      pointCount: db.$count(tripPoints, eq(tripPoints.tripId, trips.id)),
    })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.passengerId))
    .where(
      and(eq(trips.id, sql.placeholder('tripId')), eq(trips.driverId, sql.placeholder('driverId'))),
    ),
);

@Injectable()
export class TripTrackService {
  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeService,
    private readonly meter: MeterService,
  ) {}

  /** Points may overtake a queued Start or follow End, so both are accepted. */
  async addPoints(driverId: string, tripId: string, points: TripPoint[]): Promise<void> {
    const [trip] = await findDrivenTripQuery(this.database.db).execute({ tripId, driverId });
    if (!trip) throw createTripNotFound(tripId);
    // The operator who reviews a ride that started after its cancel needs its track.
    const wasNeverDriven =
      trip.status === 'cancelled' && trip.reviewFlag !== 'started_after_cancel';
    if (trip.claimed || wasNeverDriven) {
      throw new Refusal(
        'invalid_transition',
        `Trip ${tripId} takes no points in status ${trip.status}`,
      );
    }
    if (trip.pointCount >= MAX_POINTS_PER_TRIP) {
      throw new Refusal(
        'track_limit_reached',
        `Trip ${tripId} already has ${trip.pointCount} points`,
      );
    }
    // Late points must not restore a track that was erased with the passenger's account.
    if (trip.passengerStatus === 'deleted') return;

    const newPoints = await this.meter.storePoints(tripId, points);
    if (newPoints.length > 0 && !isFinalStatus(trip.status)) {
      this.realtime.emitToUser(trip.passengerId, 'trip:points', { tripId, points: newPoints });
    }
  }

  /** Leaves out points recorded after the trip ended, which show where the driver went next. */
  async getTrack(userId: string, tripId: string): Promise<TripPoint[]> {
    const trip = await getOwnTrip(this.database.db, tripId, userId);
    const points = await this.meter.getTrack(trip);
    return points.filter(({ at }) => !trip.endedAt || new Date(at) <= trip.endedAt);
  }
}
