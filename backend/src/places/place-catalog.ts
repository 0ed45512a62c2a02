import { getDistanceKm, getKmPerLngDegree, CITY_CENTRE, type LatLng } from '@adey/core';
import { Injectable } from '@nestjs/common';
import KDBush from 'kdbush';
import type { CatalogPlace } from './catalog-place';
import { BUNDLED_PLACES } from './data';
import { PlaceSearch } from './search/place-search';

export interface NearbyPlace {
  place: CatalogPlace;
  distanceKm: number;
}

interface SpatialIndex {
  places: CatalogPlace[];
  tree: KDBush;
}

function buildSpatialIndex(places: CatalogPlace[]): SpatialIndex {
  const tree = new KDBush(places.length);
  for (const { lat, lng } of places) tree.add(lng, lat);
  return { places, tree: tree.finish() };
}

/** Every searchable place, in memory, indexed by id, by name and by position. */
@Injectable()
export class PlaceCatalog {
  private readonly placesById = new Map<string, CatalogPlace>();
  private readonly search = new PlaceSearch();
  /** Immutable, so it is dropped on a change and rebuilt on the next lookup. */
  private spatialIndex: SpatialIndex | undefined;

  constructor() {
    for (const place of BUNDLED_PLACES) this.setPlace(place);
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
    this.spatialIndex = undefined;
  }

  searchPlaces(text: string, limit: number, position?: LatLng): CatalogPlace[] {
    return this.search.findPlaces(text, limit, position);
  }

  /** The places within `radiusKm` of `point`, nearest first. */
  findNearbyPlaces(point: LatLng, radiusKm: number): NearbyPlace[] {
    this.spatialIndex ??= buildSpatialIndex([...this.placesById.values()]);
    const { places, tree } = this.spatialIndex;
    return tree
      .within(point.lng, point.lat, radiusKm / getKmPerLngDegree(CITY_CENTRE.lat))
      .flatMap((index) => places[index] ?? [])
      .map((place) => ({ place, distanceKm: getDistanceKm(point, place) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
  }
}
