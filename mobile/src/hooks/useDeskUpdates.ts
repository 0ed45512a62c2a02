import type { DeskTopic } from '@adey/core';
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useServerEvent } from './useServerEvent';

const DESK_QUERY_KEY = ['operator'];

/** A query with this key is fetched again whenever the server reports a change of `topic`. */
export function getDeskQueryKey(topic: DeskTopic, ...parts: unknown[]): QueryKey {
  return [...DESK_QUERY_KEY, topic, ...parts];
}

async function refreshTopic(topic: DeskTopic): Promise<void> {
  const filters = { queryKey: getDeskQueryKey(topic) };
  // A request in flight may predate the change. It is awaited rather than cancelled, or on a slow
  // connection frequent events would cancel every request.
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

export function useDeskUpdates(): void {
  useServerEvent('desk:changed', ({ topics }) => topics.forEach(refreshTopic));
}

/** Refreshes the desk after `sendRequest`, also after a refusal, which means that it was stale. */
export function addDeskRefresh<Arguments extends unknown[], Result>(
  sendRequest: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  return (...args) =>
    sendRequest(...args).finally(() => {
      void queryClient.invalidateQueries({ queryKey: DESK_QUERY_KEY });
    });
}
