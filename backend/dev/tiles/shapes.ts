import { CITY_OUTLINE, type LatLng } from '@adey/core';
import type { Pixel } from './projection';
import { ROAD_WAYPOINTS } from './road-waypoints';

export const CITY_COLOR = '#111114';
const OUTLINE_COLOR = '#5C4A1A';

/** In drawing order. `width` is in pixels at zoom 14. */
const ROAD_STYLES = [
  { roads: ROAD_WAYPOINTS.side, color: '#29292F', width: 3 },
  { roads: ROAD_WAYPOINTS.main, color: '#36363E', width: 4.6 },
  { roads: ROAD_WAYPOINTS.ring, color: '#43434C', width: 6 },
];
const WIDTH_FACTOR_PER_ZOOM = 1.45;
const CORNER_LENGTH_AT_ZOOM_14 = 14;

type Projection = (point: LatLng) => Pixel;

function parseWaypoints(waypoints: string): LatLng[] {
  return [...waypoints.matchAll(/([\d.]+),([\d.]+)/g)].map(([, lat, lng]) => ({
    lat: Number(lat),
    lng: Number(lng),
  }));
}

function formatPixel({ x, y }: Pixel): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** The pixel `length` from `corner` toward `target`, and at most halfway. */
function moveToward(corner: Pixel, target: Pixel, length: number): Pixel {
  const fraction = Math.min(0.5, length / Math.hypot(target.x - corner.x, target.y - corner.y));
  return {
    x: corner.x + (target.x - corner.x) * fraction,
    y: corner.y + (target.y - corner.y) * fraction,
  };
}

function formatRoundedPath(pixels: Pixel[], cornerLength: number): string {
  const corners = pixels.map((corner, index) => {
    const start = moveToward(corner, pixels[index - 1] ?? corner, cornerLength);
    const end = moveToward(corner, pixels[index + 1] ?? corner, cornerLength);
    return `${formatPixel(start)} Q${formatPixel(corner)} ${formatPixel(end)}`;
  });
  return `M${corners.join(' L')}`;
}

export function drawCity(project: Projection): string {
  const points = CITY_OUTLINE.map(([lng, lat]) => formatPixel(project({ lat, lng }))).join(' ');
  return `<polygon points="${points}" fill="${CITY_COLOR}" stroke="${OUTLINE_COLOR}"
    stroke-width="1.2" stroke-linejoin="round"/>`;
}

export function drawRoads(project: Projection, zoom: number): string {
  const cornerLength = CORNER_LENGTH_AT_ZOOM_14 * 2 ** (zoom - 14);
  return ROAD_STYLES.map(({ roads, color, width }) => {
    const paths = Object.values(roads).map((waypoints) =>
      formatRoundedPath(parseWaypoints(waypoints).map(project), cornerLength),
    );
    return `<path d="${paths.join(' ')}" fill="none" stroke="${color}" stroke-linecap="round"
      stroke-linejoin="round" stroke-width="${width * WIDTH_FACTOR_PER_ZOOM ** (zoom - 14)}"/>`;
  }).join('');
}
