import { roundKm, type Offer } from '@adey/core';
import type { OfferRow } from '../database/schema/offers';
import type { TripDetails } from '../trips/trip-details';
import { toPassengerSummary } from '../trips/trip.view';

/** All that a driver sees before she accepts. */
export function toOfferView(offer: OfferRow, trip: TripDetails): Offer {
  return {
    id: offer.id,
    tripId: trip.id,
    expiresAt: offer.expiresAt.toISOString(),
    pickup: trip.pickup,
    destination: trip.destination,
    pickupKm: roundKm(offer.pickupKm),
    estFare: trip.estFare,
    passenger: toPassengerSummary(trip),
  };
}
