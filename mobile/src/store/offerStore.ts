import type { Offer } from '@adey/core';
import { create } from 'zustand';

import { hasErrorCode, ignoreApiError } from '../api/apiError';
import { fetchOffer, postOfferAccept, postOfferDecline } from '../api/driver';
import { getServerNowMs, onClockAdjusted } from '../api/serverClock';
import { subscribeToServerEvent } from '../api/socket';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import { resetStore } from './resetStore';
import { dismissEarlierTrips } from './tripActions';
import { receiveTrip } from './tripStore';
import { refreshTrips } from './tripSync';

interface OfferState {
  offer: Offer | null;
  /** Remembered so that a late response cannot reopen the offer. */
  closedOfferId: string | null;
}

export const useOfferStore = create<OfferState>(() => ({ offer: null, closedOfferId: null }));

export function useOffer(): Offer | null {
  return useOfferStore((state) => state.offer);
}

export function onOfferOpen(listener: () => void): Unsubscribe {
  return useOfferStore.subscribe(({ offer }, previous) => {
    if (offer && offer !== previous.offer) listener();
  });
}

function hasExpired({ expiresAt }: Offer): boolean {
  return Date.parse(expiresAt) <= getServerNowMs();
}

function receiveOffer(offer: Offer): void {
  const { offer: currentOffer, closedOfferId } = useOfferStore.getState();
  const isKnown = offer.id === currentOffer?.id || offer.id === closedOfferId;
  if (!isKnown && !hasExpired(offer)) useOfferStore.setState({ offer });
}

function closeOffer(offerId: string): void {
  useOfferStore.setState(({ offer }) => ({
    offer: offer?.id === offerId ? null : offer,
    closedOfferId: offerId,
  }));
}

export function closeExpiredOffer(): void {
  const { offer } = useOfferStore.getState();
  if (offer && hasExpired(offer)) closeOffer(offer.id);
}

export const refreshOffer = coalesceCalls(async () => {
  const offerBefore = useOfferStore.getState().offer;
  const offer = await fetchOffer().catch(ignoreApiError);
  if (offer) receiveOffer(offer);
  if (offer === null && offerBefore) closeOffer(offerBefore.id);
});

export async function acceptOffer(offerId: string): Promise<void> {
  try {
    const trip = await postOfferAccept(offerId);
    dismissEarlierTrips(trip.id);
    receiveTrip(trip);
    closeOffer(offerId);
  } catch (error) {
    if (hasErrorCode(error, 'offer_closed', 'not_found')) closeOffer(offerId);
    // The request may have succeeded although its response was lost.
    else void refreshTrips();
    throw error;
  }
}

/** Never rejects: a decline that does not reach the server becomes a timeout there. */
export async function declineOffer(offerId: string): Promise<void> {
  closeOffer(offerId);
  await postOfferDecline(offerId).catch(ignoreApiError);
}

export function startOfferSync(): Unsubscribe {
  void refreshOffer();
  return combineSubscriptions(
    subscribeToServerEvent('offer', receiveOffer),
    subscribeToServerEvent('offer:closed', ({ id }) => closeOffer(id)),
    onResync(() => void refreshOffer()),
    // An offer may have been judged expired by the clock as it was.
    onClockAdjusted(() => void refreshOffer()),
    () => resetStore(useOfferStore),
  );
}
