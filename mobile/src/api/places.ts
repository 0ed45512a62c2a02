import type { Directions, LatLng, Page, PlaceSearchResult, ReverseGeocodeResult } from '@adey/core';
import { http } from './http';

export async function searchPlaces(text: string, near?: LatLng): Promise<PlaceSearchResult[]> {
  const page = await http.get<Page<PlaceSearchResult>>('/places/search', {
    q: text,
    lat: near?.lat,
    lng: near?.lng,
  });
  return page.items;
}

export function reverseGeocode({ lat, lng }: LatLng): Promise<ReverseGeocodeResult> {
  return http.get('/places/reverse', { lat, lng });
}

export function fetchDirections(from: LatLng, to: LatLng): Promise<Directions> {
  return http.get('/directions', { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` });
}
