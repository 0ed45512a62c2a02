import type { Page } from '@adey/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { ApiError } from '../api/apiError';
import { truncatePages } from '../api/queryClient';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Keeps the first pages readable offline. */
  persist?: boolean;
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Shows the items of the previous `queryKey` until the new ones load. */
  keepPrevious?: boolean;
}

export interface PagedQuery<Item> {
  items: Item[];
  isLoading: boolean;
  error: ApiError | null;
  /** True during `refresh` only, and not during an automatic refetch. */
  isRefreshing: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => void;
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  persist,
  enabled = true,
  refetchInterval,
  staleTime,
  keepPrevious,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    meta: { persist },
    enabled,
    refetchInterval,
    staleTime,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  return {
    items,
    isLoading: enabled && query.isPending,
    error: query.error,
    isRefreshing,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refresh: () => {
      setIsRefreshing(true);
      queryClient.setQueryData(queryKey, truncatePages);
      void query.refetch().finally(() => setIsRefreshing(false));
    },
  };
}
