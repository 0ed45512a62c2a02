import { normalizeText } from '../account';
import { getDistanceKm, type LatLng } from '../geo';
import { CITY_CENTRE, isInsideServiceArea } from './service-area';
import type { PlaceDetails, PlaceKind } from './types';

export const MAX_ALT_NAMES_LENGTH = 300;
export const MAX_PLACES = 30_000;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** Empty rows count too. */
export const MAX_IMPORT_ROWS = MAX_PLACES;
const MAX_TOWN_DISTANCE_KM = 200;

export interface OperatorPlace extends PlaceDetails {
  id: string;
  /** 0 for a bundled place that nobody has changed. An edit must carry the current value. */
  revision: number;
  bundled: boolean;
  area: string;
  areaAm: string;
}

export interface SavePlaceRequest extends LatLng {
  /** At least one of `name` and `nameAm` is required. */
  name?: string;
  nameAm?: string;
  /** Separated by commas, semicolons or `|`. */
  altNames?: string;
  kind: PlaceKind;
}

export type ImportRowErrorCode =
  | 'missing_name'
  | 'name_too_long'
  | 'unreadable_name'
  | 'missing_coordinates'
  | 'invalid_coordinates'
  | 'swapped_coordinates'
  | 'outside_service_area'
  | 'too_many_cells'
  | 'unclosed_quote';

export interface RefusedImportRow {
  /** Counted from 1 as a spreadsheet does, with the title, the header and empty rows. */
  row: number;
  code: ImportRowErrorCode;
}

export interface PlaceImportResult {
  added: number;
  /** The rows whose place was listed already, whether or not they changed it. */
  updated: number;
  /** The listed places that the file changed. */
  changed: number;
  refused: RefusedImportRow[];
  /** The first few added or changed places, as they were read. */
  sample: PlaceDetails[];
}

export function parseAltNames(text: string): string[] {
  const names = text.split(/[|;,፣]/).map((name) => normalizeText(name));
  return [...new Set(names)].filter((name) => name !== '');
}

/** Only a town may lie outside the city: search lists it to say that it is not served. */
export function isAllowedPlacePosition(point: LatLng, kind: PlaceKind): boolean {
  if (kind === 'town') return getDistanceKm(CITY_CENTRE, point) <= MAX_TOWN_DISTANCE_KM;
  return isInsideServiceArea(point);
}
