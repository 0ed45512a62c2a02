import { isDueForMatching } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import type { TripRow } from '../database/schema/trips';
import type { ChangeOrigin } from './trip-change';
import { loadTripDetails, type TripDetails } from './trip-details';
import { assertCanTransition, TripTransitionService } from './trip-transition.service';
import { lockOpenTrips } from './trip.queries';

/** Takes a trip that has not started away from its driver or its passenger. */
@Injectable()
export class TripReleaseService {
  /** Called in the transaction in which a driver cancels with the reason `unsafe`. */
  readonly unsafeReportHook = new Hook<[Transaction, TripDetails]>();

  constructor(
    private readonly clock: Clock,
    private readonly transitions: TripTransitionService,
  ) {}

  /** Removes the driver. A pre-order that is not yet due for matching waits for another claim. */
  returnToSearch(tx: Transaction, trip: TripRow, origin: ChangeOrigin): Promise<TripDetails> {
    const isDue = !trip.scheduledFor || isDueForMatching(trip.scheduledFor, this.clock.now());
    return this.transitions.applyTransition(tx, trip, {
      ...origin,
      status: isDue ? 'searching' : 'scheduled',
    });
  }

  /** The reasons `no_show` and `unsafe` end the trip, so that no other driver is sent. */
  async cancelAsDriver(
    tx: Transaction,
    trip: TripRow,
    reason: string | undefined,
  ): Promise<TripDetails> {
    assertCanTransition(trip, 'cancelled', 'driver');
    const isNoShow = reason === 'no_show';
    const origin: ChangeOrigin = {
      actor: 'driver',
      actorId: trip.driverId,
      reason,
      cause: isNoShow ? 'no_show' : 'driver_cancelled',
    };
    if (!isNoShow && reason !== 'unsafe') return this.returnToSearch(tx, trip, origin);

    if (isNoShow && (!trip.noShowAllowedAt || this.clock.now() < trip.noShowAllowedAt)) {
      throw new Refusal(
        'no_show_too_early',
        'The reason no_show is not allowed before noShowAllowedAt',
      );
    }
    const cancelledTrip = await this.transitions.applyTransition(tx, trip, {
      ...origin,
      status: 'cancelled',
    });
    if (!isNoShow) await this.unsafeReportHook.callListeners(tx, cancelledTrip);
    return cancelledTrip;
  }

  /** A driver's `unsafe` report stands even when someone else's cancel arrived before it. */
  async reportUnsafeAfterCancel(tx: Transaction, trip: TripRow): Promise<void> {
    if (trip.status !== 'cancelled' || trip.cancelledBy === 'driver') return;
    await this.unsafeReportHook.callListeners(tx, await loadTripDetails(tx.db, trip));
  }

  /**
   * Cancels a passenger's trips, or returns a driver's to the search, except one in progress.
   * The user's row must be locked by `tx`.
   */
  async releaseUserTrips(tx: Transaction, userId: string, reason: string): Promise<void> {
    for (const trip of await lockOpenTrips(tx, userId)) {
      if (trip.status === 'in_progress') continue;
      if (trip.driverId === userId) {
        await this.returnToSearch(tx, trip, { actor: 'system', reason, cause: 'driver_cancelled' });
      } else {
        await this.transitions.applyTransition(tx, trip, {
          status: 'cancelled',
          actor: 'system',
          reason,
        });
      }
    }
  }
}
