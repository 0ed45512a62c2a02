import { ADDIS_TIME_ZONE, getAddisDay, listDays, type DayRange, type IsoDay } from '@adey/core';
import { count, eq, max, min, sql, sum, type Column, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { buildCsvLines, buildTextCell } from './csv.sql';
import { buildBookedTripsFilter, buildCompletedTripsFilter } from './day-range.sql';

const PARALLEL_DAY_QUERIES = 3;

export interface ExportTable {
  titles: string[];
  readChunks(db: Executor, range: DayRange): AsyncIterable<string>;
}

/** Addis Ababa time as `2027-03-01 09:30:00`, which spreadsheets read as a date. */
function buildTimeCell(time: Column): SQL {
  return sql`date_trunc('second', ${time} at time zone ${ADDIS_TIME_ZONE})`;
}

/** A subquery, because for a join PostgreSQL scans all users once for every day. */
function buildNameCell(userId: Column): SQL {
  return sql`(select ${buildTextCell(users.name)} from ${users} where ${users.id} = ${userId})`;
}

const TRIP_CELLS = {
  trip_id: trips.id,
  booked_at: buildTimeCell(trips.createdAt),
  scheduled_for: buildTimeCell(trips.scheduledFor),
  status: trips.status,
  cancelled_by: trips.cancelledBy,
  passenger: buildNameCell(trips.passengerId),
  rider: buildTextCell(trips.riderName),
  driver: buildNameCell(trips.driverId),
  plate: buildTextCell(sql`(${trips.car} ->> 'plate')`),
  pickup: buildTextCell(sql`(${trips.pickup} ->> 'address')`),
  destination: buildTextCell(sql`(${trips.destination} ->> 'address')`),
  arrived_at: buildTimeCell(trips.arrivedAt),
  ended_at: buildTimeCell(trips.endedAt),
  km: trips.actualKm,
  minutes: trips.actualMin,
  estimated_fare: trips.estFare,
  final_fare: trips.finalFare,
};

/** The days of `range` from its first booking to its last. */
async function listDaysWithinHistory(db: Executor, range: DayRange): Promise<IsoDay[]> {
  const [times] = await db
    .select({ first: min(trips.createdAt), last: max(trips.createdAt) })
    .from(trips)
    .where(buildBookedTripsFilter(range));
  if (!times?.first || !times.last) return [];
  return listDays({ from: getAddisDay(times.first), to: getAddisDay(times.last) });
}

async function selectTripLines(db: Executor, day: IsoDay): Promise<string> {
  const [row] = await db
    .select({ lines: buildCsvLines(TRIP_CELLS, sql`${trips.createdAt}, ${trips.id}`) })
    .from(trips)
    .where(buildBookedTripsFilter({ from: day, to: day }));
  return row?.lines ?? '';
}

export const TRIPS_TABLE: ExportTable = {
  titles: Object.keys(TRIP_CELLS),
  // A few days at a time, so that memory does not grow with the range.
  async *readChunks(db, range) {
    yield* Readable.from(await listDaysWithinHistory(db, range)).map(
      (day: IsoDay) => selectTripLines(db, day),
      { concurrency: PARALLEL_DAY_QUERIES },
    );
  },
};

const DRIVER_TOTAL_CELLS = {
  driver_id: users.id,
  driver: buildTextCell(users.name),
  plate: buildTextCell(driverProfiles.plate),
  trips: sql`totals.trip_count`,
  km: sql`round(totals.km::numeric, 2)`,
  minutes: sql`totals.minutes`,
  fares: sql`totals.fares`,
  rating: sql`round(${users.ratingAvg}::numeric, 2)`,
};

export const DRIVER_TOTALS_TABLE: ExportTable = {
  titles: Object.keys(DRIVER_TOTAL_CELLS),
  async *readChunks(db, range) {
    const totals = db
      .select({
        driverId: trips.driverId,
        tripCount: count().as('trip_count'),
        km: sum(trips.actualKm).as('km'),
        minutes: sum(trips.actualMin).as('minutes'),
        fares: sum(trips.finalFare).as('fares'),
      })
      .from(trips)
      .where(buildCompletedTripsFilter(range))
      .groupBy(trips.driverId)
      .as('totals');
    const [row] = await db
      .select({ lines: buildCsvLines(DRIVER_TOTAL_CELLS, sql`totals.fares desc, ${users.id}`) })
      .from(totals)
      .innerJoin(users, eq(users.id, totals.driverId))
      .leftJoin(driverProfiles, eq(driverProfiles.userId, users.id));
    yield row?.lines ?? '';
  },
};
