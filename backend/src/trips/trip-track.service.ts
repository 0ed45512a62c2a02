import { isFinalStatus, MAX_POINTS_PER_TRIP, type TripPoint } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { createBatcher } from '../common/batcher';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { matchAny } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { tripPoints, trips, type TripRow } from '../database/schema/trips';
import { users } from '../database/schema/users';
import { MeterService, type TrackUpload } from '../meter/meter.service';
import { RealtimeService } from '../realtime/realtime.service';
import { createTripNotFound, getOwnTrip } from './trip.queries';

interface DriverUpload extends TrackUpload {
  driverId: string;
}

interface UploadTrip extends Pick<
  TripRow,
  'id' | 'status' | 'claimed' | 'reviewFlag' | 'driverId' | 'passengerId'
> {
  isPassengerDeleted: boolean;
  pointCount: number;
}

// A rush hour brings hundreds of uploads a second, which then share two statements and a commit.
const UPLOAD_BATCH_INTERVAL_MS = 20;

const listUploadTripsQuery = definePreparedQuery('list_upload_trips', (db) =>
  db
    .select({
      id: trips.id,
      status: trips.status,
      claimed: trips.claimed,
      reviewFlag: trips.reviewFlag,
      driverId: trips.driverId,
      passengerId: trips.passengerId,
      isPassengerDeleted: sql<boolean>`${users.status} = 'deleted'`,
      pointCount: db.$count(tripPoints, eq(tripPoints.tripId, trips.id)),
    })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.passengerId))
    .where(matchAny(trips.id, 'tripIds', 'uuid')),
);

/** Points may overtake a queued Start or follow End, so both are accepted. */
function findUploadRefusal(
  { tripId, driverId }: DriverUpload,
  trip: UploadTrip | undefined,
): Refusal | undefined {
  if (trip?.driverId !== driverId) return createTripNotFound(tripId);
  // The operator who reviews a ride that started after its cancel needs its track.
  const wasNeverDriven = trip.status === 'cancelled' && trip.reviewFlag !== 'started_after_cancel';
  if (trip.claimed || wasNeverDriven) {
    return new Refusal(
      'invalid_transition',
      `Trip ${tripId} takes no points in status ${trip.status}`,
    );
  }
  if (trip.pointCount >= MAX_POINTS_PER_TRIP) {
    return new Refusal(
      'track_limit_reached',
      `Trip ${tripId} already has ${trip.pointCount} points`,
    );
  }
  return undefined;
}

@Injectable()
export class TripTrackService {
  /** Resolves once the points are committed. */
  readonly addPoints = createBatcher<DriverUpload, undefined>(
    (uploads) => this.storeUploads(uploads),
    UPLOAD_BATCH_INTERVAL_MS,
  );

  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeService,
    private readonly meter: MeterService,
  ) {}

  /** Leaves out points recorded after the trip ended, which show where the driver went next. */
  async getTrack(userId: string, tripId: string): Promise<TripPoint[]> {
    const trip = await getOwnTrip(this.database.db, tripId, userId);
    const points = await this.meter.getTrack(trip);
    return points.filter(({ at }) => !trip.endedAt || new Date(at) <= trip.endedAt);
  }

  private async storeUploads(uploads: DriverUpload[]): Promise<(Refusal | undefined)[]> {
    const tripRows = await listUploadTripsQuery(this.database.db).execute({
      tripIds: uploads.map(({ tripId }) => tripId),
    });
    const tripsById = new Map(tripRows.map((trip) => [trip.id, trip]));
    const refusals = uploads.map((upload) =>
      findUploadRefusal(upload, tripsById.get(upload.tripId)),
    );
    // Late points must not restore a track that was erased with the passenger's account.
    const acceptedUploads = uploads.filter(
      ({ tripId }, index) => !refusals[index] && !tripsById.get(tripId)?.isPassengerDeleted,
    );
    for (const newTrack of await this.meter.storePoints(acceptedUploads)) {
      const trip = tripsById.get(newTrack.tripId);
      if (trip && !isFinalStatus(trip.status))
        this.realtime.emitToUser(trip.passengerId, 'trip:points', newTrack);
    }
    return refusals;
  }
}
