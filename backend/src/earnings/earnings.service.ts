import {
  addAddisDays,
  getAddisDay,
  getAddisDayStart,
  PAGE_SIZE,
  type DailyEarnings,
  type IsoDay,
  type Page,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gte, isNotNull, lt, max, sum, type SQL } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { buildAddisDay } from '../trips/trip.sql';

const END_DAY = buildAddisDay(trips.endedAt);

/** Selects the driver's paid trips that ended on or before `lastDay`. */
function buildPaidTripsFilter(driverId: string, lastDay: IsoDay | undefined): SQL | undefined {
  return and(
    eq(trips.driverId, driverId),
    isNotNull(trips.finalFare),
    lastDay ? lt(trips.endedAt, getAddisDayStart(addAddisDays(lastDay, 1))) : undefined,
  );
}

@Injectable()
export class EarningsService {
  constructor(private readonly database: DatabaseService) {}

  /** A page covers a fixed range of days, so its cost does not grow with the driver's history. */
  async listDailyEarnings(
    driverId: string,
    cursor: IsoDay | undefined,
  ): Promise<Page<DailyEarnings>> {
    const lastDay = await this.findLastPaidDay(driverId, cursor);
    if (!lastDay) return { items: [] };
    const firstDay = addAddisDays(lastDay, 1 - PAGE_SIZE);
    const items = await this.database.db
      .select({ day: END_DAY, trips: count(), fares: sum(trips.finalFare).mapWith(Number) })
      .from(trips)
      .where(
        and(
          buildPaidTripsFilter(driverId, lastDay),
          gte(trips.endedAt, getAddisDayStart(firstDay)),
        ),
      )
      .groupBy(END_DAY)
      .orderBy(desc(END_DAY));
    return { items, next: await this.findLastPaidDay(driverId, addAddisDays(firstDay, -1)) };
  }

  private async findLastPaidDay(
    driverId: string,
    lastDay: IsoDay | undefined,
  ): Promise<IsoDay | undefined> {
    const [row] = await this.database.db
      .select({ endedAt: max(trips.endedAt) })
      .from(trips)
      .where(buildPaidTripsFilter(driverId, lastDay));
    return row?.endedAt ? getAddisDay(row.endedAt) : undefined;
  }
}
