import type { LatLng } from '@adey/core';
import type { MapBounds, MapInsets, MapPadding } from './types';

export const CITY_BOUNDS: MapBounds = {
  southWest: { lat: 8.94, lng: 38.7 },
  northEast: { lat: 9.07, lng: 38.85 },
};
export const MIN_ZOOM = 9;
export const MAX_ZOOM = 18;
export const DEFAULT_DOT_RADIUS = 6;

/** About 1 km. Stops the camera from zooming in fully on a single point. */
const MIN_SPAN_DEGREES = 0.009;
const FIT_MARGIN = 36;
const MIN_VISIBLE_HEIGHT = 64;

function getRange(values: number[]): { min: number; max: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const extension = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return { min: min - extension, max: max + extension };
}

export function getBounds(points: LatLng[]): MapBounds {
  if (points.length === 0) return CITY_BOUNDS;
  const lat = getRange(points.map((point) => point.lat));
  const lng = getRange(points.map((point) => point.lng));
  return { southWest: { lat: lat.min, lng: lng.min }, northEast: { lat: lat.max, lng: lng.max } };
}

/**
 * Android's map view rejects padding that covers it, so the padding is capped. The top shrinks
 * first, as the map shows between the floating buttons but not behind a sheet.
 */
export function getFitPadding(insets: MapInsets, mapHeight: number): MapPadding {
  const maxPadding = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const bottom = Math.min(insets.bottom + FIT_MARGIN, maxPadding);
  const top = Math.min(insets.top + FIT_MARGIN, maxPadding - bottom);
  return {
    top: Math.round(top),
    bottom: Math.round(bottom),
    left: insets.left + FIT_MARGIN,
    right: FIT_MARGIN,
  };
}
