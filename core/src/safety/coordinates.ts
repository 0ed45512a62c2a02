import type { LatLng } from '../geo';

/** Five decimals, about 1 m, in the form that map apps accept as a search. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
