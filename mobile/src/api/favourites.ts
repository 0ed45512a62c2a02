import type { Favourite, Page, Stop } from '@adey/core';
import { http } from './http';

interface FavouriteRequest extends Stop {
  label: string;
}

export async function fetchFavourites(): Promise<Favourite[]> {
  const page = await http.get<Page<Favourite>>('/favourites');
  return page.items;
}

export function createFavourite(request: FavouriteRequest): Promise<Favourite> {
  return http.post('/favourites', request);
}

export function updateFavourite(id: string, request: FavouriteRequest): Promise<Favourite> {
  return http.patch(`/favourites/${id}`, request);
}

export function deleteFavourite(id: string): Promise<void> {
  return http.delete(`/favourites/${id}`);
}
