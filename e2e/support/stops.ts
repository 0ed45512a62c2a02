import { getKmPerLngDegree, KM_PER_DEGREE, type LatLng, type Stop } from '@adey/core';

export const STOPS = {
  bole: { address: 'Edna Mall, Bole', lat: 8.9972, lng: 38.7868 },
  piassa: { address: 'Piassa, Arada', lat: 9.0337, lng: 38.7547 },
  megenagna: { address: 'Megenagna, Yeka', lat: 9.0203, lng: 38.8013 },
  mexico: { address: 'Mexico, Kirkos', lat: 9.0104, lng: 38.7445 },
} satisfies Record<string, Stop>;

export function offsetPosition(origin: LatLng, { northKm = 0, eastKm = 0 }): LatLng {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / getKmPerLngDegree(origin.lat),
  };
}
