import { getDistanceKm, KM_PER_DEGREE, type LatLng } from '@adey/core';
import { Injectable } from '@nestjs/common';
import type { CatalogPlace } from './catalog-place';
import { BUNDLED_PLACES } from './data';
import { PlaceSearch } from './search/place-search';

export interface NearbyPlace {
  place: CatalogPlace;
  distanceKm: number;
}

/** Those of `places` that lie within `radiusKm` of `point`, nearest first. */
export function filterNearbyPlaces(
  places: Iterable<CatalogPlace>,
  point: LatLng,
  radiusKm: number,
): NearbyPlace[] {
  const maxLatDifference = radiusKm / KM_PER_DEGREE;
  const nearbyPlaces: NearbyPlace[] = [];
  for (const place of places) {
    if (Math.abs(place.lat - point.lat) > maxLatDifference) continue;
    const distanceKm = getDistanceKm(point, place);
    if (distanceKm <= radiusKm) nearbyPlaces.push({ place, distanceKm });
  }
  return nearbyPlaces.sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Every searchable place, in memory. */
@Injectable()
export class PlaceCatalog {
  private readonly placesById = new Map<string, CatalogPlace>();
  private readonly search = new PlaceSearch();

  constructor() {
    for (const place of BUNDLED_PLACES) this.setPlace(place);
  }

  getPlace(id: string): CatalogPlace | undefined {
    return this.placesById.get(id);
  }

  /** In order of their last change, oldest first. */
  listPlaces(): CatalogPlace[] {
    return [...this.placesById.values()];
  }

  setPlace(place: CatalogPlace): void {
    this.removePlace(place.id);
    this.placesById.set(place.id, place);
    this.search.addPlace(place);
  }

  removePlace(id: string): void {
    const place = this.placesById.get(id);
    if (place) this.search.removePlace(place);
    this.placesById.delete(id);
  }

  searchPlaces(text: string, limit: number, position?: LatLng): CatalogPlace[] {
    return this.search.findPlaces(text, limit, position);
  }

  findNearbyPlaces(point: LatLng, radiusKm: number): NearbyPlace[] {
    return filterNearbyPlaces(this.placesById.values(), point, radiusKm);
  }
}
