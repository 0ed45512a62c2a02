import type { PlaceDetails } from '@adey/core';
import { listNames } from '../../places/catalog-place';
import { filterNearbyPlaces } from '../../places/nearby-places';
import { getNameKey } from '../../places/search/fold';

/** Two branches of one bank can stand a few hundred metres apart. */
const BUILDING_RADIUS_KM = 0.1;
/** Sources put the centre of a neighbourhood, and the stops named after it, far apart. */
export const MAX_DUPLICATE_RADIUS_KM = 0.7;

// Folding every listed name again would be most of a small import. A changed place is a new object.
const nameKeysByPlace = new WeakMap<PlaceDetails, string[]>();

function listNameKeys(place: PlaceDetails): string[] {
  const keys = nameKeysByPlace.get(place) ?? listNames(place).map(getNameKey);
  nameKeysByPlace.set(place, keys);
  return keys;
}

/** Finds a place that is listed already, by its folded name and its position. */
export class DuplicateFinder<Place extends PlaceDetails> {
  private readonly placesByNameKey = new Map<string, Set<Place>>();

  addPlace(place: Place): void {
    for (const key of listNameKeys(place)) {
      this.placesByNameKey.set(key, (this.placesByNameKey.get(key) ?? new Set<Place>()).add(place));
    }
  }

  findDuplicate(details: PlaceDetails): Place | undefined {
    const namesakes = this.placesByNameKey.get(getNameKey(details.name || details.nameAm)) ?? [];
    return filterNearbyPlaces(namesakes, details, MAX_DUPLICATE_RADIUS_KM).find(
      ({ place, distanceKm }) => place.kind === 'neighbourhood' || distanceKm <= BUILDING_RADIUS_KM,
    )?.place;
  }
}
