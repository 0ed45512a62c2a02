import {
  addMs,
  getAddisDay,
  SEARCH_ALERT_LEAD_MS,
  SECOND_MS,
  SILENT_PHONE_MS,
  TRIP_ALERT_KINDS,
  UNCLAIMED_NOTICE_LEAD_MS,
  type DeskOverview,
  type TodayFigures,
  type TripAlert,
  type TripAlertKind,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Clock } from '../common/clock';
import { DatabaseService } from '../database/database.service';
import { driverPresence } from '../database/schema/presence';
import { IS_LIVE_WITH_DRIVER, trips } from '../database/schema/trips';
import { summarizeRequests } from '../reports/request-figures.queries';
import { ExpiringValue } from './expiring-value';
import { loadOperatorTripViewer } from './operator-trip.view';

const MAX_ALERTS_PER_KIND = 10;
const TODAY_FIGURES_MAX_AGE_MS = 15 * SECOND_MS;

function getAlertQuery(kind: TripAlertKind, now: Date): { condition?: SQL; order: PgColumn } {
  switch (kind) {
    // Once the trip is in progress, a silent phone opens an incident instead.
    case 'driver_silent':
      return {
        condition: sql`${IS_LIVE_WITH_DRIVER} and ${trips.startedAt} is null and (
          select greatest(${driverPresence.updatedAt}, ${trips.statusChangedAt})
          from ${driverPresence} where ${driverPresence.driverId} = ${trips.driverId}
        ) <= ${addMs(now, -SILENT_PHONE_MS)}`,
        order: trips.statusChangedAt,
      };
    case 'search_failing':
      return {
        condition: lte(trips.searchExpiresAt, addMs(now, SEARCH_ALERT_LEAD_MS)),
        order: trips.searchExpiresAt,
      };
    case 'pre_order_unclaimed':
      return {
        condition: and(
          isNull(trips.endedAt),
          eq(trips.status, 'scheduled'),
          lte(trips.scheduledFor, addMs(now, UNCLAIMED_NOTICE_LEAD_MS)),
        ),
        order: trips.scheduledFor,
      };
    case 'marked':
      return {
        condition: and(isNotNull(trips.reviewFlag), isNull(trips.reviewedAt)),
        order: trips.createdAt,
      };
  }
}

@Injectable()
export class OverviewService {
  private readonly todayFigures: ExpiringValue<TodayFigures>;

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {
    this.todayFigures = new ExpiringValue(clock, TODAY_FIGURES_MAX_AGE_MS, () =>
      this.loadTodayFigures(),
    );
  }

  async getOverview(): Promise<DeskOverview> {
    const alerts: TripAlert[] = [];
    for (const kind of TRIP_ALERT_KINDS) alerts.push(...(await this.listAlerts(kind)));
    return {
      alerts,
      searchingCount: await this.database.db.$count(trips, isNotNull(trips.searchExpiresAt)),
      today: await this.todayFigures.getValue(),
    };
  }

  private async listAlerts(kind: TripAlertKind): Promise<TripAlert[]> {
    const { db } = this.database;
    const { condition, order } = getAlertQuery(kind, this.clock.now());
    const rows = await db
      .select()
      .from(trips)
      .where(condition)
      .orderBy(order)
      .limit(MAX_ALERTS_PER_KIND);
    if (rows.length === 0) return [];
    const toView = await loadOperatorTripViewer(db, rows);
    return rows.map((row) => ({ kind, trip: toView(row) }));
  }

  private async loadTodayFigures(): Promise<TodayFigures> {
    const today = getAddisDay(this.clock.now());
    const { medianWaitSeconds, servedShare } = await summarizeRequests(this.database.db, {
      from: today,
      to: today,
    });
    return { medianWaitSeconds, servedShare };
  }
}
