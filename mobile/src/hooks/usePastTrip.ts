import type { Trip, TripPoint } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTrack, fetchTrip } from '../api/trips';
import { usePastTrips } from './usePastTrips';

const EMPTY_TRACK: TripPoint[] = [];

/** Starts from the cached history, so that a listed trip also opens offline. */
export function usePastTrip(tripId: string): UseQueryResult<Trip> {
  const listedTrip = usePastTrips().items.find(({ id }) => id === tripId);
  return useQuery({
    queryKey: ['trips', tripId],
    queryFn: () => fetchTrip(tripId),
    initialData: listedTrip,
  });
}

export function useRecordedTrack({ id, startedAt }: Trip): TripPoint[] {
  const { data } = useQuery({
    queryKey: ['trips', id, 'track'],
    queryFn: () => fetchTrack(id),
    enabled: startedAt !== null,
  });
  return data ?? EMPTY_TRACK;
}
