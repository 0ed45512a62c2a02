import { MINUTE_MS, type Trip } from '@adey/core';

import { fetchTrips } from '../api/trips';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function usePastTrips(): PagedQuery<Trip> {
  return usePagedQuery({
    queryKey: ['trips', 'past'],
    fetchPage: (cursor) => fetchTrips('past', cursor),
    persist: true,
    // Any change to a trip invalidates this query.
    staleTime: 5 * MINUTE_MS,
  });
}
