import type { PlaceKind } from '@adey/core';
import type { CatalogPlace, Prominence } from '../catalog-place';
import type { AreaId } from './areas';

type BundledRow = [
  name: string,
  nameAm: string,
  lat: number,
  lng: number,
  areaId: AreaId,
  ...altNames: string[],
];

export interface PlaceGroup {
  kind: PlaceKind;
  prominence: Prominence;
  rows: BundledRow[];
}

export function expandPlaceGroup({ kind, prominence, rows }: PlaceGroup): CatalogPlace[] {
  return rows.map(([name, nameAm, lat, lng, areaId, ...altNames]) => {
    // An operator's correction is stored under this id, so renaming a row detaches its correction.
    const id = name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
    return { id, revision: 0, name, nameAm, altNames, kind, lat, lng, areaId, prominence };
  });
}
