import type { Language, PlaceDetails } from '@adey/core';
import type { AreaId } from './data/areas';

export type LocalizedText = Record<Language, string>;

/** Bundled places are `famous` or `known`. Places that an operator adds are `local`. */
export type Prominence = 'famous' | 'known' | 'local';

export interface CatalogPlace extends PlaceDetails {
  id: string;
  /** 0 until an operator changes the place. */
  revision: number;
  areaId: AreaId;
  prominence: Prominence;
}

export function isBundled({ prominence }: CatalogPlace): boolean {
  return prominence !== 'local';
}

export function toPlaceDetails({
  name,
  nameAm,
  altNames,
  kind,
  lat,
  lng,
}: PlaceDetails): PlaceDetails {
  return { name, nameAm, altNames, kind, lat, lng };
}

export function listNames({ name, nameAm, altNames }: PlaceDetails): string[] {
  return [name, nameAm, ...altNames].filter((text) => text !== '');
}
