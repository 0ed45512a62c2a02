import { hasOnMyWayOpened, isDueForMatching, type TripStatus } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { trips, type TripRow } from '../database/schema/trips';
import { MeterService } from '../meter/meter.service';
import { BoardingPinService } from './boarding-pin.service';
import { clampTapTime, type ChangeOrigin } from './trip-change';
import type { TripDetails } from './trip-details';
import { assertCanTransition, TripTransitionService } from './trip-transition.service';

/** Moves a locked trip forward: On my way, Arrived, Start and End. */
@Injectable()
export class TripProgressService {
  constructor(
    private readonly clock: Clock,
    private readonly transitions: TripTransitionService,
    private readonly meter: MeterService,
    private readonly boardingPin: BoardingPinService,
  ) {}

  async markArriving(tx: Transaction, trip: TripRow): Promise<TripDetails> {
    if (!trip.claimed || !trip.scheduledFor) {
      // Dated at the accept, so that taps queued while offline are not clamped to a late position.
      return this.applyDriverTap(tx, trip, 'arriving', trip.statusChangedAt);
    }
    const now = this.clock.now();
    if (!hasOnMyWayOpened(trip.scheduledFor, now)) {
      throw new Refusal(
        'on_my_way_too_early',
        'Status arriving is not allowed this long before scheduledFor',
      );
    }
    if (isDueForMatching(trip.scheduledFor, now)) {
      throw new Refusal('invalid_transition', `The claim on trip ${trip.id} has lapsed`);
    }
    return this.applyDriverTap(tx, trip, 'arriving', now);
  }

  async markArrived(tx: Transaction, trip: TripRow, tappedAt?: Date): Promise<TripDetails> {
    const arrivingTrip = trip.status === 'assigned' ? await this.markArriving(tx, trip) : trip;
    return this.applyDriverTap(tx, arrivingTrip, 'arrived', tappedAt);
  }

  /** Returns, instead of throwing, a refusal whose writes must be committed. */
  async startTrip(
    tx: Transaction,
    trip: TripRow,
    tappedAt?: Date,
    pin?: string,
  ): Promise<TripDetails | Refusal> {
    if (trip.cancelledBy === 'passenger') {
      // The passenger may be in the car although her cancel arrived before the queued Start.
      await tx.db
        .update(trips)
        .set({ reviewFlag: 'started_after_cancel' })
        .where(eq(trips.id, trip.id));
      return new Refusal('invalid_transition', `The passenger cancelled trip ${trip.id}`);
    }
    assertCanTransition(trip, 'in_progress', 'driver');
    const pinRefusal = await this.boardingPin.checkPin(tx, trip, pin);
    return pinRefusal ?? this.applyDriverTap(tx, trip, 'in_progress', tappedAt);
  }

  async completeTrip(
    tx: Transaction,
    trip: TripRow,
    origin: ChangeOrigin,
    tappedAt?: Date,
  ): Promise<TripDetails> {
    assertCanTransition(trip, 'completed', origin.actor);
    const at = clampTapTime(trip, tappedAt, this.clock.now());
    const fields = await this.meter.readMeter(tx.db, trip, at);
    return this.transitions.applyTransition(tx, trip, {
      ...origin,
      status: 'completed',
      at,
      fields,
    });
  }

  private applyDriverTap(
    tx: Transaction,
    trip: TripRow,
    status: TripStatus,
    at?: Date,
  ): Promise<TripDetails> {
    return this.transitions.applyTransition(tx, trip, {
      status,
      at,
      actor: 'driver',
      actorId: trip.driverId,
    });
  }
}
