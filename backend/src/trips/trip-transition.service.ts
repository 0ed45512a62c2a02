import { canTransition, type TripActor, type TripStatus } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import type { TripRow } from '../database/schema/trips';
import { applyChange, type TripChange } from './trip-change';
import type { TripDetails } from './trip-details';
import { TripPublisherService } from './trip-publisher.service';
import { writeTransition } from './trip-writes';

export interface TripTransition {
  before: TripRow;
  after: TripDetails;
  change: TripChange;
}

export function assertCanTransition(trip: TripRow, status: TripStatus, actor: TripActor): void {
  if (!canTransition(trip.status, status, actor)) {
    throw new Refusal(
      'invalid_transition',
      `Actor ${actor} cannot change status from ${trip.status} to ${status}`,
    );
  }
}

/** The only writer of a trip's status. */
@Injectable()
export class TripTransitionService {
  /** Called in the transaction of every status change. */
  readonly transitionHook = new Hook<[Transaction, TripTransition]>();

  constructor(
    private readonly clock: Clock,
    private readonly publisher: TripPublisherService,
  ) {}

  /** `before` must be locked by `tx`. */
  async applyTransition(
    tx: Transaction,
    before: TripRow,
    change: TripChange,
  ): Promise<TripDetails> {
    assertCanTransition(before, change.status, change.actor);
    const after = await writeTransition(
      tx,
      before,
      applyChange(before, change, this.clock.now()),
      change,
    );
    if (before.driverId && !after.driverId)
      this.publisher.publishRelease(tx, after, before.driverId);
    this.publisher.publishDetails(tx, after);
    await this.transitionHook.callListeners(tx, { before, after, change });
    return after;
  }
}
