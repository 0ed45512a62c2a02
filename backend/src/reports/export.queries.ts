import { ADDIS_TIME_ZONE, getAddisDay, listDays, type DayRange, type IsoDay } from '@adey/core';
import { count, desc, eq, max, min, sql, sum, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { buildCsvLine, buildTextCell } from './csv.sql';
import { buildBookedTripsFilter, buildCompletedTripsFilter } from './day-range.sql';

const PARALLEL_DAY_QUERIES = 3;

export interface ExportTable {
  titles: string[];
  readBatches(db: Executor, range: DayRange): AsyncIterable<{ line: string }[]>;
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

function selectTripLines(db: Executor, day: IsoDay): Promise<{ line: string }[]> {
  return db
    .select({ line: buildCsvLine(TRIP_CELLS) })
    .from(trips)
    .where(buildBookedTripsFilter({ from: day, to: day }))
    .orderBy(trips.createdAt, trips.id);
}

export const TRIPS_TABLE: ExportTable = {
  titles: Object.keys(TRIP_CELLS),
  // A few days at a time, so that memory does not grow with the range.
  async *readBatches(db, range) {
    const days = await listDaysWithinHistory(db, range);
    for (let start = 0; start < days.length; start += PARALLEL_DAY_QUERIES) {
      const nextDays = days.slice(start, start + PARALLEL_DAY_QUERIES);
      yield* await Promise.all(nextDays.map((day) => selectTripLines(db, day)));
    }
  },
};

const DRIVER_TOTAL_CELLS = {
  driver_id: users.id,
  driver: buildTextCell(users.name),
  plate: buildTextCell(driverProfiles.plate),
  trips: count(),
  km: sql`round(sum(${trips.actualKm})::numeric, 2)`,
  minutes: sum(trips.actualMin),
  fares: sum(trips.finalFare),
  rating: sql`round(${users.ratingAvg}::numeric, 2)`,
};

export const DRIVER_TOTALS_TABLE: ExportTable = {
  titles: Object.keys(DRIVER_TOTAL_CELLS),
  async *readBatches(db, range) {
    yield await db
      .select({ line: buildCsvLine(DRIVER_TOTAL_CELLS) })
      .from(trips)
      .innerJoin(users, eq(users.id, trips.driverId))
      .leftJoin(driverProfiles, eq(driverProfiles.userId, users.id))
      .where(buildCompletedTripsFilter(range))
      .groupBy(users.id, driverProfiles.userId)
      .orderBy(desc(DRIVER_TOTAL_CELLS.fares), users.id);
  },
};
