import type { LatLng } from '@adey/core';
import sharp from 'sharp';
import { findLabels } from './label-layout';
import { drawLabel } from './labels';
import { PIXEL_RATIO, projectPoint, TILE_SIZE, type Pixel } from './projection';
import { drawCity, drawRoads } from './shapes';

const OUTSIDE_COLOR = '#09090B';

export async function renderTile(zoom: number, column: number, row: number): Promise<Buffer> {
  const left = column * TILE_SIZE;
  const top = row * TILE_SIZE;
  const projectToTile = (point: LatLng): Pixel => {
    const { x, y } = projectPoint(point, zoom);
    return { x: x - left, y: y - top };
  };
  const tileBox = { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
  const labels = await Promise.all(
    findLabels(tileBox, zoom).map(({ place }) => drawLabel(place, projectToTile(place), zoom)),
  );
  const imageSize = TILE_SIZE * PIXEL_RATIO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize}" height="${imageSize}"
    viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">
    <rect width="100%" height="100%" fill="${OUTSIDE_COLOR}"/>
    ${drawCity(projectToTile)}
    ${drawRoads(projectToTile, zoom)}
    ${labels.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 2 }).toBuffer();
}
