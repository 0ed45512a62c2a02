import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { LatLng } from '../geo';
import { CITY_OUTLINE } from './city-outline';

/** Meskel Square. */
export const CITY_CENTRE: LatLng = { lat: 9.0106, lng: 38.7615 };

export function isInsideServiceArea({ lat, lng }: LatLng): boolean {
  return booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates: [CITY_OUTLINE] });
}
