import { canTransition, isTripLive, type TripActor, type TripStatus } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { trips, type TripRow } from '../database/schema/trips';
import { PresenceService } from '../presence/presence.service';
import { applyChange, TRANSITION_COLUMNS, type TripChange } from './trip-change';
import type { TripDetails } from './trip-details';
import { recordTransition } from './trip-history';
import { TripPublisherService } from './trip-publisher.service';

export interface TripTransition {
  before: TripRow;
  after: TripDetails;
  change: TripChange;
}

const updateTripQuery = definePreparedQuery('update_trip_status', (db) =>
  db
    .update(trips)
    .set(createPlaceholders(TRANSITION_COLUMNS))
    .where(eq(trips.id, sql.placeholder('id'))),
);

export function assertCanTransition(trip: TripRow, status: TripStatus, actor: TripActor): void {
  if (!canTransition(trip.status, status, actor)) {
    throw new Refusal(
      'invalid_transition',
      `Actor ${actor} cannot change status from ${trip.status} to ${status}`,
    );
  }
}

function getBusyDriverId(trip: TripRow): string | null {
  return isTripLive(trip) ? trip.driverId : null;
}

async function updateTrip(tx: Transaction, trip: TripRow): Promise<void> {
  try {
    await updateTripQuery(tx.db).execute(trip);
  } catch (error) {
    const { cause } = error as Error;
    if (cause instanceof DatabaseError && cause.constraint === 'trips_one_live_per_driver') {
      throw new Refusal('driver_busy', `Driver ${trip.driverId} already has a live trip`);
    }
    throw error;
  }
}

/** The only writer of a trip's status. */
@Injectable()
export class TripTransitionService {
  /** Called in the transaction of every status change. */
  readonly transitionHook = new Hook<[Transaction, TripTransition]>();

  constructor(
    private readonly clock: Clock,
    private readonly presence: PresenceService,
    private readonly publisher: TripPublisherService,
  ) {}

  /** `before` must be locked by `tx`. */
  async applyTransition(
    tx: Transaction,
    before: TripRow,
    change: TripChange,
  ): Promise<TripDetails> {
    assertCanTransition(before, change.status, change.actor);
    const trip = applyChange(before, change, this.clock.now());
    await updateTrip(tx, trip);
    await recordTransition(tx, trip, change);
    await this.updateBusyFlag(tx, before, trip);

    if (before.driverId && !trip.driverId) this.publisher.publishRelease(tx, trip, before.driverId);
    const after = await this.publisher.publishTrip(tx, trip);
    await this.transitionHook.callListeners(tx, { before, after, change });
    return after;
  }

  private async updateBusyFlag(tx: Transaction, before: TripRow, after: TripRow): Promise<void> {
    const busyBefore = getBusyDriverId(before);
    const busyAfter = getBusyDriverId(after);
    if (busyBefore && !busyAfter) await this.presence.setBusy(tx, busyBefore, false);
    if (busyAfter && !busyBefore) await this.presence.setBusy(tx, busyAfter, true);
  }
}
