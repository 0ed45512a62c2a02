import {
  MINUTE_MS,
  type LatLng,
  type PlaceSearchResult,
  type ReverseGeocodeResult,
} from '@adey/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDirections, reverseGeocode, searchPlaces } from '../api/places';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 150;

/** Keeps the previous results while the next ones load. Blank `text` has no results. */
export function usePlaceSearch(
  text: string,
  near?: LatLng | null,
): UseQueryResult<PlaceSearchResult[]> {
  const searchText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['places', 'search', searchText, near?.lat, near?.lng],
    queryFn: searchText ? () => searchPlaces(searchText, near ?? undefined) : skipToken,
    placeholderData: searchText ? keepPreviousData : undefined,
    staleTime: MINUTE_MS,
  });
}

export function useReverseGeocode(point: LatLng | null): UseQueryResult<ReverseGeocodeResult> {
  return useQuery({
    queryKey: ['places', 'reverse', point?.lat, point?.lng],
    queryFn: point ? () => reverseGeocode(point) : skipToken,
    staleTime: MINUTE_MS,
  });
}

/** Returns a straight line until the directions have loaded. */
export function useRoutePoints(from: LatLng, to: LatLng): LatLng[] {
  const { data } = useQuery({
    queryKey: ['directions', from.lat, from.lng, to.lat, to.lng],
    queryFn: () => fetchDirections(from, to),
    staleTime: Infinity,
  });
  return data?.points ?? [from, to];
}
