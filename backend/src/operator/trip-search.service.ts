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
import { and, desc, eq, gte, isNotNull, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { Keyset, PAGE_QUERY_LIMIT, toPage } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { trips } from '../database/schema/trips';
import { loadOperatorTripViewer } from './operator-trip.view';
import type { OpenTripQueryDto, PastTripQueryDto } from './operator.dto';
import {
  findUserIds,
  matchParty,
  matchPartyIds,
  matchRider,
  matchTripPlate,
  matchUser,
} from './search-conditions';

const TRIP_KEYSET = new Keyset(trips.createdAt, trips.id, 'desc');
const GROUP_CONDITIONS: Record<OpenTripGroup, SQL> = {
  searching: isNotNull(trips.searchExpiresAt),
  pre_orders: isNotNull(trips.scheduledFor),
};
/**
 * No index has the order of a row value, so PostgreSQL looks the matches up and sorts them. With
 * the keyset's order it may scan the whole history, newest first, for a rare match.
 */
const NEWEST_FIRST_BY_SORTING = sql`(${trips.createdAt}, ${trips.id}) desc`;
/** The trips of more users than this are frequent enough for that scan to be the faster plan. */
const MAX_USERS_FOR_INDEX_LOOKUP = 200;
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

  listOpenTrips({ q, group, cursor }: OpenTripQueryDto): Promise<Page<OperatorTrip>> {
    const filter = and(
      isNull(trips.endedAt),
      group && GROUP_CONDITIONS[group],
      TRIP_KEYSET.getCondition(cursor),
    );
    return this.listTrips(filter, q);
  }

  listPastTrips({ q, day, userId, cursor }: PastTripQueryDto): Promise<Page<OperatorTrip>> {
    const filter = and(
      isNotNull(trips.endedAt),
      day ? matchDay(day) : undefined,
      userId ? matchPartyIds([userId]) : undefined,
      TRIP_KEYSET.getCondition(cursor),
    );
    return this.listTrips(filter, q);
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

  private async listTrips(filter: SQL | undefined, query?: string): Promise<Page<OperatorTrip>> {
    const search = query ? await this.planSearch(query) : undefined;
    const rows = await this.database.db
      .select()
      .from(trips)
      .where(and(filter, search?.condition))
      .orderBy(...(search?.isRare ? [NEWEST_FIRST_BY_SORTING] : TRIP_KEYSET.order))
      .limit(PAGE_QUERY_LIMIT);
    const toView = await loadOperatorTripViewer(this.database.db, rows);
    return toPage(rows, ({ createdAt, id }) => ({ time: createdAt, id }), toView);
  }

  private async planSearch(query: string): Promise<{ condition?: SQL; isRare: boolean }> {
    const userIds = await findUserIds(this.database.db, matchUser(query));
    return {
      condition: or(
        matchRider(query),
        matchTripPlate(query),
        userIds ? matchPartyIds(userIds) : matchParty(query),
      ),
      isRare: userIds !== null && userIds.length <= MAX_USERS_FOR_INDEX_LOOKUP,
    };
  }
}
