import { getDistanceKm, isInsideServiceArea, type LatLng } from '@adey/core';
import type { PlaceRow } from '../database/schema/places';
import { toPlaceDetails, type CatalogPlace } from './catalog-place';
import { BUNDLED_PLACES } from './data';
import type { AreaId } from './data/areas';

const PROMINENCES_BY_ID = new Map(BUNDLED_PLACES.map(({ id, prominence }) => [id, prominence]));
const CITY_PLACES = BUNDLED_PLACES.filter(({ kind }) => kind !== 'town');

/** The sub-city of the nearest bundled place. */
function findAreaId(point: LatLng): AreaId {
  let areaId: AreaId = 'oromia';
  if (!isInsideServiceArea(point)) return areaId;
  let minDistanceKm = Infinity;
  for (const place of CITY_PLACES) {
    const distanceKm = getDistanceKm(point, place);
    if (distanceKm < minDistanceKm) {
      minDistanceKm = distanceKm;
      areaId = place.areaId;
    }
  }
  return areaId;
}

export function toCatalogPlace(row: PlaceRow): CatalogPlace {
  return {
    id: row.id,
    revision: row.revision,
    ...toPlaceDetails(row),
    areaId: findAreaId(row),
    prominence: PROMINENCES_BY_ID.get(row.id) ?? 'local',
  };
}
