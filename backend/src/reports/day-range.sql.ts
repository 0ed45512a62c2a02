import { addAddisDays, getAddisDayStart, type DayRange } from '@adey/core';
import { and, gte, isNotNull, lt, type Column, type SQL } from 'drizzle-orm';
import { trips } from '../database/schema/trips';

function buildDayRangeFilter(time: Column, { from, to }: DayRange): SQL | undefined {
  return and(gte(time, getAddisDayStart(from)), lt(time, getAddisDayStart(addAddisDays(to, 1))));
}

export function buildBookedTripsFilter(range: DayRange): SQL | undefined {
  return buildDayRangeFilter(trips.createdAt, range);
}

export function buildCompletedTripsFilter(range: DayRange): SQL | undefined {
  return and(isNotNull(trips.finalFare), buildDayRangeFilter(trips.endedAt, range));
}
