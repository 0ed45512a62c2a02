import type { IsoTimestamp } from '../api';
import type { LatLng } from '../geo';

export const MAX_ADDRESS_LENGTH = 200;
export const MAX_FAVOURITE_LABEL_LENGTH = 40;
export const MAX_FAVOURITES = 50;
export const MAX_PLACE_NAME_LENGTH = 150;

export interface Stop extends LatLng {
  address: string;
}

/** A stop with its address as submitted, and as a reader of each language sees it. */
export interface LocalizedStop extends Stop {
  addressEn: string;
  addressAm: string;
}

export const PLACE_KINDS = [
  'neighbourhood',
  'square',
  'rail_station',
  'bus_station',
  'airport',
  'hospital',
  'university',
  'school',
  'hotel',
  'mall',
  'market',
  'church',
  'mosque',
  'condominium',
  'embassy',
  'office',
  'bank',
  'landmark',
  'town',
  'other',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A searchable place. One that an operator added may have a name in one language only. */
export interface PlaceDetails extends LatLng {
  name: string;
  nameAm: string;
  altNames: string[];
  kind: PlaceKind;
}

export interface PlaceSearchResult extends LocalizedStop {
  name: string;
  nameAm: string;
  kind: PlaceKind;
  area: string;
  areaAm: string;
  inside: boolean;
  /** Straight-line distance from the position in the query, when it has one. */
  distanceKm?: number;
}

export interface ReverseGeocodeResult extends LocalizedStop {
  inside: boolean;
}

export interface Directions {
  points: LatLng[];
  km: number;
  minutes: number;
}

export interface Favourite extends LocalizedStop {
  id: string;
  ownerId: string;
  label: string;
  createdAt: IsoTimestamp;
}
