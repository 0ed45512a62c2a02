import {
  isInsideServiceArea,
  SECOND_MS,
  snapToPrivacyGrid,
  type LatLng,
  type LocalizedStop,
  type Quote,
  type Stop,
} from '@adey/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toStop } from '../api/stops';
import { fetchNearbyCars, fetchQuote } from '../api/trips';
import { usePastTrips } from './usePastTrips';
import { useUpcomingTrips } from './useTrips';

const NEARBY_CARS_REFETCH_MS = 15 * SECOND_MS;
const QUOTE_REFETCH_MS = 30 * SECOND_MS;
const MAX_RECENT_DESTINATIONS = 5;

/** Polls while `position` is set. Returns no cars after a failed request, not outdated ones. */
export function useNearbyCars(position: LatLng | null): LatLng[] {
  const { data = [], isError } = useQuery({
    queryKey: ['nearbyCars', position && snapToPrivacyGrid(position)],
    queryFn: position ? () => fetchNearbyCars(position) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: NEARBY_CARS_REFETCH_MS,
    gcTime: 0,
  });
  return isError ? [] : data;
}

/** Makes no request for a stop outside the service area. */
export function useQuote(pickup: Stop, destination: Stop): UseQueryResult<Quote> {
  return useQuery({
    queryKey: ['quote', pickup.lat, pickup.lng, destination.lat, destination.lng],
    queryFn: () => fetchQuote(toStop(pickup), toStop(destination)),
    enabled: isInsideServiceArea(pickup) && isInsideServiceArea(destination),
    refetchInterval: QUOTE_REFETCH_MS,
    gcTime: 0,
  });
}

/** Distinct destinations: those of upcoming trips, then those of past trips, newest first. */
export function useRecentDestinations(): LocalizedStop[] {
  const trips = [...useUpcomingTrips(), ...usePastTrips().items];
  const destinations: LocalizedStop[] = [];
  for (const { destination } of trips) {
    if (destinations.length === MAX_RECENT_DESTINATIONS) break;
    const isListed = destinations.some(({ addressEn }) => addressEn === destination.addressEn);
    if (!isListed) destinations.push(destination);
  }
  return destinations;
}
