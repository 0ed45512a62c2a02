import { getDistanceKm, KM_PER_DEGREE, type LatLng } from '@adey/core';
import type { CatalogPlace } from './catalog-place';

export interface NearbyPlace<Place = CatalogPlace> {
  place: Place;
  distanceKm: number;
}

/** Those of `places` that lie within `radiusKm` of `point`, nearest first. */
export function filterNearbyPlaces<Place extends LatLng>(
  places: Iterable<Place>,
  point: LatLng,
  radiusKm: number,
): NearbyPlace<Place>[] {
  const maxLatDifference = radiusKm / KM_PER_DEGREE;
  const nearbyPlaces: NearbyPlace<Place>[] = [];
  for (const place of places) {
    if (Math.abs(place.lat - point.lat) > maxLatDifference) continue;
    const distanceKm = getDistanceKm(point, place);
    if (distanceKm <= radiusKm) nearbyPlaces.push({ place, distanceKm });
  }
  return nearbyPlaces.sort((first, second) => first.distanceKm - second.distanceKm);
}
