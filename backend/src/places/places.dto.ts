import { MAX_ADDRESS_LENGTH, type LatLng } from '@adey/core';
import { LatField, LngField, ParsedField, TextField } from '../common/fields';

const LAT_LNG_PATTERN = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

function parseLatLng(text: string): LatLng | null {
  const match = LAT_LNG_PATTERN.exec(text);
  if (!match) return null;
  const point = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

export class PlaceQueryDto {
  @TextField({ optional: true, maxLength: MAX_ADDRESS_LENGTH, example: 'Piassa' })
  q?: string;
}

export class PlaceSearchQueryDto extends PlaceQueryDto {
  @LatField({ optional: true })
  lat?: number;

  @LngField({ optional: true })
  lng?: number;
}

export class DirectionsQueryDto {
  @ParsedField(parseLatLng, 'invalid', { description: 'lat,lng', example: '8.9971,38.7867' })
  from!: LatLng;

  @ParsedField(parseLatLng, 'invalid', { description: 'lat,lng', example: '9.0337,38.7548' })
  to!: LatLng;
}
