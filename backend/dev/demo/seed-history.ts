import {
  addMs,
  getDistanceKm,
  MINUTE_MS,
  moveToward,
  SEARCH_TIMEOUT_MS,
  type Offer,
  type Trip,
  type TripPoint,
} from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { ApiSession } from '../api-session';
import { runDueWork } from '../due-work';
import type { MovableClock } from '../movable-clock';
import { pickItem, pickStop } from './stops';

export interface HistoryContext {
  app: INestApplication;
  clock: MovableClock;
  passengers: ApiSession[];
  /** The first is the demo driver, who takes every second trip. */
  drivers: ApiSession[];
}

const POINTS_PER_TRIP = 30;
const LONGEST_TRIP_MS = 60 * MINUTE_MS;
const GAPS_MINUTES = [25, 70, 40, 130, 55, 15, 95];
const PICKUP_WAITS_MINUTES = [3, 5, 2, 8, 4];
const UNSERVED_TRIP_INTERVAL = 13;
const CANCELLED_TRIP_INTERVAL = 17;
const RATINGS = [
  { stars: 5 },
  { stars: 5, comment: 'Calm driving, and she waited until I was inside the gate.' },
  { stars: 4 },
  { stars: 5, comment: 'በሰዓቱ ደርሰዋል። አመሰግናለሁ።' },
  { stars: 5 },
];

/** Drives north or south first, then east or west, as a street grid would force. */
function buildTrack({ pickup, destination, estMin }: Trip, startedAt: Date): TripPoint[] {
  const corner = { lat: destination.lat, lng: pickup.lng };
  const firstLegKm = getDistanceKm(pickup, corner);
  const totalKm = firstLegKm + getDistanceKm(corner, destination);
  return Array.from({ length: POINTS_PER_TRIP + 1 }, (_, index) => {
    const share = index / POINTS_PER_TRIP;
    const km = totalKm * share;
    const { lat, lng } =
      km <= firstLegKm
        ? moveToward(pickup, corner, km)
        : moveToward(corner, destination, km - firstLegKm);
    return { lat, lng, at: addMs(startedAt, share * estMin * MINUTE_MS).toISOString() };
  });
}

async function completeTrip(clock: MovableClock, driver: ApiSession, trip: Trip): Promise<void> {
  const tripPath = `/trips/${trip.id}`;
  await driver.post(`${tripPath}/status`, { status: 'arrived' });
  await driver.post(`${tripPath}/status`, { status: 'in_progress' });
  await driver.post(`${tripPath}/points`, { points: buildTrack(trip, clock.now()) });
  clock.advanceTime(trip.estMin * MINUTE_MS);
  await driver.post(`${tripPath}/status`, { status: 'completed' });
  await driver.post(`${tripPath}/rating`, { stars: 5 });
}

async function playTrip(
  { app, clock, passengers, drivers }: HistoryContext,
  index: number,
): Promise<void> {
  const passenger = pickItem(passengers, index);
  const request = {
    id: randomUUID(),
    pickup: pickStop(index * 7),
    destination: pickStop(index * 7 + 3),
  };
  if (index % UNSERVED_TRIP_INTERVAL === 0) {
    await passenger.post('/trips', request);
    clock.advanceTime(SEARCH_TIMEOUT_MS);
    return runDueWork(app);
  }

  const driver = pickItem(drivers, index % 2 === 0 ? 0 : index);
  await driver.put('/driver/presence', {
    online: true,
    ...moveToward(request.pickup, request.destination, 1),
  });
  const trip = await passenger.post<Trip>('/trips', request);
  const { offer } = await driver.get<{ offer: Offer }>('/driver/offer');
  await driver.post(`/offers/${offer.id}/accept`);
  await driver.put('/driver/presence', { online: false });
  clock.advanceTime(pickItem(PICKUP_WAITS_MINUTES, index) * MINUTE_MS);

  if (index % CANCELLED_TRIP_INTERVAL === 0) {
    await passenger.post(`/trips/${trip.id}/status`, { status: 'cancelled' });
  } else {
    await completeTrip(clock, driver, trip);
    await passenger.post(`/trips/${trip.id}/rating`, pickItem(RATINGS, index));
  }
}

/** Plays trips through the public API, moving the clock, until it reaches `endTime`. */
export async function seedHistory(context: HistoryContext, endTime: Date): Promise<void> {
  const { clock } = context;
  for (let index = 1; addMs(clock.now(), LONGEST_TRIP_MS) < endTime; index += 1) {
    await playTrip(context, index);
    clock.advanceTime(pickItem(GAPS_MINUTES, index) * MINUTE_MS);
  }
}
