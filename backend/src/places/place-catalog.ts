import type { LatLng } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { isBundled, type CatalogPlace } from './catalog-place';
import { BUNDLED_PLACES } from './data';
import { filterNearbyPlaces, type NearbyPlace } from './nearby-places';
import { PlaceSearch } from './search/place-search';

/** Every searchable place, in memory. */
@Injectable()
export class PlaceCatalog {
  private readonly placesById = new Map<string, CatalogPlace>();
  private readonly bundledPlaces = new Set<CatalogPlace>();
  private search = new PlaceSearch();

  constructor() {
    this.resetPlaces();
  }

  /** Leaves only the bundled places, uncorrected. */
  resetPlaces(): void {
    this.placesById.clear();
    this.bundledPlaces.clear();
    this.search = new PlaceSearch();
    for (const place of BUNDLED_PLACES) this.setPlace(place);
  }

  getPlace(id: string): CatalogPlace | undefined {
    return this.placesById.get(id);
  }

  listPlaces(): CatalogPlace[] {
    return [...this.placesById.values()];
  }

  setPlace(place: CatalogPlace): void {
    this.removePlace(place.id);
    this.placesById.set(place.id, place);
    if (isBundled(place)) this.bundledPlaces.add(place);
    this.search.addPlace(place);
  }

  removePlace(id: string): void {
    const place = this.placesById.get(id);
    if (!place) return;
    this.placesById.delete(id);
    this.bundledPlaces.delete(place);
    this.search.removePlace(place);
  }

  searchPlaces(text: string, limit: number, position?: LatLng): CatalogPlace[] {
    return this.search.findPlaces(text, limit, position);
  }

  findNearbyPlaces(point: LatLng, radiusKm: number): NearbyPlace[] {
    return filterNearbyPlaces(this.placesById.values(), point, radiusKm);
  }

  findNearbyBundledPlaces(point: LatLng, radiusKm: number): CatalogPlace[] {
    return filterNearbyPlaces(this.bundledPlaces, point, radiusKm).map(({ place }) => place);
  }
}
