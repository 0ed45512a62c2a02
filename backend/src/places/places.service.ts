import {
  estimateEtaMinutes,
  estimateRoute,
  getDistanceKm,
  isInsideServiceArea,
  roundKm,
  type Directions,
  type LatLng,
  type LocalizedStop,
  type PlaceSearchResult,
  type ReverseGeocodeResult,
  type Stop,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import {
  formatNearbyAddress,
  formatPlaceAddress,
  formatTypedAddress,
  getPlaceName,
  OUTSIDE_CITY,
  WHOLE_CITY,
} from './addresses';
import type { CatalogPlace, LocalizedText, Prominence } from './catalog-place';
import { AREAS } from './data/areas';
import type { NearbyPlace } from './nearby-places';
import { PlaceCatalog } from './place-catalog';

const SEARCH_RESULT_LIMIT = 10;

/** How far from a landmark a point is still "near" it. */
const LANDMARK_RADII_KM: Record<Prominence, number> = { famous: 0.5, known: 0.3, local: 0.1 };
/** Within this distance all landmarks are equally near, so the best known one is named. */
const LANDMARK_MIN_DISTANCE_KM = 0.08;
const NEIGHBOURHOOD_RADIUS_KM = 2;
const DISTRICT_RADIUS_KM = 6;
/** How far a stop may lie from the place that its address names. */
const NAMED_PLACE_RADIUS_KM = 1;

function hasBothNames({ name, nameAm }: CatalogPlace): boolean {
  return name !== '' && nameAm !== '';
}

function isSettlement({ kind }: CatalogPlace): boolean {
  return kind === 'neighbourhood' || kind === 'town';
}

/** Below 1 within the landmark's radius. */
function getRelativeDistance({ place, distanceKm }: NearbyPlace): number {
  return Math.max(distanceKm, LANDMARK_MIN_DISTANCE_KM) / LANDMARK_RADII_KM[place.prominence];
}

function toLocalizedStop({ lat, lng }: LatLng, { en, am }: LocalizedText): LocalizedStop {
  return { address: en, addressEn: en, addressAm: am, lat, lng };
}

@Injectable()
export class PlacesService {
  constructor(private readonly catalog: PlaceCatalog) {}

  searchPlaces(text: string, position?: LatLng): PlaceSearchResult[] {
    return this.catalog.searchPlaces(text, SEARCH_RESULT_LIMIT, position).map((place) => ({
      ...toLocalizedStop(place, formatPlaceAddress(place)),
      name: getPlaceName(place).en,
      nameAm: getPlaceName(place).am,
      kind: place.kind,
      area: AREAS[place.areaId].en,
      areaAm: AREAS[place.areaId].am,
      inside: isInsideServiceArea(place),
      distanceKm: position && roundKm(getDistanceKm(position, place)),
    }));
  }

  reverseGeocode(point: LatLng): ReverseGeocodeResult {
    const stop = toLocalizedStop(point, this.describePoint(point));
    return { ...stop, inside: isInsideServiceArea(point) };
  }

  getDirections(from: LatLng, to: LatLng): Directions {
    const km = roundKm(estimateRoute(from, to).km);
    return { points: [from, to], km, minutes: estimateEtaMinutes(from, to) };
  }

  /** Adds an address for the reader of each language. `address` stays as submitted. */
  localizeStop(stop: Stop): LocalizedStop {
    const description = this.describePoint(stop);
    const text =
      this.findTranslation(stop, description) ?? formatTypedAddress(stop.address, description);
    return { ...toLocalizedStop(stop, text), address: stop.address };
  }

  /** The neighbourhood, sub-city or town of `point`. It never names a building. */
  describeArea(point: LatLng): LocalizedText {
    const findBundledPlaces = (radiusKm: number): CatalogPlace[] =>
      this.catalog.findNearbyBundledPlaces(point, radiusKm);

    if (!isInsideServiceArea(point)) {
      const town = findBundledPlaces(DISTRICT_RADIUS_KM).find(({ kind }) => kind === 'town');
      return town ? getPlaceName(town) : OUTSIDE_CITY;
    }
    const neighbourhood = findBundledPlaces(NEIGHBOURHOOD_RADIUS_KM).find(
      ({ kind }) => kind === 'neighbourhood',
    );
    if (neighbourhood) return getPlaceName(neighbourhood);
    const place = findBundledPlaces(DISTRICT_RADIUS_KM).find(({ kind }) => kind !== 'town');
    return place ? AREAS[place.areaId] : WHOLE_CITY;
  }

  private describePoint(point: LatLng): LocalizedText {
    const [landmark] = this.catalog
      .findNearbyPlaces(point, LANDMARK_RADII_KM.famous)
      .filter(({ place }) => hasBothNames(place) && !isSettlement(place))
      .filter((nearby) => getRelativeDistance(nearby) <= 1)
      .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second));
    return landmark ? formatNearbyAddress(landmark.place) : this.describeArea(point);
  }

  /** Recognises an address that search or reverse geocoding gave out, in either language. */
  private findTranslation(stop: Stop, description: LocalizedText): LocalizedText | undefined {
    const isSubmitted = ({ en, am }: LocalizedText): boolean =>
      en === stop.address || am === stop.address;
    const placeTexts = this.catalog
      .findNearbyPlaces(stop, NAMED_PLACE_RADIUS_KM)
      .filter(({ place }) => hasBothNames(place))
      .flatMap(({ place }) => [formatPlaceAddress(place), getPlaceName(place)]);
    return [...placeTexts, description].find(isSubmitted);
  }
}
