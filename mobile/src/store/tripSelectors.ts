import { isFinalStatus, isTripLive, measureTrip, type Trip } from '@adey/core';

import { getRecordedTrack, useQueueStore, type QueuedTap } from './queueStore';
import { useTripStore } from './tripStore';

function applyTap(trip: Trip, { status, at }: QueuedTap): Trip {
  if (status === 'arrived') return { ...trip, status, arrivedAt: at };
  if (status === 'in_progress') return { ...trip, status, startedAt: at };

  const { actualKm, actualMin, fare } = measureTrip({
    points: getRecordedTrack(trip.id).points,
    startedAt: new Date(trip.startedAt ?? at),
    endedAt: new Date(at),
    estKm: trip.estKm,
    fareRates: trip.fareRates,
  });
  return { ...trip, status, endedAt: at, actualKm, actualMin, finalFare: fare };
}

/** Returns the trips as they will be once the server accepts the queued taps. */
export function applyQueuedTaps(trips: Trip[], taps: QueuedTap[]): Trip[] {
  return trips.map((trip) =>
    isFinalStatus(trip.status)
      ? trip
      : taps.filter(({ tripId }) => tripId === trip.id).reduce(applyTap, trip),
  );
}

/** A current trip is live, or has ended and is not dismissed. The rest are upcoming pre-orders. */
export function isCurrentTrip(trip: Trip): boolean {
  return isTripLive(trip) || isFinalStatus(trip.status);
}

/** An ended trip never hides a ride that the user is taking, with its tracking and SOS. */
export function pickCurrentTrip(trips: Trip[], selectedTripId: string | null): Trip | null {
  const currentTrips = trips.filter(isCurrentTrip);
  return (
    currentTrips.find(({ id }) => id === selectedTripId) ??
    currentTrips.find((trip) => isTripLive(trip) && !trip.rider) ??
    currentTrips.find(({ status }) => isFinalStatus(status)) ??
    currentTrips[0] ??
    null
  );
}

export function getOpenTrips(): Trip[] {
  return applyQueuedTaps(useTripStore.getState().trips, useQueueStore.getState().taps);
}

export function getCurrentTrip(): Trip | null {
  return pickCurrentTrip(getOpenTrips(), useTripStore.getState().selectedTripId);
}

export function hasLiveTrip(): boolean {
  return useTripStore.getState().trips.some(isTripLive);
}
