import { BUNDLED_PLACES } from '../../src/places/data';

export function getBundledPlace(name: string) {
  return BUNDLED_PLACES.find((place) => place.name === name)!;
}
