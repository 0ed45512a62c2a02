import type { LatLng } from '@adey/core';
import type { LatLng as Coordinate } from 'react-native-maps';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}
