import { MINUTE_MS, type Favourite, type Stop } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createFavourite,
  deleteFavourite,
  fetchFavourites,
  updateFavourite,
} from '../api/favourites';
import { hasErrorCode } from '../api/apiError';
import { queryClient } from '../api/queryClient';
import { toStop } from '../api/stops';

const QUERY_KEY = ['favourites'];

export function useFavourites(): UseQueryResult<Favourite[]> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchFavourites,
    staleTime: MINUTE_MS,
    meta: { persist: true },
  });
}

function updateCachedFavourites(update: (favourites: Favourite[]) => Favourite[]): void {
  queryClient.setQueryData<Favourite[]>(QUERY_KEY, (favourites = []) => update(favourites));
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export async function addFavourite(label: string, stop: Stop): Promise<void> {
  const created = await createFavourite({ label, ...toStop(stop) });
  updateCachedFavourites((favourites) => [
    ...favourites.filter(({ id }) => id !== created.id),
    created,
  ]);
}

export async function editFavourite(id: string, label: string, stop: Stop): Promise<void> {
  const updated = await updateFavourite(id, { label, ...toStop(stop) });
  updateCachedFavourites((favourites) =>
    favourites.map((favourite) => (favourite.id === id ? updated : favourite)),
  );
}

export async function removeFavourite(id: string): Promise<void> {
  try {
    await deleteFavourite(id);
  } catch (error) {
    // A retry after a lost response finds the favourite already deleted.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  updateCachedFavourites((favourites) => favourites.filter((favourite) => favourite.id !== id));
}
