import {
  FLEET_REFRESH_MS,
  type CallerHistory,
  type DeskOverview,
  type Fleet,
  type OpenTripFilter,
  type OperatorTrip,
  type OperatorTripDetail,
  type PastTripFilter,
  type PlaceSearchResult,
} from '@adey/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as operatorApi from '../api/operator';
import { searchPlaces } from '../api/places';
import { addDeskRefresh, getDeskQueryKey } from './useDeskUpdates';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const correctTrip = addDeskRefresh(operatorApi.correctTrip);
export const bookCallerTrip = addDeskRefresh(operatorApi.bookCallerTrip);

export function useFleet(): UseQueryResult<Fleet> {
  return useQuery({
    queryKey: ['fleet'],
    queryFn: operatorApi.fetchFleet,
    refetchInterval: FLEET_REFRESH_MS,
  });
}

export function useDeskOverview(): UseQueryResult<DeskOverview> {
  return useQuery({
    queryKey: getDeskQueryKey('trips', 'overview'),
    queryFn: operatorApi.fetchDeskOverview,
    // An alert can fall due with no change to its trip.
    refetchInterval: FLEET_REFRESH_MS,
  });
}

export function useAllOpenTrips(filter: OpenTripFilter): PagedQuery<OperatorTrip> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('trips', 'open', filter),
    fetchPage: (cursor) => operatorApi.fetchOpenTrips(filter, cursor),
    // A new offer raises no desk event.
    refetchInterval: FLEET_REFRESH_MS,
    keepPrevious: true,
  });
}

/** Not updated live, so that rows stay in place while the operator reads them. */
export function useAllPastTrips(filter: PastTripFilter): PagedQuery<OperatorTrip> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('audit', 'pastTrips', filter),
    fetchPage: (cursor) => operatorApi.fetchPastTrips(filter, cursor),
    keepPrevious: true,
  });
}

export function useOperatorTrip(tripId: string | null): UseQueryResult<OperatorTripDetail> {
  return useQuery({
    queryKey: getDeskQueryKey('trips', tripId),
    queryFn: tripId ? () => operatorApi.fetchOperatorTrip(tripId) : skipToken,
    // New track points raise no desk event.
    refetchInterval: ({ state }) => state.data?.status === 'in_progress' && FLEET_REFRESH_MS,
  });
}

export function useCallerHistory(phone: string | null): UseQueryResult<CallerHistory> {
  return useQuery({
    queryKey: getDeskQueryKey('people', 'caller', phone),
    queryFn: phone ? () => operatorApi.fetchCallerHistory(phone) : skipToken,
  });
}

/** Resolves to null when nothing matches or the search fails, both of which `usePlaceSearch` shows. */
export async function findBestPlace(text: string): Promise<PlaceSearchResult | null> {
  const results = await searchPlaces(text).catch(() => []);
  return results[0] ?? null;
}
