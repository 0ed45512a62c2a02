import {
  ADDIS_TIME_ZONE,
  HOURS_PER_DAY,
  listDays,
  type DayRange,
  type FareFigures,
  type IsoDay,
  type NoDriverCell,
  type Report,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, count, eq, sql, sum } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { PlacesService } from '../places/places.service';
import { buildAddisDay, buildSnappedDegrees, PICKUP_LAT, PICKUP_LNG } from '../trips/trip.sql';
import { buildBookedTripsFilter, buildCompletedTripsFilter } from './day-range.sql';
import { NO_REQUESTS, summarizeRequests, summarizeRequestsByDay } from './request-figures.queries';

const NO_FARES: FareFigures = { completedCount: 0, fares: 0 };

const PICKUP_HOUR = sql`extract(hour from
  coalesce(${trips.scheduledFor}, ${trips.createdAt}) at time zone ${ADDIS_TIME_ZONE}
)::int`;

function addFareFigures(first: FareFigures, second: FareFigures): FareFigures {
  return {
    completedCount: first.completedCount + second.completedCount,
    fares: first.fares + second.fares,
  };
}

function countByHour(hours: number[]): number[] {
  const counts = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const hour of hours) counts[hour] = (counts[hour] ?? 0) + 1;
  return counts;
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly places: PlacesService,
  ) {}

  async getReport(range: DayRange): Promise<Report> {
    const [requests, requestsByDay, faresByDay, noDriverCells] = await Promise.all([
      summarizeRequests(this.database.db, range),
      summarizeRequestsByDay(this.database.db, range),
      this.summarizeFaresByDay(range),
      this.listNoDriverCells(range),
    ]);
    return {
      totals: { ...requests, ...[...faresByDay.values()].reduce(addFareFigures, NO_FARES) },
      days: listDays(range).map((day) => ({
        day,
        ...(requestsByDay.get(day) ?? NO_REQUESTS),
        ...(faresByDay.get(day) ?? NO_FARES),
      })),
      noDriverCells,
    };
  }

  private async summarizeFaresByDay(range: DayRange): Promise<Map<IsoDay, FareFigures>> {
    const day = buildAddisDay(trips.endedAt);
    const figures = { completedCount: count(), fares: sum(trips.finalFare).mapWith(Number) };
    const rows = await this.database.db
      .select({ day, figures })
      .from(trips)
      .where(buildCompletedTripsFilter(range))
      .groupBy(day);
    return new Map(rows.map((row) => [row.day, row.figures]));
  }

  private async listNoDriverCells(range: DayRange): Promise<NoDriverCell[]> {
    const lat = buildSnappedDegrees(PICKUP_LAT).mapWith(Number);
    const lng = buildSnappedDegrees(PICKUP_LNG).mapWith(Number);
    const rows = await this.database.db
      .select({ lat, lng, hours: sql<number[]>`array_agg(${PICKUP_HOUR})` })
      .from(trips)
      .where(and(buildBookedTripsFilter(range), eq(trips.status, 'no_driver')))
      .groupBy(lat, lng)
      .orderBy(lat, lng);
    return rows.map(({ hours, ...point }) => {
      const area = this.places.describeArea(point);
      return { ...point, area: area.en, areaAm: area.am, countsByHour: countByHour(hours) };
    });
  }
}
