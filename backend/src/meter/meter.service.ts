import { FARE_REVIEW_RATIO, measureTrip, type ReviewFlag, type TripPoint } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DatabaseService, type Executor } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripPoints, type TripRow } from '../database/schema/trips';

export type MeterReading = Pick<TripRow, 'actualKm' | 'actualMin' | 'finalFare' | 'reviewFlag'>;

export interface TrackUpload {
  tripId: string;
  points: TripPoint[];
}

const POINTS_JSON = sql<TripPoint[]>`json_strip_nulls(json_agg(json_build_object(
  'lat', lat,
  'lng', lng,
  'at', to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'accuracy', accuracy
) order by at))`;

const insertPointsQuery = definePreparedQuery('insert_trip_points', (db) => {
  // One order of insertion keeps concurrent batches from deadlocking.
  const stored = db.$with('stored', {}).as(
    sql`insert into ${tripPoints} (trip_id, at, lat, lng, accuracy)
      select * from json_to_recordset(${sql.placeholder('points')})
        as batch("tripId" uuid, at timestamptz, lat float8, lng float8, accuracy float8)
      order by "tripId", at
      on conflict do nothing returning *`,
  );
  return db
    .with(stored)
    .select({ tripId: sql<string>`trip_id`, points: POINTS_JSON })
    .from(sql`stored`)
    .groupBy(sql`trip_id`);
});

const listPointsQuery = definePreparedQuery('list_trip_points', (db) =>
  db
    .select({ points: POINTS_JSON })
    .from(tripPoints)
    .where(eq(tripPoints.tripId, sql.placeholder('tripId'))),
);

function getReviewFlag(hasUsableTrack: boolean, fare: number, estFare: number): ReviewFlag | null {
  if (!hasUsableTrack) return 'no_track';
  return fare >= estFare * FARE_REVIEW_RATIO ? 'over_estimate' : null;
}

@Injectable()
export class MeterService {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the points that were not stored before, grouped by trip and in time order. */
  async storePoints(uploads: TrackUpload[]): Promise<TrackUpload[]> {
    const points = uploads.flatMap(({ tripId, points }) =>
      points.map((point) => ({ tripId, ...point })),
    );
    if (points.length === 0) return [];
    return insertPointsQuery(this.database.db).execute({ points: JSON.stringify(points) });
  }

  async getTrack({ id }: TripRow, db: Executor = this.database.db): Promise<TripPoint[]> {
    const [track] = await listPointsQuery(db).execute({ tripId: id });
    return track?.points ?? [];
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
