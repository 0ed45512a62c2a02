import {
  addAddisDays,
  addMs,
  getAddisDayStart,
  PRE_ORDER_MAX_LEAD_MS,
  type CallerHistory,
  type IsoDay,
  type OpenTripGroup,
  type OperatorTrip,
  type Page,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, inArray, isNotNull, isNull, lt, or, type SQL } from 'drizzle-orm';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type Cursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';
import { loadOperatorTripViewer } from './operator-trip.view';
import type { OpenTripQueryDto, PastTripQueryDto } from './operator.dto';
import { matchRider, matchTripPlate, matchUser } from './search-conditions';

const TRIP_KEYSET = new Keyset(trips.createdAt, trips.id, 'desc');
const GROUP_CONDITIONS: Record<OpenTripGroup, SQL> = {
  searching: isNotNull(trips.searchExpiresAt),
  pre_orders: isNotNull(trips.scheduledFor),
};
const MAX_LISTED_USER_IDS = 200;
const CALLER_HISTORY_TRIP_COUNT = 10;
const CALLER_HISTORY_STOP_COUNT = 5;

/** A pre-order belongs both to the day of its booking and to the day of its pickup. */
function matchDay(day: IsoDay): SQL | undefined {
  const start = getAddisDayStart(day);
  const end = getAddisDayStart(addAddisDays(day, 1));
  return and(
    gte(trips.createdAt, addMs(start, -PRE_ORDER_MAX_LEAD_MS)),
    lt(trips.createdAt, end),
    or(
      gte(trips.createdAt, start),
      and(gte(trips.scheduledFor, start), lt(trips.scheduledFor, end)),
    ),
  );
}

@Injectable()
export class TripSearchService {
  constructor(private readonly database: DatabaseService) {}

  async listOpenTrips({ q, group, cursor }: OpenTripQueryDto): Promise<Page<OperatorTrip>> {
    const condition = and(
      isNull(trips.endedAt),
      group && GROUP_CONDITIONS[group],
      await this.matchQuery(q),
    );
    return this.listTrips(condition, cursor);
  }

  async listPastTrips({ q, day, userId, cursor }: PastTripQueryDto): Promise<Page<OperatorTrip>> {
    const condition = and(
      isNotNull(trips.endedAt),
      day ? matchDay(day) : undefined,
      userId ? or(eq(trips.passengerId, userId), eq(trips.driverId, userId)) : undefined,
      await this.matchQuery(q),
    );
    return this.listTrips(condition, cursor);
  }

  async getCallerHistory(phone: string): Promise<CallerHistory> {
    const rows = await this.database.db
      .select({ name: trips.riderName, pickup: trips.pickup, destination: trips.destination })
      .from(trips)
      .where(eq(trips.riderPhone, phone))
      .orderBy(desc(trips.createdAt))
      .limit(CALLER_HISTORY_TRIP_COUNT);
    const stops = rows
      .flatMap(({ pickup, destination }) => [pickup, destination])
      .filter(
        (stop, index, all) =>
          all.findIndex((other) => other.addressEn === stop.addressEn) === index,
      );
    return { name: rows[0]?.name ?? null, stops: stops.slice(0, CALLER_HISTORY_STOP_COUNT) };
  }

  private async listTrips(
    condition: SQL | undefined,
    cursor?: Cursor,
  ): Promise<Page<OperatorTrip>> {
    const { db } = this.database;
    const rows = await db
      .select()
      .from(trips)
      .where(and(condition, TRIP_KEYSET.getCondition(cursor)))
      .orderBy(...TRIP_KEYSET.order)
      .limit(PAGE_QUERY_LIMIT);
    const toView = await loadOperatorTripViewer(db, rows);
    return toPage(rows, ({ createdAt, id }) => ({ time: createdAt, id }), toView);
  }

  private async matchQuery(query: string | undefined): Promise<SQL | undefined> {
    if (!query) return undefined;
    const { db } = this.database;
    const matches = await db
      .select({ id: users.id })
      .from(users)
      .where(matchUser(query))
      .limit(MAX_LISTED_USER_IDS);
    // A short list of ids lets PostgreSQL use the indexes by party. A common name is faster to
    // find by scanning the newest trips, which is the plan that a subquery gets.
    const userIds =
      matches.length < MAX_LISTED_USER_IDS
        ? matches.map((user) => user.id)
        : db.select({ id: users.id }).from(users).where(matchUser(query));
    return or(
      inArray(trips.passengerId, userIds),
      inArray(trips.driverId, userIds),
      matchRider(query),
      matchTripPlate(query),
    );
  }
}
