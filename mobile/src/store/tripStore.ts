import { isFinalStatus, isFullTrip, type ReleasedTrip, type Trip } from '@adey/core';
import { create } from 'zustand';

import { invalidateTripQueries } from '../api/queryClient';
import type { Unsubscribe } from '../utils/emitter';

export interface TripNotice {
  tripId: string;
  kind: 'cancelled_before_start' | 'claim_lapsed' | 'released';
}

interface TripState {
  /** Open trips, and ended trips that the user has not dismissed, as the server last sent them. */
  trips: Trip[];
  /** The last version of each removed trip, so that a late event cannot bring it back. */
  removedVersions: Record<string, number>;
  /** The trip that this user is cancelling. Its event can arrive before the response. */
  cancellingTripId: string | null;
  selectedTripId: string | null;
  notice: TripNotice | null;
  isLoaded: boolean;
}

export const useTripStore = create<TripState>(() => ({
  trips: [],
  removedVersions: {},
  cancellingTripId: null,
  selectedTripId: null,
  notice: null,
  isLoaded: false,
}));

export function onTripChange(listener: (trip: Trip, previous?: Trip) => void): Unsubscribe {
  return useTripStore.subscribe(({ trips }, previousState) => {
    for (const trip of trips) {
      const previous = previousState.trips.find(({ id }) => id === trip.id);
      if (trip !== previous) listener(trip, previous);
    }
  });
}

export function getStoredTrip(tripId: string): Trip | undefined {
  return useTripStore.getState().trips.find(({ id }) => id === tripId);
}

export function storeTrip(trip: Trip): void {
  const otherTrips = useTripStore.getState().trips.filter(({ id }) => id !== trip.id);
  const trips = [...otherTrips, trip].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  useTripStore.setState({ trips });
}

function removeTrip({ id, version }: ReleasedTrip): void {
  useTripStore.setState(({ trips, removedVersions }) => ({
    trips: trips.filter((trip) => trip.id !== id),
    removedVersions: { ...removedVersions, [id]: version },
  }));
}

/** Removes a trip that is no longer this driver's, and tells her unless she gave it up. */
export function releaseTrip(released: ReleasedTrip): void {
  const storedTrip = getStoredTrip(released.id);
  removeTrip(released);
  if (storedTrip && useTripStore.getState().cancellingTripId !== released.id) {
    showTripNotice(released.id, storedTrip.claimed ? 'claim_lapsed' : 'released');
  }
  invalidateTripQueries();
}

function isOutdated({ id, version }: ReleasedTrip): boolean {
  const latestVersion = getStoredTrip(id)?.version ?? useTripStore.getState().removedVersions[id];
  return latestVersion !== undefined && version < latestVersion;
}

/** Applies a trip from an event or a response, in whatever order they arrive. */
export function receiveTrip(trip: Trip | ReleasedTrip): void {
  if (isOutdated(trip)) return;
  if (!isFullTrip(trip)) return releaseTrip(trip);
  if (!isFinalStatus(trip.status)) return storeTrip(trip);

  const storedTrip = getStoredTrip(trip.id);
  const isOwnCancel =
    trip.status === 'cancelled' && useTripStore.getState().cancellingTripId === trip.id;
  if (!storedTrip || isOwnCancel) removeTrip(trip);
  else storeTrip({ ...trip, givenStars: trip.givenStars ?? storedTrip.givenStars });
  invalidateTripQueries();
}

export function dismissTrip(tripId: string): void {
  const trip = getStoredTrip(tripId);
  if (trip && isFinalStatus(trip.status)) removeTrip(trip);
}

export function selectTrip(tripId: string): void {
  useTripStore.setState({ selectedTripId: tripId });
}

export function showTripNotice(tripId: string, kind: TripNotice['kind']): void {
  useTripStore.setState({ notice: { tripId, kind } });
}

export function dismissTripNotice(): void {
  useTripStore.setState({ notice: null });
}
