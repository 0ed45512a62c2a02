import { isInsideServiceArea, type LatLng } from '@adey/core';
import type { PlaceRow } from '../database/schema/places';
import { toPlaceDetails, type CatalogPlace } from './catalog-place';
import { BUNDLED_PLACES } from './data';
import type { AreaId } from './data/areas';
import { filterNearbyPlaces } from './nearby-places';

const PROMINENCES_BY_ID = new Map(BUNDLED_PLACES.map(({ id, prominence }) => [id, prominence]));
const CITY_PLACES = BUNDLED_PLACES.filter(({ kind }) => kind !== 'town');
/** Most points have a place close by, and the narrow search is much cheaper. */
const AREA_SEARCH_RADII_KM = [0.5, 10];

/** The sub-city of the nearest bundled place. */
function findAreaId(point: LatLng): AreaId {
  if (isInsideServiceArea(point)) {
    for (const radiusKm of AREA_SEARCH_RADII_KM) {
      const [nearest] = filterNearbyPlaces(CITY_PLACES, point, radiusKm);
      if (nearest) return nearest.place.areaId;
    }
  }
  return 'oromia';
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
