import type { Page, Trip, TripScope } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { Keyset, PAGE_QUERY_LIMIT, toPage } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { trips, type TripRow } from '../database/schema/trips';
import type { UserRow } from '../database/schema/users';
import { loadTripView, loadTripViews } from './trip-view-loader';
import { buildOpenTripsFilter, getOwnTrip } from './trip.queries';
import type { TripListQueryDto } from './trips.dto';

const NEWEST_FIRST = new Keyset(trips.createdAt, trips.id, 'desc');
const LAST_ENDED_FIRST = new Keyset(trips.endedAt, trips.id, 'desc');

function buildScopeFilter(user: UserRow, scope: TripScope | undefined): SQL | undefined {
  if (scope === 'open') return buildOpenTripsFilter(user.id);
  const isOwnTrip = eq(user.role === 'driver' ? trips.driverId : trips.passengerId, user.id);
  return scope === 'past' ? and(isOwnTrip, isNotNull(trips.endedAt)) : isOwnTrip;
}

@Injectable()
export class TripListService {
  constructor(private readonly database: DatabaseService) {}

  async getTrip(userId: string, tripId: string): Promise<Trip> {
    const { db } = this.database;
    return loadTripView(db, await getOwnTrip(db, tripId, userId), userId);
  }

  async listTrips(user: UserRow, { scope, cursor }: TripListQueryDto): Promise<Page<Trip>> {
    const { db } = this.database;
    const keyset = scope === 'past' ? LAST_ENDED_FIRST : NEWEST_FIRST;
    const getSortTime = ({ createdAt, endedAt }: TripRow): Date =>
      scope === 'past' && endedAt ? endedAt : createdAt;
    const rows = await db
      .select()
      .from(trips)
      .where(and(buildScopeFilter(user, scope), keyset.getCondition(cursor)))
      .orderBy(...keyset.order)
      .limit(PAGE_QUERY_LIMIT);
    const page = toPage(
      rows,
      (trip) => ({ time: getSortTime(trip), id: trip.id }),
      (trip) => trip,
    );
    return { ...page, items: await loadTripViews(db, page.items, user.id) };
  }
}
