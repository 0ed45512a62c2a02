import { Router } from 'express';
import { renderTile } from './render-tile';

const MAX_ZOOM = 20;
const MAX_CACHED_TILES = 4000;

function isIndexBelow(index: number, limit: number): boolean {
  return Number.isInteger(index) && index >= 0 && index < limit;
}

/** Serves `/:z/:x/:y.png`: map tiles drawn from the project's own data. */
export function createTileRouter(): Router {
  const tilesByPath = new Map<string, Promise<Buffer>>();

  return Router().get('/:z/:x/:y.png', async (request, response, next) => {
    const zoom = Number(request.params.z);
    const column = Number(request.params.x);
    const row = Number(request.params.y);
    const exists =
      isIndexBelow(zoom, MAX_ZOOM + 1) &&
      isIndexBelow(column, 2 ** zoom) &&
      isIndexBelow(row, 2 ** zoom);
    if (!exists) return next();

    if (tilesByPath.size >= MAX_CACHED_TILES) tilesByPath.clear();
    const tile = tilesByPath.get(request.path) ?? renderTile(zoom, column, row);
    tilesByPath.set(request.path, tile);
    const image = await tile;
    response.set('Cache-Control', 'max-age=3600').type('png').send(image);
  });
}
