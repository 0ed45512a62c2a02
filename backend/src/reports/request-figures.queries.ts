import type { DayRange, IsoDay, RequestFigures } from '@adey/core';
import { count, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { buildAddisDay } from '../trips/trip.sql';
import { buildBookedTripsFilter } from './day-range.sql';

export const NO_REQUESTS: RequestFigures = {
  requestCount: 0,
  servedCount: 0,
  noDriverCount: 0,
  cancelledByPassengerCount: 0,
  cancelledByDriverCount: 0,
  cancelledBySystemCount: 0,
  servedShare: null,
  medianWaitSeconds: null,
  p90WaitSeconds: null,
};

function countWhere(condition: SQL): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::int`;
}

/** Interpolates between the two nearest waits, as a spreadsheet's PERCENTILE does. */
function buildWaitPercentile(fraction: number): SQL<number | null> {
  return sql`round(extract(epoch from
    percentile_cont(${fraction}::float8) within group (order by ${trips.arrivedAt} - ${trips.createdAt})
    filter (where ${trips.scheduledFor} is null)
  ))::int`;
}

const SERVED_COUNT = countWhere(isNotNull(trips.startedAt));
const DECIDED_COUNT = countWhere(sql`coalesce(${trips.startedAt}, ${trips.endedAt}) is not null`);

const REQUEST_FIGURES = {
  requestCount: count(),
  servedCount: SERVED_COUNT,
  noDriverCount: countWhere(eq(trips.status, 'no_driver')),
  cancelledByPassengerCount: countWhere(eq(trips.cancelledBy, 'passenger')),
  cancelledByDriverCount: countWhere(eq(trips.cancelledBy, 'driver')),
  cancelledBySystemCount: countWhere(eq(trips.cancelledBy, 'system')),
  servedShare: sql<number | null>`${SERVED_COUNT}::float8 / nullif(${DECIDED_COUNT}, 0)`,
  medianWaitSeconds: buildWaitPercentile(0.5),
  p90WaitSeconds: buildWaitPercentile(0.9),
};

export async function summarizeRequests(db: Executor, range: DayRange): Promise<RequestFigures> {
  const [figures] = await db
    .select(REQUEST_FIGURES)
    .from(trips)
    .where(buildBookedTripsFilter(range));
  return figures ?? NO_REQUESTS;
}

/** Days without a request are absent. */
export async function summarizeRequestsByDay(
  db: Executor,
  range: DayRange,
): Promise<Map<IsoDay, RequestFigures>> {
  const day = buildAddisDay(trips.createdAt);
  const rows = await db
    .select({ day, figures: REQUEST_FIGURES })
    .from(trips)
    .where(buildBookedTripsFilter(range))
    .groupBy(day);
  return new Map(rows.map((row) => [row.day, row.figures]));
}
