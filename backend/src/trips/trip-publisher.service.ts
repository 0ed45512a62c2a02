import type { ReleasedTrip, Trip } from '@adey/core';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.service';
import type { TripRow } from '../database/schema/trips';
import { RealtimeService } from '../realtime/realtime.service';
import { loadTripDetails, type TripDetails } from './trip-details';
import { toReleasedTripView, toTripView } from './trip.view';

@Injectable()
export class TripPublisherService {
  constructor(private readonly realtime: RealtimeService) {}

  /** For a change other than a transition. The caller has raised `version`. */
  async publishTrip(tx: Transaction, trip: TripRow): Promise<TripDetails> {
    const details = await loadTripDetails(tx.db, trip);
    this.publishDetails(tx, details);
    return details;
  }

  /** Sends each party her view of the trip after the commit. */
  publishDetails(tx: Transaction, trip: TripDetails): void {
    tx.afterCommit(() => {
      this.sendTrip(trip.passengerId, toTripView(trip, trip.passengerId));
      if (trip.driverId) this.sendTrip(trip.driverId, toTripView(trip, trip.driverId));
    });
  }

  publishRelease(tx: Transaction, trip: TripRow, formerDriverId: string): void {
    tx.afterCommit(() => this.sendTrip(formerDriverId, toReleasedTripView(trip)));
  }

  private sendTrip(userId: string, view: Trip | ReleasedTrip): void {
    this.realtime.emitToUser(userId, 'trip', view);
    this.realtime.notifyUser(userId, 'trip', view);
  }
}
