import { FARE_REVIEW_RATIO, measureTrip, type ReviewFlag, type TripPoint } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DatabaseService, type Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripPoints, type TripRow } from '../database/schema/trips';

export type MeterReading = Pick<TripRow, 'actualKm' | 'actualMin' | 'finalFare' | 'reviewFlag'>;
type PointRow = Omit<typeof tripPoints.$inferSelect, 'tripId'>;

const POINT_COLUMNS = {
  at: tripPoints.at,
  lat: tripPoints.lat,
  lng: tripPoints.lng,
  accuracy: tripPoints.accuracy,
};

const insertPointsQuery = definePreparedQuery('insert_trip_points', (db) =>
  db
    .insert(tripPoints)
    .select(
      sql`select ${sql.placeholder('tripId')}::uuid, at, lat, lng, accuracy
        from json_to_recordset(${sql.placeholder('points')})
        as batch(at timestamptz, lat float8, lng float8, accuracy float8)`,
    )
    .onConflictDoNothing()
    .returning(POINT_COLUMNS),
);

const listPointsQuery = definePreparedQuery('list_trip_points', (db) =>
  db
    .select(POINT_COLUMNS)
    .from(tripPoints)
    .where(eq(tripPoints.tripId, sql.placeholder('tripId')))
    .orderBy(tripPoints.at),
);

function toTripPoint({ lat, lng, at, accuracy }: PointRow): TripPoint {
  return { lat, lng, at: at.toISOString(), accuracy: accuracy ?? undefined };
}

function getReviewFlag(hasUsableTrack: boolean, fare: number, estFare: number): ReviewFlag | null {
  if (!hasUsableTrack) return 'no_track';
  return fare >= estFare * FARE_REVIEW_RATIO ? 'over_estimate' : null;
}

@Injectable()
export class MeterService {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the points that were not stored before, in time order. */
  async storePoints(tripId: string, points: TripPoint[]): Promise<TripPoint[]> {
    const rows = await insertPointsQuery(this.database.db).execute({
      tripId,
      points: JSON.stringify(points),
    });
    return rows.sort((first, second) => first.at.getTime() - second.at.getTime()).map(toTripPoint);
  }

  async getTrack({ id }: TripRow, db: Executor = this.database.db): Promise<TripPoint[]> {
    const rows = await listPointsQuery(db).execute({ tripId: id });
    return rows.map(toTripPoint);
  }

  async readMeter(db: Executor, trip: TripRow, endedAt: Date): Promise<MeterReading> {
    if (!trip.startedAt) throw new Error(`Trip ${trip.id} has no startedAt`);
    const { actualKm, actualMin, fare, hasUsableTrack } = measureTrip({
      points: await this.getTrack(trip, db),
      startedAt: trip.startedAt,
      endedAt,
      estKm: trip.estKm,
      fareRates: trip.fareRates,
    });
    return {
      actualKm,
      actualMin,
      finalFare: fare,
      reviewFlag: getReviewFlag(hasUsableTrack, fare, trip.estFare),
    };
  }
}
