import type { Language, PlaceDetails } from '@adey/core';
import type { AreaId } from './data/areas';

export type LocalizedText = Record<Language, string>;

/** Bundled places are `famous` or `known`. Places that an operator adds are `local`. */
export type Prominence = 'famous' | 'known' | 'local';

export interface CatalogPlace extends PlaceDetails {
  id: string;
  areaId: AreaId;
  prominence: Prominence;
}

export function listNames({ name, nameAm, altNames }: PlaceDetails): string[] {
  return [name, nameAm, ...altNames].filter((text) => text !== '');
}
