import { addMs, OFFER_TIMEOUT_MS } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { DatabaseService, type Transaction } from '../database/database.service';
import type { OfferRow } from '../database/schema/offers';
import type { TripRow } from '../database/schema/trips';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripBookingService } from '../trips/trip-booking.service';
import { loadTripDetails, type TripDetails } from '../trips/trip-details';
import { TripTransitionService, type TripTransition } from '../trips/trip-transition.service';
import { lockTrip } from '../trips/trip.queries';
import { insertNearestOffer } from './candidate.queries';
import {
  findPendingDriverOffer,
  findPendingTripOffer,
  setOfferResponse,
  type ClosedResponse,
} from './offer.queries';
import { toOfferView } from './offer.view';

/** Offers a searching trip to one driver at a time, nearest first. */
@Injectable()
export class DispatchService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly presence: PresenceService,
    private readonly booking: TripBookingService,
    private readonly transitions: TripTransitionService,
  ) {}

  onModuleInit(): void {
    this.booking.bookingHook.addListener((tx, trip) => this.sendNextOffer(tx, trip));
    this.transitions.transitionHook.addListener((tx, transition) =>
      this.handleTransition(tx, transition),
    );
    this.presence.offlineHook.addListener((tx, driverId) => this.withdrawDriverOffer(tx, driverId));
  }

  /** Runs one round for a locked trip: expires its offer, then ends the search or offers again. */
  async advanceSearch(tx: Transaction, trip: TripRow): Promise<void> {
    if (!trip.searchExpiresAt) return;
    const now = this.clock.now();
    const offer = await findPendingTripOffer(tx.db, trip.id);
    if (offer && offer.expiresAt > now) return;
    if (offer) await this.expireOffer(tx, offer);

    if (trip.searchExpiresAt <= now) {
      await this.transitions.applyTransition(tx, trip, { status: 'no_driver', actor: 'system' });
    } else {
      await this.sendNextOffer(tx, await loadTripDetails(tx.db, trip));
    }
  }

  /** Returns false when the offer was no longer pending. */
  async closeOffer(tx: Transaction, offer: OfferRow, response: ClosedResponse): Promise<boolean> {
    const wasPending = await setOfferResponse(tx, offer.id, response);
    if (wasPending) {
      tx.afterCommit(() =>
        this.realtime.emitToUser(offer.driverId, 'offer:closed', { id: offer.id }),
      );
    }
    return wasPending;
  }

  /** Passes on the offer of a driver who can no longer take it. */
  async withdrawDriverOffer(tx: Transaction, driverId: string): Promise<void> {
    const offer = await findPendingDriverOffer(tx.db, driverId);
    if (!offer) return;
    await this.closeOffer(tx, offer, 'expired');
    // A separate transaction, because a trip is locked before presence and offer rows.
    tx.afterCommit(() =>
      this.database.runTransaction(async (searchTx) =>
        this.advanceSearch(searchTx, await lockTrip(searchTx, offer.tripId)),
      ),
    );
  }

  private async sendNextOffer(tx: Transaction, trip: TripDetails): Promise<void> {
    if (!trip.searchExpiresAt) return;
    const sentAt = this.clock.now();
    const offerDeadline = addMs(sentAt, OFFER_TIMEOUT_MS);
    const expiresAt = offerDeadline < trip.searchExpiresAt ? offerDeadline : trip.searchExpiresAt;
    const offer = await insertNearestOffer(tx, trip, { sentAt, expiresAt });
    if (!offer) return;
    const { driverId } = offer;
    const view = toOfferView(offer, trip);
    tx.afterCommit(() => {
      this.realtime.emitToUser(driverId, 'offer', view);
      this.realtime.notifyUser(driverId, 'offer', view);
    });
  }

  private async expireOffer(tx: Transaction, offer: OfferRow): Promise<void> {
    const wasPending = await this.closeOffer(tx, offer, 'expired');
    // An offer cut short by the end of the search does not count against the driver.
    const ranFullTime = offer.expiresAt >= addMs(offer.sentAt, OFFER_TIMEOUT_MS);
    if (wasPending && ranFullTime) await this.presence.recordExpiredOffer(tx, offer.driverId);
  }

  private async handleTransition(
    tx: Transaction,
    { before, after }: TripTransition,
  ): Promise<void> {
    if (after.status === 'searching') {
      await this.sendNextOffer(tx, after);
    } else if (before.status === 'searching' && after.status === 'cancelled') {
      const offer = await findPendingTripOffer(tx.db, after.id);
      if (offer) await this.closeOffer(tx, offer, 'expired');
    } else if (before.claimed && after.status === 'arriving' && after.driverId) {
      await this.withdrawDriverOffer(tx, after.driverId);
    }
  }
}
