import type { Offer, Trip } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { lockEligibleDriver } from '../presence/driver-eligibility';
import { PresenceService } from '../presence/presence.service';
import { createAssignment } from '../trips/trip-change';
import { loadTripDetails } from '../trips/trip-details';
import { TripTransitionService } from '../trips/trip-transition.service';
import { loadTripView } from '../trips/trip-view-loader';
import { findTrip } from '../trips/trip.queries';
import { toTripView } from '../trips/trip.view';
import { DispatchService } from './dispatch.service';
import { findPendingDriverOffer, lockOfferedTrip } from './offer.queries';
import { toOfferView } from './offer.view';

function createOfferClosed(offerId: string): Refusal {
  return new Refusal('offer_closed', `Offer ${offerId} is no longer pending`);
}

/** A driver's side of dispatch: reading, accepting and declining her offer. */
@Injectable()
export class OffersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly presence: PresenceService,
    private readonly transitions: TripTransitionService,
    private readonly dispatch: DispatchService,
  ) {}

  async findCurrentOffer(driverId: string): Promise<Offer | null> {
    const { db } = this.database;
    const offer = await findPendingDriverOffer(db, driverId);
    if (!offer || offer.expiresAt <= this.clock.now()) return null;
    const trip = await findTrip(db, offer.tripId);
    return trip ? toOfferView(offer, await loadTripDetails(db, trip)) : null;
  }

  acceptOffer(driverId: string, offerId: string): Promise<Trip> {
    return this.database.runTransaction(async (tx) => {
      const [car, { offer, trip }] = await Promise.all([
        lockEligibleDriver(tx, driverId, this.clock.now()),
        lockOfferedTrip(tx, offerId, driverId),
      ]);
      if (trip.driverId === driverId) return loadTripView(tx.db, trip, driverId);

      const accepted =
        offer.expiresAt > this.clock.now() &&
        (await this.dispatch.closeOffer(tx, offer, 'accepted'));
      if (!accepted) throw createOfferClosed(offerId);
      const assignedTrip = await this.transitions.applyTransition(
        tx,
        trip,
        createAssignment(driverId, car),
      );
      return toTripView(assignedTrip, driverId);
    });
  }

  /** Declining an offer that has already closed without her accepting it changes nothing. */
  declineOffer(driverId: string, offerId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const { offer, trip } = await lockOfferedTrip(tx, offerId, driverId);
      if (trip.driverId === driverId) throw createOfferClosed(offerId);
      if (await this.dispatch.closeOffer(tx, offer, 'declined')) {
        await this.presence.resetExpiredOffers(tx, driverId);
        await this.dispatch.advanceSearch(tx, trip);
      }
    });
  }
}
