import { QueryClient, type InfiniteData } from '@tanstack/react-query';

import type { ApiError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean };
  }
}

const CACHED_PAGE_COUNT = 4;

// `networkMode: 'always'` lets a request show whether the API answers, as the system's network
// state can be wrong either way. Failed queries refetch when the connection returns.
export const queryClient = new QueryClient({
  defaultOptions: {
    // Garbage collection would also remove a persisted query from storage.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

export function invalidateTripQueries(): void {
  void queryClient.invalidateQueries({ queryKey: ['trips'] });
}

function hasTooManyPages(data: unknown): data is InfiniteData<unknown> {
  const pages = (data as Partial<InfiniteData<unknown>> | undefined)?.pages ?? [];
  return pages.length > CACHED_PAGE_COUNT;
}

/** Keeps the first pages of a paged list, which bounds its size in storage and its next refetch. */
export function truncatePages(data: unknown): unknown {
  if (!hasTooManyPages(data)) return data;
  return {
    pages: data.pages.slice(0, CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, CACHED_PAGE_COUNT),
  };
}

// A refetch requests every cached page in turn, which is slow after a long scroll.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  const isUnused = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (isUnused && hasTooManyPages(query.state.data)) {
    queryClient.setQueryData(query.queryKey, truncatePages);
  }
});
