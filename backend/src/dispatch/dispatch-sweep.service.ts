import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { SWEEP_INTERVAL_MS, SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripOffers } from '../database/schema/offers';
import { trips } from '../database/schema/trips';
import { tryLockTrip } from '../trips/trip.queries';
import { findMatchableSearch, listWaitingSearchIds } from './candidate.queries';
import { DispatchService } from './dispatch.service';
import { IS_PENDING_OFFER } from './offer.queries';

const listOverdueSearchesQuery = definePreparedQuery('list_overdue_searches', (db) =>
  db
    .select({ id: trips.id })
    .from(trips)
    .where(sql`${trips.searchExpiresAt} <= ${sql.placeholder('now')}`)
    .union(
      db
        .select({ id: tripOffers.tripId })
        .from(tripOffers)
        .where(sql`${IS_PENDING_OFFER} and ${tripOffers.expiresAt} <= ${sql.placeholder('now')}`),
    ),
);

/** Acts on offer and search deadlines, and on drivers who came online, free or into range. */
@Injectable()
export class DispatchSweepService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
    private readonly dispatch: DispatchService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'advance-overdue-searches',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.advanceOverdueSearches(),
    });
    this.sweeper.registerTask({
      name: 'match-waiting-searches',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.matchWaitingSearches(),
    });
  }

  private async advanceOverdueSearches(): Promise<void> {
    await this.advanceSearches(
      await listOverdueSearchesQuery(this.database.db).execute({ now: this.clock.now() }),
    );
  }

  /** Queries again after each offer, so that one free driver costs one round, not one per search. */
  private async matchWaitingSearches(): Promise<void> {
    const waitingIds = new Set(await listWaitingSearchIds(this.database.db));
    while (waitingIds.size > 0) {
      const search = await findMatchableSearch(this.database.db, [...waitingIds], this.clock.now());
      if (!search) return;
      waitingIds.delete(search.id);
      await this.advanceSearches([search]);
    }
  }

  private advanceSearches(searches: { id: string }[]): Promise<void> {
    return this.sweeper.processRows(searches, ({ id }) =>
      this.database.runTransaction(async (tx) => {
        const trip = await tryLockTrip(tx, id);
        if (trip) await this.dispatch.advanceSearch(tx, trip);
      }),
    );
  }
}
