import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isNotNull, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { tripOffers } from '../database/schema/offers';
import { trips } from '../database/schema/trips';
import { tryLockTrip } from '../trips/trip.queries';
import { findMatchableSearch } from './candidate.queries';
import { DispatchService } from './dispatch.service';
import { IS_PENDING_OFFER } from './offer.queries';

const SWEEP_INTERVAL_MS = 250;

const listSearchesQuery = definePreparedQuery('list_searches', (db) =>
  db
    .select({
      id: trips.id,
      offerId: tripOffers.id,
      isOverdue: sql<boolean>`least(${trips.searchExpiresAt}, ${tripOffers.expiresAt}) <= ${sql.placeholder('now')}`,
    })
    .from(trips)
    .leftJoin(tripOffers, sql`${IS_PENDING_OFFER} and ${tripOffers.tripId} = ${trips.id}`)
    .where(isNotNull(trips.searchExpiresAt)),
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
      name: 'advance-searches',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.sweepSearches(),
    });
  }

  private async sweepSearches(): Promise<void> {
    const searches = await listSearchesQuery(this.database.db).execute({ now: this.clock.now() });
    await this.advanceSearches(searches.filter(({ isOverdue }) => isOverdue));
    const waitingSearches = searches.filter(({ isOverdue, offerId }) => !isOverdue && !offerId);
    await this.matchWaitingSearches(new Set(waitingSearches.map(({ id }) => id)));
  }

  /** Queries again after each offer, so that one free driver costs one round, not one per search. */
  private async matchWaitingSearches(waitingIds: Set<string>): Promise<void> {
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
