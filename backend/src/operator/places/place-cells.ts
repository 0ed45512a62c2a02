import {
  getTextError,
  isAllowedPlacePosition,
  MAX_ALT_NAMES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  parseAltNames,
  PLACE_KINDS,
  type ImportRowErrorCode,
  type LatLng,
  type PlaceDetails,
  type PlaceKind,
} from '@adey/core';
import { getNameKey } from '../../places/search/fold';
import type { PlaceCells } from './csv-table';

/** What other place lists call our kinds. Any other word is read as `other`. */
const KINDS_BY_SYNONYM = new Map<string, PlaceKind>([
  ...PLACE_KINDS.map((kind) => [kind, kind] as const),
  ['neighborhood', 'neighbourhood'],
  ['locality', 'neighbourhood'],
  ['light_rail', 'rail_station'],
  ['stop', 'bus_station'],
  ['clinic', 'hospital'],
  ['college', 'university'],
  ['guest_house', 'hotel'],
  ['supermarket', 'market'],
  ['estate', 'condominium'],
  ['government', 'office'],
  ['museum', 'landmark'],
  ['park', 'landmark'],
  ['village', 'town'],
]);

/** Decimal degrees with a point or a comma: `9.0107`, `9,0107`, `9.0107E+00` or `9.0107° N`. */
const DEGREES_PATTERN = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?°? ?[NE]?$/i;
/** What a spreadsheet or a database export writes for a missing value. */
const MISSING_VALUE_PATTERN = /^(#?n\/?a|null|none|nan|[-–—]+)$/i;
/** Excel's plain "CSV" format writes a question mark for each Ethiopic letter. */
const LOST_LETTERS_PATTERN = /\?\?|\uFFFD/;

function omitMissingValue(cell: string): string {
  return MISSING_VALUE_PATTERN.test(cell) ? '' : cell;
}

function parseDegrees(cell: string): number {
  return Number(DEGREES_PATTERN.exec(cell.normalize('NFKC'))?.[1]?.replace(',', '.'));
}

function getNameError(text: string, maxLength: number): ImportRowErrorCode | null {
  const errorCode = getTextError(text, { minLength: 0, maxLength });
  if (errorCode === 'too_long') return 'name_too_long';
  return errorCode || LOST_LETTERS_PATTERN.test(text) ? 'unreadable_name' : null;
}

function getPositionError({ lat, lng }: LatLng, kind: PlaceKind): ImportRowErrorCode | null {
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) return 'invalid_coordinates';
  if (isAllowedPlacePosition({ lat, lng }, kind)) return null;
  const isSwapped = isAllowedPlacePosition({ lat: lng, lng: lat }, kind);
  return isSwapped ? 'swapped_coordinates' : 'outside_service_area';
}

/** The place that one row describes, or the reason to refuse the row. */
export function parsePlaceCells(cells: PlaceCells): PlaceDetails | ImportRowErrorCode {
  const name = omitMissingValue(cells.name);
  const nameAm = omitMissingValue(cells.nameAm);
  const altNames = omitMissingValue(cells.altNames);
  const nameError =
    getNameError(name, MAX_PLACE_NAME_LENGTH) ??
    getNameError(nameAm, MAX_PLACE_NAME_LENGTH) ??
    getNameError(altNames, MAX_ALT_NAMES_LENGTH);
  if (nameError) return nameError;
  if (getNameKey(name || nameAm) === '') return 'missing_name';
  if (cells.lat === '' || cells.lng === '') return 'missing_coordinates';

  const kind = KINDS_BY_SYNONYM.get(cells.kind.toLowerCase().replace(/[ -]/g, '_')) ?? 'other';
  const position = { lat: parseDegrees(cells.lat), lng: parseDegrees(cells.lng) };
  const details = { name, nameAm, altNames: parseAltNames(altNames), kind, ...position };
  return getPositionError(position, kind) ?? details;
}
