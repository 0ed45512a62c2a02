import type {
  CreateTripRequest,
  LatLng,
  Page,
  Quote,
  RatingRequest,
  ReleasedTrip,
  StatusChangeRequest,
  Stop,
  Trip,
  TripPoint,
  TripPosition,
  TripScope,
} from '@adey/core';

import { http } from './http';

async function fetchAllPages<Item>(path: string, params?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await http.get<Page<Item>>(path, { ...params, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

export function fetchQuote(pickup: Stop, destination: Stop): Promise<Quote> {
  return http.post('/quotes', { pickup, destination });
}

export function fetchNearbyCars({ lat, lng }: LatLng): Promise<LatLng[]> {
  return fetchAllPages('/cars/nearby', { lat, lng });
}

export function fetchTrips(scope: TripScope, cursor?: string): Promise<Page<Trip>> {
  return http.get('/trips', { scope, cursor });
}

export function fetchOpenTrips(): Promise<Trip[]> {
  return fetchAllPages('/trips', { scope: 'open' });
}

export function fetchTrip(tripId: string): Promise<Trip> {
  return http.get(`/trips/${encodeURIComponent(tripId)}`);
}

export function fetchTrack(tripId: string): Promise<TripPoint[]> {
  return fetchAllPages(`/trips/${encodeURIComponent(tripId)}/points`);
}

export async function fetchTripPosition(tripId: string): Promise<TripPosition | null> {
  const body = await http.get<{ position: TripPosition | null }>(`/trips/${tripId}/position`);
  return body.position;
}

export function postTrip(request: CreateTripRequest): Promise<Trip> {
  return http.post('/trips', request);
}

export function postStatus(
  tripId: string,
  request: StatusChangeRequest,
): Promise<Trip | ReleasedTrip> {
  return http.post(`/trips/${tripId}/status`, request);
}

export function postPoints(tripId: string, points: TripPoint[]): Promise<void> {
  return http.post(`/trips/${tripId}/points`, { points });
}

export function postRating(tripId: string, rating: RatingRequest): Promise<void> {
  return http.post(`/trips/${tripId}/rating`, rating);
}

export function postClaim(tripId: string): Promise<Trip> {
  return http.post(`/trips/${tripId}/claim`);
}
