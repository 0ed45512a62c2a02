import type { Trip, TripMessage, TripMessageRequest } from '@adey/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { ApiError } from '../api/apiError';
import { queryClient } from '../api/queryClient';
import { fetchMessages, postMessage } from '../api/safety';
import { MESSAGES_QUERY_KEY, useSafetyStore } from '../store/safetyStore';
import { useCurrentUser } from '../store/sessionStore';

type MessageContent = Omit<TripMessageRequest, 'id'>;

export function useTripMessages({ id, driverId }: Trip): UseQueryResult<TripMessage[]> {
  // Each driver of a trip has her own conversation.
  return useQuery({
    queryKey: [MESSAGES_QUERY_KEY, id, driverId],
    queryFn: () => fetchMessages(id),
  });
}

export function useUnreadMessageCount(trip: Trip): number {
  const role = useCurrentUser()?.role;
  const readAt = useSafetyStore((state) => state.messagesReadAt[trip.id] ?? '');
  const messages = useTripMessages(trip).data ?? [];
  return messages.filter(({ sender, createdAt }) => sender !== role && createdAt > readAt).length;
}

export function useSendMessage(tripId: string): UseMutationResult<void, ApiError, MessageContent> {
  const unacknowledged = useRef<TripMessageRequest | null>(null);

  return useMutation({
    mutationFn: async ({ phrase, text }) => {
      // A retry keeps its id, so a message whose response was lost is not sent twice.
      const previous = unacknowledged.current;
      const isRetry = previous && previous.phrase === phrase && previous.text === text;
      const request = isRetry ? previous : { id: randomUUID(), phrase, text };
      unacknowledged.current = request;
      await postMessage(tripId, request);
      unacknowledged.current = null;
      void queryClient.invalidateQueries({ queryKey: [MESSAGES_QUERY_KEY, tripId] });
    },
  });
}
