import {
  addMs,
  isDueForMatching,
  PRE_ORDER_MATCHING_LEAD_MS,
  SECOND_MS,
  UNCLAIMED_NOTICE_LEAD_MS,
} from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService, type Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { trips } from '../database/schema/trips';
import { loadTripDetails } from '../trips/trip-details';
import { TripTransitionService } from '../trips/trip-transition.service';
import { tryLockTrip } from '../trips/trip.queries';
import { PreOrderNoticesService } from './pre-order-notices.service';

const listDuePreOrdersQuery = definePreparedQuery('list_due_pre_orders', (db) =>
  db
    .select({ id: trips.id })
    .from(trips)
    .where(
      sql`${trips.endedAt} is null and ${trips.scheduledFor} <= ${sql.placeholder('noticeHorizon')}
      and (${trips.status} = 'scheduled' or ${trips.claimed})
      and (
        ${trips.scheduledFor} <= ${sql.placeholder('matchingHorizon')}
        or ${trips.unclaimedNoticeDueAt} <= ${sql.placeholder('now')}
      )`,
    )
    .orderBy(trips.scheduledFor),
);

/** Acts on a pre-order's deadlines: the unclaimed notice, then the start of matching. */
@Injectable()
export class PreOrderSweepService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
    private readonly transitions: TripTransitionService,
    private readonly notices: PreOrderNoticesService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'advance-pre-orders',
      intervalMs: SECOND_MS,
      run: () => this.advanceDuePreOrders(),
    });
  }

  private async advanceDuePreOrders(): Promise<void> {
    const now = this.clock.now();
    const rows = await listDuePreOrdersQuery(this.database.db).execute({
      now,
      noticeHorizon: addMs(now, UNCLAIMED_NOTICE_LEAD_MS),
      matchingHorizon: addMs(now, PRE_ORDER_MATCHING_LEAD_MS),
    });
    await this.sweeper.processRows(rows, ({ id }) =>
      this.database.runTransaction((tx) => this.advancePreOrder(tx, id, now)),
    );
  }

  private async advancePreOrder(tx: Transaction, tripId: string, now: Date): Promise<void> {
    const trip = await tryLockTrip(tx, tripId);
    if (!trip?.scheduledFor || !(trip.status === 'scheduled' || trip.claimed)) return;

    if (isDueForMatching(trip.scheduledFor, now)) {
      const cause = trip.claimed ? 'claim_lapsed' : undefined;
      await this.transitions.applyTransition(tx, trip, {
        status: 'searching',
        actor: 'system',
        cause,
        reason: cause,
      });
    } else if (trip.unclaimedNoticeDueAt) {
      await tx.db.update(trips).set({ unclaimedNoticeDueAt: null }).where(eq(trips.id, tripId));
      await this.notices.sendNotice(tx, await loadTripDetails(tx.db, trip), 'unclaimed');
    }
  }
}
