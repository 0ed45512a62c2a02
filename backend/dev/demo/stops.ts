import { CITY_CENTRE, getDistanceKm, type Stop } from '@adey/core';
import { BUNDLED_PLACES } from '../../src/places/data';

const MAX_DISTANCE_FROM_CENTRE_KM = 5;

const STOPS: Stop[] = BUNDLED_PLACES.filter(
  (place) =>
    place.prominence === 'famous' &&
    getDistanceKm(place, CITY_CENTRE) < MAX_DISTANCE_FROM_CENTRE_KM,
).map(({ name, lat, lng }) => ({ address: name, lat, lng }));

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function pickStop(index: number): Stop {
  return pickItem(STOPS, index);
}
