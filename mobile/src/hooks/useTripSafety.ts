import type { RideCheck, RideCheckAnswer, ShareLink } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { fetchRideCheck, postRideCheckAnswer, postShareLink } from '../api/safety';
import { RIDE_CHECK_QUERY_KEY } from '../store/safetyStore';

export {
  postBlock as blockOtherParty,
  postIncident as reportIncident,
  deleteShareLink as revokeShareLink,
} from '../api/safety';

/** Creates the link, or returns the existing one. It is not cached, since it can be revoked. */
export function useShareLink(tripId: string): UseQueryResult<ShareLink> {
  return useQuery({
    queryKey: ['shareLink', tripId],
    queryFn: () => postShareLink(tripId),
    gcTime: 0,
  });
}

export function useRideCheck(tripId: string): RideCheck | null {
  const query = useQuery({
    queryKey: [RIDE_CHECK_QUERY_KEY, tripId],
    queryFn: () => fetchRideCheck(tripId),
  });
  return query.data ?? null;
}

/** Hides the check without answering it. It returns on the next resync while it is unanswered. */
export function dismissRideCheck(tripId: string): void {
  queryClient.setQueryData([RIDE_CHECK_QUERY_KEY, tripId], null);
}

export async function answerRideCheck(tripId: string, answer: RideCheckAnswer): Promise<void> {
  await postRideCheckAnswer(tripId, answer);
  dismissRideCheck(tripId);
}
