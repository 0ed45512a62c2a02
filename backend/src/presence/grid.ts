import {
  getKmPerLngDegree,
  KM_PER_DEGREE,
  PRIVACY_GRID_DEGREES,
  snapToPrivacyGrid,
  type LatLng,
} from '@adey/core';

// A cell is a point of the privacy grid, packed into one integer as row * GRID_SIZE + column.
// The grid covers 0° to 45° north and east. Positions beyond it fall on its edge.
const GRID_SIZE = 10_000;

function getGridIndex(degrees: number): number {
  return Math.min(GRID_SIZE - 1, Math.max(0, Math.round(degrees / PRIVACY_GRID_DEGREES)));
}

export function getGridCell({ lat, lng }: LatLng): number {
  return getGridIndex(lat) * GRID_SIZE + getGridIndex(lng);
}

export function getCellCentre(cell: number): LatLng {
  return snapToPrivacyGrid({
    lat: Math.floor(cell / GRID_SIZE) * PRIVACY_GRID_DEGREES,
    lng: (cell % GRID_SIZE) * PRIVACY_GRID_DEGREES,
  });
}

/** Returns the cells of the square that encloses the circle. */
export function listCellsAround(centre: LatLng, radiusKm: number): number[] {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lngSpan = radiusKm / getKmPerLngDegree(centre.lat);
  const lastRow = getGridIndex(centre.lat + latSpan);
  const firstColumn = getGridIndex(centre.lng - lngSpan);
  const lastColumn = getGridIndex(centre.lng + lngSpan);
  const cells: number[] = [];
  for (let row = getGridIndex(centre.lat - latSpan); row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1)
      cells.push(row * GRID_SIZE + column);
  }
  return cells;
}
