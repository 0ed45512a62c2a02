import { ADDIS_TIME_ZONE, getAddisDay, listDays, type DayRange, type IsoDay } from '@adey/core';
import {
  count,
  desc,
  eq,
  max,
  min,
  sql,
  sum,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { driverProfiles, users } from '../database/schema/users';
import { buildBookedTripsFilter, buildCompletedTripsFilter } from './day-range.sql';

export interface ExportTable {
  /** The keys of each row, in order. They are also the titles of the columns. */
  columns: string[];
  /** Their rows, in order, make up the file. */
  buildQueries(db: Executor, range: DayRange): Promise<SQLWrapper[]>;
}

const passengers = alias(users, 'passengers');
const drivers = alias(users, 'drivers');

/** Addis Ababa time, in a form that spreadsheets read as a date. */
function buildLocalTime(time: Column): SQL {
  return sql`to_char(${time} at time zone ${ADDIS_TIME_ZONE}, 'YYYY-MM-DD HH24:MI:SS')`;
}

/** Gives each result column the name of its key. */
function aliasFields(fields: Record<string, SQLWrapper>): Record<string, SQL.Aliased> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, sql`${field}`.as(key)]),
  );
}

const TRIP_FIELDS = {
  trip_id: trips.id,
  booked_at: buildLocalTime(trips.createdAt),
  scheduled_for: buildLocalTime(trips.scheduledFor),
  status: trips.status,
  cancelled_by: trips.cancelledBy,
  passenger: passengers.name,
  rider: trips.riderName,
  driver: drivers.name,
  plate: sql`${trips.car} ->> 'plate'`,
  pickup: sql`${trips.pickup} ->> 'address'`,
  destination: sql`${trips.destination} ->> 'address'`,
  arrived_at: buildLocalTime(trips.arrivedAt),
  ended_at: buildLocalTime(trips.endedAt),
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

export const TRIPS_TABLE: ExportTable = {
  columns: Object.keys(TRIP_FIELDS),
  // One day at a time, so that memory does not grow with the range.
  async buildQueries(db, range) {
    const days = await listDaysWithinHistory(db, range);
    return days.map((day) =>
      db
        .select(aliasFields(TRIP_FIELDS))
        .from(trips)
        .innerJoin(passengers, eq(passengers.id, trips.passengerId))
        .leftJoin(drivers, eq(drivers.id, trips.driverId))
        .where(buildBookedTripsFilter({ from: day, to: day }))
        .orderBy(trips.createdAt, trips.id),
    );
  },
};

const DRIVER_TOTAL_FIELDS = {
  driver_id: drivers.id,
  driver: drivers.name,
  plate: driverProfiles.plate,
  trips: count(),
  km: sql`round(sum(${trips.actualKm})::numeric, 2)`,
  minutes: sum(trips.actualMin),
  fares: sum(trips.finalFare),
  rating: sql`round(${drivers.ratingAvg}::numeric, 2)`,
};

export const DRIVER_TOTALS_TABLE: ExportTable = {
  columns: Object.keys(DRIVER_TOTAL_FIELDS),
  async buildQueries(db, range) {
    const query = db
      .select(aliasFields(DRIVER_TOTAL_FIELDS))
      .from(trips)
      .innerJoin(drivers, eq(drivers.id, trips.driverId))
      .leftJoin(driverProfiles, eq(driverProfiles.userId, drivers.id))
      .where(buildCompletedTripsFilter(range))
      .groupBy(drivers.id, driverProfiles.userId)
      .orderBy(desc(DRIVER_TOTAL_FIELDS.fares), drivers.id);
    return [query];
  },
};
