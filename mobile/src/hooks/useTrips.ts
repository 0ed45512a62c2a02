import type { Trip } from '@adey/core';
import { useMemo } from 'react';

import { useQueueStore } from '../store/queueStore';
import { applyQueuedTaps, isCurrentTrip, pickCurrentTrip } from '../store/tripSelectors';
import { useTripStore, type TripNotice } from '../store/tripStore';

function useOpenTrips(): Trip[] {
  const trips = useTripStore((state) => state.trips);
  const taps = useQueueStore((state) => state.taps);
  return useMemo(() => applyQueuedTaps(trips, taps), [trips, taps]);
}

function comparePickupTimes(a: Trip, b: Trip): number {
  return (a.scheduledFor ?? '').localeCompare(b.scheduledFor ?? '');
}

export function useAreTripsLoaded(): boolean {
  return useTripStore((state) => state.isLoaded);
}

export function useCurrentTrip(): Trip | null {
  const selectedTripId = useTripStore((state) => state.selectedTripId);
  return pickCurrentTrip(useOpenTrips(), selectedTripId);
}

export function useCurrentTrips(): Trip[] {
  const trips = useOpenTrips();
  return useMemo(() => trips.filter(isCurrentTrip), [trips]);
}

export function useUpcomingTrips(): Trip[] {
  const trips = useOpenTrips();
  return useMemo(
    () => trips.filter((trip) => !isCurrentTrip(trip)).sort(comparePickupTimes),
    [trips],
  );
}

export function useOpenTrip(tripId: string): Trip | undefined {
  return useOpenTrips().find(({ id }) => id === tripId);
}

export function useHasQueuedTaps(tripId: string): boolean {
  return useQueueStore((state) => state.taps.some((tap) => tap.tripId === tripId));
}

export function useTripNotice(): TripNotice | null {
  return useTripStore((state) => state.notice);
}
