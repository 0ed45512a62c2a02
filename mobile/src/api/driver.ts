import type {
  DailyEarnings,
  DriverPresence,
  Offer,
  OpenPreOrder,
  Page,
  PresenceRequest,
  Trip,
} from '@adey/core';

import { http } from './http';

export function fetchPresence(): Promise<DriverPresence> {
  return http.get('/driver/presence');
}

export function putPresence(request: PresenceRequest): Promise<DriverPresence> {
  return http.put('/driver/presence', request);
}

export async function fetchOffer(): Promise<Offer | null> {
  const body = await http.get<{ offer: Offer | null }>('/driver/offer');
  return body.offer;
}

export function postOfferAccept(offerId: string): Promise<Trip> {
  return http.post(`/offers/${offerId}/accept`);
}

export function postOfferDecline(offerId: string): Promise<void> {
  return http.post(`/offers/${offerId}/decline`);
}

export function fetchOpenPreOrders(cursor?: string): Promise<Page<OpenPreOrder>> {
  return http.get('/driver/pre-orders', { cursor });
}

export function fetchEarnings(cursor?: string): Promise<Page<DailyEarnings>> {
  return http.get('/driver/earnings', { cursor });
}
