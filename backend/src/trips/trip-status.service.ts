import type { ReleasedTrip, Trip, TripStatus } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import type { TripRow } from '../database/schema/trips';
import type { TripDetails } from './trip-details';
import { TripProgressService } from './trip-progress.service';
import { loadTripView } from './trip-view-loader';
import { TripReleaseService } from './trip-release.service';
import { TripTransitionService } from './trip-transition.service';
import { createTripNotFound, findDriverRelease, isTripParty, lockTrip } from './trip.queries';
import { toReleasedTripView, toTripView } from './trip.view';
import type { StatusChangeDto } from './trips.dto';

const DRIVER_STEPS: readonly TripStatus[] = ['arriving', 'arrived', 'in_progress', 'completed'];
const GIVE_UP_STATUSES: readonly TripStatus[] = ['cancelled', 'searching', 'scheduled'];

function hasReachedStatus(trip: TripRow, status: TripStatus): boolean {
  if (!DRIVER_STEPS.includes(status)) return status === 'cancelled' && trip.status === 'cancelled';
  return DRIVER_STEPS.indexOf(trip.status) >= DRIVER_STEPS.indexOf(status);
}

/** Routes a party's status request to the use case for it. A repeated request changes nothing. */
@Injectable()
export class TripStatusService {
  constructor(
    private readonly database: DatabaseService,
    private readonly transitions: TripTransitionService,
    private readonly progress: TripProgressService,
    private readonly release: TripReleaseService,
  ) {}

  async changeStatus(
    userId: string,
    tripId: string,
    request: StatusChangeDto,
  ): Promise<Trip | ReleasedTrip> {
    const result = await this.database.runTransaction(async (tx) => {
      const trip = await lockTrip(tx, tripId);
      return isTripParty(trip, userId)
        ? this.handlePartyRequest(tx, trip, userId, request)
        : this.handleFormerDriverRequest(tx, tripId, userId, request);
    });
    if (result instanceof Refusal) throw result;
    return result;
  }

  private async handlePartyRequest(
    tx: Transaction,
    trip: TripRow,
    userId: string,
    request: StatusChangeDto,
  ): Promise<Trip | ReleasedTrip | Refusal> {
    const isPassenger = userId === trip.passengerId;
    if (isPassenger && request.status !== 'cancelled') {
      throw new Refusal('wrong_role', `A passenger cannot set status ${request.status}`);
    }
    if (!isPassenger && request.reason === 'unsafe') {
      await this.release.reportUnsafeAfterCancel(tx, trip);
    }
    if (hasReachedStatus(trip, request.status)) return loadTripView(tx.db, trip, userId);

    const result = isPassenger
      ? await this.transitions.applyTransition(tx, trip, {
          status: 'cancelled',
          actor: 'passenger',
          actorId: userId,
          reason: request.reason,
        })
      : await this.applyDriverRequest(tx, trip, request);
    if (result instanceof Refusal) return result;
    return isTripParty(result, userId) ? toTripView(result, userId) : toReleasedTripView(result);
  }

  /** A driver who repeats her cancel gets the response that she missed, and nothing newer. */
  private async handleFormerDriverRequest(
    tx: Transaction,
    tripId: string,
    userId: string,
    { status }: StatusChangeDto,
  ): Promise<ReleasedTrip> {
    const release = await findDriverRelease(tx.db, tripId, userId);
    if (!release || !GIVE_UP_STATUSES.includes(status)) throw createTripNotFound(tripId);
    return release;
  }

  private applyDriverRequest(
    tx: Transaction,
    trip: TripRow,
    { status, at: tappedAt, reason, pin }: StatusChangeDto,
  ): Promise<TripDetails | Refusal> {
    if (GIVE_UP_STATUSES.includes(status)) return this.release.cancelAsDriver(tx, trip, reason);
    switch (status) {
      case 'arriving':
        return this.progress.markArriving(tx, trip);
      case 'arrived':
        return this.progress.markArrived(tx, trip, tappedAt);
      case 'in_progress':
        return this.progress.startTrip(tx, trip, tappedAt, pin);
      case 'completed':
        return this.progress.completeTrip(
          tx,
          trip,
          { actor: 'driver', actorId: trip.driverId },
          tappedAt,
        );
      default:
        throw new Refusal('invalid_transition', `A driver cannot set status ${status}`);
    }
  }
}
