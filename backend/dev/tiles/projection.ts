import type { LatLng } from '@adey/core';

/** In CSS pixels. */
export const TILE_SIZE = 256;
/** Image pixels per CSS pixel. */
export const PIXEL_RATIO = 2;

export interface Pixel {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Web Mercator, in pixels from the north-west corner of the world at `zoom`. */
export function projectPoint({ lat, lng }: LatLng, zoom: number): Pixel {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
