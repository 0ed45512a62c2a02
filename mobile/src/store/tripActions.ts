import {
  isFinalStatus,
  isTripLive,
  type CreateTripRequest,
  type RatingRequest,
  type StatusChangeRequest,
  type Trip,
  type TripStatus,
} from '@adey/core';

import { ApiError } from '../api/apiError';
import { invalidateTripQueries } from '../api/queryClient';
import { getServerNow } from '../api/serverClock';
import { postClaim, postRating, postStatus, postTrip } from '../api/trips';
import { localNotifications } from '../device/notifications';
import { waitForStoreWrites } from './persistStore';
import { getFreshFix } from './positionStore';
import { enqueuePoint, enqueueTap, useQueueStore, type QueuedTap } from './queueStore';
import { uploadQueue } from './queueUpload';
import { getOpenTrips } from './tripSelectors';
import {
  dismissTrip,
  getStoredTrip,
  receiveTrip,
  selectTrip,
  storeTrip,
  useTripStore,
} from './tripStore';
import { refreshTrips } from './tripSync';

const STATUSES_BEFORE_TAP: Record<QueuedTap['status'], TripStatus[]> = {
  arrived: ['assigned', 'arriving'],
  in_progress: ['arrived'],
  completed: ['in_progress'],
};

function hasQueuedTaps(tripId: string): boolean {
  return useQueueStore.getState().taps.some((tap) => tap.tripId === tripId);
}

/** A direct request must not overtake a queued tap. */
async function uploadQueuedTaps(tripId: string): Promise<void> {
  if (hasQueuedTaps(tripId)) await uploadQueue();
  if (hasQueuedTaps(tripId)) {
    throw new ApiError('network_error', `Queued taps of trip ${tripId} could not be sent.`);
  }
}

/** A 409 means that the stored trips may be out of date. */
function refreshTripsOnConflict(error: unknown): never {
  if (error instanceof ApiError && error.status === 409) void refreshTrips();
  throw error;
}

async function changeStatus(tripId: string, request: StatusChangeRequest): Promise<void> {
  await uploadQueuedTaps(tripId);
  receiveTrip(await postStatus(tripId, request).catch(refreshTripsOnConflict));
}

export async function createTrip(request: CreateTripRequest): Promise<Trip> {
  const trip = await postTrip(request).catch(refreshTripsOnConflict);
  // A retry after a lost response can return a trip whose search has already ended.
  if (isFinalStatus(trip.status)) storeTrip(trip);
  else receiveTrip(trip);
  if (isTripLive(trip)) selectTrip(trip.id);
  void localNotifications.requestPermission();
  return trip;
}

export async function cancelTrip(tripId: string, reason?: string): Promise<void> {
  useTripStore.setState({ cancellingTripId: tripId });
  try {
    await changeStatus(tripId, { status: 'cancelled', reason });
  } finally {
    useTripStore.setState({ cancellingTripId: null });
  }
}

export async function rateTrip(tripId: string, rating: RatingRequest): Promise<void> {
  await uploadQueuedTaps(tripId);
  await postRating(tripId, rating);
  const trip = getStoredTrip(tripId);
  if (trip) storeTrip({ ...trip, givenStars: rating.stars });
  invalidateTripQueries();
}

export async function claimPreOrder(tripId: string): Promise<void> {
  receiveTrip(await postClaim(tripId).finally(invalidateTripQueries));
  void localNotifications.requestPermission();
}

/** Called as a driver sets off, so that an old summary does not return after the new trip. */
export function dismissEarlierTrips(newTripId: string): void {
  for (const { id } of useTripStore.getState().trips) {
    if (id !== newTripId) dismissTrip(id);
  }
}

export async function startPreOrder(tripId: string): Promise<void> {
  dismissEarlierTrips(tripId);
  await changeStatus(tripId, { status: 'arriving' });
}

async function queueTap(tripId: string, status: QueuedTap['status']): Promise<void> {
  const trip = getOpenTrips().find(({ id }) => id === tripId);
  // Ignores a double tap.
  if (!trip || !STATUSES_BEFORE_TAP[status].includes(trip.status)) return;

  const now = getServerNow();
  const fix = getFreshFix();
  if (fix && status !== 'arrived') enqueuePoint(tripId, { ...fix, atMs: now.getTime() });
  enqueueTap({ tripId, status, at: now.toISOString() });
  void uploadQueue();
  await waitForStoreWrites();
}

export function markArrived(tripId: string): Promise<void> {
  return queueTap(tripId, 'arrived');
}

/** Only the server can check a PIN, so a Start with `pin` is not queued. */
export async function startTrip(tripId: string, pin?: string): Promise<void> {
  if (pin === undefined) return queueTap(tripId, 'in_progress');

  // Without `at`, the meter starts when the PIN is accepted, and a slow request is not billed.
  await changeStatus(tripId, { status: 'in_progress', pin });
  const startedAt = getStoredTrip(tripId)?.startedAt;
  const fix = getFreshFix();
  if (fix && startedAt) enqueuePoint(tripId, { ...fix, atMs: Date.parse(startedAt) });
}

export function endTrip(tripId: string): Promise<void> {
  return queueTap(tripId, 'completed');
}
