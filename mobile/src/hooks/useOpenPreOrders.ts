import type { OpenPreOrder } from '@adey/core';

import { fetchOpenPreOrders } from '../api/driver';
import { usePresenceStore } from '../store/presenceStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useOpenPreOrders(refetchIntervalMs: number): PagedQuery<OpenPreOrder> {
  // Going online updates the position that the server searches around.
  const isOnline = usePresenceStore((state) => state.isOnline);
  return usePagedQuery({
    queryKey: ['trips', 'open-pre-orders', { isOnline }],
    fetchPage: fetchOpenPreOrders,
    refetchInterval: refetchIntervalMs,
    keepPrevious: true,
  });
}
